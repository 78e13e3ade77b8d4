import { z } from 'zod';
import * as field from '../core/fields';
import { documentFields } from '../documents/fields';
import { collection } from '../records/collection';

export const MAX_ORDER_LINES = 2000;

export const suppliers = collection({
  path: '/suppliers',
  fixed: {},
  editable: {
    name: field.requiredText(),
    email: field.emailOrEmpty,
    phone: field.text(40),
    address: field.text(500),
    /** The business's trade account with this supplier. */
    accountNumber: field.text(60),
  },
  managed: {
    /** The current edition of the price list. Each import creates a new one. */
    editionId: field.optional(field.id),
    itemCount: field.counter,
    importedAt: field.optional(field.instant),
  },
});

const orderLine = z.object({
  code: z.string(),
  description: z.string(),
  unit: z.string(),
  qty: field.quantity,
  cost: field.unitCost,
  /** `qty` × `cost`. */
  amount: field.money,
  taxRate: field.optional(field.taxPercent),
});
export type OrderLine = z.output<typeof orderLine>;

export const orderDetails = {
  deliveryAddress: field.text(500),
  requiredDate: field.optional(field.date),
  notes: field.text(2000),
};

export const purchaseOrders = collection({
  path: '/purchase-orders',
  fixed: {},
  editable: {},
  managed: {
    ...documentFields,
    ...orderDetails,
    jobId: field.id,
    supplierId: field.id,
    status: z.enum(['draft', 'sent', 'send_failed']).default('draft'),
    taxRate: field.taxPercent,
    lineIds: field.ids(MAX_ORDER_LINES),
    /** A snapshot of `lineIds` without sell prices. Later edits on the job do not change it. */
    lines: z.array(orderLine),
  },
});

/** Price items are transferred as whole editions, outside the record sync. */
export interface PriceItem {
  id: string;
  supplierId: string;
  code: string;
  description: string;
  unit: string;
  cost: string;
}
