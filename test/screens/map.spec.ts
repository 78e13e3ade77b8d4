import { hire, openJob } from '../support/firm';
import { createPinnedJob, getPointNorthOfSite, SITE } from '../support/location';
import { expect, test } from '../support/screens';

async function clockInAt(person, position) {
  await person.post('/time-entries/clock-in');
  await person.post('/positions', position);
}

const waitForAssignees = (admin, task, assigneeIds) =>
  expect.poll(() => admin.get(`/tasks/${task.id}`)).toMatchObject({ assigneeIds });

test('a field worker takes an unassigned task from its pin, offline', async ({
  server,
  openApp,
}) => {
  const { admin, worker } = await createPinnedJob(server);
  const { task } = await openJob(admin, [], getPointNorthOfSite(4000));
  const app = await openApp(worker);
  await app.setOffline(true);
  await app.tab('Map');
  await app.tap('Rough-in');
  await app.seeFact('Who', 'Unassigned');
  await app.tap('Take task');
  await app.seeFact('Who', 'Wes Worker');
  await app.setOffline(false);
  await waitForAssignees(admin, task, [worker.id]);
});

test('the office assigns from a list of staff, nearest first', async ({ server, openApp }) => {
  const { admin, worker, task } = await createPinnedJob(server, { email: '' });
  const nearest = await hire(server, admin, 'field', { name: 'Zoe Nearby' });
  await admin.patch(`/tasks/${task.id}`, { assigneeIds: [] });
  await clockInAt(worker, getPointNorthOfSite(6000));
  await clockInAt(nearest, getPointNorthOfSite(-2500));
  const app = await openApp(admin);
  await app.tab('Map');
  await expect(app.button(/^Zoe Nearby ·/)).toBeVisible();
  await app.tap('Rewire kitchen');
  await app.tap('Assign');
  await expect(app.page.getByRole('dialog').getByRole('checkbox')).toHaveText([
    /^Zoe Nearby2.5 km away/,
    /^Wes Worker6 km away/,
    /^Olive Owner.*Not on the map/,
  ]);
  await app.tick('Zoe Nearby');
  await app.tap('Done');
  await waitForAssignees(admin, task, [nearest.id]);
});

test('a team position shows how long ago it was measured', async ({ server, openApp }) => {
  const { admin, worker } = await createPinnedJob(server);
  const at = new Date(Date.now() - 150 * 60_000).toISOString();
  await clockInAt(admin, { ...getPointNorthOfSite(900), at });
  const app = await openApp(worker);
  await app.tab('Map');
  await app.see('Olive · 2 h ago');
});

test('a cluster zooms in, and lists the pins that share a spot', async ({ server, openApp }) => {
  const { admin, task } = await createPinnedJob(server);
  await admin.patch(`/tasks/${task.id}`, getPointNorthOfSite(120));
  await admin.post('/leads', { title: 'Add a car charger', ...SITE });
  await admin.post('/leads', { title: 'Distant lead', ...getPointNorthOfSite(20_000) });
  const app = await openApp(admin);
  await app.tab('Map');
  await app.tap(/3 pins$/);
  await expect(app.button('Rough-in')).toBeInViewport();
  await app.tap(/2 pins$/);
  await app.tapRow('Rewire kitchen');
  await app.tap('Open job');
  await expect(app.button('Back')).toBeVisible();
});

test('a hidden layer stays hidden after a restart', async ({ server, openApp }) => {
  const { admin } = await createPinnedJob(server);
  await admin.post('/leads', { title: 'Solar quote', ...getPointNorthOfSite(2000) });
  const app = await openApp(admin);
  await app.tab('Map');
  await expect(app.button('Solar quote')).toBeVisible();
  await app.tick('Leads');
  await expect(app.button('Solar quote')).toBeHidden();
  await app.open();
  await app.tab('Map');
  await expect(app.button('Rewire kitchen')).toBeVisible();
  await expect(app.button('Solar quote')).toBeHidden();
});

test('"Show all pins" undoes a pan', async ({ server, openApp }) => {
  const { worker } = await createPinnedJob(server);
  const app = await openApp(worker);
  await app.tab('Map');
  const map = app.page.getByTestId('map');
  await map.dragTo(map, { sourcePosition: { x: 20, y: 400 }, targetPosition: { x: 370, y: 400 } });
  await expect(app.button('Rewire kitchen')).not.toBeInViewport();
  await app.tap('Show all pins');
  await expect(app.button('Rewire kitchen')).toBeInViewport();
});

test('a tap on the map gives a task its own work position', async ({ server, openApp }) => {
  const { admin, task } = await createPinnedJob(server);
  const app = await openApp(admin);
  await app.tab('Map');
  await app.tap('Rewire kitchen');
  await app.tapRow('Rough-in');
  await app.tap('Edit task');
  await app.tap('Place pin');
  const map = app.page.getByRole('dialog').getByTestId('map');
  const { width, height } = await map.boundingBox();
  // The picker opens on the job, at about 2 metres to the pixel.
  await map.click({ position: { x: width / 2, y: height / 2 - 100 } });
  await app.tap('Use this pin');
  await app.submit({});
  const expected = getPointNorthOfSite(200);
  await expect
    .poll(() => admin.get(`/tasks/${task.id}`))
    .toMatchObject({ lat: expect.closeTo(expected.lat, 4), lng: expect.closeTo(expected.lng, 4) });
});
