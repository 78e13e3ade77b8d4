import type { Knex } from 'knex';
import { collections, type Kind } from '@jobwren/domain/records/collections';
import { selectRows, sqlName } from '../db/tables';
import type { PageQuery } from '../sync/ledger';
import { IS_ARCHIVED } from '../sync/workingSet';

const SEARCHED_RELATIONS = [
  ['clientId', 'clients'],
  ['supplierId', 'suppliers'],
] as const;

/** Requires `word` in one of `fields`, or in the name of the row's client or supplier. */
function addWordFilter(
  query: Knex.QueryBuilder,
  businessId: string,
  kind: Kind,
  fields: string[],
  word: string,
): void {
  const columns = fields.map(field => `"${sqlName(field)}"`).join(', ') || "''";
  const relations = SEARCHED_RELATIONS.filter(([field]) => field in collections[kind].shape);
  query.where(match => {
    match.whereRaw(`strpos(lower(concat_ws(' ', ${columns})), lower(?)) > 0`, [word]);
    for (const [field, table] of relations) {
      match.orWhereRaw(
        '?? in (select id from ?? where business_id = ? and strpos(lower(name), lower(?)) > 0)',
        [sqlName(field), table, businessId, word],
      );
    }
  });
}

export function selectPage(
  db: Knex,
  businessId: string,
  kind: Kind,
  { where, search, archivedOnly, order, after, limit }: PageQuery,
): Knex.QueryBuilder {
  const orderColumn = sqlName(order.field);
  const query = selectRows(db, businessId, kind, where);
  for (const word of search.words) {
    addWordFilter(query, businessId, kind, search.fields, word);
  }
  if (archivedOnly) {
    query.whereRaw(IS_ARCHIVED, [businessId]);
  }
  if (after) {
    const operator = order.direction === 'asc' ? '>' : '<';
    query.whereRaw(`(??, id) ${operator} (?, ?)`, [orderColumn, ...after]);
  }
  return query.orderBy(orderColumn, order.direction).orderBy('id', order.direction).limit(limit);
}
