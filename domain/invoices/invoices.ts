import { officeStaff } from '../access/roles';
import { refuse } from '../core/refusal';
import type { Context } from '../operations/context';
import { byId, operation } from '../operations/operation';
import { recordOperations } from '../operations/recordOperations';
import { say } from '../text/say';
import { cancelPendingMail } from './delivery';
import { withDefaultDates } from './issue';
import { checkNotDeducted, releaseClaim, withMoneyChanged } from './lines';
import { addInvoiceHistory, checkIssued, checkNotVoid, checkUnpaid, updateBalance } from './status';

async function releaseClaims(ctx: Context, invoiceId: string): Promise<void> {
  const lines = await ctx.records.list('lineItems', { parentId: invoiceId });
  lines.forEach(checkNotDeducted);
  await Promise.all(lines.map(line => releaseClaim(ctx, line)));
}

export const { update: updateInvoice, remove: removeInvoice } = recordOperations('invoices', {
  roles: officeStaff,
  async prepare(ctx, { row, before }) {
    checkNotVoid(row);
    const invoice = withDefaultDates(row, await ctx.business());
    return invoice.taxRate === before?.taxRate ? invoice : withMoneyChanged(invoice);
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
    checkIssued(invoice);
    checkUnpaid(invoice);
    await releaseClaims(ctx, id);
    await cancelPendingMail(ctx, id, ['queued', 'failed']);
    ctx.update('invoices', invoice, { status: 'void', needsResend: false, mailStatus: null });
    if (invoice.creditedInvoiceId) {
      await updateBalance(ctx, await ctx.related('invoices', invoice.creditedInvoiceId));
    }
    addInvoiceHistory(ctx, invoice, 'invoices.history.voided');
    return id;
  },
});

export const { create: createWriteOff, remove: removeWriteOff } = recordOperations('writeOffs', {
  roles: officeStaff,
});
