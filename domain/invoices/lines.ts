import { pick } from 'es-toolkit';
import { refuse } from '../core/refusal';
import type { LineParent } from '../lines/parent';
import { lineAmount } from '../money/pricing';
import { calculateTax, type TaxedAmount } from '../money/totals';
import type { Context } from '../operations/context';
import type { Row } from '../records/collections';
import { checkNotCreditNote, checkNotVoid, checkUnpaid } from './status';

type Invoice = Row<'invoices'>;
type Line = Row<'lineItems'>;

export type NewInvoiceLine = Partial<Line> & Pick<Line, 'description' | 'amount'>;

const MONEY_FIELDS = ['qty', 'sell', 'taxRate'] as const;

/** The money fields of a line for an exact net amount and tax. */
export const buildFixedAmount = ({ rate, net, tax }: TaxedAmount) =>
  ({ kind: 'manual', qty: '1', sell: net, amount: net, taxRate: rate, fixedTax: tax }) as const;

export function insertInvoiceLines(ctx: Context, invoice: Invoice, lines: NewInvoiceLine[]): void {
  lines.forEach((line, index) =>
    ctx.insert('lineItems', {
      ...line,
      parentType: 'invoice',
      parentId: invoice.id,
      jobId: invoice.jobId,
      position: index + 1,
    }),
  );
}

/** Returns `invoice` after a change of money. If the client has a copy, this starts a new revision. */
export function withMoneyChanged(invoice: Invoice): Invoice {
  checkNotCreditNote(invoice);
  checkUnpaid(invoice);
  const clientHasCopy = invoice.status === 'sent' || invoice.mailStatus === 'queued';
  return clientHasCopy && !invoice.needsResend
    ? { ...invoice, needsResend: true, revision: invoice.revision + 1 }
    : invoice;
}

/** A deposit or progress line is frozen while a later invoice deducts it. */
export function checkNotDeducted(line: Line): void {
  if (line.invoiceId) {
    refuse(409, 'invoices.isDeducted');
  }
}

function checkMoneyEditable(line: Line): void {
  checkNotDeducted(line);
  if (line.quotePart === 'deduction') {
    refuse(409, 'invoices.isDeduction');
  }
}

/** Makes the work record, material or instalment that `line` claimed available again. */
export async function releaseClaim(ctx: Context, line: Line): Promise<void> {
  const record = await ctx.records.get('workRecords', line.workRecordId);
  if (record?.invoiceId === line.parentId) {
    ctx.update('workRecords', record, { invoiceId: null });
  }
  const source = await ctx.records.get('lineItems', line.sourceLineId);
  if (source?.invoiceId === line.parentId) {
    ctx.update('lineItems', source, { invoiceId: null });
  }
}

/** A claimed material is locked, so one that still needs a price takes it from its invoice line. */
async function priceSourceLine(ctx: Context, line: Line): Promise<void> {
  const source = await ctx.records.get('lineItems', line.sourceLineId);
  if (source?.needsPrice && !line.needsPrice) {
    ctx.update('lineItems', source, {
      ...pick(line, ['cost', 'marginPct', 'sell', 'needsPrice']),
      amount: lineAmount(source.qty, line.sell),
    });
  }
}

export const invoiceLines: LineParent = {
  async saving(ctx, line, before) {
    const invoice = await ctx.find('invoices', line.parentId, 'parentId');
    checkNotVoid(invoice);
    await priceSourceLine(ctx, line);
    if (MONEY_FIELDS.every(name => line[name] === before?.[name])) {
      return line;
    }
    checkMoneyEditable(line);
    ctx.update('invoices', withMoneyChanged(invoice), {});
    const fixedTax = line.fixedTax && calculateTax(line.amount, line.taxRate ?? invoice.taxRate);
    // A fixed tax must not outlive its rate, so such a line never follows the invoice's rate.
    const taxRate = fixedTax ? (line.taxRate ?? invoice.taxRate) : line.taxRate;
    return { ...line, jobId: invoice.jobId, taxRate, fixedTax };
  },
  async removing(ctx, line) {
    checkMoneyEditable(line);
    ctx.update('invoices', withMoneyChanged(await ctx.find('invoices', line.parentId)), {});
    await releaseClaim(ctx, line);
  },
};
