import { refuseField } from '@jobwren/domain/core/refusal';
import type { DecimalSeparator } from '@jobwren/domain/imports/imports';
import { exact, withPlaces } from '@jobwren/domain/money/decimal';

const COST_DECIMALS = 6;
const MAX_CELL_LENGTH = 60;
const FULL_WIDTH_FORMS = /[\uff01-\uff5e]+/g;
const CURRENCY =
  '(?:[A-Z]{0,3} ?[$£€¥₹]|\\$ ?(?:AUD?|NZD?|USD?|CAD?)|£GB|AUD|NZD|USD|CAD|GBP|EUR|ZAR|SGD|CHF|SEK|NOK|DKK|INR|kr\\.?)';
const CURRENCY_AFFIX = new RegExp(`^${CURRENCY}|${CURRENCY}$`, 'giu');

// Digits are grouped in threes, or in twos above the last three (Indian style).
const buildNumberPattern = (group: string, decimal: string) =>
  new RegExp(
    `^(?=${decimal}?\\d)(\\d*|[1-9]\\d{0,2}(?:[${group} '’]\\d{2,3})*[${group} '’]\\d{3})(?:${decimal}(\\d*))?([eE][-+]?\\d{1,2})?$`,
  );
const numberPatterns = {
  point: buildNumberPattern(',', '\\.'),
  comma: buildNumberPattern('.', ','),
};

const stripAffixes = (cell: string) =>
  cell.length > MAX_CELL_LENGTH
    ? ''
    : cell
        .replace(FULL_WIDTH_FORMS, text => text.normalize('NFKC'))
        .replace(/\s/g, ' ')
        .replace(/^['+]/, '')
        .replace(CURRENCY_AFFIX, '')
        .trim();

/** The non-negative cost in `cell` with 2 to 6 decimals, or undefined if it is not a number. */
export function parseCost(cell: string, separator: DecimalSeparator): string | undefined {
  const match = numberPatterns[separator].exec(stripAffixes(cell));
  if (!match) {
    return undefined;
  }
  const [, groupedInteger = '', fraction = '', exponent = ''] = match;
  const integer = groupedInteger.replace(/^0+|\D/g, '') || '0';
  if (!exponent && fraction.length <= 2) {
    return `${integer}.${fraction.padEnd(2, '0')}`;
  }
  return withPlaces(exact(`${integer}.${fraction}0${exponent}`).toDecimalPlaces(COST_DECIMALS), 2);
}

export const isNegativeNumber = (cell: string) => /^[^\d\p{L}]*[-−–(]\W*\d|\d-$/u.test(cell);

interface CostCell {
  row: number;
  value: string;
}

/** Decides one decimal separator for a whole column, from the cells that allow only one. */
export class DecimalSeparatorDetector {
  private readonly counts = { point: 0, comma: 0 };
  private readonly firstCells: Partial<Record<DecimalSeparator | 'ambiguous', CostCell>> = {};

  addCell(value: string, row: number): void {
    const text = stripAffixes(value);
    const fitsPoint = numberPatterns.point.test(text);
    const fitsComma = numberPatterns.comma.test(text);
    if (fitsPoint !== fitsComma) {
      const separator = fitsPoint ? 'point' : 'comma';
      this.counts[separator]++;
      this.firstCells[separator] ??= { row, value };
    } else if (fitsPoint && /[.,]/.test(text)) {
      this.firstCells.ambiguous ??= { row, value };
    }
  }

  /** Refuses with a question unless one separator has at least twice the cells of the other. */
  getSeparator(): DecimalSeparator {
    const { point, comma } = this.counts;
    const doubtfulCell = this.firstCells.ambiguous ?? this.firstCells.comma;
    if (!doubtfulCell || (point > 0 && point >= 2 * comma)) {
      return 'point';
    }
    if (comma > 0 && comma >= 2 * point) {
      return 'comma';
    }
    refuseField('decimalSeparator', 'imports.ambiguousNumbers', { ...doubtfulCell });
  }
}
