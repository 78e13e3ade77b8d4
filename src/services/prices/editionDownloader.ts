import type { Api } from '../../api/api';
import { fetchEditionPage } from '../../api/prices';
import type { Connectivity } from '../../device/device';
import type { LocalCopy } from '../localCopy';
import type { Replica } from '../replica';
import { RetryLoop } from '../retryLoop';
import { isComplete, type EditionStore, type StoredEdition } from './editionStore';

/** Keeps each supplier's current edition on the phone, one page at a time, in the background. */
export class EditionDownloader {
  private readonly loop = new RetryLoop(signal => this.downloadNextPage(signal));
  private unsubscribers: (() => void)[] = [];

  constructor(
    private readonly api: Api,
    private readonly store: EditionStore,
    private readonly copy: LocalCopy,
    private readonly replica: Replica,
    private readonly userId: string,
  ) {}

  start(connectivity: Connectivity): void {
    this.unsubscribers = [
      connectivity.watch(this.loop.restart),
      this.replica.changed.subscribe(kinds => {
        if (kinds.has('suppliers') || kinds.has('users')) {
          this.loop.wake();
        }
      }),
    ];
    this.loop.wake();
  }

  async stop(): Promise<void> {
    this.unsubscribers.forEach(unsubscribe => unsubscribe());
    await this.loop.stop();
  }

  async eraseEditions(): Promise<void> {
    await this.stop();
    await this.store.retainEditions([]);
  }

  /** Returns false when every current edition is complete. */
  async downloadNextPage(signal?: AbortSignal): Promise<boolean> {
    const currentEditions = this.listCurrentEditions();
    await this.removeObsoleteEditions(currentEditions);
    const edition = currentEditions.find(current => !isComplete(current));
    if (!edition) {
      return false;
    }
    const startIndex = edition.nextIndex ?? 0;
    const page = await fetchEditionPage(this.api, edition.editionId, startIndex, signal);
    await this.store.appendPage(edition, page);
    return true;
  }

  /** The edition that each supplier has on the server, with its download state. */
  private listCurrentEditions(): StoredEdition[] {
    const { records } = this.copy;
    const hasCosts = records.get('users', this.userId)?.role !== 'field';
    return records.list('suppliers').flatMap(({ id: supplierId, editionId }) => {
      if (!editionId) {
        return [];
      }
      const stored = this.store.editions.find(
        edition => edition.editionId === editionId && edition.hasCosts === hasCosts,
      );
      return stored ?? { supplierId, editionId, hasCosts, pageCount: 0, nextIndex: 0 };
    });
  }

  /** A replaced edition stays searchable until its successor is complete, unless the role changed. */
  private async removeObsoleteEditions(currentEditions: StoredEdition[]): Promise<void> {
    const retained = this.store.editions.filter(stored => {
      const current = currentEditions.find(({ supplierId }) => supplierId === stored.supplierId);
      const isFallback =
        current?.hasCosts === stored.hasCosts && isComplete(stored) && !isComplete(current);
      return stored === current || isFallback;
    });
    await this.store.retainEditions(retained);
  }
}
