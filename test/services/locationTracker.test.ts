import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { clockIn, clockOut } from '@jobwren/domain/time/clock';
import { LocationTracker } from '../../src/services/locationTracker';
import { signUp } from '../support/firm';
import { getPointNorthOfSite, SITE } from '../support/location';
import { openPhone } from '../support/phone';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();
let user, phone, location, tracker;

function createFakeLocation() {
  const fake = {
    permission: 'granted',
    tracking: null,
    checkPermission: async () => fake.permission,
    watchSettings(listener) {
      fake.notifySettingsChanged = listener;
      return () => {};
    },
    startTracking: vi.fn(async options => (fake.tracking = options)),
    stopTracking: async () => (fake.tracking = null),
  };
  return fake;
}

const flushPromises = () => new Promise(setImmediate);
const emitFix = coordinates => location.tracking.onFix({ ...coordinates, accuracy: 5 });
const listPositions = () => user.list('/positions');

async function startShift() {
  const entryId = await phone.perform(clockIn, {});
  await flushPromises();
  return entryId;
}

beforeEach(async () => {
  user = await signUp(server);
  phone = await openPhone(server, user);
  location = createFakeLocation();
  tracker = new LocationTracker(phone, location);
  tracker.setConsent(true);
  tracker.start();
  await flushPromises();
});

afterEach(() => tracker.stop());

test('nothing is tracked before clock-in', () => {
  expect(location.startTracking).not.toHaveBeenCalled();
});

test('nothing is tracked without consent', async () => {
  tracker.setConsent(false);
  await startShift();
  expect(location.startTracking).not.toHaveBeenCalled();
});

test.each([
  ['clock-out', entryId => phone.perform(clockOut, { id: entryId })],
  ['sign-out', () => tracker.stop()],
  ['withdrawal of consent', () => tracker.setConsent(false)],
  [
    'loss of permission',
    () => {
      location.permission = 'blocked';
      location.notifySettingsChanged();
    },
  ],
  [
    'a clock-out on another device',
    async entryId => {
      await phone.sync();
      await user.post(`/time-entries/${entryId}/clock-out`);
      await phone.sync();
    },
  ],
])('tracking stops at %s', async (_name, endShift) => {
  const entryId = await startShift();
  expect(location.tracking).not.toBeNull();
  await endShift(entryId);
  await expect.poll(() => location.tracking).toBeNull();
});

test('a clock-out while tracking is still starting stops it afterwards', async () => {
  let finishStart;
  location.startTracking.mockImplementation(async options => {
    await new Promise(resolve => (finishStart = resolve));
    location.tracking = options;
  });
  await phone.perform(clockOut, { id: await startShift() });
  finishStart();
  await flushPromises();
  expect(location.tracking).toBeNull();
});

test('tracking resumes when the app restarts during a shift', async () => {
  await startShift();
  tracker.stop();
  location = createFakeLocation();
  tracker = new LocationTracker(await phone.reopen(), location);
  tracker.setConsent(true);
  tracker.start();
  await expect.poll(() => location.tracking).not.toBeNull();
});

test('the first fix joins a clock-in that was saved without it', async () => {
  const entryId = await startShift();
  expect(phone.view.get('timeEntries', entryId)).toMatchObject({ lat: null, lng: null });
  emitFix(SITE);
  emitFix(getPointNorthOfSite(900));
  await flushPromises();
  await phone.sync();
  expect(await user.get(`/time-entries/${entryId}`)).toMatchObject(SITE);
});

test('a fix long after the clock-in does not tag it', async () => {
  const at = new Date(Date.now() - 10 * 60_000).toISOString();
  const entryId = await phone.perform(clockIn, { at });
  await flushPromises();
  emitFix(SITE);
  await flushPromises();
  expect(phone.view.get('timeEntries', entryId).lat).toBeNull();
});

test('a clock-in made on another device is not tagged', async () => {
  const entry = await user.post('/time-entries/clock-in');
  await phone.sync();
  await flushPromises();
  emitFix(SITE);
  await flushPromises();
  expect(phone.view.get('timeEntries', entry.id).lat).toBeNull();
});

test('only the latest fix is sent, once the clock-in has synced', async () => {
  const request = vi.spyOn(phone.api, 'request');
  await startShift();
  emitFix(getPointNorthOfSite(900));
  emitFix(SITE);
  await phone.sync();
  await expect.poll(listPositions).toMatchObject([SITE]);
  expect(request.mock.calls.filter(([call]) => call.path === '/positions')).toHaveLength(1);
});

test('withdrawing consent removes the position from the server', async () => {
  await startShift();
  await phone.sync();
  emitFix(SITE);
  await expect.poll(listPositions).toHaveLength(1);
  tracker.setConsent(false);
  await expect.poll(listPositions).toEqual([]);
});

test('a fix clears the unavailable state', async () => {
  await startShift();
  location.tracking.onUnavailable();
  expect(tracker.state).toMatchObject({ isUnavailable: true, fix: null });
  emitFix(SITE);
  expect(tracker.state).toMatchObject({ isUnavailable: false, fix: SITE });
});
