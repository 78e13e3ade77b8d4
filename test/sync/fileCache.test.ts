import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { createDocument, createPhoto, toLocalFile, uploadContent } from '../support/files';
import { hire, openJob, signUp } from '../support/firm';
import { openPhone } from '../support/phone';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();
let admin, worker, job, task, phone;

beforeAll(async () => {
  admin = await signUp(server);
  worker = await hire(server, admin);
});

beforeEach(async () => {
  ({ job, task } = await openJob(admin, [worker.id]));
  phone = await openPhone(server, worker);
});

const uploadToJob = (content, fields) =>
  uploadContent(admin, content, { jobId: job.id, ...fields });

async function syncAndPrefetch() {
  await phone.sync();
  await phone.fileTransfers.prefetcher.updateCache();
}

test("a document of the worker's job stays cached across a restart", async () => {
  const document = await uploadToJob(createDocument());
  await syncAndPrefetch();
  await phone.reopen();
  expect(phone.fileCache.isCached(document)).toBe(true);
});

test('a camera photo is prefetched as a thumbnail only', async () => {
  const photo = await uploadToJob(await createPhoto(), { fromCamera: true });
  await syncAndPrefetch();
  expect(phone.fileCache.isCached(photo, 'thumbnail')).toBe(true);
  expect(phone.fileCache.isCached(photo, 'original')).toBe(false);
});

test('nothing is prefetched for a job without a task of the user', async () => {
  const document = await uploadToJob(createDocument());
  phone = await openPhone(server, admin);
  await syncAndPrefetch();
  expect(phone.fileCache.isCached(document)).toBe(false);
});

test('a file that is missing on the server does not block the others', async () => {
  const missing = await uploadToJob(createDocument('a.pdf'));
  const larger = await uploadToJob(createDocument('larger.pdf'));
  await rm(join(server.services.settings.FILES_DIR, missing.path), { recursive: true });
  await syncAndPrefetch();
  expect(phone.fileCache.isCached(larger)).toBe(true);
});

test('content is evicted when the worker is taken off the job', async () => {
  const document = await uploadToJob(createDocument());
  await syncAndPrefetch();
  await admin.patch(`/tasks/${task.id}`, { assigneeIds: [admin.id] });
  await syncAndPrefetch();
  await phone.reopen();
  expect(phone.fileCache.isCached(document)).toBe(false);
});

test('sign-out erases downloads and keeps unsent files', async () => {
  const downloaded = await uploadToJob(createDocument());
  await syncAndPrefetch();
  const options = { parent: { jobId: job.id } };
  const unsentId = await phone.fileActions.addFile(toLocalFile(createDocument()), options);
  await phone.reopen();
  await phone.fileTransfers.eraseCache();
  await phone.reopen();
  expect(phone.fileCache.isCached(downloaded)).toBe(false);
  expect(phone.fileCache.isCached({ id: unsentId })).toBe(true);
});
