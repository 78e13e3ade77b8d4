import { officeStaff } from '../access/roles';
import { takeNumber } from '../business/numbers';
import { refuse, refuseField } from '../core/refusal';
import { partiesOf } from '../documents/parties';
import { checkShownTotal, sendInput, withShownTotal } from '../documents/shownTotal';
import { addHistory } from '../messages/history';
import { queueMail } from '../messages/mail';
import type { Context } from '../operations/context';
import { operation } from '../operations/operation';
import type { Row } from '../records/collections';
import { say } from '../text/say';
import { addDays, dayOf } from '../time/zone';
import { checkNotVoid } from './lines';

/** Gives a draft its number, dates and parties. An issued invoice keeps those that it has. */
async function issue(
  ctx: Context,
  id: string,
  expectedTotal: string | null,
): Promise<Row<'invoices'>> {
  const invoice = await ctx.find('invoices', id);
  checkNotVoid(invoice);
  await checkShownTotal(ctx, invoice.total, expectedTotal);
  const lines = await ctx.records.list('lineItems', { parentId: id });
  if (lines.length === 0) {
    refuse(409, 'invoices.noLines');
  }
  const unpriced = lines.find(line => line.needsPrice);
  if (unpriced) {
    refuse(409, 'invoices.needsPrice', { name: unpriced.description });
  }
  if (invoice.status !== 'draft') {
    return invoice;
  }
  const business = await ctx.business();
  const issueDate = dayOf(ctx.at, business.timeZone);
  return ctx.update('invoices', invoice, {
    status: 'issued',
    number: await takeNumber(ctx, 'invoice'),
    issueDate,
    supplyDate: invoice.supplyDate ?? issueDate,
    dueDate: invoice.dueDate ?? addDays(issueDate, business.paymentDays),
    parties: partiesOf(business, await ctx.related('clients', invoice.clientId)),
  });
}

const onInvoice = { kind: 'invoices', roles: officeStaff, seals: true } as const;

export const issueInvoice = operation({
  ...onInvoice,
  route: 'POST /invoices/:id/issue',
  title: say('invoices.issue'),
  input: withShownTotal,
  run: async (ctx, { id, expectedTotal }) => (await issue(ctx, id, expectedTotal)).id,
});

export const sendInvoice = operation({
  ...onInvoice,
  route: 'POST /invoices/:id/send',
  title: say('invoices.send'),
  input: sendInput,
  async run(ctx, { id, expectedTotal, message, to: typed }) {
    const invoice = await issue(ctx, id, expectedTotal);
    const client = await ctx.related('clients', invoice.clientId);
    const to = typed || client.email || refuseField('to', 'common.needsEmail');
    await queueMail(ctx, { kind: 'invoice', parentKind: 'invoices', parentId: id, to, message });
    return ctx.update('invoices', invoice, {
      mailStatus: 'queued',
      mailError: '',
      needsResend: false,
    }).id;
  },
});

/** An invoice is sent only once the mail server has taken it. */
export async function recordInvoiceMail(ctx: Context, mail: Row<'mails'>): Promise<void> {
  const invoice = await ctx.related('invoices', mail.parentId);
  const sent = mail.status === 'sent';
  ctx.update('invoices', invoice, {
    mailStatus: mail.status,
    mailError: mail.error,
    sentAt: mail.sentAt ?? invoice.sentAt,
    status: sent && invoice.status === 'issued' ? 'sent' : invoice.status,
  });
  if (sent) {
    const text = say('invoices.emailed', { number: invoice.number ?? '', to: mail.to });
    addHistory(ctx, { parentType: 'job', parentId: invoice.jobId, kind: 'invoice', text });
  }
}
