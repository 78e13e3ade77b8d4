import { officeStaff } from '../access/roles';
import { takeNumber } from '../business/numbers';
import * as field from '../core/fields';
import { refuse, refuseField } from '../core/refusal';
import { partiesOf } from '../documents/parties';
import { checkShownTotal, sendInput, withShownTotal } from '../documents/shownTotal';
import { queueMail } from '../messages/mail';
import { exact } from '../money/decimal';
import type { Context } from '../operations/context';
import { operation } from '../operations/operation';
import type { Row } from '../records/collections';
import { formatsFor } from '../text/format';
import { say } from '../text/say';
import { addDays, dayOf } from '../time/zone';
import { cancelPendingMail, saveInvoiceCopy, withSentStatus } from './delivery';
import { addInvoiceHistory, checkNotVoid } from './status';

type Invoice = Row<'invoices'>;

/** An issued invoice always has a supply date and a due date. A credit note has neither. */
export function withDefaultDates(invoice: Invoice, { paymentDays }: Row<'business'>): Invoice {
  const { issueDate, supplyDate, dueDate } = invoice;
  if (!issueDate || invoice.type === 'credit') {
    return invoice;
  }
  return {
    ...invoice,
    supplyDate: supplyDate ?? issueDate,
    dueDate: dueDate ?? addDays(issueDate, paymentDays),
  };
}

async function checkReadyToIssue(ctx: Context, invoice: Invoice): Promise<void> {
  const lines = await ctx.records.list('lineItems', { parentId: invoice.id });
  if (lines.length === 0) {
    refuse(409, 'invoices.noLines');
  }
  const unpriced = lines.find(line => line.needsPrice);
  if (unpriced) {
    refuse(409, 'invoices.needsPrice', { name: unpriced.description });
  }
  if (invoice.type !== 'credit' && exact(invoice.total).lt(0)) {
    refuse(409, 'invoices.negativeTotal');
  }
}

/** Gives a draft its number, dates and parties. An issued invoice keeps those that it has. */
export async function ensureIssued(
  ctx: Context,
  id: string,
  expectedTotal: string | null,
): Promise<Invoice> {
  const invoice = await ctx.find('invoices', id);
  checkNotVoid(invoice);
  await checkShownTotal(ctx, invoice.total, expectedTotal);
  await checkReadyToIssue(ctx, invoice);
  if (invoice.status !== 'draft') {
    return invoice;
  }
  const business = await ctx.business();
  const issueDate = dayOf(ctx.at, business.timeZone);
  const issued = ctx.update('invoices', withDefaultDates({ ...invoice, issueDate }, business), {
    status: 'issued',
    number: await takeNumber(ctx, 'invoice'),
    parties: partiesOf(business, await ctx.related('clients', invoice.clientId)),
  });
  const amount = formatsFor(business).money(issued.total);
  addInvoiceHistory(ctx, issued, 'invoices.history.issued', { amount });
  return issued;
}

const onInvoice = { kind: 'invoices', roles: officeStaff, seals: true } as const;

export const issueInvoice = operation({
  ...onInvoice,
  route: 'POST /invoices/:id/issue',
  title: say('invoices.issue'),
  input: withShownTotal,
  run: async (ctx, { id, expectedTotal }) => (await ensureIssued(ctx, id, expectedTotal)).id,
});

export const sendInvoice = operation({
  ...onInvoice,
  route: 'POST /invoices/:id/send',
  title: say('invoices.send'),
  input: sendInput.extend({ attachProof: field.flag() }),
  async run(ctx, { id, expectedTotal, message, attachProof, to: typed }) {
    const invoice = await ensureIssued(ctx, id, expectedTotal);
    const client = await ctx.related('clients', invoice.clientId);
    const to = typed || client.email || refuseField('to', 'common.needsEmail');
    if (invoice.needsResend) {
      await cancelPendingMail(ctx, id, ['queued']);
    }
    const mail = await queueMail(ctx, {
      kind: 'invoice',
      parentKind: 'invoices',
      parentId: id,
      to,
      message,
      attachProof,
    });
    // The copy shares the mail's id. The server renders the attachment from it.
    await saveInvoiceCopy(ctx, invoice, { id: mail.id, sentTo: to });
    ctx.update('invoices', invoice, { mailStatus: 'queued', mailError: '', needsResend: false });
    return id;
  },
});

/** Records that the client was given the invoice by other means than Jobwren's email. */
export const handOverInvoice = operation({
  ...onInvoice,
  route: 'POST /invoices/:id/hand-over',
  title: say('invoices.handOver'),
  input: withShownTotal,
  async run(ctx, { id, expectedTotal }) {
    const invoice = await ensureIssued(ctx, id, expectedTotal);
    const isMailCurrent = invoice.mailStatus === 'queued' && !invoice.needsResend;
    await cancelPendingMail(ctx, id, isMailCurrent ? ['failed'] : ['queued', 'failed']);
    await saveInvoiceCopy(ctx, invoice, { sentAt: ctx.at });
    ctx.update('invoices', withSentStatus(invoice, ctx.at), {
      mailStatus: isMailCurrent ? 'queued' : null,
      mailError: '',
      needsResend: false,
    });
    addInvoiceHistory(ctx, invoice, 'invoices.history.handedOver');
    return id;
  },
});
