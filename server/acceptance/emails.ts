import { getAnswerTitle } from '@jobwren/domain/acceptance/answer';
import { isUndecided } from '@jobwren/domain/quotes/expiry';
import { getQuoteNoun } from '@jobwren/domain/quotes/noun';
import { say } from '@jobwren/domain/text/say';
import type { Content } from '../mail/layout';
import { needed, type Letter } from '../mail/letter';
import type { Services } from '../services';
import { createQuoteLink, type Offer } from './links';

/** The end of an email that carries a quote: how to answer it, and a new link to its page. */
export async function createAnswerPrompt(
  services: Services,
  offer: Offer,
): Promise<{ text: string; link?: Content['link'] }> {
  if (!isUndecided(offer.quote)) {
    return { text: '' };
  }
  const url = await createQuoteLink(services, offer);
  if (!url) {
    return { text: say('quotes.mail.howToAccept') };
  }
  return {
    text: say('acceptance.mail.howToAnswer'),
    link: { label: say('acceptance.mail.linkLabel', { noun: getQuoteNoun(offer.quote) }), url },
  };
}

/** Tells the office that a client answered online. */
export const quoteAnswerEmail: Letter = {
  async write({ mail, records }) {
    const quote = await needed(records, 'quotes', mail.parentId);
    if (!quote.onlineAnswer) {
      throw new Error(`Quote ${quote.id} has no onlineAnswer`);
    }
    const subject = getAnswerTitle(quote, quote.onlineAnswer.status);
    return {
      subject,
      paragraphs: [`${subject}\n${quote.title}`, mail.message, say('acceptance.mail.officeHint')],
    };
  },
  // Nobody is present to retry by hand.
  attempts: 10,
};
