import { expect, test } from 'vitest';
import { convertLead } from '@jobwren/domain/sales/conversion';
import { refusalOf, signUp } from '../support/firm';
import { openPhone } from '../support/phone';
import { createNote, createQuote } from '../support/sales';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();

const CONTACT = { phone: '0491 570 156', email: 'casey@example.com' };
const LOCATION = { address: '12 Harbour Road', lat: -33.86, lng: 151.2 };
const LEAD = { title: 'Shed power', contactName: 'Casey Client', ...CONTACT, ...LOCATION };

test('a converted lead gives the client its contact details and pin', async () => {
  const admin = await signUp(server);
  const lead = await admin.post('/leads', LEAD);
  expect(await admin.post(`/leads/${lead.id}/convert`)).toMatchObject({
    name: 'Casey Client',
    ...CONTACT,
    ...LOCATION,
    fromLeadId: lead.id,
  });
});

test('a converted lead gives the client its quotes', async () => {
  const admin = await signUp(server);
  const lead = await admin.post('/leads', LEAD);
  const quote = await createQuote(admin, { leadId: lead.id });
  const client = await admin.post(`/leads/${lead.id}/convert`);
  expect(await admin.list(`/quotes?clientId=${client.id}`)).toMatchObject([{ id: quote.id }]);
});

test.each([
  ['/leads', LEAD],
  ['/accounts', { name: 'Bayside Strata' }],
])('a record in %s converts only once', async (path, fields) => {
  const admin = await signUp(server);
  const { id } = await admin.post(path, fields);
  await admin.post(`${path}/${id}/convert`);
  expect((await refusalOf(admin.post(`${path}/${id}/convert`))).status).toBe(409);
});

test('two offline phones that convert one lead create one client', async () => {
  const admin = await signUp(server);
  const { id } = await admin.post('/leads', LEAD);
  const [first, second] = [await openPhone(server, admin), await openPhone(server, admin)];
  await first.perform(convertLead, { id });
  const clientId = await second.perform(convertLead, { id });
  await first.sync();
  await second.sync();
  expect(await admin.list('/clients')).toMatchObject([{ id: clientId }]);
});

test('a lead with an account converts to a client named after the account', async () => {
  const admin = await signUp(server);
  const account = await admin.post('/accounts', { name: 'Bayside Strata' });
  const lead = await admin.post('/leads', { ...LEAD, accountId: account.id });
  expect(await admin.post(`/leads/${lead.id}/convert`)).toMatchObject({
    name: 'Bayside Strata',
    contactName: 'Casey Client',
    ...CONTACT,
    fromAccountId: account.id,
  });
});

test('a converted account gets one pinned site for each address of its leads', async () => {
  const admin = await signUp(server);
  const { id: accountId } = await admin.post('/accounts', { name: 'Bayside Strata' });
  await admin.post('/leads', { title: 'Intercom', address: '12 harbour road,', accountId });
  await admin.post('/leads', { ...LEAD, accountId });
  const client = await admin.post(`/accounts/${accountId}/convert`);
  expect(await admin.list(`/sites?clientId=${client.id}`)).toMatchObject([{ lat: LOCATION.lat }]);
});

test('a job won from an account’s lead is at the lead’s address', async () => {
  const admin = await signUp(server);
  const account = await admin.post('/accounts', { name: 'Bayside Strata', address: 'PO Box 7' });
  const lead = await admin.post('/leads', { ...LEAD, accountId: account.id });
  const quote = await createQuote(admin, { leadId: lead.id });
  await admin.post(`/quotes/${quote.id}/accept`);
  const { jobId } = await admin.post(`/quotes/${quote.id}/convert`);
  const { siteId } = await admin.get(`/jobs/${jobId}`);
  expect(await admin.get(`/sites/${siteId}`)).toMatchObject(LOCATION);
});

test('a new lead of a converted account belongs to its client', async () => {
  const admin = await signUp(server);
  const { id: accountId } = await admin.post('/accounts', { name: 'Bayside Strata' });
  const client = await admin.post(`/accounts/${accountId}/convert`);
  expect((await admin.post('/leads', { ...LEAD, accountId })).clientId).toBe(client.id);
});

test('a lead that is removed from a converted account leaves its client', async () => {
  const admin = await signUp(server);
  const { id: accountId } = await admin.post('/accounts', { name: 'Bayside Strata' });
  await admin.post(`/accounts/${accountId}/convert`);
  const lead = await admin.post('/leads', { ...LEAD, accountId });
  expect((await admin.patch(`/leads/${lead.id}`, { accountId: null })).clientId).toBeNull();
});

test('a lead can be converted into an existing client', async () => {
  const admin = await signUp(server);
  const { id: clientId } = await admin.post('/clients', { name: 'C. Client' });
  const lead = await admin.post('/leads', LEAD);
  await admin.post(`/leads/${lead.id}/convert`, { clientId });
  expect(await admin.list('/clients')).toHaveLength(1);
  expect((await admin.get(`/leads/${lead.id}`)).clientId).toBe(clientId);
});

test('a client’s timeline merges the history of its account, leads and jobs', async () => {
  const admin = await signUp(server);
  const account = await admin.post('/accounts', { name: 'Bayside Strata' });
  await createNote(admin, 'account', account, 'On the account');
  const lead = await admin.post('/leads', { ...LEAD, accountId: account.id });
  await createNote(admin, 'lead', lead, 'On the lead');
  await createNote(admin, 'lead', await admin.post('/leads', LEAD), 'On an unrelated lead');
  const client = await admin.post(`/accounts/${account.id}/convert`);
  await createNote(admin, 'job', await admin.post('/jobs', { clientId: client.id }), 'On the job');

  const notes = await admin.list(`/clients/${client.id}/timeline?kind=note`);
  expect(notes.map(note => note.text)).toEqual(['On the job', 'On the lead', 'On the account']);
});

test('a timeline continues at its cursor', async () => {
  const admin = await signUp(server);
  const account = await admin.post('/accounts', { name: 'Bayside Strata' });
  for (const text of ['First', 'Second', 'Third']) {
    await createNote(admin, 'account', account, text);
  }
  const path = `/accounts/${account.id}/timeline?limit=2`;
  const { next } = await admin.get(path);
  expect(await admin.get(`${path}&cursor=${next}`)).toMatchObject({
    items: [{ text: 'First' }],
    next: null,
  });
});

test('another business’s timeline is not found', async () => {
  const client = await (await signUp(server)).post('/clients', { name: 'Casey Client' });
  const otherAdmin = await signUp(server);
  expect((await refusalOf(otherAdmin.get(`/clients/${client.id}/timeline`))).status).toBe(404);
});
