import { officeStaff } from '../access/roles';
import { refuse } from '../core/refusal';
import { addHistory } from '../messages/history';
import { queueMail } from '../messages/mail';
import type { Context } from '../operations/context';
import { byId, operation } from '../operations/operation';
import type { Row } from '../records/collections';
import { say, type TextKey } from '../text/say';

type Order = Row<'purchaseOrders'>;

function addOrderHistory(ctx: Context, order: Order, key: TextKey): void {
  const text = say(key, { number: order.number ?? '', supplier: order.parties?.to.name ?? '' });
  addHistory(ctx, { parentType: 'job', parentId: order.jobId, kind: 'order', text });
}

/** Uses the supplier's current email address, so that a retry picks up a corrected one. */
export async function queueOrderMail(ctx: Context, order: Order): Promise<void> {
  const { name, email } = await ctx.related('suppliers', order.supplierId);
  await queueMail(ctx, {
    kind: 'purchaseOrder',
    parentKind: 'purchaseOrders',
    parentId: order.id,
    to: email || refuse(422, 'purchasing.supplierNeedsEmail', { name }),
  });
  ctx.update('purchaseOrders', order, { status: 'draft', mailStatus: 'queued', mailError: '' });
}

export async function recordOrderMail(ctx: Context, mail: Row<'mails'>): Promise<void> {
  const order = await ctx.related('purchaseOrders', mail.parentId);
  const isSent = mail.status === 'sent';
  ctx.update('purchaseOrders', order, {
    status: isSent ? 'sent' : 'send_failed',
    mailStatus: mail.status,
    mailError: mail.error,
    sentAt: mail.sentAt,
  });
  if (isSent) {
    addOrderHistory(ctx, order, 'purchasing.emailed');
  }
}

/** Only a failed order is retried or cancelled. Any other may have reached the supplier. */
async function findFailedOrder(ctx: Context, id: string): Promise<Order> {
  const order = await ctx.find('purchaseOrders', id);
  if (order.status !== 'send_failed') {
    refuse(409, order.status === 'sent' ? 'purchasing.alreadySent' : 'purchasing.alreadySending');
  }
  return order;
}

async function supersedeFailedMails(ctx: Context, orderId: string): Promise<void> {
  for (const mail of await ctx.records.list('mails', { parentId: orderId, status: 'failed' })) {
    ctx.update('mails', mail, { status: 'superseded' });
  }
}

const failedOrderOperation = { kind: 'purchaseOrders', roles: officeStaff, input: byId } as const;

export const retryOrder = operation({
  ...failedOrderOperation,
  route: 'POST /purchase-orders/:id/send',
  title: say('purchasing.retry'),
  seals: true,
  async run(ctx, { id }) {
    await queueOrderMail(ctx, await findFailedOrder(ctx, id));
    return id;
  },
});

export const markOrderSent = operation({
  ...failedOrderOperation,
  route: 'POST /purchase-orders/:id/mark-sent',
  title: say('purchasing.markSent'),
  async run(ctx, { id }) {
    const order = await findFailedOrder(ctx, id);
    await supersedeFailedMails(ctx, id);
    ctx.update('purchaseOrders', order, {
      status: 'sent',
      sentAt: ctx.at,
      mailStatus: null,
      mailError: '',
    });
    addOrderHistory(ctx, order, 'purchasing.handedOver');
    return id;
  },
});

export const deleteOrder = operation({
  ...failedOrderOperation,
  route: 'DELETE /purchase-orders/:id',
  title: say('purchasing.delete'),
  async run(ctx, { id }) {
    const order = await findFailedOrder(ctx, id);
    await supersedeFailedMails(ctx, id);
    for (const line of await ctx.records.list('lineItems', { purchaseOrderId: id })) {
      ctx.update('lineItems', line, { ordered: false, purchaseOrderId: null });
    }
    ctx.records.remove('purchaseOrders', id);
    addOrderHistory(ctx, order, 'purchasing.deleted');
    return id;
  },
});
