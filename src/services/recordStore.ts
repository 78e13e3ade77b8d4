import { fieldOf, type Change, type Kind, type Row } from '@jobwren/domain/records/collections';
import { matcher, type Source, type Where } from '@jobwren/domain/records/source';

type Index = Map<unknown, Set<Row>>;

interface Table {
  rows: Map<string, Row>;
  indexes: Map<string, Index>;
}

const keysOf = (row: Row, field: string) => [fieldOf(row, field)].flat();

function addTo(index: Index, field: string, row: Row): void {
  for (const key of keysOf(row, field)) {
    index.set(key, (index.get(key) ?? new Set<Row>()).add(row));
  }
}

/** Records in memory, read at once. A field is indexed from the first time that it is searched. */
export class RecordStore implements Source {
  private readonly tables = new Map<Kind, Table>();

  get<K extends Kind>(kind: K, id: string | null | undefined): Row<K> | undefined {
    return id ? (this.tableOf(kind).rows.get(id) as Row<K> | undefined) : undefined;
  }

  /** Name the most selective field first: it is the one that is looked up. */
  list<K extends Kind>(kind: K, where: Where<K> = {}): Row<K>[] {
    const [first] = Object.entries(where);
    if (!first) {
      return [...this.tableOf(kind).rows.values()] as Row<K>[];
    }
    return [...(this.indexOf(kind, first[0]).get(first[1]) ?? [])].filter(
      matcher(where),
    ) as Row<K>[];
  }

  apply(changes: Change[]): void {
    for (const { kind, id, row } of changes) {
      const { rows, indexes } = this.tableOf(kind);
      const old = rows.get(id);
      for (const [field, index] of indexes) {
        if (old) {
          keysOf(old, field).forEach(key => index.get(key)?.delete(old));
        }
        if (row) {
          addTo(index, field, row);
        }
      }
      if (row) {
        rows.set(id, row);
      } else {
        rows.delete(id);
      }
    }
  }

  all(): Change[] {
    return [...this.tables].flatMap(([kind, { rows }]) =>
      [...rows].map(([id, row]) => ({ kind, id, row })),
    );
  }

  private tableOf(kind: Kind): Table {
    const table = this.tables.get(kind) ?? { rows: new Map(), indexes: new Map() };
    this.tables.set(kind, table);
    return table;
  }

  private indexOf(kind: Kind, field: string): Index {
    const { rows, indexes } = this.tableOf(kind);
    const index: Index = indexes.get(field) ?? new Map();
    if (!indexes.has(field)) {
      rows.forEach(row => addTo(index, field, row));
      indexes.set(field, index);
    }
    return index;
  }
}

export type Records = Pick<RecordStore, 'get' | 'list'>;
