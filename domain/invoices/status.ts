import { refuse } from '../core/refusal';
import { addHistory } from '../messages/history';
import { cents, exact, sum } from '../money/decimal';
import type { Context } from '../operations/context';
import type { Row } from '../records/collections';
import { say, type TextKey, type TextValues } from '../text/say';
import { countDaysBetween } from '../time/zone';

type Invoice = Row<'invoices'>;
export type Payable = Pick<Invoice, 'type' | 'status' | 'total' | 'amountPaid' | 'amountCredited'>;

export const isIssued = ({ status }: Pick<Invoice, 'status'>) =>
  status !== 'draft' && status !== 'void';

/** What the client owes. Negative when a refund is due; zero for a credit note or a void invoice. */
export const balanceOf = (invoice: Payable) =>
  invoice.type === 'credit' || invoice.status === 'void'
    ? '0.00'
    : cents(exact(invoice.total).minus(invoice.amountPaid).minus(invoice.amountCredited));

export const isUnpaid = (invoice: Invoice) => isIssued(invoice) && exact(balanceOf(invoice)).gt(0);

export const isRefundDue = (invoice: Invoice) =>
  exact(invoice.amountPaid).gt(0) && exact(balanceOf(invoice)).lt(0);

export const hasPaymentOrCredit = (invoice: Payable) =>
  !exact(invoice.amountPaid).isZero() || !exact(invoice.amountCredited).isZero();

export const canChangeMoney = (invoice: Invoice) =>
  invoice.status !== 'void' && invoice.type !== 'credit' && !hasPaymentOrCredit(invoice);

/** Returns 0 unless the invoice is unpaid and its due date is before `today` (YYYY-MM-DD). */
export function getDaysOverdue(invoice: Invoice, today: string): number {
  return invoice.dueDate && invoice.dueDate < today && isUnpaid(invoice)
    ? countDaysBetween(invoice.dueDate, today)
    : 0;
}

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
  if (!exact(invoice.amountCredited).isZero()) {
    refuse(409, 'invoices.hasCredit');
  }
}

export function checkNotCreditNote(invoice: Invoice): void {
  if (invoice.type === 'credit') {
    refuse(409, 'invoices.isCreditNote');
  }
}

export function checkIssued(invoice: Invoice): void {
  checkNotVoid(invoice);
  if (invoice.status === 'draft') {
    refuse(409, 'invoices.isDraft');
  }
}

/** Stores the paid and credited amounts of `invoice`, and the status that follows from them. */
export async function updateBalance(ctx: Context, invoice: Invoice): Promise<Invoice> {
  const payments = await ctx.records.list('payments', { invoiceId: invoice.id });
  const creditNotes = await ctx.records.list('invoices', { creditedInvoiceId: invoice.id });
  const updated = {
    ...invoice,
    amountPaid: cents(sum(payments.map(payment => payment.amount))),
    amountCredited: cents(sum(creditNotes.filter(isIssued).map(note => note.total)).abs()),
  };
  const isSettled = hasPaymentOrCredit(updated) && exact(balanceOf(updated)).lte(0);
  const unpaidStatus = invoice.sentAt ? 'sent' : 'issued';
  return ctx.update('invoices', updated, { status: isSettled ? 'paid' : unpaidStatus });
}

/** Returns "Invoice INV-0001" or "Credit note CN-0001", without the number until it has one. */
export const getInvoiceName = ({ type, number }: Pick<Invoice, 'type' | 'number'>) =>
  `${say(type === 'credit' ? 'invoices.types.credit' : 'invoices.types.standard')} ${number ?? ''}`.trim();

/** Adds the text `key`, with the invoice's name as `name`, to the history of its job. */
export function addInvoiceHistory(
  ctx: Context,
  invoice: Invoice,
  key: TextKey,
  values?: TextValues,
): void {
  const text = say(key, { ...values, name: getInvoiceName(invoice) });
  addHistory(ctx, { parentType: 'job', parentId: invoice.jobId, kind: 'invoice', text });
}
