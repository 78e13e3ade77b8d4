import { compact, groupBy } from 'es-toolkit';
import { refuse } from '../core/refusal';
import { getLogo } from '../documents/logo';
import { printable, sumsOf, type PaperLine, type Printable } from '../documents/paper';
import { cents, exact, sum } from '../money/decimal';
import { nameOf } from '../operations/context';
import type { Source } from '../records/source';
import { formatsFor, type Formats } from '../text/format';
import { say } from '../text/say';
import { loadInvoiceContent } from './content';
import type { InvoiceContent } from './records';
import { balanceOf, type Payable } from './status';

/** One line for each kind of charge and tax rate. Deposits and their deductions stay as they are. */
function summarizeLines({ lines, taxRate }: InvoiceContent): PaperLine[] {
  const labelled = lines.map(line => ({
    amount: line.amount,
    taxRate: line.taxRate ?? taxRate,
    description:
      line.quotePart === 'instalment' || line.quotePart === 'deduction'
        ? line.description
        : say(`invoices.kinds.${line.kind}`),
  }));
  const groups = groupBy(labelled, line => `${line.description} ${line.taxRate}`);
  return Object.values(groups).flatMap(group => {
    const amount = cents(sum(group.map(line => line.amount)));
    return group[0] ? { ...group[0], qty: '1', unit: '', sell: amount, amount } : [];
  });
}

function getTitle({ type, tax, parties }: InvoiceContent): string {
  if (type === 'credit') {
    return say('invoices.types.credit');
  }
  const isRegistered = parties.from.taxNumber !== '' || !exact(tax).isZero();
  return say(isRegistered ? 'invoices.taxInvoice' : 'invoices.types.standard');
}

/** The rows that follow the total, on the screen and in the PDF: credits, payments and balance. */
export function getBalanceRows(invoice: Payable, { money }: Formats) {
  if (invoice.type === 'credit' || invoice.status === 'void') {
    return [];
  }
  const balance = exact(balanceOf(invoice));
  const isRefund = balance.lt(0) && exact(invoice.amountPaid).gt(0);
  const hasCredit = !exact(invoice.amountCredited).isZero();
  return [
    { label: say('invoices.credited'), value: hasCredit ? money(invoice.amountCredited) : null },
    { label: say('invoices.paid'), value: money(invoice.amountPaid) },
    {
      label: say(isRefund ? 'invoices.refundDue' : 'invoices.balance'),
      value: money(cents(isRefund ? balance.abs() : balance)),
      strong: true,
    },
  ];
}

export async function renderInvoice(records: Source, invoice: InvoiceContent): Promise<Printable> {
  const { parties, status, type, revision } = invoice;
  const formats = formatsFor(parties.from);
  const formatDate = (date: string | null) => date && formats.date(date);
  const isCredit = type === 'credit';
  const isClosed = status === 'paid' || status === 'void';

  return printable({
    title: getTitle(invoice),
    number: invoice.number,
    logo: await getLogo(records),
    badge:
      isClosed && exact(invoice.amountCredited).isZero()
        ? say(`invoices.statuses.${status}`)
        : null,
    parties,
    recipientLabel: say(isCredit ? 'invoices.creditTo' : 'invoices.billTo'),
    addresses: [
      {
        label: say('invoices.site'),
        value: invoice.siteAddress === parties.to.address ? null : invoice.siteAddress,
      },
    ],
    facts: [
      { label: say('invoices.issued'), value: formatDate(invoice.issueDate) },
      { label: say('invoices.supplied'), value: formatDate(invoice.supplyDate) },
      { label: say('invoices.due'), value: formatDate(invoice.dueDate) },
      { label: say('invoices.creditedInvoice'), value: invoice.creditedNumber },
      { label: say('invoices.job'), value: invoice.jobNumber },
      { label: say('invoices.reference'), value: invoice.reference },
      {
        label: say('invoices.revision'),
        value: revision > 1 ? say('invoices.revisionNote', { revision }) : null,
      },
    ],
    subject: compact([
      type !== 'standard' && !isCredit && say(`invoices.types.${type}`),
      invoice.jobTitle,
    ]).join(': '),
    lines: invoice.layout === 'summary' && !isCredit ? summarizeLines(invoice) : invoice.lines,
    taxRate: invoice.taxRate,
    sums: [...sumsOf(invoice, invoice.lines, parties.from), ...getBalanceRows(invoice, formats)],
    closing: [
      {
        label: say('invoices.howToPay'),
        value: isCredit || isClosed ? null : parties.from.bankDetails,
      },
      { label: say('invoices.notes'), value: invoice.notes },
    ],
  });
}

export async function invoiceDocument(records: Source, id: string): Promise<Printable> {
  return renderInvoice(records, await loadInvoiceContent(records, id));
}

/** Renders the invoice as it was when the copy `id` was emailed or handed over. */
export async function renderInvoiceCopy(records: Source, id: string): Promise<Printable> {
  const copy = await records.get('invoiceCopies', id);
  return copy
    ? renderInvoice(records, copy.content)
    : refuse(404, 'common.notFound', nameOf('invoiceCopies'));
}
