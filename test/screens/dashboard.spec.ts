import { sortBy } from 'es-toolkit';
import { hire, onMonday, openJob, signUp } from '../support/firm';
import { createQuotedJob } from '../support/quotedJob';
import { expect, test } from '../support/screens';

test('a worker starts a task, switches, takes a break and resumes, offline', async ({
  openApp,
  server,
}) => {
  const admin = await signUp(server);
  const worker = await hire(server, admin);
  const { tasks } = await createQuotedJob(admin, [worker.id]);
  const app = await openApp(worker);
  await app.setOffline(true);
  for (const [time, button, expectedText] of [
    ['08:00', 'Start Rough-in', 'Clocked in since 8:00'],
    ['09:00', 'Switch to Fit off', 'Clocked in since 9:00'],
    ['11:00', 'Break', 'On a break since 11:00'],
    ['11:30', 'Resume', 'Clocked in since 11:30'],
    ['12:00', 'Clock out', '3.5 of 8 h'],
  ]) {
    await app.setTime(onMonday(time));
    await app.tap(button);
    await app.see(expectedText);
  }
  await app.setOffline(false);
  await expect
    .poll(async () => sortBy(await worker.list('/time-entries'), ['clockIn']))
    .toMatchObject([
      { taskId: tasks[0].id, roundedMinutes: 60 },
      { taskId: tasks[1].id, roundedMinutes: 120 },
      { taskId: tasks[1].id, roundedMinutes: 30 },
    ]);
});

test('finishing the running task keeps the worker clocked in on general time', async ({
  openApp,
  server,
}) => {
  const admin = await signUp(server);
  await openJob(admin, [admin.id]);
  const app = await openApp(admin);
  await app.tapRow('Rough-in');
  await app.tap('Start task');
  await app.see('You have been on the clock here');
  await app.tap('Mark done');
  await app.back();
  await app.see('General time');
});

test('the office prices a worker’s material from the dashboard', async ({ openApp, server }) => {
  const admin = await signUp(server);
  const worker = await hire(server, admin);
  const { job } = await openJob(admin, [worker.id]);
  await worker.post('/line-items', { parentType: 'job', parentId: job.id, description: 'Clips' });
  const app = await openApp(admin);
  await app.tapRow('1 material needs a price');
  await app.tapRow('Clips');
  await app.submit({ 'Unit cost': '8' });
  await app.back();
  await app.see('$8.00 of $1,000.00');
  await app.seeNo('needs a price');
});

test('hidden first steps stay hidden after the app is reopened', async ({ openApp, server }) => {
  const app = await openApp(await signUp(server));
  await app.see('Book your first job');
  await app.tap('Hide');
  await app.seeNo('First steps');
  await app.open();
  await app.see('No tasks today');
  await app.seeNo('First steps');
});
