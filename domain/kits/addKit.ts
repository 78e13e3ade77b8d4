import { pick } from 'es-toolkit';
import { z } from 'zod';
import { officeStaff } from '../access/roles';
import * as field from '../core/fields';
import { refuse, refuseField } from '../core/refusal';
import { withCheckedAmount } from '../lines/price';
import { exact } from '../money/decimal';
import { derivedId, type Context } from '../operations/context';
import { byId, operation } from '../operations/operation';
import { checkUnconverted } from '../quotes/quotes';
import type { Row } from '../records/collections';
import { inOrder, nextPosition } from '../records/order';
import { say } from '../text/say';
import { getCurrentPrice, hasSupplierCode, isAddedToJob, multiplyQuantity } from './pricing';
import { KIT_LINE_FIELDS, KIT_TASK_FIELDS, MAX_KIT_ITEMS } from './records';

type Line = Row<'lineItems'>;

const listedPrice = z.strictObject({
  lineId: field.id,
  priceItemId: field.id,
  cost: field.unitCost,
});
export type ListedPrice = z.output<typeof listedPrice>;

export const kitQuantity = field.quantity.refine(qty => Number(qty) !== 0, say('kits.qtyIsZero'));

const addKitInput = byId.extend({
  kitId: field.id,
  qty: kitQuantity.default('1'),
  /** The prices that the phone found in its price lists. The server looks up the other lines. */
  listedPrices: z.array(listedPrice).max(MAX_KIT_ITEMS).default([]),
});

/** `id` is the quote or the job, as `parentType` says. */
type Addition = z.output<typeof addKitInput> & { parentType: 'quote' | 'job' };

function getCheckedQuantity(quantity: string, kitQty: string): string {
  const product = field.quantity.safeParse(multiplyQuantity(quantity, kitQty));
  return product.data ?? refuseField('qty', 'kits.qtyTooLarge');
}

async function findServerPrice(ctx: Context, line: Line): Promise<ListedPrice | undefined> {
  const item = hasSupplierCode(line) ? await ctx.server?.findPrice(line) : undefined;
  return item && { lineId: line.id, priceItemId: item.id, cost: item.cost };
}

async function insertLines(ctx: Context, kitLines: Line[], addition: Addition): Promise<void> {
  const { id: parentId, parentType, qty, listedPrices } = addition;
  const isJob = parentType === 'job';
  const business = await ctx.business();
  const quote = isJob ? undefined : await ctx.related('quotes', parentId);
  const firstPosition = nextPosition(await ctx.records.list('lineItems', { parentId }));
  for (const [index, kitLine] of inOrder(kitLines).entries()) {
    const listed =
      listedPrices.find(({ lineId }) => lineId === kitLine.id) ??
      (await findServerPrice(ctx, kitLine));
    const price = getCurrentPrice(kitLine, { listedCost: listed?.cost, business, quote });
    const line = ctx.build('lineItems', {
      ...pick(kitLine, KIT_LINE_FIELDS),
      ...price,
      id: derivedId(ctx.write.id, kitLine.id),
      parentType,
      parentId,
      jobId: isJob ? parentId : null,
      priceItemId: listed?.priceItemId ?? null,
      qty: getCheckedQuantity(kitLine.qty, qty),
      position: firstPosition + index,
      needsPrice: isJob && exact(price.cost).isZero() && exact(price.sell).isZero(),
      addedBy: ctx.actor.id,
    });
    ctx.insert('lineItems', withCheckedAmount(line));
  }
}

async function insertTasks(ctx: Context, kitTasks: Row<'kitTasks'>[], addition: Addition) {
  const parent = addition.parentType === 'job' ? { jobId: addition.id } : { quoteId: addition.id };
  const firstPosition = nextPosition(await ctx.records.list('tasks', parent));
  const getTaskId = (kitTaskId: string) => derivedId(ctx.write.id, kitTaskId);
  for (const [index, kitTask] of inOrder(kitTasks).entries()) {
    ctx.insert('tasks', {
      ...pick(kitTask, KIT_TASK_FIELDS),
      ...parent,
      id: getTaskId(kitTask.id),
      estHours: getCheckedQuantity(kitTask.estHours, addition.qty),
      dependsOn: kitTask.predecessorIds.map(getTaskId),
      position: firstPosition + index,
    });
  }
}

async function addKit(ctx: Context, addition: Addition): Promise<string> {
  const kit = await ctx.find('kits', addition.kitId, 'kitId');
  const kitLines = await ctx.records.list('lineItems', { parentId: kit.id });
  const lines = addition.parentType === 'job' ? kitLines.filter(isAddedToJob) : kitLines;
  const tasks = await ctx.records.list('kitTasks', { kitId: kit.id });
  if (lines.length + tasks.length === 0) {
    refuse(409, 'kits.nothingToAdd');
  }
  await insertLines(ctx, lines, addition);
  await insertTasks(ctx, tasks, addition);
  return addition.id;
}

export const addKitToQuote = operation({
  route: 'POST /quotes/:id/add-kit',
  title: say('kits.addToQuote'),
  kind: 'quotes',
  roles: officeStaff,
  input: addKitInput,
  async run(ctx, input) {
    checkUnconverted(await ctx.find('quotes', input.id));
    return addKit(ctx, { ...input, parentType: 'quote' });
  },
});

/** The lines are planned: they count as cost once they are ordered or marked used. */
export const addKitToJob = operation({
  route: 'POST /jobs/:id/add-kit',
  title: say('kits.addToJob'),
  kind: 'jobs',
  roles: officeStaff,
  input: addKitInput,
  async run(ctx, input) {
    await ctx.find('jobs', input.id);
    return addKit(ctx, { ...input, parentType: 'job' });
  },
});
