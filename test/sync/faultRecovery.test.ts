import { beforeEach, expect, test } from 'vitest';
import { taskWrites } from '@jobwren/domain/jobs/tasks';
import { addNote } from '@jobwren/domain/messages/notes';
import { leadWrites } from '@jobwren/domain/sales/leads';
import { hire, openJob, recordWork, signUp } from '../support/firm';
import { openPhone, StorageFull } from '../support/phone';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();
let admin;
beforeEach(async () => {
  admin = await signUp(server);
});

/** Has the server refuse a task's deletion, then removes the work record that was the cause. */
async function setUpRefusedDeletion() {
  const { task } = await openJob(admin);
  const phone = await openPhone(server, admin);
  const work = await recordWork(admin, task, '08:00', '09:00');
  await phone.perform(taskWrites.remove, { id: task.id });
  let syncRequest;
  phone.loses = request => {
    syncRequest ??= request;
  };
  await phone.sync();
  await admin.delete(`/work-records/${work.id}`);
  return { phone, syncRequest };
}

test('a duplicate request does not apply a write that was refused', async () => {
  const { phone, syncRequest } = await setUpRefusedDeletion();
  const { outcomes } = await phone.api.request(syncRequest);
  expect(outcomes).toMatchObject([{ status: 'refused', problem: { code: 'jobs.taskHasWork' } }]);
  expect(await admin.list('/tasks')).toHaveLength(1);
});

test('a retry by the user runs a refused write again', async () => {
  const { phone } = await setUpRefusedDeletion();
  await phone.replica.retry(phone.outbox.refused[0]);
  await phone.sync();
  expect(await admin.list('/tasks')).toEqual([]);
});

test('correcting a refused write lets the writes that it held apply', async () => {
  const account = await admin.post('/accounts', { name: 'Harbour Trust' });
  const phone = await openPhone(server, admin);
  await admin.delete(`/accounts/${account.id}`);
  const id = await phone.perform(leadWrites.create, { title: 'Jetty', accountId: account.id });
  await phone.perform(addNote, { parentType: 'lead', parentId: id, text: 'Call first' });
  await phone.sync();
  await phone.replica.retry(phone.outbox.refused[0], { title: 'Jetty' });
  await phone.sync();
  expect(await admin.list(`/history?parentId=${id}`)).toMatchObject([{ text: 'Call first' }]);
});

/** Returns a field phone that lost its only job while its storage was full, and has synced since. */
async function setUpRemovalWithFullStorage() {
  const worker = await hire(server, admin);
  const { task } = await openJob(admin, [worker.id]);
  const phone = await openPhone(server, worker);
  await admin.patch(`/tasks/${task.id}`, { assigneeIds: [admin.id] });
  let writeCount = 0;
  phone.hasFreeSpace = () => writeCount++ < 1;
  await expect(phone.sync()).rejects.toThrow(StorageFull);
  phone.hasFreeSpace = () => true;
  await phone.sync();
  return phone;
}

test('a record removed while storage was full leaves the screens', async () => {
  const phone = await setUpRemovalWithFullStorage();
  expect(phone.view.list('jobs')).toEqual([]);
});

test('a record removed while storage was full does not return after a restart', async () => {
  const phone = await setUpRemovalWithFullStorage();
  await phone.reopen();
  expect(phone.view.list('jobs')).toEqual([]);
});
