import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { caller } from '../../dev/caller';
import { createDocument, createPhoto, downloadContent, uploadContent } from '../support/files';
import { hire, openJob, recordWork, refusalOf, signUp } from '../support/firm';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();
let admin, worker, otherWorker, otherBusiness, job, task, lead;

beforeAll(async () => {
  [admin, otherBusiness] = await Promise.all([signUp(server), signUp(server)]);
  [worker, otherWorker] = await Promise.all([hire(server, admin), hire(server, admin)]);
  ({ job, task } = await openJob(admin, [worker.id]));
  lead = await admin.post('/leads', { title: 'Solar' });
});

const uploadDocument = (person, fields) => uploadContent(person, createDocument(), fields);
const getStatus = async (person, path) => (await person.send('GET', path)).status;

test.each(['', '/thumbnail'])('GET /files/:id%s needs access to the job', async suffix => {
  const file = await uploadContent(admin, await createPhoto(), { jobId: job.id });
  const path = `/files/${file.id}${suffix}`;
  expect({
    worker: await getStatus(worker, path),
    otherWorker: await getStatus(otherWorker, path),
    otherBusiness: await getStatus(otherBusiness, path),
    anonymous: await getStatus(caller(server.url), path),
  }).toEqual({ worker: 200, otherWorker: 404, otherBusiness: 404, anonymous: 401 });
});

test("a field worker cannot read a lead's file", async () => {
  const file = await uploadDocument(admin, { leadId: lead.id });
  expect(await getStatus(worker, `/files/${file.id}`)).toBe(404);
});

test('a field worker cannot upload to a lead', async () => {
  expect((await refusalOf(uploadDocument(worker, { leadId: lead.id }))).status).toBe(404);
});

test('an upload needs access to the job', async () => {
  for (const person of [otherWorker, otherBusiness]) {
    expect((await refusalOf(uploadDocument(person, { jobId: job.id }))).status).toBe(404);
  }
});

test('an upload from a worker who was reassigned meanwhile is accepted', async () => {
  const former = await openJob(admin, [worker.id]);
  await admin.patch(`/tasks/${former.task.id}`, { assigneeIds: [otherWorker.id] });
  expect((await uploadDocument(worker, { jobId: former.job.id })).uploadState).toBe('done');
});

test('an upload needs exactly one parent', async () => {
  for (const fields of [{}, { jobId: job.id, leadId: lead.id }]) {
    expect((await refusalOf(uploadDocument(admin, fields))).code).toBe('files.needsOneParent');
  }
});

test("an upload cannot replace another user's file", async () => {
  const original = createDocument('original.pdf');
  const { id } = await uploadContent(admin, original, { jobId: job.id });
  expect((await refusalOf(uploadDocument(worker, { jobId: job.id, id }))).status).toBe(409);
  expect(await downloadContent(admin, `/files/${id}`)).toEqual(original.buffer);
});

test('a record cannot be created through sync, without its content', async () => {
  const now = new Date().toISOString();
  const input = { jobId: job.id, name: 'a.pdf', mime: 'application/pdf', takenAt: now };
  const { outcomes } = await admin.post('/sync', {
    deviceId: randomUUID(),
    sentAt: now,
    writes: [{ id: randomUUID(), route: 'POST /files', input, updatedAt: now }],
  });
  expect(outcomes).toMatchObject([{ status: 'refused' }]);
});

test('a field worker renames their own file', async () => {
  const file = await uploadDocument(worker, { jobId: job.id });
  expect((await worker.patch(`/files/${file.id}`, { name: 'b.pdf' })).name).toBe('b.pdf');
});

test("a field worker cannot rename or delete someone else's file", async () => {
  const path = `/files/${(await uploadDocument(admin, { jobId: job.id })).id}`;
  expect((await refusalOf(worker.patch(path, { name: 'b.pdf' }))).status).toBe(403);
  expect((await refusalOf(worker.delete(path))).status).toBe(403);
});

test('the location of a camera photo cannot be changed', async () => {
  const fields = { jobId: job.id, fromCamera: true, lat: -33.8, lng: 151.2 };
  const file = await uploadContent(worker, await createPhoto(), fields);
  const problem = await refusalOf(admin.patch(`/files/${file.id}`, { lat: -34, lng: 150 }));
  expect(problem.code).toBe('files.locationLocked');
});

test('the photos of a deleted work record stay on the job', async () => {
  const record = await recordWork(worker, task, '08:00', '09:00');
  const fields = { jobId: job.id, workRecordId: record.id, name: 'Kept' };
  await uploadContent(worker, await createPhoto(), fields);
  await worker.delete(`/work-records/${record.id}`);
  expect(await admin.list('/files?name=Kept')).toMatchObject([
    { jobId: job.id, workRecordId: null },
  ]);
});

test("a file cannot reference another job's work record", async () => {
  const record = await recordWork(worker, task, '10:00', '11:00');
  const fields = { jobId: (await openJob(admin)).job.id, workRecordId: record.id };
  expect((await refusalOf(uploadDocument(admin, fields))).code).toBe('files.workRecordOfOtherJob');
});
