import { chunk, takeWhile, uniqBy } from 'es-toolkit';
import { problem as problemOf, Refusal, type Problem } from '@jobwren/domain/core/refusal';
import type { Change, Ref } from '@jobwren/domain/records/collections';
import { MOST_WRITES, type Outcome } from '@jobwren/domain/sync/protocol';
import type { Api } from '../api/api';
import { fetchFamily } from '../api/records';
import { fetchChanges, findLostWrites, sendWrites } from '../api/sync';
import { Signal } from '../utils/signal';
import { holderOf, prerequisitesOf } from './holding';
import type { LocalCopy } from './localCopy';
import type { Entry, Outbox } from './outbox';
import type { Phone, Replica } from './replica';

const BATCH_CHARACTERS = 300_000;
const MOST_CRASHES = 3;
// A fresh copy now and then sheds what has left the working set.
const COPY_LIFE_MS = 30 * 24 * 3600_000;

/** The single steps of syncing. Each is safe to repeat, and to be killed in. */
export class Exchange {
  readonly refused = new Signal<Problem>();
  // Not stored: after a kill the write is sent again, and the server answers the same.
  private readonly appliedAt = new Map<string, number>();
  private readonly crashes = new Map<string, number>();
  /** A fresh copy that is still coming in. The old one stays in use until it is whole. */
  private incoming?: { changes: Change[]; cursor: string };

  constructor(
    private readonly api: Api,
    private readonly copy: LocalCopy,
    private readonly outbox: Outbox,
    private readonly replica: Replica,
    private readonly phone: Phone,
    private readonly queueLostFiles: () => Promise<void>,
  ) {}

  get unsent(): Entry[] {
    return this.outbox.queued.filter(entry => !this.appliedAt.has(entry.write.id));
  }

  /** Sends the front of the queue. It throws where that should be tried again later. */
  async push(signal?: AbortSignal): Promise<void> {
    let size = 0;
    const batch = takeWhile(this.unsent.slice(0, MOST_WRITES), (entry, index) => {
      size += JSON.stringify(entry.write).length;
      return index === 0 || size < BATCH_CHARACTERS;
    });
    if (batch.length === 0) {
      return;
    }
    const writes = batch.map(entry => ({
      ...entry.write,
      attempt: (entry.refusalCount ?? 0) + 1,
      after: prerequisitesOf(entry, this.outbox.entries).map(needed => needed.write.id),
    }));
    const sentAt = new Date(this.phone.now()).toISOString();
    const outcomes = await sendWrites(
      this.api,
      { deviceId: this.phone.deviceId, sentAt, writes },
      signal,
    );

    const before = this.outbox.entries;
    try {
      for (const [index, entry] of batch.entries()) {
        await this.heed(entry, outcomes[index]);
      }
      await this.retireConfirmed();
    } finally {
      if (this.outbox.entries !== before) {
        await this.replica.refresh();
      }
    }
  }

  /** Takes one page of changes, waiting up to `wait` seconds for news. Answers whether more follow. */
  async pull(wait = 0, signal?: AbortSignal): Promise<boolean> {
    const { mark } = this.copy;
    const current = mark && this.phone.now() - mark.takenAt < COPY_LIFE_MS ? mark : undefined;
    const page = await fetchChanges(
      this.api,
      { since: (this.incoming ?? current)?.cursor, wait },
      signal,
    );
    const { cursor, version } = page;

    // Without a cursor ('first') the server cannot report a restore, so the phone checks anyway.
    if (page.fresh === 'restored' || page.fresh === 'first') {
      await this.offerLostWrites();
      await this.queueLostFiles();
    }
    if (page.fresh || this.incoming) {
      this.incoming = {
        cursor,
        changes: page.fresh ? page.changes : [...(this.incoming?.changes ?? []), ...page.changes],
      };
      if (!page.more) {
        const { changes } = this.incoming;
        this.incoming = undefined;
        const freshMark = { cursor, version, takenAt: this.phone.now() };
        await this.show(
          await this.copy.replace(changes, freshMark).catch(this.handleStorageFailure),
        );
      }
    } else if (current && cursor !== current.cursor) {
      const nextMark = { ...current, cursor, version };
      await this.show(await this.copy.add(page.changes, nextMark).catch(this.handleStorageFailure));
    }
    return page.more;
  }

  /** Brings a record from outside the working set onto the phone, with its family. */
  fetchOlder(ref: Ref): Promise<void> {
    return this.addFetchedRecords(async () => (await fetchFamily(this.api, ref)).changes);
  }

  /** Adds the records that `fetchRecords` returns to the local copy, without moving the cursor. */
  async addFetchedRecords(fetchRecords: () => Promise<Change[]>): Promise<void> {
    const asked = this.copy.mark;
    const changes = await fetchRecords();
    // A deletion pulled meanwhile would be undone by this older answer.
    return asked === this.copy.mark
      ? this.replica.refresh(await this.copy.add(changes).catch(this.handleStorageFailure))
      : this.addFetchedRecords(fetchRecords);
  }

  private async heed(entry: Entry, outcome?: Outcome): Promise<void> {
    if (outcome?.status === 'applied') {
      this.appliedAt.set(outcome.id, outcome.version);
    } else if (outcome) {
      const crashes = (this.crashes.get(outcome.id) ?? 0) + 1;
      if (outcome.status === 'crashed' && crashes < MOST_CRASHES) {
        this.crashes.set(outcome.id, crashes);
        throw new Refusal(outcome.problem);
      }
      await this.setAside(entry, outcome.problem);
    }
  }

  private async setAside(entry: Entry, problem: Problem): Promise<void> {
    const heldBy = holderOf(entry, problem, this.outbox.refused);
    const refusalCount = (entry.refusalCount ?? 0) + 1;
    await this.outbox.save({ ...entry, problem, heldBy, refusalCount });
    if (!heldBy) {
      this.refused.emit(problem);
    }
  }

  /** The copy has changed in memory even so, and a later page may not name the same records. */
  private readonly handleStorageFailure = async (error: unknown): Promise<never> => {
    await this.replica.refresh([...this.replica.view.all(), ...this.copy.records.all()]);
    throw error;
  };

  private async show(changed: Ref[]): Promise<void> {
    await this.retireConfirmed().finally(() => this.replica.refresh(changed));
  }

  /** A write stops being laid over the copy once the copy has passed its result. */
  private async retireConfirmed(): Promise<void> {
    const reached = this.copy.mark?.version ?? 0;
    const confirmed = this.outbox.queued.filter(
      ({ write }) => (this.appliedAt.get(write.id) ?? Infinity) <= reached,
    );
    await this.outbox.retire(confirmed, this.phone.now());
    confirmed.forEach(({ write }) => this.appliedAt.delete(write.id));
  }

  private async offerLostWrites(): Promise<void> {
    this.appliedAt.clear();
    const held = new Set(this.outbox.entries.map(entry => entry.write.id));
    const retired = uniqBy(await this.outbox.retired(), entry => entry.write.id).filter(
      entry => !held.has(entry.write.id),
    );
    for (const entries of chunk(retired, MOST_WRITES)) {
      const { ids } = await findLostWrites(
        this.api,
        entries.map(entry => entry.write.id),
      );
      for (const entry of entries.filter(({ write }) => ids.includes(write.id))) {
        await this.setAside(
          { ...entry, order: this.outbox.nextOrder(this.phone.now()) },
          problemOf(410, 'common.lost'),
        );
      }
      if (ids.length > 0) {
        await this.outbox.deleteRetired(ids);
      }
    }
  }
}
