import { omit } from 'es-toolkit';
import { afterEach, describe, expect, test } from 'vitest';
import { findBusinessData } from './expectations/visibility';
import { setUpEnvironment } from './support/environment';
import { findReferencedId, listIdFields } from './support/referencedIds';
import { allCases, buildSample, findRouteCase } from './support/routeTable';

const environment = setUpEnvironment();

/** These may name a record that does not exist, so another business's id is accepted as unknown. */
const UNCHECKED_FIELDS = [
  'followUpExcludedClientIds',
  'itemIds',
  'pendingFileIds',
  'priceItemId',
  'workRecordId',
];

/** Sends `input` as the other business's admin. It may neither read nor change `fixture`'s data. */
async function sendAsOtherAdmin({ route, send }, input) {
  const { fixture, otherFixture, snapshot } = environment;
  const checksum = await snapshot.getChecksum(fixture);
  const response = await send(otherFixture.admin, route, input);
  expect(findBusinessData(response.text, fixture, input)).toEqual([]);
  expect(await snapshot.getChecksum(fixture)).toBe(checksum);
  return response;
}

function getExpectedStatus({ route, isRead, foreignIdStatus }, fieldName) {
  const isInPath = route.includes(`:${fieldName}`);
  // Outside the path, `id` is the id of a new record, and any field of a read is a filter.
  const isAccepted = isRead || fieldName === 'id' || UNCHECKED_FIELDS.includes(fieldName);
  return foreignIdStatus ?? (!isInPath && isAccepted ? 'ok' : 404);
}

for (const routeCase of allCases.filter(({ roles }) => roles)) {
  const { route, transport, fields, exclusiveFields = [] } = routeCase;

  describe(`${route} over ${transport}`, () => {
    afterEach(() => environment.snapshot.restore());

    test('gives another business’s admin nothing', async () => {
      const input = await buildSample(routeCase, environment.fixture);
      const { status, text } = await sendAsOtherAdmin(routeCase, input);
      expect(status, text).toBeOneOf(['ok', 404, 409]);
    });

    for (const fieldName of listIdFields(routeCase)) {
      test(`treats another business’s ${fieldName} as unknown`, async () => {
        const { fixture, otherFixture } = environment;
        const foreignSample = await buildSample(routeCase, fixture);
        const [id] = [foreignSample[fieldName] ?? findReferencedId(fixture, fieldName)].flat();
        expect(id, `support/referencedIds.ts has no entry for ${fieldName}`).toBeDefined();
        const ownSample = await buildSample(routeCase, otherFixture);
        const { status, text } = await sendAsOtherAdmin(routeCase, {
          ...omit(ownSample, exclusiveFields.includes(fieldName) ? exclusiveFields : []),
          [fieldName]: fields[fieldName].type === 'array' ? [id] : id,
        });
        expect(status, text).toBe(getExpectedStatus(routeCase, fieldName));
      });
    }
  });
}

test('a nested id of another business is unknown', async () => {
  const { fixture, otherFixture } = environment;
  const routeCase = findRouteCase('POST /tasks/:id/restore-bookings');
  const input = { ...(await buildSample(routeCase, fixture)), id: otherFixture.task.id };
  expect(await sendAsOtherAdmin(routeCase, input)).toMatchObject({ status: 404 });
});

test('another business’s sync cursor gives the caller’s own records', async () => {
  const routeCase = findRouteCase('GET /changes');
  const { text } = await sendAsOtherAdmin(routeCase, { since: environment.fixture.cursor });
  expect(text).toContain(environment.otherFixture.marker);
});
