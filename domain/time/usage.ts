import { sortBy, sumBy } from 'es-toolkit';
import { sum } from '../money/decimal';
import { labourAmount } from '../money/pricing';
import type { Row } from '../records/collections';
import { minuteOf, roundMinutes } from './rounding';

const isCounted = (entry: Row<'timeEntries'>) => entry.flag !== 'overlap';

/** The rounded minutes of `record` that its user's `entries` do not cover. */
export function getUnclockedMinutes(
  record: Row<'workRecords'>,
  entries: Row<'timeEntries'>[],
): number {
  const overlapping = entries.filter(
    entry =>
      isCounted(entry) &&
      entry.userId === record.userId &&
      entry.clockIn < record.end &&
      (entry.clockOut ?? '') > record.start,
  );
  const end = minuteOf(record.end);
  let reached = minuteOf(record.start);
  let uncovered = 0;
  for (const { clockIn, clockOut } of sortBy(overlapping, ['clockIn'])) {
    uncovered += Math.max(0, minuteOf(clockIn) - reached);
    reached = Math.max(reached, minuteOf(clockOut ?? clockIn));
  }
  return roundMinutes(uncovered + Math.max(0, end - reached), record.timeInterval);
}

/**
 * The time that counts on one job or task: its clocked time, plus the part of each work record
 * that the same worker's clock does not cover. An unreviewed overlap counts for nothing.
 */
const listCountedParts = (entries: Row<'timeEntries'>[], records: Row<'workRecords'>[]) => [
  ...entries
    .filter(isCounted)
    .map(entry => ({ minutes: entry.roundedMinutes, rate: entry.costRate })),
  ...records.map(record => ({
    minutes: getUnclockedMinutes(record, entries),
    rate: record.costRate,
  })),
];

export const getMinutesUsed = (entries: Row<'timeEntries'>[], records: Row<'workRecords'>[]) =>
  sumBy(listCountedParts(entries, records), part => part.minutes);

export const usageOf = (entries: Row<'timeEntries'>[], records: Row<'workRecords'>[]) => ({
  minutes: getMinutesUsed(entries, records),
  cost: sum(listCountedParts(entries, records).map(part => labourAmount(part.minutes, part.rate))),
});
