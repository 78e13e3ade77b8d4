import { signUp } from '../support/firm';
import { addSupplier, importPriceRows } from '../support/purchasing';
import { expect, test } from '../support/screens';

async function chooseCsv(app, rows) {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.tap('Choose CSV file'),
  ]);
  await chooser.setFiles({
    name: 'march-export.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(rows.join('\n')),
  });
}

async function openPriceLists(openApp, admin) {
  const app = await openApp(admin);
  await app.tab('More');
  await app.tapRow('Price lists');
  return app;
}

test('check 12: valid rows are imported, and the bad cost row is reported', async ({
  server,
  openApp,
}) => {
  const app = await openPriceLists(openApp, await signUp(server));
  await app.shot('price-lists-empty');
  await app.tap('Add supplier');
  await app.fill({ Name: 'Volt Wholesale', Email: 'orders@volt.example', Phone: '02 5550 0171' });
  await app.shot('supplier-form');
  await app.tap('Save');
  await app.tap('Import price list');
  await app.shot('import-file');
  await chooseCsv(app, [
    'Product Code,Item Description,UOM,Trade Price,RRP',
    '00450,Conduit elbow 90° 20 mm,each,$1.20,$2.10',
    'HP-7,Heat pump 7 kW,each,POA,',
    'TE-25,Twin and earth cable 2.5 mm²,m,$1.84,$3.20',
  ]);
  await expect(app.button('Cost: Trade Price')).toBeVisible();
  await app.shot('import-columns');
  await app.tap('Preview');
  await app.seeFact('New', '2');
  await app.see('Row 3');
  await app.see('The cost of HP-7 is “POA”, which is not a number.');
  await app.shot('import-preview');
  await app.tap('Import 2 items');
  await app.see('2 items imported');
  await app.shot('import-result');
  expect((await app.download('Share list')).bytes.toString()).toContain('3,"The cost of HP-7');
  await app.tap('Done');
  await app.see('00450');
  await app.see('$1.84');
  await app.seeNo('Heat pump');
  await app.shot('supplier');
});

test('an ambiguous file is imported after two questions', async ({ server, openApp }) => {
  const admin = await signUp(server);
  await addSupplier(admin);
  const app = await openPriceLists(openApp, admin);
  await app.tapRow('Volt Wholesale');
  await app.tap('Import price list');
  await chooseCsv(app, ['Code;Description;Price 1;Price 2', 'DB-12;Switchboard;1.600;1.480']);
  await app.tap('Preview');
  await app.see('Which column is the cost: “Price 1” or “Price 2”?');
  await app.tapRow('Cost:');
  await app.chip('Price 2');
  await app.tap('Preview');
  await app.see('Row 2 has the cost “1.480”');
  await app.shot('import-number-style');
  await app.chip('1.234,50');
  await app.tap('Preview');
  await app.tap('Change columns');
  await app.tap('Preview');
  await app.tap('Import 1 item');
  await app.see('1 item imported');
  expect(await admin.list('/price-items')).toMatchObject([{ cost: '1480.00' }]);
});

test("search shows each supplier's cost after an offline restart", async ({ server, openApp }) => {
  const admin = await signUp(server);
  await importPriceRows(admin, await addSupplier(admin), [
    'TE-25,Twin and earth cable 2.5 mm²,m,1.84',
    'X,Clip,each,0.05',
  ]);
  await importPriceRows(admin, await addSupplier(admin, 'Lumen Lighting'), [
    '4102,Cable twin and earth 2.5mm,m,1.93',
  ]);
  const app = await openPriceLists(openApp, admin);
  await app.shot('price-lists');
  await app.fill({ 'Search by code or words': 'cable' });
  await app.see('$1.84');
  await app.see('$1.93');

  await app.setOffline(true);
  await app.open();
  await app.tab('More');
  await app.tapRow('Price lists');
  await app.fill({ 'Search by code or words': '2.5mm twin' });
  await app.see('$1.84');
  await app.see('$1.93');
  await app.seeNo('Clip');
  await app.shot('price-search');
});

test('a client list is imported', async ({ server, openApp }) => {
  const app = await openApp(await signUp(server));
  await app.tab('Sales');
  await app.chip('Clients');
  await app.tap('Import clients');
  await chooseCsv(app, [
    'Company,First Name,Last Name,Email,Street,City',
    'Little Finch Café,Mere,Paki,mere@finch.example,41 Kettle Street,Newtown',
    ',Lee,Chan,lee@example.com,9 High Road,Enmore',
  ]);
  await app.tap('Preview');
  await app.seeFact('New', '2');
  await app.shot('import-clients');
  await app.tap('Import 2 clients');
  await app.tap('Done');
  await app.see('Lee Chan');
});
