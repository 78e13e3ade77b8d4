import { exact } from '../money/decimal';
import { priceFromMargin, priceFromSell, type Price } from '../money/pricing';
import type { Row } from '../records/collections';

type Line = Row<'lineItems'>;

/** The line has a supplier and a code, by which a price list can be searched. */
export const hasSupplierCode = (line: Line): line is Line & { supplierId: string } =>
  line.supplierId !== null && line.code !== '';

/** A job's labour comes from its recorded time, so a kit's labour lines are not added to a job. */
export const isAddedToJob = (line: Line) => line.kind !== 'labour';

export const multiplyQuantity = (quantity: string, kitQty: string) =>
  exact(quantity).times(kitQty).toDecimalPlaces(4).toFixed();

interface PricingOptions {
  /** The cost in the supplier's current price list. Undefined keeps the kit line's cost. */
  listedCost?: string;
  business: Row<'business'>;
  /** The quote that the line is added to. Its `materialMargin` replaces a material's margin. */
  quote?: Row<'quotes'>;
}

/** The kit line's margin on today's cost. `sell` stays exact while neither has changed. */
export function getCurrentPrice(
  line: Line,
  { listedCost, business, quote }: PricingOptions,
): Price {
  const cost = listedCost ?? line.cost;
  const marginPct = (line.kind === 'material' && quote?.materialMargin) || line.marginPct;
  if (exact(cost).eq(line.cost) && marginPct === line.marginPct) {
    return { cost, marginPct, sell: line.sell };
  }
  const hasSellPriceOnly = marginPct === null && !exact(line.sell).isZero();
  return hasSellPriceOnly || exact(cost).isZero()
    ? priceFromSell(cost, line.sell)
    : priceFromMargin(cost, marginPct ?? business.defaultMargin);
}
