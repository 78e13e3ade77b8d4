import { sortBy } from 'es-toolkit';
import { refuse } from '../core/refusal';
import { getLogo } from '../documents/logo';
import { sumsOf, type Paper } from '../documents/paper';
import { partiesOf } from '../documents/parties';
import { nameOf } from '../operations/context';
import { inOrder } from '../records/order';
import type { Source } from '../records/source';
import { formatsFor } from '../text/format';
import { say } from '../text/say';
import { loadRecipient } from './recipient';

/** Reads all the records that a quote's PDF needs. */
export async function loadQuoteDocument(records: Source, id: string) {
  const quote = await records.get('quotes', id);
  const business = quote && (await records.get('business', quote.businessId));
  if (!business) {
    refuse(404, 'common.notFound', nameOf('quotes'));
  }
  const lines = inOrder(await records.list('lineItems', { parentId: id }));
  const files = sortBy(await records.list('files', { quoteId: id }), ['createdAt', 'name']);
  const site = await records.get('sites', quote.siteId);
  const variedJob = await records.get('jobs', quote.variationOfJobId);
  // A draft whose email failed has stored parties, but has not reached the client.
  const issuedParties = quote.status === 'draft' ? null : quote.parties;
  const parties = issuedParties ?? partiesOf(business, await loadRecipient(records, quote));
  const { date } = formatsFor(parties.from);

  const paper: Paper = {
    title: say(quote.variationOfJobId ? 'variations.document.title' : 'quotes.document.title'),
    number: quote.number,
    logo: await getLogo(records),
    parties,
    recipientLabel: say('quotes.document.recipient'),
    addresses:
      site && site.address !== parties.to.address
        ? [{ label: say('quotes.document.site'), value: site.address }]
        : [],
    facts: [
      { label: say('variations.document.job'), value: variedJob?.number ?? null },
      { label: say('quotes.document.date'), value: date(quote.issueDate ?? quote.createdAt) },
      {
        label: say('quotes.document.validUntil'),
        value: quote.expiryDate && date(quote.expiryDate),
      },
    ],
    subject: quote.title,
    opening: [{ label: say('quotes.document.specification'), value: quote.specification }],
    lines: quote.layout === 'totals' ? [] : lines,
    hidePrices: quote.layout === 'unpriced',
    taxRate: quote.taxRate,
    sums: sumsOf(quote, lines, parties.from),
    closing: [
      { label: say('quotes.document.terms'), value: quote.terms },
      { label: say('quotes.document.attachments'), value: files.map(file => file.name).join('\n') },
    ],
  };
  return { quote, paper, files };
}

export type QuoteDocument = Awaited<ReturnType<typeof loadQuoteDocument>>;
