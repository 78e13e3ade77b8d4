import type { Context } from '../operations/context';

export const series = {
  quote: { prefix: 'quotePrefix', next: 'nextQuoteNumber' },
  job: { prefix: 'jobPrefix', next: 'nextJobNumber' },
  order: { prefix: 'orderPrefix', next: 'nextOrderNumber' },
  invoice: { prefix: 'invoicePrefix', next: 'nextInvoiceNumber' },
  credit: { prefix: 'creditPrefix', next: 'nextCreditNumber' },
} as const;

/** The next number of a series. A phone gets null, and shows "Draft" until the server answers. */
export async function takeNumber(ctx: Context, name: keyof typeof series): Promise<string | null> {
  if (!ctx.server) {
    return null;
  }
  const { prefix, next } = series[name];
  const business = await ctx.business();
  ctx.update('business', business, { [next]: business[next] + 1 });
  return business[prefix] + String(business[next]).padStart(4, '0');
}
