import DataLoader from 'dataloader';
import type { Actor } from '@jobwren/domain/access/roles';
import type { ChangePage } from '@jobwren/domain/sync/protocol';
import type { SqlSource } from '../db/sqlSource';
import { readChangePage } from './changes';

type ReadSnapshot = <T>(actor: Actor, read: (records: SqlSource) => Promise<T>) => Promise<T>;

interface PageRequest {
  actor: Actor;
  since?: string;
}

/**
 * A write wakes every waiting phone of its business in the same tick. They share one snapshot,
 * which begins after the last of them has asked, so none of them reads stale data.
 */
export class ChangeFeed {
  private readonly loadersByBusiness = new Map<string, DataLoader<PageRequest, ChangePage>>();

  constructor(private readonly readSnapshot: ReadSnapshot) {}

  readPage(actor: Actor, since?: string): Promise<ChangePage> {
    const loader = this.loadersByBusiness.get(actor.businessId) ?? this.createLoader(actor);
    this.loadersByBusiness.set(actor.businessId, loader);
    return loader.load({ actor, since });
  }

  private createLoader(firstActor: Actor) {
    return new DataLoader<PageRequest, ChangePage>(requests => {
      this.loadersByBusiness.delete(firstActor.businessId);
      return this.readSnapshot(firstActor, records =>
        // DataLoader rejects only the request whose result is an error.
        Promise.all(
          requests.map(({ actor, since }) =>
            readChangePage(records, actor.id, since).catch((error: Error) => error),
          ),
        ),
      );
    });
  }
}
