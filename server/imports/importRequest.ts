import { isJSON } from 'es-toolkit';
import { z } from 'zod';
import type { Actor } from '@jobwren/domain/access/roles';
import {
  decimalSeparators,
  importFields,
  type ImportKind,
  type ImportOptions,
} from '@jobwren/domain/imports/imports';
import type { CsvTable } from './csvTable';

export interface ImportRequest extends ImportOptions {
  actor: Actor;
  table: CsvTable;
  /** Computes the result without writing. */
  preview: boolean;
  /** Cheap enough to call per row. `fraction` is from 0 to 1. */
  reportProgress(fraction: number): void;
}

export const buildOptionsSchema = (kind: ImportKind) =>
  z.object({
    // A multipart field carries the mapping as JSON text.
    columns: z.preprocess(
      value => (isJSON(value) ? JSON.parse(value) : value),
      z.partialRecord(z.enum(importFields[kind]), z.string().max(200)).optional(),
    ),
    decimalSeparator: z.enum(decimalSeparators).optional(),
  });
