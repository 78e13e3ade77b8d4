import { range, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Context } from '@jobwren/domain/operations/context';
import { createDueJobs } from '@jobwren/domain/repeats/occurrences';
import { suggestNextDate } from '@jobwren/domain/repeats/recurrence';
import { pauseRepeat, repeatWrites, resumeRepeat } from '@jobwren/domain/repeats/repeats';
import { addDays, instantAt } from '@jobwren/domain/time/zone';
import { RecordStore } from '../../src/services/recordStore';

const actor = { id: 'admin', businessId: 'business', role: 'admin' };

/** An in-memory business with one repeat, whose source job is booked on `jobDay`. */
async function setUpRepeat({
  timeZone = 'Australia/Sydney',
  jobDay,
  from = '09:00',
  to = '11:00',
  ...input
}) {
  const store = new RecordStore();
  async function writeOn(day, run) {
    const header = { id: crypto.randomUUID(), updatedAt: instantAt(day, '12:00', timeZone) };
    const ctx = new Context(store, { actor }, header);
    await run(ctx);
    store.apply(ctx.records.changes());
  }
  await writeOn(jobDay, async ctx => {
    ctx.insert('business', { id: 'business', timeZone });
    ctx.insert('clients', { id: 'client', name: 'Casey' });
    ctx.insert('jobs', { id: 'source', clientId: 'client', title: 'Service' });
    const [start, end] = [from, to].map(time => instantAt(jobDay, time, timeZone));
    ctx.insert('tasks', { jobId: 'source', name: 'Visit', start, end });
    await repeatWrites.create.run(ctx, {
      id: 'repeat',
      sourceJobId: 'source',
      workingDaysOnly: false,
      leadDays: 0,
      ...input,
    });
  });
  // Intl is an oracle that is independent of moment. Swedish formats as "YYYY-MM-DD HH:mm:ss".
  const formatLocal = instant => new Date(instant).toLocaleString('sv', { timeZone }).slice(0, 16);
  const listTasks = () =>
    sortBy(
      store.list('tasks').filter(task => task.jobId !== 'source'),
      ['start'],
    );
  return {
    listTasks,
    listStarts: () => listTasks().map(task => formatLocal(task.start)),
    sweepOn: day => writeOn(day, ctx => createDueJobs(ctx, 'repeat')),
    performOn: (day, operation, values) =>
      writeOn(day, ctx => operation.run(ctx, { id: 'repeat', ...values })),
  };
}

function computeExpectedDate(firstDate, unit, count) {
  const [year, month, day] = firstDate.split('-').map(Number);
  const monthLength = new Date(Date.UTC(year, month + count, 0)).getUTCDate();
  const time =
    unit === 'weeks'
      ? Date.UTC(year, month - 1, day + 7 * count)
      : Date.UTC(year, month - 1 + count, Math.min(day, monthLength));
  return new Date(time).toISOString().slice(0, 10);
}

const scenarioArbitrary = fc.record({
  timeZone: fc.constantFrom(
    'Australia/Sydney',
    'Australia/Lord_Howe',
    'Pacific/Auckland',
    'Europe/London',
    'America/Los_Angeles',
  ),
  nextDate: fc.oneof(
    fc.nat(700).map(dayCount => addDays('2027-01-02', dayCount)),
    fc.constantFrom('2027-01-29', '2027-01-30', '2027-01-31', '2027-08-31', '2028-02-29'),
  ),
  unit: fc.constantFrom('weeks', 'months'),
  interval: fc.integer({ min: 1, max: 12 }),
  leadDays: fc.nat(90),
  from: fc.constantFrom('00:00', '07:30', '22:45'),
  daysBetweenSweeps: fc.array(fc.nat(90), { minLength: 5, maxLength: 20 }),
});

test('each occurrence gets one job at the same wall time, however often the sweep runs', () =>
  fc.assert(
    fc.asyncProperty(scenarioArbitrary, async ({ daysBetweenSweeps, ...input }) => {
      const repeat = await setUpRepeat({ ...input, jobDay: '2027-01-01', to: '23:30' });
      let today = input.nextDate;
      for (const dayCount of daysBetweenSweeps) {
        today = addDays(today, dayCount);
        await repeat.sweepOn(today);
      }
      const expected = range(300)
        .map(index => computeExpectedDate(input.nextDate, input.unit, index * input.interval))
        .filter(date => date <= addDays(today, input.leadDays));
      expect(repeat.listStarts()).toEqual(expected.map(date => `${date} ${input.from}`));
    }),
  ));

test('a job on the 31st returns to the 31st after February', async () => {
  const jobDay = '2027-01-31';
  const nextDate = suggestNextDate({ interval: 1, unit: 'months' }, jobDay, jobDay);
  const repeat = await setUpRepeat({ jobDay, nextDate });
  await repeat.sweepOn('2027-04-30');
  expect(repeat.listStarts()).toEqual(['2027-02-28 09:00', '2027-03-31 09:00', '2027-04-30 09:00']);
});

test('a task in the hour that daylight saving skips does not end before it starts', async () => {
  const repeat = await setUpRepeat({
    jobDay: '2027-09-26',
    nextDate: '2027-10-03',
    from: '02:30',
    to: '03:00',
  });
  await repeat.sweepOn('2027-10-03');
  const expected = '2027-10-02T16:30:00.000Z';
  expect(repeat.listTasks()).toMatchObject([{ start: expected, end: expected }]);
});

test('a visit on a day off moves to the next working day, without moving later ones', async () => {
  const repeat = await setUpRepeat({
    jobDay: '2027-04-15',
    nextDate: '2027-05-15',
    workingDaysOnly: true,
  });
  await repeat.sweepOn('2027-06-15');
  expect(repeat.listStarts()).toEqual(['2027-05-17 09:00', '2027-06-15 09:00']);
});

const weekly = { jobDay: '2027-02-22', nextDate: '2027-03-01', unit: 'weeks' };

test('no job is created after the end date', async () => {
  const repeat = await setUpRepeat({ ...weekly, endDate: '2027-03-08' });
  await repeat.sweepOn('2027-04-01');
  expect(repeat.listStarts()).toEqual(['2027-03-01 09:00', '2027-03-08 09:00']);
});

test('occurrences that pass during a pause are skipped', async () => {
  const repeat = await setUpRepeat(weekly);
  await repeat.performOn('2027-02-25', pauseRepeat);
  await repeat.sweepOn('2027-03-08');
  await repeat.performOn('2027-03-10', resumeRepeat);
  await repeat.sweepOn('2027-03-15');
  expect(repeat.listStarts()).toEqual(['2027-03-15 09:00']);
});

test('setting the next date back to a booked occurrence creates no second job', async () => {
  const repeat = await setUpRepeat(weekly);
  await repeat.sweepOn('2027-03-01');
  await repeat.performOn('2027-03-01', repeatWrites.update, { nextDate: '2027-03-01' });
  await repeat.sweepOn('2027-03-01');
  expect(repeat.listStarts()).toEqual(['2027-03-01 09:00']);
});
