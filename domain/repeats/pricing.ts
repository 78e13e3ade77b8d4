import { takeNumber } from '../business/numbers';
import { getCurrentPrice, hasSupplierCode } from '../kits/pricing';
import { lineAmount, priceFromSell } from '../money/pricing';
import { derivedId, type Context } from '../operations/context';
import { copyQuoteToJob } from '../quotes/convert';
import type { Row } from '../records/collections';
import { nextPosition } from '../records/order';
import type { TemplateLine } from './records';

type Job = Row<'jobs'>;
type LineParent = Pick<Row<'lineItems'>, 'parentType' | 'parentId' | 'jobId'>;

const getOccurrenceQuoteId = (jobId: string) => derivedId(jobId, 'quote');

/** Whether a repeat created the job's quote together with the job. */
export const hasOccurrenceQuote = (job: Job) => job.quoteId === getOccurrenceQuoteId(job.id);

/** Takes the cost from the current price list. A quoted line keeps `sell`, any other its margin. */
async function repriceLine(ctx: Context, line: Row<'lineItems'>): Promise<Row<'lineItems'>> {
  const item = hasSupplierCode(line) ? await ctx.server?.findPrice(line) : undefined;
  const price =
    line.parentType === 'quote'
      ? priceFromSell(item?.cost ?? line.cost, line.sell)
      : getCurrentPrice(line, { listedCost: item?.cost, business: await ctx.business() });
  return {
    ...line,
    ...price,
    priceItemId: item?.id ?? null,
    needsPrice: line.needsPrice && !item,
    amount: lineAmount(line.qty, price.sell),
  };
}

async function insertLines(ctx: Context, lines: TemplateLine[], parent: LineParent) {
  const { parentId } = parent;
  const firstPosition = nextPosition(await ctx.records.list('lineItems', { parentId }));
  for (const [index, templateLine] of lines.entries()) {
    const supplier = await ctx.records.get('suppliers', templateLine.supplierId);
    const line = ctx.build('lineItems', {
      ...templateLine,
      ...parent,
      id: derivedId(parentId, 'line', String(index)),
      position: firstPosition + index,
      supplierId: supplier?.id ?? null,
    });
    ctx.insert('lineItems', await repriceLine(ctx, line));
  }
}

/** Gives the new `job` the template's lines, and a converted quote if the price is fixed. */
export async function priceOccurrence(ctx: Context, { template }: Row<'repeatJobs'>, job: Job) {
  if (template.quote) {
    const { lines, ...details } = template.quote;
    const quote = ctx.insert('quotes', {
      ...details,
      id: getOccurrenceQuoteId(job.id),
      number: await takeNumber(ctx, 'quote'),
      title: job.title,
      clientId: job.clientId,
      siteId: job.siteId,
      status: 'converted',
      jobId: job.id,
    });
    await insertLines(ctx, lines, { parentType: 'quote', parentId: quote.id, jobId: null });
    const { budgetCost } = await copyQuoteToJob(ctx, quote.id, job.id);
    ctx.update('jobs', job, { quoteId: quote.id, budgetCost });
  }
  await insertLines(ctx, template.lines, { parentType: 'job', parentId: job.id, jobId: job.id });
}
