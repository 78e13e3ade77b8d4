import { maxBy } from 'es-toolkit';
import type { Row } from '../records/collections';
import { LONG_SHIFT_MINUTES } from './flags';
import { minutesBetween } from './rounding';

const DEFAULT_DURATION_MS = 3600_000;

/**
 * The initial `start` and `end` of a new work record: the part of the latest entry in `entries`
 * that follows the user's existing `workRecords`. Without such a part, the hour before `now`.
 */
export function suggestWorkSpan(
  entries: Row<'timeEntries'>[],
  workRecords: Row<'workRecords'>[],
  now: string,
) {
  const lastHour = {
    start: new Date(Date.parse(now) - DEFAULT_DURATION_MS).toISOString(),
    end: now,
  };
  const entry = maxBy(entries, ({ clockIn }) => Date.parse(clockIn));
  const end = entry?.clockOut ?? now;
  if (!entry || minutesBetween(end, now) > LONG_SHIFT_MINUTES) {
    return lastHour;
  }
  const start = workRecords
    .filter(record => record.start < end)
    .reduce((latest, record) => (record.end > latest ? record.end : latest), entry.clockIn);
  return start < end ? { start, end } : lastHour;
}
