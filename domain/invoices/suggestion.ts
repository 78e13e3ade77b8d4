import type { z } from 'zod';
import type { Actor } from '../access/roles';
import { parse } from '../core/parse';
import { cents, sum } from '../money/decimal';
import { labourAmount } from '../money/pricing';
import { totalsOf, type Totals } from '../money/totals';
import { Context } from '../operations/context';
import type { Source } from '../records/source';
import { draftInput, draftInvoice } from './draft';
import type { JobBilling } from './jobBilling';

/** The sources of a draft, and their value before tax. */
export interface SourceSelection {
  quoteIds: string[];
  workRecordIds: string[];
  lineIds: string[];
  subtotal: string;
}

export function selectUnbilledActuals({ unbilled }: JobBilling): SourceSelection {
  const amounts = [
    ...unbilled.workRecords.map(record => labourAmount(record.roundedMinutes, record.chargeRate)),
    ...unbilled.lines.map(line => line.amount),
  ];
  return {
    quoteIds: [],
    workRecordIds: unbilled.workRecords.map(record => record.id),
    lineIds: unbilled.lines.map(line => line.id),
    subtotal: cents(sum(amounts)),
  };
}

/**
 * Selects the quotes if the job is complete, is already billed by its quote, or has nothing else
 * to bill. Otherwise selects the unbilled work records and materials.
 */
export function suggestSources(billing: JobBilling): SourceSelection {
  const { quotes, workRecords, lines } = billing.unbilled;
  const prefersQuotes =
    billing.job.status === 'complete' ||
    billing.billsQuote ||
    workRecords.length + lines.length === 0;
  if (quotes.length === 0 || !prefersQuotes) {
    return selectUnbilledActuals(billing);
  }
  return {
    quoteIds: quotes.map(({ quote }) => quote.id),
    workRecordIds: [],
    lineIds: [],
    subtotal: cents(sum(quotes.flatMap(({ remaining }) => remaining.map(amount => amount.net)))),
  };
}

/** Returns the totals of the draft that `input` would create. Nothing is written to `records`. */
export async function previewDraftTotals(
  records: Source,
  actor: Actor,
  input: z.input<typeof draftInput>,
): Promise<Totals> {
  const ctx = new Context(
    records,
    { actor },
    { id: 'preview', updatedAt: new Date().toISOString() },
  );
  const id = await draftInvoice.run(
    ctx,
    parse(draftInput, { ...input, allowQuoteAndActuals: true }),
  );
  const { taxRate } = await ctx.related('invoices', id);
  return totalsOf(await ctx.records.list('lineItems', { parentId: id }), taxRate);
}
