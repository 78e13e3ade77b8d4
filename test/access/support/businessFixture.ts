// One business with a record of every kind. Every text contains the business's marker, and text
// that a role may not see also contains `OFFICE_MARKER` or `ADMIN_MARKER`.
import { issueCode } from '../../../server/auth/codes';
import { uploadContent } from '../../support/files';
import { hire, newEmail, onMonday, recordWork, signUp } from '../../support/firm';
import { SITE } from '../../support/location';
import { addMaterial, addSupplier, importPriceRows, postCsv } from '../../support/purchasing';
import { addLine } from '../../support/quotes';
import { createDocuments, createKitAndVariation, createLinkToken } from './documentFixture';
import { ADMIN_MARKER, COST_RATE, OFFICE_MARKER, PHOTO, STROKES } from './fixtureValues';

export async function createStaff(server, marker) {
  const admin = await signUp(server, {
    name: marker,
    bankDetails: OFFICE_MARKER,
    quoteTerms: OFFICE_MARKER,
  });
  const [office, field, colleague, deactivated] = await Promise.all(
    ['office', 'field', 'field', 'admin'].map(role =>
      hire(server, admin, role, { name: marker, costRate: COST_RATE }),
    ),
  );
  await admin.patch(`/staff/${deactivated.id}`, { active: false });
  return { admin, office, field, colleague, deactivated };
}

async function createSales({ admin, office, marker, officeText }) {
  const client = await admin.post('/clients', { name: marker, email: newEmail() });
  const site = await admin.post('/sites', { clientId: client.id, address: marker, ...SITE });
  const joblessClient = await admin.post('/clients', { name: officeText });
  const joblessSite = await admin.post('/sites', { clientId: client.id, address: officeText });
  const account = await admin.post('/accounts', { name: officeText });
  const lead = await office.post('/leads', {
    title: officeText,
    accountId: account.id,
    sharedWith: [admin.id],
    reminderAt: '2100-01-01T00:00:00Z',
  });
  const supplier = await addSupplier(admin, marker);
  const unusedSupplier = await addSupplier(admin, marker);
  await importPriceRows(admin, supplier, [`TE25,${marker} cable,m,1.84`]);
  const [priceItem] = await admin.list('/price-items');
  const { editionId } = await admin.get(`/suppliers/${supplier.id}`);
  const { uploadId } = await postCsv(admin, '/clients/import/upload', `name\n${officeText}`);
  const prices = { supplier, unusedSupplier, priceItem, editionId, uploadId };
  return { client, site, joblessClient, joblessSite, account, lead, ...prices };
}

async function createQuotes({ admin, field, client, site, supplier, marker, officeText }) {
  async function createQuote(title) {
    const details = { clientId: client.id, siteId: site.id, terms: officeText };
    const quote = await admin.post('/quotes', { ...details, title });
    const material = { description: title, supplierId: supplier.id, cost: '17.31' };
    await addLine(admin, quote, material);
    await addLine(admin, quote, { kind: 'labour', description: officeText, sell: '95' });
    const task = { name: title, checklist: 'Test', assigneeIds: [field.id] };
    await admin.post('/tasks', { ...task, quoteId: quote.id });
    return quote;
  }
  const quote = await createQuote(officeText);
  const [quoteLine] = await admin.list(`/line-items?parentId=${quote.id}`);
  const acceptQuote = ({ id }) => admin.post(`/quotes/${id}/accept`);
  const acceptedQuote = await acceptQuote(await createQuote(marker));
  const { id } = await acceptQuote(await createQuote(marker));
  const convertedQuote = await admin.post(`/quotes/${id}/convert`);
  return { quote, quoteLine, acceptedQuote, convertedQuote };
}

/** The field worker has a task on `job`, and none on `otherJob`. */
async function createJobs({ admin, field, colleague, convertedQuote, marker, officeText }) {
  const job = await admin.get(`/jobs/${convertedQuote.jobId}`);
  const [task] = await admin.list(`/tasks?jobId=${job.id}`);
  const [plannedLine] = await admin.list(`/line-items?parentId=${job.id}`);
  const note = { parentType: 'job', parentId: job.id };
  await admin.post('/history', { ...note, kind: 'call', text: officeText });

  const otherJob = await admin.post('/jobs/book', {
    title: officeText,
    clientName: officeText,
    assigneeIds: [colleague.id],
  });
  const [otherTask] = await admin.list(`/tasks?jobId=${otherJob.id}`);
  await admin.post('/sites', { clientId: otherJob.clientId, address: officeText });
  await admin.post('/history', { ...note, parentId: otherJob.id, text: officeText });
  await addMaterial(admin, otherJob, { description: officeText, cost: '5.55' });
  await recordWork(colleague, otherTask, '08:00', '09:00', officeText);
  await colleague.post('/time-entries/clock-in', { jobId: otherJob.id });
  await colleague.post('/positions', SITE);

  const unassigned = { jobId: otherJob.id, name: marker, notes: officeText, estHours: '3' };
  const unassignedTask = await admin.post('/tasks', unassigned);
  const otherEvent = await admin.post('/tasks', { name: officeText, assigneeIds: [colleague.id] });
  const event = await admin.post('/tasks', { name: marker, assigneeIds: [field.id] });
  const emptyJob = await admin.post('/jobs', { clientId: job.clientId, title: officeText });
  const others = { otherJob, otherTask, otherEvent, unassignedTask, emptyJob };
  return { job, task, plannedLine, event, ...others };
}

async function createOwnRecords(fixture, role) {
  const { job, task, supplier, marker, [role]: user } = fixture;
  const shift = { jobId: job.id, clockIn: onMonday('08:00'), clockOut: onMonday('09:00') };
  const material = { description: marker, supplierId: supplier.id, code: 'TE25' };
  return {
    user,
    timeEntry: await user.post('/time-entries', shift),
    workRecord: await recordWork(user, task, '08:00', '09:00', marker),
    line: await addMaterial(user, job, material),
    file: await uploadContent(user, PHOTO, { jobId: job.id, name: marker }),
    note: await user.post('/history', { parentType: 'job', parentId: job.id, text: marker }),
    signature: await user.post('/signatures', { jobId: job.id, name: marker, strokes: STROKES }),
    notice: (await user.list('/notices'))[0],
    reminder: role === 'field' ? null : (await user.list('/reminders'))[0],
  };
}

async function createRecordsByRole(fixture) {
  const { admin, office, lead, quote, otherJob, officeText } = fixture;
  await admin.post('/tasks', { name: officeText, assigneeIds: [office.id] });
  for (const parent of [{ leadId: lead.id }, { quoteId: quote.id }, { jobId: otherJob.id }]) {
    await uploadContent(admin, PHOTO, { ...parent, name: officeText });
  }
  await admin.post('/signatures', { jobId: otherJob.id, name: officeText, strokes: STROKES });
  const ownRecords = {};
  for (const role of ['admin', 'office', 'field']) {
    ownRecords[role] = await createOwnRecords(fixture, role);
  }
  return { ownRecords };
}

/** Each conflict note quotes both values of a field that some role may not see. */
async function createConflicts({ admin, field, job, plannedLine }) {
  for (const [path, fieldName, winningValue, losingValue] of [
    ['/business', 'phone', '1', ADMIN_MARKER],
    [`/staff/${field.id}`, 'costRate', COST_RATE, '50'],
    [`/jobs/${job.id}`, 'budgetCost', '900', '800'],
    [`/line-items/${plannedLine.id}`, 'cost', '17.31', '16'],
  ]) {
    await admin.patch(path, { [fieldName]: winningValue });
    await admin.patch(path, { [fieldName]: losingValue, updatedAt: '2020-01-01T00:00:00Z' });
  }
}

async function createInvitation({ admin }, { services: { db, settings } }) {
  const invitedUser = await admin.post('/staff/invite', { email: newEmail() });
  const invitationCode = await issueCode(db, settings.JWT_SECRET, invitedUser, '1 day');
  return { invitedUser, invitationCode };
}

async function createRepeatJob({ admin, otherJob }) {
  const repeat = { sourceJobId: otherJob.id, nextDate: '2100-01-01' };
  return { repeatJob: await admin.post('/repeat-jobs', repeat) };
}

const steps = [
  createSales,
  createQuotes,
  createJobs,
  createRecordsByRole,
  createDocuments,
  createKitAndVariation,
  createLinkToken,
  createRepeatJob,
  createConflicts,
  createInvitation,
];

export async function createBusinessFixture(server, marker, staff) {
  const fixture = { ...staff, marker, officeText: `${marker} ${OFFICE_MARKER}` };
  for (const runStep of steps) {
    Object.assign(fixture, await runStep(fixture, server));
  }
  return fixture;
}
