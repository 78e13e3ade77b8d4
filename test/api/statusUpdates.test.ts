import { expect, test } from 'vitest';
import { recordMailResult } from '../../server/mail/recordResult';
import { createPhoto, uploadContent } from '../support/files';
import { openJob, refusalOf, signUp } from '../support/firm';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();
const message = 'The new board is in.';

async function setUpJob(clientDetails) {
  const admin = await signUp(server);
  const { job, client } = await openJob(admin, [], clientDetails);
  return {
    admin,
    job,
    client,
    sendUpdate: input => admin.post(`/jobs/${job.id}/status-update`, { message, ...input }),
    listUpdateHistory: () => admin.list(`/history?parentId=${job.id}&q=emailed`),
  };
}

async function setUpFailedUpdate() {
  const context = await setUpJob();
  server.mailbox.refused.add(context.client.email);
  await context.sendUpdate();
  const listFailedMails = () => context.admin.list('/mails?status=failed');
  await expect.poll(listFailedMails).toHaveLength(1);
  return { ...context, listFailedMails };
}

test('the client receives the message and only the chosen photos', async () => {
  const { admin, job, client, sendUpdate } = await setUpJob();
  const chosenPhoto = await uploadContent(admin, await createPhoto(), { jobId: job.id });
  await uploadContent(admin, await createPhoto(), { jobId: job.id });
  await sendUpdate({ fileIds: [chosenPhoto.id] });
  const mail = await server.mailbox.waitFor(client.email);
  expect(mail.subject).toBe('Update on Rewire kitchen from Test Electrical');
  expect(mail.text).toContain(message);
  expect(mail.attachments).toMatchObject([{ contentType: 'image/jpeg' }]);
});

test('a sent update is added to the history', async () => {
  const { client, sendUpdate, listUpdateHistory } = await setUpJob();
  await sendUpdate();
  await expect
    .poll(listUpdateHistory)
    .toMatchObject([{ text: `Update emailed to ${client.email}: ${message}` }]);
});

test('a failed update is not added to the history', async () => {
  const { listUpdateHistory } = await setUpFailedUpdate();
  expect(await listUpdateHistory()).toEqual([]);
});

test('a failed mail can be dismissed', async () => {
  const { admin, listFailedMails } = await setUpFailedUpdate();
  const [mail] = await listFailedMails();
  await admin.post(`/mails/${mail.id}/dismiss`);
  expect(await listFailedMails()).toEqual([]);
});

test('a photo of another job is refused', async () => {
  const { admin, sendUpdate } = await setUpJob();
  const { job: otherJob } = await openJob(admin);
  const photo = await uploadContent(admin, await createPhoto(), { jobId: otherJob.id });
  const problem = await refusalOf(sendUpdate({ fileIds: [photo.id] }));
  expect(problem.errors).toMatchObject([{ field: 'fileIds' }]);
});

test('an address is required when the client has none', async () => {
  const { sendUpdate } = await setUpJob({ email: '' });
  expect((await refusalOf(sendUpdate())).errors).toMatchObject([{ field: 'to' }]);
});

test('a mail result that is recorded twice adds one history entry', async () => {
  const { admin, sendUpdate, listUpdateHistory } = await setUpJob();
  await sendUpdate();
  await expect.poll(listUpdateHistory).toHaveLength(1);
  const [mail] = await admin.list('/mails');
  await recordMailResult(server.services, admin.user, mail.id);
  expect(await listUpdateHistory()).toHaveLength(1);
});
