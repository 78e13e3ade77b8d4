import { compact, pick, sortBy } from 'es-toolkit';
import { refuseField } from '../core/refusal';
import { labourAmount, lineAmount } from '../money/pricing';
import { derivedId, type Context } from '../operations/context';
import type { Row } from '../records/collections';
import { inOrder } from '../records/order';
import { formatsFor } from '../text/format';
import { say } from '../text/say';
import { hoursOf } from '../time/rounding';
import { dayOf } from '../time/zone';
import type { JobBilling } from './jobBilling';
import type { NewInvoiceLine } from './lines';

/** What a work record is billed as. It carries no cost, since the office may not see cost rates. */
export function chargeFor({ roundedMinutes, chargeRate }: Row<'workRecords'>) {
  const amount = labourAmount(roundedMinutes, chargeRate);
  const hours = hoursOf(roundedMinutes);
  // 10 minutes is no exact number of hours. Where that would lose a cent, bill it as one item.
  return lineAmount(hours, chargeRate) === amount
    ? { qty: hours, unit: say('invoices.hourUnit'), sell: chargeRate, amount }
    : { qty: '1', unit: '', sell: amount, amount };
}

/** Copies a line of a job or a quote for the invoice `invoiceId`. */
export const copyLine = (invoiceId: string, line: Row<'lineItems'>): NewInvoiceLine => ({
  ...pick(line, ['kind', 'code', 'description', 'unit', 'qty', 'taxRate', 'needsPrice']),
  ...pick(line, ['cost', 'marginPct', 'sell', 'amount']),
  id: derivedId(invoiceId, line.id),
  sourceLineId: line.id,
});

/** Claims the work records `ids` for the invoice `invoiceId`, and returns a line for each. */
export async function claimWorkRecords(
  ctx: Context,
  { job }: JobBilling,
  invoiceId: string,
  ids: string[],
): Promise<NewInvoiceLine[]> {
  const { date } = formatsFor(await ctx.business());
  const records = await Promise.all(ids.map(id => ctx.find('workRecords', id, 'workRecordIds')));
  return Promise.all(
    sortBy(records, ['start']).map(async record => {
      // The description is exported to accounting packages, so it has no no-break spaces.
      const workDate = date(record.start).replace(/\s/g, ' ');
      const name = `${(await ctx.related('tasks', record.taskId)).name}, ${workDate}`;
      if (record.jobId !== job.id) {
        refuseField('workRecordIds', 'invoices.otherJob', { name });
      }
      if (record.invoiceId) {
        refuseField('workRecordIds', 'invoices.alreadyBilled', { name }, 409);
      }
      ctx.update('workRecords', record, { invoiceId });
      return {
        ...chargeFor(record),
        id: derivedId(invoiceId, record.id),
        kind: 'labour' as const,
        description: compact([name, record.notes]).join('\n'),
        workRecordId: record.id,
      };
    }),
  );
}

/** Returns the day on which the latest of the work records `ids` began, or null if there are none. */
export async function getLastWorkDay(ctx: Context, ids: string[]): Promise<string | null> {
  const records = await Promise.all(ids.map(id => ctx.related('workRecords', id)));
  const latest = sortBy(records, ['start']).at(-1);
  return latest ? dayOf(latest.start, (await ctx.business()).timeZone) : null;
}

/** Claims the job's lines `ids` for the invoice `invoiceId`, and returns a copy of each. */
export async function claimJobLines(
  ctx: Context,
  { job, claimable }: JobBilling,
  invoiceId: string,
  ids: string[],
): Promise<NewInvoiceLine[]> {
  const claimableIds = new Set(claimable.lines.map(line => line.id));
  const lines = await Promise.all(ids.map(id => ctx.find('lineItems', id, 'lineIds')));
  return inOrder(lines).map(line => {
    if (line.parentId !== job.id) {
      refuseField('lineIds', 'invoices.otherJob', { name: line.description });
    }
    if (!claimableIds.has(line.id)) {
      refuseField('lineIds', 'invoices.alreadyBilled', { name: line.description }, 409);
    }
    ctx.update('lineItems', line, { invoiceId });
    return copyLine(invoiceId, line);
  });
}
