import Papa from 'papaparse';

export type CsvCell = string | number | null | undefined;

/** Matches a cell that a spreadsheet would evaluate as a formula. Negative numbers do not match. */
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)(\s*[=+\-@]|[\t\r\n])/;

const BYTE_ORDER_MARK = '\uFEFF';

/**
 * Serializes `rows` (the header row first) as RFC 4180 CSV. A cell that would be evaluated as a
 * formula is prefixed with an apostrophe. An empty row becomes a blank line.
 */
export function formatCsv(rows: CsvCell[][]): string {
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/**
 * Excel reads a CSV file as UTF-8 only if it starts with a byte order mark. HTTP clients strip the
 * mark when they decode a response, so the app adds it again before it shares the file.
 */
export function addByteOrderMark(csv: string): string {
  return csv.startsWith(BYTE_ORDER_MARK) ? csv : BYTE_ORDER_MARK + csv;
}
