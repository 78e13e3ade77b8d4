import { refuse } from '../core/refusal';
import type { LineParent } from '../lines/parent';
import { exact } from '../money/decimal';
import type { Context } from '../operations/context';
import type { Row } from '../records/collections';

type Invoice = Row<'invoices'>;

export function checkNotVoid(invoice: Invoice): void {
  if (invoice.status === 'void') {
    refuse(409, 'invoices.isVoid');
  }
}

export function checkUnpaid(invoice: Invoice): void {
  checkNotVoid(invoice);
  if (!exact(invoice.amountPaid).isZero()) {
    refuse(409, 'invoices.hasPayment');
  }
}

/** The invoice once its money has changed: a client who has it must be sent it again. */
export function withMoneyChanged(invoice: Invoice): Invoice {
  checkUnpaid(invoice);
  return { ...invoice, needsResend: invoice.status === 'sent' || invoice.mailStatus === 'queued' };
}

/** Makes what an invoice's line billed billable again. */
export async function releaseClaim(ctx: Context, line: Row<'lineItems'>): Promise<void> {
  const record = await ctx.records.get('workRecords', line.workRecordId);
  if (record?.invoiceId === line.parentId) {
    ctx.update('workRecords', record, { invoiceId: null });
  }
  const source = await ctx.records.get('lineItems', line.sourceLineId);
  if (source?.invoiceId === line.parentId) {
    ctx.update('lineItems', source, { invoiceId: null });
  }
}

export const invoiceLines: LineParent = {
  async saving(ctx, line, before) {
    const invoice = await ctx.find('invoices', line.parentId, 'parentId');
    checkNotVoid(invoice);
    if ((['qty', 'sell', 'taxRate'] as const).some(field => line[field] !== before?.[field])) {
      ctx.update('invoices', withMoneyChanged(invoice), {});
    }
    return { ...line, jobId: invoice.jobId };
  },
  async removing(ctx, line) {
    ctx.update('invoices', withMoneyChanged(await ctx.find('invoices', line.parentId)), {});
    await releaseClaim(ctx, line);
  },
};
