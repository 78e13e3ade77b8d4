import { everyone } from '../access/roles';
import * as field from '../core/fields';
import { refuse, refuseField } from '../core/refusal';
import { priceLine } from '../lines/price';
import { exact } from '../money/decimal';
import { nameOf, type Context } from '../operations/context';
import { byId, operation } from '../operations/operation';
import type { Row } from '../records/collections';
import { say } from '../text/say';
import { checkMayWorkOn } from './crews';

type Line = Row<'lineItems'>;

export const isMaterial = (line: Line) => line.kind === 'material' || line.kind === 'sundry';

/** Null for a line that was added on the job, and so was never planned. */
export const getPlannedQty = (line: Line) => line.plannedQty ?? (line.used ? null : line.qty);

/** Null until the line's use is recorded. */
export const getUsedQty = (line: Line) => (line.used ? (line.usedQty ?? line.qty) : null);

/** An order or an invoice refers to `qty`, so recording use must leave it unchanged. */
const isQtyFixed = (line: Line) => line.ordered || !!line.invoiceId;

async function findPlannedLine(ctx: Context, id: string) {
  // Not `ctx.find`: use recorded offline is accepted after the worker was taken off the job.
  const line = await ctx.related('lineItems', id);
  const isHiddenFromActor = ctx.actor.role === 'field' && !isMaterial(line);
  if (line.parentType !== 'job' || line.kind === 'labour' || isHiddenFromActor) {
    refuse(404, 'common.notFound', nameOf('lineItems'));
  }
  await checkMayWorkOn(ctx, line.parentId, 'id');
  return { line, plannedQty: getPlannedQty(line) ?? refuse(409, 'jobs.materialNotPlanned') };
}

async function saveLine(ctx: Context, line: Line, changes: Partial<Line>): Promise<string> {
  const row = { ...line, ...changes };
  return ctx.update('lineItems', await priceLine(ctx, { row, before: line, given: {} }), {}).id;
}

export const markMaterialUsed = operation({
  route: 'POST /line-items/:id/use',
  title: say('jobs.markMaterialUsed'),
  kind: 'lineItems',
  roles: everyone,
  /** `qty` defaults to the planned quantity. */
  input: byId.extend({ qty: field.quantity.optional() }),
  async run(ctx, input) {
    const { line, plannedQty } = await findPlannedLine(ctx, input.id);
    const qty = input.qty ?? plannedQty;
    const usedAt = line.usedAt ?? ctx.at;
    if (!isQtyFixed(line)) {
      return saveLine(ctx, line, { used: true, usedAt, plannedQty, qty, usedQty: null });
    }
    if (exact(qty).gt(line.qty)) {
      refuseField('qty', 'jobs.usedQtyTooLarge', { limit: line.qty });
    }
    return saveLine(ctx, line, { used: true, usedAt, plannedQty, usedQty: qty });
  },
});

export const markMaterialUnused = operation({
  route: 'POST /line-items/:id/unuse',
  title: say('jobs.markMaterialUnused'),
  kind: 'lineItems',
  roles: everyone,
  input: byId,
  async run(ctx, { id }) {
    const { line, plannedQty } = await findPlannedLine(ctx, id);
    if (line.invoiceId) {
      refuse(409, 'quotes.lineBilled');
    }
    const qty = line.ordered ? line.qty : plannedQty;
    return saveLine(ctx, line, { used: false, usedAt: null, qty, usedQty: null });
  },
});
