import { beforeEach, expect, test } from 'vitest';
import { inOrder } from '@jobwren/domain/records/order';
import { hire, openJob, refusalOf, signUp } from '../support/firm';
import { createKitFixture } from '../support/kits';
import { openPhone } from '../support/phone';
import { importPriceRows } from '../support/purchasing';
import { addLine, createQuote, listLines } from '../support/quotes';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();
let office, fixture, kit, quote;

beforeEach(async () => {
  office = await signUp(server);
  fixture = await createKitFixture(office);
  kit = fixture.kit;
  quote = await createQuote(office, { lines: [] });
});

const addKit = input => office.post(`/quotes/${quote.id}/add-kit`, { kitId: kit.id, ...input });
const getLines = async parent => inOrder(await listLines(office, parent));
const getKitTasks = async ({ id }) => inOrder(await office.list(`/kit-tasks?kitId=${id}`));

test('adding a kit appends its lines, times the quantity', async () => {
  await addLine(office, quote, { description: 'Call-out', sell: '50' });
  expect(await addKit({ qty: '3' })).toMatchObject({ subtotal: '462.80' });
  expect(await getLines(quote)).toMatchObject([
    { description: 'Call-out' },
    { description: 'Cable', qty: '30', amount: '82.80' },
    { description: 'Clips', qty: '3', amount: '30.00' },
    { description: 'Electrician', qty: '3', sell: '100.00' },
  ]);
});

test('each addition gets its own tasks, with their hours, checklists and dependencies', async () => {
  await addKit({ qty: '3' });
  await addKit();
  const tasks = inOrder(await office.list(`/tasks?quoteId=${quote.id}`));
  expect(tasks).toMatchObject([
    { name: 'Run cable', estHours: '4.5', dependsOn: [] },
    { estHours: '1.5', checklist: 'Test polarity', dependsOn: [tasks[0].id] },
    { name: 'Run cable', estHours: '1.5', dependsOn: [] },
    { estHours: '0.5', checklist: 'Test polarity', dependsOn: [tasks[2].id] },
  ]);
});

test('a listed item takes the current cost at the kit’s margin', async () => {
  await importPriceRows(office, fixture.supplier, ['TE25,Cable,m,2.20']);
  await addKit();
  expect((await getLines(quote))[0]).toMatchObject({ cost: '2.20', marginPct: '50', sell: '3.30' });
});

test('an item that is no longer listed keeps the kit’s price', async () => {
  await importPriceRows(office, fixture.supplier, ['TE25,Cable,m,2.20']);
  await addKit();
  expect((await getLines(quote))[1]).toMatchObject({
    cost: '8.00',
    sell: '10.00',
    priceItemId: null,
  });
});

test('the cost that the phone showed takes precedence over the server’s', async () => {
  const [cable] = await getLines(kit);
  const [item] = await office.list('/price-items?q=TE25');
  await addKit({ listedPrices: [{ lineId: cable.id, priceItemId: item.id, cost: '2' }] });
  expect((await getLines(quote))[0]).toMatchObject({ cost: '2.00', sell: '3.00' });
});

test('a quote’s material margin replaces the margins of the kit’s materials', async () => {
  await office.post(`/quotes/${quote.id}/margin`, { marginPct: '100' });
  await addKit();
  expect((await getLines(quote)).map(line => line.sell)).toEqual(['3.68', '16.00', '100.00']);
});

test('a job gets the materials as planned lines, and no labour line', async () => {
  const { job } = await openJob(office);
  const updatedJob = await office.post(`/jobs/${job.id}/add-kit`, { kitId: kit.id, qty: '2' });
  expect(updatedJob.costUsed).toBe('0.00');
  expect(await getLines(job)).toMatchObject([
    { description: 'Cable', qty: '20', used: false, jobId: job.id },
    { description: 'Clips', qty: '2', used: false, jobId: job.id },
  ]);
});

test.each(['0', '-1', 'two', '9999999'])(
  'a quantity of %s is refused and adds nothing',
  async qty => {
    expect(await refusalOf(addKit({ qty }))).toMatchObject({ errors: [{ field: 'qty' }] });
    expect(await getLines(quote)).toEqual([]);
  },
);

test('a converted quote takes no kit', async () => {
  await office.post(`/quotes/${quote.id}/accept`);
  await office.post(`/quotes/${quote.id}/convert`);
  expect((await refusalOf(addKit())).code).toBe('quotes.alreadyConverted');
});

test('saving a task without its predecessor drops the dependency', async () => {
  const partialKit = await office.post('/kits', { name: 'Test', taskIds: [fixture.tasks[1].id] });
  expect(await getKitTasks(partialKit)).toMatchObject([{ predecessorIds: [] }]);
});

test('a dependency cycle among a kit’s tasks is refused', async () => {
  const [first, second] = await getKitTasks(kit);
  const edit = office.patch(`/kit-tasks/${first.id}`, { predecessorIds: [second.id] });
  expect((await refusalOf(edit)).code).toBe('jobs.dependencyCycle');
});

test('deleting a kit task removes the dependencies on it', async () => {
  const [first] = await getKitTasks(kit);
  await office.delete(`/kit-tasks/${first.id}`);
  expect(await getKitTasks(kit)).toMatchObject([{ predecessorIds: [] }]);
});

test('deleting a kit removes its own lines and tasks only', async () => {
  await addKit();
  await office.delete(`/kits/${kit.id}`);
  expect([...(await getLines(kit)), ...(await getKitTasks(kit))]).toEqual([]);
  expect(await getLines(quote)).toHaveLength(3);
});

test('a phone keeps the lines of a kit that has not changed for a year', async () => {
  const { db } = server.services;
  await db('line_items')
    .where('parent_id', kit.id)
    .update({ updated_at: db.raw("now() - interval '1 year'") });
  const phone = await openPhone(server, office);
  expect(phone.view.list('lineItems', { parentId: kit.id })).toHaveLength(3);
});

test('a field worker’s phone gets nothing of a kit', async () => {
  const phone = await openPhone(server, await hire(server, office));
  expect(['kits', 'kitTasks', 'lineItems'].flatMap(kind => phone.view.list(kind))).toEqual([]);
});
