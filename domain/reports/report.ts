import { say } from '../text/say';
import { dateRangeInput, type DateRange } from '../time/dateRange';
import { countDaysBetween } from '../time/zone';
import type { ReportField } from './fields';

const MAX_RANGE_YEARS = 10;

export const reportInput = dateRangeInput.refine(
  ({ from, to }) => countDaysBetween(from, to) <= MAX_RANGE_YEARS * 366,
  { path: ['to'], error: say('reports.rangeTooLong', { years: MAX_RANGE_YEARS }) },
);

/** Money and percentages are decimal strings. Counts and minutes are numbers. */
export type ReportValue = string | number | null;
export type ReportValues = Partial<Record<ReportField, ReportValue>>;

/** `id` is null on the row for time that was clocked on no job. */
export type ReportRow = ReportValues & { id: string | null };

/** `label` is a period's first day, a lead stage or a record's name, according to `chartType`. */
type ChartPoint = ReportValues & { label: string };

export interface Report extends DateRange {
  generatedAt: string;
  /** These cover all `rowCount` rows, even if `rows` is truncated. */
  totals: ReportValues;
  chart: ChartPoint[];
  rows: ReportRow[];
  rowCount: number;
}

const chartPeriods = [
  { period: 'day', maxDays: 14 },
  { period: 'week', maxDays: 70 },
  { period: 'month', maxDays: 731 },
] as const;

/** The period that one point of a `timeline` chart covers. */
export function getChartPeriod({ from, to }: DateRange) {
  const dayCount = countDaysBetween(from, to) + 1;
  return chartPeriods.find(({ maxDays }) => dayCount <= maxDays)?.period ?? 'year';
}
