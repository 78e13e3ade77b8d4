import { omit } from 'es-toolkit';
import type { Knex } from 'knex';
import { z } from 'zod';
import type { Actor } from '@jobwren/domain/access/roles';
import * as field from '@jobwren/domain/core/fields';
import { parseCodePrefix, parseSearchWords } from '@jobwren/domain/purchasing/priceItems';
import type { PriceItem } from '@jobwren/domain/purchasing/records';
import { buildContainsPattern, escapeLikePattern } from '../db/likePattern';
import { PRICE_ITEM_COLUMNS } from './prices';

export const priceSearchInput = z.strictObject({
  q: field.text(200),
  id: field.optional(field.id),
  supplierId: field.optional(field.id),
  code: field.text(100),
  limit: field.whole(1, 500).default(50),
  /** The offset of the first result. */
  cursor: field.optional(field.whole(0, 100_000_000)),
});

const TRIGRAM_LENGTH = 3;

/**
 * Looks a long word up by its first and last trigrams. The others would exclude few more items,
 * and each costs a read of its whole index entry. `is true` keeps a condition out of the index scan.
 */
function addWordFilter(query: Knex.QueryBuilder, word: string): void {
  if (/^[a-z0-9]{6,}$/.test(word)) {
    query.whereRaw('search_text like ? and (search_text like ?) is true', [
      buildContainsPattern(word.slice(0, TRIGRAM_LENGTH), word.slice(-TRIGRAM_LENGTH)),
      buildContainsPattern(word),
    ]);
  } else {
    query.where('search_text', 'like', buildContainsPattern(word));
  }
}

/** One page of the current price items that contain every word of `q`, code matches first. */
export async function searchPriceItems(
  db: Knex,
  actor: Actor,
  { q, id, supplierId, code, limit, cursor }: z.output<typeof priceSearchInput>,
) {
  const editionIds = db('suppliers')
    .where({ business_id: actor.businessId, ...(supplierId && { id: supplierId }) })
    .select('edition_id');
  const importedAt = db('suppliers')
    .where({ business_id: actor.businessId, id: db.ref('price_items.supplier_id') })
    .select('imported_at');
  const offset = cursor ?? 0;
  const query = db('price_items')
    .where({ business_id: actor.businessId, ...(id && { id }), ...(code && { code }) })
    .whereRaw('edition_id = any(array?)', [editionIds]);
  for (const word of parseSearchWords(q)) {
    addWordFilter(query, word);
  }
  if (q) {
    const prefix = escapeLikePattern(parseCodePrefix(q));
    query.orderByRaw(
      `case when search_text not like ? then 2 when search_text not like ? then 1 else 0 end,
       octet_length(search_text)`,
      [`${prefix}%`, `${prefix} %`],
    );
  }
  const rows: PriceItem[] = await query
    .orderBy(['edition_id', 'code'])
    .offset(offset)
    .limit(limit + 1)
    .select(...PRICE_ITEM_COLUMNS, importedAt.as('importedAt'));

  return {
    items: rows.slice(0, limit).map(item => (actor.role === 'field' ? omit(item, ['cost']) : item)),
    next: rows.length > limit ? String(offset + limit) : null,
  };
}
