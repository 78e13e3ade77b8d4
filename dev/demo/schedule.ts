// Made-up bookings, events and timesheets for the demo business.
import { range } from 'es-toolkit';
import type { Row } from '@jobwren/domain/records/collections';
import { addWorkingDays } from '@jobwren/domain/schedule/workingTime';
import { addMinutes, instantAt } from '@jobwren/domain/time/zone';
import type { Person } from '../caller';
import { day, type Firm } from './firm';

/** An instant on the working day `offset` working days from today. Offset 0 is always today. */
function getInstant({ business }: Person, offset: number, wallTime: string): string {
  return instantAt(addWorkingDays(day(0), offset, business), wallTime, business.timeZone);
}

async function seedBookings({ office, admin, sparky, apprentice }: Firm): Promise<void> {
  const buildSpan = (
    startOffset: number,
    startTime: string,
    endOffset: number,
    endTime: string,
  ) => ({
    start: getInstant(office, startOffset, startTime),
    end: getInstant(office, endOffset, endTime),
  });
  const client = await office.post('/clients', {
    name: 'Banksia Early Learning',
    email: 'director@banksia.example',
    address: '6 Wattle Parade, Dulwich Hill NSW 2203',
  });
  const job = await office.post('/jobs', {
    clientId: client.id,
    title: 'Nursery wing wiring',
    budgetHours: 59,
    budgetCost: 5200,
  });
  const addTask = (name: string, estHours: number, fields: object) =>
    office.post('/tasks', { jobId: job.id, name, estHours, ...fields });

  const stripOut = await addTask('Isolate and strip out', 5, {
    assigneeIds: [admin.id],
    ...buildSpan(1, '11:00', 1, '16:00'),
  });
  const cabling = await addTask('Run new circuits', 32, {
    assigneeIds: [sparky.id, apprentice.id],
    dependsOn: [stripOut.id],
    ...buildSpan(2, '08:00', 3, '16:00'),
  });
  const fitOff = await addTask('Fit lights and outlets', 12, {
    assigneeIds: [apprentice.id],
    dependsOn: [cabling.id],
    ...buildSpan(4, '08:00', 5, '12:00'),
  });
  const alarms = await addTask('Smoke alarms', 6, { dependsOn: [cabling.id] });
  await addTask('Test and hand over', 4, { dependsOn: [fitOff.id, alarms.id] });

  await office.post('/tasks', {
    name: 'Toolbox talk',
    assigneeIds: [admin.id, sparky.id, apprentice.id],
    ...buildSpan(2, '07:00', 2, '07:45'),
  });
  await office.post('/tasks', {
    name: 'Trade school',
    assigneeIds: [apprentice.id],
    ...buildSpan(3, '12:00', 3, '16:00'),
  });
}

/** Adds a morning and an afternoon entry, unless `worker` already has time on that day. */
async function seedWorkday(worker: Person, offset: number, taskId: string): Promise<Row[]> {
  const date = addWorkingDays(day(0), offset, worker.business);
  if ((await worker.list(`/time-entries?day=${date}`)).length > 0) {
    return [];
  }
  const jitterMinutes = (offset * offset * worker.user.name.length) % 23;
  return [
    await worker.post('/time-entries', {
      taskId,
      clockIn: addMinutes(getInstant(worker, offset, '07:20'), jitterMinutes),
      clockOut: getInstant(worker, offset, '12:00'),
    }),
    await worker.post('/time-entries', {
      taskId,
      clockIn: getInstant(worker, offset, '12:30'),
      clockOut: addMinutes(getInstant(worker, offset, '15:40'), 3 * jitterMinutes),
    }),
  ];
}

async function seedTimesheets({ admin, sparky, apprentice }: Firm, taskId: string): Promise<void> {
  for (const worker of [sparky, apprentice]) {
    for (const offset of range(-10, 0)) {
      const entryIds = (await seedWorkday(worker, offset, taskId)).map(entry => entry.id);
      if (offset < -3 && entryIds.length > 0) {
        await admin.post('/timesheets/approve', { entryIds });
      }
    }
  }
  // Overlaps that day's other time, which flags it for review.
  await apprentice.post('/time-entries', {
    taskId,
    clockIn: getInstant(apprentice, -2, '11:00'),
    clockOut: getInstant(apprentice, -2, '13:15'),
  });
}

/** A fixed-price job that the last two weeks of timesheets are clocked on. Returns its task's id. */
async function seedLongJob({ office, sparky, apprentice }: Firm): Promise<string> {
  const client = await office.post('/clients', {
    name: 'Ironbark Freight',
    email: 'accounts@ironbark.example',
    address: '2 Siding Road, St Peters NSW 2044',
  });
  const { id: jobId } = await office.post('/jobs', {
    clientId: client.id,
    title: 'Depot lighting upgrade',
    budgetCost: 7200,
  });
  const task = await office.post('/tasks', {
    jobId,
    name: 'Replace high-bay lights',
    estHours: 180,
    assigneeIds: [sparky.id, apprentice.id],
    start: getInstant(office, -10, '08:00'),
    end: getInstant(office, -4, '16:00'),
  });
  await office.post(`/tasks/${task.id}/status`, { status: 'done' });
  const invoice = await office.post('/invoices', { jobId });
  await office.post('/line-items', {
    parentType: 'invoice',
    parentId: invoice.id,
    kind: 'manual',
    description: 'Install 96 high-bay lights supplied by the client',
    sell: 13_800,
  });
  await office.post(`/invoices/${invoice.id}/hand-over`);
  return task.id;
}

export async function seedSchedule(firm: Firm): Promise<void> {
  await seedBookings(firm);
  await seedTimesheets(firm, await seedLongJob(firm));
}
