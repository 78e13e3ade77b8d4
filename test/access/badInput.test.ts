import fc from 'fast-check';
import { afterEach, expect, test } from 'vitest';
import { buildInputArbitrary } from './support/arbitraries';
import { setUpEnvironment } from './support/environment';
import { buildSample, routeCases, syncCases } from './support/routeTable';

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

test('no route crashes on the records that generated writes have left', async () => {
  const { fixture, snapshot } = environment;
  const writes = [];
  for (const syncCase of syncCases.filter(({ route }) => !/^DELETE|\/staff\/:id/.test(route))) {
    const input = buildInputArbitrary(syncCase, fixture, await buildSample(syncCase, fixture));
    const weight = Object.keys(syncCase.fields).length;
    writes.push({ arbitrary: fc.tuple(fc.constant(syncCase), input), weight });
    await snapshot.restore();
  }
  const requests = fc.sample(fc.oneof(...writes), getRunParameters(RUNS_PER_FIELD * 200));
  for (const routeCase of routeCases.filter(({ isRead }) => isRead)) {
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
