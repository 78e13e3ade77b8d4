import { intersection } from 'es-toolkit';
import { takeNumber } from '../business/numbers';
import { addJobHistory } from '../jobs/history';
import { findCoordinates } from '../location/coordinates';
import { addNotice } from '../messages/notices';
import { derivedId, type Context } from '../operations/context';
import type { Row } from '../records/collections';
import type { WorkingHours } from '../schedule/workingHours';
import { getLater } from '../schedule/workingTime';
import { formatsFor } from '../text/format';
import { say } from '../text/say';
import { addDays, dayOf, getInstantAtMinute } from '../time/zone';
import { priceOccurrence } from './pricing';
import type { TimeSlot } from './records';
import { getNextOccurrence, getVisitDay, hasRepeatEnded, skipOccurrences } from './recurrence';

type Repeat = Row<'repeatJobs'>;

/** Occurrences missed while the server was down are created late, up to this many days. */
const MAX_CATCH_UP_DAYS = 90;

function getSlotTimes(repeat: Repeat, slot: TimeSlot, firstDay: string, hours: WorkingHours) {
  const day = getVisitDay(repeat, addDays(firstDay, slot.dayOffset), hours);
  const start = getInstantAtMinute(day, slot.startMinute, hours.timeZone);
  // A start in the hour that daylight saving skips moves forward, possibly past the end.
  const end =
    slot.endMinute === null
      ? null
      : getLater(start, getInstantAtMinute(day, slot.endMinute, hours.timeZone));
  return { start, end };
}

async function insertTasks(ctx: Context, repeat: Repeat, jobId: string, firstDay: string) {
  const business = await ctx.business();
  const activeUserIds = (await ctx.records.list('users', { active: true })).map(user => user.id);
  const getTaskId = (templateId: string) => derivedId(jobId, templateId);
  for (const [index, { slot, ...task }] of repeat.template.tasks.entries()) {
    ctx.insert('tasks', {
      ...task,
      ...(slot && getSlotTimes(repeat, slot, firstDay, business)),
      id: getTaskId(task.id),
      jobId,
      position: index + 1,
      dependsOn: task.dependsOn.map(getTaskId),
      assigneeIds: intersection(task.assigneeIds, activeUserIds),
    });
  }
}

async function createOccurrence(ctx: Context, repeat: Repeat, date: string): Promise<void> {
  // The id derives from the date, so setting `nextDate` back cannot create a job twice.
  const jobId = derivedId(repeat.id, date);
  if (await ctx.records.get('jobs', jobId)) {
    return;
  }
  const { title, description, clientId, siteId, template } = repeat;
  const business = await ctx.business();
  const client = await ctx.related('clients', clientId);
  const site = await ctx.records.get('sites', siteId);
  const firstDay = getVisitDay(repeat, date, business);
  const job = ctx.insert('jobs', {
    ...template.job,
    ...findCoordinates(template.job, site ?? client),
    id: jobId,
    number: await takeNumber(ctx, 'job'),
    repeatJobId: repeat.id,
    title,
    description,
    clientId,
    siteId,
  });
  await insertTasks(ctx, repeat, jobId, firstDay);
  await priceOccurrence(ctx, repeat, job);

  const formats = formatsFor(business);
  addJobHistory(ctx, jobId, say('repeats.created', { date: formats.date(firstDay) }));
  addNotice(ctx, {
    userId: repeat.createdBy,
    parentKind: 'repeatJobs',
    parentId: repeat.id,
    title: say('repeats.notice', { title }),
    body: `${client.name} · ${formats.day(firstDay)}`,
  });
}

/**
 * Creates the job of each occurrence within `leadDays` of today, and advances `nextDate` past
 * them in the same write. Only the server runs this, under the business's lock.
 */
export async function createDueJobs(ctx: Context, repeatId: string): Promise<void> {
  const repeat = await ctx.records.get('repeatJobs', repeatId);
  if (repeat?.status !== 'active') {
    return;
  }
  const today = dayOf(ctx.at, (await ctx.business()).timeZone);
  const lastDueDate = addDays(today, repeat.leadDays);
  let nextDate = skipOccurrences(repeat, repeat.nextDate, addDays(today, -MAX_CATCH_UP_DAYS));
  while (nextDate <= lastDueDate && !hasRepeatEnded({ nextDate, endDate: repeat.endDate })) {
    await createOccurrence(ctx, repeat, nextDate);
    nextDate = getNextOccurrence(repeat, nextDate);
  }
  ctx.records.derive('repeatJobs', repeat, { nextDate });
}
