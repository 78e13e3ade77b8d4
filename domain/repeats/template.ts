import { compact, pick } from 'es-toolkit';
import { getPlannedQty } from '../jobs/materials';
import type { Context } from '../operations/context';
import { withDefaults, type Row } from '../records/collections';
import { inOrder } from '../records/order';
import { countDaysBetween, dayOf, getMinuteOfDay, parseWallTime } from '../time/zone';
import { COPIED_FIELDS, type JobTemplate, type TimeSlot } from './records';

type Task = Row<'tasks'>;

const MINUTES_PER_DAY = 24 * 60;

/** The day of the earliest booked task, or undefined if none is booked. */
export const getFirstBookedDay = (tasks: Task[], timeZone: string) =>
  compact(tasks.map(task => task.start && dayOf(task.start, timeZone))).sort()[0];

function getTimeSlot({ start, end }: Task, firstDay: string, timeZone: string): TimeSlot | null {
  if (!start) {
    return null;
  }
  const day = dayOf(start, timeZone);
  const getMinute = (instant: string) =>
    countDaysBetween(day, dayOf(instant, timeZone)) * MINUTES_PER_DAY +
    getMinuteOfDay(instant, timeZone);
  return {
    dayOffset: countDaysBetween(firstDay, day),
    startMinute: getMinute(start),
    endMinute: end ? getMinute(end) : null,
  };
}

/** At least one task of the result has a slot, so that every occurrence shows in the calendar. */
async function copyTasks(ctx: Context, job: Row<'jobs'>): Promise<JobTemplate['tasks']> {
  const { timeZone, workdayStart } = await ctx.business();
  const jobTasks = inOrder(await ctx.records.list('tasks', { jobId: job.id }));
  const tasks =
    jobTasks.length > 0 ? jobTasks : [withDefaults('tasks', { id: job.id, name: job.title })];
  const firstDay = getFirstBookedDay(tasks, timeZone);
  const morningSlot = { dayOffset: 0, startMinute: parseWallTime(workdayStart), endMinute: null };
  const getSlot = (task: Task) => {
    if (firstDay) {
      return getTimeSlot(task, firstDay, timeZone);
    }
    return task === tasks[0] ? morningSlot : null;
  };
  return tasks.map(task => ({
    ...pick(task, COPIED_FIELDS.task),
    id: task.id,
    slot: getSlot(task),
  }));
}

/** Labour lines are left out: a job without a quote bills its labour from work records. */
async function copyLines(ctx: Context, jobId: string): Promise<JobTemplate['lines']> {
  return inOrder(await ctx.records.list('lineItems', { parentId: jobId }))
    .filter(line => line.kind !== 'labour')
    .map(line => ({
      ...pick(line, COPIED_FIELDS.line),
      qty: getPlannedQty(line) ?? line.qty,
      needsPrice: line.needsPrice,
    }));
}

/** A snapshot of the plan of `job`. Later changes to the job do not affect it. */
export async function buildTemplate(ctx: Context, job: Row<'jobs'>): Promise<JobTemplate> {
  const address =
    (await ctx.records.get('sites', job.siteId)) ?? (await ctx.related('clients', job.clientId));
  const hasOwnPin = job.lat !== address.lat || job.lng !== address.lng;
  return {
    // Without a pin, each occurrence takes the one that its site has when it is created.
    job: { ...pick(job, COPIED_FIELDS.job), ...(!hasOwnPin && { lat: null, lng: null }) },
    tasks: await copyTasks(ctx, job),
    lines: await copyLines(ctx, job.id),
  };
}
