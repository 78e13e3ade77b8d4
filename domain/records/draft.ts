import { compact, isEqual } from 'es-toolkit';
import { fieldOf, type Change, type Kind, type Row } from './collections';
import { IndexedRows } from './indexedRows';
import type { Source, Where } from './source';

/** Changes laid over a source. Nothing reaches the source, so a refused write leaves no trace. */
export class Draft implements Source {
  readonly base: Source;
  private readonly written = new Map<Kind, Map<string, Row | null>>();
  /** Built for a kind when it is first listed, so that a long batch does not scan its own rows. */
  private readonly indexedRows = new Map<Kind, IndexedRows>();

  constructor(base: Source) {
    this.base = base;
  }

  async get<K extends Kind>(kind: K, id: string | null): Promise<Row<K> | undefined> {
    const own = id === null ? null : this.getWrittenRows(kind)?.get(id);
    return own === undefined ? this.base.get(kind, id) : (own ?? undefined);
  }

  async list<K extends Kind>(kind: K, where?: Where<K>): Promise<Row<K>[]> {
    const baseRows = await this.base.list(kind, where);
    const written = this.getWrittenRows(kind);
    if (!written) {
      return [...baseRows];
    }
    const indexed = this.indexedRows.get(kind) ?? new IndexedRows(compact([...written.values()]));
    this.indexedRows.set(kind, indexed);
    return [...baseRows.filter(row => !written.has(row.id)), ...(indexed.list(where) as Row<K>[])];
  }

  put<K extends Kind>(kind: K, row: Row<K>): Row<K> {
    this.setRow(kind, row.id, row);
    return row;
  }

  /** Sets derived fields, and writes nothing where they already hold those values. */
  derive<K extends Kind>(kind: K, row: Row<K>, values: Partial<Row<K>>): void {
    if (Object.entries(values).some(([field, value]) => !isEqual(fieldOf(row, field), value))) {
      this.put(kind, { ...row, ...values });
    }
  }

  remove(kind: Kind, id: string): void {
    this.setRow(kind, id, null);
  }

  async removeAll<K extends Kind>(kind: K, where: Where<K>): Promise<void> {
    for (const row of await this.list(kind, where)) {
      this.remove(kind, row.id);
    }
  }

  apply(changes: Change[]): void {
    for (const { kind, id, row } of changes) {
      this.setRow(kind, id, row);
    }
  }

  /** The same changes over another source. */
  over(base: Source): Draft {
    const draft = new Draft(base);
    draft.apply(this.changes());
    return draft;
  }

  changes(): Change[] {
    return [...this.written].flatMap(([kind, rows]) =>
      [...rows].map(([id, row]) => ({ kind, id, row })),
    );
  }

  /** Each changed record of a kind, as it was and as it is. */
  async changesOf<K extends Kind>(kind: K): Promise<{ before?: Row<K>; after?: Row<K> }[]> {
    const written = this.getWrittenRows(kind);
    if (!written) {
      return [];
    }
    return Promise.all(
      [...written].map(async ([id, row]) => ({
        before: await this.base.get(kind, id),
        after: row ?? undefined,
      })),
    );
  }

  /** The ids that changed records of a kind point to, before or after the change. */
  async touched<K extends Kind>(kind: K, idOf: (row: Row<K>) => string | null): Promise<string[]> {
    if (!this.written.has(kind)) {
      return [];
    }
    const rows = (await this.changesOf(kind)).flatMap(({ before, after }) => [before, after]);
    return [...new Set(rows.flatMap(row => (row && idOf(row)) ?? []))];
  }

  private getWrittenRows<K extends Kind>(kind: K) {
    return this.written.get(kind) as Map<string, Row<K> | null> | undefined;
  }

  private setRow(kind: Kind, id: string, row: Row | null): void {
    this.written.set(kind, (this.written.get(kind) ?? new Map()).set(id, row));
    this.indexedRows.get(kind)?.set(id, row);
  }
}
