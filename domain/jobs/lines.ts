import { refuse, refuseField } from '../core/refusal';
import type { LineParent } from '../lines/parent';
import type { Context } from '../operations/context';
import type { Row } from '../records/collections';
import { checkMayWorkOn } from './crews';
import { isMaterial } from './materials';

function checkMayChange(ctx: Context, line: Row<'lineItems'>): void {
  if (ctx.actor.role === 'field' && line.addedBy !== ctx.actor.id) {
    refuse(403, 'common.forbidden');
  }
  if (line.invoiceId) {
    refuse(409, 'quotes.lineBilled');
  }
}

function checkOrderedFieldsUnchanged(line: Row<'lineItems'>, before: Row<'lineItems'>): void {
  for (const fieldName of ['qty', 'supplierId', 'kind'] as const) {
    if (before.ordered && line[fieldName] !== before[fieldName]) {
      refuseField(fieldName, 'jobs.orderedFieldLocked');
    }
  }
}

export const jobLines: LineParent = {
  async saving(ctx, line, before) {
    if (ctx.actor.role === 'field' && !isMaterial(line)) {
      refuse(403, 'common.forbidden');
    }
    if (before) {
      checkMayChange(ctx, before);
      checkOrderedFieldsUnchanged(line, before);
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
