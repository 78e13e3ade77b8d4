import { invoiceDocument } from '@jobwren/domain/invoices/document';
import { recordInvoiceMail } from '@jobwren/domain/invoices/issue';
import { formatsFor } from '@jobwren/domain/text/format';
import { say } from '@jobwren/domain/text/say';
import { needed, type Letter } from '../mail/letter';

export const invoiceLetter: Letter = {
  async write({ mail, business, services }) {
    const { invoice, document } = await services.ledger.read(mail, async records => ({
      invoice: await needed(records, 'invoices', mail.parentId),
      document: await invoiceDocument(records, mail.parentId),
    }));
    const { money, date } = formatsFor(invoice.parties?.from ?? business);
    const values = {
      business: business.name,
      name: invoice.parties?.to.name ?? '',
      number: invoice.number ?? '',
      total: money(invoice.total),
      due: invoice.dueDate ? date(invoice.dueDate) : '',
    };
    return {
      subject: say('invoices.mailSubject', values),
      paragraphs: [
        say('common.document.greeting', values),
        mail.message,
        say('invoices.mailBody', values),
      ],
      attachments: [
        { filename: document.fileName, content: await services.printer.print(document.html) },
      ],
    };
  },
  recordResult: recordInvoiceMail,
};
