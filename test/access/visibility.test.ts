import { afterEach, describe, expect, test } from 'vitest';
import { collections, kinds } from '@jobwren/domain/records/collections';
import { findLeaks, listHiddenIds, listVisibleIds } from './expectations/visibility';
import { ADMIN_MARKER, COST_RATE, OFFICE_MARKER } from './support/fixtureValues';
import { setUpEnvironment } from './support/environment';
import { sendOverRest } from './support/requests';
import { buildSample, findRouteCase, syncCases } from './support/routeTable';

const environment = setUpEnvironment();
afterEach(() => environment.snapshot.restore());

const listedKinds = kinds.filter(kind => kind !== 'business');
const getSortedIds = rows => rows.map(row => row.id).sort();

test.each(kinds)('the business fixture has %s', kind => {
  expect(environment.fixture.rowsByKind[kind]).not.toEqual([]);
});

test.each([
  ['office', [ADMIN_MARKER, COST_RATE, 'costRate']],
  ['field', [OFFICE_MARKER, '17.31', '"sell":']],
])('an admin’s copy would be reported as a leak to %s', async (role, expectedLeaks) => {
  const { fixture } = environment;
  const { text } = await sendOverRest(fixture.admin, 'GET /changes', {});
  expect(findLeaks(text, fixture, role)).toEqual(
    expect.arrayContaining([...expectedLeaks, fixture.ownRecords.admin.notice.id]),
  );
});

describe.each(['admin', 'office', 'field'])('%s', role => {
  const sendRead = (path, query = {}) =>
    sendOverRest(environment.fixture[role], `GET ${path}`, query);

  /** A refused list counts as empty. */
  async function listRows(kind, query) {
    const { text } = await sendRead(collections[kind].path, { limit: 500, ...query });
    return JSON.parse(text).items ?? [];
  }

  test('syncs exactly the visible records', async () => {
    const { fixture } = environment;
    const { changes } = await fixture[role].get('/changes');
    const expectedIds = kinds.flatMap(kind => listVisibleIds(fixture, role, kind));
    expect(getSortedIds(changes)).toEqual(expectedIds.sort());
  });

  test.each(listedKinds)('lists exactly the visible %s', async kind => {
    const expectedIds = listVisibleIds(environment.fixture, role, kind);
    expect(getSortedIds(await listRows(kind))).toEqual(expectedIds.sort());
  });

  test('cannot read a hidden record by its id', async () => {
    const paths = listedKinds.flatMap(kind =>
      listHiddenIds(environment.fixture, role, kind).map(id => `${collections[kind].path}/${id}`),
    );
    expect(paths).not.toEqual([]);
    for (const path of paths.flatMap(recordPath => [recordPath, `${recordPath}/family`])) {
      expect((await sendRead(path)).status, path).toBeOneOf([403, 404]);
    }
  });

  test.each(listedKinds)('cannot match %s by a filter on a hidden field', async kind => {
    const matches = [];
    for (const row of await listRows(kind)) {
      const storedRow = environment.fixture.rowsByKind[kind].find(({ id }) => id === row.id);
      for (const name of Object.keys(storedRow).filter(key => !(key in row))) {
        const rows = await listRows(kind, { id: row.id, [name]: String(storedRow[name]) });
        matches.push(...rows.map(() => name));
      }
    }
    expect(matches).toEqual([]);
  });
});

test.each(listedKinds)('a field worker cannot match %s by searching hidden text', async kind => {
  const route = `GET ${collections[kind].path}`;
  const { text } = await sendOverRest(environment.fixture.field, route, { q: OFFICE_MARKER });
  expect(JSON.parse(text).items ?? []).toEqual([]);
});

test('nor can a field worker match a client by a hidden site through /search', async () => {
  const input = { q: OFFICE_MARKER };
  const { text } = await sendOverRest(environment.fixture.field, 'GET /search/clients', input);
  expect(JSON.parse(text).items).toEqual([]);
});

// The fixture's materials cost 17.31 and 12.34, and sell for 21.64 and 15.43 at a margin of 25%.
const [COSTS, SELL_PRICES] = [/17\.31|12\.34|43\.21|\b25%/, /21\.6|15\.4/];

test.each([
  ['GET /quotes/:id/pdf', SELL_PRICES, COSTS],
  ['GET /q/:token', SELL_PRICES, COSTS],
  ['GET /q/:token/pdf', SELL_PRICES, COSTS],
  ['GET /invoices/:id/pdf', SELL_PRICES, COSTS],
  ['GET /purchase-orders/:id/pdf', COSTS, SELL_PRICES],
])('%s shows its recipient only their own prices', async (route, shownPrices, hiddenPrices) => {
  const { fixture } = environment;
  const input = await buildSample(findRouteCase(route), fixture);
  const { text } = await sendOverRest(fixture.admin, route, input);
  expect(text).toMatch(shownPrices);
  expect(text).not.toMatch(hiddenPrices);
});

// A write also adds history notes, notices and mails, which other users' phones then pull.
for (const routeCase of syncCases) {
  test(`the changes of ${routeCase.route} reach each role without hidden data`, async () => {
    const { fixture } = environment;
    await routeCase.send(fixture.admin, routeCase.route, await buildSample(routeCase, fixture));
    for (const role of ['office', 'field']) {
      const query = { since: fixture.cursor, wait: 0 };
      const { status, text } = await sendOverRest(fixture[role], 'GET /changes', query);
      expect({ status, leaks: findLeaks(text, fixture, role) }).toEqual({
        status: 'ok',
        leaks: [],
      });
    }
  });
}
