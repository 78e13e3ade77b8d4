import { range } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';
import { entryWrites } from '@jobwren/domain/time/entries';
import { workRecordWrites } from '@jobwren/domain/time/workRecords';
import { addMinutes } from '@jobwren/domain/time/zone';
import { approveTime } from '@jobwren/domain/timesheets/operations';
import { hire, onMonday, openJob, refusalOf, signUp } from '../support/firm';
import { openPhone } from '../support/phone';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();
const WEEK = 'from=2026-11-02&to=2026-11-08';

let admin;
let worker;

beforeEach(async () => {
  admin = await signUp(server);
  worker = await hire(server, admin);
});

const addEntry = (start, end, fields) =>
  worker.post('/time-entries', { clockIn: onMonday(start), clockOut: onMonday(end), ...fields });
const getEntry = ({ id }) => admin.get(`/time-entries/${id}`);
const approveEntry = ({ id }, actor = admin) =>
  actor.post('/timesheets/approve', { entryIds: [id] });
const getMonday = async () => (await admin.list(`/timesheets?${WEEK}`))[0];
const listNotes = async () =>
  (await admin.list(`/history?parentId=${worker.id}`)).map(note => note.text);

describe('day totals', () => {
  test('six back-to-back 20-minute entries are 15 each, and the day is 120', async () => {
    for (const index of range(6)) {
      const clockIn = addMinutes(onMonday('08:00'), index * 20);
      await worker.post('/time-entries', { clockIn, clockOut: addMinutes(clockIn, 20) });
    }
    const { entries, roundedMinutes } = await getMonday();
    expect(entries.map(entry => entry.roundedMinutes)).toEqual([15, 15, 15, 15, 15, 15]);
    expect(roundedMinutes).toBe(120);
  });

  test('Sydney, 4 April 2026 22:00 to 06:00 next day is 9 hours on 4 April', async () => {
    await worker.post('/time-entries', {
      clockIn: '2026-04-04T22:00:00+11:00',
      clockOut: '2026-04-05T06:00:00+10:00',
    });
    expect(await admin.list('/timesheets?from=2026-04-04&to=2026-04-05')).toMatchObject([
      { day: '2026-04-04', roundedMinutes: 540 },
    ]);
  });

  test('a worker receives only their own time, without rates', async () => {
    await addEntry('08:00', '12:00');
    await admin.post('/time-entries', { clockIn: onMonday('08:00'), clockOut: onMonday('09:00') });
    const days = await worker.list(`/timesheets?${WEEK}`);
    expect(days.map(day => day.userId)).toEqual([worker.id]);
    expect(JSON.stringify(days)).not.toMatch(/costRate|chargeRate/);
  });

  test('a range of more than 400 days is refused', async () => {
    const { detail } = await refusalOf(admin.get('/timesheets?from=2020-01-01&to=2026-01-01'));
    expect(detail).toContain('at most 400 days');
  });
});

describe('overlaps', () => {
  test('an overlapping entry is flagged and left out of the day and the job', async () => {
    const { job } = await openJob(admin, [worker.id]);
    await addEntry('08:00', '12:00', { jobId: job.id });
    const second = await addEntry('11:00', '13:00', { jobId: job.id });
    expect(second.flag).toBe('overlap');
    expect((await getMonday()).rawMinutes).toBe(240);
    expect((await admin.get(`/jobs/${job.id}`)).hoursUsed).toBe('4');
  });

  const addSundayNightShift = () =>
    worker.post('/time-entries', {
      clockIn: addMinutes(onMonday('00:00'), -120),
      clockOut: onMonday('06:00'),
    });

  test('an overlap with the previous night’s shift is flagged', async () => {
    await addSundayNightShift();
    expect((await addEntry('05:00', '09:00')).flag).toBe('overlap');
  });

  test('an overlap with a shift of another day cannot be accepted', async () => {
    await addSundayNightShift();
    const { id } = await addEntry('05:00', '09:00');
    const { code } = await refusalOf(admin.post(`/time-entries/${id}/accept`));
    expect(code).toBe('timesheets.overlapsOtherDay');
  });

  test('an accepted overlap pays the shared hour once', async () => {
    await addEntry('08:00', '12:00');
    const second = await addEntry('11:00', '13:00');
    await admin.post(`/time-entries/${second.id}/accept`);
    expect(await getMonday()).toMatchObject({ rawMinutes: 300, status: 'pending' });
  });

  test('an admin’s correction clears the flag', async () => {
    await addEntry('08:00', '12:00');
    const { id } = await addEntry('11:00', '13:00');
    const edited = await admin.patch(`/time-entries/${id}`, { clockIn: onMonday('12:00') });
    expect(edited.flag).toBeNull();
  });

  test('a worker’s correction leaves the flag for the admin', async () => {
    await addEntry('08:00', '12:00');
    const { id } = await addEntry('11:00', '13:00');
    const edited = await worker.patch(`/time-entries/${id}`, { clockIn: onMonday('12:00') });
    expect(edited.flag).toBe('overlap');
  });
});

describe('the 16-hour flag', () => {
  async function openLongEntry() {
    const at = addMinutes(new Date().toISOString(), -17 * 60);
    const entry = await worker.post('/time-entries/clock-in', { at });
    await expect.poll(async () => (await getEntry(entry)).flag, { timeout: 20_000 }).toBe('long');
    return getEntry(entry);
  }

  test('the server flags an entry open for over 16 hours, and leaves it open', async () => {
    expect((await openLongEntry()).clockOut).toBeNull();
  });

  test('a clock-out after 8 hours that syncs late clears the flag', async () => {
    const { id, clockIn } = await openLongEntry();
    const closed = await worker.post(`/time-entries/${id}/clock-out`, {
      at: addMinutes(clockIn, 480),
    });
    expect(closed.flag).toBeNull();
  });

  test('a clock-out after 17 hours keeps the flag', async () => {
    const { id } = await openLongEntry();
    expect((await worker.post(`/time-entries/${id}/clock-out`)).flag).toBe('long');
  });
});

test('the admin accepts work that was recorded offline on a reassigned task', async () => {
  const { task } = await openJob(admin, [worker.id]);
  const phone = await openPhone(server, worker);
  await admin.patch(`/tasks/${task.id}`, { assigneeIds: [] });
  const span = { start: onMonday('08:00'), end: onMonday('09:00') };
  await phone.perform(workRecordWrites.create, { taskId: task.id, ...span });
  await phone.sync();
  const [flagged] = await admin.list('/work-records?flag=reassigned');
  expect((await admin.post(`/work-records/${flagged.id}/accept`)).flag).toBeNull();
});

test('time clocked offline on a lost task is flagged, although the worker is still on the job', async () => {
  const { job, task } = await openJob(admin, [worker.id]);
  await admin.post('/tasks', { jobId: job.id, name: 'Fit off', assigneeIds: [worker.id] });
  const phone = await openPhone(server, worker);
  await admin.patch(`/tasks/${task.id}`, { assigneeIds: [admin.id] });
  const times = { clockIn: onMonday('08:00'), clockOut: onMonday('09:00') };
  const id = await phone.perform(entryWrites.create, { taskId: task.id, ...times });
  await phone.sync();
  expect((await getEntry({ id })).flag).toBe('reassigned');
});

describe('approval', () => {
  test('a worker cannot edit approved time', async () => {
    const entry = await approveEntry(await addEntry('08:00', '12:00'));
    const edit = worker.patch(`/time-entries/${entry.id}`, { clockOut: onMonday('13:00') });
    expect((await refusalOf(edit)).code).toBe('jobs.timeApproved');
  });

  test('an approval made offline does not cover a worker’s later edit', async () => {
    const entry = await addEntry('08:00', '12:00');
    const phone = await openPhone(server, admin);
    await phone.perform(approveTime, { entryIds: [entry.id] });
    await worker.patch(`/time-entries/${entry.id}`, { clockOut: onMonday('18:00') });
    await phone.sync();
    expect((await getEntry(entry)).approved).toBe(false);
  });

  test('reopened time is pending again', async () => {
    const entry = await approveEntry(await addEntry('08:00', '12:00'));
    await admin.post('/timesheets/reopen', { entryIds: [entry.id] });
    expect((await getMonday()).status).toBe('pending');
  });

  test('flagged time cannot be approved', async () => {
    const entry = await addEntry('05:00', '23:00');
    expect((await refusalOf(approveEntry(entry))).code).toBe('timesheets.reviewFirst');
  });

  test('office staff cannot approve', async () => {
    const office = await hire(server, admin, 'office');
    const entry = await addEntry('08:00', '12:00');
    expect((await refusalOf(approveEntry(entry, office))).status).toBe(403);
  });

  test('an admin’s addition, edit and deletion each leave a history note', async () => {
    const { id } = await admin.post('/time-entries', {
      userId: worker.id,
      clockIn: onMonday('08:00'),
      clockOut: onMonday('12:00'),
    });
    await admin.patch(`/time-entries/${id}`, { clockOut: onMonday('13:00') });
    await admin.delete(`/time-entries/${id}`);
    expect((await listNotes()).sort()).toEqual([
      expect.stringMatching(/^Shift added/),
      expect.stringMatching(/^Time changed/),
      expect.stringMatching(/^Time deleted/),
    ]);
  });
});
