import { pick } from 'es-toolkit';
import { z } from 'zod';
import { officeStaff } from '../access/roles';
import * as field from '../core/fields';
import { refuse, refuseField } from '../core/refusal';
import { exact } from '../money/decimal';
import { sumGross } from '../money/totals';
import type { Context } from '../operations/context';
import { operation } from '../operations/operation';
import { formatsFor } from '../text/format';
import { say } from '../text/say';
import { claimJobLines, claimWorkRecords, getLastWorkDay } from './actualLines';
import { loadJobBilling, type JobBilling, type OpenQuote } from './jobBilling';
import { insertInvoiceLines } from './lines';
import {
  buildInstalmentLines,
  buildQuoteLines,
  claimInstalments,
  getPercentOfQuote,
  type Instalment,
} from './quoteLines';
import { instalmentTypes, invoices } from './records';

export const draftInput = z.strictObject({
  ...invoices.fixed,
  ...invoices.editable,
  id: field.id.optional(),
  taxRate: field.optional(field.taxPercent),
  workRecordIds: field.ids(2000),
  lineIds: field.ids(2000),
  /** Bills these quotes in full, less their deposits, unless `percent` or `amount` is given. */
  quoteIds: field.ids(),
  /** Bills this share of one quote's total. */
  percent: field.optional(field.taxPercent),
  /** Bills this much of one quote, tax included. */
  amount: field.optional(field.money),
  /** What to call a `percent` or `amount`. By default the first is a deposit. */
  instalmentType: field.optional(z.enum(instalmentTypes)),
  /** Also deducts the deposits of quotes that this invoice does not bill. */
  deductInstalments: field.flag(),
  /** Confirms that the job is to be billed both by its quote and by its actual work. */
  allowQuoteAndActuals: field.flag(),
});

type DraftInput = z.output<typeof draftInput>;

async function findOpenQuotes(ctx: Context, billing: JobBilling, quoteIds: string[]) {
  for (const id of quoteIds) {
    const quote = await ctx.find('quotes', id, 'quoteIds');
    const name = quote.number ?? quote.title;
    if (quote.jobId !== billing.job.id) {
      refuseField('quoteIds', 'invoices.otherJob', { name });
    }
    if (!billing.openQuotes.some(open => open.quote.id === id)) {
      refuseField('quoteIds', 'invoices.alreadyBilled', { name }, 409);
    }
  }
  return billing.openQuotes.filter(({ quote }) => quoteIds.includes(quote.id));
}

/** Returns null if `input` asks for no part of a quote, or for all that remains of it. */
async function resolveInstalment(
  ctx: Context,
  billing: JobBilling,
  [openQuote, ...otherQuotes]: OpenQuote[],
  { percent, amount, instalmentType }: DraftInput,
): Promise<Instalment | null> {
  if (!percent && !amount) {
    return null;
  }
  const fieldName = percent ? 'percent' : 'amount';
  if (!openQuote || otherQuotes.length > 0 || (percent && amount)) {
    refuseField(fieldName, 'invoices.instalmentNeedsOneQuote');
  }
  const gross = amount ?? getPercentOfQuote(billing, openQuote, percent ?? '0');
  const remaining = sumGross(openQuote.remaining);
  if (exact(gross).lte(0)) {
    refuseField(fieldName, 'invoices.amountIsZero');
  }
  if (exact(gross).gt(remaining)) {
    const limit = formatsFor(await ctx.business()).money(remaining);
    refuseField(fieldName, 'invoices.exceedsQuote', { limit });
  }
  const type = instalmentType ?? (billing.instalments.length > 0 ? 'progress' : 'deposit');
  return exact(gross).eq(remaining) ? null : { type, gross, percent };
}

/** Returns the invoice's type and tax rate, and its lines that come from quotes. */
async function billQuotes(ctx: Context, billing: JobBilling, id: string, input: DraftInput) {
  const openQuotes = await findOpenQuotes(ctx, billing, input.quoteIds);
  const taxRate = input.taxRate ?? openQuotes[0]?.quote.taxRate ?? (await ctx.business()).taxRate;
  const instalment = await resolveInstalment(ctx, billing, openQuotes, input);
  if (instalment) {
    const lines = openQuotes.flatMap(openQuote => buildInstalmentLines(openQuote, instalment));
    return { type: instalment.type, taxRate, lines, deductions: [] };
  }
  const deducted = billing.instalments.filter(
    line => input.deductInstalments || input.quoteIds.includes(line.billedQuoteId ?? ''),
  );
  return {
    type: deducted.length > 0 ? ('final' as const) : ('standard' as const),
    taxRate,
    lines: buildQuoteLines({ id, taxRate }, openQuotes),
    deductions: await claimInstalments(ctx, id, deducted),
  };
}

/** A draft claims its work records, materials and quotes at once, so that nothing is billed twice. */
export const draftInvoice = operation({
  route: 'POST /invoices',
  title: say('invoices.create'),
  kind: 'invoices',
  roles: officeStaff,
  creates: true,
  input: draftInput,
  async run(ctx, input) {
    const job = await ctx.find('jobs', input.jobId, 'jobId');
    const id = await ctx.unusedId('invoices', input.id);
    const before = await loadJobBilling(ctx.records, job);
    const actualLines = [
      ...(await claimWorkRecords(ctx, before, id, input.workRecordIds)),
      ...(await claimJobLines(ctx, before, id, input.lineIds)),
    ];
    // Reloaded, so that the quotes exclude the materials that were just claimed.
    const quoted = await billQuotes(ctx, await loadJobBilling(ctx.records, job), id, input);
    const invoice = ctx.insert('invoices', {
      ...pick(input, ['jobId', 'layout', 'dueDate', 'reference', 'notes']),
      ...pick(quoted, ['type', 'taxRate']),
      id,
      clientId: job.clientId,
      supplyDate: input.supplyDate ?? (await getLastWorkDay(ctx, input.workRecordIds)),
    });
    const lines = [...quoted.lines, ...actualLines, ...quoted.deductions];
    insertInvoiceLines(ctx, invoice, lines);

    const after = await loadJobBilling(ctx.records, job);
    if (lines.length > 0 && after.billsQuote && after.billsActuals && !input.allowQuoteAndActuals) {
      refuse(409, 'invoices.quoteAndActuals');
    }
    return id;
  },
});
