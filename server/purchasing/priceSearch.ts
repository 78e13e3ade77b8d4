import { compact, keyBy, omit } from 'es-toolkit';
import type { Knex } from 'knex';
import { z } from 'zod';
import type { Actor } from '@jobwren/domain/access/roles';
import * as field from '@jobwren/domain/core/fields';
import { parseCodePrefix, parseSearchWords } from '@jobwren/domain/purchasing/priceItems';
import type { PriceItem } from '@jobwren/domain/purchasing/records';
import { SqlSource } from '../db/sqlSource';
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

const escapeLikePattern = (text: string) => text.replace(/[\\%_]/g, '\\$&');

/** One page of the current price items that contain every word of `q`, code matches first. */
export async function searchPriceItems(
  db: Knex,
  actor: Actor,
  { q, id, supplierId, code, limit, cursor }: z.output<typeof priceSearchInput>,
) {
  const suppliers = await new SqlSource(db, actor.businessId).list(
    'suppliers',
    supplierId ? { id: supplierId } : {},
  );
  const offset = cursor ?? 0;
  const query = db('price_items')
    .where({ business_id: actor.businessId, ...(id && { id }), ...(code && { code }) })
    .whereIn('edition_id', compact(suppliers.map(supplier => supplier.editionId)));
  for (const word of parseSearchWords(q)) {
    query.where('search_text', 'like', `%${escapeLikePattern(word)}%`);
  }
  if (q) {
    const prefix = parseCodePrefix(q);
    query.orderByRaw(
      'starts_with(search_text, ?) desc, starts_with(search_text, ?) desc, octet_length(search_text)',
      [`${prefix} `, prefix],
    );
  }
  const rows: PriceItem[] = await query
    .orderBy(['edition_id', 'code'])
    .offset(offset)
    .limit(limit + 1)
    .select(PRICE_ITEM_COLUMNS);

  const suppliersById = keyBy(suppliers, supplier => supplier.id);
  return {
    items: rows.slice(0, limit).map(item => ({
      ...(actor.role === 'field' ? omit(item, ['cost']) : item),
      importedAt: suppliersById[item.supplierId]?.importedAt,
    })),
    next: rows.length > limit ? String(offset + limit) : null,
  };
}
