import { groupBy, sortBy } from 'es-toolkit';
import { cents, exact, sum } from './decimal';

interface TaxedLine {
  amount: string;
  /** Null takes the document's rate. */
  taxRate: string | null;
}

export interface Totals {
  subtotal: string;
  tax: string;
  total: string;
}

/** Tax is rounded once for each rate, never line by line. */
export function taxByRate(lines: TaxedLine[], documentRate: string) {
  const groups = Object.entries(groupBy(lines, line => line.taxRate ?? documentRate));
  const taxes = groups.map(([rate, group]) => {
    const net = sum(group.map(line => line.amount));
    return { rate, net: cents(net), tax: cents(net.times(rate).div(100)) };
  });
  return sortBy(taxes, [({ rate }) => -Number(rate)]);
}

export function totalsOf(lines: TaxedLine[], documentRate: string): Totals {
  const subtotal = cents(sum(lines.map(line => line.amount)));
  const tax = cents(sum(taxByRate(lines, documentRate).map(group => group.tax)));
  return { subtotal, tax, total: cents(exact(subtotal).plus(tax)) };
}
