import { compact, uniq } from 'es-toolkit';
import { cents, exact, sum } from '../money/decimal';
import type { Row } from '../records/collections';
import type { Draft } from '../records/draft';
import type { Source } from '../records/source';
import { usageOf } from '../time/usage';

async function sumEstimates(records: Source, jobId: string) {
  return sum((await records.list('tasks', { jobId })).map(task => task.estHours));
}

/**
 * On a job without a quote, `budgetHours` follows the sum of its tasks' `estHours` unless it was
 * edited to another value. A quoted job keeps the budget that it was quoted with.
 */
export async function settleBudgetHours(records: Draft): Promise<void> {
  const jobIds = (await records.changesOf('tasks'))
    .filter(({ before, after }) => !exact(before?.estHours ?? 0).eq(after?.estHours ?? 0))
    .map(({ before, after }) => (after ?? before)?.jobId);
  for (const jobId of uniq(compact(jobIds))) {
    const job = await records.get('jobs', jobId);
    if (!job || job.quoteId) {
      continue;
    }
    const { budgetHours: previousBudget } = (await records.base.get('jobs', jobId)) ?? job;
    if ((await sumEstimates(records.base, jobId)).eq(previousBudget)) {
      records.derive('jobs', job, { budgetHours: (await sumEstimates(records, jobId)).toFixed() });
    }
  }
}

export interface JobActivity {
  tasks: Row<'tasks'>[];
  timeEntries: Row<'timeEntries'>[];
  workRecords: Row<'workRecords'>[];
}

/** Time and labour cost per user. `budgetHours` splits each task's estimate evenly among its assignees. */
export function getUsageByUser({ tasks, timeEntries, workRecords }: JobActivity) {
  const userIds = uniq([
    ...tasks.flatMap(task => task.assigneeIds),
    ...[...timeEntries, ...workRecords].map(row => row.userId),
  ]);
  return userIds.map(userId => {
    const { minutes, cost } = usageOf(
      timeEntries.filter(entry => entry.userId === userId),
      workRecords.filter(record => record.userId === userId),
    );
    const estimateShares = tasks
      .filter(task => task.assigneeIds.includes(userId))
      .map(task => exact(task.estHours).div(task.assigneeIds.length));
    return {
      userId,
      minutes,
      cost: cents(cost),
      budgetHours: sum(estimateShares).toDecimalPlaces(4).toFixed(),
    };
  });
}

export function getTaskLabourCost({ timeEntries, workRecords }: JobActivity, taskId: string) {
  const { cost } = usageOf(
    timeEntries.filter(entry => entry.taskId === taskId),
    workRecords.filter(record => record.taskId === taskId),
  );
  return cents(cost);
}

const divideByBudget = (used: string, budget: string) =>
  Number(budget) > 0 ? Number(used) / Number(budget) : 0;

/** The larger of hours used and cost used, as a fraction of its budget. A budget of 0 gives 0. */
export const getBudgetRatio = (job: Row<'jobs'>) =>
  Math.max(
    divideByBudget(job.hoursUsed, job.budgetHours),
    divideByBudget(job.costUsed, job.budgetCost),
  );
