import { describe, expect, test } from 'vitest';
import { openJob, refusalOf, signUp } from '../support/firm';
import { createIssuedInvoice } from '../support/invoices';
import { pdfText } from '../support/pdf';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();

/** Issues one invoice, by default of 110.00 with tax. */
async function setUpInvoice(lines = [{ sell: '100' }]) {
  const admin = await signUp(server);
  const { job, client } = await openJob(admin);
  const { id: invoiceId } = await createIssuedInvoice(admin, { jobId: job.id }, lines);
  return {
    admin,
    client,
    invoiceId,
    path: `/invoices/${invoiceId}`,
    getJob: () => admin.get(`/jobs/${job.id}`),
    addPayment: (amount, date) => admin.post('/payments', { invoiceId, amount, date }),
    addCredit: amount => admin.post('/credit-notes', { invoiceId, amount, reason: 'Overcharged' }),
  };
}

describe('payments', () => {
  test('a part payment keeps its date and reduces what the job is owed', async () => {
    const { addPayment, getJob } = await setUpInvoice();
    expect(await addPayment('$40', '2026-12-24')).toMatchObject({ date: '2026-12-24' });
    expect(await getJob()).toMatchObject({ owing: '70.00' });
  });

  test('marking paid records the remaining balance', async () => {
    const { admin, path, addPayment } = await setUpInvoice();
    await addPayment('40');
    expect(await admin.post(`${path}/pay`)).toMatchObject({ status: 'paid', amountPaid: '110.00' });
  });

  test('marking paid twice is refused', async () => {
    const { admin, path } = await setUpInvoice();
    await admin.post(`${path}/pay`);
    expect(await refusalOf(admin.post(`${path}/pay`))).toMatchObject({
      code: 'invoices.nothingOwed',
    });
  });

  test.each([
    ['110.01', 'invoices.exceedsBalance'],
    ['0', 'invoices.amountIsZero'],
    ['-1', 'invoices.noRefundDue'],
  ])('a payment of %s is refused with %s', async (amount, code) => {
    const { addPayment } = await setUpInvoice();
    expect(await refusalOf(addPayment(amount))).toMatchObject({
      code,
      errors: [{ field: 'amount' }],
    });
  });

  test('deleting the payment makes the invoice unpaid again', async () => {
    const { admin, path, addPayment } = await setUpInvoice();
    await admin.post(`${path}/hand-over`);
    await admin.delete(`/payments/${(await addPayment('110')).id}`);
    expect(await admin.get(path)).toMatchObject({ status: 'sent', amountPaid: '0.00' });
  });

  test('correcting a payment updates the invoice', async () => {
    const { admin, path, addPayment } = await setUpInvoice();
    await admin.patch(`/payments/${(await addPayment('11')).id}`, { amount: '110' });
    expect(await admin.get(path)).toMatchObject({ status: 'paid', amountPaid: '110.00' });
  });

  test('an invoice with a payment can be neither repriced nor voided', async () => {
    const { admin, invoiceId, path, addPayment } = await setUpInvoice();
    await addPayment('1');
    const [line] = await admin.list(`/line-items?parentId=${invoiceId}`);
    const expected = { code: 'invoices.hasPayment' };
    expect(await refusalOf(admin.patch(`/line-items/${line.id}`, { qty: '2' }))).toMatchObject(
      expected,
    );
    expect(await refusalOf(admin.post(`${path}/void`))).toMatchObject(expected);
  });
});

describe('credit notes', () => {
  test('a credit note has its own number series and negative totals', async () => {
    const { addCredit } = await setUpInvoice();
    expect(await addCredit('22')).toMatchObject({
      number: 'CN-0001',
      subtotal: '-20.00',
      tax: '-2.00',
      total: '-22.00',
    });
  });

  test('a credit note reduces what the job has billed and is owed', async () => {
    const { addCredit, getJob } = await setUpInvoice();
    await addCredit('22');
    expect(await getJob()).toMatchObject({ billed: '80.00', owing: '88.00' });
  });

  test('credits that add up to the invoice reverse its tax exactly', async () => {
    const lines = [{ sell: '33.33' }, { sell: '10.01', taxRate: '0' }];
    const { addCredit, getJob } = await setUpInvoice(lines);
    for (const amount of ['5.00', '17.77', '23.90']) {
      await addCredit(amount);
    }
    expect(await getJob()).toMatchObject({ billed: '0.00', owing: '0.00' });
  });

  test('credits cannot exceed the invoice', async () => {
    const { addCredit } = await setUpInvoice();
    await addCredit('100');
    expect(await refusalOf(addCredit('10.01'))).toMatchObject({
      detail: 'Only $10.00 of this invoice is left to credit.',
    });
  });

  test('crediting a paid invoice leaves a refund due until it is recorded', async () => {
    const { addCredit, addPayment, getJob } = await setUpInvoice();
    await addPayment('110');
    await addCredit('22');
    expect(await getJob()).toMatchObject({ owing: '-22.00' });
    await addPayment('-22');
    expect(await getJob()).toMatchObject({ owing: '0.00' });
  });

  test('voiding a credit note restores the balance', async () => {
    const { admin, path, addCredit } = await setUpInvoice();
    await admin.post(`/invoices/${(await addCredit('110')).id}/void`);
    expect(await admin.get(path)).toMatchObject({ status: 'issued', amountCredited: '0.00' });
  });

  test('an emailed credit note names its invoice and its reason', async () => {
    const { admin, client, addCredit } = await setUpInvoice();
    await admin.post(`/invoices/${(await addCredit('22')).id}/send`);
    const mail = await server.mailbox.waitFor(client.email);
    expect(await pdfText(mail.attachments[0].content)).toMatch(
      /Credit note CN-0001.*For invoice INV-0001.*Overcharged.*GST 10% -\$2.00 Total -\$22.00/,
    );
  });
});
