import { groupBy, sortBy } from 'es-toolkit';
import type { Row } from '../records/collections';
import { minuteOf, roundMinutes } from '../time/rounding';

type Entry = Row<'timeEntries'>;

/** In order of precedence: a day has the first status that any of its entries has. */
const timeStatuses = ['flagged', 'running', 'pending', 'approved'] as const;
export type TimeStatus = (typeof timeStatuses)[number];

/** One user's time entries that began on one day. */
export interface TimesheetDay {
  userId: string;
  day: string;
  /** Ordered by `clockIn`. */
  entries: Entry[];
  rawMinutes: number;
  /** `rawMinutes` rounded once, so that switching jobs does not change the day's pay. */
  roundedMinutes: number;
  status: TimeStatus;
}

function getEntryStatus(entry: Entry): TimeStatus {
  if (entry.flag) {
    return 'flagged';
  }
  if (!entry.clockOut) {
    return 'running';
  }
  return entry.approved ? 'approved' : 'pending';
}

export const isPending = (entry: Entry) => getEntryStatus(entry) === 'pending';

export function getCombinedStatus(entries: Entry[]): TimeStatus {
  const statuses = entries.map(getEntryStatus);
  return timeStatuses.find(status => statuses.includes(status)) ?? 'approved';
}

/** Open entries and unreviewed overlaps are outside all totals. */
export const isCounted = (entry: Entry): entry is Entry & { clockOut: string } =>
  !!entry.clockOut && entry.flag !== 'overlap';

/** Sums the union of the counted entries, so a minute in an accepted overlap is paid once. */
function sumRawMinutes(sortedEntries: Entry[]): number {
  let total = 0;
  let coveredUntil = -Infinity;
  for (const entry of sortedEntries.filter(isCounted)) {
    const start = Math.max(minuteOf(entry.clockIn), coveredUntil);
    coveredUntil = Math.max(minuteOf(entry.clockOut), coveredUntil);
    total += coveredUntil - start;
  }
  return total;
}

/** Groups `entries` by user and day, earliest first. A day uses its first entry's interval. */
export function buildTimesheetDays(entries: Entry[]): TimesheetDay[] {
  const groups = groupBy(sortBy(entries, ['clockIn', 'id']), entry => entry.day + entry.userId);
  return Object.values(groups).map(dayEntries => {
    const { userId, day, timeInterval } = dayEntries[0] as Entry;
    const rawMinutes = sumRawMinutes(dayEntries);
    return {
      userId,
      day,
      entries: dayEntries,
      rawMinutes,
      roundedMinutes: roundMinutes(rawMinutes, timeInterval),
      status: getCombinedStatus(dayEntries),
    };
  });
}

export const listPendingDays = (days: TimesheetDay[]) =>
  days.filter(day => day.status === 'pending');
