import type { z } from 'zod';
import { officeStaff } from '../access/roles';
import { takeNumber } from '../business/numbers';
import * as field from '../core/fields';
import { refuse, refuseField } from '../core/refusal';
import { partiesOf } from '../documents/parties';
import { checkShownTotal, withShownTotal } from '../documents/shownTotal';
import { derivedId, nameOf, type Context } from '../operations/context';
import { operation } from '../operations/operation';
import type { Row } from '../records/collections';
import { inOrder } from '../records/order';
import { say } from '../text/say';
import { dayOf } from '../time/zone';
import { queueOrderMail } from './orderDelivery';
import {
  buildOrderLine,
  isOrderable,
  splitBySupplier,
  sumGroupTotals,
  type SupplierGroup,
} from './orderSplit';
import { MAX_ORDER_LINES, orderDetails } from './records';

type Line = Row<'lineItems'>;

const orderInput = withShownTotal.extend({
  ...orderDetails,
  /** Defaults to every unordered material. */
  lineIds: field.ids(MAX_ORDER_LINES).unwrap().optional(),
  /** Defaults to the address of the job's site, or else of its client. */
  deliveryAddress: orderDetails.deliveryAddress.unwrap().optional(),
});
type OrderInput = z.output<typeof orderInput>;

/** The id of a quote line selects its copy on the job, so a line cannot be ordered from both. */
function findOrderableLine(jobLines: Line[], id: string): Line {
  const line =
    jobLines.find(candidate => candidate.id === id || candidate.sourceLineId === id) ??
    refuseField('lineIds', 'common.notFound', nameOf('lineItems'), 404);
  if (!isOrderable(line)) {
    const code = line.ordered ? 'purchasing.alreadyOrdered' : 'purchasing.notOrderable';
    refuse(409, code, { name: line.description });
  }
  return line;
}

function selectLines(jobLines: Line[], lineIds?: string[]): Line[] {
  const lines = lineIds
    ? [...new Set(lineIds.map(id => findOrderableLine(jobLines, id)))]
    : jobLines.filter(isOrderable);
  if (lines.length === 0) {
    refuse(409, lineIds ? 'purchasing.nothingSelected' : 'purchasing.nothingToOrder');
  }
  const unassigned = lines.find(line => !line.supplierId);
  if (unassigned) {
    refuseField('lineIds', 'purchasing.needsSupplier', { name: unassigned.description });
  }
  return inOrder(lines);
}

async function findJobAddress(ctx: Context, job: Row<'jobs'>): Promise<string> {
  const site = await ctx.records.get('sites', job.siteId);
  return site?.address ?? (await ctx.related('clients', job.clientId)).address;
}

async function createOrder(
  ctx: Context,
  job: Row<'jobs'>,
  { supplierId, lines, ...totals }: SupplierGroup,
  input: OrderInput,
): Promise<void> {
  const business = await ctx.business();
  const supplier = await ctx.related('suppliers', supplierId ?? '', 'supplierId');
  const order = ctx.insert('purchaseOrders', {
    ...totals,
    id: derivedId(ctx.write.id, supplier.id),
    number: await takeNumber(ctx, 'order'),
    jobId: job.id,
    supplierId: supplier.id,
    issueDate: dayOf(ctx.at, business.timeZone),
    parties: partiesOf(business, supplier),
    taxRate: business.taxRate,
    lineIds: lines.map(line => line.id),
    lines: lines.map(buildOrderLine),
    deliveryAddress: input.deliveryAddress ?? (await findJobAddress(ctx, job)),
    requiredDate: input.requiredDate,
    notes: input.notes,
  });
  for (const line of lines) {
    ctx.update('lineItems', line, { ordered: true, purchaseOrderId: order.id });
  }
  await queueOrderMail(ctx, order);
}

async function orderLines(ctx: Context, job: Row<'jobs'>, jobLines: Line[], input: OrderInput) {
  const { taxRate } = await ctx.business();
  const groups = splitBySupplier(selectLines(jobLines, input.lineIds), taxRate);
  await checkShownTotal(ctx, sumGroupTotals(groups), input.expectedTotal);
  for (const group of groups) {
    await createOrder(ctx, job, group, input);
  }
}

/** The `jobLines` that are copies of `quoteLines`. A job with variations has several quotes. */
export function selectCopies(jobLines: Line[], quoteLines: Line[]): Line[] {
  const quoteLineIds = new Set(quoteLines.map(line => line.id));
  return jobLines.filter(line => line.sourceLineId && quoteLineIds.has(line.sourceLineId));
}

const orderOperation = {
  title: say('purchasing.order'),
  roles: officeStaff,
  seals: true,
  input: orderInput,
};

export const orderJobMaterials = operation({
  ...orderOperation,
  route: 'POST /jobs/:id/order',
  kind: 'jobs',
  async run(ctx, input) {
    const job = await ctx.find('jobs', input.id);
    await orderLines(ctx, job, await ctx.records.list('lineItems', { parentId: job.id }), input);
    return job.id;
  },
});

export const orderQuoteMaterials = operation({
  ...orderOperation,
  route: 'POST /quotes/:id/order',
  kind: 'quotes',
  async run(ctx, input) {
    const quote = await ctx.find('quotes', input.id);
    const noJobCode = quote.variationOfJobId ? 'variations.notAccepted' : 'purchasing.convertFirst';
    const job = await ctx.find('jobs', quote.jobId ?? refuse(409, noJobCode));
    const jobLines = await ctx.records.list('lineItems', { parentId: job.id });
    const quoteLines = await ctx.records.list('lineItems', { parentId: quote.id });
    await orderLines(ctx, job, selectCopies(jobLines, quoteLines), input);
    return quote.id;
  },
});
