import { beforeAll, expect, test, vi } from 'vitest';
import { hire, openJob, refusalOf, signUp } from '../support/firm';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();
let admin;
let worker;

beforeAll(async () => {
  admin = await signUp(server);
  worker = await hire(server, admin);
});

const getCursor = async () => (await admin.get('/changes')).cursor;
const createSource = () => server.services.ledger.recordsOf(admin.user);
const listIds = rows => rows.map(row => row.id);

test('concurrent lists each get only the rows of their own filter', async () => {
  const first = await openJob(admin, [admin.id]);
  const second = await openJob(admin, [worker.id]);
  const source = createSource();
  const lists = await Promise.all([
    source.list('tasks', { jobId: first.job.id, assigneeIds: admin.id }),
    source.list('tasks', { jobId: first.job.id, assigneeIds: worker.id }),
    source.list('tasks', { jobId: second.job.id, assigneeIds: worker.id }),
  ]);
  expect(lists.map(listIds)).toEqual([[first.task.id], [], [second.task.id]]);
});

test('a record that is read by id equals the same record in a list', async () => {
  const { job } = await openJob(admin);
  const line = {
    parentType: 'job',
    parentId: job.id,
    description: 'Clip',
    cost: '123456789.000001',
  };
  const { id } = await admin.post('/line-items', line);
  expect(await admin.list(`/line-items?parentId=${job.id}`)).toEqual([
    await admin.get(`/line-items/${id}`),
  ]);
});

test('?kinds= limits a family to its root and those kinds', async () => {
  const { job } = await openJob(admin);
  await admin.post('/line-items', { parentType: 'job', parentId: job.id, description: 'Clip' });
  const { changes } = await admin.get(`/jobs/${job.id}/family?kinds=tasks`);
  expect(changes.map(change => change.kind)).toEqual(['jobs', 'tasks']);
});

test('users who share a snapshot each get only what they may see', async () => {
  const cursor = await getCursor();
  await admin.post('/leads', { title: 'Rewire' });
  const pages = await Promise.all(
    [admin, worker].map(({ user }) => server.services.ledger.changes(user, cursor)),
  );
  expect(pages.map(({ changes }) => changes.some(({ kind }) => kind === 'leads'))).toEqual([
    true,
    false,
  ]);
});

test('a deactivated user is refused without failing the others of a snapshot', async () => {
  const leaver = await hire(server, admin);
  const cursor = await getCursor();
  await admin.patch(`/staff/${leaver.id}`, { active: false });
  const { ledger } = server.services;
  const results = await Promise.all([
    refusalOf(ledger.changes(leaver.user, cursor)),
    ledger.changes(admin.user, cursor),
  ]);
  expect(results).toMatchObject([{ status: 401 }, { more: false }]);
});

test('a long poll waits through a write that its user may not see', async () => {
  await expect.poll(() => admin.list('/mails?status=queued')).toEqual([]);
  const cursor = await getCursor();
  const readChanges = vi.spyOn(server.services.ledger, 'changes');
  const waitForReads = count =>
    expect
      .poll(() => readChanges.mock.settledResults.filter(({ type }) => type === 'fulfilled').length)
      .toBe(count);
  const longPoll = worker.get(`/changes?since=${cursor}`);
  await waitForReads(1);
  await admin.post('/leads', { title: 'Hidden from field workers' });
  await waitForReads(2);
  await admin.patch('/business', { timeInterval: 6 });
  expect((await longPoll).changes).toMatchObject([{ kind: 'business' }]);
  readChanges.mockRestore();
});
