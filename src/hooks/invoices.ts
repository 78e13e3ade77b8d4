import { isEqual, sortBy } from 'es-toolkit';
import {
  getJobBilling,
  type JobBilling,
  type JobRecords,
} from '@jobwren/domain/invoices/jobBilling';
import { suggestSources } from '@jobwren/domain/invoices/suggestion';
import type { Row } from '@jobwren/domain/records/collections';
import { sumUnrecordedMinutes } from '@jobwren/domain/time/unrecordedTime';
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

export const useUnrecordedMinutes = (jobId: string) =>
  useLocal(['unrecordedMinutes', jobId], records =>
    sumUnrecordedMinutes(
      records.list('timeEntries', { jobId }),
      records.list('workRecords', { jobId }),
    ),
  );

export function summarizeUnbilled(billing: JobBilling, unrecordedMinutes: number) {
  const { workRecords, lines, quotes } = billing.unbilled;
  const instants = [
    ...workRecords.map(record => record.start),
    ...lines.map(line => line.createdAt),
  ];
  const isPricedByQuote = billing.job.quoteId !== null && (billing.billsQuote || quotes.length > 0);
  return {
    job: billing.job,
    workRecordCount: workRecords.length,
    lineCount: lines.length,
    /** Lines that were added on the job, which no quote covers. */
    extraLineCount: lines.filter(line => !line.sourceLineId).length,
    unrecordedMinutes: isPricedByQuote ? 0 : unrecordedMinutes,
    quoteCount: quotes.length,
    needsPrice: lines.some(line => line.needsPrice),
    oldestAt: instants.sort()[0],
    suggestion: suggestSources(billing),
  };
}

export type UnbilledSummary = ReturnType<typeof summarizeUnbilled>;

interface SummaryInputs extends JobRecords {
  timeEntries: Row<'timeEntries'>[];
}

const summaryCache = new WeakMap<
  Row<'jobs'>,
  { inputs: SummaryInputs; summary: UnbilledSummary }
>();

/** Any write rereads every open job, so only the jobs whose records changed are summed again. */
function getCachedSummary(inputs: SummaryInputs): UnbilledSummary {
  const cached = summaryCache.get(inputs.job);
  if (cached && isEqual(cached.inputs, inputs)) {
    return cached.summary;
  }
  const summary = summarizeUnbilled(
    getJobBilling(inputs),
    sumUnrecordedMinutes(inputs.timeEntries, inputs.workRecords),
  );
  summaryCache.set(inputs.job, { inputs, summary });
  return summary;
}

/** Jobs with unbilled time or materials, and complete jobs with an unbilled quote. Complete first. */
export const useUnbilledJobs = () =>
  useLocal(['unbilledJobs'], records => {
    const rows = records
      .list('jobs')
      .filter(job => job.status !== 'invoiced')
      .map(job => ({
        ...getCachedSummary({
          ...readJobRecords(records, job),
          timeEntries: records.list('timeEntries', { jobId: job.id }),
        }),
        clientName: records.get('clients', job.clientId)?.name,
      }))
      .filter(
        row =>
          row.workRecordCount + row.lineCount > 0 ||
          row.unrecordedMinutes > 0 ||
          (row.job.status === 'complete' && row.quoteCount > 0),
      );
    return sortBy(rows, [row => row.job.status !== 'complete', row => row.oldestAt ?? '']);
  });
