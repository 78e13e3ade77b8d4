import { z } from 'zod';
import { acceptanceFields } from '../acceptance/fields';
import * as field from '../core/fields';
import { documentFields } from '../documents/fields';
import { collection } from '../records/collection';

const quoteStatuses = ['draft', 'sent', 'accepted', 'declined', 'converted'] as const;

/** What the PDF shows: priced lines, lines without prices, or the totals alone. */
export const quoteLayouts = ['detailed', 'unpriced', 'totals'] as const;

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
    layout: z.enum(quoteLayouts).default('detailed'),
  },
  managed: {
    ...documentFields,
    ...acceptanceFields,
    status: z.enum(quoteStatuses).default('draft'),
    jobId: field.optional(field.id),
    /** Makes the quote a variation of that job. Its `jobId` is set only once it is accepted. */
    variationOfJobId: field.optional(field.id),
    /** The tasks that an accepted variation added to its job. */
    variationTaskIds: z.array(field.id).default([]),
    /** Its job has the status `invoiced`, so phones no longer need the quote for billing. */
    jobInvoiced: field.flag(),
    /** The total when the quote was last emailed or handed over. */
    sentTotal: field.optional(field.signedMoney),
    /** An email that is queued once the files in `pendingFileIds` have been uploaded. */
    deferredMail: field.optional(
      z.object({ to: field.email, message: z.string(), pendingFileIds: z.array(field.id) }),
    ),
    /** The margin last applied to all materials. It replaces the business's default on new ones. */
    materialMargin: field.optional(field.marginPercent),
  },
});
