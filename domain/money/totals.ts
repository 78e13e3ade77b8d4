import { groupBy, partition, sortBy } from 'es-toolkit';
import { cents, exact, sum } from './decimal';

export interface TaxedLine {
  amount: string;
  /** Null takes the document's rate. */
  taxRate: string | null;
  /** The line's exact tax. Without it, the line is rounded together with the others at its rate. */
  fixedTax?: string | null;
}

export interface Totals {
  subtotal: string;
  tax: string;
  total: string;
}

/** A net amount and its tax at one rate. */
export interface TaxedAmount {
  rate: string;
  net: string;
  tax: string;
}

export const calculateTax = (net: string, rate: string) => cents(exact(net).times(rate).div(100));

export const sumGross = (amounts: TaxedAmount[]) =>
  cents(sum(amounts.flatMap(({ net, tax }) => [net, tax])));

/**
 * Gives each line its share of the document's tax. A share is the increase in the rounded tax on
 * the running subtotal at that rate, so the shares add up to the tax rounded once for each rate.
 */
export function allocateTax<Line extends TaxedLine>(
  lines: Line[],
  documentRate: string,
): (Line & TaxedAmount)[] {
  const zero = { net: exact(0), tax: exact(0) };
  const runningTotals = new Map<string, typeof zero>();
  return lines.map(line => {
    const rate = line.taxRate ?? documentRate;
    if (line.fixedTax) {
      return { ...line, rate, net: line.amount, tax: line.fixedTax };
    }
    const previous = runningTotals.get(rate) ?? zero;
    const net = previous.net.plus(line.amount);
    const tax = net.times(rate).div(100).toDecimalPlaces(2);
    runningTotals.set(rate, { net, tax });
    return { ...line, rate, net: line.amount, tax: cents(tax.minus(previous.tax)) };
  });
}

/** Sums `amounts` for each rate, highest rate first. */
export function sumByRate(amounts: TaxedAmount[]): TaxedAmount[] {
  const sums = Object.entries(groupBy(amounts, amount => amount.rate)).map(([rate, group]) => ({
    rate,
    net: cents(sum(group.map(amount => amount.net))),
    tax: cents(sum(group.map(amount => amount.tax))),
  }));
  return sortBy(sums, [({ rate }) => -Number(rate)]);
}

/** Tax is rounded once for each rate, never line by line. */
export function taxByRate(lines: TaxedLine[], documentRate: string): TaxedAmount[] {
  const [fixedLines, otherLines] = partition(lines, line => !!line.fixedTax);
  // A rate's total is the same however its lines share it, so they are allocated as one line.
  const mergedLines = Object.entries(groupBy(otherLines, line => line.taxRate ?? documentRate)).map(
    ([taxRate, group]) => ({ taxRate, amount: sum(group.map(line => line.amount)).toFixed() }),
  );
  return sumByRate(allocateTax([...fixedLines, ...mergedLines], documentRate));
}

export function totalsOf(lines: TaxedLine[], documentRate: string): Totals {
  const subtotal = cents(sum(lines.map(line => line.amount)));
  const tax = cents(sum(taxByRate(lines, documentRate).map(group => group.tax)));
  return { subtotal, tax, total: cents(exact(subtotal).plus(tax)) };
}

/**
 * Splits the tax-inclusive amount `gross` over `parts` in proportion to their size. The results
 * add up to `gross` exactly. `gross` must be positive and at most the gross sum of `parts`.
 */
export function splitGross<Part extends TaxedAmount>(gross: string, parts: Part[]): Part[] {
  const available = sumGross(parts);
  if (exact(gross).eq(available)) {
    return parts;
  }
  const getRunningShare = (partCount: number) =>
    cents(
      exact(gross)
        .times(sumGross(parts.slice(0, partCount)))
        .div(available),
    );
  return parts.map((part, index) => {
    const share = exact(getRunningShare(index + 1)).minus(getRunningShare(index));
    const net = cents(share.times(100).div(exact(part.rate).plus(100)));
    return { ...part, net, tax: cents(share.minus(net)) };
  });
}

export const negateAmount = ({ rate, net, tax }: TaxedAmount): TaxedAmount => ({
  rate,
  net: cents(exact(0).minus(net)),
  tax: cents(exact(0).minus(tax)),
});
