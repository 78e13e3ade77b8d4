import type { Context } from '../operations/context';
import type { Row } from '../records/collections';
import { loadInvoiceContent } from './content';
import { addInvoiceHistory } from './status';

type Invoice = Row<'invoices'>;
type Mail = Row<'mails'>;

/** Stores the invoice as it is now, so that later edits do not change what the client was given. */
export async function saveInvoiceCopy(
  ctx: Context,
  invoice: Invoice,
  values: Partial<Pick<Row<'invoiceCopies'>, 'id' | 'sentTo' | 'sentAt'>>,
): Promise<void> {
  const content = await loadInvoiceContent(ctx.records, invoice.id);
  ctx.insert('invoiceCopies', { ...values, invoiceId: invoice.id, jobId: invoice.jobId, content });
}

/** Supersedes the invoice's mails in `statuses`, so that they are neither sent nor shown as failed. */
export async function cancelPendingMail(
  ctx: Context,
  invoiceId: string,
  statuses: Mail['status'][],
): Promise<void> {
  for (const mail of await ctx.records.list('mails', { parentId: invoiceId })) {
    if (statuses.includes(mail.status)) {
      ctx.update('mails', mail, { status: 'superseded' });
    }
  }
}

export const withSentStatus = (invoice: Invoice, sentAt: string | null): Invoice => ({
  ...invoice,
  sentAt,
  status: invoice.status === 'issued' ? 'sent' : invoice.status,
});

/** An invoice is sent only once the mail server has taken it. */
export async function recordInvoiceMail(ctx: Context, mail: Mail): Promise<void> {
  const invoice = await ctx.related('invoices', mail.parentId);
  const result = { mailStatus: mail.status, mailError: mail.error };
  if (mail.status === 'sent') {
    const copy = await ctx.related('invoiceCopies', mail.id);
    ctx.update('invoiceCopies', copy, { sentAt: mail.sentAt });
    ctx.update('invoices', withSentStatus(invoice, mail.sentAt), result);
    addInvoiceHistory(ctx, invoice, 'invoices.history.emailed', { to: mail.to });
  } else if (invoice.status !== 'void') {
    const copies = await ctx.records.list('invoiceCopies', { invoiceId: invoice.id });
    const hasCurrentCopy = copies.some(
      copy => copy.sentAt && copy.content.revision === invoice.revision,
    );
    ctx.update('invoices', invoice, {
      ...result,
      needsResend: !!invoice.sentAt && !hasCurrentCopy,
    });
  }
}
