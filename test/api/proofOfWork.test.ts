import { beforeAll, expect, test } from 'vitest';
import { createPhoto, downloadContent, uploadContent } from '../support/files';
import { newEmail, onMonday, recordWork, signUp } from '../support/firm';
import { createIssuedInvoice } from '../support/invoices';
import { pdfText } from '../support/pdf';
import { createChecklistJob, STROKES } from '../support/proof';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();
let admin, worker, job, task, invoice, proofText;

beforeAll(async () => {
  ({ admin, worker, job, task } = await createChecklistJob(server));
  const jobId = job.id;
  const entry = await worker.post('/time-entries/clock-in', { jobId, at: onMonday('08:00') });
  await worker.post(`/time-entries/${entry.id}/clock-out`, { at: onMonday('11:00') });
  const record = await recordWork(worker, task, '09:00', '12:00', 'Replaced <b>both</b> outlets');
  await admin.post('/line-items', {
    parentType: 'job',
    parentId: jobId,
    description: 'Outlet',
    cost: '17.31',
  });
  await worker.post(`/tasks/${task.id}/tick`, {
    item: 'Isolate supply',
    updatedAt: onMonday('08:10'),
  });
  await uploadContent(worker, await createPhoto(), {
    jobId,
    fromCamera: true,
    takenAt: onMonday('10:30'),
    lat: -33.9,
    lng: 151.2,
  });
  await worker.post('/signatures', {
    jobId,
    name: 'Ngā Kōwhai',
    strokes: STROKES,
    updatedAt: onMonday('12:05'),
  });
  invoice = await createIssuedInvoice(admin, { jobId, workRecordIds: [record.id] });
  proofText = await pdfText(await downloadContent(admin, `/jobs/${jobId}/proof`));
});

async function emailInvoice(input) {
  const to = newEmail();
  await admin.post(`/invoices/${invoice.id}/send`, { to, ...input });
  return server.mailbox.waitFor(to);
}

test.each([
  [
    'one visit for a clock entry and the work record that overlaps it',
    'To Wes Worker 2 Nov 2026 8:00 am 12:00 pm Work done',
  ],
  ['work notes as plain text', 'Replaced <b>both</b> outlets'],
  ['who ticked an item and when', 'Isolate supply Wes Worker · 2 Nov 2026, 8:10 am'],
  ['an item that was not ticked', 'Test polarity Not done'],
  [
    'a photo’s time and position',
    'Taken 2 Nov 2026, 10:30 am by Wes Worker GPS -33.90000, 151.20000',
  ],
  ['who signed and when', 'Ngā Kōwhai Signed 2 Nov 2026, 12:05 pm'],
])('the proof of work shows %s', (_name, expected) => {
  expect(proofText).toContain(expected);
});

test('the proof of work shows no amount of money', () => {
  expect(proofText).not.toMatch(/\$|\d\.\d\d\b/);
});

test('a field worker cannot download the version with everyone’s clocked time', async () => {
  expect(await worker.send('GET', `/jobs/${job.id}/proof`)).toMatchObject({ status: 403 });
});

test('another business cannot download it', async () => {
  const otherAdmin = await signUp(server);
  expect(await otherAdmin.send('GET', `/jobs/${job.id}/proof`)).toMatchObject({ status: 404 });
});

test('an invoice’s email carries the proof of work on request', async () => {
  const { attachments } = await emailInvoice({ attachProof: true });
  expect(attachments[1].filename).toBe('Proof-of-work-J-0001.pdf');
  expect(await pdfText(attachments[1].content)).toBe(proofText);
});

test('an invoice’s email carries only the invoice by default', async () => {
  expect((await emailInvoice()).attachments).toHaveLength(1);
});
