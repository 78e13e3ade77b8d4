import { z } from 'zod';
import * as field from '../core/fields';
import { delivery } from '../messages/records';
import { parties } from './parties';

/** What quotes, orders and invoices have in common. */
export const documentFields = {
  number: field.optional(z.string()),
  issueDate: field.optional(field.date),
  parties: field.optional(parties),
  subtotal: field.storedTotal,
  tax: field.storedTotal,
  total: field.storedTotal,
  ...delivery,
};
