import { z } from 'zod';
import { officeStaff } from '../access/roles';
import * as field from '../core/fields';
import { refuseField } from '../core/refusal';
import { taskWrites } from '../jobs/tasks';
import { byId, operation } from '../operations/operation';
import type { Row } from '../records/collections';
import { formatsFor } from '../text/format';
import { say } from '../text/say';
import { getBookedSpan, getMovedSpan } from './bookings';
import { findLastPredecessor, pushDependents } from './plan';

type Task = Row<'tasks'>;

const MAX_RESTORED_BOOKINGS = 2000;

const assigneeIds = field.ids().unwrap().optional();

/** Refuses a `start` before a predecessor's end, unless it is no earlier than the present one. */
function checkPredecessors(task: Task, start: string, tasks: Task[], business: Row<'business'>) {
  const predecessor = findLastPredecessor(task, tasks, business);
  if (predecessor && start < predecessor.end && (!task.start || start < task.start)) {
    refuseField('start', 'schedule.startsTooEarly', {
      name: task.name,
      predecessor: predecessor.task.name,
      end: formatsFor(business).dayAndTime(predecessor.end),
    });
  }
}

/** Moves a task and pushes its dependents in one write. Without `end`, it keeps its duration. */
export const rescheduleTask = operation({
  route: 'POST /tasks/:id/reschedule',
  title: say('schedule.reschedule'),
  kind: 'tasks',
  roles: officeStaff,
  input: byId.extend({ start: field.instant, end: field.instant.optional(), assigneeIds }),
  async run(ctx, { start, end, ...edits }) {
    const business = await ctx.business();
    const before = await ctx.find('tasks', edits.id);
    const jobTasks = before.jobId ? await ctx.records.list('tasks', { jobId: before.jobId }) : [];
    checkPredecessors(before, start, jobTasks, business);

    const reassigned = { ...before, assigneeIds: edits.assigneeIds ?? before.assigneeIds };
    const requestedSpan = end ? { start, end } : getMovedSpan(reassigned, start, business);
    await taskWrites.update.run(ctx, { ...edits, ...requestedSpan });

    // Read the task again: a later edit from another phone may have won over this one.
    const task = await ctx.find('tasks', edits.id);
    const span = getBookedSpan(task, business);
    if (span && (task.start !== before.start || task.end !== before.end)) {
      for (const pushed of pushDependents(jobTasks, { task, ...span }, business)) {
        await taskWrites.update.run(ctx, {
          id: pushed.task.id,
          start: pushed.start,
          end: pushed.end,
        });
      }
    }
    return task.id;
  },
});

const booking = byId.extend({
  start: field.instant.nullable(),
  end: field.instant.nullable(),
  assigneeIds,
});

export type BookingSnapshot = z.input<typeof booking>;

/** Undoes the move of task `id` by setting each of `bookings` exactly. It pushes nothing. */
export const restoreBookings = operation({
  route: 'POST /tasks/:id/restore-bookings',
  title: say('schedule.restore'),
  kind: 'tasks',
  roles: officeStaff,
  input: byId.extend({ bookings: z.array(booking).max(MAX_RESTORED_BOOKINGS) }),
  async run(ctx, { id, bookings }) {
    await ctx.find('tasks', id);
    for (const snapshot of bookings) {
      await taskWrites.update.run(ctx, snapshot);
    }
    return id;
  },
});

export const scheduleOperations = [rescheduleTask, restoreBookings];
