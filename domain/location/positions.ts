import { z } from 'zod';
import * as field from '../core/fields';

export const coordinateFields = {
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
};

export const positionInput = z.strictObject({
  ...coordinateFields,
  /** When the position was measured. Defaults to now. */
  at: field.instant.optional(),
  /** The device's clock at the time of the request, from which `at` is corrected. */
  sentAt: field.instant.optional(),
  /** Radius of uncertainty, in metres. */
  accuracy: z.number().min(0).optional(),
});

export type PositionInput = z.output<typeof positionInput>;

export const teamPosition = z.object({ userId: field.id, ...coordinateFields, at: field.instant });

export type TeamPosition = z.output<typeof teamPosition>;

const MAX_RECENT_AGE_MS = 5 * 60_000;

export const isRecent = (at: string, nowMs: number) => nowMs - Date.parse(at) < MAX_RECENT_AGE_MS;

/** Returns `at` on the server's clock, capped at `nowMs`. */
export function getMeasuredAt({ at, sentAt }: PositionInput, nowMs: number): string {
  const sentAtMs = sentAt ? Date.parse(sentAt) : nowMs;
  const ageMs = at ? Math.max(0, sentAtMs - Date.parse(at)) : 0;
  return new Date(nowMs - ageMs).toISOString();
}
