import { officeStaff } from '../access/roles';
import { takeNumber } from '../business/numbers';
import { refuse, refuseField } from '../core/refusal';
import { addHistory } from '../messages/history';
import type { Context } from '../operations/context';
import { byId, operation } from '../operations/operation';
import { recordOperations } from '../operations/recordOperations';
import type { Row } from '../records/collections';
import { moveLead } from '../sales/leads';
import { say } from '../text/say';
import { dayOf } from '../time/zone';
import { getDefaultExpiryDate } from './expiry';

/** A converted quote is the record of what was agreed, so nothing on it changes. */
export function checkUnconverted(quote: Row<'quotes'>): void {
  if (quote.status === 'converted') {
    refuse(409, quote.variationOfJobId ? 'variations.alreadyAdded' : 'quotes.alreadyConverted');
  }
}

export const isAddedVariation = (quote: Row<'quotes'>) =>
  quote.variationOfJobId !== null && quote.status === 'converted';

export async function removeQuoteChildren(ctx: Context, quoteId: string): Promise<void> {
  await ctx.records.removeAll('lineItems', { parentId: quoteId });
  await ctx.records.removeAll('tasks', { quoteId });
  await ctx.records.removeAll('history', { parentId: quoteId });
  await ctx.records.removeAll('mails', { parentId: quoteId });
  await ctx.records.removeAll('notices', { parentId: quoteId });
}

export const quoteWrites = recordOperations('quotes', {
  roles: officeStaff,
  defaults: {
    taxRate: async ctx => (await ctx.business()).taxRate,
    terms: async ctx => (await ctx.business()).quoteTerms,
    title: async (ctx, quote) => (await ctx.records.get('leads', quote.leadId))?.title ?? '',
    async expiryDate(ctx) {
      const business = await ctx.business();
      return getDefaultExpiryDate(business, dayOf(ctx.at, business.timeZone));
    },
  },
  async prepare(ctx, { row: input, before }) {
    checkUnconverted(input);
    const lead = await ctx.records.get('leads', input.leadId);
    const row = { ...input, clientId: input.clientId ?? lead?.clientId ?? null };
    if (!row.clientId && !row.leadId) {
      refuseField('clientId', 'quotes.needsRecipient');
    }
    const site = await ctx.records.get('sites', row.siteId);
    if (site && site.clientId !== row.clientId) {
      refuseField('siteId', 'quotes.siteOfOtherClient');
    }
    if (lead && lead.id !== before?.leadId && ['new', 'contacted'].includes(lead.stage)) {
      moveLead(ctx, lead, 'quoted');
    }
    if (!before) {
      return { ...row, number: await takeNumber(ctx, 'quote') };
    }
    const recipientChanged = row.clientId !== before.clientId || row.leadId !== before.leadId;
    if (recipientChanged && row.variationOfJobId) {
      refuseField('clientId', 'variations.recipientFixed');
    }
    return recipientChanged ? { ...row, parties: null } : row;
  },
  async removing(ctx, quote) {
    checkUnconverted(quote);
    await removeQuoteChildren(ctx, quote.id);
    noteOnRecipient(ctx, quote, say('quotes.deleted', { number: quote.number ?? '' }));
  },
});

/** Notes an event on the quote's lead, or on its client where it has no lead. */
export function noteOnRecipient(ctx: Context, quote: Row<'quotes'>, text: string): void {
  const parentId = quote.leadId ?? quote.clientId;
  if (parentId) {
    addHistory(ctx, {
      parentType: quote.leadId ? 'lead' : 'client',
      parentId,
      kind: 'quote',
      text,
    });
  }
}

const answer = (verb: 'accept' | 'decline', status: 'accepted' | 'declined') =>
  operation({
    route: `POST /quotes/:id/${verb}`,
    title: say(`quotes.${verb}`),
    kind: 'quotes',
    roles: officeStaff,
    // Accepting a variation converts it.
    seals: verb === 'accept',
    input: byId,
    async run(ctx, { id }) {
      const quote = await ctx.find('quotes', id);
      if (verb === 'accept' && isAddedVariation(quote)) {
        return id;
      }
      checkUnconverted(quote);
      if (quote.status !== status) {
        ctx.update('quotes', quote, { status });
        noteOnRecipient(ctx, quote, say(`quotes.${status}`, { number: quote.number ?? '' }));
      }
      return id;
    },
  });

export const acceptQuote = answer('accept', 'accepted');
export const declineQuote = answer('decline', 'declined');
