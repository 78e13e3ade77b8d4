import { compact } from 'es-toolkit';
import type { Knex } from 'knex';
import { collections, type Kind } from '@jobwren/domain/records/collections';
import { isSearchableKind } from '@jobwren/domain/search/fields';
import { parseSearchTerms } from '@jobwren/domain/search/terms';
import { selectRows, sqlName } from '../db/tables';
import { selectMatches } from '../search/searchTexts';
import type { PageQuery } from '../sync/ledger';
import { IS_ARCHIVED } from '../sync/workingSet';

/** What `searchText` is matched against where `search_texts` is not used. */
const SCANNED_FIELDS = [
  'name',
  'title',
  'contactName',
  'email',
  'phone',
  'address',
  'code',
  'description',
  'text',
];

function addScanFilter(query: Knex.QueryBuilder, kind: Kind, searchText: string): void {
  const fields = SCANNED_FIELDS.filter(field => field in collections[kind].shape);
  const columns = fields.map(field => `"${sqlName(field)}"`).join(', ') || "''";
  for (const word of compact(searchText.split(/\s+/))) {
    query.whereRaw(`strpos(lower(concat_ws(' ', ${columns})), lower(?)) > 0`, [word]);
  }
}

export function selectPage(
  db: Knex,
  businessId: string,
  kind: Kind,
  { where, searchText, searchesOwnFieldsOnly, archivedOnly, order, after, limit }: PageQuery,
): Knex.QueryBuilder {
  const query = selectRows(db, businessId, kind, where);
  let orderColumns = order.fields.map(field => sqlName(field));
  if (searchText && isSearchableKind(kind) && !searchesOwnFieldsOnly) {
    const matches = selectMatches(db, businessId, kind, parseSearchTerms(searchText));
    query.join(matches.as('matches'), 'record_id', 'id');
    // The same order, by columns whose index lets a search for a common word stop at a full page.
    orderColumns = ['record_created_at', 'record_id'];
  } else {
    addScanFilter(query, kind, searchText);
  }
  if (archivedOnly) {
    query.whereRaw(IS_ARCHIVED, [businessId]);
  }
  if (after) {
    const operator = order.direction === 'asc' ? '>' : '<';
    query.whereRaw(`(${orderColumns.join()}) ${operator} (${after.map(() => '?').join()})`, after);
  }
  return query
    .orderBy(orderColumns.map(column => ({ column, order: order.direction })))
    .limit(limit);
}
