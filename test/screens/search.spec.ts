import { hire, openJob, signUp } from '../support/firm';
import { backdateRecords, createIssuedInvoice } from '../support/invoices';
import { createQuote } from '../support/quotes';
import { test } from '../support/screens';

async function searchFor(app, text) {
  await app.tap('Search');
  await app.fill({ 'Name, number, phone or address': text });
}

test('a phone number finds a client, their job and their invoice while offline', async ({
  server,
  openApp,
}) => {
  const admin = await signUp(server);
  const { job } = await openJob(admin, [], { phone: '(02) 5550 0168' });
  await createIssuedInvoice(admin, { jobId: job.id }, [{ sell: '100' }]);
  await admin.post('/clients', { name: 'Other Client', phone: '02 5550 0999' });
  const app = await openApp(admin);
  await app.setOffline(true);

  await searchFor(app, '+61255500168');
  await app.see('INV-0001');
  await app.see('J-0001');
  await app.seeNo('Other Client');
  await app.see('shows when you are back online');
  await app.tapRow('Casey Client (02)');
  await app.see('Balance owing');
});

test('a quote that has left the phone is found on the server, and opens', async ({
  server,
  openApp,
}) => {
  const admin = await signUp(server);
  const quote = await createQuote(admin);
  await admin.post(`/quotes/${quote.id}/decline`);
  await backdateRecords(server, admin, ['quotes', 'line_items']);
  const app = await openApp(admin);

  await searchFor(app, 'q1');
  await app.tapRow('New switchboard');
  await app.see('Main switch');
});

test('"More jobs" lists the matches beyond the newest three', async ({ server, openApp }) => {
  const admin = await signUp(server);
  const client = await admin.post('/clients', { name: 'Quayside Strata' });
  for (const title of ['Block A', 'Block B', 'Block C', 'Block D']) {
    await admin.post('/jobs', { clientId: client.id, title });
  }
  const app = await openApp(admin);

  await searchFor(app, 'quayside');
  await app.see('Block D');
  await app.seeNo('Block A');
  await app.tap('More jobs');
  await app.see('Block A');
});

test('a field worker finds their own job and no other', async ({ server, openApp }) => {
  const admin = await signUp(server);
  const worker = await hire(server, admin);
  await openJob(admin, [worker.id]);
  await openJob(admin);
  const app = await openApp(worker);

  await searchFor(app, 'harbour');
  await app.see('J-0001 · Casey Client · 12 Harbour Road');
  await app.seeNo('J-0002');
});
