import { officeStaff } from '../access/roles';
import { refuse } from '../core/refusal';
import type { Context } from '../operations/context';
import { byId, operation } from '../operations/operation';
import type { Row } from '../records/collections';
import { say } from '../text/say';
import { addJobHistory } from './history';
import { isJobFinished, isJobUnderWay } from './statusPredicates';

type Job = Row<'jobs'>;

// Each transition is idempotent, so two phones that make the same one both succeed.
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
    return id;
  },
});
