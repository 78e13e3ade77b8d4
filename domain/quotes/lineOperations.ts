import { officeStaff } from '../access/roles';
import * as field from '../core/fields';
import { refuseField } from '../core/refusal';
import { lineWrites } from '../lines/operations';
import { exact } from '../money/decimal';
import { nameOf } from '../operations/context';
import { byId, operation } from '../operations/operation';
import type { Row } from '../records/collections';
import { inOrder } from '../records/order';
import { say } from '../text/say';
import { checkUnconverted } from './quotes';

type Line = Row<'lineItems'>;

/** A material with no cost has no margin, so it keeps its typed sell price. */
export const isCostedMaterial = (line: Line) =>
  line.kind === 'material' && !exact(line.cost).isZero();

export const applyMaterialMargin = operation({
  route: 'POST /quotes/:id/margin',
  title: say('quotes.applyMargin'),
  kind: 'quotes',
  roles: officeStaff,
  input: byId.extend({ marginPct: field.marginPercent }),
  async run(ctx, { id, marginPct }) {
    const quote = await ctx.find('quotes', id);
    checkUnconverted(quote);
    ctx.update('quotes', quote, { materialMargin: marginPct });
    const lines = await ctx.records.list('lineItems', { parentId: id });
    for (const line of lines.filter(isCostedMaterial)) {
      await lineWrites.update.run(ctx, { id: line.id, marginPct });
    }
    return id;
  },
});

/** A position strictly between two neighbours, or null if they are tied or too close for one. */
function getPositionBetween(previous?: Line, next?: Line): number | null {
  const low = previous?.position ?? (next?.position ?? 0) - 2;
  const high = next?.position ?? low + 2;
  const midpoint = (low + high) / 2;
  return low < midpoint && midpoint < high ? midpoint : null;
}

/** Moves a line to the zero-based `index`. An index past the end moves it to the end. */
export const moveQuoteLine = operation({
  route: 'POST /quotes/:id/move-line',
  title: say('quotes.moveLine'),
  kind: 'quotes',
  roles: officeStaff,
  input: byId.extend({ lineId: field.id, index: field.whole(0, 1_000_000) }),
  async run(ctx, { id, lineId, index }) {
    checkUnconverted(await ctx.find('quotes', id));
    const lines = inOrder(await ctx.records.list('lineItems', { parentId: id }));
    const moved =
      lines.find(line => line.id === lineId) ??
      refuseField('lineId', 'common.notFound', nameOf('lineItems'), 404);
    const others = lines.filter(line => line !== moved);
    const [preceding, following] = [others.slice(0, index), others.slice(index)];
    const position = getPositionBetween(preceding[preceding.length - 1], following[0]);
    if (position === null) {
      [...preceding, moved, ...following].forEach((line, lineIndex) =>
        ctx.update('lineItems', line, { position: lineIndex + 1 }),
      );
    } else {
      ctx.update('lineItems', moved, { position });
    }
    return id;
  },
});
