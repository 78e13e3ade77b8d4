import { describe, expect, test } from 'vitest';
import { takeTask } from '@jobwren/domain/jobs/assignment';
import { setTaskStatus } from '@jobwren/domain/jobs/tasks';
import { clockIn, clockOut, switchTask } from '@jobwren/domain/time/clock';
import { workRecordWrites } from '@jobwren/domain/time/workRecords';
import { hire, onMonday, openJob, recordWork, refusalOf, signUp } from '../support/firm';
import { openPhone } from '../support/phone';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();

async function setUpTask({ isAssigned }) {
  const admin = await signUp(server);
  const worker = await hire(server, admin);
  return { admin, worker, ...(await openJob(admin, isAssigned ? [worker.id] : [])) };
}

describe('the inbox', () => {
  test('tells a worker of a new assignment', async () => {
    const { admin, worker, task } = await setUpTask({ isAssigned: false });
    await admin.patch(`/tasks/${task.id}`, { assigneeIds: [worker.id] });
    expect(await worker.list('/notices')).toMatchObject([
      {
        title: 'Assigned to you: Rough-in',
        body: 'Rewire kitchen · No date yet',
        parentId: task.id,
      },
    ]);
  });

  test('does not tell users of their own changes', async () => {
    const { admin, task } = await setUpTask({ isAssigned: false });
    await admin.patch(`/tasks/${task.id}`, { assigneeIds: [admin.id] });
    expect(await admin.list('/notices')).toEqual([]);
  });

  test('has one notice, with the latest time, for a task that was rescheduled twice', async () => {
    const { admin, worker, task } = await setUpTask({ isAssigned: true });
    await admin.patch(`/tasks/${task.id}`, { start: onMonday('08:00') });
    await admin.patch(`/tasks/${task.id}`, { start: onMonday('10:30') });
    expect(await worker.list('/notices')).toMatchObject([
      { title: 'Rescheduled: Rough-in', body: expect.stringContaining('10:30'), readAt: null },
    ]);
  });

  test('drops the notice of a worker who is unassigned', async () => {
    const { admin, worker, task } = await setUpTask({ isAssigned: true });
    await admin.patch(`/tasks/${task.id}`, { assigneeIds: [] });
    expect(await worker.list('/notices')).toEqual([]);
  });

  test('tells of a quoted task only when the quote becomes a job', async () => {
    const { admin, worker, client } = await setUpTask({ isAssigned: false });
    const quote = await admin.post('/quotes', { clientId: client.id });
    await admin.post('/tasks', { quoteId: quote.id, name: 'Fit off', assigneeIds: [worker.id] });
    await admin.post(`/quotes/${quote.id}/accept`);
    expect(await worker.list('/notices')).toEqual([]);
    await admin.post(`/quotes/${quote.id}/convert`);
    expect(await worker.list('/notices')).toMatchObject([{ title: 'Assigned to you: Fit off' }]);
  });
});

describe('taking a task', () => {
  test('gives the worker access to its job', async () => {
    const { worker, job, task } = await setUpTask({ isAssigned: false });
    expect(await worker.list('/jobs')).toEqual([]);
    await worker.post(`/tasks/${task.id}/take`);
    expect(await worker.list('/jobs')).toMatchObject([{ id: job.id }]);
  });

  test('is refused when someone else took it first', async () => {
    const { admin, worker, task } = await setUpTask({ isAssigned: false });
    await admin.post(`/tasks/${task.id}/take`);
    expect(await refusalOf(worker.post(`/tasks/${task.id}/take`))).toMatchObject({
      code: 'jobs.taskAlreadyTaken',
    });
  });

  test('offline lets the worker time and finish it before its job has synced', async () => {
    const { admin, worker, task } = await setUpTask({ isAssigned: false });
    const phone = await openPhone(server, worker);
    await phone.perform(takeTask, { id: task.id });
    const entryId = await phone.perform(clockIn, { taskId: task.id, at: onMonday('08:00') });
    await phone.perform(clockOut, { id: entryId, at: onMonday('10:00') });
    await phone.perform(setTaskStatus, { id: task.id, status: 'done' });
    await phone.sync();
    expect(await admin.get(`/tasks/${task.id}`)).toMatchObject({
      assigneeIds: [worker.id],
      hoursUsed: '2',
      status: 'done',
    });
  });
});

describe('task status', () => {
  test('cannot be changed by a worker on a colleague’s task', async () => {
    const { admin, worker, job } = await setUpTask({ isAssigned: true });
    const { id } = await admin.post('/tasks', {
      jobId: job.id,
      name: 'Test',
      assigneeIds: [admin.id],
    });
    expect(await refusalOf(worker.post(`/tasks/${id}/status`, { status: 'done' }))).toMatchObject({
      status: 403,
    });
  });

  test('set offline is accepted after the worker was taken off the job', async () => {
    const { admin, worker, task } = await setUpTask({ isAssigned: true });
    const phone = await openPhone(server, worker);
    await phone.perform(setTaskStatus, { id: task.id, status: 'done' });
    await admin.patch(`/tasks/${task.id}`, { assigneeIds: [admin.id] });
    await phone.sync();
    expect(await admin.get(`/tasks/${task.id}`)).toMatchObject({ status: 'done' });
  });
});

describe('dependencies', () => {
  async function setUpDependentTask() {
    const admin = await signUp(server);
    const { job, task } = await openJob(admin);
    const dependent = await admin.post('/tasks', {
      jobId: job.id,
      name: 'Fit off',
      dependsOn: [task.id],
    });
    return { admin, task, dependent };
  }

  test('a cycle is refused, naming its tasks', async () => {
    const { admin, task, dependent } = await setUpDependentTask();
    const problem = await refusalOf(
      admin.patch(`/tasks/${task.id}`, { dependsOn: [dependent.id] }),
    );
    expect(problem.detail).toContain('Rough-in → Fit off → Rough-in');
  });

  test('a deleted task is removed from those that depended on it', async () => {
    const { admin, task, dependent } = await setUpDependentTask();
    await admin.delete(`/tasks/${task.id}`);
    expect(await admin.get(`/tasks/${dependent.id}`)).toMatchObject({ dependsOn: [] });
  });
});

test('offline work on a reassigned task is flagged, even if the worker is still on the job', async () => {
  const { admin, worker, job, task } = await setUpTask({ isAssigned: true });
  await admin.post('/tasks', { jobId: job.id, name: 'Fit off', assigneeIds: [worker.id] });
  const phone = await openPhone(server, worker);
  await phone.perform(workRecordWrites.create, {
    taskId: task.id,
    start: onMonday('08:00'),
    end: onMonday('09:00'),
  });
  await admin.patch(`/tasks/${task.id}`, { assigneeIds: [admin.id] });
  await phone.sync();
  expect(await admin.list('/work-records')).toMatchObject([{ flag: 'reassigned' }]);
});

test('a task with recorded work cannot be deleted', async () => {
  const { admin, worker, task } = await setUpTask({ isAssigned: true });
  await recordWork(worker, task, '08:00', '09:00');
  expect(await refusalOf(admin.delete(`/tasks/${task.id}`))).toMatchObject({
    code: 'jobs.taskHasWork',
  });
});

describe('switching task', () => {
  test('closes the entry and opens the next at the same instant', async () => {
    const { worker, job, task } = await setUpTask({ isAssigned: true });
    const at = onMonday('08:40');
    const first = await worker.post('/time-entries/clock-in', { at: onMonday('08:00') });
    const second = await worker.post(`/time-entries/${first.id}/switch`, { taskId: task.id, at });
    expect(await worker.get(`/time-entries/${first.id}`)).toMatchObject({ clockOut: at });
    expect(second).toMatchObject({ clockIn: at, clockOut: null, jobId: job.id, taskId: task.id });
  });

  test('offline still opens the next entry after an admin closed the first', async () => {
    const { admin, worker, task } = await setUpTask({ isAssigned: true });
    const first = await worker.post('/time-entries/clock-in', { at: onMonday('08:00') });
    const phone = await openPhone(server, worker);
    await phone.perform(switchTask, { id: first.id, taskId: task.id, at: onMonday('09:00') });
    await admin.patch(`/time-entries/${first.id}`, { clockOut: onMonday('08:30') });
    await phone.sync();
    expect(await admin.list(`/time-entries?taskId=${task.id}`)).toMatchObject([
      { clockIn: onMonday('09:00') },
    ]);
  });
});
