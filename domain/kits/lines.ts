import { refuse } from '../core/refusal';
import type { LineParent } from '../lines/parent';
import { MAX_KIT_ITEMS } from './records';

export const kitLines: LineParent = {
  async saving(ctx, line, before) {
    const { id: parentId } = await ctx.find('kits', line.parentId, 'parentId');
    if (!before && (await ctx.records.list('lineItems', { parentId })).length >= MAX_KIT_ITEMS) {
      refuse(422, 'kits.tooManyItems', { limit: MAX_KIT_ITEMS });
    }
    return line;
  },
  async removing(ctx, line) {
    await ctx.find('kits', line.parentId);
  },
};
