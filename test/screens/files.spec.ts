import { createDocument, createPhoto, uploadContent } from '../support/files';
import { hire, openJob, signUp } from '../support/firm';
import { expect, test } from '../support/screens';

const SITE = { latitude: -33.8972, longitude: 151.1794 };
const DEPOT = { latitude: -33.7, longitude: 151.1 };
const NEW_PHOTO_NAME = /^Photo .*\d{4}/;
const ON_SITE = { permissions: ['camera', 'geolocation'], geolocation: SITE };

async function setUpJob(server) {
  const admin = await signUp(server);
  const worker = await hire(server, admin);
  const { job } = await openJob(admin, [worker.id]);
  return { admin, worker, job, listFiles: () => admin.list(`/files?jobId=${job.id}`) };
}

async function openFilesTab(app) {
  await app.tab('Jobs');
  await app.tapRow('Rewire kitchen');
  await app.chip('Files');
}

async function chooseFiles(app, button, files) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tap(button)]);
  await chooser.setFiles(files);
}

test('check 7: a photo taken offline is pending, then uploads and shows on the map', async ({
  server,
  openApp,
}) => {
  const { admin, worker, listFiles } = await setUpJob(server);
  const app = await openApp(worker, ON_SITE);
  await openFilesTab(app);
  await app.page.evaluate(() => navigator.serviceWorker.ready);
  await app.setOffline(true);
  await chooseFiles(app, 'Take photo', await createPhoto());
  await app.see('Pending');
  await app.see('1 unsent');
  await app.tap(NEW_PHOTO_NAME);
  await app.seeFact('Where', '-33.89720, 151.17940');

  await app.context.setGeolocation(DEPOT);
  await app.open();
  await openFilesTab(app);
  await app.see('Pending');
  await app.setOffline(false);
  await app.seeNo('Pending');
  expect(await listFiles()).toMatchObject([
    { lat: SITE.latitude, lng: SITE.longitude, uploadState: 'done' },
  ]);

  const office = await openApp(admin);
  await office.tab('Map');
  await office.tap(NEW_PHOTO_NAME);
  await office.tap('Open photo');
  await office.seeFact('Taken by', 'Wes Worker');
  await office.seeFact('Where', '-33.89720, 151.17940');
});

test('a refused camera offers the gallery', async ({ server, openApp }) => {
  const { worker, listFiles } = await setUpJob(server);
  const app = await openApp(worker, { ...ON_SITE, permissions: ['geolocation'] });
  await openFilesTab(app);
  await app.tap('Take photo');
  await app.see('not allowed to use the camera');
  await chooseFiles(app, 'Choose from gallery', [await createPhoto(), await createPhoto()]);
  await expect.poll(listFiles).toHaveLength(2);
});

test('with location refused, a photo is saved untagged', async ({ server, openApp }) => {
  const { worker, listFiles } = await setUpJob(server);
  const app = await openApp(worker, { permissions: ['camera'] });
  await openFilesTab(app);
  await chooseFiles(app, 'Take photo', await createPhoto());
  await expect.poll(listFiles).toMatchObject([{ lat: null, lng: null, fromCamera: true }]);
});

test('a worker opens a job document offline for the first time', async ({ server, openApp }) => {
  const { admin, worker, job } = await setUpJob(server);
  const content = createDocument('Access codes.txt', 'text/plain');
  await uploadContent(admin, content, { jobId: job.id });
  const app = await openApp(worker);
  await openFilesTab(app);
  await app.see('On this phone');
  await app.setOffline(true);
  expect(await app.download(/^Access codes/)).toEqual({
    name: content.name,
    bytes: content.buffer,
  });
});

test('an empty document is reported, and the others are added', async ({ server, openApp }) => {
  const { worker, listFiles } = await setUpJob(server);
  const app = await openApp(worker, ON_SITE);
  await openFilesTab(app);
  await chooseFiles(app, 'Document', [
    createDocument('empty.txt', 'text/plain', ''),
    createDocument(),
  ]);
  await app.see('“empty.txt” was not added. This file is empty.');
  await expect.poll(listFiles).toMatchObject([{ name: 'plan.pdf' }]);
});

test('the viewer pages to a photo, renames it and deletes it', async ({ server, openApp }) => {
  const { admin, job, listFiles } = await setUpJob(server);
  for (const name of ['Before', 'After']) {
    await uploadContent(admin, await createPhoto(), { jobId: job.id, name });
  }
  const app = await openApp(admin);
  await openFilesTab(app);
  await app.tap('After');
  await app.tap('Next photo');
  await app.see('2 of 2');
  await app.tap('Edit');
  await app.submit({ Name: 'Cracked tile' });
  await expect.poll(listFiles).toMatchObject([{ name: 'After' }, { name: 'Cracked tile' }]);
  await app.tap('Delete photo');
  await app.tap('Delete');
  await expect.poll(listFiles).toMatchObject([{ name: 'After' }]);
});

test('a file whose lead was deleted needs attention, and moves to a job', async ({
  server,
  openApp,
}) => {
  const { admin, listFiles } = await setUpJob(server);
  const lead = await admin.post('/leads', { title: 'Solar panels' });
  const app = await openApp(admin, ON_SITE);
  await app.tab('Sales');
  await app.tapRow('Solar panels');
  await app.setOffline(true);
  await chooseFiles(app, 'Document', createDocument());
  await app.see('Pending');
  await admin.delete(`/leads/${lead.id}`);
  await app.setOffline(false);
  await app.text('A file was not accepted').click();
  await app.tap('Needs attention');
  await app.tap('Move to a job');
  await app.chip('Rewire kitchen');
  await expect.poll(listFiles).toMatchObject([{ name: 'plan.pdf' }]);
});

test('sign-out warns of a pending photo, and the next sign-in uploads it', async ({
  server,
  openApp,
}) => {
  const { worker, listFiles } = await setUpJob(server);
  const app = await openApp(worker, ON_SITE);
  await openFilesTab(app);
  await app.setOffline(true);
  await chooseFiles(app, 'Take photo', await createPhoto());
  await app.see('Pending');
  await app.back();
  await app.tab('More');
  await app.tap('Sign out');
  await app.see('1 change has not reached the server');
  await app.tap('Sign out');
  await expect(app.button('Sign in')).toBeVisible();
  await app.setOffline(false);
  await app.signIn(worker.user.email);
  await expect.poll(listFiles).toHaveLength(1);
});
