import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { leadWrites } from '@jobwren/domain/sales/leads';
import { openJob, signUp } from '../support/firm';
import { openPhone } from '../support/phone';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();

async function quoteDeclinedLongAgo(admin) {
  const quote = await admin.post('/quotes', { clientId: (await openJob(admin)).client.id });
  await admin.post('/line-items', {
    parentType: 'quote',
    parentId: quote.id,
    description: 'Board',
  });
  await admin.post(`/quotes/${quote.id}/decline`);
  const longAgo = new Date(Date.now() - 61 * 24 * 3600_000);
  for (const [table, column] of [
    ['quotes', 'updated_at'],
    ['line_items', 'updated_at'],
    ['tasks', 'updated_at'],
    ['families', 'changed_at'],
  ]) {
    await server.services.db(table).where('business_id', admin.business.id).update(column, longAgo);
  }
  return quote;
}

test('a closed, old quote stays off the phone until it changes, and then comes whole', async () => {
  const admin = await signUp(server);
  const quote = await quoteDeclinedLongAgo(admin);
  const phone = await openPhone(server, admin);
  expect(['quotes', 'lineItems', 'tasks'].map(kind => phone.view.list(kind).length)).toEqual([
    0, 0, 1,
  ]);
  await admin.patch(`/quotes/${quote.id}`, { title: 'Revived' });
  await phone.sync();
  expect(phone.view.list('lineItems')).toMatchObject([{ description: 'Board' }]);
});

test('an older record that was looked at once opens offline', async () => {
  const admin = await signUp(server);
  const { id } = await quoteDeclinedLongAgo(admin);
  const phone = await openPhone(server, admin);
  await phone.exchange.fetchOlder({ kind: 'quotes', id });
  await phone.reopen();
  expect(phone.view.list('lineItems', { parentId: id })).toHaveLength(1);
});

test('?archived=true lists only the records outside the working set', async () => {
  const admin = await signUp(server);
  const { id } = await quoteDeclinedLongAgo(admin);
  expect((await admin.get('/quotes?archived=true')).items).toMatchObject([{ id }]);
});

test('?q= matches a job by the name of its client', async () => {
  const admin = await signUp(server);
  const client = await admin.post('/clients', { name: 'Harbour Dental' });
  const { id } = await admin.post('/jobs', { clientId: client.id, title: 'Rewire' });
  await openJob(admin);
  expect((await admin.get('/jobs?q=dental+rewire')).items).toMatchObject([{ id }]);
});

test('a copy of several pages misses nothing that changes between them', async () => {
  const admin = await signUp(server);
  const phone = await openPhone(server, admin);
  for (const number of range(2100)) {
    await phone.perform(leadWrites.create, { title: `Lead ${number}` });
  }
  await phone.sync();
  const [firstId] = phone.view
    .list('leads')
    .map(lead => lead.id)
    .sort();
  await phone.copy.erase();
  await phone.reopen();
  expect(await phone.exchange.pull()).toBe(true);
  await admin.patch(`/leads/${firstId}`, { title: 'Changed between pages' });
  await phone.sync();
  await phone.sync();
  expect(phone.view.list('leads')).toHaveLength(2100);
  expect(phone.view.get('leads', firstId).title).toBe('Changed between pages');
});
