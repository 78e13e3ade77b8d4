import type { Actor } from '@jobwren/domain/access/roles';
import type { Origin } from '@jobwren/domain/operations/context';
import type { Change, Kind, Row } from '@jobwren/domain/records/collections';
import type { Source } from '@jobwren/domain/records/source';
import type { Applied, ChangePage, Outcome, Write } from '@jobwren/domain/sync/protocol';

export interface PageQuery {
  where: object;
  searchText: string;
  /** Matches `searchText` against the row's own fields, without its related records. */
  searchesOwnFieldsOnly?: boolean;
  /** Excludes the rows that are in the phones' working set. */
  archivedOnly?: boolean;
  /** The last of `fields` is `id`, so the order is total. */
  order: { fields: string[]; direction: 'asc' | 'desc' };
  /** The values of `order.fields` in the last row of the previous page. */
  after?: (string | number)[];
  limit: number;
}

/** Where the record and sync routes keep their data. */
export interface Ledger {
  recordsOf(actor: Actor): Source;
  page(actor: Actor, kind: Kind, query: PageQuery): Promise<Row[]>;
  /** Gives the outcomes, and the records as the writes left them. */
  apply(origin: Origin, writes: Write[]): Promise<{ outcomes: Outcome[]; records: Source }>;
  appliedAmong(actor: Actor, ids: string[]): Promise<Applied[]>;
  /** What the actor may see of all that changed since a cursor. */
  changes(actor: Actor, since?: string): Promise<ChangePage>;
  /** What the actor may see of one lead, quote or job, with its children of `memberKinds`. */
  family(actor: Actor, rootId: string, memberKinds?: Kind[]): Promise<Change[]>;
  /** Ends at the business's next write, or when the signal fires. */
  nextWrite(actor: Actor, signal: AbortSignal): Promise<void>;
}
