import { readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { caller } from '../../dev/caller';
import { DEMO_PASSWORD } from '../../dev/demo/firm';
import { hire, openJob, PASSWORD, recordWork, refusalOf, signUp } from '../support/firm';
import { createServerResources } from '../support/realServer';
import { deployServer, spawnServer } from '../support/serverProcess';

let directory;
beforeAll(async () => {
  directory = await deployServer();
}, 300_000);
afterAll(() => rm(directory, { recursive: true }));

async function startDeployedServer(overrides) {
  const resources = await createServerResources();
  const child = spawnServer(directory, { ...resources.environment, ...overrides });
  onTestFinished(async () => {
    await child.kill('SIGTERM');
    await resources.release();
  });
  return { ...resources, ...child, url: await child.waitForUrl() };
}

test('the server installs without React Native', async () => {
  const packageNames = await readdir(join(directory, 'node_modules'));
  expect(packageNames).toContain('express');
  expect(packageNames.filter(name => /^(react|expo)($|-)/.test(name))).toEqual([]);
});

test('the built server contains no test login', async () => {
  const source = await readFile(join(directory, 'server/dist/main.js'), 'utf8');
  expect(source).not.toContain(DEMO_PASSWORD);
});

test('the server exits and names each missing setting', async () => {
  const child = spawnServer(directory, {});
  expect(await child.exitCode).toBe(1);
  expect(child.getOutput()).toMatch(/DATABASE_URL.*JWT_SECRET.*SMTP_URL.*MAIL_FROM/s);
});

test('a new server accepts exactly one sign-up by default', async () => {
  const server = await startDeployedServer({ SIGNUP: '' });
  await signUp(server);
  expect(await refusalOf(signUp(server))).toMatchObject({ code: 'auth.signupClosed' });
});

test('the deployed server emails an invoice with its PDF', async () => {
  const server = await startDeployedServer();
  const admin = await signUp(server);
  const { job, task, client } = await openJob(admin);
  const work = await recordWork(admin, task, '08:00', '09:00');
  const invoice = await admin.post('/invoices', { jobId: job.id, workRecordIds: [work.id] });
  await admin.post(`/invoices/${invoice.id}/send`);
  const mail = await server.mailbox.waitFor(client.email);
  expect(mail.attachments).toMatchObject([{ contentType: 'application/pdf' }]);
});

test('SIGTERM answers a pending long poll, then exits with 0', async () => {
  const server = await startDeployedServer();
  const admin = await signUp(server);
  const { cursor } = await admin.get('/changes');
  const longPoll = admin.get(`/changes?since=${cursor}`);
  // A later request that completes shows that the long poll has reached the server.
  await admin.get('/changes');
  expect(await server.kill('SIGTERM')).toBe(0);
  expect(await longPoll).toMatchObject({ cursor, changes: [] });
});

test('logs contain no secret, even when queries that carry them fail', async () => {
  const server = await startDeployedServer();
  const admin = await signUp(server);
  const worker = await hire(server, admin);
  await server.runSql('alter table passwords add check (false) not valid');
  await refusalOf(signUp(server));
  await caller(server.url).post('/auth/refresh', { refreshToken: admin.refreshToken });
  await server.kill('SIGTERM');

  const secrets = [
    PASSWORD,
    '$argon2',
    admin.accessToken,
    admin.refreshToken,
    server.environment.JWT_SECRET,
    await server.codeFor(worker.user.email),
  ];
  expect(server.getOutput()).toContain('POST /auth/signup failed');
  expect(secrets.filter(secret => server.getOutput().includes(secret))).toEqual([]);
});
