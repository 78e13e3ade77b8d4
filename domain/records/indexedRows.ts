import { fieldOf, type Row } from './collections';
import { matcher } from './source';

type Index = Map<unknown, Set<Row>>;

/** A row is indexed under each element of a list field. */
function listIndexKeys(row: Row, field: string): unknown[] {
  const value = fieldOf(row, field);
  return Array.isArray(value) ? value : [value];
}

function addToIndex(index: Index, field: string, row: Row): void {
  for (const key of listIndexKeys(row, field)) {
    index.set(key, (index.get(key) ?? new Set<Row>()).add(row));
  }
}

/** The rows of one kind, in memory. A field is indexed from the first time that it is searched. */
export class IndexedRows {
  private readonly rowsById = new Map<string, Row>();
  private readonly indexes = new Map<string, Index>();

  constructor(rows: Row[] = []) {
    rows.forEach(row => this.rowsById.set(row.id, row));
  }

  get(id: string): Row | undefined {
    return this.rowsById.get(id);
  }

  /** The first field of `where` is looked up in its index, so it should be the most selective. */
  list(where: object = {}): Row[] {
    const [field] = Object.keys(where);
    if (!field) {
      return [...this.rowsById.values()];
    }
    const candidates = this.getIndex(field).get(fieldOf(where, field)) ?? [];
    return [...candidates].filter(matcher(where));
  }

  /** A null `row` removes `id`. */
  set(id: string, row: Row | null): void {
    const previous = this.rowsById.get(id);
    for (const [field, index] of this.indexes) {
      if (previous) {
        listIndexKeys(previous, field).forEach(key => index.get(key)?.delete(previous));
      }
      if (row) {
        addToIndex(index, field, row);
      }
    }
    if (row) {
      this.rowsById.set(id, row);
    } else {
      this.rowsById.delete(id);
    }
  }

  private getIndex(field: string): Index {
    const index: Index = this.indexes.get(field) ?? new Map();
    if (!this.indexes.has(field)) {
      this.rowsById.forEach(row => addToIndex(index, field, row));
      this.indexes.set(field, index);
    }
    return index;
  }
}
