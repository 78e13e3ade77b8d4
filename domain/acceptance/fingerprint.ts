import { pick } from 'es-toolkit';
import type { PaperLine } from '../documents/paper';
import { derivedId } from '../operations/context';
import type { Row } from '../records/collections';
import { inOrder } from '../records/order';
import type { Source } from '../records/source';

interface QuoteRecords {
  quote: Row<'quotes'>;
  lines: Row<'lineItems'>[];
  files: Row<'files'>[];
  site?: Row<'sites'>;
}

/** Drops every field that a client must not see, such as cost and margin. */
export const pickClientFields = (line: PaperLine): PaperLine =>
  pick(line, ['description', 'qty', 'unit', 'sell', 'amount', 'taxRate']);

/** A hash of what the quote offers its client. Costs, tasks and the issue date do not affect it. */
export function getQuoteFingerprint({ quote, lines, files, site }: QuoteRecords): string {
  const recipient = quote.parties?.to;
  return derivedId(
    JSON.stringify([
      pick(quote, ['title', 'specification', 'terms', 'taxRate', 'expiryDate']),
      recipient?.name,
      site?.address ?? recipient?.address,
      inOrder(lines).map(pickClientFields),
      files.map(file => file.id).sort(),
    ]),
  );
}

export async function loadQuoteFingerprint(records: Source, quote: Row<'quotes'>) {
  return getQuoteFingerprint({
    quote,
    lines: await records.list('lineItems', { parentId: quote.id }),
    files: await records.list('files', { quoteId: quote.id }),
    site: await records.get('sites', quote.siteId),
  });
}
