import { groupBy, mapValues } from 'es-toolkit';
import { fieldOf, withDefaults, type Kind, type Row } from '@jobwren/domain/records/collections';

/**
 * Rows with the same fields, stored by column. Each field name and each distinct value appears
 * once, so there is less JSON to parse at start-up, and the decoded rows share their strings.
 */
export interface RowTable {
  rowCount: number;
  values: unknown[];
  /** For each field, the index into `values` of each row, or one index that all rows share. */
  columns: Record<string, number[] | number>;
}

function encodeTable(rows: Row[], fields: string[]): RowTable {
  const indexByValue = new Map<unknown, number>();
  function getValueIndex(value: unknown): number {
    const index = indexByValue.get(value) ?? indexByValue.size;
    indexByValue.set(value, index);
    return index;
  }

  const columns: RowTable['columns'] = {};
  for (const field of fields) {
    const cells = rows.map(row => fieldOf(row, field));
    const isConstant = cells.every(cell => cell === cells[0]);
    columns[field] = isConstant ? getValueIndex(cells[0]) : cells.map(getValueIndex);
  }
  return { rowCount: rows.length, values: [...indexByValue.keys()], columns };
}

/** Returns one table for each set of fields, because a role may see more of its own rows. */
export function encodeRows(rows: Row[]): RowTable[] {
  const rowsByFields = groupBy(rows, row => Object.keys(row).join(','));
  return Object.entries(rowsByFields).map(([fields, group]) =>
    encodeTable(group, fields.split(',')),
  );
}

/** A field that the table lacks takes its default for `kind`. */
export function decodeRows(kind: Kind, { rowCount, values, columns }: RowTable): Row[] {
  const template = withDefaults(
    kind,
    mapValues(columns, column => (Array.isArray(column) ? null : values[column])),
  );
  const varyingColumns = Object.entries(columns).flatMap(([field, indexes]) =>
    Array.isArray(indexes) ? { field, cells: indexes.map(index => values[index]) } : [],
  );
  const rows: Row[] = [];
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    const row: Record<string, unknown> = { ...template };
    for (const { field, cells } of varyingColumns) {
      row[field] = cells[rowIndex];
    }
    rows.push(row as Row);
  }
  return rows;
}
