import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { refuse } from '@jobwren/domain/core/refusal';
import { MAX_FILE_BYTES } from '@jobwren/domain/files/limits';
import { leadWrites } from '@jobwren/domain/sales/leads';
import { Unreachable } from '../../src/api/api';
import { NotStored } from '../../src/services/replica';
import {
  createDocument,
  createPhoto,
  downloadContent,
  toLocalFile,
  uploadContent,
} from '../support/files';
import { hire, openJob, refusalOf, signUp } from '../support/firm';
import { openPhone } from '../support/phone';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();
let admin, job, phone;

beforeAll(async () => {
  admin = await signUp(server);
});

beforeEach(async () => {
  ({ job } = await openJob(admin));
  phone = await openPhone(server, admin);
});

/** Adds a file, and waits until it is ready to upload. */
async function addFile(content = createDocument(), parent = { jobId: job.id }) {
  const id = await phone.fileActions.addFile(toLocalFile(content), { parent });
  await expect.poll(() => phone.uploadQueue.isHeld(id)).toBe(false);
  return id;
}

const sendNext = () => phone.fileTransfers.uploader.sendNext();

async function syncEverything() {
  do {
    await phone.sync();
  } while (await sendNext());
  await phone.sync();
}

async function getLocalFile(id) {
  await phone.replica.refresh();
  return phone.view.get('files', id);
}

const listServerFiles = () => admin.list(`/files?jobId=${job.id}`);

async function sendWithLostReply() {
  phone.loses = () => 'reply';
  await expect(sendNext()).rejects.toThrow(Unreachable);
  phone.loses = () => undefined;
}

describe('a queued file', () => {
  test('is a pending record at once', async () => {
    expect(await getLocalFile(await addFile())).toMatchObject({ uploadState: 'pending' });
  });

  test('survives a restart of the app', async () => {
    const content = createDocument('Tủ điện.pdf');
    const id = await addFile(content);
    await phone.reopen();
    await syncEverything();
    expect(await listServerFiles()).toMatchObject([{ id, name: 'Tủ điện.pdf' }]);
    expect(await downloadContent(admin, `/files/${id}`)).toEqual(content.buffer);
  });

  test('stays visible between its upload and the next pull', async () => {
    const id = await addFile();
    await sendNext();
    await sendNext();
    expect(await getLocalFile(id)).toMatchObject({ uploadState: 'done' });
  });

  test('leaves the queue once the local copy has it', async () => {
    await addFile();
    await syncEverything();
    expect(phone.uploadQueue.entries).toEqual([]);
  });

  test('waits for a parent that has not synced', async () => {
    const leadId = await phone.perform(leadWrites.create, { title: 'Solar' });
    const id = await addFile(createDocument(), { leadId });
    expect(await sendNext()).toBe(false);
    await syncEverything();
    expect(await admin.list(`/files?leadId=${leadId}`)).toMatchObject([{ id }]);
  });

  test('waits for its GPS fix', async () => {
    let resolveLocation;
    const location = new Promise(resolve => (resolveLocation = resolve));
    const options = { parent: { jobId: job.id }, fromCamera: true, location };
    await phone.fileActions.addFile(toLocalFile(await createPhoto()), options);
    expect(await sendNext()).toBe(false);
    resolveLocation({ lat: -33.8, lng: 151.2 });
    await expect.poll(sendNext).toBe(true);
    expect(await listServerFiles()).toMatchObject([{ lat: -33.8, lng: 151.2, fromCamera: true }]);
  });

  test('that always times out does not block the next one', async () => {
    await addFile(createDocument('stuck.pdf'));
    await addFile(createDocument('next.pdf'));
    phone.loses = call => (call.body.get('name') === 'stuck.pdf' ? 'request' : undefined);
    await expect(sendNext()).rejects.toThrow(Unreachable);
    await sendNext();
    expect(await listServerFiles()).toMatchObject([{ name: 'next.pdf' }]);
  });

  test('does not delay records', async () => {
    await addFile();
    const leadId = await phone.perform(leadWrites.create, { title: 'Solar' });
    await phone.sync();
    expect(await admin.get(`/leads/${leadId}`)).toMatchObject({ title: 'Solar' });
    expect(phone.uploadQueue.pending).toHaveLength(1);
  });

  test('that is deleted is never uploaded', async () => {
    await phone.fileActions.deleteFile(await addFile());
    await syncEverything();
    expect(await listServerFiles()).toEqual([]);
    expect(phone.uploadQueue.entries).toEqual([]);
  });
});

describe('adding a file', () => {
  test('refuses an oversized file on the phone', async () => {
    const file = { ...toLocalFile(createDocument()), size: MAX_FILE_BYTES + 1 };
    const problem = await refusalOf(phone.fileActions.addFile(file, { parent: { jobId: job.id } }));
    expect(problem.code).toBe('files.tooLarge');
  });

  test('reports a storage failure', async () => {
    phone.survivesWrite = () => false;
    await expect(addFile()).rejects.toThrow(NotStored);
    expect(phone.uploadQueue.entries).toEqual([]);
  });
});

describe('after a lost reply', () => {
  test('the retry stores one file', async () => {
    await addFile();
    await sendWithLostReply();
    expect(await sendNext()).toBe(true);
    expect(await listServerFiles()).toHaveLength(1);
  });

  test('a rename reaches the server', async () => {
    const id = await addFile();
    await sendWithLostReply();
    await phone.fileActions.updateFile(id, { name: 'renamed.pdf' });
    await syncEverything();
    expect(await listServerFiles()).toMatchObject([{ name: 'renamed.pdf' }]);
  });

  test('a deletion reaches the server', async () => {
    const id = await addFile();
    await sendWithLostReply();
    await phone.fileActions.deleteFile(id);
    await syncEverything();
    expect(await listServerFiles()).toEqual([]);
  });

  test('a deletion reaches the server after its worker was taken off the job', async () => {
    const worker = await hire(server, admin);
    const task = await admin.post('/tasks', {
      jobId: job.id,
      name: 'Fit',
      assigneeIds: [worker.id],
    });
    phone = await openPhone(server, worker);
    const id = await addFile();
    await sendWithLostReply();
    await admin.patch(`/tasks/${task.id}`, { assigneeIds: [] });
    await phone.fileActions.deleteFile(id);
    await syncEverything();
    expect(await listServerFiles()).toEqual([]);
  });

  test("another user's deletion stands", async () => {
    const id = await addFile();
    await sendWithLostReply();
    await admin.delete(`/files/${id}`);
    await syncEverything();
    expect(await getLocalFile(id)).toBeUndefined();
  });
});

describe('a refused file', () => {
  async function addFileToDeletedLead() {
    const lead = await admin.post('/leads', { title: 'Solar' });
    await phone.sync();
    const id = await addFile(createDocument(), { leadId: lead.id });
    await admin.delete(`/leads/${lead.id}`);
    await syncEverything();
    return id;
  }

  test('is kept with its content across a restart', async () => {
    const id = await addFileToDeletedLead();
    await phone.reopen();
    await phone.fileTransfers.prefetcher.updateCache();
    expect(await getLocalFile(id)).toMatchObject({ uploadState: 'failed' });
    expect(phone.fileCache.isCached({ id })).toBe(true);
  });

  test('can be moved to a job', async () => {
    const id = await addFileToDeletedLead();
    await phone.fileActions.retryUpload(id, job.id);
    await syncEverything();
    expect(await listServerFiles()).toMatchObject([{ id, leadId: null }]);
  });

  test("is the result of a proxy's body limit", async () => {
    const id = await addFile();
    phone.loses = () => {
      throw new Unreachable('HTTP 413', 413);
    };
    await sendNext();
    expect(await getLocalFile(id)).toMatchObject({ uploadState: 'failed' });
  });

  test.each([
    [500, 'common.crashed', 'failed'],
    [503, 'common.unavailable', 'pending'],
  ])('three %i responses (%s) leave it %s', async (status, code, uploadState) => {
    const id = await addFile();
    phone.loses = () => refuse(status, code);
    for (let attempt = 0; attempt < 3; attempt++) {
      await Promise.allSettled([sendNext()]);
    }
    expect(await getLocalFile(id)).toMatchObject({ uploadState });
  });
});

test('an upload that arrives after its deletion is refused', async () => {
  const id = await addFile();
  await phone.fileActions.deleteFile(id);
  await syncEverything();
  const lateUpload = uploadContent(admin, createDocument(), { jobId: job.id, id });
  expect(await refusalOf(lateUpload)).toMatchObject({ code: 'files.deleted' });
});

test('a user cannot cancel another user’s upload', async () => {
  const { id } = await uploadContent(admin, createDocument(), { jobId: job.id });
  const worker = await hire(server, admin);
  expect(await refusalOf(worker.delete(`/files/${id}/upload`))).toMatchObject({ status: 404 });
  expect(await listServerFiles()).toMatchObject([{ id }]);
});
