import { isEqual } from 'es-toolkit';
import { SessionEnded } from '../api/api';
import type { Connectivity } from '../device/device';
import { Signal } from '../utils/signal';
import type { Exchange } from './exchange';
import type { UploadQueue } from './files/uploadQueue';
import type { LocalCopy } from './localCopy';
import type { Outbox } from './outbox';
import { RetryLoop } from './retryLoop';

export interface SyncState {
  online: boolean;
  /** False until the first copy has come in whole. */
  loaded: boolean;
  unsent: number;
  refused: number;
}

const WAIT_SECONDS = 25;

/** Keeps sending the queue and listening for changes, for as long as a user is signed in. */
export class Syncer {
  state: SyncState = { online: true, loaded: false, unsent: 0, refused: 0 };
  readonly changed = new Signal();
  readonly sessionEnded = new Signal<SessionEnded>();
  private readonly answered = new Signal();
  private caughtUp = false;
  private stopWatching: (() => void)[] = [];

  private readonly pushing = new RetryLoop(
    async signal => {
      await this.exchange.push(signal);
      this.report();
      return this.exchange.unsent.length > 0;
    },
    error => this.fail(error),
  );

  private readonly pulling = new RetryLoop(
    async signal => {
      this.caughtUp = !(await this.exchange.pull(this.caughtUp ? WAIT_SECONDS : 0, signal));
      // A fresh copy can return acknowledged writes to the unsent queue.
      if (!this.state.online || this.exchange.unsent.length > this.state.unsent) {
        this.pushing.wake();
      }
      this.report(true);
      if (this.caughtUp) {
        this.answered.emit();
      }
      return true;
    },
    error => this.fail(error),
  );

  constructor(
    private readonly exchange: Exchange,
    private readonly copy: LocalCopy,
    private readonly outbox: Outbox,
    private readonly uploadQueue: UploadQueue,
  ) {
    this.report();
  }

  start(connectivity: Connectivity): void {
    this.stopWatching = [
      connectivity.watch(() => this.syncNow()),
      this.uploadQueue.changed.subscribe(() => this.report()),
      this.outbox.changed.subscribe(() => {
        this.report();
        this.pushing.wake();
      }),
    ];
    this.syncNow();
  }

  async stop(): Promise<void> {
    this.stopWatching.forEach(stop => stop());
    await Promise.all([this.pushing.stop(), this.pulling.stop()]);
  }

  /** Tries at once. It ends when the phone has caught up, or has found that it cannot. */
  syncNow(): Promise<void> {
    this.caughtUp = false;
    this.pushing.restart();
    this.pulling.restart();
    return new Promise(resolve => {
      const stop = this.answered.subscribe(() => resolve(stop()));
    });
  }

  private fail(error: unknown): void {
    this.caughtUp = false;
    this.report(false);
    this.answered.emit();
    if (error instanceof SessionEnded) {
      this.sessionEnded.emit(error);
    }
  }

  private report(online = this.state.online): void {
    const state = {
      online,
      loaded: this.state.loaded || !!this.copy.mark,
      unsent: this.exchange.unsent.length + this.uploadQueue.pending.length,
      refused: this.outbox.refused.length + this.uploadQueue.refused.length,
    };
    if (!isEqual(state, this.state)) {
      this.state = state;
      this.changed.emit();
    }
  }
}
