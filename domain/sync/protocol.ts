import { z } from 'zod';
import * as field from '../core/fields';
import type { Problem } from '../core/refusal';
import type { Change } from '../records/collections';

export const MOST_WRITES = 1000;

const write = z.object({
  id: field.id,
  route: z.string().max(200),
  /** The changed fields only. */
  input: z.record(z.string(), z.unknown()),
  // Any year, since a phone's clock can be far out; `correctClock` brings it back.
  updatedAt: z.iso.datetime({ offset: true }),
  seenVersion: z.number().int().optional(),
  /** Increases when the user retries a refused write. The server runs each attempt once. */
  attempt: z.int32().min(1).optional(),
  /** Writes that must have been applied first. */
  after: z
    .array(field.id)
    .max(10 * MOST_WRITES)
    .optional(),
});
export type Write = z.output<typeof write>;

export const syncInput = z.object({
  deviceId: field.id,
  /** The phone's clock as it sent the batch. */
  sentAt: write.shape.updatedAt,
  writes: z.array(write).max(MOST_WRITES),
});
export type SyncInput = z.output<typeof syncInput>;

export const lostInput = z.object({ ids: field.ids(MOST_WRITES) });

export interface Applied {
  id: string;
  status: 'applied';
  route: string;
  recordId: string;
  version: number;
}

export interface RefusedAttempt {
  id: string;
  attempt: number;
  problem: Problem;
}

/** A crash ends the batch: the writes behind it get no outcome, and stay queued. */
export type Outcome = Applied | { id: string; status: 'refused' | 'crashed'; problem: Problem };

export interface ChangePage {
  changes: Change[];
  /** Opaque. It asks for the next page, or for whatever comes later. */
  cursor: string;
  version: number;
  more: boolean;
  /** On the first page of a fresh copy: why the old one must go. */
  fresh?: 'first' | 'rescoped' | 'restored';
}

/** Moves each write's time from the phone's clock to the server's, and never past now. */
export function correctClock(
  { sentAt, writes }: Pick<SyncInput, 'sentAt' | 'writes'>,
  now: number,
): Write[] {
  const skew = now - Date.parse(sentAt);
  return writes.map(queued => ({
    ...queued,
    updatedAt: new Date(
      Math.max(0, Math.min(Date.parse(queued.updatedAt) + skew, now)),
    ).toISOString(),
  }));
}
