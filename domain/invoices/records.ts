import { z } from 'zod';
import * as field from '../core/fields';
import { documentFields } from '../documents/fields';
import { collection } from '../records/collection';

export const invoiceStatuses = ['draft', 'issued', 'sent', 'paid', 'void'] as const;
export const invoiceLayouts = ['detailed', 'summary'] as const;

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
    status: z.enum(invoiceStatuses).default('draft'),
    amountPaid: field.storedTotal,
    needsResend: field.flag(),
  },
});

export const payments = collection({
  path: '/payments',
  fixed: { invoiceId: field.id },
  editable: { amount: field.money, date: field.date, note: field.text() },
  managed: { jobId: field.id },
});
