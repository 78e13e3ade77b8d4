import { z } from 'zod';
import * as field from '../core/fields';
import { collection } from '../records/collection';

export const files = collection({
  path: '/files',
  fixed: {
    /** Exactly one of `jobId`, `leadId` and `quoteId` is set. */
    jobId: field.optional(field.id),
    leadId: field.optional(field.id),
    quoteId: field.optional(field.id),
    /** May reference a record that does not exist: photos are taken before the form is saved. */
    workRecordId: field.optional(field.id),
    mime: field.requiredText(),
    takenAt: field.instant,
    /** If false, `takenAt`, `lat` and `lng` describe when and where the file was added. */
    fromCamera: field.flag(),
  },
  editable: { name: field.requiredText(255), ...field.pin },
  managed: {
    /** The file's directory, relative to the server's FILES_DIR. */
    path: field.text(),
    size: field.counter,
    uploaderId: field.id,
    uploadState: z.enum(['pending', 'done', 'failed']).default('pending'),
  },
});
