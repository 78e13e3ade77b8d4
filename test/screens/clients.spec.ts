import { openJob, signUp } from '../support/firm';
import { archiveClosedRecords, createNote, createQuote } from '../support/sales';
import { expect, test } from '../support/screens';

async function openClient(app, name) {
  await app.tab('Sales');
  await app.chip('Clients');
  await app.tapRow(name);
}

test('an account converts offline, and its lead and history come along', async ({
  openApp,
  server,
}) => {
  const admin = await signUp(server);
  const app = await openApp(admin);
  await app.setOffline(true);
  await app.tab('Sales');
  await app.chip('Accounts');
  await app.tap('Add account');
  await app.submit({ 'Organisation name': 'Bayside Strata' });
  await app.tap('Add lead');
  await app.submit({ 'What is the work?': 'Intercom', Address: '3 Dock Lane' });
  await app.tap('Add note');
  await app.submit({ Note: 'Twelve units' });
  await app.back();
  await app.tap('Convert to client');
  await app.tap('Convert');

  await app.seeFact('Balance owing', '$0.00');
  await app.see('3 Dock Lane');
  await app.see('Twelve units');
  await app.setOffline(false);
  await expect.poll(() => admin.list('/clients')).toMatchObject([{ name: 'Bayside Strata' }]);
});

test('converting a lead offers the client with the same phone number', async ({
  openApp,
  server,
}) => {
  const admin = await signUp(server);
  const client = await admin.post('/clients', { name: 'Casey Client', phone: '0491 570 156' });
  await admin.post('/leads', { title: 'Shed power', phone: '0491570156' });
  const app = await openApp(admin);
  await app.tab('Sales');
  await app.tapRow('Shed power');
  await app.tap('Convert to client');
  await app.chip('Casey Client');
  await expect.poll(() => admin.list('/leads')).toMatchObject([{ clientId: client.id }]);
});

test('a new client takes several sites', async ({ openApp, server }) => {
  const admin = await signUp(server);
  const app = await openApp(admin);
  await app.tab('Sales');
  await app.chip('Clients');
  await app.tap('Add client');
  await app.submit({ 'Client name': 'Casey Client' });
  for (const address of ['3 Dock Lane', '9 Hill Street']) {
    await app.tap('Add site');
    await app.submit({ Address: address });
  }
  await expect
    .poll(() => admin.list('/sites'))
    .toMatchObject([{ address: '9 Hill Street' }, { address: '3 Dock Lane' }]);
});

test('a client’s balance is its issued invoices less payments', async ({ openApp, server }) => {
  const admin = await signUp(server);
  const { job } = await openJob(admin);
  const { id } = await admin.post('/invoices', { jobId: job.id });
  await admin.post('/line-items', {
    parentType: 'invoice',
    parentId: id,
    description: 'Call-out',
    sell: '100',
  });
  await admin.post(`/invoices/${id}/issue`);
  await admin.post('/payments', { invoiceId: id, amount: '30' });
  const app = await openApp(admin);
  await openClient(app, 'Casey Client');
  await app.seeFact('Balance owing', '$80.00');
  await app.see('INV-0001');
});

test('a client with jobs cannot be deleted, and the screen says why', async ({
  openApp,
  server,
}) => {
  const admin = await signUp(server);
  await openJob(admin);
  const app = await openApp(admin);
  await openClient(app, 'Casey Client');
  await expect(app.button('Delete client')).toBeDisabled();
  await app.see('This client has jobs, so it cannot be deleted.');
});

test('a client shows quotes and history from outside the working set', async ({
  openApp,
  server,
}) => {
  const admin = await signUp(server);
  const client = await admin.post('/clients', { name: 'Casey Client' });
  const quote = await createQuote(admin, { clientId: client.id, title: 'Pergola lights' });
  await admin.post(`/quotes/${quote.id}/decline`);
  await createNote(admin, 'client', client, 'Prefers mornings');
  await archiveClosedRecords(server, admin);
  const app = await openApp(admin);
  await openClient(app, 'Casey Client');
  await app.see('Pergola lights');
  await app.see('Prefers mornings');
});

test('scrolling reaches the last of 450 clients', async ({ openApp, server }) => {
  const admin = await signUp(server);
  const names = Array.from({ length: 450 }, (_value, index) => `Client ${1001 + index}`);
  const form = new FormData();
  form.set('file', new File([['Name', ...names].join('\n')], 'clients.csv'));
  await admin.post('/clients/import', form);
  const app = await openApp(admin);
  await app.tab('Sales');
  await app.chip('Clients');
  await app.text('Client 1001').hover();

  await expect(async () => {
    await app.page.mouse.wheel(0, 20_000);
    await expect(app.text('Client 1450')).toBeVisible({ timeout: 300 });
  }).toPass({ timeout: 20_000 });
});
