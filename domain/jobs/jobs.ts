import { officeStaff } from '../access/roles';
import { takeNumber } from '../business/numbers';
import { refuse } from '../core/refusal';
import type { Context } from '../operations/context';
import { recordOperations } from '../operations/recordOperations';
import { removeQuoteChildren } from '../quotes/quotes';
import type { Row } from '../records/collections';
import { hasOccurrenceQuote } from '../repeats/pricing';
import { say } from '../text/say';
import { addJobHistory } from './history';
import { applySite } from './location';

const DELETE_BLOCKING_KINDS = [
  'timeEntries',
  'workRecords',
  'files',
  'signatures',
  'purchaseOrders',
  'invoices',
] as const;

async function removeJobChildren(ctx: Context, job: Row<'jobs'>): Promise<void> {
  if (job.quoteId && !hasOccurrenceQuote(job)) {
    refuse(409, 'jobs.jobHasQuote');
  }
  if ((await ctx.records.list('quotes', { variationOfJobId: job.id })).length > 0) {
    refuse(409, 'variations.jobHasVariations');
  }
  for (const kind of DELETE_BLOCKING_KINDS) {
    if ((await ctx.records.list(kind, { jobId: job.id })).length > 0) {
      refuse(409, 'jobs.jobHasRecords');
    }
  }
  // Lines that are only planned, such as a repeat job's materials, are deleted with the job.
  if ((await ctx.records.list('lineItems', { jobId: job.id, used: true })).length > 0) {
    refuse(409, 'jobs.jobHasRecords');
  }
  await ctx.records.removeAll('lineItems', { jobId: job.id });
  await ctx.records.removeAll('tasks', { jobId: job.id });
  await ctx.records.removeAll('writeOffs', { jobId: job.id });
  await ctx.records.removeAll('history', { parentId: job.id });
  await ctx.records.removeAll('mails', { parentId: job.id });
  if (job.quoteId) {
    await removeQuoteChildren(ctx, job.quoteId);
    ctx.records.remove('quotes', job.quoteId);
  }
}

export const jobWrites = recordOperations('jobs', {
  roles: officeStaff,
  defaults: {
    title: async (ctx, job) => (await ctx.related('clients', job.clientId, 'clientId')).name,
  },
  async prepare(ctx, saving) {
    const job = await applySite(ctx, saving);
    if (saving.before) {
      return job;
    }
    addJobHistory(ctx, job.id, say('jobs.history.created'));
    return { ...job, number: await takeNumber(ctx, 'job') };
  },
  removing: removeJobChildren,
});
