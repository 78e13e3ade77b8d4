import { expect, test } from 'vitest';
import { draftInvoice } from '@jobwren/domain/invoices/draft';
import { recordClockedTime } from '@jobwren/domain/time/unrecordedTime';
import { hire, onMonday, openJob, recordWork, refusalOf, signUp } from '../support/firm';
import { openPhone } from '../support/phone';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();

/** A job on which a worker (cost 40, charge 90) was clocked from 08:00 to 12:00. */
async function createClockedJob() {
  const admin = await signUp(server);
  const worker = await hire(server, admin);
  const { job, task } = await openJob(admin, [worker.id]);
  await admin.post('/time-entries', {
    userId: worker.id,
    taskId: task.id,
    clockIn: onMonday('08:00'),
    clockOut: onMonday('12:00'),
  });
  return { admin, worker, job, task, path: `/jobs/${job.id}/record-clocked-time` };
}

test('only the clocked time around existing work records is recorded', async () => {
  const { admin, worker, task, path } = await createClockedJob();
  await recordWork(worker, task, '09:00', '10:00');
  await admin.post(path);
  const records = await admin.list('/work-records');
  expect(records.map(({ start, end }) => [start, end]).sort()).toEqual([
    [onMonday('08:00'), onMonday('09:00')],
    [onMonday('09:00'), onMonday('10:00')],
    [onMonday('10:00'), onMonday('12:00')],
  ]);
});

test('recording clocked time twice creates one work record', async () => {
  const { admin, path } = await createClockedJob();
  await admin.post(path);
  await admin.post(path);
  expect(await admin.list('/work-records')).toHaveLength(1);
});

test('recording clocked time leaves the job’s hours and cost unchanged', async () => {
  const { admin, path } = await createClockedJob();
  expect(await admin.post(path)).toMatchObject({ hoursUsed: '4', costUsed: '160.00' });
});

test('the work record takes the rates of its time entry', async () => {
  const { admin, worker, path } = await createClockedJob();
  await admin.patch(`/staff/${worker.id}`, { costRate: '50', chargeRate: '120' });
  await admin.post(path);
  expect(await admin.list('/work-records')).toMatchObject([
    { costRate: '40.00', chargeRate: '90.00' },
  ]);
});

test('an office phone records and invoices clocked time offline', async () => {
  const { admin, job } = await createClockedJob();
  const phone = await openPhone(server, await hire(server, admin, 'office'));
  await phone.perform(recordClockedTime, { id: job.id });
  const workRecordIds = phone.view.list('workRecords').map(record => record.id);
  await phone.perform(draftInvoice, { jobId: job.id, workRecordIds });
  await phone.sync();
  expect(await admin.list('/invoices')).toMatchObject([{ subtotal: '360.00' }]);
});

test('a field worker cannot record a job’s clocked time', async () => {
  const { worker, path } = await createClockedJob();
  expect((await refusalOf(worker.post(path))).status).toBe(403);
});

test('a complete job with only clocked time is closed by an empty write-off', async () => {
  const { admin, job } = await createClockedJob();
  await admin.post(`/jobs/${job.id}/complete`);
  await admin.post('/write-offs', { jobId: job.id, itemIds: [] });
  expect(await admin.get(`/jobs/${job.id}`)).toMatchObject({ status: 'invoiced' });
});
