import { hire, newEmail, openJob, signUp } from '../support/firm';
import { expect, test } from '../support/screens';

test('bad input is named at its field, and what was typed survives leaving and closing', async ({
  openApp,
  server,
}) => {
  const admin = await signUp(server);
  const app = await openApp(admin);
  const openSettings = async () => {
    await app.tab('More');
    await app.tapRow('Business settings');
  };
  await openSettings();
  await app.fill({ 'Business name': 'Renamed', 'Tax rate': 'ten' });
  await app.tap('Save');
  await app.see('Enter a number, such as 12.50.');
  await expect(app.field('Tax rate')).toBeFocused();
  await app.shot('settings-error');

  await app.open();
  await openSettings();
  await expect(app.field('Tax rate')).toHaveValue('ten');
  await app.shot('settings-restored');
  await app.chip('30 min');
  await app.submit({ 'Tax rate': '12,5 %' });
  await expect
    .poll(() => admin.get('/business'))
    .toMatchObject({ name: 'Renamed', taxRate: '12.5', timeInterval: 30 });
});

test('a forgotten password is reset by an emailed code', async ({ openApp, server }) => {
  const { email } = (await signUp(server)).user;
  const app = await openApp();
  await app.fill({ Email: email, Password: 'not the one' });
  await app.tap('Sign in');
  await app.see('That email and password do not match.');
  await app.tap('Forgot password');
  await app.tap('Email me a code');
  await app.submit(
    { Code: await server.codeFor(email), 'New password': 'a brand new one' },
    'Set password and sign in',
  );
  await app.see('No tasks today');
});

test('signing out warns of unsent work, which waits for that user alone', async ({
  openApp,
  server,
}) => {
  const [first, second] = [await signUp(server), await signUp(server)];
  const app = await openApp(first);
  const signOut = async warning => {
    await app.tab('More');
    await app.tap('Sign out');
    await app.see(warning);
    await app.shot('sign-out');
    await app.tap('Sign out');
    await app.see('Welcome back');
  };
  await app.setOffline(true);
  await app.tab('Sales');
  await app.tap('Add lead');
  await app.submit({ 'What is the work?': 'Private lead' });
  await app.back();
  await signOut('1 change has not reached the server');
  await app.setOffline(false);

  await app.signIn(second.user.email);
  await app.tab('Sales');
  await app.see('No leads yet');
  await signOut('You need a connection');
  await app.signIn(first.user.email);
  await expect.poll(() => first.list('/leads')).toMatchObject([{ title: 'Private lead' }]);
  expect(await second.list('/leads')).toEqual([]);
});

test('a deactivated worker is returned to sign-in', async ({ openApp, server }) => {
  const admin = await signUp(server);
  const worker = await openApp(await hire(server, admin));
  const owner = await openApp(admin);
  await owner.tab('More');
  await owner.tapRow('Staff');
  await owner.tapRow('Wes Worker');
  await owner.shot('staff-member');
  await owner.tap('Deactivate');
  await owner.tap('Deactivate');
  await owner.see('Deactivated');
  await worker.see('Your session has ended');
});

test('a refused change waits under "Needs attention"', async ({ openApp, server }) => {
  const admin = await signUp(server);
  const { task } = await openJob(admin, [admin.id]);
  const app = await openApp(admin);
  await app.tapRow('Rough-in');
  await app.setOffline(true);
  await app.tap('Edit task');
  await app.submit({ Notes: 'Key is under the mat' });
  await admin.delete(`/tasks/${task.id}`);
  await app.setOffline(false);
  await app.tap('Needs attention');
  await app.see('That task was deleted');
  await app.shot('needs-attention');
  await app.see('You entered: Key is under the mat');
  await app.tap('Discard');
  await app.tap('Discard');
  await app.see('Everything is sent');
});

test('a save on a full phone is reported, and the form keeps its input', async ({
  server,
  openApp,
}) => {
  const admin = await signUp(server);
  const app = await openApp(admin);
  await app.tab('More');
  await app.tapRow('Business settings');
  await app.fill({ 'Business name': 'Renamed Electrical' });
  await app.page.evaluate(() => {
    window.IDBObjectStore.prototype.put = () => {
      throw new window.DOMException('Quota exceeded', 'QuotaExceededError');
    };
  });
  await app.tap('Save');
  await app.see('Not saved: this phone’s storage is full');
  await expect(app.field('Business name')).toHaveValue('Renamed Electrical');
  expect(await admin.get('/business')).toMatchObject({ name: 'Test Electrical' });
});

test('a screen that throws offers a way back, and the queue still syncs', async ({
  server,
  openApp,
}) => {
  const admin = await signUp(server);
  const app = await openApp(admin);
  await app.setOffline(true);
  await app.tab('More');
  await app.tapRow('Business settings');
  await app.submit({ 'Business name': 'Renamed Electrical' });
  // The Sync screen formats the time of each unsent write while it renders.
  await app.page.evaluate(() => {
    const { prototype } = Intl.DateTimeFormat;
    const original = Object.getOwnPropertyDescriptor(prototype, 'format');
    Object.defineProperty(prototype, 'format', { value: undefined });
    window.restoreDateFormat = () => Object.defineProperty(prototype, 'format', original);
  });
  await app.tapRow('Sync');
  await app.see('This screen could not be shown');
  await app.shot('screen-error');
  await app.page.evaluate(() => {
    window.restoreDateFormat();
  });
  app.complaints = [];
  await app.tap('Back to the start');
  await app.setOffline(false);
  await expect.poll(() => admin.get('/business')).toMatchObject({ name: 'Renamed Electrical' });
});

test('a plain HTTP server address is refused', async ({ openApp }) => {
  const app = await openApp();
  await app.tapRow('Server:');
  await app.fill({ Address: 'http://jobs.example.com' });
  await app.tap('Save');
  await app.see('Use an address that begins with https://');
});

test('a mistyped invitation is sent again to the corrected address', async ({
  openApp,
  server,
}) => {
  const admin = await signUp(server);
  const email = newEmail('wes');
  await admin.post('/staff/invite', { name: 'Wes Worker', email: newEmail('mistyped') });
  const app = await openApp(admin);
  await app.tab('More');
  await app.tapRow('Staff');
  await app.tapRow('Wes Worker');
  await app.fill({ Email: email });
  await app.shot('invitation');
  await app.tap('Save');
  expect((await server.mailbox.waitFor(email)).subject).toContain('Test Electrical');
});
