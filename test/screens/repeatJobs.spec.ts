import { onMonday } from '../support/firm';
import { createChecklistJob, getDateFromToday } from '../support/proof';
import { expect, test } from '../support/screens';

test('a repeat set up offline books its first job on reconnection', async ({ openApp, server }) => {
  const { admin, task } = await createChecklistJob(server);
  await admin.patch(`/tasks/${task.id}`, { start: onMonday('09:00') });
  const app = await openApp(admin);
  await app.setOffline(true);
  await app.tab('Jobs');
  await app.tapRow('Rewire kitchen');
  await app.tap('Job actions');
  await app.tapRow('Repeat this job');
  await app.fill({ 'Repeat every': '6' });
  await app.chip('Weeks');
  await app.pick('Next visit to book', getDateFromToday(10));
  await app.shot('repeat-form');
  await app.tap('Save');
  await app.see('Every 6 weeks');
  await app.see('Its job is made once this reaches the server');

  await app.setOffline(false);
  await app.see('J-0002');
  await app.shot('repeat');
  await app.text('J-0002').click();
  await app.see('Checklist 0 of 2');
});

test('a repeat is edited, paused, resumed and stopped from its list', async ({
  openApp,
  server,
}) => {
  const { admin, job } = await createChecklistJob(server);
  const { id } = await admin.post('/repeat-jobs', {
    sourceJobId: job.id,
    nextDate: '2099-03-02',
  });
  const app = await openApp(admin);
  await app.tab('More');
  await app.tapRow('Repeat jobs');
  await app.see('Every month');
  await app.see('Next 2 Mar 2099');
  await app.shot('repeats');
  await app.tapRow('Rewire kitchen');
  await app.tap('Edit repeat');
  await app.submit({ 'Repeat every': '3' });
  await app.see('Every 3 months');
  await app.tap('Pause repeat');
  await app.see('No jobs are made while this is paused');
  await app.shot('repeat-paused');
  await app.tap('Resume repeat');
  await app.see('Still to book');
  await app.tap('Stop repeating');
  await app.see('No more jobs will be made');
  await app.tap('Stop repeating');
  await expect
    .poll(() => admin.get(`/repeat-jobs/${id}`))
    .toMatchObject({ interval: 3, status: 'stopped' });
});
