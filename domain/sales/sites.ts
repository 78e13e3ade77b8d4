import { officeStaff } from '../access/roles';
import { refuse } from '../core/refusal';
import { recordOperations } from '../operations/recordOperations';

export const siteWrites = recordOperations('sites', {
  roles: officeStaff,
  async removing(ctx, { id: siteId }) {
    if ((await ctx.records.list('jobs', { siteId })).length > 0) {
      refuse(409, 'sales.siteHasJobs');
    }
    for (const quote of await ctx.records.list('quotes', { siteId })) {
      ctx.update('quotes', quote, { siteId: null });
    }
  },
});
