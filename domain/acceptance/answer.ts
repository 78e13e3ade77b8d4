import { compact } from 'es-toolkit';
import { officeStaff } from '../access/roles';
import { addHistory, markHistoryAutomatic } from '../messages/history';
import { queueMail } from '../messages/mail';
import { addNotice } from '../messages/notices';
import type { Context } from '../operations/context';
import { isExpired, isUndecided } from '../quotes/expiry';
import { getQuoteNoun } from '../quotes/noun';
import { acceptQuote, declineQuote } from '../quotes/quotes';
import type { Row } from '../records/collections';
import type { Source } from '../records/source';
import { formatsFor } from '../text/format';
import { say } from '../text/say';
import { dayOf } from '../time/zone';
import { settleVariations } from '../variations/variations';
import type { AnswerInput } from './fields';
import { loadQuoteFingerprint } from './fingerprint';

type Quote = Row<'quotes'>;
type OnlineAnswer = NonNullable<Quote['onlineAnswer']>;

/** Only an `open` offer can be answered. */
export type OfferStatus = 'open' | 'accepted' | 'declined' | 'changed' | 'expired';

/** The status of the version of `quote` that had `fingerprint` when it was emailed. */
export async function getOfferStatus(
  records: Source,
  quote: Quote,
  fingerprint: string | null,
  today: string,
): Promise<OfferStatus> {
  if (fingerprint !== (await loadQuoteFingerprint(records, quote))) {
    return 'changed';
  }
  if (!isUndecided(quote)) {
    return quote.status === 'declined' ? 'declined' : 'accepted';
  }
  return isExpired(quote, today) ? 'expired' : 'open';
}

/** The quote's online answer, unless the office has since recorded the opposite one. */
export function getCurrentOnlineAnswer({ status, onlineAnswer }: Quote): OnlineAnswer | null {
  const answerStatus = status === 'converted' ? 'accepted' : status;
  return onlineAnswer?.status === answerStatus ? onlineAnswer : null;
}

export function describeOnlineAnswer(
  { status, name, reason, total, at }: OnlineAnswer,
  region: Parameters<typeof formatsFor>[0],
): string {
  const { money, date, time } = formatsFor(region);
  const values = { name, total: money(total), date: date(at), time: time(at) };
  return compact([
    say(`acceptance.answers.${status}`, values),
    reason && say('acceptance.answers.reason', { reason }),
  ]).join(' ');
}

/** Adds a notice for every office user, and emails the address that a client's reply would reach. */
async function notifyOffice(ctx: Context, quote: Quote, title: string, body: string) {
  const parent = { parentKind: 'quotes', parentId: quote.id } as const;
  for (const user of await ctx.records.list('users', { active: true })) {
    if (officeStaff.includes(user.role)) {
      addNotice(ctx, { ...parent, userId: user.id, title, body });
    }
  }
  const to = (await ctx.business()).email || (await ctx.related('users', ctx.actor.id)).email;
  await queueMail(ctx, { ...parent, kind: 'quoteAnswer', to, message: body });
}

export const getAnswerTitle = (quote: Quote, status: OnlineAnswer['status']) =>
  say(`acceptance.titles.${status}`, {
    client: quote.parties?.to.name ?? '',
    noun: getQuoteNoun(quote),
    number: quote.number ?? '',
  });

/** Records the client's answer. It does nothing unless the offer is open, so a repeat is harmless. */
export async function answerQuoteOnline(
  ctx: Context,
  offer: { quoteId: string; fingerprint: string },
  input: AnswerInput,
): Promise<void> {
  const id = offer.quoteId;
  const business = await ctx.business();
  const quote = await ctx.related('quotes', id);
  const today = dayOf(ctx.at, business.timeZone);
  if ((await getOfferStatus(ctx.records, quote, offer.fingerprint, today)) !== 'open') {
    return;
  }
  const onlineAnswer = { name: '', reason: '', ...input, total: quote.total, at: ctx.at };
  ctx.update('quotes', quote, { onlineAnswer });
  await (input.status === 'accepted' ? acceptQuote : declineQuote).run(ctx, { id });

  const text = describeOnlineAnswer(onlineAnswer, business);
  addHistory(ctx, { parentType: 'quote', parentId: id, kind: 'quote', text });
  // Settled early, because adding a variation to its job writes history too.
  await settleVariations(ctx);
  await markHistoryAutomatic(ctx);
  await notifyOffice(ctx, quote, getAnswerTitle(quote, input.status), text);
}
