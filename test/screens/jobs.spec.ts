import { createPhoto, uploadContent } from '../support/files';
import { hire, onMonday, openJob, recordWork, signUp } from '../support/firm';
import { createQuotedJob } from '../support/quotedJob';
import { expect, test } from '../support/screens';

async function openJobScreen(app) {
  await app.tab('Jobs');
  await app.tapRow('Rewire kitchen');
  return app;
}

test('an urgent job for a new client takes one screen, offline', async ({ openApp, server }) => {
  const admin = await signUp(server);
  const worker = await hire(server, admin);
  const app = await openApp(admin);
  await app.setOffline(true);
  await app.tab('Jobs');
  await app.tap('Add job');
  await app.tapRow('Assigned to');
  await app.tick('Wes Worker');
  await app.tap('Done');
  await app.submit(
    { 'What is the work?': 'No power', 'Client name': 'Nia New', Address: '3 Mill Lane' },
    'Book job',
  );
  await app.see('3 Mill Lane');
  await app.setOffline(false);
  await app.see('J-0001');
  expect(await worker.list('/notices')).toMatchObject([{ title: 'Assigned to you: No power' }]);
});

test('the office assigns a task from its job', async ({ openApp, server }) => {
  const admin = await signUp(server);
  const worker = await hire(server, admin);
  const { task } = await openJob(admin);
  const app = await openJobScreen(await openApp(admin));
  await app.tap('Assign Rough-in');
  await app.tick('Wes Worker');
  await app.tap('Done');
  await expect
    .poll(() => admin.get(`/tasks/${task.id}`))
    .toMatchObject({ assigneeIds: [worker.id] });
});

test('a job put on hold moves to that status filter', async ({ openApp, server }) => {
  const admin = await signUp(server);
  await openJob(admin);
  const app = await openJobScreen(await openApp(admin));
  await app.tap('Job actions');
  await app.tapRow('Put on hold');
  await app.back();
  await app.chip('Scheduled');
  await app.see('No jobs with this status');
  await app.chip('On hold');
  await app.see('Rewire kitchen');
});

test('a job leads to its Gantt chart, and the list to the calendar', async ({
  openApp,
  server,
}) => {
  const admin = await signUp(server);
  await openJob(admin);
  const app = await openJobScreen(await openApp(admin));
  await app.tap('Gantt');
  await expect(app.page.getByRole('heading', { name: 'Gantt' })).toBeVisible();
  await app.back(2);
  await app.tap('Calendar');
  await expect(app.page.getByRole('heading', { name: /Calendar|Schedule/ })).toBeVisible();
});

test('a worker’s job shows hours by person and no money', async ({ openApp, server }) => {
  const admin = await signUp(server);
  const worker = await hire(server, admin);
  const { task } = await openJob(admin, [worker.id, admin.id]);
  await recordWork(worker, task, '08:00', '10:00');
  await recordWork(admin, task, '08:00', '09:00');
  const app = await openJobScreen(await openApp(worker));
  await app.tapRow('Hours');
  await app.see('2 of 5 h');
  await app.see('Rest of the team');
  await app.seeNo('$');
});

test('a worker records the quantity used beside the plan', async ({ openApp, server }) => {
  const admin = await signUp(server);
  const worker = await hire(server, admin);
  await createQuotedJob(admin, [worker.id]);
  const app = await openJobScreen(await openApp(worker));
  await app.chip('Materials');
  await app.tapRow('Cable');
  await app.submit({ 'Quantity used': '112,5' });
  await app.seeFact('Planned', '100 m');
  await app.seeFact('Used', '112.5 m');
});

test('a work record takes the clock’s times, the GPS position and a photo', async ({
  openApp,
  server,
}) => {
  const admin = await signUp(server);
  const { task } = await openJob(admin, [admin.id]);
  await admin.post('/time-entries', {
    taskId: task.id,
    clockIn: onMonday('08:00'),
    clockOut: onMonday('10:30'),
  });
  const app = await openApp(admin, {
    permissions: ['geolocation', 'camera'],
    geolocation: { latitude: -33.9, longitude: 151.2 },
  });
  await app.setTime(onMonday('11:00'));
  await app.tapRow('Rough-in');
  await app.tap('Record work');
  await app.see('Your location is saved with this record.');
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.tap('Take photo'),
  ]);
  await fileChooser.setFiles(await createPhoto());
  await expect.poll(() => admin.list('/files')).toHaveLength(1);
  await app.submit({ 'What was done': 'Pulled cable' });
  const [{ workRecordId }] = await admin.list('/files');
  await expect
    .poll(() => admin.list('/work-records'))
    .toMatchObject([
      {
        id: workRecordId,
        start: onMonday('08:00'),
        end: onMonday('10:30'),
        lat: -33.9,
        lng: 151.2,
      },
    ]);
});

test('a ready status update with a chosen photo reaches the client', async ({
  openApp,
  server,
}) => {
  const admin = await signUp(server);
  const { job, client } = await openJob(admin);
  await uploadContent(admin, await createPhoto(), { jobId: job.id });
  const app = await openJobScreen(await openApp(admin));
  await app.tap('Update client');
  await app.chip('Progress');
  await app.page.getByRole('checkbox').click();
  await app.tap('Send update');
  await app.see('Emailed the client an update');
  const mail = await server.mailbox.waitFor(client.email);
  expect(mail.text).toContain('Still to do: Rough-in.');
  expect(mail.attachments).toHaveLength(1);
});

test('a job outside the working set is listed, and opens with its tasks', async ({
  openApp,
  server,
}) => {
  const admin = await signUp(server);
  await openJob(admin);
  const lastYear = new Date(Date.now() - 365 * 24 * 3600_000);
  const updateRows = (table, values) =>
    server.services.db(table).where('business_id', admin.business.id).update(values);
  await updateRows('jobs', { status: 'invoiced', is_open: false, updated_at: lastYear });
  await updateRows('tasks', { updated_at: lastYear });
  await updateRows('families', { is_open: false, changed_at: lastYear });
  expect(await admin.list('/jobs?archived=true')).toHaveLength(1);

  const app = await openJobScreen(await openApp(admin));
  await app.see('Rough-in');
});
