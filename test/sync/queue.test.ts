import { range } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';
import { draftInvoice } from '@jobwren/domain/invoices/draft';
import { sendInvoice } from '@jobwren/domain/invoices/issue';
import { taskWrites } from '@jobwren/domain/jobs/tasks';
import { lineWrites } from '@jobwren/domain/lines/operations';
import { convertQuote, idOnJob } from '@jobwren/domain/quotes/convert';
import { leadWrites } from '@jobwren/domain/sales/leads';
import { clockIn } from '@jobwren/domain/time/clock';
import { workRecordWrites } from '@jobwren/domain/time/workRecords';
import { NotStored } from '../../src/services/replica';
import { hire, onMonday, openJob, recordWork, signUp } from '../support/firm';
import { openPhone } from '../support/phone';
import { startRealServer } from '../support/realServer';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture(() => startRealServer({ LOG_LEVEL: 'silent' }));
let admin;
beforeEach(async () => {
  admin = await signUp(server);
});

const twoPhones = async () => [await openPhone(server, admin), await openPhone(server, admin)];
const problemsOn = phone => phone.outbox.refused.map(entry => entry.problem.code);

test('five offline writes survive a kill, and reach the server', async () => {
  const phone = await openPhone(server, admin);
  for (const number of range(5)) {
    await phone.perform(leadWrites.create, { title: `Lead ${number}` });
  }
  await phone.reopen();
  expect(phone.view.list('leads')).toHaveLength(5);
  await phone.sync();
  expect(await admin.list('/leads')).toHaveLength(5);
  expect(phone.outbox.entries).toEqual([]);
});

test('a write that cannot be stored is never shown as saved', async () => {
  const phone = await openPhone(server, admin);
  phone.survivesWrite = () => false;
  await expect(phone.perform(leadWrites.create, { title: 'Lost' })).rejects.toThrow(NotStored);
  expect(phone.view.list('leads')).toEqual([]);
});

test('an expired access token is refreshed by itself', async () => {
  await admin.post('/leads', { title: 'There' });
  const phone = await openPhone(server, { ...admin, accessToken: 'expired' });
  expect(phone.view.list('leads')).toHaveLength(1);
});

test('a lost reply gives one record and one email', async () => {
  const { job, task, client } = await openJob(admin);
  const work = await recordWork(admin, task, '08:00', '09:00');
  const phone = await openPhone(server, admin);
  const id = await phone.perform(draftInvoice, { jobId: job.id, workRecordIds: [work.id] });
  await phone.perform(sendInvoice, { id });
  phone.loses = () => 'reply';
  await expect(phone.sync()).rejects.toThrow('lost reply');
  phone.loses = () => undefined;
  await phone.sync();
  await expect.poll(() => admin.list('/mails')).toMatchObject([{ status: 'sent' }]);
  expect(await admin.list('/invoices')).toMatchObject([{ id }]);
  expect(server.mailbox.to(client.email)).toHaveLength(1);
});

test('a refused write is kept, holds its document’s conversion, and lets the rest through', async () => {
  const quote = await admin.post('/quotes', { clientId: (await openJob(admin)).client.id });
  const line = await admin.post('/line-items', {
    parentType: 'quote',
    parentId: quote.id,
    description: 'Board',
  });
  await admin.post(`/quotes/${quote.id}/accept`);
  const phone = await openPhone(server, admin);
  await admin.delete(`/line-items/${line.id}`);
  await phone.perform(lineWrites.update, { id: line.id, qty: '2' });
  await phone.perform(convertQuote, { id: quote.id });
  await phone.perform(leadWrites.create, { title: 'Unrelated' });
  await phone.sync();
  await phone.reopen();
  expect(problemsOn(phone)).toEqual(['common.notFound', 'common.held']);
  expect(await admin.list('/leads')).toHaveLength(1);
  expect(phone.view.get('quotes', quote.id).status).toBe('accepted');

  const [edit, conversion] = phone.outbox.refused;
  await phone.outbox.drop([edit]);
  await phone.replica.retry(conversion);
  await phone.sync();
  expect(await admin.get(`/quotes/${quote.id}`)).toMatchObject({ status: 'converted' });
});

test('a write that keeps crashing the server is set aside, and can be fixed', async () => {
  await server.services.db.raw("alter table leads add check (title <> 'Poison')");
  const phone = await openPhone(server, admin);
  const titles = async () => (await admin.list('/leads')).map(lead => lead.title).sort();
  for (const title of ['Before', 'Poison', 'Then']) {
    await phone.perform(leadWrites.create, { title });
  }
  await phone.sync().catch(phone.sync).catch(phone.sync);
  expect(problemsOn(phone)).toEqual(['common.crashed']);
  expect(await titles()).toEqual(['Before', 'Then']);
  await phone.replica.retry(phone.outbox.refused[0], { title: 'Cured' });
  await phone.sync();
  expect(await titles()).toEqual(['Before', 'Cured', 'Then']);
});

test('a write that makes the whole batch invalid does not block the queue', async () => {
  const phone = await openPhone(server, admin);
  for (const title of ['Before', 'Malformed', 'After']) {
    await phone.perform(leadWrites.create, { title });
  }
  const entry = phone.outbox.entries[1];
  await phone.outbox.save({ ...entry, write: { ...entry.write, updatedAt: 'invalid' } });
  await phone.sync();
  expect(phone.outbox.refused).toMatchObject([{ subject: 'Malformed' }]);
  expect(await admin.list('/leads')).toHaveLength(2);
});

test('edits of different fields both stand; of one field, the later, whatever the phones’ clocks say', async () => {
  const { id } = await admin.post('/leads', { title: 'Start' });
  const [early, late] = await twoPhones();
  early.clockError = 24 * 3600_000;
  await early.perform(leadWrites.update, { id, title: 'Early', phone: '111' });
  // A minute passes on that phone before it syncs.
  early.clockError += 60_000;
  await late.perform(leadWrites.update, { id, title: 'Late', contactName: 'Sam' });
  await late.sync();
  await early.sync();
  expect(early.view.get('leads', id)).toMatchObject({
    title: 'Late',
    phone: '111',
    contactName: 'Sam',
  });
  expect(early.view.list('history', { kind: 'conflict' })).toMatchObject([
    { parentId: id, text: expect.stringContaining('over “Early”') },
  ]);
});

test('two phones convert one quote: one job, a reason, and the edits behind still land', async () => {
  const quote = await admin.post('/quotes', {
    leadId: (await admin.post('/leads', { title: 'Deck lights' })).id,
  });
  const task = await admin.post('/tasks', { quoteId: quote.id, name: 'Dig' });
  await admin.post(`/quotes/${quote.id}/accept`);
  const [first, second] = await twoPhones();
  await first.perform(convertQuote, { id: quote.id });
  await second.perform(convertQuote, { id: quote.id });
  await second.perform(taskWrites.update, { id: idOnJob(task.id), name: 'Dig trench' });
  await first.sync();
  await second.sync();
  expect(problemsOn(second)).toEqual(['quotes.alreadyConverted']);
  expect(await admin.list('/jobs')).toHaveLength(1);
  expect(await admin.get(`/tasks/${idOnJob(task.id)}`)).toMatchObject({ name: 'Dig trench' });
});

test('a second clock-in made offline is kept and flagged', async () => {
  const phones = await twoPhones();
  for (const phone of phones) {
    await phone.perform(clockIn, {});
    await phone.sync();
  }
  expect((await admin.list('/time-entries')).map(entry => entry.flag).sort()).toEqual([
    null,
    'overlap',
  ]);
});

test('work on a task that was reassigned meanwhile is accepted and flagged, and the job leaves the phone', async () => {
  const worker = await hire(server, admin);
  const { task } = await openJob(admin, [worker.id]);
  const phone = await openPhone(server, worker);
  await phone.perform(workRecordWrites.create, {
    taskId: task.id,
    start: onMonday('08:00'),
    end: onMonday('09:00'),
  });
  await admin.patch(`/tasks/${task.id}`, { assigneeIds: [admin.id] });
  await phone.sync();
  expect(await admin.list('/work-records')).toMatchObject([{ flag: 'reassigned' }]);
  expect(['jobs', 'tasks', 'clients'].flatMap(kind => phone.view.list(kind))).toEqual([]);
});
