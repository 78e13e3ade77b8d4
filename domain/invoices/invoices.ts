import { officeStaff } from '../access/roles';
import { refuse } from '../core/refusal';
import { addHistory } from '../messages/history';
import type { Context } from '../operations/context';
import { byId, operation } from '../operations/operation';
import { recordOperations } from '../operations/recordOperations';
import { say } from '../text/say';
import { checkNotVoid, checkUnpaid, releaseClaim, withMoneyChanged } from './lines';

async function releaseClaims(ctx: Context, invoiceId: string): Promise<void> {
  for (const line of await ctx.records.list('lineItems', { parentId: invoiceId })) {
    await releaseClaim(ctx, line);
  }
}

export const { update: updateInvoice, remove: removeInvoice } = recordOperations('invoices', {
  roles: officeStaff,
  prepare(_ctx, { row, before }) {
    checkNotVoid(row);
    return row.taxRate === before?.taxRate ? row : withMoneyChanged(row);
  },
  async removing(ctx, invoice) {
    if (invoice.status !== 'draft') {
      refuse(409, 'invoices.isIssued');
    }
    await releaseClaims(ctx, invoice.id);
    await ctx.records.removeAll('lineItems', { parentId: invoice.id });
  },
});

export const voidInvoice = operation({
  route: 'POST /invoices/:id/void',
  title: say('invoices.void'),
  kind: 'invoices',
  roles: officeStaff,
  input: byId,
  async run(ctx, { id }) {
    const invoice = await ctx.find('invoices', id);
    checkUnpaid(invoice);
    if (invoice.status === 'draft') {
      refuse(409, 'invoices.isDraft');
    }
    await releaseClaims(ctx, id);
    const text = say('invoices.voided', { number: invoice.number ?? '' });
    addHistory(ctx, { parentType: 'job', parentId: invoice.jobId, kind: 'invoice', text });
    return ctx.update('invoices', invoice, { status: 'void', needsResend: false }).id;
  },
});
