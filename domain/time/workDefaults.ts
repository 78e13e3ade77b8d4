import type { Row } from '../records/collections';
import { LONG_SHIFT_MINUTES } from './flags';
import { minutesBetween } from './rounding';
import { listUnrecordedSpans } from './unrecordedTime';
import { addMinutes } from './zone';

const DEFAULT_MINUTES = 60;

/**
 * The initial `start` and `end` of a new work record: the latest recent part of `entries` that
 * `workRecords` do not cover. Without one, it is one rounding interval on a running entry, so that
 * the record never counts as 0 hours, or else the hour before `now`.
 */
export function suggestWorkSpan(
  entries: Row<'timeEntries'>[],
  workRecords: Row<'workRecords'>[],
  now: string,
) {
  const closedEntries = entries.map(entry => ({ ...entry, clockOut: entry.clockOut ?? now }));
  const span = listUnrecordedSpans(closedEntries, workRecords).at(-1);
  if (span && minutesBetween(span.end, now) <= LONG_SHIFT_MINUTES) {
    return { start: span.start, end: span.end };
  }
  const runningEntry = entries.find(entry => !entry.clockOut && !entry.flag);
  if (!runningEntry) {
    return { start: addMinutes(now, -DEFAULT_MINUTES), end: now };
  }
  const start = workRecords
    .filter(record => record.start <= now)
    .reduce((latest, record) => (record.end > latest ? record.end : latest), runningEntry.clockIn);
  return { start, end: addMinutes(start, runningEntry.timeInterval) };
}
