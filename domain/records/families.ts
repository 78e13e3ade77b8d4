import { exact } from '../money/decimal';
import { isRepeatOpen } from '../repeats/recurrence';
import { isOpenStage } from '../sales/records';
import { kinds, type Kind, type Row } from './collections';

// A phone keeps a working set. A lead, quote or job comes with all its children (its family)
// while it is open or lately changed. Any other record comes by itself on the same terms.

export const RECENT_DAYS = 60;
export const rootKinds: Kind[] = ['leads', 'quotes', 'jobs'];

interface Membership<K extends Kind> {
  root?: (row: Row<K>) => string | null;
  open?: (row: Row<K>) => boolean;
}

const always = { open: () => true };
const ofJob = { root: (row: { jobId: string | null }) => row.jobId };

const memberships: { [K in Kind]: Membership<K> } = {
  business: always,
  users: always,
  logos: always,
  accounts: always,
  clients: always,
  sites: always,
  suppliers: always,
  leads: { root: lead => lead.id, open: lead => isOpenStage(lead.stage) || !!lead.reminderAt },
  reminders: { root: reminder => reminder.leadId },
  quotes: {
    root: quote => quote.id,
    open: quote => quote.status !== 'declined' && !quote.jobInvoiced,
  },
  jobs: {
    root: job => job.id,
    open: job => job.status !== 'invoiced' || !exact(job.owing).isZero(),
  },
  tasks: {
    root: task => task.jobId ?? task.quoteId,
    open: task => !task.jobId && !task.quoteId && task.status !== 'done',
  },
  repeatJobs: { open: isRepeatOpen },
  kits: always,
  kitTasks: always,
  lineItems: {
    root: line => (line.parentType === 'kit' ? null : (line.jobId ?? line.parentId)),
    open: line => line.parentType === 'kit',
  },
  purchaseOrders: ofJob,
  timeEntries: { ...ofJob, open: entry => !entry.clockOut || !!entry.flag },
  workRecords: ofJob,
  signatures: ofJob,
  files: { root: file => file.jobId ?? file.quoteId ?? file.leadId },
  invoices: ofJob,
  invoiceCopies: ofJob,
  payments: ofJob,
  writeOffs: ofJob,
  history: { root: entry => entry.parentId },
  notices: { open: notice => !notice.readAt },
  mails: { open: mail => mail.status === 'queued' || mail.status === 'failed' },
};

/** The kinds whose records can belong to a family. */
export const familyKinds = kinds.filter(kind => memberships[kind].root);

export const rootOf = <K extends Kind>(kind: K, row: Row<K>) =>
  memberships[kind].root?.(row) ?? null;
export const isOpen = <K extends Kind>(kind: K, row: Row<K>) =>
  memberships[kind].open?.(row) ?? false;
