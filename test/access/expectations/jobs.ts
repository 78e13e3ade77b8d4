import { fileInput } from '@jobwren/domain/files/addFile';
import { onMonday } from '../../support/firm';
import { SITE } from '../../support/location';
import { PHOTO, STROKES } from '../support/fixtureValues';
import { allowAdmin, allowOffice, allowStaff, expectReads, withId } from './expectation';

const [start, end] = [onMonday('13:00'), onMonday('14:00')];

const withWeek = () => ({ from: '2026-11-02', to: '2026-11-08' });
const withEntryIds = ({ timeEntry }) => ({ entryIds: [timeEntry.id] });

/** Clocks the caller in, and builds an input of `fields` and the open entry's id. */
const withOpenEntry =
  fields =>
  async ({ user }) => ({ id: (await user.post('/time-entries/clock-in')).id, ...fields });

export const jobExpectations = {
  ...expectReads('/jobs', allowStaff, 'job'),
  'POST /jobs': allowOffice(({ client }) => ({ clientId: client.id })),
  'POST /jobs/book': allowOffice(({ client }) => ({ clientId: client.id, title: 'New' })),
  'PATCH /jobs/:id': allowOffice(withId('job', { budgetCost: '700' })),
  'DELETE /jobs/:id': allowOffice(withId('emptyJob')),
  'POST /jobs/:id/hold': allowOffice(withId('job')),
  'POST /jobs/:id/complete': allowOffice(withId('job')),
  'POST /jobs/:id/cancel': allowOffice(withId('job')),
  'POST /jobs/:id/reopen': allowOffice(withId('job')),
  'POST /jobs/:id/record-clocked-time': allowOffice(withId('job')),
  'POST /jobs/:id/status-update': allowOffice(withId('job', { message: 'New' })),

  ...expectReads('/tasks', allowStaff, 'task'),
  'POST /tasks': allowOffice(({ job }) => ({ jobId: job.id, name: 'New' })),
  'PATCH /tasks/:id': allowOffice(withId('task', { name: 'Edited' })),
  'DELETE /tasks/:id': allowOffice(withId('unassignedTask')),
  'POST /tasks/:id/status': allowStaff(withId('task', { status: 'done' })),
  'POST /tasks/:id/take': allowStaff(async ({ admin, job }) => ({
    id: (await admin.post('/tasks', { jobId: job.id, name: 'New' })).id,
  })),
  'POST /tasks/:id/reschedule': allowOffice(withId('task', { start })),
  'POST /tasks/:id/restore-bookings': allowOffice(({ task }) => ({
    id: task.id,
    bookings: [{ id: task.id, start, end }],
  })),

  ...expectReads('/repeat-jobs', allowOffice, 'repeatJob'),
  'POST /repeat-jobs': allowOffice(({ job }) => ({ sourceJobId: job.id, nextDate: '2100-01-01' })),
  'PATCH /repeat-jobs/:id': allowOffice(withId('repeatJob', { interval: 2 })),
  'POST /repeat-jobs/:id/pause': allowOffice(withId('repeatJob')),
  'POST /repeat-jobs/:id/resume': allowOffice(withId('repeatJob')),
  'POST /repeat-jobs/:id/stop': allowOffice(withId('repeatJob')),
  'POST /repeat-jobs/:id/copy-job': allowOffice(({ repeatJob }) => ({
    id: repeatJob.id,
    jobId: repeatJob.sourceJobId,
  })),

  ...expectReads('/signatures', allowStaff, 'signature'),
  'POST /signatures': allowStaff(({ job }) => ({ jobId: job.id, name: 'New', strokes: STROKES })),
  'DELETE /signatures/:id': allowStaff(withId('signature')),
  'POST /tasks/:id/tick': allowStaff(withId('task', { item: 'Test', done: true })),
  'GET /jobs/:id/proof': allowOffice(withId('job')),

  ...expectReads('/line-items', allowStaff, 'line'),
  'POST /line-items': allowStaff(({ job }) => ({
    parentType: 'job',
    parentId: job.id,
    description: 'New',
  })),
  'PATCH /line-items/:id': allowStaff(withId('line', { qty: '2' })),
  'DELETE /line-items/:id': allowStaff(withId('line')),
  'POST /line-items/:id/use': allowStaff(withId('plannedLine')),
  'POST /line-items/:id/unuse': allowStaff(withId('plannedLine')),

  ...expectReads('/files', allowStaff, 'file'),
  'GET /files/:id/thumbnail': allowStaff(withId('file')),
  'POST /files': allowStaff(({ job }) => ({ jobId: job.id, file: PHOTO }), {
    formSchema: fileInput,
    exclusiveFields: ['jobId', 'leadId', 'quoteId'],
  }),
  'PATCH /files/:id': allowStaff(withId('file', { name: 'Edited' })),
  'DELETE /files/:id': allowStaff(withId('file')),
  'DELETE /files/:id/upload': allowStaff(withId('file')),

  ...expectReads('/work-records', allowStaff, 'workRecord'),
  'POST /work-records': allowStaff(({ task }) => ({ taskId: task.id, start, end })),
  'PATCH /work-records/:id': allowStaff(withId('workRecord', { notes: 'Edited' })),
  'DELETE /work-records/:id': allowStaff(withId('workRecord')),
  'POST /work-records/:id/accept': allowAdmin(withId('workRecord')),

  ...expectReads('/time-entries', allowStaff, 'timeEntry'),
  'POST /time-entries': allowStaff(() => ({ clockIn: start, clockOut: end })),
  'PATCH /time-entries/:id': allowStaff(withId('timeEntry', { clockOut: end })),
  'DELETE /time-entries/:id': allowStaff(withId('timeEntry')),
  'POST /time-entries/clock-in': allowStaff(),
  'POST /time-entries/:id/clock-out': allowStaff(withOpenEntry()),
  'POST /time-entries/:id/switch': allowStaff(withOpenEntry()),
  'POST /time-entries/:id/position': allowStaff(withOpenEntry(SITE)),
  'POST /time-entries/:id/accept': allowAdmin(withId('timeEntry')),

  'GET /timesheets': allowStaff(withWeek),
  'POST /timesheets/approve': allowAdmin(withEntryIds),
  'POST /timesheets/reopen': allowAdmin(withEntryIds),
  'GET /exports/payroll.csv': allowAdmin(withWeek),

  'GET /positions': allowStaff(),
  'POST /positions': allowStaff(async ({ user }) => {
    await user.post('/time-entries/clock-in');
    return SITE;
  }),
  'DELETE /positions': allowStaff(),
};
