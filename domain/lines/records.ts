import { z } from 'zod';
import * as field from '../core/fields';
import { collection } from '../records/collection';

export const lineKinds = ['material', 'labour', 'sundry', 'manual'] as const;

export const lineItems = collection({
  path: '/line-items',
  fixed: { parentType: z.enum(['quote', 'job', 'invoice']), parentId: field.id },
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
    purchaseOrderId: field.optional(field.id),
    ordered: field.flag(),
    used: field.flag(),
    needsPrice: field.flag(),
    addedBy: field.optional(field.id),
  },
});
