import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Refusal } from '@jobwren/domain/core/refusal';
import { markMaterialUnused, markMaterialUsed } from '@jobwren/domain/jobs/materials';
import { lineWrites } from '@jobwren/domain/lines/operations';
import { cents, exact, sum } from '@jobwren/domain/money/decimal';
import { clockIn, clockOut, switchTask } from '@jobwren/domain/time/clock';
import { entryWrites } from '@jobwren/domain/time/entries';
import { minuteOf, roundMinutes } from '@jobwren/domain/time/rounding';
import { workRecordWrites } from '@jobwren/domain/time/workRecords';
import { addMinutes } from '@jobwren/domain/time/zone';
import { hire, onMonday, signUp } from '../support/firm';
import { openPhone } from '../support/phone';
import { createQuotedJob } from '../support/quotedJob';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();

const listMinutes = (start, end) => range(minuteOf(start), minuteOf(end));

/** Sums time minute by minute, independently of the code that maintains the stored totals. */
function sumLabour(entries, workRecords) {
  const counted = entries.filter(entry => entry.clockOut && entry.flag !== 'overlap');
  const listClockedMinutes = entry => listMinutes(entry.clockIn, entry.clockOut);
  const listUnclockedMinutes = record => {
    const clocked = counted
      .filter(entry => entry.userId === record.userId)
      .flatMap(listClockedMinutes);
    return listMinutes(record.start, record.end).filter(minute => !clocked.includes(minute));
  };
  const price = (row, rawMinutes) => {
    const minutes = roundMinutes(rawMinutes.length, row.timeInterval);
    return { minutes, cost: cents(exact(row.costRate).times(minutes).div(60)) };
  };
  const parts = [
    ...counted.map(entry => price(entry, listClockedMinutes(entry))),
    ...workRecords.map(record => price(record, listUnclockedMinutes(record))),
  ];
  return { minutes: sumBy(parts, part => part.minutes), cost: sum(parts.map(part => part.cost)) };
}

async function fetchLabour(admin, filter) {
  return sumLabour(
    await admin.list(`/time-entries?${filter}`),
    await admin.list(`/work-records?${filter}`),
  );
}

async function expectTotalsToEqualFreshSums(admin) {
  for (const task of (await admin.list('/tasks')).filter(({ jobId }) => jobId)) {
    expect(task.minutesUsed).toBe((await fetchLabour(admin, `taskId=${task.id}`)).minutes);
  }
  for (const job of await admin.list('/jobs')) {
    const labour = await fetchLabour(admin, `jobId=${job.id}`);
    const usedLines = await admin.list(`/line-items?parentId=${job.id}&used=true`);
    const materialCost = sum(usedLines.map(line => cents(exact(line.qty).times(line.cost))));
    expect(job.minutesUsed).toBe(labour.minutes);
    expect(Number(job.hoursUsed)).toBeCloseTo(labour.minutes / 60, 3);
    expect(job.costUsed).toBe(cents(labour.cost.plus(materialCost)));
  }
}

/** Each edit returns an operation and its input. `pickId` selects a record that the phone holds. */
const edits = {
  clockIn: ({ task, start }) => [clockIn, { taskId: task.id, at: start }],
  clockOut: ({ pickId, end }) => [
    clockOut,
    { id: pickId('timeEntries', { clockOut: null }), at: end },
  ],
  switchTask: ({ pickId, task, end }) => [
    switchTask,
    { id: pickId('timeEntries', { clockOut: null }), taskId: task.id, at: end },
  ],
  addEntry: ({ task, start, end }) => [
    entryWrites.create,
    { taskId: task.id, clockIn: start, clockOut: end },
  ],
  retimeEntry: ({ pickId, start, end }) => [
    entryWrites.update,
    { id: pickId('timeEntries'), clockIn: start, clockOut: end },
  ],
  moveEntry: ({ pickId, task }) => [
    entryWrites.update,
    { id: pickId('timeEntries'), taskId: task.id },
  ],
  deleteEntry: ({ pickId }) => [entryWrites.remove, { id: pickId('timeEntries') }],
  addWork: ({ task, start, end }) => [workRecordWrites.create, { taskId: task.id, start, end }],
  retimeWork: ({ pickId, start, end }) => [
    workRecordWrites.update,
    { id: pickId('workRecords'), start, end },
  ],
  deleteWork: ({ pickId }) => [workRecordWrites.remove, { id: pickId('workRecords') }],
  addMaterial: ({ task, qty }) => [
    lineWrites.create,
    { parentType: 'job', parentId: task.jobId, description: 'Clips', qty },
  ],
  priceMaterial: ({ lineId, qty }) => [lineWrites.update, { id: lineId, qty, cost: '1.337' }],
  useMaterial: ({ lineId, qty }) => [markMaterialUsed, { id: lineId, qty }],
  unuseMaterial: ({ lineId }) => [markMaterialUnused, { id: lineId }],
  deleteMaterial: ({ lineId }) => [lineWrites.remove, { id: lineId }],
};

const stepArbitrary = fc.record({
  editName: fc.oneof(fc.constantFrom('addEntry', 'addWork'), {
    weight: 3,
    arbitrary: fc.constantFrom(...Object.keys(edits)),
  }),
  phoneIndex: fc.nat(1),
  recordIndex: fc.nat(20),
  taskIndex: fc.nat(3),
  startMinute: fc.nat(600),
  durationMinutes: fc.nat(240),
  syncsAfter: fc.boolean(),
});

async function performEdit(phone, task, { editName, recordIndex, startMinute, durationMinutes }) {
  function pickId(kind, where) {
    const rows = phone.view
      .list(kind, where)
      .sort((a, b) => a.createdAt.localeCompare(b.createdAt));
    return rows[recordIndex % rows.length]?.id;
  }
  const start = addMinutes(onMonday('06:00'), startMinute);
  const [operation, input] = edits[editName]({
    pickId,
    task,
    start,
    end: addMinutes(start, durationMinutes),
    lineId: pickId('lineItems', { parentType: 'job' }),
    qty: String(durationMinutes / 8),
  });
  // A random edit can be invalid, such as a clock-out with no open entry.
  await phone.perform(operation, input).catch(error => expect(error).toBeInstanceOf(Refusal));
}

test('stored job and task totals equal a fresh sum after any run of edits on two phones', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 25, maxLength: 45 }),
    async steps => {
      const admin = await signUp(server);
      await admin.patch(`/staff/${admin.id}`, { costRate: '61.37' });
      const worker = await hire(server, admin, 'field', { costRate: '33.33' });
      const jobs = [
        await createQuotedJob(admin, [worker.id]),
        await createQuotedJob(admin, [worker.id]),
      ];
      const tasks = jobs.flatMap(job => job.tasks);
      const phones = [await openPhone(server, admin), await openPhone(server, worker)];

      for (const step of steps) {
        const phone = phones[step.phoneIndex];
        await performEdit(phone, tasks[step.taskIndex], step);
        if (step.syncsAfter) {
          await phone.sync();
        }
      }
      for (const phone of phones) {
        await phone.sync();
      }
      await expectTotalsToEqualFreshSums(admin);
    },
  );
  // Shrinking against a real database would exceed the timeout and hide the counterexample.
  await fc.assert(property, { numRuns: 8, endOnFailure: true });
}, 180_000);
