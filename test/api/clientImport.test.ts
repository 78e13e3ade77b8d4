import { beforeEach, expect, test } from 'vitest';
import { MAX_CLIENT_ROWS } from '../../server/imports/importClients';
import { refusalOf, signUp } from '../support/firm';
import { postCsv } from '../support/purchasing';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();
let admin;
beforeEach(async () => {
  admin = await signUp(server);
});

const importRows = (...rows) => postCsv(admin, '/clients/import', rows.join('\n'));

test('split names and addresses are joined', async () => {
  await importRows(
    'Company Name,First Name,Last Name,E-mail,Mobile,Street 1,City,State,Post Code',
    'Kōwhai Café,Mere,Paki,Mere@Example.com,021 555 0100,4 Fern St,Hobart,TAS,0870',
  );
  expect(await admin.list('/clients')).toMatchObject([
    {
      name: 'Kōwhai Café',
      contactName: 'Mere Paki',
      email: 'mere@example.com',
      phone: '021 555 0100',
      address: '4 Fern St, Hobart TAS 0870',
    },
  ]);
});

test("a client without a company takes the person's name", async () => {
  await importRows('Company,First name,Surname', ',Lee,Chan');
  expect(await admin.list('/clients')).toMatchObject([{ name: 'Lee Chan', contactName: '' }]);
});

test('the first of several email addresses is used', async () => {
  await importRows('Name,Email', 'Lee,Lee <lee@example.com>; accounts@example.com');
  expect(await admin.list('/clients')).toMatchObject([{ email: 'lee@example.com' }]);
});

test('an address over several lines is kept', async () => {
  await importRows('Name,Phone,Address', 'Lee,555,"4 Fern St\nHobart, TAS, 7000"');
  expect(await admin.list('/clients')).toMatchObject([{ address: '4 Fern St\nHobart, TAS, 7000' }]);
});

test('invalid rows are skipped and listed', async () => {
  const result = await importRows('Name,Email', 'Lee,', ',sam@example.com', 'Kim,kim at home');
  expect(result).toMatchObject({
    imported: 1,
    errors: [
      { row: 3, reason: 'It has no name.' },
      { row: 4, reason: expect.stringContaining('Email:') },
    ],
  });
});

test('existing clients are not added again', async () => {
  await admin.post('/clients', { name: 'LEE', email: 'lee@example.com' });
  const rows = ['Name,Email', 'Lee,lee@example.com', 'Lee,other@example.com'];
  expect(await importRows(...rows)).toMatchObject({ imported: 1, unchanged: 1 });
  expect(await importRows(...rows)).toMatchObject({ imported: 0, unchanged: 2 });
});

test('an existing client is recognised by name and phone number', async () => {
  await admin.post('/clients', { name: 'Lee', phone: '(02) 5550 0101' });
  const result = await importRows('Name,Email,Phone', 'Lee,lee@example.com,+61 2 5550 0101');
  expect(result).toMatchObject({ imported: 0, unchanged: 1 });
});

test('a preview adds nobody', async () => {
  const preview = await postCsv(admin, '/clients/import?preview=true', 'Name\nLee');
  expect(preview.added).toBe(1);
  expect(await admin.list('/clients')).toEqual([]);
});

test('a file over the row limit is refused', async () => {
  const problem = await refusalOf(importRows('Name', 'Lee\n'.repeat(MAX_CLIENT_ROWS + 1)));
  expect(problem).toMatchObject({ status: 413, detail: 'A file can have at most 20,000 rows.' });
});
