import { everyone } from '../access/roles';
import { refuse } from '../core/refusal';
import { invoiceLines } from '../invoices/lines';
import { jobLines } from '../jobs/lines';
import { kitLines } from '../kits/lines';
import { recordOperations } from '../operations/recordOperations';
import { quoteLines } from '../quotes/lines';
import { nextPosition } from '../records/order';
import { priceLine, setsMoney } from './price';

const parents = { quote: quoteLines, job: jobLines, invoice: invoiceLines, kit: kitLines };

export const lineWrites = recordOperations('lineItems', {
  roles: everyone,
  defaults: {
    position: async (ctx, { parentId }) =>
      nextPosition(await ctx.records.list('lineItems', { parentId })),
  },
  async prepare(ctx, saving) {
    const { row, before, given } = saving;
    if (
      ctx.actor.role === 'field' &&
      (row.parentType !== 'job' || setsMoney(given) || given.taxRate !== undefined)
    ) {
      refuse(403, 'common.forbidden');
    }
    const priced = {
      ...(await priceLine(ctx, saving)),
      addedBy: before ? row.addedBy : ctx.actor.id,
    };
    return parents[row.parentType].saving(ctx, priced, before);
  },
  removing: (ctx, line) => parents[line.parentType].removing(ctx, line),
});

export const lineOperations = Object.values(lineWrites);
