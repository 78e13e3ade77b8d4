import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { caller } from '../../dev/caller';
import { startServer } from '../../server/start';
import { hire } from '../support/firm';
import { createPinnedJob, getPointNorthOfSite, listClientAlerts, SITE } from '../support/location';
import { setUpServerFixture } from '../support/serverFixture';

const DAY_MINUTES = 24 * 60;
const server = setUpServerFixture();
const getInstant = minutesFromNow => new Date(Date.now() + minutesFromNow * 60_000).toISOString();
let admin, worker, client, job, task;

beforeEach(async () => {
  ({ admin, worker, client, job, task } = await createPinnedJob(server));
  await worker.post('/time-entries/clock-in');
});

const moveWorker = metresFromSite => worker.post('/positions', getPointNorthOfSite(metresFromSite));
const countAlerts = async () => (await listClientAlerts(admin)).length;
const addTask = (name, assigneeIds) => admin.post('/tasks', { jobId: job.id, name, assigneeIds });
const updateTask = changes => admin.patch(`/tasks/${task.id}`, changes);

test('the alert is sent at the radius of the business, and not before', async () => {
  await moveWorker(510);
  expect(await countAlerts()).toBe(0);
  await moveWorker(490);
  expect(await countAlerts()).toBe(1);
});

test('the radius of the job overrides that of the business', async () => {
  await admin.patch(`/jobs/${job.id}`, { alertRadius: 2000 });
  await moveWorker(1900);
  expect(await countAlerts()).toBe(1);
});

test('one email covers all of the worker’s tasks on the job', async () => {
  await addTask('Fit <b>lights</b>', [worker.id]);
  await moveWorker(0);
  const mail = await server.mailbox.waitFor(client.email);
  expect(mail.subject).toBe('Wes Worker from Test Electrical is nearly there');
  expect(mail.text).toContain('• Rough-in\n• Fit <b>lights</b>');
  expect(await countAlerts()).toBe(1);
});

test('a second worker on the same task sends no second alert', async () => {
  const colleague = await hire(server, admin);
  await updateTask({ assigneeIds: [worker.id, colleague.id] });
  await colleague.post('/time-entries/clock-in');
  await moveWorker(0);
  await colleague.post('/positions', SITE);
  expect(await countAlerts()).toBe(1);
});

test('simultaneous positions on two servers send one alert', async () => {
  const secondServer = await startServer(server.services.settings);
  onTestFinished(secondServer.stop);
  const callers = [worker, caller(secondServer.url, worker.accessToken)];
  await Promise.all(
    Array.from({ length: 16 }, (_, index) => callers[index % 2].post('/positions', SITE)),
  );
  await expect.poll(() => listClientAlerts(admin)).toMatchObject([{ status: 'sent' }]);
  expect(server.mailbox.to(client.email)).toHaveLength(1);
});

test('a new day in the time zone of the business sends a new alert', async () => {
  // These zones are 25 hours apart, so they never share a date.
  await admin.patch('/business', { timeZone: 'Pacific/Pago_Pago' });
  await moveWorker(0);
  await admin.patch('/business', { timeZone: 'Pacific/Kiritimati' });
  await moveWorker(0);
  expect(await countAlerts()).toBe(2);
});

test('a booking that spans several days alerts on each of them', async () => {
  await updateTask({ start: getInstant(-2 * DAY_MINUTES), end: getInstant(2 * DAY_MINUTES) });
  await moveWorker(0);
  expect(await countAlerts()).toBe(1);
});

test.each([
  ['the client has no email', () => admin.patch(`/clients/${client.id}`, { email: '' })],
  ['the task is done', () => admin.post(`/tasks/${task.id}/status`, { status: 'done' })],
  ['the task is assigned to someone else', () => updateTask({ assigneeIds: [admin.id] })],
  ['the task is booked for a later day', () => updateTask({ start: getInstant(2 * DAY_MINUTES) })],
  [
    'the task was booked for an earlier day',
    () => updateTask({ start: getInstant(-3 * DAY_MINUTES), end: getInstant(-2 * DAY_MINUTES) }),
  ],
  ['the job is on hold', () => admin.post(`/jobs/${job.id}/hold`)],
  ['the job has no pin', () => admin.patch(`/jobs/${job.id}`, { lat: null, lng: null })],
])('no alert is sent when %s', async (_name, arrange) => {
  await arrange();
  await moveWorker(0);
  expect(await countAlerts()).toBe(0);
});

test('a position over 5 minutes old sends no alert', async () => {
  await worker.post('/positions', { ...SITE, at: getInstant(-6) });
  expect(await countAlerts()).toBe(0);
});

test('an approximate position sends no alert', async () => {
  await worker.post('/positions', { ...SITE, accuracy: 2000 });
  expect(await countAlerts()).toBe(0);
});

const listHistoryTexts = async () =>
  (await admin.list(`/history?parentId=${job.id}`)).map(entry => entry.text);

test('a sent alert is recorded in the history of the job', async () => {
  await moveWorker(0);
  await expect
    .poll(listHistoryTexts)
    .toContain(`Emailed ${client.email} that Wes Worker was nearly there`);
});

test('an alert that the mail server rejects is recorded as failed', async () => {
  server.mailbox.refused.add(client.email);
  await moveWorker(0);
  await expect
    .poll(listHistoryTexts)
    .toContain(`Could not email ${client.email} that Wes Worker was nearly there`);
});
