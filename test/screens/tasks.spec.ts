import { hire, onMonday, openJob, recordWork, signUp } from '../support/firm';
import { expect, test } from '../support/screens';

async function openTaskScreen(app) {
  await app.tapRow('Rewire kitchen');
  await app.tapRow('Rough-in');
  return app;
}

test('changing a task’s start in its form keeps its duration', async ({ openApp, server }) => {
  const admin = await signUp(server);
  const { task } = await openJob(admin);
  await admin.patch(`/tasks/${task.id}`, { start: onMonday('08:00'), end: onMonday('10:00') });
  const app = await openTaskScreen(await openApp(admin));
  await app.tap('Edit task');
  await app.pick('Start time', '13:00');
  await app.tap('Save');
  await expect.poll(() => admin.get(`/tasks/${task.id}`)).toMatchObject({ end: onMonday('15:00') });
});

test('deleting a work record returns to its task, with the hours removed', async ({
  openApp,
  server,
}) => {
  const admin = await signUp(server);
  const worker = await hire(server, admin);
  const { task } = await openJob(admin, [worker.id]);
  await recordWork(worker, task, '08:00', '10:00', 'Pulled cable');
  const app = await openTaskScreen(await openApp(worker));
  await app.text('Pulled cable').click();
  await app.tap('Edit work record');
  await app.tap('Delete work record');
  await app.tap('Delete');
  await app.see('No work recorded yet.');
  await app.see('0 of 10 h');
});

test('a worker takes an unassigned task that has no pin, offline', async ({ openApp, server }) => {
  const admin = await signUp(server);
  const worker = await hire(server, admin);
  const { task } = await openJob(admin);
  const app = await openApp(worker);
  await app.setOffline(true);
  await app.tap('Take Rough-in');
  await app.see('Start task');
  await app.setOffline(false);
  await expect
    .poll(() => admin.get(`/tasks/${task.id}`))
    .toMatchObject({ assigneeIds: [worker.id] });
});

test('a job that is called off reads "Closed"', async ({ openApp, server }) => {
  const admin = await signUp(server);
  await openJob(admin);
  const app = await openApp(admin);
  await app.tapRow('Rewire kitchen');
  await app.tap('Job actions');
  await app.tapRow('Call off job');
  await app.see('Call this job off?');
  await app.tap('Call off job');
  await app.see(/^Closed$/);
});
