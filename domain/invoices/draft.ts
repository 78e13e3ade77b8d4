import { compact, pick, sortBy } from 'es-toolkit';
import { z } from 'zod';
import { officeStaff } from '../access/roles';
import * as field from '../core/fields';
import { refuseField } from '../core/refusal';
import { labourAmount, lineAmount } from '../money/pricing';
import { derivedId, type Context } from '../operations/context';
import { operation } from '../operations/operation';
import type { Row } from '../records/collections';
import { inOrder } from '../records/order';
import { formatsFor } from '../text/format';
import { say } from '../text/say';
import { hoursOf } from '../time/rounding';
import { invoices } from './records';

type Invoice = Row<'invoices'>;

function checkBillable(
  invoice: Invoice,
  item: Row<'workRecords' | 'lineItems'>,
  name: string,
  listField: string,
): void {
  if (item.jobId !== invoice.jobId || ('parentType' in item && item.parentType !== 'job')) {
    refuseField(listField, 'invoices.otherJob', { name });
  }
  if (item.invoiceId) {
    refuseField(listField, 'invoices.alreadyBilled', { name }, 409);
  }
}

/** What a work record is billed as. It carries no cost, since the office may not see cost rates. */
export function chargeFor({ roundedMinutes, chargeRate }: Row<'workRecords'>) {
  const amount = labourAmount(roundedMinutes, chargeRate);
  const hours = hoursOf(roundedMinutes);
  // 10 minutes is no exact number of hours. Where that would lose a cent, bill it as one item.
  return lineAmount(hours, chargeRate) === amount
    ? { qty: hours, unit: say('invoices.hourUnit'), sell: chargeRate, amount }
    : { qty: '1', unit: '', sell: amount, amount };
}

async function claimWork(ctx: Context, invoice: Invoice, record: Row<'workRecords'>) {
  const task = await ctx.related('tasks', record.taskId);
  const heading = `${task.name}, ${formatsFor(await ctx.business()).date(record.start)}`;
  checkBillable(invoice, record, heading, 'workRecordIds');
  ctx.update('workRecords', record, { invoiceId: invoice.id });
  return {
    ...chargeFor(record),
    id: derivedId(invoice.id, record.id),
    kind: 'labour' as const,
    description: compact([heading, record.notes]).join('\n'),
    workRecordId: record.id,
  };
}

function claimLine(ctx: Context, invoice: Invoice, line: Row<'lineItems'>) {
  checkBillable(invoice, line, line.description, 'lineIds');
  ctx.update('lineItems', line, { invoiceId: invoice.id });
  return {
    ...pick(line, ['kind', 'code', 'description', 'unit', 'qty', 'taxRate', 'needsPrice']),
    ...pick(line, ['cost', 'marginPct', 'sell', 'amount']),
    id: derivedId(invoice.id, line.id),
    sourceLineId: line.id,
  };
}

/** A draft claims its work records and materials at once, so that nothing is billed twice. */
export const draftInvoice = operation({
  route: 'POST /invoices',
  title: say('invoices.create'),
  kind: 'invoices',
  roles: officeStaff,
  creates: true,
  input: z.strictObject({
    ...invoices.fixed,
    ...invoices.editable,
    id: field.id.optional(),
    taxRate: field.optional(field.taxPercent),
    workRecordIds: field.ids(2000),
    lineIds: field.ids(2000),
  }),
  async run(ctx, { workRecordIds, lineIds, ...input }) {
    const job = await ctx.find('jobs', input.jobId, 'jobId');
    const invoice = ctx.insert('invoices', {
      ...input,
      id: await ctx.unusedId('invoices', input.id),
      clientId: job.clientId,
      taxRate: input.taxRate ?? (await ctx.business()).taxRate,
    });
    const work = await Promise.all(
      workRecordIds.map(id => ctx.find('workRecords', id, 'workRecordIds')),
    );
    const materials = await Promise.all(lineIds.map(id => ctx.find('lineItems', id, 'lineIds')));
    const lines = [
      ...(await Promise.all(
        sortBy(work, ['start']).map(record => claimWork(ctx, invoice, record)),
      )),
      ...inOrder(materials).map(line => claimLine(ctx, invoice, line)),
    ];
    lines.forEach((line, index) =>
      ctx.insert('lineItems', {
        ...line,
        parentType: 'invoice',
        parentId: invoice.id,
        jobId: job.id,
        position: index + 1,
      }),
    );
    return invoice.id;
  },
});
