import { refuse } from '../core/refusal';
import type { TextKey } from '../text/say';

const MAX_IMPORT_MEGABYTES = 150;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;

export function refuseOversizedImport(): never {
  refuse(413, 'imports.fileTooLarge', { limit: MAX_IMPORT_MEGABYTES });
}

export const importFields = {
  prices: ['code', 'description', 'unit', 'cost'],
  clients: [
    'name',
    'firstName',
    'lastName',
    'contactName',
    'email',
    'mobile',
    'phone',
    'address',
    'addressLine2',
    'city',
    'region',
    'postcode',
  ],
} as const;

export type ImportKind = keyof typeof importFields;
export type ImportField<Kind extends ImportKind = ImportKind> = (typeof importFields)[Kind][number];

/** Maps a field to the header of its column. An empty header is the choice of no column. */
export type ColumnMapping = Partial<Record<ImportField, string>>;

export const decimalSeparators = ['point', 'comma'] as const;
export type DecimalSeparator = (typeof decimalSeparators)[number];

export interface ImportOptions {
  /** Overrides the suggested mapping. */
  columns?: ColumnMapping;
  /** Detected from the cost column when omitted. */
  decimalSeparator?: DecimalSeparator;
}

export const getFieldLabelKey = (field: ImportField): TextKey => `imports.fields.${field}`;

/** A stored CSV file, described for the mapping step. */
export interface CsvUpload {
  uploadId: string;
  headers: { name: string; samples: string[] }[];
  /** The suggested mapping. A field with several candidate columns is omitted. */
  columns: ColumnMapping;
}

export interface RowError {
  /** 1-based, as a spreadsheet numbers it. */
  row: number;
  reason: string;
}

export interface ImportResult {
  imported: number;
  added: number;
  changed: number;
  unchanged: number;
  dropped: number;
  errorCount: number;
  /** At most the first `MAX_REPORTED_ERRORS`. */
  errors: RowError[];
  /** The first valid rows, as they were read. */
  samples: Partial<Record<ImportField, string>>[];
}

export const MAX_REPORTED_ERRORS = 10_000;
export const SAMPLE_COUNT = 3;
