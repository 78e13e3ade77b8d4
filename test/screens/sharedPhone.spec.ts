import { createDocument, uploadContent } from '../support/files';
import { hire, openJob, signUp } from '../support/firm';
import { addSupplier, importPriceRows } from '../support/purchasing';
import { expect, test } from '../support/screens';

async function openMenuItem(app, ...titles) {
  await app.tab('More');
  for (const title of titles) {
    await app.tapRow(title);
  }
}

async function openJobFiles(app) {
  await app.tab('Jobs');
  await app.tapRow('Rewire kitchen');
  await app.chip('Files');
}

async function signOut(app) {
  await app.tab('More');
  await app.tap('Sign out');
  await app.see('Cancel');
  await app.tap('Sign out');
  await app.see('Welcome back');
}

/** Unlike signing out, this leaves the user's records on the phone. */
async function expireSession(app, server, user) {
  await server.runSql('delete from sessions where user_id = $1', [user.id]);
  await app.open();
  await app.see('Your session has ended');
}

test('the next user sees no record, price, draft or report of an expired session', async ({
  server,
  openApp,
}) => {
  const [firstAdmin, secondAdmin] = [await signUp(server), await signUp(server)];
  await firstAdmin.post('/leads', { title: 'Solar array' });
  await importPriceRows(firstAdmin, await addSupplier(firstAdmin), ['A1,Armoured cable,m,7.77']);
  await importPriceRows(secondAdmin, await addSupplier(secondAdmin), ['D1,Data cable,m,1.11']);
  const app = await openApp(firstAdmin);
  await app.tab('Sales');
  await app.see('Solar array');
  await app.tap('Add lead');
  await app.fill({ 'What is the work?': 'Unfinished lead' });
  await app.back();
  await openMenuItem(app, 'Price lists');
  await app.fill({ 'Search by code or words': 'cable' });
  await app.see('Armoured cable');
  await app.back();
  await openMenuItem(app, 'Reports', 'Leads');
  await app.seeFact('Leads', '1');
  await expireSession(app, server, firstAdmin);

  await app.signIn(secondAdmin.user.email);
  await app.tab('Sales');
  await app.see('No leads yet');
  await app.tap('Add lead');
  await expect(app.field('What is the work?')).toHaveValue('');
  await app.back();
  await openMenuItem(app, 'Price lists');
  await app.fill({ 'Search by code or words': 'cable' });
  await app.see('Data cable');
  await app.seeNo('Armoured cable');
  await app.back();
  await app.setOffline(true);
  await openMenuItem(app, 'Reports', 'Leads');
  await app.see('Connect to open this report');
});

test('a worker on the admin’s phone sees no cost and no unsent file of a shared job', async ({
  server,
  openApp,
}) => {
  const admin = await signUp(server);
  const worker = await hire(server, admin);
  const { job } = await openJob(admin, [worker.id]);
  await uploadContent(admin, createDocument('plan.pdf'), { jobId: job.id });
  const app = await openApp(admin);
  await openJobFiles(app);
  await app.see('$1,000');
  await app.setOffline(true);
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tap('Document')]);
  await chooser.setFiles(createDocument('wages.pdf'));
  await app.see('wages');
  await app.back();
  await signOut(app);
  await app.setOffline(false);

  await app.signIn(worker.user.email);
  await openJobFiles(app);
  await app.see('plan');
  await app.seeNo('wages');
  await app.seeNo('$');
  expect(await admin.list('/files')).toMatchObject([{ name: 'plan.pdf' }]);
});
