import { taskStatuses } from '@jobwren/domain/jobs/records';
import { addMinutes, generateId } from './inputSource';
import { isUnconverted } from './quotes';

function generateBooking({ random, nextInstant }) {
  const start = nextInstant(-3, 14);
  return { start, end: addMinutes(start, random.nextInteger(30, 600)) };
}

export const jobGenerators = {
  'POST /jobs': ({ pickId, nextLabel }) => ({ clientId: pickId('clients'), title: nextLabel() }),
  'PATCH /jobs/:id': ({ pickRow, pickOne, pickFields, listRows, nextLabel, nextDecimal }) => {
    const job = pickRow('jobs');
    const siteIds = listRows('sites', site => site.clientId === job.clientId).map(site => site.id);
    return {
      id: job.id,
      ...pickFields({
        title: nextLabel(),
        description: nextLabel(),
        budgetCost: nextDecimal(9000),
        siteId: pickOne([null, ...siteIds]),
      }),
    };
  },
  'DELETE /jobs/:id': generateId('jobs', job => !job.quoteId && job.status === 'scheduled'),
  'POST /jobs/book': ({ pickSubset, staffIds, nextLabel, nextEmail, nextInstant }) => ({
    title: nextLabel(),
    clientName: nextLabel(),
    email: nextEmail(),
    assigneeIds: pickSubset(staffIds),
    start: nextInstant(0, 14),
  }),
  'POST /jobs/:id/hold': generateId('jobs'),
  'POST /jobs/:id/complete': generateId('jobs'),
  'POST /jobs/:id/cancel': generateId('jobs'),
  'POST /jobs/:id/reopen': generateId('jobs', job => !['scheduled', 'active'].includes(job.status)),
  'POST /jobs/:id/status-update': ({ pickId, listRows, nextLabel, nextEmail }) => {
    const id = pickId('jobs');
    const photos = listRows(
      'files',
      file => file.jobId === id && file.mime === 'image/jpeg' && file.version > 0,
    );
    return { id, to: nextEmail(), message: nextLabel(), fileIds: photos.map(file => file.id) };
  },

  'POST /tasks': ({ random, pickId, pickSubset, staffIds, nextLabel, nextDecimal }) => ({
    ...random.pickOne([
      () => ({ jobId: pickId('jobs') }),
      () => ({ jobId: pickId('jobs') }),
      () => ({ quoteId: pickId('quotes', isUnconverted) }),
      () => ({}),
    ])(),
    name: nextLabel(),
    checklist: 'Isolate\nTest\nTidy up',
    estHours: nextDecimal(12, 1),
    assigneeIds: random.nextBoolean(0.3) ? [] : pickSubset(staffIds),
  }),
  'PATCH /tasks/:id': source => {
    const { id, jobId } = source.pickRow('tasks');
    const siblings = source.listRows(
      'tasks',
      task => jobId && task.jobId === jobId && task.id !== id,
    );
    return {
      id,
      ...source.pickFields({
        name: source.nextLabel(),
        estHours: source.nextDecimal(12, 1),
        assigneeIds: source.pickSubset(source.staffIds),
        dependsOn: source.pickSubset(siblings).map(task => task.id),
      }),
    };
  },
  'DELETE /tasks/:id': generateId('tasks'),
  'POST /tasks/:id/status': ({ pickId, pickOne }) => ({
    id: pickId('tasks'),
    status: pickOne(taskStatuses),
  }),
  'POST /tasks/:id/take': generateId('tasks', task => task.jobId && task.assigneeIds.length === 0),
  'POST /tasks/:id/reschedule': source => ({
    id: source.pickId('tasks'),
    ...generateBooking(source),
  }),
  'POST /tasks/:id/restore-bookings': source => {
    const id = source.pickId('tasks');
    return { id, bookings: [{ id, ...generateBooking(source) }] };
  },
};
