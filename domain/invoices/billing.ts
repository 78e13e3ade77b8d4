import { uniq } from 'es-toolkit';
import { cents, sum } from '../money/decimal';
import type { Row } from '../records/collections';
import type { Draft } from '../records/draft';
import { getUnbilledIds, loadJobBilling } from './jobBilling';
import { balanceOf, isIssued } from './status';

async function isFullyBilled(records: Draft, job: Row<'jobs'>): Promise<boolean> {
  const billing = await loadJobBilling(records, job);
  const writeOffs = await records.list('writeOffs', { jobId: job.id });
  return (
    (billing.invoices.some(isIssued) || writeOffs.length > 0) &&
    !billing.hasDraftLines &&
    getUnbilledIds(billing).length === 0
  );
}

async function settleJobTotals(records: Draft, jobId: string): Promise<void> {
  const job = await records.get('jobs', jobId);
  if (job) {
    const issued = (await records.list('invoices', { jobId })).filter(isIssued);
    records.derive('jobs', job, {
      billed: cents(sum(issued.map(invoice => invoice.subtotal))),
      owing: cents(sum(issued.map(balanceOf))),
    });
  }
}

async function settleJobStatus(records: Draft, jobId: string): Promise<void> {
  const job = await records.get('jobs', jobId);
  if (job?.status === 'complete' || job?.status === 'invoiced') {
    const status = (await isFullyBilled(records, job)) ? 'invoiced' : 'complete';
    records.derive('jobs', job, { status });
  }
}

/** Phones keep a job's quotes until the job is invoiced, so that they can be billed offline. */
async function settleQuotes(records: Draft): Promise<void> {
  for (const { before, after } of await records.changesOf('jobs')) {
    const jobInvoiced = after?.status === 'invoiced';
    if (after && jobInvoiced !== (before?.status === 'invoiced')) {
      for (const quote of await records.list('quotes', { jobId: after.id })) {
        records.derive('quotes', quote, { jobInvoiced });
      }
    }
  }
}

/** No other change to the job record itself affects whether it is fully billed. */
async function listJobsWithNewStatus(records: Draft): Promise<string[]> {
  return (await records.changesOf('jobs')).flatMap(({ before, after }) =>
    after && after.status !== before?.status ? after.id : [],
  );
}

/** Keeps each job's billed and owing sums. A job that is complete and fully billed is invoiced. */
export async function settleBilling(records: Draft): Promise<void> {
  const invoicedJobIds = await records.touched('invoices', invoice => invoice.jobId);
  await Promise.all(invoicedJobIds.map(jobId => settleJobTotals(records, jobId)));
  const jobIds = uniq([
    ...invoicedJobIds,
    ...(await listJobsWithNewStatus(records)),
    ...(await records.touched('quotes', quote => quote.jobId)),
    ...(await records.touched('workRecords', record => record.jobId)),
    ...(await records.touched('lineItems', line => line.jobId)),
    ...(await records.touched('writeOffs', writeOff => writeOff.jobId)),
  ]);
  await Promise.all(jobIds.map(jobId => settleJobStatus(records, jobId)));
  await settleQuotes(records);
}
