import { groupBy, partition, sumBy } from 'es-toolkit';
import { formatCents, getTaxCents, multiplyToCents, toCents } from './arithmetic';
import { compareFields } from './compare';

const sumField = (rows, field) => sumBy(rows, row => toCents(row[field]));
const isIssued = invoice => !['draft', 'void'].includes(invoice.status);

/** Tax is rounded once for each rate. A deposit, a deduction or a credit carries its own. */
function calculateTotals(lines, documentRate, priceField) {
  const sumNet = group => sumBy(group, line => multiplyToCents(line.qty, line[priceField]));
  const [fixedLines, ratedLines] = partition(lines, line => !!line.fixedTax);
  const linesByRate = groupBy(ratedLines, line => Number(line.taxRate ?? documentRate));
  const subtotal = sumNet(lines);
  const tax =
    sumField(fixedLines, 'fixedTax') +
    sumBy(Object.entries(linesByRate), ([rate, group]) => getTaxCents(sumNet(group), rate));
  return {
    subtotal: formatCents(subtotal),
    tax: formatCents(tax),
    total: formatCents(subtotal + tax),
  };
}

export function* checkDocumentTotals({ snapshot }) {
  for (const line of snapshot.lineItems) {
    yield* compareFields('line', line, {
      amount: formatCents(multiplyToCents(line.qty, line.sell)),
    });
  }
  const linesByParent = groupBy(snapshot.lineItems, line => line.parentId);
  for (const document of [...snapshot.quotes, ...snapshot.invoices]) {
    const lines = linesByParent[document.id] ?? [];
    yield* compareFields('document', document, calculateTotals(lines, document.taxRate, 'sell'));
  }
  for (const order of snapshot.purchaseOrders) {
    yield* compareFields('order', order, calculateTotals(order.lines, order.taxRate, 'cost'));
  }
}

export function* checkInvoiceBalances({ snapshot }) {
  const issued = snapshot.invoices.filter(isIssued);
  for (const invoice of snapshot.invoices) {
    const payments = snapshot.payments.filter(payment => payment.invoiceId === invoice.id);
    const creditNotes = issued.filter(note => note.creditedInvoiceId === invoice.id);
    yield* compareFields('invoice', invoice, {
      amountPaid: formatCents(sumField(payments, 'amount')),
      amountCredited: formatCents(-sumField(creditNotes, 'total')),
    });
  }
  for (const job of snapshot.jobs) {
    const invoices = issued.filter(invoice => invoice.jobId === job.id);
    const payments = snapshot.payments.filter(payment => payment.jobId === job.id);
    yield* compareFields('job', job, {
      billed: formatCents(sumField(invoices, 'subtotal')),
      owing: formatCents(sumField(invoices, 'total') - sumField(payments, 'amount')),
    });
  }
}

export function* checkLeadValues({ snapshot }) {
  for (const lead of snapshot.leads) {
    const quotes = snapshot.quotes.filter(
      quote => quote.leadId === lead.id && quote.status !== 'declined',
    );
    const cents = quotes.length > 0 ? sumField(quotes, 'total') : toCents(lead.manualValue ?? '0');
    yield* compareFields('lead', lead, { value: formatCents(cents) });
  }
}
