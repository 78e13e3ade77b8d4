import { pick } from 'es-toolkit';
import { lineItems } from '@jobwren/domain/lines/records';
import { exact } from '@jobwren/domain/money/decimal';
import {
  lineAmount,
  priceFromMargin,
  priceFromSell,
  type Price,
} from '@jobwren/domain/money/pricing';

export const PRICE_FIELDS = ['cost', 'marginPct', 'sell'] as const;

/** The price fields as typed. `lastEdited` is kept exactly, and the other one is derived from it. */
export interface TypedPrice extends Price {
  lastEdited: 'marginPct' | 'sell';
}

const parseField = (name: keyof Price | 'qty', text: string | null) =>
  lineItems.editable[name].safeParse(text).data;

const parseCost = (price: Pick<Price, 'cost'>) => parseField('cost', price.cost.trim() || '0');

/** The new value of the derived field, or no fields while the input is not a number. */
export function getDerivedField(price: TypedPrice): Partial<Price> {
  const cost = parseCost(price);
  const edited = parseField(price.lastEdited, price[price.lastEdited]);
  if (!cost || !edited) {
    return {};
  }
  return price.lastEdited === 'sell'
    ? pick(priceFromSell(cost, edited), ['marginPct'])
    : pick(priceFromMargin(cost, edited), ['sell']);
}

/** The operation input that stores the sell price on screen. */
export function getPriceInput(price: TypedPrice): Partial<Price> {
  const cost = price.cost.trim() || '0';
  const parsedCost = parseCost(price);
  const hasMargin = !!price.marginPct?.trim() && !(parsedCost && exact(parsedCost).isZero());
  return price.lastEdited === 'marginPct' && hasMargin
    ? { cost, marginPct: price.marginPct }
    : { cost, sell: price.sell };
}

/** The line's amount and profit, or null while the input is incomplete. */
export function getLineTotals(values: { qty: string; cost: string; sell: string }) {
  const [qty, sell] = [parseField('qty', values.qty), parseField('sell', values.sell)];
  const cost = parseCost(values);
  if (!qty || !sell || !cost) {
    return null;
  }
  const amount = lineAmount(qty, sell);
  return { amount, profit: exact(amount).minus(lineAmount(qty, cost)).toFixed(2) };
}
