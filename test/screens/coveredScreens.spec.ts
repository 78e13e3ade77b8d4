import { openJob, signUp } from '../support/firm';
import { expect, test } from '../support/screens';

test('a tab shows what was saved while another tab was selected', async ({ openApp, server }) => {
  const app = await openApp(await signUp(server));
  await app.setOffline(true);
  await app.see(/^0 open leads$/);

  await app.tab('Sales');
  await app.tap('Add lead');
  await app.submit({ 'What is the work?': 'Rewire kitchen', 'Contact name': 'Casey Client' });
  await app.back();
  await app.tab('Dashboard');

  await app.see(/^1 open lead$/);
});

test('a screen shows what was synced while another screen covered it', async ({
  openApp,
  server,
}) => {
  const admin = await signUp(server);
  const { task } = await openJob(admin);
  const app = await openApp(admin);
  await app.tapRow('Rewire kitchen');
  await app.tapRow('Rough-in');

  await admin.patch(`/tasks/${task.id}`, { name: 'First fix' });
  await app.see('First fix');
  await app.back();

  await expect(app.button(/^First fix/)).toBeVisible();
});
