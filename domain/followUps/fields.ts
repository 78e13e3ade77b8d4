import { uniq } from 'es-toolkit';
import { z } from 'zod';
import * as field from '../core/fields';

/** Day counts, in ascending order. An empty schedule turns the follow-ups off. */
const schedule = z
  .array(field.whole(1, 365))
  .max(10)
  .overwrite(dayCounts => uniq(dayCounts).sort((first, second) => first - second))
  .default([]);

/** The business's follow-up settings. */
export const followUpFields = {
  /** Days after a quote was last sent. */
  quoteFollowUpDays: schedule,
  /** Days after an invoice's due date. */
  invoiceFollowUpDays: schedule,
  followUpExcludedClientIds: field.ids(1000),
};
