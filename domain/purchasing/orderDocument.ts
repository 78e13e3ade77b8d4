import { refuse } from '../core/refusal';
import { getLogo } from '../documents/logo';
import { printable, sumsOf, type Printable } from '../documents/paper';
import { nameOf } from '../operations/context';
import type { Row } from '../records/collections';
import type { Source } from '../records/source';
import { formatsFor } from '../text/format';
import { say } from '../text/say';

/** The unit price that a supplier sees is the line's cost. */
export const getOrderPaperLines = (order: Row<'purchaseOrders'>) =>
  order.lines.map(({ cost, ...line }) => ({ ...line, sell: cost }));

export async function buildOrderDocument(records: Source, id: string): Promise<Printable> {
  const order = await records.get('purchaseOrders', id);
  if (!order?.parties) {
    refuse(404, 'common.notFound', nameOf('purchaseOrders'));
  }
  const { parties, issueDate, requiredDate } = order;
  const job = await records.get('jobs', order.jobId);
  const supplier = await records.get('suppliers', order.supplierId);
  const { date } = formatsFor(parties.from);
  const lines = getOrderPaperLines(order);

  return printable({
    title: say('purchasing.document.title'),
    number: order.number,
    logo: await getLogo(records),
    parties,
    recipientLabel: say('purchasing.document.supplier'),
    addresses: [
      {
        label: say('purchasing.document.deliverTo'),
        value: order.deliveryAddress || say('purchasing.document.pickUp'),
      },
    ],
    facts: [
      { label: say('purchasing.document.date'), value: issueDate && date(issueDate) },
      { label: say('purchasing.document.requiredDate'), value: requiredDate && date(requiredDate) },
      { label: say('purchasing.document.job'), value: job?.number ?? null },
      { label: say('purchasing.document.account'), value: supplier?.accountNumber ?? null },
    ],
    lines,
    showCodes: lines.some(line => line.code),
    taxRate: order.taxRate,
    sums: sumsOf(order, lines, parties.from),
    closing: [
      { label: say('purchasing.document.notes'), value: order.notes },
      {
        label: say('purchasing.document.invoicing'),
        value: say('purchasing.document.invoicingText'),
      },
    ],
  });
}
