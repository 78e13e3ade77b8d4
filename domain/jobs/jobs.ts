import { officeStaff } from '../access/roles';
import { takeNumber } from '../business/numbers';
import { recordOperations } from '../operations/recordOperations';

export const jobWrites = recordOperations('jobs', {
  roles: officeStaff,
  defaults: {
    title: async (ctx, job) => (await ctx.related('clients', job.clientId, 'clientId')).name,
  },
  prepare: async (ctx, { row, before }) =>
    before ? row : { ...row, number: await takeNumber(ctx, 'job') },
});
