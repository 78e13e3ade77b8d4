import { memoize, snakeCase, uniq } from 'es-toolkit';
import type { Knex } from 'knex';
import { collections, fieldOf, type Kind } from '@jobwren/domain/records/collections';
import type { SqlFragment } from './selectBatcher';

export const sqlName = memoize(snakeCase);

export const listStoredFields = (kind: Kind) => [...Object.keys(collections[kind].shape), 'stamps'];

/** A kind's columns, under the names that its records use. */
const getColumnList = memoize((kind: Kind) =>
  listStoredFields(kind)
    .map(field => `"${sqlName(field)}" as "${field}"`)
    .join(', '),
);

/** `column` is one of `values`. One value gets plain equality, whose plan PostgreSQL reuses. */
export function buildValuesCondition(column: string, values: unknown[]): SqlFragment {
  if (values.length !== 1) {
    return { sql: `"${column}" = any(?)`, bindings: [values as Knex.Value] };
  }
  return values[0] === null
    ? { sql: `"${column}" is null`, bindings: [] }
    : { sql: `"${column}" = ?`, bindings: values as Knex.Value[] };
}

function buildFieldCondition(kind: Kind, field: string, values: unknown[]): SqlFragment {
  return Array.isArray(collections[kind].defaults[field])
    ? { sql: `"${sqlName(field)}" && ?`, bindings: [values as Knex.Value] }
    : buildValuesCondition(sqlName(field), values);
}

/**
 * A condition that holds for every row matching one of `filters`, which must have the same fields
 * and nulls. With several filters on several fields, it holds for other combinations too.
 */
export function buildCondition(kind: Kind, filters: readonly object[]): SqlFragment {
  const conditions = Object.keys(filters[0] ?? {}).map(field =>
    buildFieldCondition(kind, field, uniq(filters.map(filter => fieldOf(filter, field)))),
  );
  return {
    sql: conditions.map(condition => condition.sql).join(' and ') || 'true',
    bindings: conditions.flatMap(condition => condition.bindings),
  };
}

/** Selects one business's records of a kind. `where` means what it does to any source. */
export function selectRows(
  db: Knex,
  businessId: string,
  kind: Kind,
  where: object = {},
): Knex.QueryBuilder {
  const { sql, bindings } = buildCondition(kind, [where]);
  return db(sqlName(kind))
    .select(db.raw(getColumnList(kind)))
    .where('business_id', businessId)
    .whereRaw(sql, bindings);
}
