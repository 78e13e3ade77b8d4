import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ReportDefinition } from '@jobwren/domain/reports/definitions';
import { fieldTypes, type ReportField } from '@jobwren/domain/reports/fields';
import { getFieldLabel } from '@jobwren/domain/reports/format';
import { getChartPeriod, type Report } from '@jobwren/domain/reports/report';
import { Inline, Surface, Txt } from '../../components/common';
import { useFormats } from '../../hooks/business';
import { useAccent } from '../../hooks/contexts';
import { colors, meterColors, radius, space } from '../../theme';
import { BarChart } from './BarChart';
import { buildBarGroups, describeGroups } from './chartData';
import { ColumnChart } from './ColumnChart';

/** Any other series has the accent colour. */
const fixedSeriesColors: Partial<Record<ReportField, string>> = {
  quoted: colors.quiet,
  otherMinutes: colors.quiet,
  wonCount: meterColors.under,
  addedValue: meterColors.under,
  cost: meterColors.near,
  owing: meterColors.near,
  unapprovedMinutes: meterColors.near,
};

interface ReportChartProps {
  title: string;
  definition: ReportDefinition;
  report: Report;
}

export function ReportChart({ title, definition, report }: ReportChartProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const accent = useAccent();
  const [width, setWidth] = useState(0);
  const seriesColors = definition.chartSeries.map(
    field => fixedSeriesColors[field] ?? accent.strong,
  );
  const groups = buildBarGroups(definition, report, formats);
  const chartProps = { groups, seriesColors, width };
  const isTimeline = definition.chartType === 'timeline';
  const isMoney = definition.chartSeries.every(field => fieldTypes[field] === 'money');

  return (
    <Surface title={title}>
      <Inline gap="md" wrap aria-hidden>
        {definition.chartSeries.map((field, seriesIndex) => (
          <Inline key={field} gap="xs">
            <View style={[styles.swatch, { backgroundColor: seriesColors[seriesIndex] }]} />
            <Txt variant="label">{getFieldLabel(field)}</Txt>
          </Inline>
        ))}
      </Inline>
      <View
        accessible
        role="img"
        aria-label={`${title}. ${describeGroups(groups)}`}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        {isTimeline ? (
          <ColumnChart
            {...chartProps}
            formatTick={isMoney ? formats.compactMoney : formats.hours}
          />
        ) : (
          <BarChart {...chartProps} />
        )}
      </View>
      {isTimeline && (
        <Txt variant="meta" center>
          {t(`reports.periods.${getChartPeriod(report)}`)}
        </Txt>
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  swatch: { width: space.md, height: space.md, borderRadius: radius.round },
});
