import { range } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import { releaseStaleLocks } from '../../server/background/staleLocks';
import { readSettings } from '../../server/settings';
import { startServer } from '../../server/start';
import { startDatabaseProxy } from '../support/databaseProxy';
import { newEmail, refusalOf, signUp } from '../support/firm';
import { createServerResources } from '../support/realServer';

/** Starts `serverCount` servers on one database, which they reach through `databaseProxy`. */
async function startCluster(serverCount = 1, overrides = {}) {
  const resources = await createServerResources();
  const databaseProxy = await startDatabaseProxy(resources.environment.DATABASE_URL);
  const settings = readSettings({
    ...resources.environment,
    DATABASE_URL: databaseProxy.url,
    LOG_LEVEL: 'silent',
    ...overrides,
  });
  const servers = await Promise.all(range(serverCount).map(() => startServer(settings)));
  onTestFinished(async () => {
    await Promise.all(servers.map(server => server.stop()));
    await databaseProxy.stop();
    await resources.release();
  });
  return { ...resources, ...servers[0], databaseProxy, admin: await signUp(servers[0]) };
}

async function inviteWorker(admin) {
  const email = newEmail();
  await admin.post('/staff/invite', { name: 'Wes Worker', email });
  return email;
}

const countSentMails = admin => admin.list('/mails?status=sent').then(mails => mails.length);

test('requests get 503 while the database is down', async () => {
  const { admin, databaseProxy } = await startCluster();
  databaseProxy.setAvailable(false);
  expect(await refusalOf(admin.get('/leads'))).toMatchObject({ status: 503 });
  databaseProxy.setAvailable(true);
});

test('requests and mail resume after a database restart', async () => {
  const { admin, databaseProxy, mailbox } = await startCluster();
  databaseProxy.setAvailable(false);
  await refusalOf(admin.get('/health'));
  databaseProxy.setAvailable(true);
  await expect.poll(() => admin.get('/health')).toEqual({ status: 'ok' });
  const mail = await mailbox.waitFor(await inviteWorker(admin));
  expect(mail.subject).toContain('Test Electrical');
});

test('a mail accepted just before a database outage is not sent again', async () => {
  const { admin, databaseProxy, mailbox } = await startCluster();
  mailbox.events.once('received', () => {
    databaseProxy.setAvailable(false);
    setTimeout(() => databaseProxy.setAvailable(true), 500);
  });
  const email = await inviteWorker(admin);
  await expect.poll(() => countSentMails(admin)).toBe(1);
  expect(mailbox.to(email)).toHaveLength(1);
});

test('two servers that start together send each mail once', async () => {
  const { admin, mailbox } = await startCluster(2);
  const emails = await Promise.all(range(30).map(() => inviteWorker(admin)));
  await expect.poll(() => countSentMails(admin)).toBe(30);
  expect(emails.map(email => mailbox.to(email).length)).toEqual(Array(30).fill(1));
});

test('a job locked by a killed process is requeued', async () => {
  const { services, runSql } = await startCluster();
  await runSql(`
    select graphile_worker.add_job('orphaned');
    update graphile_worker._private_jobs
    set locked_by = 'killed', locked_at = now() - interval '6 minutes' where locked_by is null`);
  await releaseStaleLocks(services);
  expect(await runSql("select id from graphile_worker.jobs where locked_by = 'killed'")).toEqual(
    [],
  );
});

test('PDFs print again after Chromium crashes', async () => {
  const { printer } = (await startCluster()).services;
  await printer.print('<p>Before</p>');
  const browser = await printer.browser;
  const session = await browser.newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  process.kill(processInfo.find(info => info.type === 'browser').id, 'SIGKILL');
  await expect.poll(() => browser.isConnected()).toBe(false);
  expect((await printer.print('<p>After</p>')).toString('latin1')).toMatch(/^%PDF/);
});

test('a user past REQUESTS_PER_MINUTE gets 429', async () => {
  const { admin } = await startCluster(1, { REQUESTS_PER_MINUTE: '3' });
  await Promise.all(range(3).map(() => admin.get('/leads')));
  expect(await refusalOf(admin.get('/leads'))).toMatchObject({ status: 429 });
});
