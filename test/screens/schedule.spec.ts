import { addMinutes } from '@jobwren/domain/time/zone';
import { HOUR_HEIGHT } from '../../src/screens/schedule/calendar/dayLayout';
import { DAY_WIDTH } from '../../src/screens/schedule/gantt/timeAxis';
import { hire, onMonday, openJob, signUp } from '../support/firm';
import { expect, test as base } from '../support/screens';

const getInstant = (daysAfterMonday, time) => addMinutes(onMonday(time), daysAfterMonday * 1440);
const buildSpan = (day, start, end) => ({
  start: getInstant(day, start),
  end: getInstant(day, end),
});

/** Ana has "Rough-in" on Monday from 09:00 to 11:00. Ben has no bookings. */
const test = base.extend({
  async scenario({ server }, provide) {
    const admin = await signUp(server);
    const ana = await hire(server, admin, 'field', { name: 'Ana Silva' });
    const ben = await hire(server, admin, 'field', { name: 'Ben Carter' });
    const { job, task } = await openJob(admin, [ana.id]);
    await admin.patch(`/tasks/${task.id}`, buildSpan(0, '09:00', '11:00'));
    const expectTask = ({ id }, expected) =>
      expect.poll(() => admin.get(`/tasks/${id}`)).toMatchObject(expected);
    await provide({ admin, ana, ben, job, task, expectTask });
  },
  async openCalendar({ openApp }, provide) {
    await provide(async (user, options) => {
      const app = await openApp(user, options);
      await app.setTime(onMonday('07:00'));
      await app.tab('More');
      await app.tapRow('Calendar');
      return app;
    });
  },
});

const findCard = (app, name) => app.button(new RegExp(`^${name} · `));

async function getCenter(locator) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

const waitForDragStart = app =>
  expect(app.page.getByRole('status').filter({ hasText: /^Drag|–/ })).toBeVisible();

/** Holds the card or bar of task `name`, and drags it to the point that `getTarget` returns. */
async function dragTask(app, name, getTarget) {
  const origin = await getCenter(findCard(app, name));
  const target = getTarget(origin);
  await app.page.mouse.down();
  await waitForDragStart(app);
  await app.page.mouse.move(target.x, target.y, { steps: 4 });
  await app.page.mouse.up();
}

test('a booking dragged offline to another person and time syncs, and can be undone', async ({
  openCalendar,
  scenario: { admin, ana, ben, task, expectTask },
}) => {
  const app = await openCalendar(admin);
  const column = await getCenter(app.page.getByRole('heading', { name: 'Ben Carter' }));
  await app.setOffline(true);
  await dragTask(app, 'Rough-in', ({ y }) => ({ x: column.x, y: y + 2 * HOUR_HEIGHT }));
  await expect(findCard(app, 'Rough-in')).toHaveAccessibleName(/Ben Carter.*11:00.*1:00/);
  await app.setOffline(false);
  await expectTask(task, { assigneeIds: [ben.id], ...buildSpan(0, '11:00', '13:00') });
  await app.tap('Undo');
  await expectTask(task, { assigneeIds: [ana.id], ...buildSpan(0, '09:00', '11:00') });
});

test('a finger drags an unscheduled task from the tray onto a day of the week', async ({
  openCalendar,
  scenario: { admin, ben, job, expectTask },
}) => {
  const task = await admin.post('/tasks', { jobId: job.id, name: 'Fit off', estHours: '3' });
  const app = await openCalendar(admin, { hasTouch: true });
  await app.chip('Week');
  const { x } = await getCenter(app.page.getByRole('heading', { name: 'Ben Carter' }));
  const { y } = await getCenter(app.text(/^Wed$/));
  const origin = await getCenter(findCard(app, 'Fit off'));
  const session = await app.context.newCDPSession(app.page);
  const dispatchTouch = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await dispatchTouch('touchStart', origin);
  await waitForDragStart(app);
  await dispatchTouch('touchMove', { x, y: (origin.y + y) / 2 });
  await dispatchTouch('touchMove', { x, y });
  await app.see('Ben Carter · Wed');
  await dispatchTouch('touchEnd');
  await expectTask(task, { assigneeIds: [ben.id], ...buildSpan(2, '08:00', '11:00') });
});

test('a drag held at the edge scrolls to a column that was out of view', async ({
  openCalendar,
  server,
  scenario: { admin, task, expectTask },
}) => {
  await hire(server, admin, 'office');
  const app = await openCalendar(admin);
  const { y } = await getCenter(findCard(app, 'Rough-in'));
  await app.page.mouse.down();
  await waitForDragStart(app);
  await app.page.mouse.move(app.page.viewportSize().width - 4, y, { steps: 4 });
  await app.see('Unassigned · Mon');
  await app.page.mouse.up();
  await expectTask(task, { assigneeIds: [], ...buildSpan(0, '09:00', '11:00') });
});

test('a double booking is shown, and is resolved without dragging', async ({
  openCalendar,
  scenario: { admin, ana, expectTask },
}) => {
  const event = await admin.post('/tasks', {
    name: 'Dentist',
    assigneeIds: [ana.id],
    ...buildSpan(0, '10:00', '11:30'),
  });
  const app = await openCalendar(admin);
  await findCard(app, 'Dentist').click();
  await app.see('Double booked with Rough-in');
  await app.tap('Move or reassign');
  await app.pick('Start time', '13:00');
  await app.tap('Save');
  await expectTask(event, buildSpan(0, '13:00', '14:30'));
  await expect(app.button('Undo')).toBeVisible();
  await app.seeNo('Double booked');
});

test('a field worker’s calendar holds only their own bookings', async ({
  openCalendar,
  scenario: { admin, ana, ben, job },
}) => {
  await admin.post('/tasks', {
    jobId: job.id,
    name: 'Fit off',
    assigneeIds: [ben.id],
    ...buildSpan(1, '08:00', '10:00'),
  });
  const app = await openCalendar(ana);
  await expect(findCard(app, 'Rough-in')).toBeVisible();
  await app.seeNo('Fit off');
});

test('dragging a Gantt bar pushes its dependent past the weekend, and one undo restores both', async ({
  openCalendar,
  scenario: { admin, job, task, expectTask },
}) => {
  await admin.patch(`/tasks/${task.id}`, buildSpan(3, '08:00', '16:00'));
  const dependent = await admin.post('/tasks', {
    jobId: job.id,
    name: 'Fit off',
    dependsOn: [task.id],
    ...buildSpan(4, '08:00', '12:00'),
  });
  const app = await openCalendar(admin);
  await app.chip('Thu');
  await findCard(app, 'Rough-in').click();
  await app.tap('Gantt chart');
  await app.see('0 of 2 tasks done');
  await dragTask(app, 'Rough-in', ({ x, y }) => ({ x: x + DAY_WIDTH, y }));
  await expectTask(task, buildSpan(4, '08:00', '16:00'));
  await expectTask(dependent, buildSpan(7, '08:00', '12:00'));
  await app.tap('Undo');
  await expectTask(task, buildSpan(3, '08:00', '16:00'));
  await expectTask(dependent, buildSpan(4, '08:00', '12:00'));
});

test('the admin changes the working days and hours', async ({ openApp, server }) => {
  const admin = await signUp(server);
  const app = await openApp(admin);
  await app.tab('More');
  await app.tapRow('Working hours');
  await app.pick('Day starts', '07:00');
  await app.tick('Saturday');
  await app.tap('Save');
  await expect
    .poll(() => admin.get('/business'))
    .toMatchObject({ workdayStart: '07:00', workingDays: [1, 2, 3, 4, 5, 6] });
});
