import { z } from 'zod';
import * as field from '../core/fields';
import { documentFields } from '../documents/fields';
import { parties } from '../documents/parties';
import { lineItems } from '../lines/records';
import { collection } from '../records/collection';

const invoiceStatuses = ['draft', 'issued', 'sent', 'paid', 'void'] as const;
export const invoiceLayouts = ['detailed', 'summary'] as const;
export const instalmentTypes = ['deposit', 'progress'] as const;

/**
 * A credit note is an invoice of type `credit` with negative totals. Revenue is therefore the sum
 * of `subtotal` over every row that is neither a draft nor void.
 */
export const invoices = collection({
  path: '/invoices',
  fixed: { jobId: field.id },
  editable: {
    layout: z.enum(invoiceLayouts).default('detailed'),
    taxRate: field.taxPercent,
    supplyDate: field.optional(field.date),
    /** Null until it is issued takes the business's terms. */
    dueDate: field.optional(field.date),
    /** The client's order number. */
    reference: field.text(100),
    notes: field.text(field.LONG_TEXT),
  },
  managed: {
    ...documentFields,
    clientId: field.id,
    type: z.enum(['standard', ...instalmentTypes, 'final', 'credit']).default('standard'),
    status: z.enum(invoiceStatuses).default('draft'),
    /** The invoice that a credit note corrects. */
    creditedInvoiceId: field.optional(field.id),
    /** Payments less refunds. */
    amountPaid: field.storedTotal,
    /** The total of its credit notes, as a positive amount with tax. */
    amountCredited: field.storedTotal,
    /** Increases when the money changes after the client was sent a copy. */
    revision: z.number().int().default(1),
    needsResend: field.flag(),
  },
});

export const payments = collection({
  path: '/payments',
  fixed: { invoiceId: field.id },
  editable: {
    /** Negative for a refund. */
    amount: field.signedMoney,
    date: field.date,
    note: field.text(),
  },
  managed: { jobId: field.id },
});

export const printedInvoiceFields = z
  .object({ ...invoices.editable, ...invoices.managed })
  .omit({ mailStatus: true, mailError: true, sentAt: true, needsResend: true });

export const printedLineFields = z.object({ ...lineItems.editable, ...lineItems.managed }).pick({
  kind: true,
  description: true,
  qty: true,
  unit: true,
  sell: true,
  amount: true,
  taxRate: true,
  fixedTax: true,
  quotePart: true,
});

/** Everything that an invoice's PDF is rendered from. */
const invoiceContent = printedInvoiceFields.extend({
  parties,
  jobNumber: z.string().nullable(),
  jobTitle: z.string(),
  siteAddress: z.string(),
  creditedNumber: z.string().nullable(),
  lines: z.array(printedLineFields),
});
export type InvoiceContent = z.output<typeof invoiceContent>;

/** An immutable snapshot of an invoice, taken each time that it is emailed or handed over. */
export const invoiceCopies = collection({
  path: '/invoice-copies',
  fixed: {},
  editable: {},
  managed: {
    invoiceId: field.id,
    jobId: field.id,
    content: invoiceContent,
    /** The email address. Empty for a copy that was handed over. */
    sentTo: field.emailOrEmpty,
    /** Null until the mail server accepts the email. */
    sentAt: field.optional(field.instant),
  },
});

/** A decision not to charge for some of a job's work records, materials or quotes. */
export const writeOffs = collection({
  path: '/write-offs',
  fixed: { jobId: field.id, itemIds: field.ids(5000) },
  editable: {},
  managed: {},
});
