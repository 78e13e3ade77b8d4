import { compact, uniq, uniqBy } from 'es-toolkit';
import { cents, exact } from '../money/decimal';
import { lineAmount } from '../money/pricing';
import type { Row } from '../records/collections';
import type { Draft } from '../records/draft';
import type { Source } from '../records/source';
import { hoursOf } from '../time/rounding';
import { getUnclockedMinutes, usageOf } from '../time/usage';

// Totals move by the difference that a draft makes to one worker's share. That is exact, reads
// few rows, and also works on a worker's phone, which holds nobody else's time.

interface Share {
  jobId: string;
  userId: string;
}

async function readShare(records: Source, { jobId, userId }: Share) {
  const [entries, work] = await Promise.all([
    records.list('timeEntries', { jobId, userId }),
    records.list('workRecords', { jobId, userId }),
  ]);
  const onTask = <T extends { taskId: string | null }>(rows: T[], taskId?: string) =>
    taskId ? rows.filter(row => row.taskId === taskId) : rows;
  return {
    entries,
    work,
    taskIds: compact([...entries, ...work].map(row => row.taskId)),
    usage: (taskId?: string) => ({
      ...usageOf(onTask(entries, taskId), onTask(work, taskId)),
      count: onTask([...entries, ...work], taskId).length,
    }),
  };
}

const timeUsed = (minutesUsed: number) => ({ minutesUsed, hoursUsed: hoursOf(minutesUsed) });

async function readShareChange(records: Draft, share: Share) {
  const [before, after] = await Promise.all([
    readShare(records.base, share),
    readShare(records, share),
  ]);
  return { share, before, after };
}

type ShareChange = Awaited<ReturnType<typeof readShareChange>>;

async function settleShare(records: Draft, { share, before, after }: ShareChange): Promise<void> {
  const growth = (taskId?: string) => {
    const [was, is] = [before.usage(taskId), after.usage(taskId)];
    return {
      minutes: is.minutes - was.minutes,
      cost: is.cost.minus(was.cost),
      newWork: is.count > was.count,
    };
  };

  for (const record of after.work) {
    const unclockedMinutes = getUnclockedMinutes(record, after.entries);
    records.derive('workRecords', record, { unclockedMinutes });
  }
  const job = await records.get('jobs', share.jobId);
  if (job) {
    const { minutes, cost, newWork } = growth();
    records.derive('jobs', job, {
      ...timeUsed(job.minutesUsed + minutes),
      costUsed: cents(cost.plus(job.costUsed)),
      status: newWork && job.status === 'scheduled' ? 'active' : job.status,
    });
  }
  for (const taskId of uniq([...before.taskIds, ...after.taskIds])) {
    const { minutes, newWork } = growth(taskId);
    const task = (minutes !== 0 || newWork) && (await records.get('tasks', taskId));
    if (task) {
      records.derive('tasks', task, {
        ...timeUsed(task.minutesUsed + minutes),
        status: newWork && task.status === 'todo' ? 'in_progress' : task.status,
      });
    }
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
