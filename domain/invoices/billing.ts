import { uniq } from 'es-toolkit';
import { isSpent } from '../jobs/usage';
import { cents, exact, sum } from '../money/decimal';
import type { Row } from '../records/collections';
import type { Draft } from '../records/draft';

export const isIssued = (invoice: Row<'invoices'>) =>
  invoice.status !== 'draft' && invoice.status !== 'void';

export const balanceOf = (invoice: Row<'invoices'>) =>
  cents(exact(invoice.total).minus(invoice.amountPaid));

async function isFullyBilled(
  records: Draft,
  jobId: string,
  issued: Row<'invoices'>[],
): Promise<boolean> {
  const billable = [
    ...(await records.list('workRecords', { jobId })),
    ...(await records.list('lineItems', { parentId: jobId })).filter(isSpent),
  ];
  return (
    issued.length > 0 &&
    billable.every(item => issued.some(invoice => invoice.id === item.invoiceId))
  );
}

/** Keeps each job's billed and owing sums. A job that is complete and fully billed is invoiced. */
export async function settleBilling(records: Draft): Promise<void> {
  const withNewInvoices = await records.touched('invoices', invoice => invoice.jobId);
  const jobIds = uniq([
    ...withNewInvoices,
    ...(await records.touched('jobs', job => job.id)),
    ...(await records.touched('workRecords', record => record.jobId)),
    ...(await records.touched('lineItems', line => line.jobId)),
  ]);
  for (const jobId of jobIds) {
    const job = await records.get('jobs', jobId);
    const finished = job?.status === 'complete' || job?.status === 'invoiced';
    if (job && (finished || withNewInvoices.includes(jobId))) {
      const issued = (await records.list('invoices', { jobId })).filter(isIssued);
      const ending =
        finished && (await isFullyBilled(records, jobId, issued)) ? 'invoiced' : 'complete';
      records.derive('jobs', job, {
        billed: cents(sum(issued.map(invoice => invoice.subtotal))),
        owing: cents(sum(issued.map(balanceOf))),
        status: finished ? ending : job.status,
      });
    }
  }
}
