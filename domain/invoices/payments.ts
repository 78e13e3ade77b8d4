import { officeStaff } from '../access/roles';
import { refuse, refuseField } from '../core/refusal';
import { withShownTotal } from '../documents/shownTotal';
import { cents, exact } from '../money/decimal';
import type { Context } from '../operations/context';
import { operation } from '../operations/operation';
import { recordOperations } from '../operations/recordOperations';
import type { Row } from '../records/collections';
import { formatsFor, type Formats } from '../text/format';
import { say } from '../text/say';
import { dayOf } from '../time/zone';
import { ensureIssued } from './issue';
import {
  addInvoiceHistory,
  balanceOf,
  checkIssued,
  checkNotCreditNote,
  isUnpaid,
  updateBalance,
} from './status';

/** A payment may not exceed what is owed, nor a refund what is owed back. `balance` excludes it. */
function checkAmount(amount: string, balance: string, { money }: Formats): void {
  if (exact(amount).isZero()) {
    refuseField('amount', 'invoices.amountIsZero');
  }
  if (exact(amount).gt(0) && exact(amount).gt(balance)) {
    const key = exact(balance).gt(0) ? 'invoices.exceedsBalance' : 'invoices.nothingOwed';
    refuseField('amount', key, { limit: money(balance) });
  }
  if (exact(amount).lt(0) && exact(amount).lt(balance)) {
    const key = exact(balance).lt(0) ? 'invoices.exceedsRefund' : 'invoices.noRefundDue';
    refuseField('amount', key, { limit: money(cents(exact(balance).abs())) });
  }
}

async function updateAmountPaid(ctx: Context, invoice: Row<'invoices'>): Promise<void> {
  const { amountPaid } = await updateBalance(ctx, invoice);
  if (exact(amountPaid).lt(0)) {
    refuse(409, 'invoices.paymentIsRefunded');
  }
}

export const paymentWrites = recordOperations('payments', {
  roles: officeStaff,
  defaults: { date: async ctx => dayOf(ctx.at, (await ctx.business()).timeZone) },
  async prepare(ctx, { row, before }) {
    const invoice = await ctx.find('invoices', row.invoiceId, 'invoiceId');
    checkIssued(invoice);
    checkNotCreditNote(invoice);
    if (row.amount === before?.amount) {
      return row;
    }
    const formats = formatsFor(await ctx.business());
    checkAmount(row.amount, cents(exact(balanceOf(invoice)).plus(before?.amount ?? 0)), formats);
    const payment = ctx.records.put('payments', { ...row, jobId: invoice.jobId });
    await updateAmountPaid(ctx, invoice);
    const event = exact(row.amount).lt(0) ? 'refunded' : 'paid';
    addInvoiceHistory(ctx, invoice, `invoices.history.${before ? 'paymentChanged' : event}`, {
      amount: formats.money(cents(exact(row.amount).abs())),
    });
    return payment;
  },
  async removing(ctx, payment) {
    const invoice = await ctx.related('invoices', payment.invoiceId);
    checkIssued(invoice);
    ctx.records.remove('payments', payment.id);
    await updateAmountPaid(ctx, invoice);
    const amount = formatsFor(await ctx.business()).money(payment.amount);
    addInvoiceHistory(ctx, invoice, 'invoices.history.paymentDeleted', { amount });
  },
});

/** Records a payment of the whole balance, dated today. A draft is issued first. */
export const markInvoicePaid = operation({
  route: 'POST /invoices/:id/pay',
  title: say('invoices.markPaid'),
  kind: 'invoices',
  roles: officeStaff,
  seals: true,
  input: withShownTotal,
  async run(ctx, { id, expectedTotal }) {
    const invoice = await ensureIssued(ctx, id, expectedTotal);
    if (!isUnpaid(invoice)) {
      refuse(409, 'invoices.nothingOwed');
    }
    await paymentWrites.create.run(ctx, { invoiceId: id, amount: balanceOf(invoice) });
    return id;
  },
});
