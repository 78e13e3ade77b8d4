import { hire, openJob, PASSWORD, signUp } from '../support/firm';
import { expect, test } from '../support/screens';
import { readZipEntries } from '../support/zip';

test('the admin exports everything as a ZIP file', async ({ server, openApp }) => {
  const admin = await signUp(server);
  await openJob(admin);
  const app = await openApp(admin);
  await app.tab('More');
  await app.tapRow('Your data');
  await app.shot('business-data');
  const entries = await readZipEntries((await app.download('Export everything')).bytes);
  expect(entries['jobs.csv'].toString()).toContain('Rewire kitchen');
});

test('deleting the business signs out every phone', async ({ server, openApp }) => {
  const admin = await signUp(server);
  const workerApp = await openApp(await hire(server, admin));
  const app = await openApp(admin);
  await app.tab('More');
  await app.tapRow('Your data');
  await app.tap('Delete business');
  await app.fill({ 'Your password': PASSWORD });
  await app.shot('business-delete');
  await app.tap('Delete everything for good');
  await app.see('Test Electrical has been deleted.');
  await expect(workerApp.button('Sign in')).toBeVisible();
});
