import { compact, isEqual, range } from 'es-toolkit';
import { compareFields, findDuplicates, indexById } from './compare';

/** No work record, material, quote line or deposit is on two invoices that are not void. */
export function* checkBilledOnce({ snapshot }) {
  const [invoices, lines] = [indexById(snapshot.invoices), indexById(snapshot.lineItems)];
  const billedLines = snapshot.lineItems.filter(
    line => line.parentType === 'invoice' && invoices.get(line.parentId).status !== 'void',
  );
  // A quote's line and its copy on the job are one charge.
  const getChargeId = ({ workRecordId, sourceLineId }) => {
    const source = lines.get(sourceLineId);
    const quoteLineId = source?.parentType === 'job' ? source.sourceLineId : null;
    return workRecordId ?? quoteLineId ?? sourceLineId;
  };
  for (const id of findDuplicates(compact(billedLines.map(getChargeId)))) {
    yield `${id} is billed more than once`;
  }

  const invoiceIds = new Map(
    billedLines.map(line => [line.workRecordId ?? line.sourceLineId, line.parentId]),
  );
  const jobLines = snapshot.lineItems.filter(line => line.parentType === 'job');
  for (const row of [...snapshot.workRecords, ...jobLines]) {
    yield* compareFields('billable record', row, { invoiceId: invoiceIds.get(row.id) ?? null });
  }
}

export function* checkOrderedOnce({ snapshot }) {
  const orderedLines = snapshot.purchaseOrders.flatMap(order =>
    order.lineIds.map(lineId => [lineId, order.id]),
  );
  for (const id of findDuplicates(orderedLines.map(([lineId]) => lineId))) {
    yield `line ${id} is on more than one purchase order`;
  }
  const orderIds = new Map(orderedLines);
  for (const line of snapshot.lineItems) {
    yield* compareFields('line', line, {
      ordered: orderIds.has(line.id),
      purchaseOrderId: orderIds.get(line.id) ?? null,
    });
  }
}

export function* checkConvertedOnce({ snapshot }) {
  for (const id of findDuplicates(compact(snapshot.jobs.map(job => job.quoteId)))) {
    yield `quote ${id} has more than one job`;
  }
  const jobLines = snapshot.lineItems.filter(line => line.parentType === 'job');
  for (const id of findDuplicates(compact(jobLines.map(line => line.sourceLineId)))) {
    yield `quote line ${id} was copied to a job more than once`;
  }
  for (const variation of snapshot.quotes.filter(quote => quote.variationOfJobId)) {
    const isAccepted = ['accepted', 'converted'].includes(variation.status);
    yield* compareFields('variation', variation, {
      jobId: isAccepted ? variation.variationOfJobId : null,
    });
  }
}

/** Invoices and credit notes are numbered without gaps, and no document shares a number. */
export function* checkDocumentNumbers({ snapshot }) {
  const [business] = snapshot.business;
  const issued = snapshot.invoices.filter(invoice => invoice.status !== 'draft');
  const listNumbers = (prefix, nextNumber) =>
    range(1, nextNumber).map(number => prefix + String(number).padStart(4, '0'));
  const numbers = issued.map(invoice => invoice.number).sort();
  const expected = [
    ...listNumbers('CN-', business.nextCreditNumber),
    ...listNumbers('INV-', business.nextInvoiceNumber),
  ];
  if (!isEqual(numbers, expected)) {
    yield `the issued numbers are ${numbers}, expected ${expected}`;
  }

  const documents = [...snapshot.quotes, ...snapshot.jobs, ...snapshot.purchaseOrders];
  for (const number of findDuplicates(documents.map(document => document.number))) {
    yield `more than one document has the number ${number}`;
  }
}
