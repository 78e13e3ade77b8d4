import { fieldOf, type Kind, type Row } from './collections';

type Element<T> = T extends (infer Item)[] ? Item : T;

/** Each named field equals the value or, where the field is a list, holds it. */
export type Where<K extends Kind> = { [F in keyof Row<K>]?: Element<Row<K>[F]> };

/** One business's records, wherever they are kept. */
export interface Source {
  get<K extends Kind>(kind: K, id: string | null): Row<K> | undefined | Promise<Row<K> | undefined>;
  list<K extends Kind>(kind: K, where?: Where<K>): Row<K>[] | Promise<Row<K>[]>;
}

/** Whether `field` of `row` equals `value` or, if it is a list, includes it. */
export function hasValue(row: object, field: string, value: unknown): boolean {
  const fieldValue = fieldOf(row, field);
  return Array.isArray(fieldValue) ? fieldValue.includes(value) : fieldValue === value;
}

export function matcher(where: object = {}) {
  const conditions = Object.entries(where);
  return (row: object) => conditions.every(([field, value]) => hasValue(row, field, value));
}
