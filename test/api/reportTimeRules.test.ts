// The reports restate the time rules in SQL. These properties compare them with the domain's.
import { pick } from 'es-toolkit';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { addDays, addMinutes, instantAt } from '@jobwren/domain/time/zone';
import { openJob, signUp } from '../support/firm';
import { setUpServerFixture } from '../support/serverFixture';

const PROPERTY_OPTIONS = { numRuns: 15 };
const TIMEOUT_MS = 120_000;

const server = setUpServerFixture();
let admin;
let scenarioCount = 0;

beforeAll(async () => {
  admin = await signUp(server);
});

const spanArbitrary = fc.record({
  startSeconds: fc.noBias(fc.nat(5 * 3600)),
  durationSeconds: fc.noBias(fc.nat(3 * 3600)),
  kind: fc.constantFrom('entry', 'acceptedEntry', 'workRecord'),
});
const scenarioArbitrary = fc.record({
  timeInterval: fc.constantFrom(1, 5, 6, 10, 15, 30),
  costRate: fc.noBias(fc.nat(9999)).map(rateCents => (rateCents / 100).toFixed(2)),
  spans: fc.array(spanArbitrary, { minLength: 3, maxLength: 6 }),
});

/** Records the scenario on a new job and an unused day. */
async function recordScenario({ timeInterval, costRate, spans }) {
  const day = addDays('2025-01-01', scenarioCount++);
  const dayStart = instantAt(day, '08:00', admin.business.timeZone);
  await admin.patch('/business', { timeInterval });
  await admin.patch(`/staff/${admin.id}`, { costRate });
  const { job, task } = await openJob(admin);
  for (const { startSeconds, durationSeconds, kind } of spans) {
    const start = addMinutes(dayStart, startSeconds / 60);
    const end = addMinutes(start, durationSeconds / 60);
    if (kind === 'workRecord') {
      await admin.post('/work-records', { taskId: task.id, start, end });
      continue;
    }
    const entry = await admin.post('/time-entries', {
      taskId: task.id,
      clockIn: start,
      clockOut: end,
    });
    if (kind === 'acceptedEntry') {
      await admin.post(`/time-entries/${entry.id}/accept`);
    }
  }
  return { jobId: job.id, range: `from=${day}&to=${day}` };
}

test(
  'reported hours and labour cost equal those of the job',
  async () => {
    const property = fc.asyncProperty(scenarioArbitrary, async scenario => {
      const { jobId, range } = await recordScenario(scenario);
      const { minutesUsed, costUsed } = await admin.get(`/jobs/${jobId}`);
      const { totals } = await admin.get(`/reports/staff-jobs?${range}`);
      expect(totals).toMatchObject({ jobMinutes: minutesUsed, labourCost: costUsed });
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  },
  TIMEOUT_MS,
);

test(
  'reported hours and labour cost follow edits and deletions of time entries',
  async () => {
    const property = fc.asyncProperty(scenarioArbitrary, async scenario => {
      const { jobId, range } = await recordScenario(scenario);
      const entries = await admin.list(`/time-entries?jobId=${jobId}`);
      for (const [index, { id, clockIn }] of entries.entries()) {
        await (index % 2 === 0
          ? admin.patch(`/time-entries/${id}`, { clockOut: addMinutes(clockIn, 37) })
          : admin.delete(`/time-entries/${id}`));
      }
      const { minutesUsed, costUsed } = await admin.get(`/jobs/${jobId}`);
      const { totals } = await admin.get(`/reports/staff-jobs?${range}`);
      expect(totals).toMatchObject({ jobMinutes: minutesUsed, labourCost: costUsed });
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  },
  TIMEOUT_MS,
);

test('time that is taken off its job is reported as other time', async () => {
  const spans = [{ startSeconds: 0, durationSeconds: 3600, kind: 'entry' }];
  const { jobId, range } = await recordScenario({ timeInterval: 15, costRate: '40.00', spans });
  const [entry] = await admin.list(`/time-entries?jobId=${jobId}`);
  await admin.patch(`/time-entries/${entry.id}`, { jobId: null, taskId: null });
  const { totals } = await admin.get(`/reports/staff?${range}`);
  expect(totals).toMatchObject({ jobMinutes: 0, otherMinutes: 60, jobCount: 0 });
});

test(
  'time clock days equal the timesheet days',
  async () => {
    const property = fc.asyncProperty(scenarioArbitrary, async scenario => {
      const { range } = await recordScenario(scenario);
      const days = await admin.list(`/timesheets?${range}`);
      const { rows } = await admin.get(`/reports/time-clock?${range}`);
      expect(rows.map(row => pick(row, ['paidMinutes', 'timeStatus']))).toEqual(
        days.map(day => ({ paidMinutes: day.roundedMinutes, timeStatus: day.status })),
      );
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  },
  TIMEOUT_MS,
);
