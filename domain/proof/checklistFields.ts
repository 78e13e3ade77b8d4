import { compact, uniq } from 'es-toolkit';
import { z } from 'zod';
import * as field from '../core/fields';

export const MAX_CHECKLIST_LENGTH = 5000;

const LIST_MARKER = /^(?:[-*]\s+|[•☐]\s*)/;

/** The distinct, non-empty lines of `checklist`, without the bullets of a pasted list. */
export const parseChecklist = (checklist: string) =>
  uniq(compact(checklist.split(/[\r\n]/).map(line => line.trim().replace(LIST_MARKER, ''))));

/** One item per line. An item is identified by its text, so rewording it clears its tick. */
export const checklist = field.text(MAX_CHECKLIST_LENGTH);

/** The latest tick or untick of each item. */
export const checklistTicks = z
  .array(z.object({ item: z.string(), done: z.boolean(), userId: field.id, at: field.instant }))
  .default([]);
