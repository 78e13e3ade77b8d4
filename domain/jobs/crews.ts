import { difference, union, uniq, xor } from 'es-toolkit';
import type { Context } from '../operations/context';
import type { Row } from '../records/collections';

async function hasTaskOnJob(ctx: Context, jobId: string): Promise<boolean> {
  return (await ctx.records.list('tasks', { jobId, assigneeIds: ctx.actor.id })).length > 0;
}

/**
 * Refuses work on a job that is not the user's. Work queued on a phone before its owner was taken
 * off the job is accepted, and the answer is the flag that it must carry.
 */
export async function checkMayWorkOn(
  ctx: Context,
  jobId: string,
  field = 'jobId',
): Promise<'reassigned' | null> {
  // A task taken offline is on the phone before its job is. The server checks the write again.
  if (!ctx.server && (await hasTaskOnJob(ctx, jobId))) {
    return null;
  }
  const job = await ctx.related('jobs', jobId, field);
  if (ctx.actor.role === 'field' && ctx.deviceId && job.pastCrewIds.includes(ctx.actor.id)) {
    return 'reassigned';
  }
  await ctx.find('jobs', jobId, field);
  return null;
}

/** Whether a field worker queued this write before seeing an edit that left them off `task`. */
function isReassignmentUnseen(ctx: Context, task: Row<'tasks'>): boolean {
  const isAssignee = task.assigneeIds.includes(ctx.actor.id);
  const isQueuedByWorker = ctx.actor.role === 'field' && !!ctx.deviceId;
  const assigneesVersion = task.stamps?.assigneeIds?.version ?? 0;
  return isQueuedByWorker && !isAssignee && assigneesVersion > (ctx.write.seenVersion ?? Infinity);
}

/** Like `checkMayWorkOn`, but also flags a worker who lost this task and kept another on the job. */
export async function checkMayWorkOnTask(
  ctx: Context,
  task: Row<'tasks'>,
  field = 'taskId',
): Promise<'reassigned' | null> {
  if (!task.jobId) {
    if (isReassignmentUnseen(ctx, task)) {
      return 'reassigned';
    }
    await ctx.find('tasks', task.id, field);
    return null;
  }
  const jobFlag = await checkMayWorkOn(ctx, task.jobId, field);
  return isReassignmentUnseen(ctx, task) ? 'reassigned' : jobFlag;
}

/** Makes field workers' phones take a fresh copy, since what they may see has changed. */
async function rescope(ctx: Context, userIds: string[]): Promise<void> {
  for (const userId of userIds) {
    const user = await ctx.records.get('users', userId);
    if (ctx.server && user?.role === 'field') {
      ctx.records.derive('users', user, { scopeVersion: ctx.version });
    }
  }
}

export async function settleCrews(ctx: Context): Promise<void> {
  const { records } = ctx;
  for (const jobId of await records.touched('tasks', task => task.jobId)) {
    const job = await records.get('jobs', jobId);
    if (job) {
      const crewIds = uniq(
        (await records.list('tasks', { jobId })).flatMap(task => task.assigneeIds),
      ).sort();
      records.derive('jobs', job, {
        crewIds,
        pastCrewIds: difference(union(job.pastCrewIds, job.crewIds), crewIds),
      });
      await rescope(ctx, xor(job.crewIds, crewIds));
    }
  }
  for (const { before, after } of await records.changesOf('jobs')) {
    if (before && (!after || before.siteId !== after.siteId)) {
      await rescope(ctx, before.crewIds);
    }
  }
}
