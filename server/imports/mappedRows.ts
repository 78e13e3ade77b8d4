import { refuse } from '@jobwren/domain/core/refusal';
import {
  MAX_REPORTED_ERRORS,
  type ColumnMapping,
  type ImportField,
  type RowError,
} from '@jobwren/domain/imports/imports';
import { say, type TextKey, type TextValues } from '@jobwren/domain/text/say';
import { cleanCell, type CsvTable } from './csvTable';
import { forEachCsvRow, type CsvRow } from './csvText';

export type RowValues = Partial<Record<ImportField, string>>;

/** Why a row is skipped. It is translated only if it is among the reported errors. */
export interface SkipReason {
  key: TextKey;
  values?: TextValues;
}

// A row without one is empty or a divider.
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
const REPLACEMENT_CHARACTER = '\ufffd';

/**
 * A stray opening quote makes the parser read the following rows as one cell, which would pair a
 * code with another row's cost. Such a cell is malformed, or has exactly the delimiters of the
 * rest of its first row and of the start of its last.
 */
function hasMergedRows({ cells, hasQuoteError }: CsvRow, { kind, delimiter }: CsvTable): boolean {
  const countDelimiters = (line = '') => line.split(delimiter).length - 1;
  return cells.some((cell, columnIndex) => {
    if (!cell.includes('\n')) {
      return false;
    }
    const lines = cell.split('\n');
    const hasRowShape =
      cells.length > 2 &&
      countDelimiters(lines[0]) === cells.length - 1 - columnIndex &&
      countDelimiters(lines.at(-1)) === columnIndex;
    // A client's address can have that shape legitimately.
    return hasQuoteError || (kind === 'prices' && hasRowShape);
  });
}

const hasExtraCells = (cells: string[], { headers, maxCellCount }: CsvTable) =>
  cells.length > maxCellCount || cells.slice(headers.length).some(cell => cell.trim());

/** Calls `acceptRow` for each data row, and collects the reasons that it returns. */
export async function readMappedRows(
  table: CsvTable,
  mapping: ColumnMapping,
  maxRows: number,
  acceptRow: (values: RowValues, rowNumber: number) => SkipReason | void,
) {
  const columns = Object.entries(mapping)
    .filter(([, header]) => header)
    .map(([field, header]) => ({
      field: field as ImportField,
      header,
      index: table.headers.indexOf(header),
    }));
  const errors: RowError[] = [];
  let errorCount = 0;
  let rowCount = 0;

  function readRow({ cells, rowNumber }: CsvRow): SkipReason | void {
    if (hasExtraCells(cells, table)) {
      return { key: 'imports.row.extraCells', values: { delimiter: table.delimiter } };
    }
    const values: RowValues = {};
    for (const { field, index } of columns) {
      const cell = cleanCell(cells[index]);
      if (cell.includes(REPLACEMENT_CHARACTER)) {
        return { key: 'imports.row.unreadable' };
      }
      values[field] = cell.normalize();
    }
    const isRepeatedHeader = columns.every(({ field, header }) => values[field] === header);
    return isRepeatedHeader ? undefined : acceptRow(values, rowNumber);
  }

  await forEachCsvRow(table.text, table.delimiter, row => {
    if (
      row.rowNumber < table.firstRowNumber ||
      !row.cells.some(cell => LETTER_OR_DIGIT.test(cell))
    ) {
      return;
    }
    if (++rowCount > maxRows) {
      refuse(413, 'imports.tooManyRows', { limit: maxRows });
    }
    if (hasMergedRows(row, table)) {
      refuse(422, 'imports.unclosedQuote', { row: row.rowNumber });
    }
    const reason = readRow(row);
    if (reason && ++errorCount <= MAX_REPORTED_ERRORS) {
      errors.push({ row: row.rowNumber, reason: say(reason.key, reason.values) });
    }
  });
  return { errors, errorCount, rowCount };
}

export function refuseWithoutValidRows([firstError]: RowError[]): never {
  return firstError
    ? refuse(422, 'imports.noValidRows', { ...firstError })
    : refuse(422, 'imports.empty');
}
