import { describe, expect, test } from 'vitest';
import { hire, openJob, refusalOf, signUp } from '../support/firm';
import { createDraft, createIssuedInvoice, createQuotedJob, parseCsv } from '../support/invoices';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();

/** Issues one invoice, by default of 110.00 with tax. */
async function setUpInvoice({ lines = [{ sell: '100' }], business, client } = {}) {
  const admin = await signUp(server, business);
  const { job } = await openJob(admin, [], client);
  const input = { jobId: job.id, dueDate: '2027-04-30' };
  const invoice = await createIssuedInvoice(admin, input, lines);
  const fetchCsv = async (query = '') =>
    (await admin.send('GET', `/exports/invoices.csv?${query}`)).text();
  return {
    admin,
    input,
    invoice,
    fetchCsv,
    fetchRows: async query => parseCsv(await fetchCsv(query)),
    markExported: () => admin.post('/exports/invoices/marks', { ids: [invoice.id] }),
    addCredit: () =>
      admin.post('/credit-notes', { invoiceId: invoice.id, amount: '22', reason: 'Goodwill' }),
  };
}

describe('layouts', () => {
  test.each([
    [
      'xero',
      '*ContactName,EmailAddress,POAddressLine1,POAddressLine2,POAddressLine3,POAddressLine4,POCity,PORegion,POPostalCode,POCountry,*InvoiceNumber,Reference,*InvoiceDate,*DueDate,Total,InventoryItemCode,*Description,*Quantity,*UnitAmount,Discount,*AccountCode,*TaxType,TaxAmount,TrackingName1,TrackingOption1,TrackingName2,TrackingOption2,Currency,BrandingTheme',
    ],
    [
      'quickbooks',
      '*InvoiceNo,*Customer,*InvoiceDate,*DueDate,Terms,Location,Memo,Item(Product/Service),ItemDescription,ItemQuantity,ItemRate,*ItemAmount,*ItemTaxCode,ItemTaxAmount',
    ],
    [
      'myob',
      'Co./Last Name,First Name,Invoice No.,Date,Customer PO,Description,Account No.,Amount,Tax Code,Tax Amount',
    ],
  ])('the %s file has that package’s header', async (format, expected) => {
    const { fetchCsv } = await setUpInvoice();
    expect((await fetchCsv(`format=${format}`)).split('\r\n')[0]).toBe(expected);
  });

  test.each(['xero', 'quickbooks'])('the %s file fills every required column', async format => {
    const { fetchRows } = await setUpInvoice();
    const [row] = await fetchRows(`format=${format}`);
    expect(Object.keys(row).filter(header => header.startsWith('*') && !row[header])).toEqual([]);
  });

  test.each([
    ['plain', 'Line tax'],
    ['xero', 'TaxAmount'],
    ['quickbooks', 'ItemTaxAmount'],
    ['myob', 'Tax Amount'],
  ])(
    'in the %s file, 25.06, 25.61 and 25.63 at 15 percent have 11.45 tax',
    async (format, column) => {
      const lines = ['25.06', '25.61', '25.63'].map(sell => ({ sell }));
      const { fetchRows } = await setUpInvoice({ lines, business: { taxRate: '15' } });
      const rows = await fetchRows(`format=${format}`);
      expect(rows.map(row => row[column])).toEqual(['3.76', '3.84', '3.85']);
    },
  );

  test.each([
    ['=1+1', "'=1+1"],
    ['<b>x</b>', '<b>x</b>'],
    ['Ngā "Kōwhai",\n李明', 'Ngā "Kōwhai",\n李明'],
  ])('the client name %j stays text in one cell', async (name, expected) => {
    const { fetchRows } = await setUpInvoice({ client: { name } });
    expect(await fetchRows()).toMatchObject([{ Client: expected }]);
  });

  test('a credit note’s amounts stay negative numbers', async () => {
    const { addCredit, fetchRows } = await setUpInvoice();
    expect(await fetchRows(`format=xero&id=${(await addCredit()).id}`)).toMatchObject([
      { '*InvoiceNumber': 'CN-0001', '*UnitAmount': '-20.00', TaxAmount: '-2.00' },
    ]);
  });

  test('the account code, tax names and date order follow the settings', async () => {
    const lines = [{ sell: '100' }, { sell: '5', taxRate: '0' }];
    const { admin, fetchRows } = await setUpInvoice({ lines });
    await admin.patch('/exports/settings/xero', {
      accountCode: '0260',
      dateOrder: 'mdy',
      taxNames: [{ rate: '0', name: 'BAS Excluded' }],
    });
    expect(await fetchRows('format=xero')).toMatchObject([
      { '*AccountCode': '0260', '*DueDate': '04/30/2027', '*TaxType': 'GST on Income' },
      { '*TaxType': 'BAS Excluded' },
    ]);
  });

  test('a quote is exported without its cost', async () => {
    const admin = await signUp(server);
    await createQuotedJob(admin, [{ description: 'Switchboard', cost: '61.23', sell: '100' }]);
    const csv = await (await admin.send('GET', '/exports/quotes.csv')).text();
    expect(parseCsv(csv)).toMatchObject([
      { Number: 'Q-0001', Client: 'Casey Client', Total: '110.00' },
    ]);
    expect(csv).not.toContain('61.23');
  });
});

describe('selection', () => {
  test('drafts and void invoices are left out', async () => {
    const { admin, input, fetchRows } = await setUpInvoice();
    await createDraft(admin, input, [{ sell: '1' }]);
    await admin.post(
      `/invoices/${(await createIssuedInvoice(admin, input, [{ sell: '2' }])).id}/void`,
    );
    expect(await fetchRows()).toMatchObject([{ Number: 'INV-0001' }]);
  });

  test('a date range includes both of its ends', async () => {
    const { invoice, fetchRows } = await setUpInvoice();
    expect(await fetchRows(`from=${invoice.issueDate}&to=${invoice.issueDate}`)).toHaveLength(1);
    expect(await fetchRows('to=2020-01-01')).toHaveLength(0);
  });

  test('an export of several files is served only by part', async () => {
    const { admin, input, fetchRows } = await setUpInvoice();
    for (let count = 0; count < 100; count++) {
      await createIssuedInvoice(admin, input, [{ sell: '1' }]);
    }
    expect(await refusalOf(admin.get('/exports/invoices.csv?format=quickbooks'))).toMatchObject({
      code: 'invoices.export.needsPart',
    });
    expect(await fetchRows('format=quickbooks&part=2')).toMatchObject([
      { '*InvoiceNo': 'INV-0101' },
    ]);
  });

  test('a listed file is refused once one of its invoices is void', async () => {
    const { admin, invoice } = await setUpInvoice();
    await admin.post(`/invoices/${invoice.id}/void`);
    expect(
      await refusalOf(admin.post('/exports/invoices.csv', { ids: [invoice.id] })),
    ).toMatchObject({
      code: 'invoices.export.listChanged',
    });
  });

  test('another business’s invoice is not found', async () => {
    const { invoice } = await setUpInvoice();
    const otherAdmin = await signUp(server);
    expect(await refusalOf(otherAdmin.get(`/exports/invoices.csv?id=${invoice.id}`))).toMatchObject(
      { status: 404 },
    );
  });

  test('a field worker cannot export', async () => {
    const worker = await hire(server, await signUp(server));
    expect(await refusalOf(worker.get('/exports/invoices.csv'))).toMatchObject({ status: 403 });
  });
});

describe('marks', () => {
  test('a marked invoice is exported again only on request', async () => {
    const { markExported, fetchRows } = await setUpInvoice();
    await markExported();
    expect(await fetchRows()).toHaveLength(0);
    expect(await fetchRows('includeExported=true')).toHaveLength(1);
  });

  test('an invoice that changed after its export is listed for manual entry', async () => {
    const { admin, invoice, markExported } = await setUpInvoice();
    await markExported();
    await admin.patch(`/invoices/${invoice.id}`, { taxRate: '15' });
    expect(await admin.get('/exports/invoices')).toMatchObject({
      files: [],
      manualEntries: [{ number: 'INV-0001', reason: 'changed', total: '115.00' }],
    });
  });

  test('an invoice voided after its export is listed until it is marked again', async () => {
    const { admin, invoice, markExported } = await setUpInvoice();
    await markExported();
    await admin.post(`/invoices/${invoice.id}/void`);
    expect(await admin.get('/exports/invoices')).toMatchObject({
      manualEntries: [{ reason: 'voided' }],
    });
    await markExported();
    expect(await admin.get('/exports/invoices')).toMatchObject({ manualEntries: [] });
  });

  test('a credit note is listed for manual entry in the QuickBooks layout', async () => {
    const { admin, invoice, addCredit } = await setUpInvoice();
    await addCredit();
    expect(await admin.get('/exports/invoices?format=quickbooks')).toMatchObject({
      files: [{ ids: [invoice.id] }],
      manualEntries: [{ number: 'CN-0001', reason: 'negative' }],
    });
  });
});
