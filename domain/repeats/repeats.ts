import { officeStaff } from '../access/roles';
import * as field from '../core/fields';
import { refuse, refuseField } from '../core/refusal';
import type { Context } from '../operations/context';
import { byId, operation } from '../operations/operation';
import { recordOperations, type Saving } from '../operations/recordOperations';
import type { Row } from '../records/collections';
import { say } from '../text/say';
import { dayOf } from '../time/zone';
import {
  getDayOfMonth,
  hasRepeatEnded,
  inferDayOfMonth,
  isRepeatOpen,
  skipOccurrences,
} from './recurrence';
import { buildTemplate, getFirstBookedDay } from './template';

type Repeat = Row<'repeatJobs'>;

const getToday = async (ctx: Context) => dayOf(ctx.at, (await ctx.business()).timeZone);

const findSourceJob = (ctx: Context, { sourceJobId }: Repeat) =>
  ctx.find('jobs', sourceJobId, 'sourceJobId');

function checkNotStopped(repeat: Repeat): void {
  if (repeat.status === 'stopped') {
    refuse(409, 'repeats.stopped');
  }
}

async function checkDates(ctx: Context, { row, given }: Saving<'repeatJobs'>): Promise<void> {
  if (given.nextDate && given.nextDate < (await getToday(ctx))) {
    refuseField('nextDate', 'repeats.dateInPast');
  }
  if (given.nextDate && hasRepeatEnded(row)) {
    refuseField('endDate', 'repeats.endBeforeNext');
  }
}

/** Links the source job to the new `repeat`, and copies it into the template. */
async function initializeRepeat(ctx: Context, repeat: Repeat): Promise<Repeat> {
  const job = await findSourceJob(ctx, repeat);
  const existingRepeat = await ctx.records.get('repeatJobs', job.repeatJobId);
  if (existingRepeat && isRepeatOpen(existingRepeat)) {
    refuse(409, 'repeats.alreadyRepeats');
  }
  ctx.update('jobs', job, { repeatJobId: repeat.id });
  const tasks = await ctx.records.list('tasks', { jobId: job.id });
  const jobDay = getFirstBookedDay(tasks, (await ctx.business()).timeZone);
  return {
    ...repeat,
    clientId: job.clientId,
    siteId: job.siteId,
    dayOfMonth: getDayOfMonth(jobDay ?? (await getToday(ctx))),
    template: await buildTemplate(ctx, job),
    createdBy: ctx.actor.id,
  };
}

const { create, update } = recordOperations('repeatJobs', {
  roles: officeStaff,
  defaults: {
    title: async (ctx, repeat) => (await findSourceJob(ctx, repeat)).title,
    description: async (ctx, repeat) => (await findSourceJob(ctx, repeat)).description,
  },
  async prepare(ctx, saving) {
    const { row, before } = saving;
    checkNotStopped(row);
    await checkDates(ctx, saving);
    const repeat = before ? row : await initializeRepeat(ctx, row);
    return { ...repeat, dayOfMonth: inferDayOfMonth(repeat.nextDate, repeat.dayOfMonth) };
  },
});

export const repeatWrites = { create, update };

// Each transition is idempotent, so two phones that make the same one both succeed.
const transition = { kind: 'repeatJobs', roles: officeStaff, input: byId } as const;

export const pauseRepeat = operation({
  ...transition,
  route: 'POST /repeat-jobs/:id/pause',
  title: say('repeats.pause'),
  async run(ctx, { id }) {
    const repeat = await ctx.find('repeatJobs', id);
    checkNotStopped(repeat);
    return ctx.update('repeatJobs', repeat, { status: 'paused' }).id;
  },
});

/** Skips the occurrences that passed during the pause. */
export const resumeRepeat = operation({
  ...transition,
  route: 'POST /repeat-jobs/:id/resume',
  title: say('repeats.resume'),
  async run(ctx, { id }) {
    const repeat = await ctx.find('repeatJobs', id);
    checkNotStopped(repeat);
    if (repeat.status === 'paused') {
      const nextDate = skipOccurrences(repeat, repeat.nextDate, await getToday(ctx));
      ctx.update('repeatJobs', repeat, { status: 'active', nextDate });
    }
    return id;
  },
});

/** Final. The jobs that were already created remain. */
export const stopRepeat = operation({
  ...transition,
  route: 'POST /repeat-jobs/:id/stop',
  title: say('repeats.stop'),
  run: async (ctx, { id }) =>
    ctx.update('repeatJobs', await ctx.find('repeatJobs', id), { status: 'stopped' }).id,
});

/** Replaces the template and the site with those of `jobId` as it is now. */
export const copyJobToRepeat = operation({
  ...transition,
  route: 'POST /repeat-jobs/:id/copy-job',
  title: say('repeats.copyJob'),
  input: byId.extend({ jobId: field.id }),
  async run(ctx, { id, jobId }) {
    const repeat = await ctx.find('repeatJobs', id);
    const job = await ctx.find('jobs', jobId, 'jobId');
    checkNotStopped(repeat);
    if (job.clientId !== repeat.clientId) {
      refuseField('jobId', 'repeats.jobOfOtherClient');
    }
    const template = await buildTemplate(ctx, job);
    return ctx.update('repeatJobs', repeat, { template, siteId: job.siteId }).id;
  },
});
