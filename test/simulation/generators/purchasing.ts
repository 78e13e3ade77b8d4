import { generateId } from './inputSource';

const isOrderable = line =>
  line.parentType === 'job' && line.kind === 'material' && line.supplierId && !line.ordered;

const generateFailedOrderId = generateId('purchaseOrders', order => order.status === 'send_failed');

export const purchasingGenerators = {
  'POST /suppliers': ({ nextLabel, nextEmail }) => ({ name: nextLabel(), email: nextEmail() }),
  'PATCH /suppliers/:id': ({ pickId, pickFields, nextLabel, nextEmail }) => ({
    id: pickId('suppliers'),
    ...pickFields({ name: nextLabel(), email: nextEmail() }),
  }),
  'DELETE /suppliers/:id': generateId('suppliers'),

  'POST /jobs/:id/order': ({ pickRow, pickId }) => {
    const { id, jobId } = pickRow('lineItems', isOrderable);
    const otherId = pickId('lineItems', line => isOrderable(line) && line.jobId === jobId);
    return { id: jobId, lineIds: [id, otherId] };
  },
  'POST /quotes/:id/order': ({ pickRow, view }) => {
    const { sourceLineId } = pickRow(
      'lineItems',
      line => isOrderable(line) && view.get('lineItems', line.sourceLineId),
    );
    return { id: view.get('lineItems', sourceLineId).parentId, lineIds: [sourceLineId] };
  },
  'POST /purchase-orders/:id/send': generateFailedOrderId,
  'POST /purchase-orders/:id/mark-sent': generateFailedOrderId,
  'DELETE /purchase-orders/:id': generateFailedOrderId,
};

const routes = Object.keys(purchasingGenerators);
export const ORDER_ROUTES = routes.filter(route => route.endsWith('/order'));
/** These apply only after one of `ORDER_ROUTES` has made an order whose mail failed. */
export const FAILED_ORDER_ROUTES = routes.filter(route => route.includes('/purchase-orders/'));
