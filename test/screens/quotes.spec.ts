import { range } from 'es-toolkit';
import { createPhoto } from '../support/files';
import { hire, newEmail, openJob, signUp } from '../support/firm';
import {
  attachFile,
  createCableSupplier,
  createPdfFile,
  createQuote,
  getPageImages,
  getPageTexts,
  listLines,
} from '../support/quotes';
import { archiveClosedRecords } from '../support/sales';
import { expect, test } from '../support/screens';

const THREE_LINES = [
  { description: 'Cable', cost: '100' },
  { description: 'Conduit', cost: '200' },
  { description: 'Electrician', kind: 'labour', unit: 'h', cost: '40', sell: '90' },
];

async function openQuoteList(app) {
  await app.tab('Sales');
  await app.chip('Quotes');
}

async function openQuote(app) {
  await openQuoteList(app);
  await app.tapRow('New switchboard');
}

test('a quote written and sent offline is emailed on reconnection', async ({ openApp, server }) => {
  const clientEmail = newEmail('casey');
  const app = await openApp(await signUp(server));
  await app.setOffline(true);
  await openQuoteList(app);
  await app.tap('Add quote');
  await app.tapRow('Client:');
  await app.fill({ 'Search, or type a new name': 'Casey Client' });
  await app.tap('Add “Casey Client”');
  await app.submit({ Title: 'Shed power' }, 'Create quote');
  await app.tap('Add line');
  await app.fill({ Description: 'Sub-board', 'Unit cost': '100' });
  await app.tap('Save and add another');
  await expect(app.field('Description')).toBeEmpty();
  await app.chip('Labour');
  await app.submit({
    Description: 'Install',
    Quantity: '2',
    'Unit cost': '40',
    'Sell price': '90',
  });
  await app.seeFact('Profit', '$125.00');
  await app.tap('Send quote');
  await app.submit({ 'Send to': clientEmail }, 'Send');
  await app.see('The email goes out when this phone is back online.');

  await app.setOffline(false);
  expect((await server.mailbox.waitFor(clientEmail)).text).toContain('Q-0001 for $335.50');
  await app.see(/^Emailed/);
});

test('a price list suggestion fills in the cost and the supplier', async ({ openApp, server }) => {
  const admin = await signUp(server);
  const supplier = await createCableSupplier(admin);
  const quote = await createQuote(admin, { lines: [] });
  const app = await openApp(admin);
  await openQuote(app);
  await app.tap('Add line');
  await app.fill({ Description: 'earth twin' });
  await app.tapRow('Twin and earth cable');
  await app.submit({ Quantity: '100' });
  await expect
    .poll(() => listLines(admin, quote))
    .toMatchObject([{ supplierId: supplier.id, code: 'TE25', unit: 'm', amount: '230.00' }]);
});

test('a field worker picks from the price list and sees no money', async ({ openApp, server }) => {
  const admin = await signUp(server);
  await createCableSupplier(admin);
  const worker = await hire(server, admin);
  const { job } = await openJob(admin, [worker.id]);
  const app = await openApp(worker);
  await app.tab('Jobs');
  await app.tapRow('Rewire kitchen');
  await app.chip('Materials');
  await app.tap('Add material');
  await app.tap('Search price lists');
  await app.tapRow('Twin and earth cable');
  await app.seeNo(/\$|Unit cost|Profit/);
  await app.submit({ Quantity: '10' });
  await expect.poll(() => listLines(admin, job)).toMatchObject([{ amount: '23.00' }]);
});

test('labour from a recent quote is added at its last rate', async ({ openApp, server }) => {
  const admin = await signUp(server);
  await createQuote(admin, { title: 'Earlier quote', lines: THREE_LINES });
  await createQuote(admin, { lines: [] });
  const app = await openApp(admin);
  await openQuote(app);
  await app.tap('Add line');
  await app.chip('Labour');
  await app.tapRow('Electrician');
  await app.submit({ Quantity: '3' });
  await app.see('3 h × $90.00');
});

test('one margin is previewed, then applied to all materials', async ({ openApp, server }) => {
  const admin = await signUp(server);
  await createQuote(admin, { lines: THREE_LINES });
  const app = await openApp(admin);
  await openQuote(app);
  await app.tap('Set margin');
  await app.fill({ 'Margin on cost': '50' });
  await app.seeFact('Subtotal', '$540.00');
  await app.submit({}, 'Apply to 2 materials');
  await app.see('1 × $300.00');
});

test('lines move by an arrow, and by selecting a destination', async ({ openApp, server }) => {
  const admin = await signUp(server);
  const quote = await createQuote(admin, { lines: THREE_LINES });
  const getOrder = async () => (await listLines(admin, quote)).map(line => line.description);
  const app = await openApp(admin);
  await openQuote(app);
  await app.tap('Reorder');
  await app.tap('Move Cable down');
  await expect.poll(getOrder).toEqual(['Conduit', 'Cable', 'Electrician']);
  await app.tapRow('3 Electrician');
  await app.tapRow('1 Conduit');
  await expect.poll(getOrder).toEqual(['Electrician', 'Conduit', 'Cable']);
});

test('a long quote keeps its scroll position after an edit', async ({ openApp, server }) => {
  const admin = await signUp(server);
  const lines = range(60).map(index => ({ description: `Item ${index}`, sell: '10' }));
  await createQuote(admin, { lines });
  const app = await openApp(admin);
  await openQuote(app);
  await app.text('Item 0').hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 10_000);
    await expect(app.text('Item 59')).toBeInViewport({ timeout: 1000 });
  }).toPass();
  await app.tapRow('Item 59');
  await app.submit({ Quantity: '7' });
  await expect(app.text('7 × $10.00')).toBeInViewport();
});

test('the shared PDF has the logo, the photo and the attached PDF', async ({ openApp, server }) => {
  const admin = await signUp(server);
  const quote = await createQuote(admin);
  await attachFile(admin, quote, await createPdfFile('Rated 63 A'));
  await attachFile(admin, quote, await createPhoto());
  const app = await openApp(admin);
  await app.tab('More');
  await app.tapRow('Business settings');
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.tap('Choose logo');
  await (await fileChooser).setFiles(await createPhoto());
  await expect(app.button('Change logo')).toBeVisible();
  await app.back();

  await openQuote(app);
  await app.tap('Send quote');
  const { bytes } = await app.download('Share PDF');
  expect(await getPageImages(bytes, 1)).toHaveLength(1);
  expect(await getPageImages(bytes, 2)).toHaveLength(1);
  expect((await getPageTexts(bytes))[2]).toBe('Rated 63 A');
});

test('an expired quote is found by its filter, and can be extended', async ({
  openApp,
  server,
}) => {
  const admin = await signUp(server);
  await createQuote(admin, { expiryDate: '2020-01-31' });
  await createQuote(admin, { title: 'Current quote' });
  const app = await openApp(admin);
  await openQuoteList(app);
  await app.chip('Expired');
  await app.seeNo('Current quote');
  await app.tapRow('New switchboard');
  await app.tap('Extend 30 days');
  await app.see(/^Valid until/);
});

test('a quote outside the working set can be duplicated', async ({ openApp, server }) => {
  const admin = await signUp(server);
  await admin.post(`/quotes/${(await createQuote(admin)).id}/decline`);
  await archiveClosedRecords(server, admin);
  const app = await openApp(admin);
  await openQuote(app);
  await app.tap('Quote actions');
  await app.tapRow('Duplicate quote');
  await app.submit({ Title: 'Option B' }, 'Create quote');
  await app.see('Quote Q-0002');
  await app.seeFact('Total', '$137.50');
});

test('a quote is deleted after a confirmation', async ({ openApp, server }) => {
  const admin = await signUp(server);
  await createQuote(admin);
  const app = await openApp(admin);
  await openQuote(app);
  await app.chip('Details');
  await app.tap('Delete quote');
  await app.tap('Delete');
  await app.see('No quotes yet');
});

test('each new labour line starts at the staff’s rates', async ({ openApp, server }) => {
  const admin = await signUp(server);
  await hire(server, admin);
  const quote = await admin.post('/quotes', {
    title: 'New switchboard',
    leadId: (await admin.post('/leads', { title: 'Board' })).id,
  });
  const app = await openApp(admin);
  await openQuote(app);
  await app.tap('Add line');
  await app.chip('Labour');
  await app.fill({ Description: 'Rough-in' });
  await app.tap('Save and add another');
  await app.see('1 added');
  await app.submit({ Description: 'Fit-off' });
  const price = { cost: '40.00', sell: '90.00' };
  await expect.poll(() => listLines(admin, quote)).toMatchObject([price, price]);
});
