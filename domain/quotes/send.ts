import { acceptanceFields } from '../acceptance/fields';
import { loadQuoteFingerprint } from '../acceptance/fingerprint';
import { officeStaff } from '../access/roles';
import * as field from '../core/fields';
import { refuse, refuseField } from '../core/refusal';
import { partiesOf } from '../documents/parties';
import { checkShownTotal, sendInput, withShownTotal } from '../documents/shownTotal';
import { queueMail } from '../messages/mail';
import type { Context } from '../operations/context';
import { operation } from '../operations/operation';
import type { Row } from '../records/collections';
import { formatsFor } from '../text/format';
import { say } from '../text/say';
import { dayOf } from '../time/zone';
import { isExpired, isUndecided } from './expiry';
import { checkUnconverted, noteOnRecipient } from './quotes';
import { loadRecipient } from './recipient';

type Quote = Row<'quotes'>;

/** Sets the issue date and both parties' details. A decided quote keeps those that it has. */
async function issueQuote(ctx: Context, id: string, expectedTotal: string | null): Promise<Quote> {
  const quote = await ctx.find('quotes', id);
  await checkShownTotal(ctx, quote.total, expectedTotal);
  if (quote.parties && !isUndecided(quote)) {
    return quote;
  }
  const business = await ctx.business();
  return ctx.update('quotes', quote, {
    issueDate: dayOf(ctx.at, business.timeZone),
    parties: partiesOf(business, await loadRecipient(ctx.records, quote)),
  });
}

const getStatusAfterDelivery = ({ status }: Quote) => (status === 'draft' ? 'sent' : status);

/** Queues the quote's deferred email, unless one of its files has not been uploaded yet. */
async function queueDeferredMail(ctx: Context, quoteId: string): Promise<void> {
  const quote = await ctx.records.get('quotes', quoteId);
  if (!quote?.deferredMail) {
    return;
  }
  const { pendingFileIds, ...mail } = quote.deferredMail;
  const uploaded = await ctx.records.list('files', { quoteId, uploadState: 'done' });
  const missingIds = pendingFileIds.filter(id => !uploaded.some(file => file.id === id));
  if (missingIds.length > 0) {
    ctx.update('quotes', quote, { deferredMail: { ...mail, pendingFileIds: missingIds } });
    return;
  }
  const sentFingerprint = await loadQuoteFingerprint(ctx.records, quote);
  ctx.update('quotes', quote, { deferredMail: null, sentFingerprint });
  await queueMail(ctx, { ...mail, kind: 'quote', parentKind: 'quotes', parentId: quoteId });
}

/** Releases the emails that were waiting for the files of this write. */
export async function settleDeferredQuoteMail(ctx: Context): Promise<void> {
  for (const quoteId of await ctx.records.touched('files', file => file.quoteId)) {
    await queueDeferredMail(ctx, quoteId);
  }
}

/** `pendingFileIds` are attachments that the sender's phone has yet to upload. */
export const sendQuote = operation({
  route: 'POST /quotes/:id/send',
  title: say('quotes.send'),
  kind: 'quotes',
  roles: officeStaff,
  seals: true,
  input: sendInput.extend({ pendingFileIds: field.ids(), serverUrl: acceptanceFields.serverUrl }),
  async run(ctx, { id, expectedTotal, message, pendingFileIds, serverUrl, to: typedAddress }) {
    const quote = await issueQuote(ctx, id, expectedTotal);
    const business = await ctx.business();
    if (quote.expiryDate && isExpired(quote, dayOf(ctx.at, business.timeZone))) {
      refuse(409, 'quotes.expired', { date: formatsFor(business).date(quote.expiryDate) });
    }
    const recipient = await loadRecipient(ctx.records, quote);
    const to = typedAddress || recipient.email || refuseField('to', 'common.needsEmail');
    ctx.update('quotes', quote, {
      deferredMail: { to, message, pendingFileIds },
      mailStatus: 'queued',
      mailError: '',
      sentTotal: quote.total,
      serverUrl: serverUrl ?? quote.serverUrl,
    });
    await queueDeferredMail(ctx, id);
    return id;
  },
});

/** Records that the client got the quote on paper or through another app. */
export const handOverQuote = operation({
  route: 'POST /quotes/:id/hand-over',
  title: say('quotes.handOver'),
  kind: 'quotes',
  roles: officeStaff,
  seals: true,
  input: withShownTotal,
  async run(ctx, { id, expectedTotal }) {
    const quote = await issueQuote(ctx, id, expectedTotal);
    checkUnconverted(quote);
    for (const mail of await ctx.records.list('mails', { parentId: id, status: 'failed' })) {
      ctx.update('mails', mail, { status: 'superseded' });
    }
    ctx.update('quotes', quote, {
      status: getStatusAfterDelivery(quote),
      sentAt: ctx.at,
      sentTotal: quote.total,
      sentFingerprint: await loadQuoteFingerprint(ctx.records, quote),
      deferredMail: null,
      mailStatus: null,
      mailError: '',
    });
    noteOnRecipient(ctx, quote, say('quotes.handedOver', { number: quote.number ?? '' }));
    return id;
  },
});

/** A quote becomes `sent` only once the mail server has accepted the message. */
export async function recordQuoteMail(ctx: Context, mail: Row<'mails'>): Promise<void> {
  const quote = await ctx.related('quotes', mail.parentId);
  const isSent = mail.status === 'sent';
  ctx.update('quotes', quote, {
    status: isSent ? getStatusAfterDelivery(quote) : quote.status,
    sentAt: mail.sentAt ?? quote.sentAt,
    mailStatus: mail.status,
    mailError: mail.error,
  });
  if (isSent) {
    noteOnRecipient(ctx, quote, say('quotes.emailed', { number: quote.number ?? '', to: mail.to }));
  }
}
