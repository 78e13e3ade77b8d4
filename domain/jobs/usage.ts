import { compact, uniq, uniqBy } from 'es-toolkit';
import { cents, exact } from '../money/decimal';
import { lineAmount } from '../money/pricing';
import type { Row } from '../records/collections';
import type { Draft } from '../records/draft';
import type { Source } from '../records/source';
import { hoursOf } from '../time/rounding';
import { getMinutesUsed, getUnclockedMinutes, usageOf } from '../time/usage';

// Totals move by the difference that a draft makes to one worker's share. That is exact, reads
// few rows, and also works on a worker's phone, which holds nobody else's time.

interface Share {
  jobId: string;
  userId: string;
}

interface RecordedTime {
  entries: Row<'timeEntries'>[];
  work: Row<'workRecords'>[];
}

async function readShare(records: Source, { jobId, userId }: Share): Promise<RecordedTime> {
  const [entries, work] = await Promise.all([
    records.list('timeEntries', { jobId, userId }),
    records.list('workRecords', { jobId, userId }),
  ]);
  return { entries, work };
}

const filterByTask = ({ entries, work }: RecordedTime, taskId: string): RecordedTime => ({
  entries: entries.filter(entry => entry.taskId === taskId),
  work: work.filter(record => record.taskId === taskId),
});

const listRows = ({ entries, work }: RecordedTime) => [...entries, ...work];

const hasNewWork = (before: RecordedTime, after: RecordedTime) =>
  listRows(after).length > listRows(before).length;

const timeUsed = (minutesUsed: number) => ({ minutesUsed, hoursUsed: hoursOf(minutesUsed) });

async function readShareChange(records: Draft, share: Share) {
  const [before, after] = await Promise.all([
    readShare(records.base, share),
    readShare(records, share),
  ]);
  return { share, before, after };
}

type ShareChange = Awaited<ReturnType<typeof readShareChange>>;

async function settleTask(records: Draft, taskId: string, change: ShareChange): Promise<void> {
  const before = filterByTask(change.before, taskId);
  const after = filterByTask(change.after, taskId);
  const addedMinutes =
    getMinutesUsed(after.entries, after.work) - getMinutesUsed(before.entries, before.work);
  const isChanged = addedMinutes !== 0 || hasNewWork(before, after);
  const task = isChanged && (await records.get('tasks', taskId));
  if (task) {
    records.derive('tasks', task, {
      ...timeUsed(task.minutesUsed + addedMinutes),
      status: hasNewWork(before, after) && task.status === 'todo' ? 'in_progress' : task.status,
    });
  }
}

async function settleShare(records: Draft, change: ShareChange): Promise<void> {
  const { share, before, after } = change;
  for (const record of after.work) {
    const unclockedMinutes = getUnclockedMinutes(record, after.entries);
    records.derive('workRecords', record, { unclockedMinutes });
  }
  const job = await records.get('jobs', share.jobId);
  if (job) {
    const previous = usageOf(before.entries, before.work);
    const current = usageOf(after.entries, after.work);
    records.derive('jobs', job, {
      ...timeUsed(job.minutesUsed + current.minutes - previous.minutes),
      costUsed: cents(current.cost.minus(previous.cost).plus(job.costUsed)),
      status: hasNewWork(before, after) && job.status === 'scheduled' ? 'active' : job.status,
    });
  }
  const taskIds = [...listRows(before), ...listRows(after)].map(row => row.taskId);
  for (const taskId of uniq(compact(taskIds))) {
    await settleTask(records, taskId, change);
  }
}

/** A job's material or sundry is spent once it is ordered or used. Until then it is only the plan. */
export const isSpent = (line: Row<'lineItems'>) =>
  line.parentType === 'job' && line.kind !== 'labour' && (line.ordered || line.used);

export const getMaterialCost = (line?: Row<'lineItems'>) =>
  line && isSpent(line) ? lineAmount(line.qty, line.cost) : 0;

export async function settleUsage(records: Draft): Promise<void> {
  const changed = [
    ...(await records.changesOf('timeEntries')),
    ...(await records.changesOf('workRecords')),
  ];
  const shares = compact(changed.flatMap(({ before, after }) => [before, after])).flatMap(
    ({ jobId, userId }) => (jobId ? { jobId, userId } : []),
  );
  // Read concurrently, so that the server batches the queries. Updates stay sequential,
  // because two shares can belong to one job.
  const shareChanges = await Promise.all(
    uniqBy(shares, row => `${row.jobId} ${row.userId}`).map(share =>
      readShareChange(records, share),
    ),
  );
  for (const shareChange of shareChanges) {
    await settleShare(records, shareChange);
  }
  for (const { before, after } of await records.changesOf('lineItems')) {
    const growth = exact(getMaterialCost(after)).minus(getMaterialCost(before));
    const job = !growth.isZero() && (await records.get('jobs', (after ?? before)?.jobId ?? null));
    if (job) {
      records.derive('jobs', job, { costUsed: cents(growth.plus(job.costUsed)) });
    }
  }
}
