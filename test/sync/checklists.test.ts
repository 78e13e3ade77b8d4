import { expect, test } from 'vitest';
import { getChecklistItems, tickChecklistItem } from '@jobwren/domain/proof/checklist';
import { parseChecklist } from '@jobwren/domain/proof/checklistFields';
import { hire, refusalOf } from '../support/firm';
import { openPhone } from '../support/phone';
import { createChecklistJob } from '../support/proof';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();

/** The id of the user who ticked each item of `task`, or undefined for an item that is not done. */
const listTickUserIds = async (admin, task) =>
  getChecklistItems(await admin.get(`/tasks/${task.id}`)).map(({ tick }) => tick?.userId);

test('a pasted list loses its bullets, blank lines and repeated items', () => {
  expect(parseChecklist('• Isolate\r\n\r\n - Test \n-5 V rail\nIsolate')).toEqual([
    'Isolate',
    'Test',
    '-5 V rail',
  ]);
});

test('ticks of different items on two offline phones both stand', async () => {
  const { admin, worker, task } = await createChecklistJob(server);
  const workerPhone = await openPhone(server, worker);
  const adminPhone = await openPhone(server, admin);
  await workerPhone.perform(tickChecklistItem, { id: task.id, item: 'Isolate supply' });
  await adminPhone.perform(tickChecklistItem, { id: task.id, item: 'Test polarity' });
  await adminPhone.sync();
  await workerPhone.sync();
  expect(await listTickUserIds(admin, task)).toEqual([worker.id, admin.id]);
});

test('a later untick stands over an earlier tick that arrives after it', async () => {
  const { admin, worker, task } = await createChecklistJob(server);
  const path = `/tasks/${task.id}/tick`;
  await admin.post(path, { item: 'Isolate supply', done: false });
  await worker.post(path, { item: 'Isolate supply', updatedAt: '2026-01-01T00:00:00Z' });
  expect(await listTickUserIds(admin, task)).toEqual([undefined, undefined]);
});

test('an untick stands although the phone’s clock was set back after its tick', async () => {
  const { admin, worker, task } = await createChecklistJob(server);
  const phone = await openPhone(server, worker);
  phone.clockError = 24 * 3600_000;
  await phone.perform(tickChecklistItem, { id: task.id, item: 'Isolate supply' });
  phone.clockError = 0;
  await phone.perform(tickChecklistItem, { id: task.id, item: 'Isolate supply', done: false });
  expect(phone.view.get('tasks', task.id).checklistTicks).toMatchObject([{ done: false }]);
  await phone.sync();
  expect((await admin.get(`/tasks/${task.id}`)).checklistTicks).toMatchObject([{ done: false }]);
});

test('an offline tick follows its item when the office reorders the checklist', async () => {
  const { admin, worker, task } = await createChecklistJob(server);
  const phone = await openPhone(server, worker);
  await phone.perform(tickChecklistItem, { id: task.id, item: 'Isolate supply' });
  await admin.patch(`/tasks/${task.id}`, { checklist: 'Lay drop sheets\nIsolate supply' });
  await phone.sync();
  expect(await listTickUserIds(admin, task)).toEqual([undefined, worker.id]);
});

test('an offline tick stands after its worker was taken off the job', async () => {
  const { admin, worker, task } = await createChecklistJob(server);
  const phone = await openPhone(server, worker);
  await phone.perform(tickChecklistItem, { id: task.id, item: 'Isolate supply' });
  await admin.patch(`/tasks/${task.id}`, { assigneeIds: [] });
  await phone.sync();
  expect(await listTickUserIds(admin, task)).toEqual([worker.id, undefined]);
});

test('a tick of an item that is not on the checklist is refused', async () => {
  const { worker, task } = await createChecklistJob(server);
  const request = worker.post(`/tasks/${task.id}/tick`, { item: 'Sweep up' });
  expect(await refusalOf(request)).toMatchObject({ code: 'proof.itemRemoved' });
});

test('a worker who is not on the job cannot tick', async () => {
  const { admin, task } = await createChecklistJob(server);
  const otherWorker = await hire(server, admin);
  const request = otherWorker.post(`/tasks/${task.id}/tick`, { item: 'Isolate supply' });
  expect(await refusalOf(request)).toMatchObject({ status: 404 });
});

test('a checklist is carried from a quote, through its duplicate, to the job', async () => {
  const { admin, client } = await createChecklistJob(server);
  const original = await admin.post('/quotes', { clientId: client.id });
  await admin.post('/tasks', { quoteId: original.id, name: 'Service', checklist: 'Clean filter' });
  const { id } = await admin.post(`/quotes/${original.id}/duplicate`);
  await admin.post(`/quotes/${id}/accept`);
  const { jobId } = await admin.post(`/quotes/${id}/convert`);
  expect(await admin.list(`/tasks?jobId=${jobId}`)).toMatchObject([{ checklist: 'Clean filter' }]);
});
