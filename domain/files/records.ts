import { z } from 'zod';
import * as field from '../core/fields';
import { collection } from '../records/collection';

export const files = collection({
  path: '/files',
  fixed: {
    jobId: field.optional(field.id),
    leadId: field.optional(field.id),
    quoteId: field.optional(field.id),
    workRecordId: field.optional(field.id),
    mime: field.requiredText(),
    takenAt: field.instant,
    ...field.pin,
  },
  editable: { name: field.text(255) },
  managed: {
    /** Where the server keeps it, below its files folder. */
    path: field.text(),
    size: field.counter,
    uploaderId: field.id,
    uploadState: z.enum(['pending', 'done', 'failed']).default('pending'),
  },
});
