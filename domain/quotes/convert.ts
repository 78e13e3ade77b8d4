import { officeStaff } from '../access/roles';
import { takeNumber } from '../business/numbers';
import { refuse, refuseField } from '../core/refusal';
import { addHistory } from '../messages/history';
import { cents, sum } from '../money/decimal';
import { lineAmount } from '../money/pricing';
import { derivedId, type Context } from '../operations/context';
import { byId, operation } from '../operations/operation';
import type { Row } from '../records/collections';
import { inOrder, nextPosition } from '../records/order';
import { ensureLeadClient } from '../sales/conversion';
import { moveLead } from '../sales/leads';
import { say } from '../text/say';
import { checkUnconverted } from './quotes';

/** The id that a quote, or a line or task of it, has once it is on a job. */
export const idOnJob = (sourceId: string) => derivedId(sourceId, 'job');

export const costOfLines = (lines: Row<'lineItems'>[]) =>
  cents(sum(lines.map(line => lineAmount(line.qty, line.cost))));

function getBudgetHours(tasks: Row<'tasks'>[], lines: Row<'lineItems'>[]): string {
  const estimated = sum(tasks.map(task => task.estHours));
  const labour = sum(lines.filter(line => line.kind === 'labour').map(line => line.qty));
  return (estimated.isZero() ? labour : estimated).toFixed();
}

/** Copies the quote's lines and tasks to the job, and returns their budget and the new task ids. */
export async function copyQuoteToJob(ctx: Context, quoteId: string, jobId: string) {
  const lines = inOrder(await ctx.records.list('lineItems', { parentId: quoteId }));
  const tasks = inOrder(await ctx.records.list('tasks', { quoteId }));
  const firstLinePosition = nextPosition(await ctx.records.list('lineItems', { parentId: jobId }));
  const firstTaskPosition = nextPosition(await ctx.records.list('tasks', { jobId }));
  for (const [index, line] of lines.entries()) {
    ctx.insert('lineItems', {
      ...line,
      id: idOnJob(line.id),
      parentType: 'job',
      parentId: jobId,
      jobId,
      sourceLineId: line.id,
      position: firstLinePosition + index,
    });
  }
  for (const [index, task] of tasks.entries()) {
    ctx.insert('tasks', {
      ...task,
      id: idOnJob(task.id),
      quoteId: null,
      jobId,
      dependsOn: task.dependsOn.map(idOnJob),
      position: firstTaskPosition + index,
    });
  }
  return {
    budgetHours: getBudgetHours(tasks, lines),
    budgetCost: costOfLines(lines),
    taskIds: tasks.map(task => idOnJob(task.id)),
  };
}

async function winClient(ctx: Context, quote: Row<'quotes'>): Promise<Row<'clients'>> {
  const lead = await ctx.records.get('leads', quote.leadId);
  const won = lead && moveLead(ctx, lead, 'won');
  if (won && (!quote.clientId || quote.clientId === won.clientId)) {
    return ensureLeadClient(ctx, won);
  }
  return quote.clientId
    ? ctx.related('clients', quote.clientId, 'clientId')
    : refuseField('clientId', 'quotes.needsRecipient');
}

export const convertQuote = operation({
  route: 'POST /quotes/:id/convert',
  title: say('quotes.convert'),
  kind: 'quotes',
  roles: officeStaff,
  seals: true,
  input: byId,
  async run(ctx, { id }) {
    const accepted = await ctx.find('quotes', id);
    checkUnconverted(accepted);
    if (accepted.status !== 'accepted') {
      refuse(409, 'quotes.notAccepted');
    }
    const client = await winClient(ctx, accepted);
    // Converting the lead can set the quote's clientId and siteId.
    const quote = await ctx.related('quotes', id);
    const places = [
      await ctx.records.get('sites', quote.siteId),
      await ctx.records.get('leads', quote.leadId),
    ];
    const { lat, lng } = places.find(place => place && place.lat !== null) ?? places[0] ?? client;
    const jobId = idOnJob(id);
    const { budgetHours, budgetCost } = await copyQuoteToJob(ctx, id, jobId);

    ctx.insert('jobs', {
      id: jobId,
      number: await takeNumber(ctx, 'job'),
      title: quote.title || client.name,
      description: quote.specification,
      clientId: client.id,
      siteId: quote.siteId,
      quoteId: id,
      lat,
      lng,
      budgetHours,
      budgetCost,
    });
    ctx.update('quotes', quote, { status: 'converted', jobId, clientId: client.id });
    const text = say('quotes.converted', { number: quote.number ?? '' });
    addHistory(ctx, { parentType: 'job', parentId: jobId, kind: 'quote', text });
    return id;
  },
});
