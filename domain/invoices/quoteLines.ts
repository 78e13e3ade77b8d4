import { refuse } from '../core/refusal';
import { cents, exact } from '../money/decimal';
import { allocateTax, negateAmount, splitGross, sumGross } from '../money/totals';
import { derivedId, type Context } from '../operations/context';
import type { Row } from '../records/collections';
import { say } from '../text/say';
import { copyLine } from './actualLines';
import type { JobBilling, OpenQuote } from './jobBilling';
import { buildFixedAmount, type NewInvoiceLine } from './lines';
import type { instalmentTypes } from './records';

/** A deposit or progress amount. */
export interface Instalment {
  type: (typeof instalmentTypes)[number];
  /** Includes tax. */
  gross: string;
  /** The share of the quote's total that `gross` was calculated from, if any. */
  percent: string | null;
}

/**
 * Returns `percent` of the quote's total. Each earlier instalment may have been rounded by half a
 * cent, so a result that close to the remainder is the remainder.
 */
export function getPercentOfQuote(billing: JobBilling, openQuote: OpenQuote, percent: string) {
  const gross = exact(openQuote.quote.total).times(percent).div(100);
  const remaining = sumGross(openQuote.remaining);
  const tolerance = exact('0.005').times(billing.instalments.length);
  return gross.minus(remaining).abs().lte(tolerance) ? remaining : cents(gross);
}

/** Returns one line for each tax rate of the quote. Their gross sum is `instalment.gross`. */
export function buildInstalmentLines(
  { quote, remaining }: OpenQuote,
  { type, gross, percent }: Instalment,
): NewInvoiceLine[] {
  const description = say(percent ? 'invoices.instalmentPercent' : 'invoices.instalmentAmount', {
    type: say(`invoices.instalments.${type}`),
    percent: percent ?? '',
    number: quote.number ?? '',
  }).trim();
  return splitGross(gross, remaining)
    .filter(part => !exact(sumGross([part])).isZero())
    .map(part => ({
      ...buildFixedAmount(part),
      description,
      billedQuoteId: quote.id,
      quotePart: 'instalment',
    }));
}

/** Copies the lines of `openQuotes` for `invoice`, at the tax rates that were quoted. */
export function buildQuoteLines(
  invoice: Pick<Row<'invoices'>, 'id' | 'taxRate'>,
  openQuotes: OpenQuote[],
): NewInvoiceLine[] {
  return openQuotes.flatMap(({ quote, lines }) =>
    allocateTax(lines, quote.taxRate).map(line => ({
      ...copyLine(invoice.id, line),
      taxRate: line.rate === invoice.taxRate ? line.taxRate : line.rate,
      // Each quote's tax was rounded separately. Rounding them together could differ by a cent.
      fixedTax: openQuotes.length > 1 ? line.tax : null,
      billedQuoteId: quote.id,
      quotePart: 'line',
    })),
  );
}

/** Claims `instalments` for the invoice `invoiceId`, and returns lines that reverse them exactly. */
export function claimInstalments(
  ctx: Context,
  invoiceId: string,
  instalments: Row<'lineItems'>[],
): Promise<NewInvoiceLine[]> {
  return Promise.all(
    instalments.map(async line => {
      const source = await ctx.related('invoices', line.parentId);
      if (source.status === 'draft') {
        refuse(409, 'invoices.instalmentIsDraft');
      }
      ctx.update('lineItems', line, { invoiceId });
      const rate = line.taxRate ?? source.taxRate;
      const key = source.type === 'credit' ? 'invoices.creditReversal' : 'invoices.deduction';
      return {
        ...buildFixedAmount(negateAmount({ rate, net: line.amount, tax: line.fixedTax ?? '0' })),
        id: derivedId(invoiceId, line.id),
        description: say(key, {
          type: say(`invoices.types.${source.type}`).toLowerCase(),
          number: source.number ?? '',
        }).trim(),
        sourceLineId: line.id,
        billedQuoteId: line.billedQuoteId,
        quotePart: 'deduction' as const,
      };
    }),
  );
}
