import { compact } from 'es-toolkit';
import { refuse } from '@jobwren/domain/core/refusal';
import { recordInvoiceFollowUp, recordQuoteFollowUp } from '@jobwren/domain/followUps/followUps';
import { loadInvoiceContent } from '@jobwren/domain/invoices/content';
import { renderInvoice } from '@jobwren/domain/invoices/document';
import { balanceOf, getInvoiceName } from '@jobwren/domain/invoices/status';
import { getQuoteNoun } from '@jobwren/domain/quotes/noun';
import { formatsFor } from '@jobwren/domain/text/format';
import { say } from '@jobwren/domain/text/say';
import { createAnswerPrompt } from '../acceptance/emails';
import { loadOffer } from '../acceptance/links';
import type { Letter } from '../mail/letter';
import { buildAttachments } from '../quotes/email';

// With exponential backoff, 8 attempts span about 30 minutes, so none is made late at night.
const MAX_ATTEMPTS = 8;

export const quoteFollowUpEmail: Letter = {
  async write({ mail, business, services }) {
    const offer = await services.ledger.read(mail, records => loadOffer(records, mail.parentId));
    const { quote, paper } = offer;
    if (offer.fingerprint !== quote.sentFingerprint) {
      refuse(409, 'followUps.quote.changed');
    }
    const { money, date } = formatsFor(paper.parties.from);
    const number = quote.number ?? '';
    const noun = getQuoteNoun(quote);
    const sentDate = date(quote.sentAt ?? quote.createdAt);
    const summary = compact([
      say('followUps.quote.body', { noun, number, total: money(quote.total), date: sentDate }),
      quote.expiryDate && say('quotes.mail.validUntil', { date: date(quote.expiryDate) }),
    ]);
    const answerPrompt = await createAnswerPrompt(services, offer);
    return {
      subject: say('followUps.quote.subject', { noun, number, business: business.name }),
      paragraphs: [
        say('common.document.greeting', { name: paper.parties.to.name }),
        summary.join(' '),
        answerPrompt.text,
      ],
      link: answerPrompt.link,
      attachments: await buildAttachments(services, offer),
    };
  },
  recordResult: recordQuoteFollowUp,
  attempts: MAX_ATTEMPTS,
};

export const invoiceFollowUpEmail: Letter = {
  async write({ mail, business, records, services }) {
    const invoice = await services.ledger.read(mail, snapshot =>
      loadInvoiceContent(snapshot, mail.parentId),
    );
    const { fileName, html } = await renderInvoice(records, invoice);
    const { from, to } = invoice.parties;
    const { money, date } = formatsFor(from);
    const name = getInvoiceName(invoice);
    return {
      subject: say('followUps.invoice.subject', { name, business: business.name }),
      paragraphs: [
        say('common.document.greeting', { name: to.name }),
        say('followUps.invoice.body', {
          number: invoice.number ?? '',
          due: invoice.dueDate ? date(invoice.dueDate) : '',
          balance: money(balanceOf(invoice)),
        }),
        from.bankDetails && say('followUps.invoice.howToPay', { bankDetails: from.bankDetails }),
        say('followUps.invoice.closing'),
      ],
      attachments: [{ filename: fileName, content: await services.printer.print(html) }],
    };
  },
  recordResult: recordInvoiceFollowUp,
  attempts: MAX_ATTEMPTS,
};
