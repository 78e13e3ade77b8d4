import { sortBy, sumBy } from 'es-toolkit';
import { officeStaff } from '../access/roles';
import { refuse } from '../core/refusal';
import { derivedId } from '../operations/context';
import { byId, operation } from '../operations/operation';
import type { Row } from '../records/collections';
import { inOrder } from '../records/order';
import { say } from '../text/say';
import { minutesBetween, roundMinutes } from './rounding';

type TimeEntry = Row<'timeEntries'>;
type WorkRecord = Row<'workRecords'>;

function subtractWorkRecords(entry: TimeEntry, clockOut: string, workRecords: WorkRecord[]) {
  const overlapping = workRecords.filter(
    ({ userId, start, end }) => userId === entry.userId && start < clockOut && end > entry.clockIn,
  );
  const gaps = [];
  let start = entry.clockIn;
  for (const record of sortBy(overlapping, ['start'])) {
    gaps.push({ start, end: record.start });
    start = record.end > start ? record.end : start;
  }
  return [...gaps, { start, end: clockOut }].filter(gap => gap.start < gap.end);
}

/**
 * The parts of closed, unflagged `entries` that no work record of the same user covers, earliest
 * first. A part that rounds to 0 minutes is left out.
 */
export function listUnrecordedSpans(entries: TimeEntry[], workRecords: WorkRecord[]) {
  return sortBy(entries, ['clockIn']).flatMap(entry => {
    if (!entry.clockOut || entry.flag) {
      return [];
    }
    return subtractWorkRecords(entry, entry.clockOut, workRecords)
      .map(({ start, end }) => {
        const roundedMinutes = roundMinutes(minutesBetween(start, end), entry.timeInterval);
        return { entry, start, end, roundedMinutes };
      })
      .filter(span => span.roundedMinutes > 0);
  });
}

export const sumUnrecordedMinutes = (entries: TimeEntry[], workRecords: WorkRecord[]) =>
  sumBy(listUnrecordedSpans(entries, workRecords), span => span.roundedMinutes);

/** Makes a job's clocked time billable: one work record for each unrecorded span, at its entry's rates. */
export const recordClockedTime = operation({
  route: 'POST /jobs/:id/record-clocked-time',
  title: say('jobs.recordClockedTime'),
  kind: 'jobs',
  roles: officeStaff,
  input: byId,
  async run(ctx, { id: jobId }) {
    await ctx.find('jobs', jobId);
    const [firstTask] = inOrder(await ctx.records.list('tasks', { jobId }));
    const spans = listUnrecordedSpans(
      await ctx.records.list('timeEntries', { jobId }),
      await ctx.records.list('workRecords', { jobId }),
    );
    for (const { entry, ...span } of spans) {
      ctx.insert('workRecords', {
        ...span,
        id: derivedId(ctx.write.id, entry.id, span.start),
        jobId,
        taskId: entry.taskId ?? firstTask?.id ?? refuse(409, 'jobs.workNeedsTask'),
        userId: entry.userId,
        costRate: entry.costRate,
        chargeRate: entry.chargeRate,
        timeInterval: entry.timeInterval,
      });
    }
    return jobId;
  },
});
