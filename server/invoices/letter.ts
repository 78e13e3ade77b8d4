import { compact } from 'es-toolkit';
import { recordInvoiceMail } from '@jobwren/domain/invoices/delivery';
import { renderInvoice } from '@jobwren/domain/invoices/document';
import type { InvoiceContent } from '@jobwren/domain/invoices/records';
import { balanceOf, getInvoiceName, hasPaymentOrCredit } from '@jobwren/domain/invoices/status';
import { cents, exact } from '@jobwren/domain/money/decimal';
import { formatsFor } from '@jobwren/domain/text/format';
import { say } from '@jobwren/domain/text/say';
import { dayOf } from '@jobwren/domain/time/zone';
import { needed, type Letter } from '../mail/letter';
import { printProof } from '../proof/pdf';

function describeBalance(invoice: InvoiceContent, today: string): string {
  if (!invoice.dueDate) {
    return '';
  }
  const balance = balanceOf(invoice);
  if (exact(balance).lte(0)) {
    return say('invoices.mailSettled');
  }
  const { money, date } = formatsFor(invoice.parties.from);
  const values = { balance: money(balance), due: date(invoice.dueDate) };
  if (invoice.dueDate < today) {
    return say('invoices.mailOverdue', values);
  }
  return say(hasPaymentOrCredit(invoice) ? 'invoices.mailBalanceDue' : 'invoices.mailDue', values);
}

/** Emails the copy that was saved with the mail, so the client gets the figures that the sender saw. */
export const invoiceLetter: Letter = {
  async write({ mail, business, records, services }) {
    const { content: invoice, jobId } = await needed(records, 'invoiceCopies', mail.id);
    const document = await renderInvoice(records, invoice);
    const proof = mail.attachProof && (await printProof(services, business.id, jobId));
    const name = getInvoiceName(invoice);
    const total = formatsFor(invoice.parties.from).money(cents(exact(invoice.total).abs()));
    return {
      subject: say('invoices.mailSubject', { name, business: business.name }),
      paragraphs: [
        say('common.document.greeting', { name: invoice.parties.to.name }),
        mail.message,
        compact([
          say('invoices.mailAttached', { name, total }),
          describeBalance(invoice, dayOf(mail.createdAt, business.timeZone)),
          invoice.revision > 1 && say('invoices.mailRevised'),
          proof && say('proof.mailAttached'),
        ]).join(' '),
      ],
      attachments: compact([
        { filename: document.fileName, content: await services.printer.print(document.html) },
        proof && { filename: proof.fileName, content: proof.pdf },
      ]),
    };
  },
  recordResult: recordInvoiceMail,
};
