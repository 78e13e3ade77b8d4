import { beforeEach, expect, test, vi } from 'vitest';
import { Unreachable } from '../../src/api/api';
import { PositionReporter } from '../../src/services/positionReporter';
import { getPointNorthOfSite } from '../support/location';

let request, reporter;

beforeEach(() => {
  request = vi.fn(async () => {});
  reporter = new PositionReporter({ request });
});

const flushPromises = () => new Promise(setImmediate);

async function reportFix({ seconds, metres }) {
  const at = new Date(seconds * 1000).toISOString();
  reporter.reportFix({ ...getPointNorthOfSite(metres), accuracy: 5, at });
  await flushPromises();
}

test.each([
  ['is skipped soon after and close by', { seconds: 30, metres: 50 }, 1],
  ['is sent after a minute, while stationary', { seconds: 60, metres: 0 }, 2],
  ['is sent at once after a long move', { seconds: 10, metres: 300 }, 2],
])('a second fix %s', async (_name, secondFix, expectedCount) => {
  await reportFix({ seconds: 0, metres: 0 });
  await reportFix(secondFix);
  expect(request).toHaveBeenCalledTimes(expectedCount);
});

test('a failed fix is not retried, and the next one replaces it', async () => {
  request.mockRejectedValueOnce(new Unreachable());
  await reportFix({ seconds: 0, metres: 0 });
  await reportFix({ seconds: 5, metres: 10 });
  expect(request.mock.calls).toMatchObject([
    [{ body: getPointNorthOfSite(0) }],
    [{ body: getPointNorthOfSite(10) }],
  ]);
});

test('of the fixes that arrive during a request, only the last is sent', async () => {
  let finishRequest;
  request.mockReturnValueOnce(new Promise(resolve => (finishRequest = resolve)));
  await reportFix({ seconds: 0, metres: 0 });
  await reportFix({ seconds: 10, metres: 500 });
  await reportFix({ seconds: 20, metres: 1000 });
  finishRequest();
  await flushPromises();
  expect(request.mock.calls).toMatchObject([
    [{ body: getPointNorthOfSite(0) }],
    [{ body: getPointNorthOfSite(1000) }],
  ]);
});
