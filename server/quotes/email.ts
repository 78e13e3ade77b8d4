import { compact, sumBy } from 'es-toolkit';
import { refuse } from '@jobwren/domain/core/refusal';
import { getDownloadName } from '@jobwren/domain/files/fileTypes';
import type { QuoteDocument } from '@jobwren/domain/quotes/document';
import { isUndecided } from '@jobwren/domain/quotes/expiry';
import { getQuoteNoun } from '@jobwren/domain/quotes/noun';
import { recordQuoteMail } from '@jobwren/domain/quotes/send';
import { formatsFor } from '@jobwren/domain/text/format';
import { say } from '@jobwren/domain/text/say';
import { createAnswerPrompt } from '../acceptance/emails';
import { loadOffer } from '../acceptance/links';
import { readStoredFile } from '../files/storage';
import type { Letter } from '../mail/letter';
import type { Services } from '../services';
import { renderQuotePdf } from './pdf';

/** Base64 adds a third, which keeps the message under the 25 MB that most mailboxes accept. */
const MAX_ATTACHMENT_MEGABYTES = 18;

export async function buildAttachments(services: Services, document: QuoteDocument) {
  const { fileName, pdf, separateFiles } = await renderQuotePdf(services, document);
  if (pdf.length + sumBy(separateFiles, file => file.size) > MAX_ATTACHMENT_MEGABYTES * 1e6) {
    refuse(413, 'quotes.attachmentsTooLarge', { limit: MAX_ATTACHMENT_MEGABYTES });
  }
  const separateAttachments = await Promise.all(
    separateFiles.map(async file => ({
      filename: getDownloadName(file),
      contentType: file.mime,
      content: await readStoredFile(services.settings, file),
    })),
  );
  return [{ filename: fileName, content: pdf }, ...separateAttachments];
}

export const quoteEmail: Letter = {
  async write({ mail, business, services }) {
    const document = await services.ledger.read(mail, records => loadOffer(records, mail.parentId));
    const { quote, paper } = document;
    const { money, date } = formatsFor(paper.parties.from);
    // A line edited after the send was queued would put a total in the email that nobody approved.
    if (quote.total !== quote.sentTotal) {
      refuse(409, 'common.totalChanged', { total: money(quote.total) });
    }
    const number = quote.number ?? '';
    const summary = compact([
      say('quotes.mail.body', { noun: getQuoteNoun(quote), number, total: money(quote.total) }),
      isUndecided(quote) &&
        quote.expiryDate &&
        say('quotes.mail.validUntil', { date: date(quote.expiryDate) }),
    ]);
    const answerPrompt = await createAnswerPrompt(services, document);
    return {
      subject: say('quotes.mail.subject', { title: paper.title, number, business: business.name }),
      paragraphs: [
        say('common.document.greeting', { name: paper.parties.to.name }),
        mail.message,
        summary.join(' '),
        answerPrompt.text,
      ],
      link: answerPrompt.link,
      attachments: await buildAttachments(services, document),
    };
  },
  recordResult: recordQuoteMail,
};
