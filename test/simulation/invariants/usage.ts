import { range, sumBy } from 'es-toolkit';
import { formatCents, getLabourCents, multiplyToCents } from './arithmetic';
import { compareFields } from './compare';

const toMinute = instant => Math.floor(Date.parse(instant) / 60_000);
const listMinutes = (start, end) => range(toMinute(start), toMinute(end));

/** Rounds up from half of `interval` in whole minutes: from 7 of 15, and from 5 of 10. */
function roundToInterval(minutes, interval) {
  const threshold = Math.max(1, Math.floor(interval / 2));
  return Math.floor((minutes + interval - threshold) / interval) * interval;
}

/** Counts each closed entry, and the minutes of each work record that its user's entries miss. */
function calculateLabour(snapshot, isIncluded) {
  const entries = snapshot.timeEntries.filter(
    entry => isIncluded(entry) && entry.clockOut && entry.flag !== 'overlap',
  );
  const listClockedMinutes = entry => listMinutes(entry.clockIn, entry.clockOut);
  const listUnclockedMinutes = ({ userId, start, end }) => {
    const clocked = new Set(
      entries.filter(entry => entry.userId === userId).flatMap(listClockedMinutes),
    );
    return listMinutes(start, end).filter(minute => !clocked.has(minute));
  };
  const priceMinutes = ({ timeInterval, costRate }, minuteCount) => {
    const minutes = roundToInterval(minuteCount, timeInterval);
    return { minutes, cents: getLabourCents(minutes, costRate) };
  };
  const parts = [
    ...entries.map(entry => priceMinutes(entry, listClockedMinutes(entry).length)),
    ...snapshot.workRecords
      .filter(isIncluded)
      .map(record => priceMinutes(record, listUnclockedMinutes(record).length)),
  ];
  return { minutes: sumBy(parts, part => part.minutes), cents: sumBy(parts, part => part.cents) };
}

/** The hours and cost stored on each job and task equal fresh sums. */
export function* checkUsage({ snapshot }) {
  for (const job of snapshot.jobs) {
    const labour = calculateLabour(snapshot, row => row.jobId === job.id);
    const spentLines = snapshot.lineItems.filter(
      line => line.parentId === job.id && line.kind !== 'labour' && (line.ordered || line.used),
    );
    const materialCents = sumBy(spentLines, line => multiplyToCents(line.qty, line.cost));
    yield* compareFields('job', job, {
      minutesUsed: labour.minutes,
      costUsed: formatCents(labour.cents + materialCents),
    });
  }
  for (const task of snapshot.tasks) {
    const { minutes } = calculateLabour(snapshot, row => row.taskId === task.id);
    yield* compareFields('task', task, { minutesUsed: minutes });
  }
}
