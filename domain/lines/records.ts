import { z } from 'zod';
import * as field from '../core/fields';
import { collection } from '../records/collection';

export const lineKinds = ['material', 'labour', 'sundry', 'manual'] as const;

export const lineItems = collection({
  path: '/line-items',
  fixed: { parentType: z.enum(['quote', 'job', 'invoice', 'kit']), parentId: field.id },
  editable: {
    kind: z.enum(lineKinds).default('material'),
    priceItemId: field.optional(field.id),
    supplierId: field.optional(field.id),
    code: field.text(100),
    description: field.requiredText(field.LONG_TEXT),
    unit: field.text(40),
    qty: field.quantity.default('1'),
    cost: field.unitCost.default('0.00'),
    marginPct: field.optional(field.marginPercent),
    sell: field.unitSell.default('0.00'),
    /** Null takes the document's rate. */
    taxRate: field.optional(field.taxPercent),
    position: field.position,
  },
  managed: {
    amount: field.storedTotal,
    /** The job of a job's or an invoice's line. */
    jobId: field.optional(field.id),
    /** The line that this one copies: a quote's on a job, a job's on an invoice. */
    sourceLineId: field.optional(field.id),
    /** The work record that an invoice's line bills. */
    workRecordId: field.optional(field.id),
    /** The invoice that has claimed a job's line. */
    invoiceId: field.optional(field.id),
    /** The quote that an invoice's line bills. */
    billedQuoteId: field.optional(field.id),
    /** How it bills that quote: one of its lines, a deposit or progress amount, or the deduction of one. */
    quotePart: field.optional(z.enum(['line', 'instalment', 'deduction'])),
    /** The line's exact tax. Null rounds it together with the other lines at its rate. */
    fixedTax: field.optional(field.signedMoney),
    purchaseOrderId: field.optional(field.id),
    ordered: field.flag(),
    used: field.flag(),
    /** The planned `qty` of a job's line, saved when its use is first recorded. */
    plannedQty: field.optional(field.quantity),
    /** The quantity used, where an order or an invoice has fixed `qty`. Otherwise `qty` holds it. */
    usedQty: field.optional(field.quantity),
    /** When a planned line was marked used. A line that was added on the job has `createdAt`. */
    usedAt: field.optional(field.instant),
    needsPrice: field.flag(),
    addedBy: field.optional(field.id),
  },
});
