import { z } from 'zod';
import * as field from '../core/fields';
import { documentFields } from '../documents/fields';
import { collection } from '../records/collection';

export const quoteStatuses = ['draft', 'sent', 'accepted', 'declined', 'converted'] as const;

export const quotes = collection({
  path: '/quotes',
  fixed: {},
  editable: {
    title: field.text(),
    clientId: field.optional(field.id),
    leadId: field.optional(field.id),
    siteId: field.optional(field.id),
    specification: field.text(field.LONG_TEXT),
    terms: field.text(field.LONG_TEXT),
    taxRate: field.taxPercent,
    expiryDate: field.optional(field.date),
  },
  managed: {
    ...documentFields,
    status: z.enum(quoteStatuses).default('draft'),
    jobId: field.optional(field.id),
  },
});
