import { MOST_MONEY } from '../core/fields';
import { refuseField } from '../core/refusal';
import { exact } from '../money/decimal';
import { lineAmount, priceFromMargin, priceFromSell, type Price } from '../money/pricing';
import type { Context } from '../operations/context';
import type { Saving } from '../operations/recordOperations';
import type { Row } from '../records/collections';

type Line = Row<'lineItems'>;

export const setsMoney = (given: Partial<Price>) =>
  given.cost !== undefined || given.marginPct !== undefined || given.sell !== undefined;

/** Cost, margin and sell follow whichever of them was typed. */
function followTyped(price: Price, given: Partial<Price>, defaultMargin: string): Price {
  const { cost, marginPct, sell } = { ...price, ...given };
  const keepsSell =
    given.sell !== undefined ||
    exact(cost).isZero() ||
    (marginPct === null && !exact(sell).isZero());
  return keepsSell ? priceFromSell(cost, sell) : priceFromMargin(cost, marginPct ?? defaultMargin);
}

const isOtherProduct = (line: Line, before: Line) =>
  line.code !== before.code || line.supplierId !== before.supplierId;

/** A line with no money on it takes its supplier's price, or waits for the office. */
async function fromPriceList(ctx: Context, line: Line, defaultMargin: string): Promise<Line> {
  const item = await ctx.server?.findPrice(line);
  if (!item) {
    return { ...line, needsPrice: line.parentType === 'job' };
  }
  const { id: priceItemId, supplierId, code } = item;
  return {
    ...line,
    priceItemId,
    supplierId,
    code,
    ...priceFromMargin(item.cost, defaultMargin),
    needsPrice: false,
  };
}

/** The margin that a new line starts with. `quote` is its parent, if that is a quote. */
export const getDefaultMargin = (
  kind: Line['kind'],
  business: Row<'business'>,
  quote?: Row<'quotes'>,
) => (kind === 'material' && quote?.materialMargin) || business.defaultMargin;

export async function priceLine(
  ctx: Context,
  { row, before, given }: Saving<'lineItems'>,
): Promise<Line> {
  const quote = await ctx.records.get('quotes', row.parentType === 'quote' ? row.parentId : null);
  const defaultMargin = getDefaultMargin(row.kind, await ctx.business(), quote);
  let line = row;
  if (setsMoney(given)) {
    line = { ...row, ...followTyped(row, given, defaultMargin), needsPrice: false };
  } else if (!before || (ctx.actor.role === 'field' && isOtherProduct(row, before))) {
    line = await fromPriceList(ctx, row, defaultMargin);
  }
  return withCheckedAmount(line);
}

/** Sets `amount`, and refuses a line whose amount or total cost exceeds `MOST_MONEY`. */
export function withCheckedAmount(line: Line): Line {
  const amount = lineAmount(line.qty, line.sell);
  if ([amount, lineAmount(line.qty, line.cost)].some(value => exact(value).abs().gt(MOST_MONEY))) {
    refuseField('qty', 'quotes.lineTooLarge', { limit: MOST_MONEY });
  }
  return { ...line, amount };
}
