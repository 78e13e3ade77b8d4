import { officeStaff } from '../access/roles';
import { takeNumber } from '../business/numbers';
import { refuse, refuseField } from '../core/refusal';
import { addHistory } from '../messages/history';
import { cents, sum } from '../money/decimal';
import { lineAmount } from '../money/pricing';
import { derivedId, type Context } from '../operations/context';
import { byId, operation } from '../operations/operation';
import type { Row } from '../records/collections';
import { ensureLeadClient } from '../sales/conversion';
import { moveLead } from '../sales/leads';
import { say } from '../text/say';
import { checkUnconverted } from './quotes';

/** The id that a quote, or a line or task of it, has once it is on a job. */
export const idOnJob = (sourceId: string) => derivedId(sourceId, 'job');

export const costOfLines = (lines: Row<'lineItems'>[]) =>
  cents(sum(lines.map(line => lineAmount(line.qty, line.cost))));

function budgetHours(tasks: Row<'tasks'>[], lines: Row<'lineItems'>[]): string {
  const estimated = sum(tasks.map(task => task.estHours));
  const labour = sum(lines.filter(line => line.kind === 'labour').map(line => line.qty));
  return (estimated.isZero() ? labour : estimated).toFixed();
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
    const lines = await ctx.records.list('lineItems', { parentId: id });
    const tasks = await ctx.records.list('tasks', { quoteId: id });
    const places = [
      await ctx.records.get('sites', quote.siteId),
      await ctx.records.get('leads', quote.leadId),
    ];
    const { lat, lng } = places.find(place => place && place.lat !== null) ?? places[0] ?? client;
    const jobId = idOnJob(id);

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
      budgetHours: budgetHours(tasks, lines),
      budgetCost: costOfLines(lines),
    });
    for (const line of lines) {
      ctx.insert('lineItems', {
        ...line,
        id: idOnJob(line.id),
        parentType: 'job',
        parentId: jobId,
        jobId,
        sourceLineId: line.id,
      });
    }
    for (const task of tasks) {
      ctx.insert('tasks', {
        ...task,
        id: idOnJob(task.id),
        quoteId: null,
        jobId,
        dependsOn: task.dependsOn.map(idOnJob),
      });
    }
    ctx.update('quotes', quote, { status: 'converted', jobId, clientId: client.id });
    const text = say('quotes.converted', { number: quote.number ?? '' });
    addHistory(ctx, { parentType: 'job', parentId: jobId, kind: 'quote', text });
    return id;
  },
});
