import { describe, expect, test } from 'vitest';
import { draftInvoice } from '@jobwren/domain/invoices/draft';
import { hire, recordWork, refusalOf, signUp } from '../support/firm';
import {
  backdateRecords,
  createDraft,
  createIssuedInvoice,
  createQuotedJob,
} from '../support/invoices';
import { openPhone } from '../support/phone';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();

/** Converts a quote of 1,000.00 plus 100.00 tax into a job. */
async function setUpQuotedJob() {
  const admin = await signUp(server);
  const { quote, jobId } = await createQuotedJob(admin, [
    { description: 'Switchboard', sell: '400' },
    { kind: 'labour', description: 'Electrician', qty: '6', sell: '100' },
  ]);
  const byQuote = { jobId, quoteIds: [quote.id] };
  return {
    admin,
    jobId,
    byQuote,
    draft: input => createDraft(admin, { ...byQuote, ...input }),
    issue: input => createIssuedInvoice(admin, { ...byQuote, ...input }),
    listLines: parentId => admin.list(`/line-items?parentId=${parentId}`),
    getJobStatus: async () => (await admin.get(`/jobs/${jobId}`)).status,
    async addWork() {
      const worker = await hire(server, admin);
      const task = await admin.post('/tasks', { jobId, name: 'Fit', assigneeIds: [worker.id] });
      return recordWork(worker, task, '08:00', '12:00');
    },
  };
}

describe('deposits and progress invoices', () => {
  test('a deposit of an amount totals exactly that amount', async () => {
    const { draft } = await setUpQuotedJob();
    expect(await draft({ amount: '500' })).toMatchObject({ type: 'deposit', total: '500.00' });
  });

  test('the final invoice lists the quote and deducts each earlier invoice', async () => {
    const { issue, listLines } = await setUpQuotedJob();
    await issue({ percent: '30' });
    await issue({ amount: '500' });
    const final = await issue();
    expect(final).toMatchObject({ type: 'final', total: '270.00' });
    expect((await listLines(final.id)).map(line => [line.description, line.amount])).toEqual([
      ['Switchboard', '400.00'],
      ['Electrician', '600.00'],
      ['Less deposit invoice INV-0001', '-300.00'],
      ['Less progress invoice INV-0002', '-454.55'],
    ]);
  });

  test('an instalment for all that remains is the final invoice', async () => {
    const { issue } = await setUpQuotedJob();
    await issue({ percent: '50' });
    expect(await issue({ percent: '50' })).toMatchObject({ type: 'final', total: '550.00' });
  });

  test('instalments cannot exceed the quote', async () => {
    const { draft } = await setUpQuotedJob();
    await draft({ percent: '60' });
    expect(await refusalOf(draft({ percent: '41' }))).toMatchObject({
      errors: [{ field: 'percent', detail: 'Only $440.00 of the quote is left to bill.' }],
    });
  });

  test('a draft deposit blocks the final invoice', async () => {
    const { draft } = await setUpQuotedJob();
    await draft({ percent: '30' });
    expect(await refusalOf(draft())).toMatchObject({ code: 'invoices.instalmentIsDraft' });
  });

  test('a void deposit is not deducted', async () => {
    const { admin, issue } = await setUpQuotedJob();
    await admin.post(`/invoices/${(await issue({ percent: '30' })).id}/void`);
    expect(await issue()).toMatchObject({ total: '1100.00' });
  });

  test('a deposit is deducted net of its credit notes', async () => {
    const { admin, issue } = await setUpQuotedJob();
    const deposit = await issue({ percent: '30' });
    await admin.post('/credit-notes', {
      invoiceId: deposit.id,
      amount: '110',
      reason: 'Agreed 20%',
    });
    expect(await issue()).toMatchObject({ total: '880.00' });
  });

  test('a deducted deposit cannot be voided until the final invoice is deleted', async () => {
    const { admin, draft, issue } = await setUpQuotedJob();
    const deposit = await issue({ percent: '30' });
    const final = await draft();
    const voidDeposit = () => admin.post(`/invoices/${deposit.id}/void`);
    expect(await refusalOf(voidDeposit())).toMatchObject({ code: 'invoices.isDeducted' });
    await admin.delete(`/invoices/${final.id}`);
    expect(await voidDeposit()).toMatchObject({ status: 'void' });
  });

  test('a deduction cannot be removed from the final invoice', async () => {
    const { admin, draft, issue, listLines } = await setUpQuotedJob();
    await issue({ percent: '30' });
    const deduction = (await listLines((await draft()).id)).at(-1);
    expect(await refusalOf(admin.delete(`/line-items/${deduction.id}`))).toMatchObject({
      code: 'invoices.isDeduction',
    });
  });

  test('editing a deposit’s amount recalculates its tax', async () => {
    const { admin, draft, listLines } = await setUpQuotedJob();
    const deposit = await draft({ percent: '30' });
    const [line] = await listLines(deposit.id);
    await admin.patch(`/line-items/${line.id}`, { sell: '250' });
    expect(await admin.get(`/invoices/${deposit.id}`)).toMatchObject({ tax: '25.00' });
  });

  test('an invoice of actual work can deduct the deposit', async () => {
    const { addWork, issue } = await setUpQuotedJob();
    await issue({ amount: '110' });
    const workRecordIds = [(await addWork()).id];
    expect(await issue({ quoteIds: [], workRecordIds, deductInstalments: true })).toMatchObject({
      total: '286.00',
    });
  });
});

test('two quotes on one invoice come to the sum of their totals', async () => {
  const admin = await signUp(server);
  const lines = [{ description: 'Outlet', sell: '10.05' }];
  const { quote, jobId } = await createQuotedJob(admin, lines);
  const { quote: secondQuote } = await createQuotedJob(admin, lines);
  await server.services.db('quotes').where({ id: secondQuote.id }).update({ job_id: jobId });
  expect(await createDraft(admin, { jobId, quoteIds: [quote.id, secondQuote.id] })).toMatchObject({
    tax: '2.02',
    total: '22.12',
  });
});

describe('billing once', () => {
  test('a quote cannot be billed twice', async () => {
    const { draft } = await setUpQuotedJob();
    await draft();
    expect(await refusalOf(draft())).toMatchObject({ code: 'invoices.alreadyBilled' });
  });

  test('a quoted material cannot be billed after its quote', async () => {
    const { jobId, draft, listLines } = await setUpQuotedJob();
    const [material] = await listLines(jobId);
    await draft();
    const input = { quoteIds: [], lineIds: [material.id], allowQuoteAndActuals: true };
    expect(await refusalOf(draft(input))).toMatchObject({ code: 'invoices.alreadyBilled' });
  });

  test('a quote is billed without a material that was billed before it', async () => {
    const { jobId, draft, listLines } = await setUpQuotedJob();
    const [material] = await listLines(jobId);
    await draft({ quoteIds: [], lineIds: [material.id] });
    expect(await draft({ allowQuoteAndActuals: true })).toMatchObject({ subtotal: '600.00' });
  });

  test('billing both the quote and the work needs confirmation', async () => {
    const { addWork, draft } = await setUpQuotedJob();
    const workRecordIds = [(await addWork()).id];
    expect(await refusalOf(draft({ workRecordIds }))).toMatchObject({
      code: 'invoices.quoteAndActuals',
    });
    expect(await draft({ workRecordIds, allowQuoteAndActuals: true })).toMatchObject({
      subtotal: '1360.00',
    });
  });
});

describe('a complete job', () => {
  test('is invoiced once its quote is issued in full, which covers its work records', async () => {
    const { admin, jobId, addWork, draft, getJobStatus } = await setUpQuotedJob();
    await addWork();
    await admin.post(`/jobs/${jobId}/complete`);
    const { id } = await draft();
    expect(await getJobStatus()).toBe('complete');
    await admin.post(`/invoices/${id}/issue`);
    expect(await getJobStatus()).toBe('invoiced');
  });

  test('is invoiced once its work is billed in place of its quote', async () => {
    const { admin, jobId, addWork, issue } = await setUpQuotedJob();
    await issue({ quoteIds: [], workRecordIds: [(await addWork()).id] });
    expect(await admin.post(`/jobs/${jobId}/complete`)).toMatchObject({ status: 'invoiced' });
  });

  test('is not invoiced by a deposit', async () => {
    const { admin, jobId, issue } = await setUpQuotedJob();
    await issue({ percent: '30' });
    expect(await admin.post(`/jobs/${jobId}/complete`)).toMatchObject({ status: 'complete' });
  });

  test('with an extra material is invoiced once that is written off', async () => {
    const { admin, jobId, issue, getJobStatus } = await setUpQuotedJob();
    const extra = await admin.post('/line-items', {
      parentType: 'job',
      parentId: jobId,
      description: 'Tape',
      sell: '4',
    });
    await issue();
    expect(await admin.post(`/jobs/${jobId}/complete`)).toMatchObject({ status: 'complete' });
    await admin.post('/write-offs', { jobId, itemIds: [extra.id] });
    expect(await getJobStatus()).toBe('invoiced');
  });

  test('is complete again when its invoice is voided', async () => {
    const { admin, jobId, issue, getJobStatus } = await setUpQuotedJob();
    await admin.post(`/jobs/${jobId}/complete`);
    await admin.post(`/invoices/${(await issue()).id}/void`);
    expect(await getJobStatus()).toBe('complete');
  });
});

test('a phone can bill a quote that was converted months ago, without a connection', async () => {
  const { admin, byQuote } = await setUpQuotedJob();
  await backdateRecords(server, admin, ['quotes', 'line_items']);
  const phone = await openPhone(server, admin);
  const id = await phone.perform(draftInvoice, byQuote);
  expect(phone.view.get('invoices', id)).toMatchObject({ total: '1100.00' });
});
