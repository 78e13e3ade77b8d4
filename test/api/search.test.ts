import { beforeAll, describe, expect, test } from 'vitest';
import { collections } from '@jobwren/domain/records/collections';
import { searchedFields } from '@jobwren/domain/search/fields';
import { buildSearchIndex, findMatches } from '../../src/screens/search/searchIndex';
import { RecordStore } from '../../src/services/recordStore';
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
  user.list(`/search/${kind}?q=${encodeURIComponent(text)}`);
const searchLocalCopy = (kind, text) => findMatches(buildSearchIndex(localCopy, kind), text);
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
  ])('searching %s for "%s" finds %j', async (kind, text, expected) => {
    expect(getLabels(await search(kind, text))).toEqual(expected);
  });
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
