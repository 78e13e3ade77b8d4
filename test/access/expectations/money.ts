import { createDocument } from '../../support/files';
import { PRICE_HEADER } from '../../support/purchasing';
import { allowAdmin, allowOffice, allowStaff, expectReads, withId } from './expectation';

const priceList = createDocument('prices.csv', 'text/csv', `${PRICE_HEADER}\nN1,New,m,2`);

// Covers both the fixture's fixed working day and the documents that it issues today.
const withDecade = () => ({ from: '2026-01-01', to: '2035-12-31' });

const expectReport = (name, allow) => ({
  [`GET /reports/${name}`]: allow(withDecade),
  [`GET /reports/${name}.csv`]: allow(withDecade),
});

function expectExport(kind, recordName) {
  const withIds = fixture => ({ ids: [fixture[recordName].id] });
  return {
    [`GET /exports/${kind}`]: allowOffice(withDecade, { foreignIdStatus: 404 }),
    [`GET /exports/${kind}.csv`]: allowOffice(withDecade, { foreignIdStatus: 404 }),
    [`POST /exports/${kind}.csv`]: allowOffice(withIds, { foreignIdStatus: 409 }),
    [`POST /exports/${kind}/marks`]: allowOffice(withIds, { foreignIdStatus: 'ok' }),
  };
}

export const moneyExpectations = {
  ...expectReads('/suppliers', allowStaff, 'supplier'),
  'POST /suppliers': allowOffice(() => ({ name: 'New' })),
  'PATCH /suppliers/:id': allowOffice(withId('supplier', { name: 'Edited' })),
  'DELETE /suppliers/:id': allowOffice(withId('unusedSupplier')),
  'POST /suppliers/:id/price-list/upload': allowOffice(withId('supplier', { file: priceList })),
  'POST /suppliers/:id/price-list': allowOffice(withId('supplier', { file: priceList }), {
    exclusiveFields: ['file', 'uploadId'],
  }),
  'GET /price-items': allowStaff(() => ({ q: 'cable' })),
  'GET /price-items/:id': allowStaff(withId('priceItem')),
  'GET /price-editions/:id': allowStaff(({ editionId }) => ({ id: editionId })),

  ...expectReads('/purchase-orders', allowOffice, 'failedOrder'),
  'GET /purchase-orders/:id/pdf': allowOffice(withId('failedOrder')),
  'POST /jobs/:id/order': allowOffice(withId('job')),
  'POST /quotes/:id/order': allowOffice(withId('convertedQuote')),
  'POST /purchase-orders/:id/send': allowOffice(withId('failedOrder')),
  'POST /purchase-orders/:id/mark-sent': allowOffice(withId('failedOrder')),
  'DELETE /purchase-orders/:id': allowOffice(withId('failedOrder')),

  ...expectReads('/invoices', allowOffice, 'invoice'),
  ...expectReads('/invoice-copies', allowOffice, 'invoiceCopy'),
  'GET /invoices/:id/pdf': allowOffice(withId('invoice')),
  'GET /invoice-copies/:id/pdf': allowOffice(withId('invoiceCopy')),
  'POST /invoices': allowOffice(({ job, ownRecords }) => ({
    jobId: job.id,
    workRecordIds: [ownRecords.field.workRecord.id],
  })),
  'PATCH /invoices/:id': allowOffice(withId('draftInvoice', { notes: 'Edited' })),
  'DELETE /invoices/:id': allowOffice(withId('draftInvoice')),
  'POST /invoices/:id/issue': allowOffice(withId('draftInvoice')),
  'POST /invoices/:id/send': allowOffice(withId('draftInvoice')),
  'POST /invoices/:id/hand-over': allowOffice(withId('draftInvoice')),
  'POST /invoices/:id/void': allowOffice(withId('invoice')),
  'POST /invoices/:id/pay': allowOffice(withId('invoice')),
  'POST /credit-notes': allowOffice(({ invoice }) => ({
    invoiceId: invoice.id,
    amount: '10',
    reason: 'New',
  })),

  ...expectReads('/payments', allowOffice, 'payment'),
  'POST /payments': allowOffice(({ invoice }) => ({ invoiceId: invoice.id, amount: '10' })),
  'PATCH /payments/:id': allowOffice(withId('payment', { amount: '10' })),
  'DELETE /payments/:id': allowOffice(withId('payment')),

  ...expectReads('/write-offs', allowOffice, 'writeOff'),
  'POST /write-offs': allowOffice(({ job, line }) => ({ jobId: job.id, itemIds: [line.id] })),
  'DELETE /write-offs/:id': allowOffice(withId('writeOff')),

  ...expectExport('invoices', 'invoice'),
  ...expectExport('quotes', 'acceptedQuote'),
  'GET /exports/settings/:format': allowOffice(() => ({ format: 'xero' })),
  'PATCH /exports/settings/:format': allowOffice(() => ({ format: 'xero', accountCode: '201' })),

  ...expectReport('profit-and-loss', allowAdmin),
  ...expectReport('leads', allowOffice),
  ...expectReport('pipeline', allowOffice),
  ...expectReport('quote-vs-actual', allowOffice),
  ...expectReport('clients', allowOffice),
  ...expectReport('staff', allowOffice),
  ...expectReport('time-clock', allowOffice),
  ...expectReport('staff-jobs', allowOffice),
};
