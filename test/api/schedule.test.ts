import { expect, test } from 'vitest';
import { rescheduleTask } from '@jobwren/domain/schedule/operations';
import { hire, onMonday, openJob, refusalOf, signUp } from '../support/firm';
import { openPhone } from '../support/phone';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();

const buildSpan = (start, end) => ({ start: onMonday(start), end: onMonday(end) });

/** A job in which `second` (10:00 to 12:00) depends on `first` (08:00 to 10:00). */
async function createDependentTasks() {
  const admin = await signUp(server);
  const { job, task } = await openJob(admin);
  const first = await admin.patch(`/tasks/${task.id}`, buildSpan('08:00', '10:00'));
  const second = await admin.post('/tasks', {
    jobId: job.id,
    name: 'Fit off',
    dependsOn: [first.id],
    ...buildSpan('10:00', '12:00'),
  });
  const moveTask = ({ id }, time) =>
    admin.post(`/tasks/${id}/reschedule`, { start: onMonday(time) });
  return { admin, first, second, moveTask };
}

test('a move made offline pushes the dependent on the phone and on the server alike', async () => {
  const { admin, first, second } = await createDependentTasks();
  const phone = await openPhone(server, admin);
  const expected = buildSpan('13:00', '15:00');
  await phone.perform(rescheduleTask, { id: first.id, start: onMonday('11:00') });
  expect(phone.view.get('tasks', second.id)).toMatchObject(expected);
  await phone.sync();
  expect(await admin.get(`/tasks/${second.id}`)).toMatchObject(expected);
});

test('editing a task’s end pushes its dependent', async () => {
  const { admin, first, second } = await createDependentTasks();
  await admin.patch(`/tasks/${first.id}`, { end: onMonday('11:00') });
  expect(await admin.get(`/tasks/${second.id}`)).toMatchObject(buildSpan('11:00', '13:00'));
});

test('editing a start to before a predecessor ends is refused at that field', async () => {
  const { admin, second } = await createDependentTasks();
  const request = admin.patch(`/tasks/${second.id}`, { start: onMonday('09:00') });
  expect(await refusalOf(request)).toMatchObject({ errors: [{ field: 'start' }] });
});

test('a finished dependent is not pushed', async () => {
  const { admin, first, second, moveTask } = await createDependentTasks();
  await admin.post(`/tasks/${second.id}/status`, { status: 'done' });
  await moveTask(first, '11:00');
  expect((await admin.get(`/tasks/${second.id}`)).start).toBe(second.start);
});

test('a move that loses to a later edit pushes nothing', async () => {
  const { admin, first, second } = await createDependentTasks();
  await admin.post(`/tasks/${first.id}/reschedule`, {
    start: onMonday('11:00'),
    updatedAt: '2020-01-01T00:00:00Z',
  });
  expect((await admin.get(`/tasks/${second.id}`)).start).toBe(second.start);
});

test('a move to before a predecessor ends is refused, naming both tasks', async () => {
  const { second, moveTask } = await createDependentTasks();
  const { detail } = await refusalOf(moveTask(second, '09:00'));
  expect(detail).toContain('“Fit off” has to wait for “Rough-in”');
});

test('a field worker cannot move a booking', async () => {
  const { admin, first } = await createDependentTasks();
  const worker = await hire(server, admin);
  const request = worker.post(`/tasks/${first.id}/reschedule`, { start: onMonday('11:00') });
  expect((await refusalOf(request)).status).toBe(403);
});

test.each([
  ['workingDays', []],
  ['workdayStart', '25:00'],
  ['workdayEnd', '07:00'],
])('working hours with %s set to %j are refused at that field', async (field, value) => {
  const admin = await signUp(server);
  const { errors } = await refusalOf(admin.patch('/business', { [field]: value }));
  expect(errors).toMatchObject([{ field }]);
});
