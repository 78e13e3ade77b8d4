import { memoize, snakeCase } from 'es-toolkit';
import type { Knex } from 'knex';
import { collections, type Kind } from '@jobwren/domain/records/collections';

export const sqlName = memoize(snakeCase);

/** A kind's columns, under the names that its records use. */
const columnsOf = memoize((kind: Kind) =>
  [...Object.keys(collections[kind].shape), 'stamps']
    .map(field => `"${sqlName(field)}" as "${field}"`)
    .join(', '),
);

/** Selects one business's records of a kind. `where` means what it does to any source. */
export function selectRows(
  db: Knex,
  businessId: string,
  kind: Kind,
  where: object = {},
): Knex.QueryBuilder {
  const query = db(sqlName(kind))
    .select(db.raw(columnsOf(kind)))
    .where('business_id', businessId);
  for (const [field, value] of Object.entries(where)) {
    if (Array.isArray(collections[kind].defaults[field])) {
      query.where(sqlName(field), '@>', [value]);
    } else {
      query.where(sqlName(field), value);
    }
  }
  return query;
}
