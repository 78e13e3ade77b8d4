import { groupBy, pick } from 'es-toolkit';
import { z } from 'zod';
import { officeStaff } from '../access/roles';
import { takeNumber } from '../business/numbers';
import * as field from '../core/fields';
import { refuseField } from '../core/refusal';
import { exact } from '../money/decimal';
import {
  allocateTax,
  negateAmount,
  splitGross,
  sumByRate,
  sumGross,
  totalsOf,
} from '../money/totals';
import type { Context } from '../operations/context';
import { operation } from '../operations/operation';
import type { Row } from '../records/collections';
import { formatsFor } from '../text/format';
import { say } from '../text/say';
import { dayOf } from '../time/zone';
import { buildFixedAmount, insertInvoiceLines } from './lines';
import {
  addInvoiceHistory,
  checkIssued,
  checkNotCreditNote,
  isIssued,
  updateBalance,
} from './status';

/**
 * Returns what is not yet credited on `invoice`, for each tax rate. Instalments that are still to
 * be deducted are kept apart under their quote, because crediting one reduces its deduction.
 */
async function loadCreditableAmounts(ctx: Context, invoice: Row<'invoices'>) {
  const creditNotes = await ctx.records.list('invoices', { creditedInvoiceId: invoice.id });
  const lines = await Promise.all(
    [invoice, ...creditNotes.filter(isIssued)].map(({ id }) =>
      ctx.records.list('lineItems', { parentId: id }),
    ),
  );
  const linesByQuote = groupBy(allocateTax(lines.flat(), invoice.taxRate), line =>
    line.quotePart === 'instalment' && !line.invoiceId ? (line.billedQuoteId ?? '') : '',
  );
  return Object.keys(linesByQuote)
    .sort()
    .flatMap(quoteId =>
      sumByRate(linesByQuote[quoteId] ?? []).map(amount => ({ ...amount, quoteId })),
    );
}

/** Issues a credit note for `amount`, tax included, split over the invoice's tax rates. */
export const issueCreditNote = operation({
  route: 'POST /credit-notes',
  title: say('invoices.credit'),
  kind: 'invoices',
  roles: officeStaff,
  creates: true,
  input: z.strictObject({
    id: field.id.optional(),
    invoiceId: field.id,
    amount: field.money,
    reason: field.requiredText(500),
  }),
  async run(ctx, { id, invoiceId, amount, reason }) {
    const invoice = await ctx.find('invoices', invoiceId, 'invoiceId');
    checkIssued(invoice);
    checkNotCreditNote(invoice);
    const business = await ctx.business();
    const { money } = formatsFor(business);
    const creditable = await loadCreditableAmounts(ctx, invoice);
    if (exact(amount).isZero()) {
      refuseField('amount', 'invoices.amountIsZero');
    }
    if (exact(amount).gt(sumGross(creditable))) {
      refuseField('amount', 'invoices.exceedsCreditable', { limit: money(sumGross(creditable)) });
    }

    const lines = splitGross(amount, creditable)
      .filter(part => !exact(sumGross([part])).isZero())
      .map(part => ({
        ...buildFixedAmount(negateAmount(part)),
        description: reason,
        billedQuoteId: part.quoteId || null,
        quotePart: part.quoteId ? ('instalment' as const) : null,
      }));
    const creditNote = ctx.insert('invoices', {
      ...pick(invoice, ['jobId', 'clientId', 'taxRate', 'reference', 'parties']),
      ...totalsOf(lines, invoice.taxRate),
      id: await ctx.unusedId('invoices', id),
      type: 'credit',
      status: 'issued',
      creditedInvoiceId: invoice.id,
      number: await takeNumber(ctx, 'credit'),
      issueDate: dayOf(ctx.at, business.timeZone),
    });
    insertInvoiceLines(ctx, creditNote, lines);
    await updateBalance(ctx, invoice);
    addInvoiceHistory(ctx, creditNote, 'invoices.history.issued', { amount: money(amount) });
    return creditNote.id;
  },
});
