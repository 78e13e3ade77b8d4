import type { LineParent } from '../lines/parent';
import { checkUnconverted } from './quotes';

export const quoteLines: LineParent = {
  async saving(ctx, line) {
    checkUnconverted(await ctx.find('quotes', line.parentId, 'parentId'));
    return line;
  },
  async removing(ctx, line) {
    checkUnconverted(await ctx.find('quotes', line.parentId));
  },
};
