import { readdir } from 'node:fs/promises';
import { range } from 'es-toolkit';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { enter } from '../../dev/caller';
import { DEMO_PASSWORD, demoStaff } from '../../dev/demo/firm';
import { seedDemo } from '../../dev/demo/seed';
import { openJob, PASSWORD, refusalOf, signUp } from '../support/firm';
import { setUpServerFixture } from '../support/serverFixture';
import { readZipEntries } from '../support/zip';

const server = setUpServerFixture();

async function downloadExport(admin, query = '') {
  const response = await admin.send('GET', `/exports/business.zip${query}`);
  return readZipEntries(await response.arrayBuffer());
}

const parseCsv = bytes => Papa.parse(bytes.toString(), { header: true, skipEmptyLines: true }).data;

async function uploadDocument(admin, name) {
  const form = new FormData();
  form.set('jobId', (await openJob(admin)).job.id);
  form.set('name', name);
  form.set('file', new Blob(['Site plan'], { type: 'text/plain' }));
  return admin.post('/files', form);
}

async function listTablesWithRows(businessId) {
  const tables = await server.runSql(
    "select table_name from information_schema.columns where column_name = 'business_id'",
  );
  const queries = tables.map(
    ({ table_name: table }) => `select '${table}' as name from ${table} where business_id = $1`,
  );
  return (await server.runSql(queries.join(' union '), [businessId])).map(row => row.name).sort();
}

test('the export holds only the caller’s business, with formulas kept as text', async () => {
  const [admin, otherAdmin] = [await signUp(server), await signUp(server)];
  await admin.post('/clients', { name: '=1+1', address: 'Ngā Kōwhai\nUnit 2' });
  await otherAdmin.post('/clients', { name: 'Another business’s client' });
  expect(parseCsv((await downloadExport(admin))['clients.csv'])).toMatchObject([
    { name: "'=1+1", address: 'Ngā Kōwhai\nUnit 2' },
  ]);
});

test('the export holds every row of a table that is larger than one fetch', async () => {
  const admin = await signUp(server);
  const supplier = await admin.post('/suppliers', { name: 'Wholesaler' });
  const rows = range(2500).map(index => `C${index},Cable,m,1.50`);
  const form = new FormData();
  form.set('file', new Blob([['code,description,unit,cost', ...rows].join('\n')]), 'prices.csv');
  await admin.post(`/suppliers/${supplier.id}/price-list`, form);
  expect(parseCsv((await downloadExport(admin))['price_items.csv'])).toHaveLength(2500);
});

test('the export holds uploaded files, under names that stay inside the archive', async () => {
  const admin = await signUp(server);
  await uploadDocument(admin, '../../plan.txt');
  const files = Object.entries(await downloadExport(admin)).filter(
    ([path]) => !path.endsWith('.csv'),
  );
  expect(files).toEqual([
    [expect.stringMatching(/^files\/[^/]+plan\.txt$/), Buffer.from('Site plan')],
  ]);
});

test('includeFiles=false exports only the tables', async () => {
  const admin = await signUp(server);
  await uploadDocument(admin, 'plan.txt');
  const paths = Object.keys(await downloadExport(admin, '?includeFiles=false'));
  expect(paths.filter(path => !path.endsWith('.csv'))).toEqual([]);
});

test('deleting the business requires the admin’s password', async () => {
  const admin = await signUp(server);
  const problem = await refusalOf(admin.post('/business/delete', { password: 'incorrect' }));
  expect(problem).toMatchObject({ status: 422, errors: [{ field: 'password' }] });
  expect(await admin.get('/business')).toMatchObject({ id: admin.business.id });
});

test('deleting the business leaves none of its rows or files', async () => {
  await seedDemo(server);
  const admin = await enter(server.url, '/auth/login', {
    email: demoStaff.admin.email,
    password: DEMO_PASSWORD,
  });
  await uploadDocument(admin, 'plan.txt');
  await admin.post('/business/delete', { password: DEMO_PASSWORD });
  expect(await listTablesWithRows(admin.business.id)).toEqual([]);
  const paths = await readdir(server.environment.FILES_DIR, { recursive: true });
  expect(paths.filter(path => path.includes(admin.business.id))).toEqual([]);
});

test('deleting one business leaves another untouched', async () => {
  const [admin, otherAdmin] = [await signUp(server), await signUp(server)];
  const file = await uploadDocument(otherAdmin, 'plan.txt');
  await admin.post('/business/delete', { password: PASSWORD });
  expect(await (await otherAdmin.send('GET', `/files/${file.id}`)).text()).toBe('Site plan');
});
