import { everyone } from '../access/roles';
import * as field from '../core/fields';
import { refuse, refuseField } from '../core/refusal';
import { checkMayWorkOnTask } from '../jobs/crews';
import type { Context } from '../operations/context';
import { byId, operation } from '../operations/operation';
import type { Row } from '../records/collections';
import { say } from '../text/say';
import { MAX_CHECKLIST_LENGTH, parseChecklist } from './checklistFields';

/** The task's checklist in order. `tick` is undefined for an item that is not done. */
export const getChecklistItems = (task: Row<'tasks'>) =>
  parseChecklist(task.checklist).map(item => ({
    item,
    tick: task.checklistTicks.find(tick => tick.item === item && tick.done),
  }));

async function findJobTask(ctx: Context, id: string): Promise<Row<'tasks'>> {
  // Not `ctx.find`: a tick made offline is accepted after the worker was taken off the job.
  const task = await ctx.related('tasks', id);
  if (!task.jobId) {
    // Answers 404 instead of 409 for a task that the actor cannot see.
    await ctx.find('tasks', id);
    refuse(409, 'proof.tickNeedsJob');
  }
  await checkMayWorkOnTask(ctx, task, 'id');
  return task;
}

/** Last write wins per item, by `ctx.at`, so ticks of different items never conflict. */
export const tickChecklistItem = operation({
  route: 'POST /tasks/:id/tick',
  title: say('proof.tickItem'),
  kind: 'tasks',
  roles: everyone,
  input: byId.extend({ item: field.requiredText(MAX_CHECKLIST_LENGTH), done: field.flag(true) }),
  async run(ctx, { id, item, done }) {
    const task = await findJobTask(ctx, id);
    if (!parseChecklist(task.checklist).includes(item)) {
      refuseField('item', 'proof.itemRemoved', { item }, 409);
    }
    const lastTick = task.checklistTicks.find(tick => tick.item === item);
    // A phone's own ticks apply in queue order, even if its clock was changed between them.
    const followsOwnTick = !!ctx.deviceId && lastTick?.userId === ctx.actor.id;
    if (lastTick && lastTick.at > ctx.at && !followsOwnTick) {
      return id;
    }
    const otherTicks = task.checklistTicks.filter(tick => tick.item !== item);
    const tick = { item, done, userId: ctx.actor.id, at: ctx.at };
    return ctx.update('tasks', task, { checklistTicks: [...otherTicks, tick] }).id;
  },
});
