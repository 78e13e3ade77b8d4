import { cents, sum } from '../money/decimal';
import type { Row } from '../records/collections';
import { costOfLines } from './convert';

/** The lines' amounts less their costs, before tax. */
export const getExpectedProfit = (lines: Row<'lineItems'>[]) =>
  cents(sum(lines.map(line => line.amount)).minus(costOfLines(lines)));
