import { compact, keyBy, range } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Path, Rect } from 'react-native-svg';
import { colors, tones } from '../../../theme';
import type { Frame } from '../grid/gridController';
import { BAR_HEIGHT, getBarTone, getProgress, isOutOfOrder, ROW_HEIGHT, type Bar } from './bars';

const CORNER_RADIUS = 6;
const ARROW_SIZE = 4;
const ARROW_CLEARANCE = 12;

function TaskBar({ bar: { task, left, width, centerY } }: { bar: Bar }) {
  const { strong, tint } = tones[getBarTone(task)];
  const shape = { x: left, y: centerY - BAR_HEIGHT / 2, height: BAR_HEIGHT, rx: CORNER_RADIUS };
  return (
    <G>
      <Rect
        {...shape}
        width={width}
        fill={task.start ? tint : colors.surface}
        stroke={strong}
        strokeWidth={1.5}
        strokeDasharray={task.start ? undefined : '4 3'}
      />
      <Rect {...shape} width={width * Math.min(1, getProgress(task))} fill={strong} />
    </G>
  );
}

/** Runs from the end of `from` to the start of `to`, which is always on a lower row. */
function DependencyArrow({ from, to }: { from: Bar; to: Bar }) {
  const color = isOutOfOrder(from, to) ? colors.danger : colors.quiet;
  const startX = from.left + from.width;
  const turnX = to.left - ARROW_CLEARANCE;
  // With no room between the bars, the line doubles back along the foot of the first row.
  const detour = turnX > startX ? '' : `h${ARROW_CLEARANCE / 2} V${from.centerY + ROW_HEIGHT / 2}`;
  return (
    <G>
      <Path
        d={`M${startX} ${from.centerY} ${detour} H${turnX} V${to.centerY} H${to.left - ARROW_SIZE}`}
        fill="none"
        stroke={color}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <Path
        d={`M${to.left} ${to.centerY} l${-1.5 * ARROW_SIZE} ${-ARROW_SIZE} v${2 * ARROW_SIZE} z`}
        fill={color}
      />
    </G>
  );
}

/** The multiples of `step` from `start` to `start + length`. */
const listGridLines = (start: number, length: number, step: number) =>
  range(Math.floor(start / step) + 1, Math.floor((start + length) / step) + 1).map(
    index => index * step,
  );

interface GanttDrawingProps {
  bars: Bar[];
  /** The part of the chart to draw. Android rasterizes an SVG whole, so a full chart would not fit. */
  region: Frame;
  dayWidth: number;
  todayX?: number;
}

export function GanttDrawing({ bars, region, dayWidth, todayX }: GanttDrawingProps) {
  const { left, top, width, height } = region;
  const barsById = keyBy(bars, bar => bar.task.id);
  return (
    <View aria-hidden style={[styles.drawing, region]}>
      <Svg width={width} height={height} viewBox={`${left} ${top} ${width} ${height}`}>
        {listGridLines(top, height, ROW_HEIGHT).map(y => (
          <Line
            key={y}
            x1={left}
            x2={left + width}
            y1={y - 0.5}
            y2={y - 0.5}
            stroke={colors.sunken}
          />
        ))}
        {listGridLines(left, width, dayWidth).map(x => (
          <Line key={x} x1={x} x2={x} y1={top} y2={top + height} stroke={colors.border} />
        ))}
        {todayX !== undefined && (
          <Line
            x1={todayX}
            x2={todayX}
            y1={top}
            y2={top + height}
            stroke={colors.danger}
            strokeWidth={2}
          />
        )}
        {bars.flatMap(bar =>
          compact(bar.task.dependsOn.map(id => barsById[id])).map(predecessor => (
            <DependencyArrow key={predecessor.task.id + bar.task.id} from={predecessor} to={bar} />
          )),
        )}
        {bars.map(bar => (
          <TaskBar key={bar.task.id} bar={bar} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ drawing: { position: 'absolute', pointerEvents: 'none' } });
