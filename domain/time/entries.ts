import { everyone } from '../access/roles';
import { refuse, refuseField } from '../core/refusal';
import { checkMayWorkOn } from '../jobs/crews';
import { addHistory } from '../messages/history';
import type { Context } from '../operations/context';
import { recordOperations, type Saving } from '../operations/recordOperations';
import type { Row } from '../records/collections';
import { formatsFor } from '../text/format';
import { say } from '../text/say';
import { roundMinutes } from './rounding';
import { checkedMinutes, checkOwnTime, termsFor } from './terms';
import { dayOf } from './zone';

type Entry = Row<'timeEntries'>;

export const LONG_SHIFT_MINUTES = 16 * 60;

function checkMayChange(ctx: Context, entry: Entry): void {
  checkOwnTime(ctx, entry.userId);
  if (entry.approved && ctx.actor.role !== 'admin') {
    refuse(403, 'jobs.timeApproved');
  }
}

/** A task brings its job with it. */
async function placeOnJob(
  ctx: Context,
  { row, before, given }: Saving<'timeEntries'>,
): Promise<Entry> {
  const task = await ctx.records.get('tasks', row.taskId);
  if (task && (task.quoteId || (given.jobId && given.jobId !== task.jobId))) {
    refuseField('taskId', 'jobs.taskOfOtherJob');
  }
  const jobId = task ? task.jobId : row.jobId;
  const flag = jobId && jobId !== before?.jobId ? await checkMayWorkOn(ctx, jobId) : null;
  return { ...row, jobId, flag: row.flag ?? flag };
}

/** One clock runs at a time. A second one that a phone started offline is kept, for review. */
async function isSecondClock(ctx: Context, entry: Entry): Promise<boolean> {
  if (entry.clockOut || entry.flag === 'overlap') {
    return false;
  }
  const open = await ctx.records.list('timeEntries', { userId: entry.userId, clockOut: null });
  if (!open.some(other => other.id !== entry.id && other.flag !== 'overlap')) {
    return false;
  }
  return ctx.server && ctx.deviceId ? true : refuse(409, 'jobs.alreadyClockedIn');
}

async function noteEdit(ctx: Context, before: Entry, after: Entry): Promise<void> {
  const { span } = formatsFor(await ctx.business());
  const [from, to] = [span(before.clockIn, before.clockOut), span(after.clockIn, after.clockOut)];
  const isOwnClockOut =
    !before.clockOut && before.clockIn === after.clockIn && after.userId === ctx.actor.id;
  if (from !== to && !isOwnClockOut) {
    addHistory(ctx, {
      parentType: 'user',
      parentId: after.userId,
      kind: 'status',
      text: say('jobs.timeEdited', { from, to }),
    });
  }
}

export const entryWrites = recordOperations('timeEntries', {
  roles: everyone,
  defaults: { userId: ctx => ctx.actor.id, clockIn: ctx => ctx.at },
  async prepare(ctx, saving) {
    const { row, before, given } = saving;
    checkMayChange(ctx, row);
    const entry = {
      ...(await placeOnJob(ctx, saving)),
      ...(before ? {} : await termsFor(ctx, row.userId)),
    };
    const minutes = entry.clockOut ? checkedMinutes(entry.clockIn, entry.clockOut, 'clockOut') : 0;
    if (before) {
      await noteEdit(ctx, before, entry);
    }
    const ranLong = given.clockOut && minutes > LONG_SHIFT_MINUTES ? 'long' : null;
    return {
      ...entry,
      day: dayOf(entry.clockIn, (await ctx.business()).timeZone),
      roundedMinutes: roundMinutes(minutes, entry.timeInterval),
      flag: (await isSecondClock(ctx, entry)) ? 'overlap' : (entry.flag ?? ranLong),
    };
  },
  removing: checkMayChange,
});
