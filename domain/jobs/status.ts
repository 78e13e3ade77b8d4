import { officeStaff } from '../access/roles';
import { refuse } from '../core/refusal';
import { loadJobBilling } from '../invoices/jobBilling';
import { derivedId, type Context } from '../operations/context';
import { byId, operation } from '../operations/operation';
import type { Row } from '../records/collections';
import { say } from '../text/say';
import { addJobHistory } from './history';
import { isJobFinished, isJobUnderWay } from './statusPredicates';

type Job = Row<'jobs'>;

// Holding, completing and reopening are idempotent, so two phones that do the same both succeed.
const transition = { kind: 'jobs', roles: officeStaff, input: byId } as const;

function changeStatus(ctx: Context, job: Job, status: Job['status'], historyText: string): void {
  ctx.update('jobs', job, { status });
  addJobHistory(ctx, job.id, historyText);
}

async function hasRecordedTime(ctx: Context, jobId: string): Promise<boolean> {
  const timeEntries = await ctx.records.list('timeEntries', { jobId });
  const workRecords = await ctx.records.list('workRecords', { jobId });
  return timeEntries.length + workRecords.length > 0;
}

export const holdJob = operation({
  ...transition,
  route: 'POST /jobs/:id/hold',
  title: say('jobs.holdJob'),
  async run(ctx, { id }) {
    const job = await ctx.find('jobs', id);
    if (isJobFinished(job)) {
      refuse(409, 'jobs.jobFinished');
    }
    if (isJobUnderWay(job)) {
      changeStatus(ctx, job, 'on_hold', say('jobs.history.held'));
    }
    return id;
  },
});

export const completeJob = operation({
  ...transition,
  route: 'POST /jobs/:id/complete',
  title: say('jobs.completeJob'),
  async run(ctx, { id }) {
    const job = await ctx.find('jobs', id);
    if (!isJobFinished(job)) {
      changeStatus(ctx, job, 'complete', say('jobs.history.completed'));
    }
    return id;
  },
});

const getCancellationId = (jobId: string) => derivedId(jobId, 'cancellation');

/** Completes the job, writes off its quotes and unbooks its unstarted tasks. Actual work stays billable. */
export const cancelJob = operation({
  ...transition,
  route: 'POST /jobs/:id/cancel',
  title: say('jobs.cancelJob'),
  async run(ctx, { id }) {
    const job = await ctx.find('jobs', id);
    if (isJobFinished(job)) {
      refuse(409, 'jobs.jobFinished');
    }
    const { openQuotes } = await loadJobBilling(ctx.records, job);
    const itemIds = openQuotes.map(({ quote }) => quote.id);
    ctx.insert('writeOffs', { id: getCancellationId(id), jobId: id, itemIds });
    for (const task of await ctx.records.list('tasks', { jobId: id, status: 'todo' })) {
      ctx.update('tasks', task, { start: null, end: null });
    }
    changeStatus(ctx, job, 'complete', say('jobs.history.cancelled'));
    return id;
  },
});

export const reopenJob = operation({
  ...transition,
  route: 'POST /jobs/:id/reopen',
  title: say('jobs.reopenJob'),
  async run(ctx, { id }) {
    const job = await ctx.find('jobs', id);
    if (!isJobUnderWay(job)) {
      const status = (await hasRecordedTime(ctx, id)) ? 'active' : 'scheduled';
      changeStatus(ctx, job, status, say('jobs.history.reopened'));
    }
    // The quote of a job that goes ahead after all must be billed again.
    if (await ctx.records.get('writeOffs', getCancellationId(id))) {
      ctx.records.remove('writeOffs', getCancellationId(id));
    }
    return id;
  },
});
