import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { collections } from '@jobwren/domain/records/collections';
import { searchedFields } from '@jobwren/domain/search/fields';
import { parseSearchTerms } from '@jobwren/domain/search/terms';
import { RecordStore } from '../../src/services/recordStore';
import { buildSearchIndex, filterMatches } from '../../src/services/searchIndex';
import { hire, openJob, refusalOf, signUp } from '../support/firm';
import { createIssuedInvoice } from '../support/invoices';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();
const localCopy = new RecordStore();
let admin;

beforeAll(async () => {
  admin = await signUp(server);
  const client = await admin.post('/clients', {
    name: 'Siobhán O’Brien',
    phone: '(02) 5550-0168',
    address: '27 Bellbird Avenue\nEarlwood',
  });
  await admin.post('/clients', { name: '李明 100%', phone: '+61 (0)491 570 156 or 5550 0777' });
  const site = await admin.post('/sites', { clientId: client.id, address: '4 Wharf Lane' });
  const job = await admin.post('/jobs', { clientId: client.id, siteId: site.id, title: 'Rewire' });
  await createIssuedInvoice(admin, { jobId: job.id, reference: 'TJ-2291' }, [{ sell: '100' }]);
  const account = await admin.post('/accounts', { name: 'Quayside Strata' });
  const lead = await admin.post('/leads', {
    title: 'Car park',
    accountId: account.id,
    phone: '0491570313',
  });
  await admin.post('/quotes', { leadId: lead.id, title: 'Battens' });

  for (const kind of Object.keys(searchedFields)) {
    const rows = await admin.list(collections[kind].path);
    localCopy.apply(rows.map(row => ({ kind, id: row.id, row })));
  }
});

const searchServer = (kind, text, user = admin) =>
  user.list(`${collections[kind].path}?q=${encodeURIComponent(text)}`);
const searchLocalCopy = (kind, text) =>
  filterMatches(localCopy.list(kind), buildSearchIndex(localCopy, kind), parseSearchTerms(text));
const getLabels = rows => rows.map(row => row.number ?? row.name ?? row.title);

describe.each([
  ['the server', searchServer],
  ['the local copy', searchLocalCopy],
])('%s', (_name, search) => {
  test.each([
    ['clients', "o'brien SIOBHAN", ['Siobhán O’Brien']],
    ['clients', 'siobhán obrien', ['Siobhán O’Brien']],
    ['clients', '27 Bellbird Avenue, Earlwood', ['Siobhán O’Brien']],
    ['clients', 'wharf lane', ['Siobhán O’Brien']],
    ['clients', '0255500168', ['Siobhán O’Brien']],
    ['clients', '+61255500168', ['Siobhán O’Brien']],
    ['clients', '+61 2 555', ['Siobhán O’Brien']],
    ['clients', 'brien 02 5550 0168', ['Siobhán O’Brien']],
    ['clients', '0491 570 156', ['李明 100%']],
    ['clients', '02 5550 0777', ['李明 100%']],
    ['clients', '02 5550 0169', []],
    ['clients', '李', ['李明 100%']],
    ['clients', '%', ['李明 100%']],
    ['clients', 'brien :word ? \\', []],
    ['jobs', 'wharf lane', ['J-0001']],
    ['jobs', '5550 0168', ['J-0001']],
    ['jobs', 'rewire quayside', []],
    ['leads', 'quayside', ['Car park']],
    ['quotes', '+61 491 570 313', ['Q-0001']],
    ['invoices', 'INV-0001', ['INV-0001']],
    ['invoices', 'inv1', ['INV-0001']],
    ['invoices', 'tj2291', ['INV-0001']],
    ['invoices', 'brien rewire', ['INV-0001']],
    ['invoices', '$110.00', ['INV-0001']],
    ['accounts', 'strata', ['Quayside Strata']],
  ])('searching %s for "%s" finds %j', async (kind, text, expected) => {
    expect(getLabels(await search(kind, text))).toEqual(expected);
  });
});

test('/search/jobs finds what /jobs finds', async () => {
  expect(getLabels(await admin.list('/search/jobs?q=wharf'))).toEqual(['J-0001']);
});

describe('after a write', () => {
  let owner, client, site;

  beforeEach(async () => {
    owner = await signUp(server);
    client = await owner.post('/clients', { name: 'Abbott' });
    site = await owner.post('/sites', { clientId: client.id, address: '9 Quarry Road' });
    const job = await owner.post('/jobs', { clientId: client.id, title: 'Rewire' });
    await createIssuedInvoice(owner, { jobId: job.id }, [{ sell: '100' }]);
  });

  test('an invoice is found by the new name of its client', async () => {
    await owner.patch(`/clients/${client.id}`, { name: 'Zammit' });
    expect(getLabels(await searchServer('invoices', 'zammit', owner))).toEqual(['INV-0001']);
  });

  test('an invoice is not found by the old name of its client', async () => {
    await owner.patch(`/clients/${client.id}`, { name: 'Zammit' });
    expect(await searchServer('invoices', 'abbott', owner)).toEqual([]);
  });

  test('a client is found by the new address of a site', async () => {
    await owner.patch(`/sites/${site.id}`, { address: '1 Dock Lane' });
    expect(getLabels(await searchServer('clients', 'dock', owner))).toEqual(['Abbott']);
  });

  test('a client is not found by a deleted site', async () => {
    await owner.delete(`/sites/${site.id}`);
    expect(await searchServer('clients', 'quarry', owner)).toEqual([]);
  });

  test('a deleted client leaves no stored text', async () => {
    const { id } = await owner.post('/clients', { name: 'Doyle' });
    await owner.delete(`/clients/${id}`);
    expect(await server.services.db('search_texts').where({ record_id: id })).toEqual([]);
  });
});

test('search results continue on the next page', async () => {
  const owner = await signUp(server);
  for (const title of ['Fan one', 'Other', 'Fan two', 'Fan three']) {
    await owner.post('/leads', { title });
  }
  const firstPage = await owner.get('/leads?q=fan&limit=2');
  const secondPage = await owner.list(`/leads?q=fan&cursor=${firstPage.next}`);
  expect(getLabels([...firstPage.items, ...secondPage])).toEqual([
    'Fan three',
    'Fan two',
    'Fan one',
  ]);
});

test('records that were stored before the search index existed are found after a restart', async () => {
  await server.restart(() => server.runSql('delete from search_texts'));
  expect(getLabels(await searchServer('invoices', 'brien wharf'))).toEqual(['INV-0001']);
});

test('another business finds none of these records', async () => {
  expect(await searchServer('jobs', 'rewire', await signUp(server))).toEqual([]);
});

test('a field worker finds only their own jobs', async () => {
  const owner = await signUp(server);
  const worker = await hire(server, owner);
  const { job } = await openJob(owner, [worker.id]);
  await openJob(owner);
  expect(getLabels(await searchServer('jobs', 'casey', worker))).toEqual([job.number]);
});

test('a field worker cannot search invoices', async () => {
  const worker = await hire(server, admin);
  expect(await refusalOf(searchServer('invoices', 'inv', worker))).toMatchObject({ status: 403 });
});
