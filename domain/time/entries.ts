import { everyone } from '../access/roles';
import { refuse, refuseField } from '../core/refusal';
import { checkMayWorkOn, checkMayWorkOnTask } from '../jobs/crews';
import { addHistory } from '../messages/history';
import type { Context } from '../operations/context';
import { recordOperations, type Saving } from '../operations/recordOperations';
import type { Row } from '../records/collections';
import { formatsFor } from '../text/format';
import { say, type TextKey, type TextValues } from '../text/say';
import { resolveFlag } from './flags';
import { roundMinutes } from './rounding';
import { checkedMinutes, checkOwnTime, termsFor } from './terms';
import { dayOf } from './zone';

type Entry = Row<'timeEntries'>;

function checkMayChange(ctx: Context, entry: Entry): void {
  checkOwnTime(ctx, entry.userId);
  if (entry.approved && ctx.actor.role !== 'admin') {
    refuse(403, 'jobs.timeApproved');
  }
}

/** Sets `jobId` from the task, and flags time on a task or job that the user had lost meanwhile. */
async function resolveJob(
  ctx: Context,
  { row, before, given }: Saving<'timeEntries'>,
): Promise<Entry> {
  const task = await ctx.records.get('tasks', row.taskId);
  if (task && (task.quoteId || (given.jobId && given.jobId !== task.jobId))) {
    refuseField('taskId', 'jobs.taskOfOtherJob');
  }
  const jobId = task ? task.jobId : row.jobId;
  let flag: Entry['flag'] = null;
  if (task && task.id !== before?.taskId) {
    flag = await checkMayWorkOnTask(ctx, task);
  } else if (jobId && jobId !== before?.jobId) {
    flag = await checkMayWorkOn(ctx, jobId);
  }
  return { ...row, jobId, flag: row.flag ?? flag };
}

async function formatSpan(ctx: Context, entry: Entry): Promise<string> {
  return formatsFor(await ctx.business()).span(entry.clockIn, entry.clockOut);
}

/** Adds a note to the history of the entry's user. `textKey` can interpolate `span`. */
export async function addTimeNote(
  ctx: Context,
  entry: Entry,
  textKey: TextKey,
  values?: TextValues,
): Promise<void> {
  const text = say(textKey, { span: await formatSpan(ctx, entry), ...values });
  addHistory(ctx, { parentType: 'user', parentId: entry.userId, kind: 'status', text });
}

/** Notes every change of times except a user's own clock-in and clock-out. */
async function noteTimeChange(ctx: Context, entry: Entry, before?: Entry): Promise<void> {
  const isOwnEntry = entry.userId === ctx.actor.id;
  if (!before) {
    return isOwnEntry ? undefined : addTimeNote(ctx, entry, 'timesheets.entryAdded');
  }
  const [from, to] = [await formatSpan(ctx, before), await formatSpan(ctx, entry)];
  const isOwnClockOut = isOwnEntry && !before.clockOut && before.clockIn === entry.clockIn;
  if (from !== to && !isOwnClockOut) {
    await addTimeNote(ctx, entry, 'jobs.timeEdited', { from, to });
  }
  if (!isOwnEntry && (before.jobId !== entry.jobId || before.taskId !== entry.taskId)) {
    await addTimeNote(ctx, entry, 'timesheets.entryReallocated');
  }
}

export const entryWrites = recordOperations('timeEntries', {
  roles: everyone,
  defaults: { userId: ctx => ctx.actor.id, clockIn: ctx => ctx.at },
  async prepare(ctx, saving) {
    const { row, before } = saving;
    checkMayChange(ctx, row);
    const entry = {
      ...(await resolveJob(ctx, saving)),
      ...(before ? {} : await termsFor(ctx, row.userId)),
      day: dayOf(row.clockIn, (await ctx.business()).timeZone),
    };
    const minutes = entry.clockOut ? checkedMinutes(entry.clockIn, entry.clockOut, 'clockOut') : 0;
    const flag = await resolveFlag(ctx, entry, before);
    await noteTimeChange(ctx, entry, before);
    return {
      ...entry,
      roundedMinutes: roundMinutes(minutes, entry.timeInterval),
      flag,
      approved: entry.approved && !flag && !!entry.clockOut,
    };
  },
  async removing(ctx, entry) {
    checkMayChange(ctx, entry);
    await addTimeNote(ctx, entry, 'timesheets.entryDeleted');
  },
});
