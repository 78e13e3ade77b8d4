import { groupBy, pick } from 'es-toolkit';
import { cents, exact, sum } from '../money/decimal';
import { lineAmount } from '../money/pricing';
import { totalsOf, type Totals } from '../money/totals';
import type { Row } from '../records/collections';
import type { OrderLine } from './records';

type Line = Row<'lineItems'>;

export interface SupplierGroup extends Totals {
  /** Null for the lines that have no supplier yet. */
  supplierId: string | null;
  lines: Line[];
}

export const isOrderable = (line: Line) =>
  line.kind === 'material' && !line.ordered && exact(line.qty).gt(0);

export const buildOrderLine = (line: Line): OrderLine => ({
  ...pick(line, ['code', 'description', 'unit', 'qty', 'cost', 'taxRate']),
  amount: lineAmount(line.qty, line.cost),
});

/** One group per supplier, with its totals at cost. */
export const splitBySupplier = (lines: Line[], taxRate: string): SupplierGroup[] =>
  Object.entries(groupBy(lines, line => line.supplierId ?? '')).map(([supplierId, groupLines]) => ({
    supplierId: supplierId || null,
    lines: groupLines,
    ...totalsOf(groupLines.map(buildOrderLine), taxRate),
  }));

export const sumGroupTotals = (groups: SupplierGroup[]) =>
  cents(sum(groups.map(group => group.total)));
