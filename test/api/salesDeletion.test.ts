import { expect, test } from 'vitest';
import { openJob, refusalOf, signUp } from '../support/firm';
import { createNote, createQuote } from '../support/sales';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();

async function expectNoRecords(admin, paths) {
  for (const path of paths) {
    expect(await admin.list(path), path).toEqual([]);
  }
}

test('deleting a lead deletes its dependent records', async () => {
  const admin = await signUp(server);
  const lead = await admin.post('/leads', { title: 'Shed', reminderAt: new Date().toISOString() });
  await createQuote(admin, { leadId: lead.id });
  await createNote(admin, 'lead', lead, 'Rang twice');
  await expect.poll(() => admin.list('/reminders')).toMatchObject([{ sentEmail: true }]);

  await admin.delete(`/leads/${lead.id}`);
  await expectNoRecords(admin, [
    '/leads',
    '/quotes',
    '/line-items',
    '/history',
    '/reminders',
    '/notices',
    '/mails',
  ]);
});

test('deleting a won lead keeps its converted quote under the client', async () => {
  const admin = await signUp(server);
  const lead = await admin.post('/leads', { title: 'Shed' });
  const quote = await createQuote(admin, { leadId: lead.id });
  await admin.post(`/quotes/${quote.id}/accept`);
  const { clientId } = await admin.post(`/quotes/${quote.id}/convert`);

  await admin.delete(`/leads/${lead.id}`);
  expect(await admin.list('/quotes')).toMatchObject([{ leadId: null, clientId }]);
});

test.each([
  ['lead', '/leads', { title: 'Shed' }],
  ['account', '/accounts', { name: 'Bayside Strata' }],
])('deleting a converted %s keeps its history under the client', async (type, path, fields) => {
  const admin = await signUp(server);
  const record = await admin.post(path, fields);
  await createNote(admin, type, record, 'Rang twice');
  const client = await admin.post(`${path}/${record.id}/convert`);

  await admin.delete(`${path}/${record.id}`);
  expect(await admin.list(`/clients/${client.id}/timeline?kind=note`)).toMatchObject([
    { text: 'Rang twice' },
  ]);
});

test('deleting an account keeps its leads', async () => {
  const admin = await signUp(server);
  const account = await admin.post('/accounts', { name: 'Bayside Strata' });
  await admin.post('/leads', { title: 'Shed', accountId: account.id });
  await admin.delete(`/accounts/${account.id}`);
  expect(await admin.list('/leads')).toMatchObject([{ accountId: null }]);
});

test('deleting a client with jobs is refused with the reason', async () => {
  const admin = await signUp(server);
  const { client } = await openJob(admin);
  expect(await refusalOf(admin.delete(`/clients/${client.id}`))).toMatchObject({
    status: 409,
    detail: 'This client has jobs, so it cannot be deleted.',
  });
});

test('deleting a client deletes its dependent records', async () => {
  const admin = await signUp(server);
  const client = await admin.post('/clients', { name: 'Casey Client' });
  const site = await admin.post('/sites', { clientId: client.id, address: '3 Dock Lane' });
  await createQuote(admin, { clientId: client.id, siteId: site.id });
  await createNote(admin, 'client', client, 'Rang twice');

  await admin.delete(`/clients/${client.id}`);
  await expectNoRecords(admin, ['/clients', '/sites', '/quotes', '/line-items', '/history']);
});

test('deleting a client returns its quotes to their lead', async () => {
  const admin = await signUp(server);
  const { id: accountId } = await admin.post('/accounts', { name: 'Bayside Strata' });
  const lead = await admin.post('/leads', { title: 'Shed', address: '3 Dock Lane', accountId });
  await createQuote(admin, { leadId: lead.id });
  const client = await admin.post(`/leads/${lead.id}/convert`);

  await admin.delete(`/clients/${client.id}`);
  expect(await admin.list('/quotes')).toMatchObject([
    { leadId: lead.id, clientId: null, siteId: null },
  ]);
});

test('deleting a site with jobs is refused', async () => {
  const admin = await signUp(server);
  const { id: clientId } = await admin.post('/clients', { name: 'Casey Client' });
  const site = await admin.post('/sites', { clientId, address: '3 Dock Lane' });
  await admin.post('/jobs', { clientId, siteId: site.id });
  expect((await refusalOf(admin.delete(`/sites/${site.id}`))).code).toBe('sales.siteHasJobs');
});
