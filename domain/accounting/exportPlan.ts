import { z } from 'zod';
import * as field from '../core/fields';
import { say } from '../text/say';
import { exportFormats } from './settings';

/** Selects one document by `id`, or every document dated from `from` to `to` inclusive. */
export const exportQuery = z
  .strictObject({
    format: z.enum(exportFormats).default('plain'),
    id: field.optional(field.id),
    from: field.optional(field.date),
    to: field.optional(field.date),
    includeExported: z.stringbool().default(false),
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: say('common.field.endBeforeStart'),
  });
export type ExportQuery = z.output<typeof exportQuery>;

/** The files that an `exportQuery` produces. */
export const exportPlan = z.object({
  files: z.array(
    z.object({
      fileName: z.string(),
      ids: z.array(field.id),
      /** The subset of `ids` that has not been exported before. */
      newIds: z.array(field.id),
      firstNumber: z.string(),
      lastNumber: z.string(),
      total: z.string(),
    }),
  ),
  /** How many of the selected documents were exported before, and when the latest was. */
  exportedCount: z.number(),
  lastExportedAt: field.instant.nullable(),
  /** Documents that a file cannot bring up to date in the accounting package. */
  manualEntries: z.array(
    z.object({
      id: field.id,
      number: z.string(),
      total: z.string(),
      reason: z.enum(['voided', 'changed', 'negative']),
    }),
  ),
});
export type ExportPlan = z.output<typeof exportPlan>;
