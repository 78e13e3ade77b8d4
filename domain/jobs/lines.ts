import { refuse } from '../core/refusal';
import type { LineParent } from '../lines/parent';
import type { Context } from '../operations/context';
import type { Row } from '../records/collections';
import { checkMayWorkOn } from './crews';

function checkMayChange(ctx: Context, line: Row<'lineItems'>): void {
  if (ctx.actor.role === 'field' && line.addedBy !== ctx.actor.id) {
    refuse(403, 'common.forbidden');
  }
  if (line.invoiceId) {
    refuse(409, 'quotes.lineBilled');
  }
}

export const jobLines: LineParent = {
  async saving(ctx, line, before) {
    if (before) {
      checkMayChange(ctx, before);
      return line;
    }
    await checkMayWorkOn(ctx, line.parentId, 'parentId');
    return { ...line, jobId: line.parentId, used: true };
  },
  async removing(ctx, line) {
    checkMayChange(ctx, line);
    if (line.ordered) {
      refuse(409, 'quotes.lineOrdered');
    }
  },
};
