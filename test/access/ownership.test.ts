// Routes that a role may call, with a record or a field that is not that user's to change.
import { afterEach, describe, expect, test } from 'vitest';
import { collections, kinds } from '@jobwren/domain/records/collections';
import { findLeaks, listHiddenIds } from './expectations/visibility';
import { setUpEnvironment } from './support/environment';
import { listIdFields } from './support/referencedIds';
import { buildSample, findRouteCase, routeCases, syncCases } from './support/routeTable';

const environment = setUpEnvironment();
afterEach(() => environment.snapshot.restore());

const kindsByField = {
  jobId: 'jobs',
  leadId: 'leads',
  parentId: 'jobs',
  quoteId: 'quotes',
  taskId: 'tasks',
};

const findReferencedKind = (route, fieldName) =>
  fieldName === 'id'
    ? kinds.find(kind => route.includes(` ${collections[kind].path}/:id`))
    : kindsByField[fieldName];

const ofAdmin = recordName => fixture => ({ id: fixture.ownRecords.admin[recordName].id });
const forColleague = ({ colleague }) => ({ userId: colleague.id });
const onParent = (parentType, recordName) => fixture => ({
  parentType,
  parentId: fixture[recordName].id,
});

async function clockInAdmin({ admin }) {
  return { id: (await admin.post('/time-entries/clock-in')).id };
}

async function approveWorkerEntry({ admin, ownRecords }) {
  await admin.post('/timesheets/approve', { entryIds: [ownRecords.field.timeEntry.id] });
}

async function holdOtherJob({ admin, otherJob, unassignedTask }) {
  await admin.post(`/jobs/${otherJob.id}/hold`);
  return { id: unassignedTask.id };
}

const refusals = [
  ['field', 'POST /line-items', 'a cost', 403, () => ({ cost: '1' })],
  ['field', 'PATCH /line-items/:id', 'a sell price', 403, () => ({ sell: '1' })],
  ['field', 'PATCH /line-items/:id', 'a margin', 403, () => ({ marginPct: '1' })],
  ['field', 'PATCH /line-items/:id', 'a tax rate', 403, () => ({ taxRate: '0' })],
  ['field', 'PATCH /line-items/:id', 'the kind labour', 403, () => ({ kind: 'labour' })],
  ['field', 'POST /line-items', 'a quote', 403, onParent('quote', 'quote')],
  ['field', 'POST /line-items', 'an invoice', 403, onParent('invoice', 'draftInvoice')],
  ['field', 'PATCH /line-items/:id', 'another user’s line', 403, ofAdmin('line')],
  ['field', 'DELETE /line-items/:id', 'another user’s line', 403, ofAdmin('line')],
  ['field', 'POST /history', 'a lead', 404, onParent('lead', 'lead')],
  ['field', 'POST /history', 'a client', 403, onParent('client', 'client')],
  ['field', 'DELETE /history/:id', 'another user’s note', 403, ofAdmin('note')],
  ['field', 'PATCH /files/:id', 'another user’s file', 403, ofAdmin('file')],
  ['field', 'DELETE /files/:id', 'another user’s file', 403, ofAdmin('file')],
  ['field', 'DELETE /signatures/:id', 'another user’s signature', 403, ofAdmin('signature')],
  ['field', 'POST /work-records', 'another user', 403, forColleague],
  ['field', 'PATCH /work-records/:id', 'another user’s record', 403, ofAdmin('workRecord')],
  ['field', 'DELETE /work-records/:id', 'another user’s record', 403, ofAdmin('workRecord')],
  ['field', 'POST /time-entries', 'another user', 403, forColleague],
  ['field', 'PATCH /time-entries/:id', 'approved time', 403, approveWorkerEntry],
  ['field', 'DELETE /time-entries/:id', 'approved time', 403, approveWorkerEntry],
  ['field', 'POST /tasks/:id/take', 'a task of a job on hold', 409, holdOtherJob],
  ['office', 'DELETE /history/:id', 'another user’s note', 403, ofAdmin('note')],
  ['office', 'POST /time-entries', 'another user', 403, forColleague],
  ['office', 'PATCH /time-entries/:id', 'another user’s time', 403, ofAdmin('timeEntry')],
  ['office', 'DELETE /time-entries/:id', 'another user’s time', 403, ofAdmin('timeEntry')],
  ['office', 'POST /time-entries/:id/clock-out', 'another user’s time', 403, clockInAdmin],
  ['office', 'POST /time-entries/:id/switch', 'another user’s time', 403, clockInAdmin],
  ['office', 'POST /time-entries/:id/position', 'another user’s time', 403, clockInAdmin],
];

describe.each([
  ['REST', routeCases],
  ['sync', syncCases],
])('over %s', (_transport, cases) => {
  async function sendSampleWith(routeCase, role, overrides) {
    const { fixture } = environment;
    const input = { ...(await buildSample(routeCase, fixture, role)), ...overrides };
    const { status, text } = await routeCase.send(fixture[role], routeCase.route, input);
    expect(findLeaks(text, fixture, role)).toEqual([]);
    return status;
  }

  test.each(refusals)('%s: %s with %s is %i', async (role, route, _subject, expected, prepare) => {
    const routeCase = findRouteCase(route, cases);
    const overrides = await prepare(environment.fixture);
    expect(await sendSampleWith(routeCase, role, overrides)).toBe(expected);
  });

  const hiddenRecordCases = cases
    .filter(({ roles, isRead }) => roles?.includes('field') && !isRead)
    .flatMap(routeCase => listIdFields(routeCase).map(name => [routeCase.route, name, routeCase]))
    .filter(([route, fieldName]) => findReferencedKind(route, fieldName));

  test.each(hiddenRecordCases)('field: %s refuses a hidden %s', async (route, name, routeCase) => {
    const { fixture, snapshot } = environment;
    for (const id of listHiddenIds(fixture, 'field', findReferencedKind(route, name))) {
      const status = await sendSampleWith(routeCase, 'field', { [name]: id });
      expect(status).toBeOneOf([403, 404, 409, 422]);
      await snapshot.restore();
    }
  });
});
