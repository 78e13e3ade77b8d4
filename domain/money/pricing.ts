import { cents, exact, withPlaces } from './decimal';

export interface Price {
  cost: string;
  marginPct: string | null;
  sell: string;
}

/** The sell price follows a margin on cost. At cost 0 there is no margin. */
export function priceFromMargin(cost: string, marginPct: string): Price {
  const sell = exact(marginPct).div(100).plus(1).times(cost).toDecimalPlaces(4);
  return { cost, marginPct: exact(cost).isZero() ? null : marginPct, sell: withPlaces(sell, 2) };
}

/** A typed sell price is kept exactly, and the margin follows it. */
export function priceFromSell(cost: string, sell: string): Price {
  const marginPct = exact(cost).isZero()
    ? null
    : exact(sell).div(cost).minus(1).times(100).toDecimalPlaces(4).toFixed();
  return { cost, marginPct, sell };
}

export const lineAmount = (qty: string, unitPrice: string) => cents(exact(qty).times(unitPrice));

export const labourAmount = (minutes: number, hourlyRate: string) =>
  cents(exact(hourlyRate).times(minutes).div(60));
