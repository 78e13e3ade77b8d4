import type { ReportDefinition } from '@jobwren/domain/reports/definitions';
import { fieldTypes } from '@jobwren/domain/reports/fields';
import { formatField, getFieldLabel, translateValue } from '@jobwren/domain/reports/format';
import { getChartPeriod, type Report } from '@jobwren/domain/reports/report';
import type { Formats } from '@jobwren/domain/text/format';

interface Bar {
  /** In the unit that is displayed: money, hours or a count. */
  value: number;
  valueText: string;
  seriesLabel: string;
}

/** One point of a chart, with a bar for each series. */
export interface BarGroup {
  label: string;
  bars: Bar[];
}

export interface ChartProps {
  groups: BarGroup[];
  seriesColors: string[];
  width: number;
}

function formatPeriodLabel(firstDay: string, report: Report, formats: Formats): string {
  switch (getChartPeriod(report)) {
    case 'year':
      return formats.year(firstDay);
    case 'month':
      return report.chart.length > 12 ? formats.monthAndYear(firstDay) : formats.month(firstDay);
    default:
      return formats.dayAndMonth(firstDay);
  }
}

export function buildBarGroups(
  { chartType, chartSeries }: ReportDefinition,
  report: Report,
  formats: Formats,
): BarGroup[] {
  const labelFormatters = {
    timeline: (label: string) => formatPeriodLabel(label, report, formats),
    stages: (label: string) => translateValue('stage', label),
    ranking: (label: string) => label,
  };
  const points = report.chart.filter(
    point => chartType !== 'ranking' || chartSeries.some(field => Number(point[field]) !== 0),
  );
  return points.map(point => ({
    label: labelFormatters[chartType](point.label),
    bars: chartSeries.map(field => ({
      value: Number(point[field]) / (fieldTypes[field] === 'minutes' ? 60 : 1),
      valueText: formatField(point, field, formats),
      seriesLabel: getFieldLabel(field),
    })),
  }));
}

/** The extent of all values. It includes 0 and 1, so that a scale over it is never degenerate. */
export function getValueDomain(groups: BarGroup[]): [number, number] {
  const values = groups.flatMap(group => group.bars.map(bar => bar.value));
  return [Math.min(0, ...values), Math.max(1, ...values)];
}

/** The chart's values as text, for screen readers. */
export const describeGroups = (groups: BarGroup[]) =>
  groups
    .map(({ label, bars }) => {
      const values = bars.map(bar => `${bar.seriesLabel} ${bar.valueText}`);
      return `${label}: ${values.join(', ')}`;
    })
    .join('. ');
