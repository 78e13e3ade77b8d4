import { beforeEach, describe, expect, test } from 'vitest';
import { orderJobMaterials } from '@jobwren/domain/purchasing/orders';
import { hire, newEmail, refusalOf, signUp } from '../support/firm';
import { pdfText } from '../support/pdf';
import { openPhone } from '../support/phone';
import { addMaterial, openJobWithMaterials } from '../support/purchasing';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();
let admin, job, volt, lumen, cable;
beforeEach(async () => {
  admin = await signUp(server);
  ({ job, volt, lumen, cable } = await openJobWithMaterials(admin));
});

const orderMaterials = body => admin.post(`/jobs/${job.id}/order`, body);
const listOrders = () => admin.list('/purchase-orders');
const getOrder = async supplier =>
  (await admin.list(`/purchase-orders?supplierId=${supplier.id}`))[0];
const waitForStatus = (supplier, status) =>
  expect.poll(() => getOrder(supplier), { timeout: 30_000 }).toMatchObject({ status });

test('each supplier gets one numbered order at cost', async () => {
  await orderMaterials();
  expect(await getOrder(volt)).toMatchObject({
    number: 'PO-0001',
    lineIds: [cable.id],
    total: '202.40',
  });
  expect(await getOrder(lumen)).toMatchObject({ number: 'PO-0002', total: '120.12' });
});

test('the emailed PDF has the delivery address and job reference, and no sell price', async () => {
  await orderMaterials({ lineIds: [cable.id] });
  const mail = await server.mailbox.waitFor(volt.email);
  const text = await pdfText(mail.attachments[0].content);
  for (const expected of ['PO-0001', 'J-0001', '12 Harbour Road', 'AC-77', 'TE-25', '$1.84']) {
    expect(text).toContain(expected);
  }
  expect(text).not.toMatch(/2\.37|237\.00/);
});

test('a later change of cost leaves the order as it was', async () => {
  await orderMaterials({ lineIds: [cable.id] });
  await admin.patch(`/line-items/${cable.id}`, { cost: '1.99' });
  const response = await admin.send('GET', `/purchase-orders/${(await getOrder(volt)).id}/pdf`);
  expect(await pdfText(await response.arrayBuffer())).toContain('$1.84');
});

describe('nothing is ordered when', () => {
  async function expectRefusal(body, expectedDetail) {
    expect((await refusalOf(orderMaterials(body))).detail).toContain(expectedDetail);
    expect(await listOrders()).toEqual([]);
  }

  test('a line has no supplier', async () => {
    await addMaterial(admin, job, { description: 'Conduit', cost: '2' });
    await expectRefusal({}, '“Conduit” has no supplier');
  });

  test('a supplier has no email address', async () => {
    await admin.patch(`/suppliers/${lumen.id}`, { email: '' });
    await expectRefusal({}, 'Lumen Lighting has no email address');
  });

  test('the total differs from the one shown', () =>
    expectRefusal({ expectedTotal: '1.00' }, '$322.52'));

  test('a line is labour', async () => {
    const labour = await addMaterial(admin, job, {
      kind: 'labour',
      description: 'Fitting',
      cost: '2',
    });
    await expectRefusal({ lineIds: [labour.id] }, 'cannot be ordered');
  });
});

describe('a line is never ordered twice', () => {
  test('by concurrent requests', async () => {
    await Promise.allSettled([orderMaterials(), orderMaterials(), orderMaterials()]);
    expect(await listOrders()).toHaveLength(2);
  });

  test('by two offline phones', async () => {
    const phones = [await openPhone(server, admin), await openPhone(server, admin)];
    for (const phone of phones) {
      await phone.perform(orderJobMaterials, { id: job.id, lineIds: [cable.id] });
      await phone.sync();
    }
    expect(await listOrders()).toHaveLength(1);
    expect(phones[1].outbox.refused[0].problem.detail).toContain('already been ordered');
  });

  test('from a quote and from its job', async () => {
    const quote = await admin.post('/quotes', { clientId: job.clientId });
    const line = await admin.post('/line-items', {
      parentType: 'quote',
      parentId: quote.id,
      supplierId: volt.id,
      description: 'Board',
      cost: '400',
    });
    await admin.post(`/quotes/${quote.id}/accept`);
    const { jobId } = await admin.post(`/quotes/${quote.id}/convert`);
    await admin.post(`/quotes/${quote.id}/order`, { lineIds: [line.id] });
    expect((await refusalOf(admin.post(`/jobs/${jobId}/order`))).code).toBe(
      'purchasing.nothingToOrder',
    );
  });
});

describe('a failed email', () => {
  let failedOrder;
  beforeEach(async () => {
    server.mailbox.refused.add(volt.email);
    await orderMaterials();
    await waitForStatus(volt, 'send_failed');
    await waitForStatus(lumen, 'sent');
    failedOrder = await getOrder(volt);
  });

  test('is retried alone, once, at the corrected address', async () => {
    const email = newEmail('corrected');
    await admin.patch(`/suppliers/${volt.id}`, { email });
    const retry = () => admin.post(`/purchase-orders/${failedOrder.id}/send`);
    await Promise.allSettled([retry(), retry()]);
    await waitForStatus(volt, 'sent');
    expect(server.mailbox.to(email)).toMatchObject([
      { subject: expect.stringContaining('PO-0001') },
    ]);
    expect(server.mailbox.to(lumen.email)).toHaveLength(1);
  });

  test('is cleared by marking the order as sent', async () => {
    const order = await admin.post(`/purchase-orders/${failedOrder.id}/mark-sent`);
    expect(order.status).toBe('sent');
    expect(await admin.list('/mails?status=failed')).toEqual([]);
  });

  test('allows deleting the order, which frees its lines', async () => {
    await admin.delete(`/purchase-orders/${failedOrder.id}`);
    expect(await admin.get(`/line-items/${cable.id}`)).toMatchObject({
      ordered: false,
      purchaseOrderId: null,
    });
  });
});

test('an order that has not failed cannot be deleted', async () => {
  await orderMaterials({ lineIds: [cable.id] });
  const problem = await refusalOf(admin.delete(`/purchase-orders/${(await getOrder(volt)).id}`));
  expect(problem.status).toBe(409);
});

test('a supplier with orders cannot be deleted', async () => {
  await orderMaterials({ lineIds: [cable.id] });
  expect((await refusalOf(admin.delete(`/suppliers/${volt.id}`))).status).toBe(409);
});

test("deleting a supplier keeps its lines' prices", async () => {
  await admin.delete(`/suppliers/${volt.id}`);
  expect(await admin.get(`/line-items/${cable.id}`)).toMatchObject({
    supplierId: null,
    cost: '1.84',
  });
});

test("orders are searched by their supplier's name", async () => {
  await orderMaterials();
  expect(await admin.list('/purchase-orders?q=lumen')).toMatchObject([{ supplierId: lumen.id }]);
});

test('a field user cannot order', async () => {
  const worker = await hire(server, admin);
  expect((await refusalOf(worker.post(`/jobs/${job.id}/order`))).status).toBe(403);
});
