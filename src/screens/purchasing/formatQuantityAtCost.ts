import { compact } from 'es-toolkit';
import type { OrderLine } from '@jobwren/domain/purchasing/records';
import type { Formats } from '@jobwren/domain/text/format';

/** For example "100 m × $1.84". */
export const formatQuantityAtCost = (
  { qty, unit, cost }: Pick<OrderLine, 'qty' | 'unit' | 'cost'>,
  { number, unitPrice }: Formats,
) => compact([number(qty), unit, '×', unitPrice(cost)]).join('\u00a0');
