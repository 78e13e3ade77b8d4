import { MOST_MONEY } from '@jobwren/domain/core/fields';
import type { ColumnMapping, DecimalSeparator } from '@jobwren/domain/imports/imports';
import { say } from '@jobwren/domain/text/say';
import { DecimalSeparatorDetector, isNegativeNumber, parseCost } from './costColumn';
import { collapseWhitespace, type CsvTable } from './csvTable';
import { readMappedRows, refuseWithoutValidRows, type SkipReason } from './mappedRows';

const MAX_PRICE_ROWS = 1_200_000;
const MAX_LENGTHS = [
  ['code', 100],
  ['description', 2000],
  ['unit', 40],
] as const;
// Spreadsheets save a long numeric code such as 9300000000011 as 9.3E+12.
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?E\+\d{2}$/;
const TOTAL_LABEL = /^(grand |sub-? ?)?totals?:?$/i;

interface PriceRow {
  rowNumber: number;
  code: string;
  description: string;
  unit: string;
  cost: string;
}

function validateCode(code: string): SkipReason | undefined {
  if (!code) {
    return { key: 'imports.row.noCode' };
  }
  if (TOTAL_LABEL.test(code)) {
    return { key: 'imports.row.total' };
  }
  return SCIENTIFIC_NOTATION.test(code)
    ? { key: 'imports.row.damagedCode', values: { code } }
    : undefined;
}

function explainInvalidCost(code: string, cell: string): SkipReason {
  const values = { code: code.slice(0, 100), value: cell.slice(0, 40) };
  if (!cell) {
    return { key: 'imports.row.noCost', values };
  }
  if (isNegativeNumber(cell)) {
    return { key: 'imports.row.negativeCost', values };
  }
  const isNumber = parseCost(cell, 'point') ?? parseCost(cell, 'comma');
  return { key: isNumber ? 'imports.row.otherNumberStyle' : 'imports.row.invalidCost', values };
}

function validateLimits(item: PriceRow): SkipReason | undefined {
  const exceeded = MAX_LENGTHS.find(([field, limit]) => item[field].length > limit);
  if (exceeded) {
    const [field, limit] = exceeded;
    const detail = say('common.field.tooLong', { limit });
    return {
      key: 'imports.row.invalidField',
      values: { field: say(`imports.fields.${field}`), detail },
    };
  }
  return Number(item.cost) > MOST_MONEY
    ? { key: 'imports.row.costTooLarge', values: { code: item.code } }
    : undefined;
}

interface PriceRowOptions {
  /** Detected from the cost column when omitted. */
  decimalSeparator?: DecimalSeparator;
  reportProgress?(fraction: number): void;
}

/** The valid items of a price list by code, in file order, and its skipped rows. */
export async function readPriceRows(
  table: CsvTable,
  mapping: ColumnMapping,
  { decimalSeparator, reportProgress }: PriceRowOptions = {},
) {
  const detector = new DecimalSeparatorDetector();
  const { rowCount } = await readMappedRows(
    table,
    { cost: mapping.cost },
    MAX_PRICE_ROWS,
    ({ cost = '' }, rowNumber) => {
      detector.addCell(cost, rowNumber);
    },
  );
  const separator = decimalSeparator ?? detector.getSeparator();

  const items = new Map<string, PriceRow>();
  const { errors, errorCount } = await readMappedRows(
    table,
    mapping,
    MAX_PRICE_ROWS,
    (values, rowNumber) => {
      reportProgress?.(items.size / rowCount);
      const code = collapseWhitespace(values.code ?? '').replace(/^'(?=\d+$)/, '');
      const cost = parseCost(values.cost ?? '', separator);
      if (cost === undefined) {
        return validateCode(code) ?? explainInvalidCost(code, values.cost ?? '');
      }
      const earlier = items.get(code);
      if (earlier) {
        return earlier.cost === cost
          ? undefined
          : { key: 'imports.row.repeatedCode', values: { code, row: earlier.rowNumber } };
      }
      const description = collapseWhitespace(values.description || code);
      const unit = collapseWhitespace(values.unit ?? '');
      const item = { rowNumber, code, description, unit, cost };
      const reason = validateCode(code) ?? validateLimits(item);
      if (!reason) {
        items.set(code, item);
      }
      return reason;
    },
  );
  return items.size > 0 ? { items, errors, errorCount } : refuseWithoutValidRows(errors);
}
