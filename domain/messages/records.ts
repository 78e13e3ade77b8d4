import { z } from 'zod';
import * as field from '../core/fields';
import { collection } from '../records/collection';

export const history = collection({
  path: '/history',
  fixed: {
    parentType: z.enum(['lead', 'account', 'client', 'job', 'quote', 'user', 'business']),
    parentId: field.id,
    kind: z
      .enum(['note', 'call', 'stage', 'quote', 'order', 'invoice', 'status', 'conflict'])
      .default('note'),
    text: field.requiredText(field.LONG_TEXT),
  },
  editable: {},
  managed: {
    userId: field.id,
    /** No member of staff did it. `userId` is only the user whose rights the server acted with. */
    isAutomatic: field.flag(),
    at: field.instant,
  },
});

/** The record that a notice or a mail is about. */
const subject = {
  parentKind: z.enum([
    'users',
    'leads',
    'quotes',
    'jobs',
    'tasks',
    'repeatJobs',
    'purchaseOrders',
    'invoices',
  ]),
  parentId: field.id,
};

/** An item in one user's inbox. */
export const notices = collection({
  path: '/notices',
  fixed: {},
  editable: {},
  managed: {
    ...subject,
    userId: field.id,
    title: z.string(),
    body: field.text(),
    readAt: field.optional(field.instant),
  },
});

/** `superseded` is a failure that a later attempt has taken over from, or a cancelled mail. */
const mailStatus = z.enum(['queued', 'sent', 'failed', 'superseded']);

export const mails = collection({
  path: '/mails',
  fixed: {},
  editable: {},
  managed: {
    ...subject,
    kind: z.enum([
      // Each kind has a letter on the server.
      'invite',
      'reset',
      'clientAlert',
      'quote',
      'purchaseOrder',
      'reminder',
      'invoice',
      'statusUpdate',
      'quoteAnswer',
      'quoteFollowUp',
      'invoiceFollowUp',
    ]),
    to: field.email,
    message: field.text(field.LONG_TEXT),
    /** Stored files to attach, such as a status update's photos. */
    fileIds: field.ids(),
    /** Whether an invoice's mail also carries its job's proof of work. */
    attachProof: field.flag(),
    senderId: field.id,
    status: mailStatus.default('queued'),
    error: field.text(),
    sentAt: field.optional(field.instant),
  },
});

/** How a document's latest email fared. */
export const delivery = {
  mailStatus: field.optional(mailStatus),
  mailError: field.text(),
  sentAt: field.optional(field.instant),
};
