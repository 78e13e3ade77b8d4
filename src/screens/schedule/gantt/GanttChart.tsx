import { clamp, isEqual, keyBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  findLastPredecessor,
  planTasks,
  pushDependents,
  type PlannedTask,
} from '@jobwren/domain/schedule/plan';
import { getTaskMinutes } from '@jobwren/domain/schedule/bookings';
import type { WorkingHours } from '@jobwren/domain/schedule/workingHours';
import {
  fitIntoWorkingHours,
  getEarlier,
  type TimeSpan,
} from '@jobwren/domain/schedule/workingTime';
import { addDays, dayOf } from '@jobwren/domain/time/zone';
import { dotted } from '../../../components/common';
import { useBusiness, useFormats, useIsOffice } from '../../../hooks/business';
import { useNow } from '../../../hooks/time';
import { size, space } from '../../../theme';
import { Draggable } from '../grid/Draggable';
import type { Frame, Point, Size } from '../grid/gridController';
import { ScrollGrid } from '../grid/ScrollGrid';
import { useGridDrag } from '../grid/useGridDrag';
import { MoveSnackbar } from '../MoveSnackbar';
import { useMoveBooking } from '../useBookingMove';
import { layOutBars, ROW_HEIGHT, type Bar } from './bars';
import { DateLabels, TaskLabels } from './GanttAxes';
import { GanttDrawing } from './GanttDrawing';
import { buildTimeAxis, getAxisX, getDraggedSpan, type Zoom } from './timeAxis';

const GUTTER_WIDTH = 124;
const HEADER_HEIGHT = 44;
const LEADING_DAYS = 7;
const REGION_STEP = 100;

/** The part of the content near the viewport. It changes once per `REGION_STEP` of scrolling. */
function useDrawnRegion(content: Size) {
  const screen = useWindowDimensions();
  const [origin, setOrigin] = useState<Point>({ x: 0, y: 0 });
  const region = useMemo((): Frame => {
    const width = Math.min(content.width, screen.width + 4 * REGION_STEP);
    const height = Math.min(content.height, screen.height + 2 * REGION_STEP);
    const left = clamp(origin.x, 0, content.width - width);
    return { left, top: clamp(origin.y, 0, content.height - height), width, height };
  }, [origin, screen, content.width, content.height]);

  function followScroll(offset: Point) {
    const snapToStep = (value: number) => (Math.round(value / REGION_STEP) - 2) * REGION_STEP;
    const next = { x: snapToStep(offset.x), y: snapToStep(offset.y) };
    setOrigin(previous => (isEqual(previous, next) ? previous : next));
  }
  return { region, followScroll };
}

/** The plan as it would be if `moved` were dropped, with its dependents pushed. */
function previewMove(
  plan: PlannedTask[],
  moved: PlannedTask,
  hours: WorkingHours,
  planStart: string,
) {
  const tasks = plan.map(({ task }) => task);
  const changed = keyBy([moved, ...pushDependents(tasks, moved, hours)], ({ task }) => task.id);
  const movedTasks = tasks.map(task => {
    const { start, end } = changed[task.id] ?? task;
    return { ...task, start, end };
  });
  return planTasks(movedTasks, hours, planStart);
}

/** A bar's touch target, which is at least as large as a thumb. */
function getTouchFrame({ left, width, centerY }: Bar): Frame {
  const touchWidth = Math.max(width, size.touch);
  return {
    left: left - (touchWidth - width) / 2,
    top: centerY - size.touch / 2,
    width: touchWidth,
    height: size.touch,
  };
}

interface GanttChartProps {
  plan: PlannedTask[];
  /** The instant from which `plan` places unbooked tasks. */
  planStart: string;
  zoom: Zoom;
  onSelect(taskId: string): void;
}

export function GanttChart({ plan, planStart, zoom, onSelect }: GanttChartProps) {
  const { t } = useTranslation();
  const hours = useBusiness();
  const formats = useFormats();
  const isOffice = useIsOffice();
  const now = useNow();
  const moveBooking = useMoveBooking();

  // Fixed when the chart opens, so that moving the first task does not shift every column.
  const [firstDay] = useState(() => {
    const firstStart = plan.map(({ start }) => start).reduce(getEarlier);
    return addDays(dayOf(firstStart, hours.timeZone), -LEADING_DAYS);
  });
  const axis = useMemo(
    () => buildTimeAxis(plan, { zoom, hours, firstDay }),
    [plan, zoom, hours, firstDay],
  );
  const bars = useMemo(() => layOutBars(plan, axis), [plan, axis]);
  const contentSize = { width: axis.days.length * axis.dayWidth, height: plan.length * ROW_HEIGHT };
  const { region, followScroll } = useDrawnRegion(contentSize);

  const { grid, drag, handlers } = useGridDrag<PlannedTask, TimeSpan>({
    scrollsVertically: false,
    resolveTarget(planned, { displacement }) {
      const span = getDraggedSpan(axis, planned, displacement.x);
      const predecessor = findLastPredecessor(
        planned.task,
        plan.map(({ task }) => task),
        hours,
      );
      return span && predecessor && span.start < predecessor.end
        ? fitIntoWorkingHours(predecessor.end, getTaskMinutes(planned.task, hours), hours)
        : span;
    },
    onDrop: ({ task }, span) => moveBooking({ id: task.id, ...span }),
  });
  const moved = drag?.target && { task: drag.item.task, ...drag.target };
  const todayX = getAxisX(axis, now);
  const focusedBar = bars.find(bar => bar.task.status !== 'done') ?? bars[0];

  return (
    <View style={styles.chart}>
      <ScrollGrid
        controller={grid}
        contentSize={contentSize}
        initialOffset={{ x: Math.max(0, (focusedBar?.left ?? 0) - size.touch - space.sm), y: 0 }}
        header={<DateLabels axis={axis} region={region} />}
        headerHeight={HEADER_HEIGHT}
        gutter={<TaskLabels plan={plan} onSelect={onSelect} />}
        gutterWidth={GUTTER_WIDTH}
        scrollEnabled={!drag}
        onScroll={followScroll}
      >
        <GanttDrawing
          bars={moved ? layOutBars(previewMove(plan, moved, hours, planStart), axis) : bars}
          region={region}
          dayWidth={axis.dayWidth}
          todayX={todayX > 0 && todayX < contentSize.width ? todayX : undefined}
        />
        {bars.map(bar => (
          <Draggable<PlannedTask>
            key={bar.task.id}
            item={bar}
            handlers={isOffice && bar.task.status !== 'done' ? handlers : undefined}
            label={dotted(bar.task.name, formats.span(bar.start, bar.end))}
            onPress={() => onSelect(bar.task.id)}
            style={[styles.handle, getTouchFrame(bar)]}
          />
        ))}
      </ScrollGrid>
      <MoveSnackbar
        dragText={drag && (moved ? formats.span(moved.start, moved.end) : t('schedule.slideHint'))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ chart: { flex: 1 }, handle: { position: 'absolute' } });
