import type { Knex } from 'knex';
import { kinds, type Kind } from '@jobwren/domain/records/collections';
import { listStoredFields, sqlName } from './tables';

const columnListsByKind = new Map<Kind, string>();

/**
 * A JSON number would be parsed as a float, and a JSON timestamp has no fixed length. Every
 * connection's time zone is UTC.
 */
function castForJson(column: string, columnType?: string): string {
  switch (columnType) {
    case 'numeric':
      return `"${column}"::text`;
    case 'timestamp with time zone':
      return `to_char("${column}", 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
    default:
      return `"${column}"`;
  }
}

/** Reads the column types that `getJsonColumns` needs. Call it once, after the migrations. */
export async function loadJsonColumns(db: Knex): Promise<void> {
  const { rows } = await db.raw<{ rows: { name: string; type: string }[] }>(
    `select table_name || '.' || column_name as name, data_type as type
     from information_schema.columns where table_schema = current_schema()`,
  );
  const columnTypes = new Map(rows.map(({ name, type }) => [name, type]));
  for (const kind of kinds) {
    const columns = listStoredFields(kind).map(field => {
      const columnType = columnTypes.get(`${sqlName(kind)}.${sqlName(field)}`);
      return `${castForJson(sqlName(field), columnType)} as "${field}"`;
    });
    columnListsByKind.set(kind, columns.join(', '));
  }
}

/** The select list whose rows, converted to JSON, are records of `kind`. */
export function getJsonColumns(kind: Kind): string {
  const columnList = columnListsByKind.get(kind);
  if (!columnList) {
    throw new Error(`loadJsonColumns must run before ${kind} is read`);
  }
  return columnList;
}
