import { addMinutes } from '@jobwren/domain/time/zone';
import { hire, onMonday, signUp } from '../support/firm';
import { expect, test as base } from '../support/screens';

const addDaysToInstant = (instant, days) => addMinutes(instant, days * 1440);

const test = base.extend({
  admin: async ({ server }, provide) => provide(await signUp(server)),
  worker: async ({ server, admin }, provide) => provide(await hire(server, admin)),
  async openTimesheets({ openApp }, provide) {
    await provide(async (user, now = addDaysToInstant(onMonday('09:00'), 2)) => {
      const app = await openApp(user);
      await app.setTime(now);
      await app.tab('More');
      await app.tapRow('Timesheets');
      return app;
    });
  },
});

const addEntry = (worker, start, end) =>
  worker.post('/time-entries', { clockIn: onMonday(start), clockOut: onMonday(end) });

test('the admin adds a shift and approves the week offline, then exports it for payroll', async ({
  openTimesheets,
  admin,
  worker,
}) => {
  await addEntry(worker, '08:00', '15:52');
  const app = await openTimesheets(admin);
  await app.setOffline(true);
  await app.tapRow('Wes Worker');
  await app.tap('Add shift');
  await app.pick('Day', '2026-11-03');
  await app.pick('Finish', '12:30');
  await app.tap('Save');
  await app.seeFact('Total, rounded by day', '12 h 30 min');
  await app.tap('Approve week');
  await app.tap('Approve');
  await app.text('2 days approved').click();
  await app.setOffline(false);
  await app.back();
  await app.tap('Export for payroll');
  const csv = (await app.download('Export CSV')).bytes.toString();
  expect(csv).toContain('2026-11-02,08:00,15:52,0,472,480,8.00,Approved');
  expect(csv).toContain('2026-11-03,08:00,12:30,0,270,270,4.50,Approved');
});

test('the admin closes a clock that was left running', async ({
  openTimesheets,
  admin,
  worker,
}) => {
  const { id } = await worker.post('/time-entries/clock-in', { at: onMonday('07:30') });
  const app = await openTimesheets(admin);
  await app.tap('Review');
  await app.see('Over 16 hours');
  await app.tap('Set finish time');
  await app.pick('Finish', '15:30');
  await app.tap('Save');
  await app.see('Nothing to review');
  await expect
    .poll(() => admin.get(`/time-entries/${id}`))
    .toMatchObject({ clockOut: onMonday('15:30'), flag: null });
});

test('an overlap counts once the admin accepts it', async ({ openTimesheets, admin, worker }) => {
  await addEntry(worker, '08:00', '12:00');
  await addEntry(worker, '11:00', '13:00');
  const app = await openTimesheets(admin);
  await app.see('4 h clocked');
  await app.tap('Review');
  await app.tap('Accept');
  await app.back();
  await app.see('5 h clocked');
});

test('a worker sees their own week, clocked and rounded', async ({ openTimesheets, worker }) => {
  await addEntry(worker, '08:00', '08:52');
  const app = await openTimesheets(worker);
  await app.seeFact('Clocked', '52 min');
  await app.seeFact('Total, rounded by day', '1 h');
});

test('a week outside the working set is fetched, and can be approved', async ({
  openTimesheets,
  server,
  admin,
  worker,
}) => {
  const { id } = await addEntry(worker, '08:00', '16:00');
  await server.services.db('time_entries').where({ id }).update({ updated_at: '2020-01-01' });
  const app = await openTimesheets(admin, addDaysToInstant(onMonday('09:00'), 63));
  await app.pick('Go to date', '2026-11-02');
  await app.see('8 h clocked');
  await app.tapRow('Wes Worker');
  await app.tap('Approve day');
  await expect.poll(() => admin.get(`/time-entries/${id}`)).toMatchObject({ approved: true });
});
