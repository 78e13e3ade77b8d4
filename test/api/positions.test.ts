import { beforeEach, expect, test } from 'vitest';
import { hire, refusalOf, signUp } from '../support/firm';
import { getPointNorthOfSite, SITE } from '../support/location';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();
const getInstant = minutesFromNow => new Date(Date.now() + minutesFromNow * 60_000).toISOString();
let admin, worker, entry;

beforeEach(async () => {
  admin = await signUp(server);
  worker = await hire(server, admin);
  entry = await worker.post('/time-entries/clock-in');
});

const clockOut = () => worker.post(`/time-entries/${entry.id}/clock-out`);

test('a position is refused from a user who is not clocked in', async () => {
  expect(await refusalOf(admin.post('/positions', SITE))).toMatchObject({
    status: 409,
    code: 'location.notClockedIn',
  });
});

test('only the latest position is kept, whatever the order of arrival', async () => {
  await worker.post('/positions', { ...getPointNorthOfSite(100), at: getInstant(-3) });
  await worker.post('/positions', { ...SITE, at: getInstant(-1) });
  await worker.post('/positions', { ...getPointNorthOfSite(200), at: getInstant(-2) });
  expect(await admin.list('/positions')).toMatchObject([{ userId: worker.id, ...SITE }]);
});

test('a field worker sees the positions of other staff', async () => {
  await admin.post('/time-entries/clock-in');
  await admin.post('/positions', SITE);
  expect(await worker.list('/positions')).toMatchObject([{ userId: admin.id }]);
});

test('another business sees no positions', async () => {
  await worker.post('/positions', SITE);
  expect(await (await signUp(server)).list('/positions')).toEqual([]);
});

test('staff records carry the latest position', async () => {
  const { at } = await worker.post('/positions', SITE);
  const expected = { lastLat: SITE.lat, lastLng: SITE.lng, lastSeenAt: at };
  expect(await admin.get(`/staff/${worker.id}`)).toMatchObject(expected);
  expect(await admin.list('/staff')).toMatchObject([expected, { id: admin.id, lastLat: null }]);
});

test.each([
  ['clocking out', clockOut],
  ['deleting the open entry', () => admin.delete(`/time-entries/${entry.id}`)],
  ['deactivating the user', () => admin.patch(`/staff/${worker.id}`, { active: false })],
  ['withdrawing it', () => worker.delete('/positions')],
])('%s removes the position', async (_name, removePosition) => {
  await worker.post('/positions', SITE);
  await removePosition();
  expect(await admin.list('/positions')).toEqual([]);
});

test('switching task keeps the position', async () => {
  await worker.post('/positions', SITE);
  await worker.post(`/time-entries/${entry.id}/switch`);
  expect(await admin.list('/positions')).toHaveLength(1);
});

test('positions that race a clock-out leave nothing stored', async () => {
  const postPositions = () =>
    Array.from({ length: 4 }, () => worker.send('POST', '/positions', SITE));
  await Promise.all([...postPositions(), clockOut(), ...postPositions()]);
  expect(await admin.list('/positions')).toEqual([]);
});

test('`sentAt` corrects a device clock that is an hour slow', async () => {
  const before = getInstant(0);
  const deviceTime = getInstant(-60);
  const { at } = await worker.post('/positions', { ...SITE, at: deviceTime, sentAt: deviceTime });
  expect(at >= before).toBe(true);
});

test('a time in the future is capped at now', async () => {
  const { at } = await worker.post('/positions', { ...SITE, at: getInstant(60) });
  expect(at <= getInstant(0)).toBe(true);
});

test.each([
  [{ lat: 91, lng: 0 }, 'lat'],
  [{ lat: 0 }, 'lng'],
  [{ ...SITE, at: 'yesterday' }, 'at'],
])('invalid input %j is refused at its field', async (body, field) => {
  expect(await refusalOf(worker.post('/positions', body))).toMatchObject({
    status: 422,
    errors: [{ field }],
  });
});

test('a clock-in keeps its first coordinates', async () => {
  const path = `/time-entries/${entry.id}/position`;
  await worker.post(path, SITE);
  expect(await worker.post(path, getPointNorthOfSite(900))).toMatchObject(SITE);
});

test('only its own user can tag a clock-in', async () => {
  const tagging = admin.post(`/time-entries/${entry.id}/position`, SITE);
  expect(await refusalOf(tagging)).toMatchObject({ status: 403 });
});
