import { z } from 'zod';
import { officeStaff } from '../access/roles';
import * as field from '../core/fields';
import { refuse } from '../core/refusal';
import { reopenJob } from '../jobs/status';
import { isJobFinished } from '../jobs/statusPredicates';
import { addHistory } from '../messages/history';
import { cents, sum } from '../money/decimal';
import type { Context } from '../operations/context';
import { operation } from '../operations/operation';
import { copyQuoteToJob } from '../quotes/convert';
import { quoteWrites } from '../quotes/quotes';
import { quotes } from '../quotes/records';
import type { Row } from '../records/collections';
import { say } from '../text/say';

/** Creates a draft quote for extra work, with the layout and material margin of the job's quote. */
export const createVariation = operation({
  route: 'POST /variations',
  title: say('variations.create'),
  kind: 'quotes',
  roles: officeStaff,
  creates: true,
  input: z.strictObject({
    id: field.id.optional(),
    jobId: field.id,
    title: field.requiredText(),
    specification: quotes.editable.specification,
  }),
  async run(ctx, { jobId, ...details }) {
    const job = await ctx.find('jobs', jobId, 'jobId');
    if (isJobFinished(job)) {
      refuse(409, 'variations.jobFinished');
    }
    const jobQuote = await ctx.records.get('quotes', job.quoteId);
    const id = await quoteWrites.create.run(ctx, {
      ...details,
      clientId: job.clientId,
      siteId: job.siteId,
      layout: jobQuote?.layout,
    });
    ctx.update('quotes', await ctx.related('quotes', id), {
      variationOfJobId: jobId,
      materialMargin: jobQuote?.materialMargin ?? null,
    });
    return id;
  },
});

async function addVariationToJob(ctx: Context, variation: Row<'quotes'>, jobId: string) {
  const job = await ctx.related('jobs', jobId);
  const { budgetHours, budgetCost, taskIds } = await copyQuoteToJob(ctx, variation.id, jobId);
  ctx.update('jobs', job, {
    budgetHours: sum([job.budgetHours, budgetHours]).toFixed(),
    budgetCost: cents(sum([job.budgetCost, budgetCost])),
  });
  ctx.update('quotes', variation, {
    status: 'converted',
    jobId,
    jobInvoiced: job.status === 'invoiced',
    variationTaskIds: taskIds,
  });
  const text = say('variations.added', { number: variation.number ?? '' });
  addHistory(ctx, { parentType: 'job', parentId: jobId, kind: 'quote', text });
  if (isJobFinished(job) && taskIds.length > 0) {
    await reopenJob.run(ctx, { id: jobId });
  }
}

/**
 * Adds each variation that this write accepted to its job, whichever operation accepted it. The
 * variation becomes `converted` in the same write, so it is added exactly once.
 */
export async function settleVariations(ctx: Context): Promise<void> {
  for (const { after: quote } of await ctx.records.changesOf('quotes')) {
    if (quote?.variationOfJobId && quote.status === 'accepted') {
      await addVariationToJob(ctx, quote, quote.variationOfJobId);
    }
  }
}
