import Papa from 'papaparse';
import { beforeEach, expect, test } from 'vitest';
import { addMinutes } from '@jobwren/domain/time/zone';
import { hire, onMonday, signUp } from '../support/firm';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();
const PAYROLL_PATH = '/exports/payroll.csv?from=2026-11-02&to=2026-11-08';

let admin;
let worker;

beforeEach(async () => {
  admin = await signUp(server);
  worker = await hire(server, admin);
});

const addEntry = (start, end) =>
  worker.post('/time-entries', { clockIn: onMonday(start), clockOut: onMonday(end) });

async function exportPayroll(query = '') {
  const response = await admin.send('GET', PAYROLL_PATH + query);
  return Papa.parse(await response.text(), { header: true, skipEmptyLines: true }).data;
}

test('a day has its start, finish, break, and clocked and rounded time', async () => {
  await addEntry('07:32', '12:00');
  await addEntry('12:30', '16:10');
  expect(await exportPayroll()).toEqual([
    {
      Name: 'Wes Worker',
      Email: worker.user.email,
      Date: '2026-11-02',
      Start: '07:32',
      Finish: '16:10',
      'Break minutes': '30',
      'Clocked minutes': '488',
      'Rounded minutes': '495',
      Hours: '8.25',
      Status: 'Not approved',
    },
  ]);
});

test('the totals layout states how much is not approved', async () => {
  const { id } = await addEntry('08:00', '12:00');
  await admin.post('/timesheets/approve', { entryIds: [id] });
  const clockIn = addMinutes(onMonday('08:00'), 1440);
  await worker.post('/time-entries', { clockIn, clockOut: addMinutes(clockIn, 90) });
  expect(await exportPayroll('&layout=totals')).toMatchObject([
    { 'Days worked': '2', Hours: '5.50', 'Hours not approved': '1.50' },
  ]);
});

test('include=approved leaves out a pending day', async () => {
  await addEntry('08:00', '12:00');
  expect(await exportPayroll('&include=approved')).toEqual([]);
});

test('a name of =1+1 stays text', async () => {
  await admin.patch(`/staff/${worker.id}`, { name: '=1+1' });
  await addEntry('08:00', '12:00');
  expect(await exportPayroll()).toMatchObject([{ Name: "'=1+1" }]);
});

test('a worker cannot export', async () => {
  expect((await worker.send('GET', PAYROLL_PATH)).status).toBe(403);
});
