import { expect, test } from 'vitest';
import { onMonday, recordWork, refusalOf, signUp } from '../support/firm';
import { createQuotedJob, createStaffedJob } from '../support/invoices';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();

async function cancelQuotedJob() {
  const admin = await signUp(server);
  const { jobId } = await createQuotedJob(admin, [{ description: 'Switchboard', sell: '1000' }]);
  return { admin, job: await admin.post(`/jobs/${jobId}/cancel`) };
}

async function cancelBookedJob() {
  const { admin, worker, job, task } = await createStaffedJob(server);
  await admin.patch(`/tasks/${task.id}`, { start: onMonday('08:00'), end: onMonday('10:00') });
  await admin.post(`/jobs/${job.id}/cancel`);
  return { admin, worker, task };
}

test('a cancelled job has no quote left to bill', async () => {
  const { job } = await cancelQuotedJob();
  expect(job).toMatchObject({ status: 'invoiced', billed: '0.00' });
});

test('reopening a cancelled job makes its quote billable again', async () => {
  const { admin, job } = await cancelQuotedJob();
  await admin.post(`/jobs/${job.id}/reopen`);
  expect(await admin.post(`/jobs/${job.id}/complete`)).toMatchObject({ status: 'complete' });
});

test('a reopened job can be cancelled again', async () => {
  const { admin, job } = await cancelQuotedJob();
  await admin.post(`/jobs/${job.id}/reopen`);
  expect(await admin.post(`/jobs/${job.id}/cancel`)).toMatchObject({ status: 'invoiced' });
});

test('work done before the cancellation still awaits an invoice', async () => {
  const { admin, worker, job, task } = await createStaffedJob(server);
  await recordWork(worker, task, '08:00', '10:00');
  expect(await admin.post(`/jobs/${job.id}/cancel`)).toMatchObject({ status: 'complete' });
});

test('an unstarted task loses its booking', async () => {
  const { admin, task } = await cancelBookedJob();
  expect(await admin.get(`/tasks/${task.id}`)).toMatchObject({ start: null, end: null });
});

test('a booked worker is told', async () => {
  const { worker } = await cancelBookedJob();
  expect(await worker.list('/notices')).toMatchObject([{ title: 'Called off: Rough-in' }]);
});

test('a complete job cannot be cancelled', async () => {
  const { admin, job } = await createStaffedJob(server);
  await admin.post(`/jobs/${job.id}/complete`);
  expect(await refusalOf(admin.post(`/jobs/${job.id}/cancel`))).toMatchObject({ status: 409 });
});
