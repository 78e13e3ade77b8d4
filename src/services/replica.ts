import { Mutex } from 'es-toolkit';
import { v4 as uuid } from 'uuid';
import { applyWrite } from '@jobwren/domain/operations/apply';
import type { Origin } from '@jobwren/domain/operations/context';
import type { Operation } from '@jobwren/domain/operations/operation';
import { settleBatch } from '@jobwren/domain/operations/settle';
import {
  fieldOf,
  kinds,
  type Change,
  type Kind,
  type Ref,
  type Row,
} from '@jobwren/domain/records/collections';
import { Draft } from '@jobwren/domain/records/draft';
import type { Write } from '@jobwren/domain/sync/protocol';
import { Signal } from '../utils/signal';
import type { UploadQueue } from './files/uploadQueue';
import { reachOf, supersededBy } from './holding';
import type { LocalCopy } from './localCopy';
import type { Entry, Outbox } from './outbox';
import { RecordStore } from './recordStore';

/** The phone could not keep a write, so nothing was changed. */
export class NotStored extends Error {}

export interface Phone {
  user: Row<'users'>;
  deviceId: string;
  now(): number;
}

const NAMING_FIELDS = ['title', 'name', 'description', 'number', 'notes', 'text'];
const nameOf = (row: object = {}) =>
  String(NAMING_FIELDS.map(field => fieldOf(row, field)).find(Boolean) ?? '').slice(0, 100);

/** What the screens show: the server's records, with this phone's unsent writes run over them. */
export class Replica {
  readonly view = new RecordStore();
  readonly changed = new Signal<Set<Kind>>();
  private overlaid: Ref[] = [];
  private shownVersion = 0;
  private readonly turn = new Mutex();

  constructor(
    private readonly copy: LocalCopy,
    private readonly outbox: Outbox,
    private readonly uploadQueue: UploadQueue,
    private readonly phone: Phone,
  ) {}

  /** Fills the view from the opened copy and queue. */
  open(): Promise<void> {
    kinds.forEach(kind => this.view.setRows(kind, this.copy.records.list(kind)));
    return this.refresh();
  }

  /**
   * Checks a write, stores it durably and only then shows it. Gives its record's id.
   * A form passes the version that it was opened at, which can be older than the copy's.
   */
  perform = <Input>(
    operation: Operation<Input>,
    input: NoInfer<Input>,
    seenVersion?: number,
  ): Promise<string> =>
    this.inTurn(async () => {
      const write: Write = {
        id: uuid(),
        route: operation.route,
        input: input as Write['input'],
        updatedAt: new Date(this.phone.now()).toISOString(),
        seenVersion: seenVersion ?? this.shownVersion,
      };
      const draft = new Draft(this.view);
      const recordId = await applyWrite(draft, this.origin(), write);
      const entry: Entry = {
        write,
        order: this.outbox.nextOrder(this.phone.now()),
        subject: nameOf(
          (await draft.get(operation.kind, recordId)) ?? this.view.get(operation.kind, recordId),
        ),
        ...reachOf(draft.changes(), this.view),
      };
      await settleBatch(draft);
      await this.outbox.save(entry).catch(cause => Promise.reject(new NotStored(cause.message)));
      this.overlaid = this.overlaid.concat(draft.changes());
      this.show(draft.changes());
      await this.outbox.drop(supersededBy(entry, this.outbox.refused));
      return recordId;
    });

  /** Queues a refused write again, corrected or as it was, with those that it held. */
  async retry(entry: Entry, input = entry.write.input): Promise<void> {
    const held = this.outbox.refused.filter(other => other.heldBy === entry.write.id);
    // The id stays, because the ids of the records that the held writes refer to derive from it.
    const write = { ...entry.write, input };
    await this.retryAll([{ ...entry, write }, ...held]);
  }

  /** Returns refused entries to the queue, at their original positions. */
  async retryAll(entries: Entry[]): Promise<void> {
    for (const entry of entries) {
      await this.outbox.save({ ...entry, problem: undefined, heldBy: undefined });
    }
    await this.refresh();
  }

  /** Runs the queue again over the copy, after either has changed. */
  refresh(changed: Ref[] = []): Promise<void> {
    return this.inTurn(async () => {
      const version = this.copy.mark?.version ?? 0;
      const draft = new Draft(this.copy.records);
      draft.apply(this.uploadQueue.getChanges());
      for (const { write } of this.outbox.queued) {
        // One that no longer applies here stays queued: only the server may refuse it.
        await applyWrite(draft, this.origin(), write).catch(() => {});
      }
      await settleBatch(draft);
      const confirmed = [...this.overlaid, ...changed].map(({ kind, id }) => ({
        kind,
        id,
        row: this.copy.records.get(kind, id) ?? null,
      }));
      this.overlaid = draft.changes();
      this.shownVersion = version;
      this.show([...confirmed, ...draft.changes()]);
    });
  }

  private origin(): Origin {
    const { user, deviceId } = this.phone;
    return { actor: this.copy.records.get('users', user.id) ?? user, deviceId };
  }

  private show(changes: Change[]): void {
    this.view.apply(changes);
    this.changed.emit(new Set(changes.map(change => change.kind)));
  }

  private async inTurn<T>(work: () => Promise<T>): Promise<T> {
    await this.turn.acquire();
    return work().finally(() => this.turn.release());
  }
}
