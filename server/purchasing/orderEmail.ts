import { recordOrderMail } from '@jobwren/domain/purchasing/orderDelivery';
import { buildOrderDocument } from '@jobwren/domain/purchasing/orderDocument';
import { formatsFor } from '@jobwren/domain/text/format';
import { say } from '@jobwren/domain/text/say';
import { needed, type Letter } from '../mail/letter';

export const purchaseOrderEmail: Letter = {
  async write({ mail, business, records, services }) {
    const order = await needed(records, 'purchaseOrders', mail.parentId);
    const job = await needed(records, 'jobs', order.jobId);
    const document = await buildOrderDocument(records, order.id);
    const values = {
      business: business.name,
      name: order.parties?.to.name ?? '',
      number: order.number ?? '',
      job: job.number ?? '',
      address: order.deliveryAddress,
      date: order.requiredDate ? formatsFor(business).date(order.requiredDate) : '',
    };
    return {
      subject: say('purchasing.mail.subject', values),
      paragraphs: [
        say('common.document.greeting', values),
        say('purchasing.mail.body', values),
        say(values.address ? 'purchasing.mail.deliverTo' : 'purchasing.mail.pickUp', values),
        values.date && say('purchasing.mail.requiredDate', values),
        order.notes,
      ],
      attachments: [
        { filename: document.fileName, content: await services.printer.print(document.html) },
      ],
    };
  },
  recordResult: recordOrderMail,
};
