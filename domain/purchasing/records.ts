import { z } from 'zod';
import * as field from '../core/fields';
import { documentFields } from '../documents/fields';
import { collection } from '../records/collection';

export const suppliers = collection({
  path: '/suppliers',
  fixed: {},
  editable: {
    name: field.requiredText(),
    email: field.emailOrEmpty,
    phone: field.text(40),
    address: field.text(500),
  },
  managed: {
    /** The edition of its price list that is in force. */
    editionId: field.optional(field.id),
  },
});

export const purchaseOrders = collection({
  path: '/purchase-orders',
  fixed: {},
  editable: {},
  managed: {
    ...documentFields,
    jobId: field.id,
    supplierId: field.id,
    status: z.enum(['draft', 'sent', 'send_failed']).default('draft'),
    lineIds: field.ids(),
  },
});

/** Price lists come in whole editions, outside the records that sync one by one. */
export interface PriceItem {
  id: string;
  supplierId: string;
  code: string;
  description: string;
  unit: string;
  cost: string;
}
