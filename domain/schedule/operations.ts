import { z } from 'zod';
import { officeStaff } from '../access/roles';
import * as field from '../core/fields';
import { taskWrites, updateTaskFields } from '../jobs/tasks';
import { byId, operation } from '../operations/operation';
import { say } from '../text/say';
import { getMovedSpan } from './bookings';

const MAX_RESTORED_BOOKINGS = 2000;

const assigneeIds = field.ids().unwrap().optional();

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
    const reassigned = { ...before, assigneeIds: edits.assigneeIds ?? before.assigneeIds };
    const requestedSpan = end ? { start, end } : getMovedSpan(reassigned, start, business);
    return taskWrites.update.run(ctx, { ...edits, ...requestedSpan });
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
      await updateTaskFields(ctx, snapshot);
    }
    return id;
  },
});

export const scheduleOperations = [rescheduleTask, restoreBookings];
