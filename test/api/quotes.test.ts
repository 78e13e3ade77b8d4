import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays, dayOf } from '@jobwren/domain/time/zone';
import { hire, openJob, refusalOf, signUp } from '../support/firm';
import { addLine, createCableSupplier, createQuote, listLines } from '../support/quotes';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();
const getDescriptions = async (admin, quote) =>
  (await listLines(admin, quote)).map(line => line.description);

describe('pricing', () => {
  test.each([
    [{ qty: '1,000', cost: '0.10', marginPct: '25' }, { amount: '125.00' }],
    [
      { cost: '1,234.56', sell: '2,000' },
      { sell: '2000.00', marginPct: '62.001' },
    ],
    [
      { cost: '0', sell: '50' },
      { amount: '50.00', marginPct: null },
    ],
  ])('a line of %j is stored as %j', async (line, expected) => {
    const admin = await signUp(server);
    const quote = await createQuote(admin, { lines: [{ description: 'Item', ...line }] });
    expect(await listLines(admin, quote)).toMatchObject([expected]);
  });

  test('a typed sell price survives an edit of the quantity', async () => {
    const admin = await signUp(server);
    const quote = await createQuote(admin, { lines: [] });
    const line = await addLine(admin, quote, { description: 'Item', cost: '1234.56', sell: 2000 });
    const edited = await admin.patch(`/line-items/${line.id}`, { qty: '3' });
    expect(edited).toMatchObject({ sell: '2000.00', amount: '6000.00' });
  });

  test('a line is repriced when a field worker changes its product', async () => {
    const admin = await signUp(server);
    const [supplier, worker] = [await createCableSupplier(admin), await hire(server, admin)];
    const { job } = await openJob(admin, [worker.id]);
    const line = await worker.post('/line-items', {
      parentType: 'job',
      parentId: job.id,
      description: 'Cable',
      supplierId: supplier.id,
      code: 'TE25',
    });
    await worker.patch(`/line-items/${line.id}`, { code: 'CL10', priceItemId: null });
    expect(await listLines(admin, job)).toMatchObject([{ cost: '8.00', needsPrice: false }]);
  });

  test('8,180.00 at 9.975% has 815.96 tax', async () => {
    const quote = await createQuote(await signUp(server), {
      taxRate: '9.975',
      lines: [{ description: 'Item', sell: '8180' }],
    });
    expect(quote).toMatchObject({ tax: '815.96', total: '8995.96' });
  });

  test('one margin reprices only the materials that have a cost', async () => {
    const admin = await signUp(server);
    const quote = await createQuote(admin, {
      lines: [
        { description: 'Cable', cost: '100', sell: '199' },
        { description: 'Stock item', cost: '0', sell: '50' },
        { description: 'Electrician', kind: 'labour', cost: '40', sell: '90' },
      ],
    });
    await admin.post(`/quotes/${quote.id}/margin`, { marginPct: '40 %' });
    const sellPrices = (await listLines(admin, quote)).map(line => line.sell);
    expect(sellPrices).toEqual(['140.00', '50.00', '90.00']);
  });

  test('a material added after one margin was applied starts at that margin', async () => {
    const admin = await signUp(server);
    const quote = await createQuote(admin);
    await admin.post(`/quotes/${quote.id}/margin`, { marginPct: '0' });
    expect((await addLine(admin, quote, { description: 'Cable', cost: '10' })).sell).toBe('10.00');
  });
});

describe('reordering', () => {
  const NAMES = ['A', 'B', 'C', 'D'];

  test('moves give the same order as moves in an array, also from tied positions', async () => {
    const admin = await signUp(server);
    const positions = fc.array(fc.nat(2), { minLength: 4, maxLength: 4 });
    const moves = fc.array(fc.tuple(fc.nat(3), fc.nat(5)), { minLength: 1, maxLength: 5 });
    const property = fc.asyncProperty(positions, moves, async (initialPositions, steps) => {
      const quote = await createQuote(admin, {
        lines: NAMES.map((description, i) => ({ description, position: initialPositions[i] })),
      });
      const expected = await listLines(admin, quote);
      for (const [fromIndex, index] of steps) {
        const [line] = expected.splice(fromIndex, 1);
        expected.splice(index, 0, line);
        await admin.post(`/quotes/${quote.id}/move-line`, { lineId: line.id, index });
      }
      expect(await getDescriptions(admin, quote)).toEqual(expected.map(line => line.description));
    });
    await fc.assert(property, { numRuns: 12 });
  });

  test('a line of another quote cannot be moved', async () => {
    const admin = await signUp(server);
    const [quote, other] = [await createQuote(admin), await createQuote(admin)];
    const [{ id: lineId }] = await listLines(admin, other);
    const move = admin.post(`/quotes/${quote.id}/move-line`, { lineId, index: 0 });
    expect(await refusalOf(move)).toMatchObject({ status: 404 });
  });
});

describe('duplicating', () => {
  test('a converted quote is copied as a new draft with the same total', async () => {
    const admin = await signUp(server);
    const quote = await createQuote(admin);
    await admin.post(`/quotes/${quote.id}/accept`);
    await admin.post(`/quotes/${quote.id}/convert`);
    expect(await admin.post(`/quotes/${quote.id}/duplicate`)).toMatchObject({
      number: 'Q-0002',
      status: 'draft',
      jobId: null,
      total: quote.total,
    });
  });

  test('copied tasks depend on the copies', async () => {
    const admin = await signUp(server);
    const { id: quoteId } = await createQuote(admin);
    const roughIn = await admin.post('/tasks', { quoteId, name: 'Rough-in' });
    await admin.post('/tasks', { quoteId, name: 'Fit off', dependsOn: [roughIn.id] });
    const copy = await admin.post(`/quotes/${quoteId}/duplicate`);
    const [first, second] = await admin.list(`/tasks?quoteId=${copy.id}`);
    expect(second.dependsOn).toEqual([first.id]);
  });
});

test('a new quote is valid for the number of days in the business settings', async () => {
  const admin = await signUp(server);
  await admin.patch('/business', { quoteValidDays: 14 });
  const quote = await createQuote(admin);
  expect(quote.expiryDate).toBe(addDays(dayOf(quote.createdAt, 'Australia/Sydney'), 14));
});

test('a site of another client is refused', async () => {
  const admin = await signUp(server);
  const [quote, other] = [await createQuote(admin), await createQuote(admin)];
  const site = await admin.post('/sites', { clientId: other.clientId, address: '1 Other Road' });
  const edit = admin.patch(`/quotes/${quote.id}`, { siteId: site.id });
  expect(await refusalOf(edit)).toMatchObject({ code: 'quotes.siteOfOtherClient' });
});

test.each([
  ['margin', { marginPct: '10' }],
  ['hand-over', {}],
  ['decline', {}],
])('a converted quote refuses %s', async (action, input) => {
  const admin = await signUp(server);
  const quote = await createQuote(admin);
  await admin.post(`/quotes/${quote.id}/accept`);
  await admin.post(`/quotes/${quote.id}/convert`);
  const refusal = await refusalOf(admin.post(`/quotes/${quote.id}/${action}`, input));
  expect(refusal.code).toBe('quotes.alreadyConverted');
});
