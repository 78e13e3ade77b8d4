import { compact, pick } from 'es-toolkit';
import { loadJobBilling } from '../invoices/jobBilling';
import { getPlannedQty } from '../jobs/materials';
import { cents, sum } from '../money/decimal';
import { lineAmount } from '../money/pricing';
import type { Context } from '../operations/context';
import { withDefaults, type Row } from '../records/collections';
import { inOrder } from '../records/order';
import { countDaysBetween, dayOf, getMinuteOfDay, parseWallTime } from '../time/zone';
import { COPIED_FIELDS, type JobTemplate, type TemplateLine, type TimeSlot } from './records';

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

export const getSubtotal = (lines: TemplateLine[]) =>
  cents(sum(lines.map(line => lineAmount(line.qty, line.sell))));

const copyLine = (line: Row<'lineItems'>): TemplateLine => ({
  ...pick(line, COPIED_FIELDS.line),
  qty: getPlannedQty(line) ?? line.qty,
  needsPrice: line.needsPrice,
});

/** The job's quote, unless the job was billed from its work records instead. */
async function findFixedPriceQuote(ctx: Context, job: Row<'jobs'>) {
  const { billsQuote } = await loadJobBilling(ctx.records, job);
  const workRecords = await ctx.records.list('workRecords', { jobId: job.id });
  const isBilledByTime = !billsQuote && workRecords.some(record => record.invoiceId);
  return isBilledByTime ? undefined : ctx.records.get('quotes', job.quoteId);
}

async function copyPricing(
  ctx: Context,
  job: Row<'jobs'>,
): Promise<Pick<JobTemplate, 'lines' | 'quote'>> {
  const listLines = async (parentId: string) =>
    inOrder(await ctx.records.list('lineItems', { parentId }));
  const quote = await findFixedPriceQuote(ctx, job);
  const quoteLines = quote ? await listLines(quote.id) : [];
  const isQuoted = (line: Row<'lineItems'>) =>
    quoteLines.some(({ id }) => id === line.sourceLineId);
  return {
    // Labour outside a quote is billed from work records.
    lines: (await listLines(job.id))
      .filter(line => line.kind !== 'labour' && !isQuoted(line))
      .map(copyLine),
    quote: quote ? { ...pick(quote, COPIED_FIELDS.quote), lines: quoteLines.map(copyLine) } : null,
  };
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
    ...(await copyPricing(ctx, job)),
  };
}
