import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { draftInvoice } from '@jobwren/domain/invoices/draft';
import { voidInvoice } from '@jobwren/domain/invoices/invoices';
import { sendInvoice } from '@jobwren/domain/invoices/issue';
import { lineWrites } from '@jobwren/domain/lines/operations';
import { openJob, recordWork, refusalOf, signUp } from '../support/firm';
import { createDraft, createIssuedInvoice, createStaffedJob } from '../support/invoices';
import { pdfText } from '../support/pdf';
import { openPhone } from '../support/phone';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();

/** Issues one invoice, by default of 110.00 with tax. */
async function setUpInvoice({ lines = [{ sell: '100' }], business, details } = {}) {
  const admin = await signUp(server, business);
  const { job, client } = await openJob(admin);
  const invoice = await createIssuedInvoice(admin, { jobId: job.id, ...details }, lines);
  const [line] = await admin.list(`/line-items?parentId=${invoice.id}`);
  return { admin, job, client, invoice, line, path: `/invoices/${invoice.id}` };
}

const readPdf = async (admin, path) =>
  pdfText(await (await admin.send('GET', `${path}/pdf`)).arrayBuffer());

describe('the PDF', () => {
  test('shows everything that a tax invoice needs', async () => {
    const { admin, path } = await setUpInvoice({
      business: { address: '8 Fuse Lane', taxNumber: '11 222 333 444', bankDetails: 'BSB 000-111' },
      details: { reference: 'ORDER-77', supplyDate: '2026-11-02', dueDate: '2027-04-30' },
    });
    const text = await readPdf(admin, path);
    for (const expected of [
      'Tax invoice INV-0001',
      'Test Electrical 8 Fuse Lane',
      '11 222 333 444',
      'Casey Client 12 Harbour Road',
      'Supplied 2 Nov 2026 Due 30 Apr 2027',
      'Your order ORDER-77',
      'Subtotal $100.00 GST 10% $10.00 Total $110.00 Paid $0.00 Balance due $110.00',
      'BSB 000-111',
    ]) {
      expect(text).toContain(expected);
    }
  });

  test('of an unregistered business mentions no tax', async () => {
    const { admin, path } = await setUpInvoice({ business: { taxRate: '0' } });
    expect(await readPdf(admin, path)).not.toMatch(/tax|GST/i);
  });

  test('in the summary layout has one line for each kind of charge', async () => {
    const { admin, path } = await setUpInvoice({
      details: { layout: 'summary' },
      lines: [
        { kind: 'material', description: 'Cable', sell: '30' },
        { kind: 'material', description: 'Clips', sell: '12.50' },
        { kind: 'labour', description: 'Rough-in', sell: '90' },
      ],
    });
    expect(await readPdf(admin, path)).toContain(
      'Amount Materials 1 $42.50 $42.50 Labour 1 $90.00 $90.00 Subtotal $132.50',
    );
  });

  test('keeps non-Latin text and a 45-line description intact', async () => {
    const rows = ['Ngā Kōwhai', 'Tủ điện', '李明', ...range(42).map(index => `Step ${index}.`)];
    const { admin, path } = await setUpInvoice({
      lines: [{ description: rows.join('\n'), sell: '1' }],
    });
    const text = await readPdf(admin, path);
    expect(rows.filter(row => !text.includes(row))).toEqual([]);
  });

  test('keeps the client’s details as they were at issue', async () => {
    const { admin, client, path } = await setUpInvoice();
    await admin.patch(`/clients/${client.id}`, { name: 'Renamed' });
    expect(await readPdf(admin, path)).toContain('Casey Client');
  });
});

describe('claims', () => {
  test('two phones that bill one record make one claim, and the second is told why', async () => {
    const { admin, worker, job, task } = await createStaffedJob(server);
    const record = await recordWork(worker, task, '08:00', '10:00');
    const phones = [await openPhone(server, admin), await openPhone(server, admin)];
    for (const phone of phones) {
      await phone.perform(draftInvoice, { jobId: job.id, workRecordIds: [record.id] });
      await phone.sync();
    }
    expect(await admin.list('/invoices')).toHaveLength(1);
    expect(phones[1].outbox.refused).toMatchObject([
      { problem: { code: 'invoices.alreadyBilled' } },
    ]);
  });

  test.each(['line', 'draft'])('deleting the %s frees its work record', async target => {
    const { admin, worker, job, task } = await createStaffedJob(server);
    const record = await recordWork(worker, task, '08:00', '10:00');
    const draft = await createDraft(admin, { jobId: job.id, workRecordIds: [record.id] });
    const [line] = await admin.list(`/line-items?parentId=${draft.id}`);
    await admin.delete(target === 'line' ? `/line-items/${line.id}` : `/invoices/${draft.id}`);
    expect(await admin.get(`/work-records/${record.id}`)).toMatchObject({ invoiceId: null });
  });
});

test('the supply date defaults to the day of the work', async () => {
  const { admin, worker, job, task } = await createStaffedJob(server);
  const record = await recordWork(worker, task, '08:00', '10:00');
  const draft = await createDraft(admin, { jobId: job.id, workRecordIds: [record.id] });
  expect(draft.supplyDate).toBe('2026-11-02');
});

test('pricing an unpriced material on its invoice also prices it on the job', async () => {
  const { admin, worker, job } = await createStaffedJob(server);
  const material = await worker.post('/line-items', {
    parentType: 'job',
    parentId: job.id,
    description: 'Clips',
  });
  const draft = await createDraft(admin, { jobId: job.id, lineIds: [material.id] });
  const [line] = await admin.list(`/line-items?parentId=${draft.id}`);
  await admin.patch(`/line-items/${line.id}`, { cost: '8' });
  expect(await admin.get(`/line-items/${material.id}`)).toMatchObject({
    needsPrice: false,
    cost: '8.00',
  });
});

describe('sending', () => {
  test('the email for an overdue invoice states the balance that is left', async () => {
    const { admin, client, invoice, path } = await setUpInvoice({
      details: { dueDate: '2020-03-02' },
    });
    await admin.post('/payments', { invoiceId: invoice.id, amount: '40' });
    await admin.post(`${path}/send`);
    const mail = await server.mailbox.waitFor(client.email);
    expect(mail.text).toMatch(/The balance of \$70\.00 was due on 2\sMar\s2020\./);
  });

  test('a change of money after sending needs re-sending, under the same number', async () => {
    const { admin, line, path } = await setUpInvoice();
    await admin.post(`${path}/hand-over`);
    await admin.patch(`/line-items/${line.id}`, { sell: '120' });
    expect(await admin.get(path)).toMatchObject({ number: 'INV-0001', needsResend: true });
  });

  test('a change of wording needs no re-sending', async () => {
    const { admin, line, path } = await setUpInvoice();
    await admin.post(`${path}/hand-over`);
    await admin.patch(`/line-items/${line.id}`, { description: 'Emergency call-out' });
    expect(await admin.get(path)).toMatchObject({ status: 'sent', needsResend: false });
  });

  test('the re-sent PDF says that it replaces the earlier one, which is kept', async () => {
    const { admin, client, line, path } = await setUpInvoice();
    await admin.post(`${path}/hand-over`);
    await admin.patch(`/line-items/${line.id}`, { sell: '120' });
    await admin.post(`${path}/send`);
    const mail = await server.mailbox.waitFor(client.email);
    expect(await pdfText(mail.attachments[0].content)).toMatch(/Revision 2.*Total \$132.00/);
    const [, earlierCopy] = await admin.list('/invoice-copies');
    expect(await readPdf(admin, `/invoice-copies/${earlierCopy.id}`)).toContain('Total $110.00');
  });

  test('a failed re-send still needs re-sending', async () => {
    const { admin, client, line, path } = await setUpInvoice();
    await admin.post(`${path}/hand-over`);
    await admin.patch(`/line-items/${line.id}`, { sell: '120' });
    server.mailbox.refused.add(client.email);
    await admin.post(`${path}/send`);
    await expect
      .poll(() => admin.get(path))
      .toMatchObject({ mailStatus: 'failed', needsResend: true });
  });

  test('an email carries the total that was shown, even if an edit is queued behind it', async () => {
    const { admin, client, invoice, line } = await setUpInvoice();
    const phone = await openPhone(server, admin);
    await phone.perform(sendInvoice, { id: invoice.id, expectedTotal: '110.00' });
    await phone.perform(lineWrites.update, { id: line.id, sell: '999' });
    await phone.sync();
    const mail = await server.mailbox.waitFor(client.email);
    expect(await pdfText(mail.attachments[0].content)).toContain('Total $110.00');
  });

  test('an email that is still queued when its invoice is voided is not sent', async () => {
    const { admin, job, client, invoice } = await setUpInvoice();
    const phone = await openPhone(server, admin);
    await phone.perform(sendInvoice, { id: invoice.id });
    await phone.perform(voidInvoice, { id: invoice.id });
    await phone.sync();
    const next = await createDraft(admin, { jobId: job.id }, [{ sell: '50' }]);
    await admin.post(`/invoices/${next.id}/send`);
    await expect
      .poll(() => admin.list('/mails?kind=invoice'))
      .toMatchObject([{ status: 'sent' }, { status: 'superseded' }]);
    expect(server.mailbox.to(client.email)).toMatchObject([
      { subject: 'Invoice INV-0002 from Test Electrical' },
    ]);
  });

  test('an invoice with a negative total cannot be issued', async () => {
    const { admin, job } = await setUpInvoice();
    const draft = await createDraft(admin, { jobId: job.id }, [{ sell: '-5' }]);
    expect(await refusalOf(admin.post(`/invoices/${draft.id}/issue`))).toMatchObject({
      code: 'invoices.negativeTotal',
    });
  });
});
