import { newEmail, openJob, signUp } from '../support/firm';
import { pdfText } from '../support/pdf';
import { addMaterial, addSupplier, openJobWithMaterials } from '../support/purchasing';
import { expect, test } from '../support/screens';

async function openOrderBuilder(app) {
  await app.tab('Jobs');
  await app.tapRow('Rewire kitchen');
  await app.chip('Orders');
  await app.tapRow('Order materials');
}

test('check 6: materials from two suppliers make two orders and two emails', async ({
  server,
  openApp,
}) => {
  const admin = await signUp(server, { address: '8 Fuse Lane' });
  const { job, volt, lumen } = await openJobWithMaterials(admin);
  const app = await openApp(admin);
  await openOrderBuilder(app);
  await app.seeFact('Total with GST', '$322.52');
  await app.shot('order-builder');
  await app.tap('Send 2 orders');

  await expect(app.text(/^Sent$/)).toHaveCount(2, { timeout: 30_000 });
  await app.shot('order-result');
  expect(server.mailbox.to(volt.email)).toHaveLength(1);
  expect(server.mailbox.to(lumen.email)).toHaveLength(1);
  expect(await admin.list(`/line-items?parentId=${job.id}`)).toMatchObject([
    { ordered: true },
    { ordered: true },
  ]);

  await app.tap('Done');
  await app.shot('job-orders');
  await app.tapRow('Volt Wholesale');
  await app.shot('order');
  expect(await pdfText((await app.download('Share PDF')).bytes)).toContain('PO-0001');
});

test('a line without a supplier blocks sending until it is given one, also offline', async ({
  server,
  openApp,
}) => {
  const admin = await signUp(server);
  const { job, volt } = await openJobWithMaterials(admin);
  await addMaterial(admin, job, { description: 'Conduit 20 mm', qty: '4', cost: '5.40' });
  const app = await openApp(admin);
  await openOrderBuilder(app);
  await app.setOffline(true);
  await app.tap('Send 2 orders');
  await app.see('“Conduit 20 mm” has no supplier');
  await app.shot('order-blocked');

  await app.tap('Choose the supplier of Conduit 20 mm');
  await app.chip('Volt Wholesale');
  await app.seeNo('has no supplier');
  await app.tap('Send 2 orders');
  await app.see('Sends when online');
  await app.setOffline(false);
  const mail = await server.mailbox.waitFor(volt.email);
  expect(await pdfText(mail.attachments[0].content)).toContain('Conduit 20 mm');
});

test('a failed order is retried at a corrected address', async ({ server, openApp }) => {
  const admin = await signUp(server);
  const { job, volt } = await openJobWithMaterials(admin);
  server.mailbox.refused.add(volt.email);
  await admin.post(`/jobs/${job.id}/order`);
  const app = await openApp(admin);
  await app.tab('More');
  await app.tapRow('Purchase orders');
  await app.tapRow('Volt Wholesale');
  await app.see('The email was not sent.');
  await app.shot('order-failed');

  const email = newEmail('corrected');
  await app.tapRow('Correct the email address');
  await app.submit({ Email: email });
  await app.tap('Retry');
  expect((await server.mailbox.waitFor(email)).subject).toContain('PO-0001');
  await app.see('Emailed');
  await app.back();
  await app.shot('orders');
});

test('an accepted quote is converted and ordered', async ({ server, openApp }) => {
  const admin = await signUp(server);
  const { client } = await openJob(admin);
  const supplier = await addSupplier(admin);
  const quote = await admin.post('/quotes', { clientId: client.id, title: 'New board' });
  await admin.post('/line-items', {
    parentType: 'quote',
    parentId: quote.id,
    supplierId: supplier.id,
    description: 'Switchboard',
    cost: '400',
  });
  await admin.post(`/quotes/${quote.id}/accept`);
  const app = await openApp(admin);
  await app.tab('Sales');
  await app.chip('Quotes');
  await app.tapRow('New board');
  await app.tap('Quote actions');
  await app.tapRow('Order materials');
  await app.shot('order-needs-job');
  await app.tap('Convert quote to job');
  await app.tap('Send order');
  expect((await server.mailbox.waitFor(supplier.email)).text).toContain('J-0002');
});
