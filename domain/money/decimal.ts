import { Decimal } from 'decimal.js';

const Exact = Decimal.clone({ precision: 60, rounding: Decimal.ROUND_HALF_UP });

export const exact = (value: Decimal.Value) => new Exact(value);

export const sum = (values: Decimal.Value[]) =>
  values.reduce<Decimal>((total, value) => total.plus(value), exact(0));

/** Rounds half away from zero to whole cents. */
export const cents = (value: Decimal.Value) => exact(value).toDecimalPlaces(2).toFixed(2);

/** Writes at least `least` decimals, and more only where they exist. */
export function withPlaces(value: Decimal.Value, least: number): string {
  const number = exact(value);
  return number.toFixed(Math.max(least, number.decimalPlaces()));
}

const COMMA_THOUSANDS = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const DECIMAL_COMMA = /^-?(\d*|[1-9]\d{0,2}(\.\d{3})+),\d*$/;

/** Turns "$1,250.50", "12,5" or "15 %" into plain digits. Other text is left for the schema to refuse. */
export function readTypedNumber(typed: unknown): unknown {
  if (typeof typed === 'number') {
    return exact(typed).toFixed();
  }
  if (typeof typed !== 'string') {
    return typed;
  }
  let digits = typed
    .replace(/[\s$£€%]/g, '')
    .replace('−', '-')
    .replace(/^\+/, '');
  if (COMMA_THOUSANDS.test(digits)) {
    digits = digits.replace(/,/g, '');
  } else if (DECIMAL_COMMA.test(digits)) {
    digits = digits.replace(/\./g, '').replace(',', '.');
  }
  return digits.replace(/^(-?)\.(?=\d)/, '$10.').replace(/(\d)\.$/, '$1');
}
