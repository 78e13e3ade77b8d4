import { z } from 'zod';
import * as field from '../core/fields';
import { collection } from '../records/collection';

/** The terms in force when the server received the work. Later changes do not rewrite it. */
const terms = {
  costRate: field.money.default('0.00'),
  chargeRate: field.money.default('0.00'),
  timeInterval: z.number().default(1),
};

const counted = {
  ...terms,
  roundedMinutes: field.counter,
  /** Why the admin should look at it. */
  flag: field.optional(z.enum(['long', 'overlap', 'reassigned'])),
};

export const timeEntries = collection({
  path: '/time-entries',
  fixed: { userId: field.id },
  editable: {
    jobId: field.optional(field.id),
    taskId: field.optional(field.id),
    clockIn: field.instant,
    clockOut: field.optional(field.instant),
    ...field.pin,
  },
  managed: {
    ...counted,
    /** The day on which it began, in the business's zone. */
    day: field.date,
    approved: field.flag(),
  },
});

export const workRecords = collection({
  path: '/work-records',
  fixed: { taskId: field.id, userId: field.id },
  editable: {
    start: field.instant,
    end: field.instant,
    notes: field.text(field.LONG_TEXT),
    ...field.pin,
  },
  managed: {
    ...counted,
    jobId: field.id,
    invoiceId: field.optional(field.id),
    /** The rounded part that the user's time entries on the job do not cover. */
    unclockedMinutes: field.counter,
  },
});
