import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { afterEach, expect, test } from 'vitest';
import { createDocument } from '../support/files';
import { buildInputArbitrary } from './support/arbitraries';
import { setUpEnvironment } from './support/environment';
import { buildSample, findRouteCase, routeCases, syncCases } from './support/routeTable';

const RUNS_PER_FIELD = Number(process.env.RUNS_PER_FIELD ?? 2);
/** For a route without an input schema, such as an upload. */
const DEFAULT_FIELD_COUNT = 5;

const environment = setUpEnvironment();
afterEach(() => environment.snapshot.restore());

function expectNoCrash({ status, text }) {
  expect(status === 'ok' || status < 500, text).toBe(true);
  expect(text).not.toMatch(/"(-?Infinity|Invalid Date)"/i);
}

// Earlier runs change the database, so a counterexample is reported without shrinking.
const getRunParameters = numRuns => ({ numRuns, endOnFailure: true, unbiased: true });

for (const [index, routeCase] of routeCases.entries()) {
  const { route, roles, fields, filters } = routeCase;
  const transports = [routeCase, ...syncCases.filter(syncCase => syncCase.route === route)];

  test(`${route} does not crash on generated input`, async () => {
    const { fixture } = environment;
    const requests = [];
    for (const role of roles?.includes('field') ? ['admin', 'field'] : ['admin']) {
      const sample = await buildSample(routeCase, fixture, role);
      requests.push(fc.tuple(fc.constant(role), buildInputArbitrary(routeCase, fixture, sample)));
    }
    const property = fc.asyncProperty(
      fc.oneof(...requests),
      fc.nat(transports.length - 1),
      async ([role, input], transportIndex) =>
        expectNoCrash(await transports[transportIndex].send(fixture[role], route, input)),
    );
    // Routes with the same schema would otherwise all get the same values.
    const seed = fc.readConfigureGlobal().seed + index;
    const fieldCount = Object.keys({ ...fields, ...filters }).length || DEFAULT_FIELD_COUNT;
    const numRuns = RUNS_PER_FIELD * fieldCount;
    await fc.assert(property, { ...getRunParameters(numRuns), seed });
  });
}

test('reads and writes do not crash on the records that generated writes have left', async () => {
  const { fixture, snapshot } = environment;
  const writes = [];
  for (const syncCase of syncCases.filter(({ route }) => !/^DELETE|\/staff\/:id/.test(route))) {
    const input = buildInputArbitrary(syncCase, fixture, await buildSample(syncCase, fixture));
    const weight = Object.keys(syncCase.fields).length;
    writes.push({ arbitrary: fc.tuple(fc.constant(syncCase), input), weight });
    await snapshot.restore();
  }
  const requests = fc.sample(fc.oneof(...writes), getRunParameters(RUNS_PER_FIELD * 200));
  // A PDF of several maximum-length texts runs to many pages, and is too slow to print here.
  const readCases = routeCases.filter(({ isRead, route }) => isRead && !/pdf$|proof$/.test(route));
  for (const routeCase of readCases) {
    requests.push([routeCase, await buildSample(routeCase, fixture)]);
  }

  const crashes = [];
  for (const [{ route, send }, input] of requests) {
    const { status } = await send(fixture.admin, route, input);
    if (status >= 500) {
      crashes.push({ route, input });
    }
  }
  expect(crashes).toEqual([]);
}, 600_000);

const createIds = idCount => Array.from({ length: idCount }, () => randomUUID());
const wideCsv = createDocument('wide.csv', 'text/csv', `name${',column'.repeat(300)}\nNew`);

test.each([
  ['POST /line-items', '999999999', { qty: '2', sell: '500000000' }],
  ['POST /line-items', '9999999', { qty: '10000000' }],
  ['POST /invoices', '2000 items', { workRecordIds: createIds(2001) }],
  ['POST /invoices', '2000 items', { lineIds: createIds(2001) }],
  ['POST /jobs/:id/order', '2000 items', { lineIds: createIds(2001) }],
  ['POST /kits', '200 items', { lineIds: createIds(201) }],
  ['POST /timesheets/approve', '5000 items', { entryIds: createIds(5001) }],
  ['POST /work-records', '7 days', { end: '2026-11-09T13:01:00+11:00' }],
  ['PATCH /tasks/:id', '5000 characters', { checklist: 'x'.repeat(5001) }],
  ['PATCH /quotes/:id', '1970 and 2199', { expiryDate: '2200-01-01' }],
  ['POST /clients/import', '300 columns', { file: wideCsv }],
  ['GET /reports/leads', '10 years', { from: '2020-01-01', to: '2030-02-01' }],
])('%s refuses input past its limit, and names it: %s', async (route, limitText, overrides) => {
  const { fixture } = environment;
  const routeCase = findRouteCase(route);
  const input = { ...(await buildSample(routeCase, fixture)), ...overrides };
  const { status, text } = await routeCase.send(fixture.admin, route, input);
  expect(status).toBeOneOf([413, 422]);
  expect(text).toContain(limitText);
});
