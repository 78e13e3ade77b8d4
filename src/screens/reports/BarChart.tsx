import { scaleLinear } from 'd3-scale';
import { Fragment } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { Stack, Txt } from '../../components/common';
import { colors, space } from '../../theme';
import { getValueDomain, type ChartProps } from './chartData';
import { ChartLabel, estimateLabelWidth } from './ChartLabel';

const ROW_HEIGHT = 18;
const BAR_HEIGHT = 14;
const MIN_BAR_WIDTH = 2;

/** Horizontal bars under each group's label, each followed by its value. */
export function BarChart({ groups, seriesColors, width }: ChartProps) {
  const valueTexts = groups.flatMap(group => group.bars.map(bar => bar.valueText));
  const plotWidth = Math.max(0, width - estimateLabelWidth(valueTexts) - space.sm);
  const getX = scaleLinear(getValueDomain(groups), [0, plotWidth]);

  return (
    <Stack>
      {groups.map(({ label, bars }, groupIndex) => (
        <Stack key={groupIndex} gap="none">
          <Txt variant="label" numberOfLines={1}>
            {label}
          </Txt>
          <Svg width={width} height={bars.length * ROW_HEIGHT}>
            {bars.map(({ value, valueText }, seriesIndex) => {
              const left = getX(Math.min(value, 0));
              const right = getX(Math.max(value, 0));
              const centerY = (seriesIndex + 0.5) * ROW_HEIGHT;
              return (
                <Fragment key={seriesIndex}>
                  <Rect
                    x={left}
                    y={centerY - BAR_HEIGHT / 2}
                    width={Math.max(right - left, MIN_BAR_WIDTH)}
                    height={BAR_HEIGHT}
                    rx={space.xs}
                    fill={seriesColors[seriesIndex]}
                  />
                  <ChartLabel x={right + space.sm} y={centerY} fill={colors.text}>
                    {valueText}
                  </ChartLabel>
                </Fragment>
              );
            })}
          </Svg>
        </Stack>
      ))}
    </Stack>
  );
}
