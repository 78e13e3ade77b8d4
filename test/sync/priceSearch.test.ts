import fc from 'fast-check';
import { range } from 'es-toolkit';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { searchPrices } from '../../src/services/prices/searchPrices';
import { hire, openJob, signUp } from '../support/firm';
import { Killed, openPhone } from '../support/phone';
import { addMaterial, addSupplier, importPriceRows } from '../support/purchasing';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();

const ROWS = [
  'TE-250,Twin and earth cable 2.5 mm² drum,drum,184',
  'TE-25,Twin and earth cable 2.5 mm²,m,1.84',
  'X1,Clip for TE-25,each,0.05',
  'P4,Café pendant 4" 100% brass,each,96',
];
// More than two pages.
const buildLongList = cost => range(9000).map(index => `S${index},Screw ${index},each,${cost}`);

async function downloadEditions(phone) {
  await phone.sync();
  while (await phone.priceDownloader.downloadNextPage()) {}
  return phone;
}
const searchPhone = (phone, text) => searchPrices(phone.priceEditions, text);
const listPageKeys = async phone =>
  (await phone.storage.getAllKeys()).filter(key => key.startsWith('pricePages/'));
const getCodes = items => items.map(item => item.code);

let admin, supplier, phone;
async function setUpBusiness() {
  admin = await signUp(server);
  supplier = await addSupplier(admin);
  await importPriceRows(admin, supplier, ROWS);
  phone = await downloadEditions(await openPhone(server, admin));
}
const searchServer = text => admin.list(`/price-items?q=${encodeURIComponent(text)}`);

describe('search', () => {
  beforeAll(setUpBusiness);

  test.each([
    ['te-25', ['TE-25', 'TE-250', 'X1']],
    ['te250', ['TE-250']],
    ['CABLE twin', ['TE-25', 'TE-250']],
    ['drum 2.5mm2', ['TE-250']],
    ['cafe 4”', ['P4']],
    ['%', ['P4']],
    ['_', []],
    ['cable brass', []],
  ])('"%s" gives %j on the phone and the server', async (text, expectedCodes) => {
    expect(getCodes(await searchPhone(phone, text))).toEqual(expectedCodes);
    expect(getCodes(await searchServer(text))).toEqual(expectedCodes);
  });

  test('the phone and the server find the same items for any words', async () => {
    const words = fc.array(fc.constantFrom('e', '25', 'te', 'cl', 'ca', 'drum', '4', 'an', 'z'), {
      maxLength: 3,
    });
    const getSortedIds = items => items.map(item => item.id).sort();
    await fc.assert(
      fc.asyncProperty(words, async selected => {
        const text = selected.join(' ');
        expect(getSortedIds(await searchPhone(phone, text))).toEqual(
          getSortedIds(await searchServer(text)),
        );
      }),
    );
  });

  test('the server pages its results', async () => {
    const firstPage = await admin.get('/price-items?limit=3');
    const lastPage = await admin.get(`/price-items?limit=3&cursor=${firstPage.next}`);
    expect(lastPage).toMatchObject({ items: [{ code: 'X1' }], next: null });
  });

  test('another business finds nothing', async () => {
    expect(await (await signUp(server)).list('/price-items')).toEqual([]);
  });

  test('a line is priced from its priceItemId', async () => {
    const [item] = await searchPhone(phone, 'pendant');
    const { job } = await openJob(admin);
    const line = await addMaterial(admin, job, { priceItemId: item.id, description: 'Pendant' });
    expect(line).toMatchObject({
      code: 'P4',
      supplierId: supplier.id,
      cost: '96.00',
      sell: '120.00',
    });
  });
});

describe('editions on the phone', () => {
  beforeEach(setUpBusiness);

  test("a long list does not hide another supplier's cost", async () => {
    await importPriceRows(admin, supplier, buildLongList(1));
    await importPriceRows(admin, await addSupplier(admin, 'Other'), [
      'Z,Screw with a long name,each,2',
    ]);
    await downloadEditions(phone);
    expect(getCodes(await searchPhone(phone, 'screw'))).toContain('Z');
  });

  test('the old edition is searched until the new one is complete', async () => {
    await importPriceRows(admin, supplier, buildLongList(1));
    await phone.sync();
    await phone.priceDownloader.downloadNextPage();
    expect(getCodes(await searchPhone(phone, 'pendant'))).toEqual(['P4']);
    expect(await searchPhone(phone, 'screw')).toEqual([]);
  });

  test.each(range(8))(
    'a kill at storage write %i leaves one whole edition after a restart',
    async writeCount => {
      await importPriceRows(admin, supplier, buildLongList(2));
      await phone.sync();
      let remainingWrites = writeCount;
      phone.survivesWrite = () => remainingWrites-- > 0;
      await expect(downloadEditions(phone)).rejects.toThrow(Killed);

      phone.survivesWrite = () => true;
      await downloadEditions(await phone.reopen());
      expect(await searchPhone(phone, 's8999')).toMatchObject([{ code: 'S8999', cost: '2.00' }]);
      expect(await listPageKeys(phone)).toHaveLength(3);
    },
  );

  test('a field user gets no costs', async () => {
    const worker = await hire(server, admin);
    const workerPhone = await downloadEditions(await openPhone(server, worker));
    expect(await searchPhone(workerPhone, 'pendant')).toMatchObject([{ unit: 'each', cost: null }]);
    expect((await worker.list('/price-items?q=pendant'))[0]).not.toHaveProperty('cost');
  });

  test('a change to the field role removes the stored costs', async () => {
    const clerk = await hire(server, admin, 'office');
    const clerkPhone = await downloadEditions(await openPhone(server, clerk));
    await admin.patch(`/staff/${clerk.id}`, { role: 'field' });
    await downloadEditions(clerkPhone);
    const storedPages = await clerkPhone.storage.getMany(await listPageKeys(clerkPhone));
    expect(Object.values(storedPages)).toEqual([expect.not.stringContaining('96.00')]);
  });

  test('deleting a supplier removes its list', async () => {
    await admin.delete(`/suppliers/${supplier.id}`);
    await downloadEditions(phone);
    expect(await listPageKeys(phone)).toEqual([]);
  });

  test('eraseEditions leaves no page in storage', async () => {
    await phone.priceDownloader.eraseEditions();
    expect(await listPageKeys(phone)).toEqual([]);
  });
});
