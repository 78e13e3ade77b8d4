import { sortBy, sumBy } from 'es-toolkit';
import { sum } from '../money/decimal';
import { labourAmount } from '../money/pricing';
import type { Row } from '../records/collections';
import { minuteOf, roundMinutes } from './rounding';

function uncoveredMinutes(record: Row<'workRecords'>, entries: Row<'timeEntries'>[]): number {
  const end = minuteOf(record.end);
  let reached = minuteOf(record.start);
  let uncovered = 0;
  for (const entry of entries) {
    if (entry.clockOut && entry.userId === record.userId) {
      uncovered += Math.max(0, Math.min(minuteOf(entry.clockIn), end) - reached);
      reached = Math.max(reached, minuteOf(entry.clockOut));
    }
  }
  return uncovered + Math.max(0, end - reached);
}

/**
 * Time and labour cost on one job or task: its clocked time, plus the part of each work record
 * that the same worker's clock does not cover. An unreviewed overlap counts for nothing.
 */
export function usageOf(entries: Row<'timeEntries'>[], records: Row<'workRecords'>[]) {
  const clocked = sortBy(
    entries.filter(entry => entry.flag !== 'overlap'),
    ['clockIn'],
  );
  const parts = [
    ...clocked.map(entry => ({ minutes: entry.roundedMinutes, rate: entry.costRate })),
    ...records.map(record => ({
      minutes: roundMinutes(uncoveredMinutes(record, clocked), record.timeInterval),
      rate: record.costRate,
    })),
  ];
  return {
    minutes: sumBy(parts, part => part.minutes),
    cost: sum(parts.map(part => labourAmount(part.minutes, part.rate))),
  };
}
