import { fieldOf, type Row } from './collections';
import { hasValue } from './source';

interface Index {
  rowsByKey: Map<unknown, Set<Row>>;
  /** False while it holds only the keys that have been looked up. */
  isComplete: boolean;
}

/** Most fields are searched for a few keys only, and a scan for one is cheaper than a full index. */
const MAX_SCANNED_KEYS = 4;

/** A row is indexed under each element of a list field. */
function listIndexKeys(row: Row, field: string): unknown[] {
  const value = fieldOf(row, field);
  return Array.isArray(value) ? value : [value];
}

function addToIndex({ rowsByKey, isComplete }: Index, field: string, row: Row): void {
  for (const key of listIndexKeys(row, field)) {
    const rows = rowsByKey.get(key);
    if (rows) {
      rows.add(row);
    } else if (isComplete) {
      rowsByKey.set(key, new Set([row]));
    }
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
    const [field, ...otherFields] = Object.keys(where);
    if (!field) {
      return [...this.rowsById.values()];
    }
    const key = fieldOf(where, field);
    const candidates = this.getIndex(field, key).rowsByKey.get(key) ?? [];
    return [...candidates].filter(row =>
      otherFields.every(name => hasValue(row, name, fieldOf(where, name))),
    );
  }

  /** A null `row` removes `id`. */
  set(id: string, row: Row | null): void {
    const previous = this.rowsById.get(id);
    for (const [field, index] of this.indexes) {
      if (previous) {
        listIndexKeys(previous, field).forEach(key => index.rowsByKey.get(key)?.delete(previous));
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

  /** The index of `field`, extended if necessary to cover `key`. */
  private getIndex(field: string, key: unknown): Index {
    const index = this.indexes.get(field) ?? { rowsByKey: new Map(), isComplete: false };
    if (index.isComplete || index.rowsByKey.has(key)) {
      return index;
    }
    this.indexes.set(field, index);
    if (index.rowsByKey.size < MAX_SCANNED_KEYS) {
      const rows = this.list().filter(row => hasValue(row, field, key));
      index.rowsByKey.set(key, new Set(rows));
    } else {
      index.isComplete = true;
      this.rowsById.forEach(row => addToIndex(index, field, row));
    }
    return index;
  }
}
