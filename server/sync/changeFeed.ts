import { once } from 'es-toolkit';
import type { Actor } from '@jobwren/domain/access/roles';
import type { ChangePage } from '@jobwren/domain/sync/protocol';
import type { SqlSource } from '../db/sqlSource';
import { readChangePage } from './changes';

type ReadSnapshot = <T>(actor: Actor, read: (records: SqlSource) => Promise<T>) => Promise<T>;

interface PageRequest {
  actor: Actor;
  since?: string;
}

interface Batch {
  requests: PageRequest[];
  /** One page for each of `requests`. Resolves once the snapshot has ended. */
  pages: Promise<Promise<ChangePage>[]>;
}

/**
 * A write wakes every waiting phone of its business, and they share one snapshot. A request joins
 * a batch only before its first read, which is when PostgreSQL takes the snapshot, so no page is
 * stale. However busy the pool is, a business has at most one batch waiting for a connection.
 */
export class ChangeFeed {
  private readonly openBatches = new Map<string, Batch>();

  constructor(private readonly readSnapshot: ReadSnapshot) {}

  async readPage(actor: Actor, since?: string): Promise<ChangePage> {
    const { requests, pages } = this.openBatches.get(actor.businessId) ?? this.openBatch(actor);
    const index = requests.push({ actor, since }) - 1;
    return (await pages)[index] as Promise<ChangePage>;
  }

  private openBatch(firstActor: Actor): Batch {
    const requests: PageRequest[] = [];
    const closeBatch = once(() => this.openBatches.delete(firstActor.businessId));

    async function readPages(records: SqlSource) {
      closeBatch();
      const pages = requests.map(({ actor, since }) => readChangePage(records, actor.id, since));
      // A refusal rejects only its own request.
      await Promise.allSettled(pages);
      return pages;
    }

    const batch = { requests, pages: this.readSnapshot(firstActor, readPages).finally(closeBatch) };
    this.openBatches.set(firstActor.businessId, batch);
    return batch;
  }
}
