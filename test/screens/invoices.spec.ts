import { addDays } from '@jobwren/domain/time/zone';
import { openJob, recordWork, signUp } from '../support/firm';
import {
  backdateRecords,
  createIssuedInvoice,
  createQuotedJob,
  createStaffedJob,
  parseCsv,
} from '../support/invoices';
import { pdfText } from '../support/pdf';
import { expect, test } from '../support/screens';

async function openMenuItem(app, title) {
  await app.tab('More');
  await app.tapRow(title);
}

async function startInvoice(app) {
  await app.tap('Add invoice');
  await app.chip('Rewire kitchen');
}

/** Opens the invoices list of a business with one handed-over invoice of 110.00. */
async function openInvoiceList(openApp, server) {
  const admin = await signUp(server);
  const { job } = await openJob(admin);
  const invoice = await createIssuedInvoice(admin, { jobId: job.id }, [{ sell: '100' }]);
  await admin.post(`/invoices/${invoice.id}/hand-over`);
  const app = await openApp(admin);
  await openMenuItem(app, 'Invoices');
  return { app, admin, invoice };
}

test('check 10: an invoice’s PDF lists its work records and tax, and they cannot be billed again', async ({
  openApp,
  server,
}) => {
  const { admin, worker, task } = await createStaffedJob(server);
  await recordWork(worker, task, '08:00', '10:00', 'Pulled cable');
  await recordWork(worker, task, '11:00', '11:30', 'Fitted outlets');
  const app = await openApp(admin);
  await openMenuItem(app, 'Not yet billed');
  await app.tap('Draft invoice');
  await app.tap('Invoice actions');
  await app.tapRow('Issue without emailing');
  await app.see('Invoice INV-0001');
  const pdf = await app.download('Share PDF');
  expect(await pdfText(pdf.bytes)).toMatch(
    /Tax invoice INV-0001.*Pulled cable 2 h.*Fitted outlets 0.5 h.*GST 10% \$22.50 Total \$247.50/,
  );

  await app.back();
  await app.see('Everything is billed');
  await app.back();
  await app.tapRow('Invoices');
  await startInvoice(app);
  await app.see('No work records to bill.');
});

test('a deposit and a final invoice are made offline, and come to the quote’s total', async ({
  openApp,
  server,
}) => {
  const admin = await signUp(server);
  await createQuotedJob(admin, [{ description: 'Switchboard', sell: '1000' }]);
  const app = await openApp(admin);
  await openMenuItem(app, 'Invoices');
  await app.setOffline(true);

  await startInvoice(app);
  await app.chip('Deposit');
  await app.fill({ 'Percentage of the quote': '30' });
  await app.seeFact('To invoice', '$330.00');
  await app.tap('Create draft');
  await app.tap('Invoice actions');
  await app.tapRow('Mark as handed over');
  await app.see('It gets its number when this phone is back online.');
  await app.back();
  await startInvoice(app);
  await app.tap('Create draft');
  await app.seeFact('Total', '$770.00');

  await app.setOffline(false);
  await app.see('Less deposit invoice INV-0001');
});

test('billing both the quote and a material asks first', async ({ openApp, server }) => {
  const admin = await signUp(server);
  const { jobId } = await createQuotedJob(admin, [{ description: 'Switchboard', sell: '1000' }]);
  await admin.post('/line-items', {
    parentType: 'job',
    parentId: jobId,
    description: 'Extra outlet',
    sell: '50',
  });
  const app = await openApp(admin);
  await openMenuItem(app, 'Invoices');
  await startInvoice(app);
  await app.chip('Quote');
  await app.tick('Extra outlet');
  await app.tap('Create draft');
  await app.tap('Cancel');
  await app.tap('Create draft');
  await app.tap('Bill both');
  await app.seeFact('Total', '$1,155.00');
});

test('the list shows how long an invoice is overdue', async ({ openApp, server }) => {
  const { app, admin, invoice } = await openInvoiceList(openApp, server);
  await admin.patch(`/invoices/${invoice.id}`, { dueDate: addDays(invoice.issueDate, -9) });
  await app.tap('Overdue: $110.00');
  await app.see('9 days overdue');
});

test('an invoice is part paid, marked paid, credited and refunded', async ({ openApp, server }) => {
  const { app } = await openInvoiceList(openApp, server);
  await app.tapRow('Casey Client');
  await app.tap('Part payment');
  await app.submit({ Amount: '40' });
  await app.seeFact('Balance due', '$70.00');
  await app.tap('Mark paid');
  await app.seeFact('Balance due', '$0.00');

  await app.tap('Invoice actions');
  await app.tapRow('Add credit note');
  await app.submit({ 'Amount, with tax': '22', Reason: 'Goodwill' }, 'Issue credit note');
  await app.see('Credit note CN-0001');
  await app.back();
  await app.seeFact('Refund due', '$22.00');
  await app.tap('Record refund');
  await app.submit({});
  await app.seeFact('Paid', '$88.00');
});

test('changing a sent invoice asks for re-sending and keeps the earlier PDF', async ({
  openApp,
  server,
}) => {
  const { app } = await openInvoiceList(openApp, server);
  await app.tapRow('Casey Client');
  await app.tapRow('Call-out');
  await app.submit({ 'Sell price': '150' });
  await app.see('The amounts have changed since this was sent.');
  const pdf = await app.download(/^Handed over/);
  expect(await pdfText(pdf.bytes)).toContain('Total $110.00');
});

test('a due date is unchanged by saving it from Auckland and Los Angeles', async ({
  openApp,
  server,
}) => {
  const admin = await signUp(server);
  const { job } = await openJob(admin);
  const { id } = await createIssuedInvoice(admin, { jobId: job.id }, [{ sell: '100' }]);
  for (const timezoneId of ['Pacific/Auckland', 'America/Los_Angeles']) {
    const app = await openApp(admin, { timezoneId });
    await openMenuItem(app, 'Invoices');
    await app.tapRow('Casey Client');
    for (const attempt of [1, 2, 3]) {
      await app.tap('Edit');
      await app.pick('Due', '2027-04-30');
      await app.submit({ 'Note to the client': `${timezoneId} ${attempt}` });
    }
    await app.seeFact('Due', '30 Apr 2027');
    await expect
      .poll(() => admin.get(`/invoices/${id}`))
      .toMatchObject({ notes: `${timezoneId} 3`, dueDate: '2027-04-30' });
  }
});

test('an invoice outside the working set is found by search and opens whole', async ({
  openApp,
  server,
}) => {
  const admin = await signUp(server);
  const { job } = await openJob(admin);
  const { id } = await createIssuedInvoice(admin, { jobId: job.id }, [{ sell: '100' }]);
  await admin.post(`/invoices/${id}/pay`);
  await admin.post(`/jobs/${job.id}/complete`);
  await backdateRecords(server, admin, ['jobs', 'tasks', 'invoices', 'line_items', 'payments']);
  const app = await openApp(admin);
  await openMenuItem(app, 'Invoices');
  await app.fill({ 'Search invoices': 'casey' });
  await app.tapRow('Casey Client');
  await app.see('Call-out');
  await app.seeFact('Paid', '$110.00');
});

test('an export uses its settings, and is left out of the next one', async ({
  openApp,
  server,
}) => {
  const { app } = await openInvoiceList(openApp, server);
  await app.tap('Accounting export');
  await app.chip('Xero');
  await app.tap('Settings');
  await app.submit({ 'Sales account code': '260', 'Name for 10%': 'GST on Sales' });
  const file = await app.download('Export file');
  expect(parseCsv(file.bytes.toString())).toMatchObject([
    { '*InvoiceNumber': 'INV-0001', '*AccountCode': '260', '*TaxType': 'GST on Sales' },
  ]);

  await app.back();
  await app.tap('Accounting export');
  await app.see('Nothing to export');
  await app.see('Include 1 already exported');
});
