import { difference } from 'es-toolkit';
import { afterEach, describe, expect, test } from 'vitest';
import { caller } from '../../dev/caller';
import { expectations } from './expectations';
import { findBusinessData, findLeaks } from './expectations/visibility';
import { setUpEnvironment } from './support/environment';
import { sendOverRest } from './support/requests';
import { allCases, buildSample, routeCases, routeTable } from './support/routeTable';

const environment = setUpEnvironment();
const routeNames = routeTable.map(({ route }) => route);

test('every route has an expectation in test/access/expectations', () => {
  expect(difference(routeNames, Object.keys(expectations))).toEqual([]);
});

test('every expectation is of a route that exists', () => {
  expect(difference(Object.keys(expectations), routeNames)).toEqual([]);
});

for (const routeCase of routeCases.filter(({ roles }) => !roles)) {
  test(`${routeCase.route} is public`, async ({ onTestFinished }) => {
    const { server, fixture, snapshot } = environment;
    onTestFinished(snapshot.restore);
    const input = await buildSample(routeCase, fixture);
    const { status, text } = await sendOverRest(caller(server.url), routeCase.route, input);
    expect(status, text).toBe('ok');
  });
}

for (const routeCase of allCases.filter(({ roles }) => roles)) {
  const { route, transport, roles, send } = routeCase;

  async function expectRefusal(user, expectedStatus) {
    const { fixture, snapshot } = environment;
    const input = await buildSample(routeCase, fixture);
    const checksum = await snapshot.getChecksum(fixture);
    const { status, text } = await send(user, route, input);
    expect(status).toBe(expectedStatus);
    expect(findBusinessData(text, fixture, input)).toEqual([]);
    expect(await snapshot.getChecksum(fixture)).toBe(checksum);
  }

  describe(`${route} over ${transport}`, () => {
    afterEach(() => environment.snapshot.restore());

    test('refuses a signed-out caller', () => expectRefusal(caller(environment.server.url), 401));

    test('refuses a deactivated admin', () => expectRefusal(environment.fixture.deactivated, 401));

    for (const role of difference(['office', 'field'], roles)) {
      test(`refuses ${role}`, () => expectRefusal(environment.fixture[role], 403));
    }

    test.each(roles)('answers %s with only what that role may see', async role => {
      const { fixture } = environment;
      const input = await buildSample(routeCase, fixture, role);
      const { status, text } = await send(fixture[role], route, input);
      expect(status, text).toBe('ok');
      expect(findLeaks(text, fixture, role)).toEqual([]);
    });
  });
}
