import { z } from 'zod';
import { everyone } from '../access/roles';
import * as field from '../core/fields';
import { refuse } from '../core/refusal';
import { byId, operation } from '../operations/operation';
import { say } from '../text/say';
import { entryWrites } from './entries';

// `at` is the time that the worker saw on the phone, and is stored as it was.

export const clockIn = operation({
  route: 'POST /time-entries/clock-in',
  title: say('jobs.clockIn'),
  kind: 'timeEntries',
  roles: everyone,
  creates: true,
  input: z.strictObject({
    id: field.id.optional(),
    at: field.instant.optional(),
    jobId: field.optional(field.id),
    taskId: field.optional(field.id),
  }),
  run: (ctx, { at, ...entry }) => entryWrites.create.run(ctx, { ...entry, clockIn: at }),
});

export const clockOut = operation({
  route: 'POST /time-entries/:id/clock-out',
  title: say('jobs.clockOut'),
  kind: 'timeEntries',
  roles: everyone,
  input: byId.extend({ at: field.instant.optional() }),
  async run(ctx, { id, at = ctx.at }) {
    const entry = await ctx.find('timeEntries', id);
    if (entry.clockOut) {
      refuse(409, 'jobs.alreadyClockedOut');
    }
    // A phone whose clock was set back must still be able to stop.
    return entryWrites.update.run(ctx, { id, clockOut: at < entry.clockIn ? entry.clockIn : at });
  },
});

/** Closes entry `id` and opens the next at the same instant. Null `taskId` and `jobId` mean general time. */
export const switchTask = operation({
  route: 'POST /time-entries/:id/switch',
  title: say('jobs.switchTask'),
  kind: 'timeEntries',
  roles: everyone,
  creates: true,
  input: byId.extend({
    at: field.instant.optional(),
    jobId: field.optional(field.id),
    taskId: field.optional(field.id),
  }),
  async run(ctx, { id, at = ctx.at, jobId, taskId }) {
    const previous = await ctx.find('timeEntries', id);
    if (previous.userId !== ctx.actor.id) {
      refuse(403, 'common.forbidden');
    }
    const switchedAt = at < previous.clockIn ? previous.clockIn : at;
    // An admin may have closed the entry while this phone was offline. The next one still counts.
    if (!previous.clockOut) {
      await clockOut.run(ctx, { id, at: switchedAt });
    }
    return clockIn.run(ctx, { at: switchedAt, jobId, taskId });
  },
});
