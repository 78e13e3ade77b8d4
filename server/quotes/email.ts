import { compact } from 'es-toolkit';
import { refuse } from '@jobwren/domain/core/refusal';
import { loadQuoteDocument } from '@jobwren/domain/quotes/document';
import { isUndecided } from '@jobwren/domain/quotes/expiry';
import { recordQuoteMail } from '@jobwren/domain/quotes/send';
import { formatsFor } from '@jobwren/domain/text/format';
import { say } from '@jobwren/domain/text/say';
import type { Letter } from '../mail/letter';
import { renderQuotePdf } from './pdf';

export const quoteEmail: Letter = {
  async write({ mail, business, services }) {
    const document = await services.ledger.read(mail, records =>
      loadQuoteDocument(records, mail.parentId),
    );
    const { quote, paper } = document;
    const { money, date } = formatsFor(paper.parties.from);
    // A line edited after the send was queued would put a total in the email that nobody approved.
    if (quote.total !== quote.sentTotal) {
      refuse(409, 'common.totalChanged', { total: money(quote.total) });
    }
    const { fileName, pdf } = await renderQuotePdf(services, document);
    const number = quote.number ?? '';
    const summary = compact([
      say('quotes.mail.body', { number, total: money(quote.total) }),
      isUndecided(quote) &&
        quote.expiryDate &&
        say('quotes.mail.validUntil', { date: date(quote.expiryDate) }),
    ]);
    return {
      subject: say('quotes.mail.subject', { number, business: business.name }),
      paragraphs: [
        say('common.document.greeting', { name: paper.parties.to.name }),
        mail.message,
        summary.join(' '),
        isUndecided(quote) ? say('quotes.mail.howToAccept') : '',
      ],
      attachments: [{ filename: fileName, content: pdf }],
    };
  },
  recordResult: recordQuoteMail,
};
