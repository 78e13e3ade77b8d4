import { sortBy } from 'es-toolkit';
import type { Problem } from '@jobwren/domain/core/refusal';
import type { Write } from '@jobwren/domain/sync/protocol';
import type { Storage } from '../device/device';
import { Signal } from '../utils/signal';
import { keysUnder, readAllJson, readJson } from './storedJson';

export interface Entry {
  /** Its place in the queue. */
  order: number;
  write: Write;
  /** The name of what it is about, to show the user. */
  subject: string;
  /** The records that it makes, and the documents that it changes. */
  makes: string[];
  touches: string[];
  /** Why it has left the queue for "Needs attention". */
  problem?: Problem;
  /** The refused write that it waits for. */
  heldBy?: string;
  /** How often it has been refused. The server tells a retry from a duplicate request by this. */
  refusalCount?: number;
}

const QUEUED = 'queue/';
const SENT = 'sent/';
const SENT_KEPT_MS = 30 * 24 * 3600_000;

/** Writes that the local copy does not hold yet. Each has its own key, so that a kill spoils none. */
export class Outbox {
  entries: readonly Entry[] = [];
  readonly changed = new Signal();
  private lastOrder = 0;

  constructor(private readonly storage: Storage) {}

  async open(now: number): Promise<void> {
    this.entries = sortBy(await readAllJson<Entry>(this.storage, QUEUED), ['order']);
    const oldest = SENT + new Date(now - SENT_KEPT_MS).toISOString();
    const expired = (await keysUnder(this.storage, SENT)).filter(key => key < oldest);
    if (expired.length > 0) {
      await this.storage.removeMany(expired);
    }
  }

  get queued(): Entry[] {
    return this.entries.filter(entry => !entry.problem);
  }

  get refused(): Entry[] {
    return this.entries.filter(entry => entry.problem);
  }

  /** Takes a place behind every entry, even if the clock has been set back. */
  nextOrder(now: number): number {
    this.lastOrder = Math.max(now, this.lastOrder + 1, (this.entries.at(-1)?.order ?? 0) + 1);
    return this.lastOrder;
  }

  /** Stores an entry in its place, over any that was there. */
  async save(entry: Entry): Promise<void> {
    await this.storage.setItem(QUEUED + entry.order, JSON.stringify(entry));
    this.entries = sortBy(
      [...this.entries.filter(held => held.order !== entry.order), entry],
      ['order'],
    );
    this.changed.emit();
  }

  async drop(entries: Entry[]): Promise<void> {
    if (entries.length > 0) {
      const orders = new Set(entries.map(entry => entry.order));
      await this.storage.removeMany([...orders].map(order => QUEUED + order));
      this.entries = this.entries.filter(held => !orders.has(held.order));
      this.changed.emit();
    }
  }

  /** Keeps applied writes for 30 days, in case the server is restored from an older backup. */
  async retire(entries: Entry[], now: number): Promise<void> {
    if (entries.length > 0) {
      await this.storage.setItem(
        `${SENT}${new Date(now).toISOString()}/${entries[0]?.write.id}`,
        JSON.stringify(entries),
      );
      await this.drop(entries);
    }
  }

  /** Removes writes from the sent log, so that a lost write is offered only once. */
  async deleteRetired(writeIds: string[]): Promise<void> {
    const isDeleted = (entry: Entry) => writeIds.includes(entry.write.id);
    for (const key of await keysUnder(this.storage, SENT)) {
      const entries = (await readJson<Entry[]>(this.storage, key)) ?? [];
      if (entries.some(isDeleted)) {
        await this.storage.setItem(key, JSON.stringify(entries.filter(entry => !isDeleted(entry))));
      }
    }
  }

  async retired(): Promise<Entry[]> {
    return sortBy((await readAllJson<Entry[]>(this.storage, SENT)).flat(), ['order']);
  }
}
