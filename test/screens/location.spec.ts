import { createPinnedJob, getPointNorthOfSite, listClientAlerts } from '../support/location';
import { expect, test } from '../support/screens';

const DEPOT = getPointNorthOfSite(3000);
const NEAR_SITE = getPointNorthOfSite(300);

const toGeolocation = ({ lat, lng }) => ({ latitude: lat, longitude: lng, accuracy: 10 });
const AT_DEPOT = { permissions: ['geolocation'], geolocation: toGeolocation(DEPOT) };

async function clockInAndShare(app) {
  await app.page.removeLocatorHandler(app.locationPrompt);
  await app.tap('Clock in');
  await app.tap('Share my location');
}

const waitForPositions = (admin, expected) =>
  expect.poll(() => admin.list('/positions')).toMatchObject(expected);

test('check 8: with location denied, clock-in succeeds and the map says "Location off"', async ({
  server,
  openApp,
}) => {
  const { admin, worker } = await createPinnedJob(server);
  const app = await openApp(worker);
  await app.page.removeLocatorHandler(app.locationPrompt);
  await app.tap('Clock in');
  await app.see('You are clocked in');
  await expect
    .poll(() => admin.list('/time-entries'))
    .toMatchObject([{ clockOut: null, lat: null }]);

  // Granting an empty list makes Chromium deny every permission.
  await app.context.grantPermissions([]);
  await app.tap('Share my location');
  await expect(app.button('Clock out')).toBeVisible();
  await app.tab('Map');
  await expect(app.button(/^Location off.*Settings$/)).toBeVisible();
  await expect(app.button('Rewire kitchen')).toBeVisible();
});

test('check 9: the client gets one email, and none for a second approach that day', async ({
  server,
  openApp,
}) => {
  const { admin, worker, client } = await createPinnedJob(server);
  const app = await openApp(worker, AT_DEPOT);
  async function moveTo(coordinates) {
    await app.context.setGeolocation(toGeolocation(coordinates));
    await waitForPositions(admin, [coordinates]);
  }

  await clockInAndShare(app);
  await waitForPositions(admin, [DEPOT]);
  expect(await listClientAlerts(admin)).toEqual([]);

  await moveTo(NEAR_SITE);
  const mail = await server.mailbox.waitFor(client.email);
  expect(mail.subject).toBe('Wes Worker from Test Electrical is nearly there');

  await moveTo(DEPOT);
  await moveTo(NEAR_SITE);
  // Positions are sent one at a time, so the second approach has been handled once this one arrives.
  await moveTo(DEPOT);
  expect(await listClientAlerts(admin)).toHaveLength(1);
  expect(server.mailbox.to(client.email)).toHaveLength(1);
});

test('sharing begins once a denied permission is granted', async ({ server, openApp }) => {
  const { admin, worker } = await createPinnedJob(server);
  const app = await openApp(worker, { ...AT_DEPOT, permissions: [] });
  await app.page.removeLocatorHandler(app.locationPrompt);
  await app.tap('Clock in');
  await app.tab('Map');
  await expect(app.button(/^Location off.*Settings$/)).toBeVisible();

  await app.context.grantPermissions(['geolocation']);
  await app.tap(/^Location off.*Turn on$/);
  await app.tap('Share my location');
  await app.see('Sharing your location');
  await waitForPositions(admin, [DEPOT]);
});

test('an offline clock-in is tagged, and its position follows on reconnecting', async ({
  server,
  openApp,
}) => {
  const { admin, worker } = await createPinnedJob(server);
  const app = await openApp(worker, AT_DEPOT);
  await app.setOffline(true);
  await clockInAndShare(app);
  await app.see('2 unsent');
  await app.context.setGeolocation(toGeolocation(NEAR_SITE));
  await app.setOffline(false);
  await waitForPositions(admin, [NEAR_SITE]);
  expect(await admin.list('/time-entries')).toMatchObject([DEPOT]);
});

test('clocking out stops sharing', async ({ server, openApp }) => {
  const { admin, worker } = await createPinnedJob(server);
  const app = await openApp(worker, AT_DEPOT);
  await clockInAndShare(app);
  await waitForPositions(admin, [DEPOT]);
  await app.tap('Clock out');
  await waitForPositions(admin, []);
  await app.tab('Map');
  await expect(app.button('Rewire kitchen')).toBeVisible();
  await app.seeNo('Sharing your location');
});

test('signing out while clocked in removes the position', async ({ server, openApp }) => {
  const { admin, worker } = await createPinnedJob(server);
  const app = await openApp(worker, AT_DEPOT);
  await clockInAndShare(app);
  await waitForPositions(admin, [DEPOT]);
  await app.tab('More');
  await app.tap('Sign out');
  await app.tap('Sign out');
  await waitForPositions(admin, []);
});
