import { sortBy } from 'es-toolkit';
import { getJobBilling, type JobBilling } from '@jobwren/domain/invoices/jobBilling';
import { suggestSources } from '@jobwren/domain/invoices/suggestion';
import type { Row } from '@jobwren/domain/records/collections';
import type { Records } from '../services/recordStore';
import { useLocal } from './local';

/** The synchronous counterpart of `loadJobBilling`, for the phone's own records. */
function readJobBilling(records: Records, job: Row<'jobs'>): JobBilling {
  const where = { jobId: job.id };
  const quotes = records.list('quotes', where);
  return getJobBilling({
    job,
    quotes,
    quoteLines: quotes.flatMap(quote => records.list('lineItems', { parentId: quote.id })),
    lines: records.list('lineItems', where),
    invoices: records.list('invoices', where),
    workRecords: records.list('workRecords', where),
    writeOffs: records.list('writeOffs', where),
  });
}

export const useJobBilling = (jobId: string) =>
  useLocal(['jobBilling', jobId], records => {
    const job = records.get('jobs', jobId);
    return job && readJobBilling(records, job);
  });

export function summarizeUnbilled(billing: JobBilling) {
  const { workRecords, lines, quotes } = billing.unbilled;
  const instants = [
    ...workRecords.map(record => record.start),
    ...lines.map(line => line.createdAt),
  ];
  return {
    job: billing.job,
    workRecordCount: workRecords.length,
    lineCount: lines.length,
    quoteCount: quotes.length,
    needsPrice: lines.some(line => line.needsPrice),
    oldestAt: instants.sort()[0],
    suggestion: suggestSources(billing),
  };
}

export type UnbilledSummary = ReturnType<typeof summarizeUnbilled>;

/** Jobs with unbilled work or materials, and complete jobs with an unbilled quote. Complete first. */
export const useUnbilledJobs = () =>
  useLocal(['unbilledJobs'], records => {
    const rows = records
      .list('jobs')
      .filter(job => job.status !== 'invoiced')
      .map(job => ({
        ...summarizeUnbilled(readJobBilling(records, job)),
        clientName: records.get('clients', job.clientId)?.name,
      }))
      .filter(
        row =>
          row.workRecordCount + row.lineCount > 0 ||
          (row.job.status === 'complete' && row.quoteCount > 0),
      );
    return sortBy(rows, [row => row.job.status !== 'complete', row => row.oldestAt ?? '']);
  });
