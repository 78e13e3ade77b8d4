import { isEqual, sortBy } from 'es-toolkit';
import {
  getJobBilling,
  type JobBilling,
  type JobRecords,
} from '@jobwren/domain/invoices/jobBilling';
import { suggestSources } from '@jobwren/domain/invoices/suggestion';
import type { Row } from '@jobwren/domain/records/collections';
import type { Records } from '../services/recordStore';
import { useLocal } from './local';

/** Reads the same records as `loadJobBilling`, synchronously. */
function readJobRecords(records: Records, job: Row<'jobs'>): JobRecords {
  const where = { jobId: job.id };
  const quotes = records.list('quotes', where);
  return {
    job,
    quotes,
    quoteLines: quotes.flatMap(quote => records.list('lineItems', { parentId: quote.id })),
    lines: records.list('lineItems', where),
    invoices: records.list('invoices', where),
    workRecords: records.list('workRecords', where),
    writeOffs: records.list('writeOffs', where),
  };
}

export const useJobBilling = (jobId: string) =>
  useLocal(['jobBilling', jobId], records => {
    const job = records.get('jobs', jobId);
    return job && getJobBilling(readJobRecords(records, job));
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

const summaryCache = new WeakMap<Row<'jobs'>, { inputs: JobRecords; summary: UnbilledSummary }>();

/** Any write rereads every open job, so only the jobs whose records changed are summed again. */
function getCachedSummary(inputs: JobRecords): UnbilledSummary {
  const cached = summaryCache.get(inputs.job);
  if (cached && isEqual(cached.inputs, inputs)) {
    return cached.summary;
  }
  const summary = summarizeUnbilled(getJobBilling(inputs));
  summaryCache.set(inputs.job, { inputs, summary });
  return summary;
}

/** Jobs with unbilled work or materials, and complete jobs with an unbilled quote. Complete first. */
export const useUnbilledJobs = () =>
  useLocal(['unbilledJobs'], records => {
    const rows = records
      .list('jobs')
      .filter(job => job.status !== 'invoiced')
      .map(job => ({
        ...getCachedSummary(readJobRecords(records, job)),
        clientName: records.get('clients', job.clientId)?.name,
      }))
      .filter(
        row =>
          row.workRecordCount + row.lineCount > 0 ||
          (row.job.status === 'complete' && row.quoteCount > 0),
      );
    return sortBy(rows, [row => row.job.status !== 'complete', row => row.oldestAt ?? '']);
  });
