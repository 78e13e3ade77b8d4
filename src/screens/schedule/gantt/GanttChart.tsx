import { keyBy } from 'es-toolkit';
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
import { Draggable } from '../grid/Draggable';
import { ScrollGrid } from '../grid/ScrollGrid';
import { areIntersecting, useDrawnRegion } from '../grid/useDrawnRegion';
import { useGridDrag } from '../grid/useGridDrag';
import { MoveSnackbar } from '../MoveSnackbar';
import { useMoveBooking } from '../useBookingMove';
import { getInitialScrollX, getTouchFrame, layOutBars, ROW_HEIGHT } from './bars';
import { DateLabels, TaskLabels } from './GanttAxes';
import { GanttDrawing } from './GanttDrawing';
import { buildTimeAxis, getAxisX, getDraggedSpan, type Zoom } from './timeAxis';

const GUTTER_WIDTH = 124;
const HEADER_HEIGHT = 44;
const LEADING_DAYS = 7;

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
  const [chartHeight, setChartHeight] = useState(0);
  const contentSize = {
    width: axis.days.length * axis.dayWidth,
    // One spare row lets the last task scroll clear of the snackbar.
    height: Math.max((plan.length + 1) * ROW_HEIGHT, chartHeight - HEADER_HEIGHT),
  };
  const viewportWidth = useWindowDimensions().width - GUTTER_WIDTH;
  const initialOffset = { x: getInitialScrollX(bars, axis.dayWidth, viewportWidth), y: 0 };
  const { region, followScroll } = useDrawnRegion(contentSize, initialOffset);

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
  const touchableBars = bars.filter(
    bar => bar.task.id === drag?.item.task.id || areIntersecting(getTouchFrame(bar), region),
  );

  return (
    <View style={styles.chart} onLayout={event => setChartHeight(event.nativeEvent.layout.height)}>
      <ScrollGrid
        controller={grid}
        contentSize={contentSize}
        initialOffset={initialOffset}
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
        {touchableBars.map(bar => (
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
