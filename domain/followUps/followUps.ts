import { orderBy } from 'es-toolkit';
import { addInvoiceHistory } from '../invoices/status';
import { addHistory, markHistoryAutomatic } from '../messages/history';
import { queueMail } from '../messages/mail';
import { derivedId, type Context } from '../operations/context';
import type { Row } from '../records/collections';
import { say } from '../text/say';
import { addDays, dayOf } from '../time/zone';
import { isAwaitingPayment, listDueInvoices, listDueQuotes, type Candidate } from './candidates';

type Mail = Row<'mails'>;

const isSentDocument = ({ kind, status }: Mail) =>
  status === 'sent' && (kind === 'quote' || kind === 'invoice');

async function queueFollowUp(ctx: Context, candidate: Candidate, today: string): Promise<void> {
  const { kind, parentKind, parentId, clientId, contactEmail, startDate, dayCount } = candidate;
  const { timeZone, followUpExcludedClientIds } = await ctx.business();
  // Every run on every process derives the same id, so each follow-up is queued once.
  const id = derivedId(parentId, kind, startDate, String(dayCount));
  const mails = orderBy(await ctx.records.list('mails', { parentId }), ['createdAt'], ['desc']);
  const to = mails.find(isSentDocument)?.to ?? contactEmail;

  const isExcluded = clientId !== null && followUpExcludedClientIds.includes(clientId);
  const isDuplicate = mails.some(mail => mail.id === id);
  const hasRecentMail = mails.some(mail => dayOf(mail.createdAt, timeZone) >= addDays(today, -1));
  if (to && !isExcluded && !isDuplicate && !hasRecentMail) {
    await queueMail(ctx, { id, kind, parentKind, parentId, to });
  }
}

/** Queues the follow-ups that are due on the working day `today`. It is idempotent. */
export async function queueDueFollowUps(ctx: Context, today: string): Promise<void> {
  const business = await ctx.business();
  const quotes = await listDueQuotes(ctx.records, business, today);
  const invoices = await listDueInvoices(ctx.records, business, today);
  for (const candidate of [...quotes, ...invoices]) {
    await queueFollowUp(ctx, candidate, today);
  }
}

async function cancelFollowUps(ctx: Context, kind: Mail['kind'], parentId: string): Promise<void> {
  for (const mail of await ctx.records.list('mails', { parentId, kind })) {
    if (mail.status === 'queued' || mail.status === 'failed') {
      ctx.update('mails', mail, { status: 'superseded' });
    }
  }
}

/** Cancels the unsent follow-ups of each document that this write answered, paid or rescheduled. */
export async function settleFollowUps(ctx: Context): Promise<void> {
  for (const { before, after } of await ctx.records.changesOf('quotes')) {
    if (before?.status === 'sent' && after?.status !== 'sent') {
      await cancelFollowUps(ctx, 'quoteFollowUp', before.id);
    }
  }
  for (const { before, after } of await ctx.records.changesOf('invoices')) {
    const isStillDue = after && isAwaitingPayment(after) && after.dueDate === before?.dueDate;
    if (before && isAwaitingPayment(before) && !isStillDue) {
      await cancelFollowUps(ctx, 'invoiceFollowUp', before.id);
    }
  }
}

export async function recordQuoteFollowUp(ctx: Context, mail: Mail): Promise<void> {
  if (mail.status === 'sent') {
    const { id, number } = await ctx.related('quotes', mail.parentId);
    const text = say('followUps.quote.history', { number: number ?? '', to: mail.to });
    addHistory(ctx, { parentType: 'quote', parentId: id, kind: 'quote', text });
    await markHistoryAutomatic(ctx);
  }
}

export async function recordInvoiceFollowUp(ctx: Context, mail: Mail): Promise<void> {
  if (mail.status === 'sent') {
    const invoice = await ctx.related('invoices', mail.parentId);
    addInvoiceHistory(ctx, invoice, 'followUps.invoice.history', { to: mail.to });
    await markHistoryAutomatic(ctx);
  }
}
