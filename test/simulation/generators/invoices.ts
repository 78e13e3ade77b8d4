import { generateId, generateIdAndTotal } from './inputSource';

const isDraft = invoice => invoice.status === 'draft';
const isActive = invoice => invoice.status !== 'void';
const isPayable = invoice =>
  invoice.type !== 'credit' && ['issued', 'sent'].includes(invoice.status);

function generateActualsInvoice({ pickRow, pickSubset, listRows }) {
  const { id, jobId } = pickRow('workRecords', record => !record.invoiceId);
  const lines = listRows(
    'lineItems',
    line => line.parentId === jobId && !line.invoiceId && !line.needsPrice,
  );
  return { jobId, workRecordIds: [id], lineIds: pickSubset(lines).map(line => line.id) };
}

function generateMaterialInvoice({ pickRow }) {
  const { id, jobId } = pickRow('lineItems', line => line.parentType === 'job' && !line.invoiceId);
  return { jobId, lineIds: [id] };
}

function generateQuoteInvoice({ pickRow, pickOne }) {
  const { id, jobId } = pickRow('quotes', quote => quote.jobId);
  return { jobId, quoteIds: [id], percent: pickOne([null, '10', '33.33']) };
}

export const invoiceGenerators = {
  'POST /invoices': source => {
    const generateItems = source.pickOne([
      generateActualsInvoice,
      generateMaterialInvoice,
      generateQuoteInvoice,
    ]);
    return {
      ...generateItems(source),
      deductInstalments: source.random.nextBoolean(0.2),
      allowQuoteAndActuals: true,
    };
  },
  'PATCH /invoices/:id': ({ pickId, pickFields, nextLabel, nextTaxRate }) => ({
    id: pickId('invoices', isActive),
    ...pickFields({ reference: nextLabel(), notes: nextLabel(), taxRate: nextTaxRate() }),
  }),
  'DELETE /invoices/:id': generateId('invoices', isDraft),
  'POST /invoices/:id/issue': generateIdAndTotal('invoices', isDraft),
  'POST /invoices/:id/send': source => ({
    ...generateIdAndTotal('invoices', isActive)(source),
    to: source.nextEmail(),
    attachProof: source.random.nextBoolean(0.2),
  }),
  'POST /invoices/:id/hand-over': generateIdAndTotal('invoices', isActive),
  'POST /invoices/:id/void': generateId('invoices', invoice =>
    ['issued', 'sent'].includes(invoice.status),
  ),
  'POST /invoices/:id/pay': generateIdAndTotal(
    'invoices',
    invoice => isDraft(invoice) || isPayable(invoice),
  ),

  'POST /payments': ({ pickId, nextDecimal, nextLabel }) => ({
    invoiceId: pickId('invoices', isPayable),
    amount: nextDecimal(80),
    note: nextLabel(),
  }),
  'PATCH /payments/:id': ({ pickId, pickFields, nextDecimal, nextLabel }) => ({
    id: pickId('payments'),
    ...pickFields({ amount: nextDecimal(80), note: nextLabel() }),
  }),
  'DELETE /payments/:id': generateId('payments'),
  'POST /credit-notes': ({ pickId, nextDecimal, nextLabel }) => ({
    invoiceId: pickId('invoices', invoice => isPayable(invoice) || invoice.status === 'paid'),
    amount: nextDecimal(50),
    reason: nextLabel(),
  }),

  'POST /write-offs': ({ pickRow }) => {
    const { id, jobId } = pickRow('workRecords', record => !record.invoiceId);
    return { jobId, itemIds: [id] };
  },
  'DELETE /write-offs/:id': generateId('writeOffs'),
};
