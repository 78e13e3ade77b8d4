import { sortBy } from 'es-toolkit';
import type { Row } from '../records/collections';
import { getLater } from '../schedule/workingTime';

export interface Visit {
  userId: string;
  start: string;
  /** Null while the user is still clocked in. */
  end: string | null;
}

/** Each user's unbroken periods on a job: clocked time and work records, merged where they touch. */
export function mergeVisits(
  timeEntries: Row<'timeEntries'>[],
  workRecords: Row<'workRecords'>[],
): Visit[] {
  const periods: Visit[] = [
    ...timeEntries
      .filter(entry => entry.flag !== 'overlap')
      .map(({ userId, clockIn, clockOut }) => ({ userId, start: clockIn, end: clockOut })),
    ...workRecords.map(({ userId, start, end }) => ({ userId, start, end })),
  ];
  const visits: Visit[] = [];
  for (const period of sortBy(periods, ['userId', 'start'])) {
    const previous = visits.at(-1);
    if (previous?.userId === period.userId && (!previous.end || period.start <= previous.end)) {
      previous.end = previous.end && period.end && getLater(previous.end, period.end);
    } else {
      visits.push(period);
    }
  }
  return sortBy(visits, ['start']);
}
