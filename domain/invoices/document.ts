import { compact, groupBy } from 'es-toolkit';
import { refuse } from '../core/refusal';
import { printable, sumsOf, type PaperLine, type Printable } from '../documents/paper';
import { partiesOf } from '../documents/parties';
import { cents, exact, sum } from '../money/decimal';
import { nameOf } from '../operations/context';
import type { Row } from '../records/collections';
import { inOrder } from '../records/order';
import type { Source } from '../records/source';
import { formatsFor } from '../text/format';
import { say } from '../text/say';
import { balanceOf } from './billing';

/** One line for each kind of charge and rate of tax. */
function summarise(lines: Row<'lineItems'>[]): PaperLine[] {
  const groups = Object.values(groupBy(lines, line => `${line.kind} ${line.taxRate}`));
  return groups.flatMap(([first, ...rest]) => {
    if (!first) {
      return [];
    }
    const amount = cents(sum([first, ...rest].map(line => line.amount)));
    return {
      description: say(`invoices.kinds.${first.kind}`),
      qty: '1',
      unit: '',
      sell: amount,
      amount,
      taxRate: first.taxRate,
    };
  });
}

export async function invoiceDocument(records: Source, id: string): Promise<Printable> {
  const invoice = await records.get('invoices', id);
  const business = invoice && (await records.get('business', invoice.businessId));
  const client = invoice && (await records.get('clients', invoice.clientId));
  if (!business || !client) {
    refuse(404, 'common.notFound', nameOf('invoices'));
  }
  const job = await records.get('jobs', invoice.jobId);
  const lines = inOrder(await records.list('lineItems', { parentId: id }));
  const parties = invoice.parties ?? partiesOf(business, client);
  const { money, date } = formatsFor(parties.from);
  const registered = parties.from.taxNumber !== '' || !exact(invoice.tax).isZero();

  return printable({
    title: say(registered ? 'invoices.taxInvoice' : 'invoices.plainInvoice'),
    number: invoice.number,
    parties,
    recipientLabel: say('invoices.billTo'),
    facts: [
      { label: say('invoices.issued'), value: invoice.issueDate && date(invoice.issueDate) },
      { label: say('invoices.supplied'), value: invoice.supplyDate && date(invoice.supplyDate) },
      { label: say('invoices.due'), value: invoice.dueDate && date(invoice.dueDate) },
      { label: say('invoices.job'), value: compact([job?.number, job?.title]).join(' ') },
      { label: say('invoices.reference'), value: invoice.reference },
    ],
    lines: invoice.layout === 'summary' ? summarise(lines) : lines,
    taxRate: invoice.taxRate,
    sums: [
      ...sumsOf(invoice, lines, parties.from),
      { label: say('invoices.paid'), value: money(invoice.amountPaid) },
      { label: say('invoices.balance'), value: money(balanceOf(invoice)), strong: true },
    ],
    closing: [
      { label: say('invoices.howToPay'), value: parties.from.bankDetails },
      { label: say('invoices.notes'), value: invoice.notes },
    ],
  });
}
