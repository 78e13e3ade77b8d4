import { everyone } from '../access/roles';
import { refuse } from '../core/refusal';
import { nameOf } from '../operations/context';
import { byId, operation } from '../operations/operation';
import { say } from '../text/say';
import { addJobHistory } from './history';
import { isJobUnderWay } from './statusPredicates';

/** Assigns an unassigned job task to the actor. Of two concurrent claims, the first to sync wins. */
export const takeTask = operation({
  route: 'POST /tasks/:id/take',
  title: say('jobs.takeTask'),
  kind: 'tasks',
  roles: everyone,
  input: byId,
  async run(ctx, { id }) {
    // Not `ctx.find`: a field worker's phone holds an unassigned task without its job.
    const task = await ctx.related('tasks', id);
    const jobId = task.jobId ?? refuse(404, 'common.notFound', nameOf('tasks'));
    if (task.assigneeIds.includes(ctx.actor.id)) {
      return id;
    }
    if (task.assigneeIds.length > 0) {
      refuse(409, 'jobs.taskAlreadyTaken');
    }
    if (task.status === 'done') {
      refuse(409, 'jobs.taskAlreadyDone');
    }
    // A field worker sees unassigned tasks only on a job under way, and taking one reveals the job.
    const job = await ctx.records.get('jobs', jobId);
    if (
      ctx.actor.role === 'field' &&
      job &&
      !job.crewIds.includes(ctx.actor.id) &&
      !isJobUnderWay(job)
    ) {
      refuse(409, 'jobs.jobNotUnderWay');
    }
    addJobHistory(ctx, jobId, say('jobs.history.taskTaken', { name: task.name }));
    return ctx.update('tasks', task, { assigneeIds: [ctx.actor.id] }).id;
  },
});
