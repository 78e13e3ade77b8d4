import { addMinutes, generateId } from './inputSource';

/** One span in twenty is long enough to be flagged. */
export function generateSpan({ random, nextInstant }) {
  const start = nextInstant(-30, -1);
  const maxMinutes = random.nextBoolean(0.05) ? 1400 : 300;
  return { start, end: addMinutes(start, random.nextInteger(1, maxMinutes)) };
}

function generateClockTimes(source) {
  const { start, end } = generateSpan(source);
  return { clockIn: start, clockOut: end };
}

const pickJobTaskId = ({ pickId, view }) => pickId('tasks', task => view.get('jobs', task.jobId));

function generateClockOut({ random, pickRow, userId }) {
  const entry = pickRow('timeEntries', row => row.userId === userId && !row.clockOut);
  return { id: entry.id, at: addMinutes(entry.clockIn, random.nextInteger(0, 300)) };
}

/** Half of the work records overlap one of the user's time entries on the same task. */
function generateWorkRecord(source) {
  const { random, pickRow, userId } = source;
  if (random.nextBoolean(0.5)) {
    return { taskId: pickJobTaskId(source), ...generateSpan(source) };
  }
  const { taskId, clockIn } = pickRow('timeEntries', row => row.userId === userId && row.taskId);
  const start = addMinutes(clockIn, random.nextInteger(-60, 60));
  return { taskId, start, end: addMinutes(start, random.nextInteger(1, 300)) };
}

export const timeGenerators = {
  'POST /time-entries/clock-in': source => ({
    taskId: pickJobTaskId(source),
    at: source.pickOne([undefined, source.nextInstant(-30, -1)]),
  }),
  'POST /time-entries/:id/clock-out': generateClockOut,
  'POST /time-entries/:id/switch': source => ({
    ...generateClockOut(source),
    taskId: pickJobTaskId(source),
  }),
  'POST /time-entries': source => ({
    taskId: pickJobTaskId(source),
    ...generateClockTimes(source),
  }),
  'PATCH /time-entries/:id': source => ({
    id: source.pickId('timeEntries'),
    ...(source.random.nextBoolean(0.5)
      ? generateClockTimes(source)
      : { taskId: pickJobTaskId(source) }),
  }),
  'DELETE /time-entries/:id': generateId('timeEntries'),
  'POST /time-entries/:id/position': ({ pickId, userId }) => ({
    id: pickId('timeEntries', entry => entry.userId === userId),
    lat: -33.87,
    lng: 151.21,
  }),
  'POST /time-entries/:id/accept': generateId('timeEntries', entry => entry.flag && entry.clockOut),

  'POST /work-records': source => ({ ...generateWorkRecord(source), notes: source.nextLabel() }),
  'PATCH /work-records/:id': source => ({
    id: source.pickId('workRecords', record => !record.invoiceId),
    ...(source.random.nextBoolean(0.5) ? generateSpan(source) : { notes: source.nextLabel() }),
  }),
  'DELETE /work-records/:id': generateId('workRecords'),
  'POST /work-records/:id/accept': generateId('workRecords', record => record.flag),
  'POST /jobs/:id/record-clocked-time': ({ pickRow }) => ({
    id: pickRow('timeEntries', entry => entry.jobId && entry.clockOut).jobId,
  }),

  'POST /timesheets/approve': ({ pickId }) => ({
    entryIds: [pickId('timeEntries', entry => entry.clockOut && !entry.flag && !entry.approved)],
  }),
  'POST /timesheets/reopen': ({ pickId }) => ({
    entryIds: [pickId('timeEntries', entry => entry.approved)],
  }),
};
