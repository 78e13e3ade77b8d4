import { officeStaff } from '../access/roles';
import { refuse } from '../core/refusal';
import { recordOperations } from '../operations/recordOperations';

export const supplierWrites = recordOperations('suppliers', {
  roles: officeStaff,
  async removing(ctx, { id: supplierId }) {
    const orders = await ctx.records.list('purchaseOrders', { supplierId });
    if (orders.length > 0) {
      refuse(409, 'purchasing.supplierHasOrders');
    }
    for (const line of await ctx.records.list('lineItems', { supplierId })) {
      ctx.update('lineItems', line, { supplierId: null, priceItemId: null });
    }
  },
});
