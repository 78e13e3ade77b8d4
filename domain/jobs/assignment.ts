import { everyone } from '../access/roles';
import { refuse } from '../core/refusal';
import { addHistory } from '../messages/history';
import { nameOf } from '../operations/context';
import { byId, operation } from '../operations/operation';
import { say } from '../text/say';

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
    const text = say('jobs.taskTaken', { name: task.name });
    addHistory(ctx, { parentType: 'job', parentId: jobId, kind: 'status', text });
    return ctx.update('tasks', task, { assigneeIds: [ctx.actor.id] }).id;
  },
});
