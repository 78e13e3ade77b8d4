import { groupBy, Mutex, uniqBy } from 'es-toolkit';
import {
  collections,
  kinds,
  withDefaults,
  type Change,
  type Kind,
} from '@jobwren/domain/records/collections';
import type { Storage } from '../device/device';
import { RecordStore } from './recordStore';
import { decodeRows, encodeRows, type RowTable } from './rowTable';
import { keysUnder, readAllJson, readJson } from './storedJson';

export interface Mark {
  cursor: string;
  version: number;
  /** When the copy was last taken afresh. */
  takenAt: number;
}

interface Bucket {
  kind: Kind;
  tables: RowTable[];
}

const ROWS = 'copy/';
const MARK = 'mark';

// A key for each record would make opening slow, and one key for all would make each pull slow.
const BUCKETS = 32;
const bucketOf = (id: string) => parseInt(id.slice(-2), 16) % BUCKETS;

/** The records that the server has confirmed, in memory and in storage. */
export class LocalCopy {
  readonly records = new RecordStore();
  mark?: Mark;
  private readonly turn = new Mutex();
  /** One change for each bucket that is not stored yet. A failed write leaves it for the next. */
  private unstoredChanges: Change[] = [];

  constructor(private readonly storage: Storage) {}

  async open(): Promise<void> {
    this.mark = await readJson(this.storage, MARK);
    const buckets = await readAllJson<Bucket>(this.storage, ROWS);
    for (const kind of kinds) {
      const tables = buckets.flatMap(bucket => (bucket.kind === kind ? bucket.tables : []));
      this.records.setRows(
        kind,
        tables.flatMap(table => decodeRows(kind, table)),
      );
    }
  }

  /** Stores rows first and the mark last: a kill in between only makes the server send them again. */
  add(changes: Change[], mark?: Mark): Promise<Change[]> {
    const isNews = ({ kind, id, row }: Change) =>
      !row || row.version >= (this.records.get(kind, id)?.version ?? 0);
    return this.store(changes.filter(isNews), mark);
  }

  /** Drops the mark first, so that a copy left half replaced by a kill is taken afresh. */
  async replace(changes: Change[], mark: Mark): Promise<Change[]> {
    await this.storage.removeMany([MARK]);
    this.mark = undefined;
    return this.store(
      [...this.records.all().map(held => ({ ...held, row: null })), ...changes],
      mark,
    );
  }

  async erase(): Promise<void> {
    await this.storage.removeMany([MARK]);
    await this.storage.removeMany(await keysUnder(this.storage, ROWS));
  }

  private async store(received: Change[], mark?: Mark): Promise<Change[]> {
    // A newer server may send kinds that this app does not know yet.
    const changes = received
      .filter(({ kind }) => kind in collections)
      .map(({ kind, id, row }) => ({ kind, id, row: row && withDefaults(kind, row) }));
    this.records.apply(changes);
    await this.turn.acquire();
    try {
      this.unstoredChanges = uniqBy(
        [...this.unstoredChanges, ...changes],
        ({ kind, id }) => `${kind}/${bucketOf(id)}`,
      );
      if (this.unstoredChanges.length > 0) {
        await this.storage.setMany(this.bucketsHolding(this.unstoredChanges));
        this.unstoredChanges = [];
      }
      if (mark) {
        await this.storage.setItem(MARK, JSON.stringify(mark));
        this.mark = mark;
      }
    } finally {
      this.turn.release();
    }
    return changes;
  }

  private bucketsHolding(changes: Change[]): Record<string, string> {
    const buckets: Record<string, string> = {};
    for (const [kind, ofKind] of Object.entries(groupBy(changes, change => change.kind))) {
      const held = groupBy(this.records.list(kind as Kind), row => bucketOf(row.id));
      for (const bucket of new Set(ofKind.map(change => bucketOf(change.id)))) {
        const tables = encodeRows(held[bucket] ?? []);
        buckets[`${ROWS}${kind}/${bucket}`] = JSON.stringify({ kind, tables });
      }
    }
    return buckets;
  }
}
