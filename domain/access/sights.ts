import { isJobUnderWay } from '../jobs/statusPredicates';
import type { Kind, Row } from '../records/collections';
import type { Source, Where } from '../records/source';
import type { Actor, Role } from './roles';

/** What one role sees of one kind of record. */
export interface Sight<K extends Kind> {
  /** A plain condition, which a query can use as well. */
  where?: (me: Actor) => Where<K>;
  when?: (row: Row<K>, me: Actor, records: Source) => boolean | Promise<boolean>;
  /** A few fields of a record that is otherwise out of sight. */
  glimpse?: (row: Row<K>, records: Source) => Promise<Partial<Row<K>> | null>;
  hide?: (keyof Row<K>)[];
}

/** A kind that is left out is not seen at all. */
type Sights = { [K in Kind]?: Sight<K> };

const own = { where: (me: Actor) => ({ userId: me.id }) };

const onCrew = async (jobId: string | null, me: Actor, records: Source) =>
  (await records.get('jobs', jobId))?.crewIds.includes(me.id) ?? false;

const ofMyJob = (row: { jobId: string | null }, me: Actor, records: Source) =>
  onCrew(row.jobId, me, records);

const hasJobOfMine = async (where: Where<'jobs'>, me: Actor, records: Source) =>
  (await records.list('jobs', { ...where, crewIds: me.id })).length > 0;

const admin: Required<Sights> = {
  business: {},
  users: {},
  logos: {},
  accounts: {},
  leads: {},
  clients: {},
  sites: {},
  reminders: own,
  suppliers: {},
  quotes: {},
  jobs: {},
  tasks: {},
  repeatJobs: {},
  kits: {},
  kitTasks: {},
  lineItems: {},
  purchaseOrders: {},
  timeEntries: {},
  workRecords: {},
  signatures: {},
  files: {},
  invoices: {},
  invoiceCopies: {},
  payments: {},
  writeOffs: {},
  history: {},
  notices: own,
  mails: {},
};

const office: Sights = {
  ...admin,
  users: { hide: ['costRate'] },
  timeEntries: { hide: ['costRate'] },
  workRecords: { hide: ['costRate'] },
  history: { when: entry => entry.parentType !== 'business' },
  mails: { when: mail => mail.parentKind !== 'users' },
};

const field: Sights = {
  business: {
    hide: [
      'defaultMargin',
      'bankDetails',
      'quoteTerms',
      'followUpExcludedClientIds',
      'nextQuoteNumber',
      'nextOrderNumber',
      'nextInvoiceNumber',
      'nextCreditNumber',
    ],
  },
  users: { hide: ['costRate', 'chargeRate'] },
  clients: {
    when: (client, me, records) => hasJobOfMine({ clientId: client.id }, me, records),
    hide: ['fromLeadId', 'fromAccountId'],
  },
  sites: { when: (site, me, records) => hasJobOfMine({ siteId: site.id }, me, records) },
  suppliers: {},
  jobs: {
    where: me => ({ crewIds: me.id }),
    hide: ['quoteId', 'repeatJobId', 'budgetCost', 'costUsed', 'billed', 'owing'],
  },
  tasks: {
    when: (task, me, records) =>
      task.jobId ? ofMyJob(task, me, records) : !task.quoteId && task.assigneeIds.includes(me.id),
    async glimpse({ jobId, name, start, end, lat, lng, assigneeIds, status }, records) {
      const job =
        assigneeIds.length === 0 && status !== 'done' && (await records.get('jobs', jobId));
      return job && isJobUnderWay(job)
        ? { jobId, name, start, end, lat: lat ?? job.lat, lng: lng ?? job.lng }
        : null;
    },
  },
  lineItems: {
    where: () => ({ parentType: 'job' }),
    when: (line, me, records) =>
      ['material', 'sundry'].includes(line.kind) && ofMyJob(line, me, records),
    hide: [
      'cost',
      'marginPct',
      'sell',
      'amount',
      'taxRate',
      'invoiceId',
      'sourceLineId',
      'purchaseOrderId',
    ],
  },
  timeEntries: { ...own, hide: ['costRate', 'chargeRate'] },
  workRecords: {
    when: (record, me, records) => record.userId === me.id || ofMyJob(record, me, records),
    hide: ['costRate', 'chargeRate', 'invoiceId'],
  },
  signatures: { when: ofMyJob },
  files: { when: ofMyJob },
  history: {
    when: (entry, me, records) =>
      ['note', 'status'].includes(entry.kind) &&
      (entry.parentType === 'job' ? onCrew(entry.parentId, me, records) : entry.parentId === me.id),
  },
  // A user who moved from the office to the field loses the notices about sales and money.
  notices: { ...own, when: notice => notice.parentKind in field },
};

export const sights: Record<Role, Sights> = { admin, office, field };
