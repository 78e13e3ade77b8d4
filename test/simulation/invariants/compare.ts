import { countBy, isEqual } from 'es-toolkit';

/** Yields a message for each field of `expected` that has another value in `row`. */
export function* compareFields(name, row, expected) {
  for (const [field, value] of Object.entries(expected)) {
    if (!isEqual(row[field], value)) {
      yield `${name} ${row.id}: ${field} is ${JSON.stringify(row[field])}, expected ${JSON.stringify(value)}`;
    }
  }
}

export const findDuplicates = values =>
  Object.entries(countBy(values, value => value))
    .filter(([, count]) => count > 1)
    .map(([value]) => value);

export const indexById = rows => new Map(rows.map(row => [row.id, row]));
