import { compact, countBy, maxBy } from 'es-toolkit';
import { refuse } from '@jobwren/domain/core/refusal';
import type { ImportKind } from '@jobwren/domain/imports/imports';
import { say } from '@jobwren/domain/text/say';
import { countRecognizedFields } from './columnMapping';
import { parseLeadingRows, readCsvText } from './csvText';

const DELIMITERS = [',', ';', '\t', '|'];
const LEADING_ROW_COUNT = 100;
const MAX_COLUMNS = 300;
const MAX_HEADER_LENGTH = 100;
// A number or an email address is data, never a header.
const DATA_CELL = /^\W*\d[\d.,\s]*\W*$|\S@\S/;

export interface CsvTable {
  kind: ImportKind;
  text: string;
  delimiter: string;
  /** Unique and non-empty. */
  headers: string[];
  /** The 1-based number of the first row after the header. */
  firstRowNumber: number;
  /** The first data rows. */
  sampleRows: string[][];
  /** The cell count of a well-formed row. It exceeds the header's if rows end with a delimiter. */
  maxCellCount: number;
}

/** Removes control and zero-width characters, padding, and Excel's `="00450"` text wrapper. */
export const cleanCell = (cell = '') =>
  cell
    .replace(/[^\P{Cc}\t\n]|[\u200b\ufeff]/gu, '')
    .trim()
    .replace(/^="(.*)"$/, '$1');

export const collapseWhitespace = (text: string) => text.replace(/\s{2,}|[^\S ]/g, ' ');

const countFilledCells = (cells: string[]) => compact(cells).length;

/** The most frequent of `values`; the largest in a tie. */
function findMode(values: number[]): number {
  const counts = Object.entries(countBy(values, value => value)).reverse();
  return Number(maxBy(counts, ([, count]) => count)?.[0] ?? 0);
}

/** A title row such as "Account code, 4471" counts as 0. */
function countHeaderFields(kind: ImportKind, cells: string[]): number {
  const fieldCount = countRecognizedFields(kind, cells);
  return fieldCount === 1 && cells.some(cell => DATA_CELL.test(cell)) ? 0 : fieldCount;
}

/** Where the table starts if `delimiter` is the right one, with a `score` to compare delimiters. */
function locateTable(kind: ImportKind, text: string, delimiter: string) {
  const rows = parseLeadingRows(text, delimiter, LEADING_ROW_COUNT).map(cells =>
    cells
      .slice(0, MAX_COLUMNS + 1)
      .map(cell => collapseWhitespace(cleanCell(cell)).slice(0, MAX_HEADER_LENGTH)),
  );
  const tableWidth = findMode(compact(rows.map(countFilledCells)));
  const fieldCounts = rows.map(cells => countHeaderFields(kind, cells));
  const fieldCount = Math.max(0, ...fieldCounts);
  const startIndex =
    fieldCount > 0
      ? fieldCounts.indexOf(fieldCount)
      : rows.findIndex(cells => countFilledCells(cells) >= tableWidth);
  const hasHeader = fieldCount > 0 || !rows[startIndex]?.some(cell => DATA_CELL.test(cell));
  const score = fieldCount * MAX_COLUMNS + tableWidth;
  return { delimiter, rows, startIndex, hasHeader, score };
}

function nameColumns(cells: string[]): string[] {
  return cells.map((cell, index) => {
    const positionalName = say('imports.unnamedColumn', { number: index + 1 });
    if (!cell) {
      return positionalName;
    }
    const isDuplicate = cells.indexOf(cell) !== cells.lastIndexOf(cell);
    return isDuplicate ? `${cell} (${positionalName})` : cell;
  });
}

/** Reads a file, and detects its delimiter and its header row below any title rows. */
export async function openCsvTable(kind: ImportKind, filePath: string): Promise<CsvTable> {
  const text = await readCsvText(filePath);
  const location = maxBy(
    DELIMITERS.map(delimiter => locateTable(kind, text, delimiter)),
    ({ score }) => score,
  );
  if (!location?.score) {
    refuse(422, 'imports.empty');
  }
  const { delimiter, rows, startIndex, hasHeader } = location;
  const firstCells = rows[startIndex] ?? [];
  if (firstCells.length > MAX_COLUMNS) {
    refuse(413, 'imports.tooManyColumns', { limit: MAX_COLUMNS });
  }
  const dataIndex = hasHeader ? startIndex + 1 : startIndex;
  const sampleRows = rows.slice(dataIndex).filter(cells => cells.some(Boolean));
  return {
    kind,
    text,
    delimiter,
    headers: nameColumns(hasHeader ? firstCells : firstCells.map(() => '')),
    firstRowNumber: dataIndex + 1,
    sampleRows,
    maxCellCount: Math.max(firstCells.length, findMode(sampleRows.map(cells => cells.length))),
  };
}
