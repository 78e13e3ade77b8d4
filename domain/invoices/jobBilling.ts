import { compact, sortBy } from 'es-toolkit';
import { isSpent } from '../jobs/usage';
import { allocateTax, negateAmount, sumByRate, type TaxedAmount } from '../money/totals';
import type { Row } from '../records/collections';
import { inOrder } from '../records/order';
import type { Source } from '../records/source';

type Line = Row<'lineItems'>;

export interface JobRecords {
  job: Row<'jobs'>;
  quotes: Row<'quotes'>[];
  quoteLines: Line[];
  /** The job's own lines and the lines of its invoices. */
  lines: Line[];
  invoices: Row<'invoices'>[];
  workRecords: Row<'workRecords'>[];
  writeOffs: Row<'writeOffs'>[];
}

/** An accepted quote of the job that no invoice bills in full. */
export interface OpenQuote {
  quote: Row<'quotes'>;
  /** Its lines, except those whose copy on the job was billed as a material. */
  lines: Line[];
  /** The value of `lines` less the quote's deposits and progress amounts. */
  remaining: TaxedAmount[];
}

export interface JobBilling {
  job: Row<'jobs'>;
  invoices: Row<'invoices'>[];
  hasDraftLines: boolean;
  openQuotes: OpenQuote[];
  /** Deposit and progress lines, and credits on them, that no invoice has deducted yet. */
  instalments: Line[];
  /** Whether an invoice, drafts included, bills a quote in part or in full. */
  billsQuote: boolean;
  /** Whether an invoice, drafts included, bills a work record or a material. */
  billsActuals: boolean;
  /** What a new invoice may claim. */
  claimable: { workRecords: Row<'workRecords'>[]; lines: Line[] };
  /** What must still be invoiced or written off for the job to be fully billed. */
  unbilled: { workRecords: Row<'workRecords'>[]; lines: Line[]; quotes: OpenQuote[] };
}

const getSourceIds = (lines: Line[]) => new Set(compact(lines.map(line => line.sourceLineId)));

function getOpenQuote(quote: Row<'quotes'>, quoteLines: Line[], instalments: Line[]): OpenQuote {
  const lines = inOrder(quoteLines.filter(line => line.parentId === quote.id));
  const billed = instalments.filter(line => line.billedQuoteId === quote.id);
  const remaining = sumByRate([
    ...allocateTax(lines, quote.taxRate),
    ...allocateTax(billed, quote.taxRate).map(negateAmount),
  ]);
  return { quote, lines, remaining };
}

/** Works out what has and has not been billed on one job. */
export function getJobBilling(records: JobRecords): JobBilling {
  const { job, invoices, workRecords } = records;
  const activeIds = new Set(invoices.filter(row => row.status !== 'void').map(row => row.id));
  const invoiceLines = records.lines.filter(line => activeIds.has(line.parentId));
  const jobLines = records.lines.filter(line => line.parentType === 'job');
  const billedQuoteLines = invoiceLines.filter(line => line.quotePart === 'line');
  const billedQuoteIds = new Set(billedQuoteLines.map(line => line.billedQuoteId));
  const instalments = sortBy(
    invoiceLines.filter(line => line.quotePart === 'instalment' && !line.invoiceId),
    ['createdAt', 'position'],
  );

  // A quote's line and its copy on the job are one charge: billing either excludes the other.
  const billedAsQuote = getSourceIds(billedQuoteLines);
  const billedAsMaterial = getSourceIds(jobLines.filter(line => line.invoiceId));
  const quoteLines = records.quoteLines.filter(line => !billedAsMaterial.has(line.id));
  const openQuotes = sortBy(records.quotes, ['createdAt'])
    .filter(quote => quote.status === 'accepted' || quote.status === 'converted')
    .filter(quote => !billedQuoteIds.has(quote.id))
    .map(quote => getOpenQuote(quote, quoteLines, instalments))
    .filter(({ lines }) => lines.length > 0);
  const claimable = {
    workRecords: sortBy(
      workRecords.filter(record => !record.invoiceId),
      ['start'],
    ),
    lines: inOrder(
      jobLines.filter(line => !line.invoiceId && !billedAsQuote.has(line.sourceLineId ?? '')),
    ),
  };

  const billsQuote = billedQuoteIds.size > 0 || instalments.length > 0;
  const billsWork = workRecords.some(record => record.invoiceId);
  // A job is billed by its quote or by its actual work. The one that is billed covers the other.
  const quoteCoversWork = billedQuoteIds.has(job.quoteId);
  const workCoversQuotes = billsWork && !billsQuote;
  // A variation and the work records of its own tasks cover each other in the same way.
  const coveredTaskIds = new Set(
    records.quotes
      .filter(quote => billedQuoteIds.has(quote.id))
      .flatMap(quote => quote.variationTaskIds),
  );
  const isWorkCovered = ({ taskId }: Row<'workRecords'>) =>
    quoteCoversWork || coveredTaskIds.has(taskId);
  const hasBilledWork = (taskId: string) =>
    workRecords.some(record => record.taskId === taskId && record.invoiceId);
  const isQuoteCovered = (quote: Row<'quotes'>) =>
    workCoversQuotes && (!quote.variationOfJobId || quote.variationTaskIds.some(hasBilledWork));
  const writtenOffIds = new Set(records.writeOffs.flatMap(writeOff => writeOff.itemIds));
  const isChargeable = ({ id }: { id: string }) => !writtenOffIds.has(id);

  return {
    job,
    invoices,
    hasDraftLines: invoices.some(
      ({ id, status }) => status === 'draft' && invoiceLines.some(line => line.parentId === id),
    ),
    openQuotes,
    instalments,
    billsQuote,
    billsActuals: billsWork || jobLines.some(line => line.invoiceId),
    claimable,
    unbilled: {
      workRecords: claimable.workRecords.filter(
        record => isChargeable(record) && !isWorkCovered(record),
      ),
      lines: claimable.lines.filter(isSpent).filter(isChargeable),
      quotes: openQuotes.filter(({ quote }) => isChargeable(quote) && !isQuoteCovered(quote)),
    },
  };
}

export async function loadJobBilling(records: Source, job: Row<'jobs'>): Promise<JobBilling> {
  const where = { jobId: job.id };
  const [quotes, lines, invoices, workRecords, writeOffs] = await Promise.all([
    records.list('quotes', where),
    records.list('lineItems', where),
    records.list('invoices', where),
    records.list('workRecords', where),
    records.list('writeOffs', where),
  ]);
  const quoteLines = await Promise.all(
    quotes.map(quote => records.list('lineItems', { parentId: quote.id })),
  );
  return getJobBilling({
    job,
    quotes,
    quoteLines: quoteLines.flat(),
    lines,
    invoices,
    workRecords,
    writeOffs,
  });
}

export const getUnbilledIds = ({ unbilled }: JobBilling) =>
  [...unbilled.workRecords, ...unbilled.lines, ...unbilled.quotes.map(({ quote }) => quote)].map(
    item => item.id,
  );
