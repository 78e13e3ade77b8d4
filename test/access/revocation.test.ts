import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { caller } from '../../dev/caller';
import { startServer } from '../../server/start';
import { hire, openJob, refusalOf, signUp } from '../support/firm';
import { codeIn } from '../support/mailbox';
import { setUpServerFixture } from '../support/serverFixture';

// Access is revoked through `server`, and the next request goes to another on the same database.
const server = setUpServerFixture();
let secondServer, admin, office, officeOnSecondServer;

beforeAll(async () => {
  secondServer = await startServer(server.services.settings);
  admin = await signUp(server);
});
afterAll(() => secondServer.stop());

beforeEach(async () => {
  office = await hire(server, admin, 'office');
  officeOnSecondServer = caller(secondServer.url, office.accessToken);
  await officeOnSecondServer.get('/leads');
});

async function resetPassword() {
  const { email } = office.user;
  await caller(server.url).post('/auth/forgot', { email });
  const code = codeIn(await server.mailbox.waitFor(email, 2));
  await caller(server.url).post('/auth/redeem', { email, code, password: 'a new password' });
}

describe.each([
  ['deactivation', () => admin.patch(`/staff/${office.id}`, { active: false })],
  ['a password reset', resetPassword],
  ['signing out', () => office.post('/auth/logout', { refreshToken: office.refreshToken })],
])('after %s', (_name, revokeAccess) => {
  test('the access token is refused on the next request', async () => {
    await revokeAccess();
    expect(await refusalOf(officeOnSecondServer.get('/leads'))).toMatchObject({ status: 401 });
  });

  test('the refresh token is refused', async () => {
    await revokeAccess();
    const refresh = officeOnSecondServer.post('/auth/refresh', {
      refreshToken: office.refreshToken,
    });
    expect(await refusalOf(refresh)).toMatchObject({ status: 401 });
  });
});

test('a change of role holds from the next request', async () => {
  await admin.patch(`/staff/${office.id}`, { role: 'field' });
  expect(await refusalOf(officeOnSecondServer.get('/leads'))).toMatchObject({ status: 403 });
});

test('a change of role replaces the phone’s copy', async () => {
  await admin.post('/leads', { title: 'Rewire' });
  const { cursor } = await office.get('/changes');
  await admin.patch(`/staff/${office.id}`, { role: 'field' });
  const { fresh, changes } = await officeOnSecondServer.get(`/changes?since=${cursor}`);
  expect(fresh).toBe('rescoped');
  expect(changes.map(change => change.kind)).not.toContain('leads');
});

test('a worker who is taken off a job cannot read it on the next request', async () => {
  const worker = await hire(server, admin);
  const workerOnSecondServer = caller(secondServer.url, worker.accessToken);
  const { job, task } = await openJob(admin, [worker.id]);
  await workerOnSecondServer.get(`/jobs/${job.id}`);
  await admin.patch(`/tasks/${task.id}`, { assigneeIds: [] });
  expect(await refusalOf(workerOnSecondServer.get(`/jobs/${job.id}`))).toMatchObject({
    status: 404,
  });
});
