// The table "Who sees what" of docs/guarantees.md, for the rows of the business fixture.
import { ADMIN_MARKER, COST_RATE, OFFICE_MARKER } from '../support/fixtureValues';

const always = () => true;
const isOwn = (row, { user }) => row.userId === user.id;
const isOnOwnJob = (row, { job }) => row.jobId === job.id;

const adminRules = { notices: isOwn, reminders: isOwn };

const officeRules = {
  ...adminRules,
  history: entry => entry.parentType !== 'business',
  mails: mail => !['invite', 'reset'].includes(mail.kind),
};

const fieldRules = {
  business: always,
  users: always,
  suppliers: always,
  clients: (row, { client }) => row.id === client.id,
  sites: (row, { site }) => row.id === site.id,
  jobs: (row, { job }) => row.id === job.id,
  tasks: (row, { task, event, unassignedTask }) =>
    [task.id, event.id, unassignedTask.id].includes(row.id),
  lineItems: (line, { job }) => line.parentId === job.id && line.kind === 'material',
  timeEntries: isOwn,
  workRecords: isOnOwnJob,
  files: isOnOwnJob,
  signatures: isOnOwnJob,
  history: (entry, { job }) => entry.parentId === job.id && ['note', 'status'].includes(entry.kind),
  notices: isOwn,
};

const rulesByRole = { admin: adminRules, office: officeRules, field: fieldRules };

/** A kind without a rule is hidden from field workers, and visible to the other roles. */
function isVisible(fixture, role, kind, row) {
  const rule = rulesByRole[role][kind];
  return rule ? rule(row, { ...fixture, user: fixture[role] }) : role !== 'field';
}

export const listVisibleIds = (fixture, role, kind) =>
  fixture.rowsByKind[kind].filter(row => isVisible(fixture, role, kind, row)).map(row => row.id);

export const listHiddenIds = (fixture, role, kind) =>
  fixture.rowsByKind[kind].filter(row => !isVisible(fixture, role, kind, row)).map(row => row.id);

const adminPatterns = [
  ADMIN_MARKER,
  `\\b${COST_RATE}\\b`.replace('.', '\\.'),
  /cost ?rate|labour ?cost/,
];

const AMOUNT = /\$\d|\b\d+\.\d\d\b/;
const MONEY_KEY = /"\w*(cost|sell|margin|amount|total|chargeRate|owing)\w*":/;
const DOCUMENT_NUMBER = /\b(Q|PO|INV|CN)-\d/;
const DOCUMENT_REFERENCE = /"\w*(lead|account|quote|order|invoice)Id":"/;
const officePatterns = [OFFICE_MARKER, AMOUNT, MONEY_KEY, DOCUMENT_NUMBER, DOCUMENT_REFERENCE];

const forbiddenPatterns = {
  admin: [],
  office: adminPatterns,
  field: [...adminPatterns, ...officePatterns],
};

const findMatches = (text, patterns) =>
  patterns.flatMap(pattern => text.match(new RegExp(pattern, 'gi')) ?? []);

/** The parts of `text` that the fixture's user of `role` may not see. */
export function findLeaks(text, fixture, role) {
  // A sync page names a record that a phone must drop, with a null row.
  const recordIds = text.match(/(?<="id":")[^"]+(?="(?!,"row":null))/g) ?? [];
  const hiddenRecords = Object.keys(fixture.rowsByKind)
    .flatMap(kind => listHiddenIds(fixture, role, kind))
    .filter(id => recordIds.includes(id));
  return [...hiddenRecords, ...findMatches(text, forbiddenPatterns[role])];
}

/** The fixture's marker and ids in `text`, apart from the ids that the caller sent in `input`. */
export function findBusinessData(text, fixture, input) {
  const ids = Object.values(fixture.rowsByKind).flatMap(rows => rows.map(row => row.id));
  const sentText = JSON.stringify(input);
  const unsentIds = ids.filter(id => !sentText.includes(id));
  return [fixture.marker, ...unsentIds].filter(value => text.includes(value));
}
