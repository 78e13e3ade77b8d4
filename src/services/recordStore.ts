import type { Change, Kind, Row } from '@jobwren/domain/records/collections';
import { IndexedRows } from '@jobwren/domain/records/indexedRows';
import type { Source, Where } from '@jobwren/domain/records/source';

/** Records in memory, read synchronously. */
export class RecordStore implements Source {
  private readonly tables = new Map<Kind, IndexedRows>();

  get<K extends Kind>(kind: K, id: string | null | undefined): Row<K> | undefined {
    return id ? (this.getTable(kind).get(id) as Row<K> | undefined) : undefined;
  }

  /** The first field of `where` is looked up in its index, so it should be the most selective. */
  list<K extends Kind>(kind: K, where?: Where<K>): Row<K>[] {
    return this.getTable(kind).list(where) as Row<K>[];
  }

  apply(changes: Change[]): void {
    for (const { kind, id, row } of changes) {
      this.getTable(kind).set(id, row);
    }
  }

  /** Replaces every row of `kind`. */
  setRows(kind: Kind, rows: Row[]): void {
    this.tables.set(kind, new IndexedRows(rows));
  }

  all(): Change[] {
    return [...this.tables].flatMap(([kind, table]) =>
      table.list().map(row => ({ kind, id: row.id, row })),
    );
  }

  private getTable(kind: Kind): IndexedRows {
    let table = this.tables.get(kind);
    if (!table) {
      table = new IndexedRows();
      this.tables.set(kind, table);
    }
    return table;
  }
}

export type Records = Pick<RecordStore, 'get' | 'list'>;
