import { scaleLinear } from 'd3-scale';
import { Fragment } from 'react';
import Svg, { Line, Rect } from 'react-native-svg';
import { colors, space } from '../../theme';
import { getValueDomain, type ChartProps } from './chartData';
import { ChartLabel, estimateLabelWidth, LABEL_FONT_SIZE } from './ChartLabel';

const CHART_HEIGHT = 200;
const X_AXIS_HEIGHT = 24;
const TICK_COUNT = 4;
const MAX_BAR_WIDTH = 28;
/** The fraction of a group's width that its bars fill. */
const BAR_FILL_RATIO = 0.72;

interface ColumnChartProps extends ChartProps {
  formatTick(value: number): string;
}

/** Vertical bars for consecutive periods, over a value axis. */
export function ColumnChart({ groups, seriesColors, width, formatTick }: ColumnChartProps) {
  const getY = scaleLinear(getValueDomain(groups), [CHART_HEIGHT - X_AXIS_HEIGHT, space.sm]).nice(
    TICK_COUNT,
  );
  const ticks = getY.ticks(TICK_COUNT).filter(Number.isInteger);
  const plotLeft = estimateLabelWidth(ticks.map(formatTick)) + space.sm;
  const groupWidth = Math.max(1, (width - plotLeft) / groups.length);
  const labelWidth = estimateLabelWidth(groups.map(group => group.label));
  const labelStep = Math.ceil((labelWidth + space.xs) / groupWidth);

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      {ticks.map(tick => (
        <Fragment key={tick}>
          <Line
            x1={plotLeft}
            x2={width}
            y1={getY(tick)}
            y2={getY(tick)}
            stroke={tick === 0 ? colors.quiet : colors.border}
          />
          <ChartLabel x={plotLeft - space.sm} y={getY(tick)} textAnchor="end">
            {formatTick(tick)}
          </ChartLabel>
        </Fragment>
      ))}
      {groups.map(({ label, bars }, groupIndex) => {
        const centerX = plotLeft + (groupIndex + 0.5) * groupWidth;
        const barWidth = Math.min((groupWidth * BAR_FILL_RATIO) / bars.length, MAX_BAR_WIDTH);
        const hasLabel = groupIndex % labelStep === 0 && centerX + labelWidth / 2 <= width;
        return (
          <Fragment key={groupIndex}>
            {bars.map(({ value }, seriesIndex) => (
              <Rect
                key={seriesIndex}
                x={centerX + (seriesIndex - bars.length / 2) * barWidth}
                y={getY(Math.max(value, 0))}
                width={barWidth}
                height={Math.abs(getY(value) - getY(0))}
                rx={2}
                fill={seriesColors[seriesIndex]}
              />
            ))}
            {hasLabel && (
              <ChartLabel x={centerX} y={CHART_HEIGHT - LABEL_FONT_SIZE} textAnchor="middle">
                {label}
              </ChartLabel>
            )}
          </Fragment>
        );
      })}
    </Svg>
  );
}
