import { z } from 'zod';
import { everyone, officeStaff } from '../access/roles';
import { refuse, refuseField } from '../core/refusal';
import type { Context } from '../operations/context';
import { byId, operation } from '../operations/operation';
import { recordOperations } from '../operations/recordOperations';
import { checkUnconverted } from '../quotes/quotes';
import type { Row } from '../records/collections';
import { nextPosition } from '../records/order';
import { getBookedSpan } from '../schedule/bookings';
import { checkPredecessors, pushDependents } from '../schedule/plan';
import { say } from '../text/say';
import { checkMayWorkOnTask } from './crews';
import { addJobHistory } from './history';
import { taskStatuses } from './records';

type Task = Row<'tasks'>;

async function siblingsOf(ctx: Context, { jobId, quoteId }: Task): Promise<Task[]> {
  return jobId || quoteId ? ctx.records.list('tasks', jobId ? { jobId } : { quoteId }) : [];
}

type DependencyNode = Pick<Task, 'id' | 'name' | 'dependsOn'>;

/** Refuses, at `fieldName`, a cycle or a dependency that is not in `siblings`. */
export function checkDependencies(
  task: DependencyNode,
  siblings: DependencyNode[],
  fieldName = 'dependsOn',
): void {
  const others = new Map([...siblings, task].map(sibling => [sibling.id, sibling]));
  const visited = new Set<string>();
  const follow = (from: DependencyNode, path: DependencyNode[]): void => {
    for (const id of from.dependsOn) {
      const next = others.get(id) ?? refuseField(fieldName, 'jobs.taskOfOtherJob');
      if (next.id === task.id) {
        refuseField(fieldName, 'jobs.dependencyCycle', {
          names: [...path, task].map(step => step.name).join(' → '),
        });
      }
      if (!visited.has(id)) {
        visited.add(id);
        follow(next, [...path, next]);
      }
    }
  };
  follow(task, [task]);
}

const recordWrites = recordOperations('tasks', {
  roles: officeStaff,
  defaults: { position: async (ctx, task) => nextPosition(await siblingsOf(ctx, task)) },
  async prepare(ctx, { row, given }) {
    await checkQuoteIsOpen(ctx, row);
    if (row.jobId && row.quoteId) {
      refuseField('quoteId', 'jobs.taskHasTwoParents');
    }
    if (row.start && row.end && row.end < row.start) {
      refuseField('end', 'common.field.endBeforeStart');
    }
    if (given.dependsOn) {
      checkDependencies(row, await siblingsOf(ctx, row));
    }
    return row;
  },
  async removing(ctx, task) {
    await checkQuoteIsOpen(ctx, task);
    const where = { taskId: task.id };
    if (
      (await ctx.records.list('timeEntries', where)).length ||
      (await ctx.records.list('workRecords', where)).length
    ) {
      refuse(409, 'jobs.taskHasWork');
    }
    for (const sibling of await siblingsOf(ctx, task)) {
      ctx.records.derive('tasks', sibling, {
        dependsOn: sibling.dependsOn.filter(id => id !== task.id),
      });
    }
  },
});

/** Edits one task, without checking its predecessors or moving its dependents. */
export const updateTaskFields = recordWrites.update.run;

async function applyDependencies(ctx: Context, before: Task, task: Task): Promise<void> {
  const business = await ctx.business();
  const span = getBookedSpan(task, business);
  if (!span || (task.start === before.start && task.end === before.end)) {
    return;
  }
  const siblings = await siblingsOf(ctx, task);
  checkPredecessors({ ...task, start: before.start }, span.start, siblings, business);
  for (const pushed of pushDependents(siblings, { task, ...span }, business)) {
    await updateTaskFields(ctx, { id: pushed.task.id, start: pushed.start, end: pushed.end });
  }
}

/** An edit of `start` or `end` pushes the task's dependents in the same write. */
const updateTask = operation({
  ...recordWrites.update,
  async run(ctx, edits) {
    const before = await ctx.find('tasks', edits.id);
    await updateTaskFields(ctx, edits);
    // Read the task again: a later edit from another phone may have won over this one.
    await applyDependencies(ctx, before, await ctx.related('tasks', edits.id));
    return edits.id;
  },
});

export const taskWrites = { ...recordWrites, update: updateTask };

async function checkQuoteIsOpen(ctx: Context, task: Task): Promise<void> {
  if (task.quoteId) {
    checkUnconverted(await ctx.find('quotes', task.quoteId, 'quoteId'));
  }
}

/** A field worker changes only their own tasks, or one that was reassigned while they were offline. */
async function checkMaySetStatus(ctx: Context, task: Task): Promise<void> {
  if (ctx.actor.role !== 'field' || (!task.quoteId && task.assigneeIds.includes(ctx.actor.id))) {
    return;
  }
  if (task.jobId && (await checkMayWorkOnTask(ctx, task, 'id')) === 'reassigned') {
    return;
  }
  // Answers 404 instead of 403 for a task that the actor cannot see.
  await ctx.find('tasks', task.id);
  refuse(403, 'common.forbidden');
}

export const setTaskStatus = operation({
  route: 'POST /tasks/:id/status',
  title: say('jobs.setTaskStatus'),
  kind: 'tasks',
  roles: everyone,
  input: byId.extend({ status: z.enum(taskStatuses) }),
  async run(ctx, { id, status }) {
    const task = await ctx.related('tasks', id);
    await checkMaySetStatus(ctx, task);
    if (task.jobId && (status === 'done') !== (task.status === 'done')) {
      const key = status === 'done' ? 'jobs.history.taskDone' : 'jobs.history.taskReopened';
      addJobHistory(ctx, task.jobId, say(key, { name: task.name }));
    }
    return ctx.update('tasks', task, { status }).id;
  },
});
