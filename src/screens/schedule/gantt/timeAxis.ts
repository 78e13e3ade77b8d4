import { clamp } from 'es-toolkit';
import { getMovedSpan, getTaskMinutes } from '@jobwren/domain/schedule/bookings';
import type { PlannedTask } from '@jobwren/domain/schedule/plan';
import type { WorkingHours } from '@jobwren/domain/schedule/workingHours';
import {
  fitIntoWorkingHours,
  getEarlier,
  getLater,
  isWorkingDay,
  MAX_SCHEDULE_DAYS,
  type TimeSpan,
} from '@jobwren/domain/schedule/workingTime';
import { listDays } from '@jobwren/domain/time/dateRange';
import {
  addDays,
  dayOf,
  getInstantAtMinute,
  getMinuteOfDay,
  parseWallTime,
} from '@jobwren/domain/time/zone';

export const zoomLevels = ['hours', 'days', 'weeks'] as const;
export type Zoom = (typeof zoomLevels)[number];

const HOUR_WIDTH = 28;
export const DAY_WIDTH = 52;
const DAY_WIDTH_IN_WEEKS = 18;
const SNAP_MINUTES = 30;
/** Calendar days after the last task, which leave room to drag a bar later. */
const TRAILING_DAYS = { hours: 14, days: 35, weeks: 91 };

/** A horizontal axis of working time: one column per working day, spanning its working hours. */
export interface TimeAxis {
  zoom: Zoom;
  hours: WorkingHours;
  days: string[];
  dayWidth: number;
  /** The workday's start and length, in wall-clock minutes. */
  startMinute: number;
  dayMinutes: number;
}

interface AxisOptions {
  zoom: Zoom;
  hours: WorkingHours;
  firstDay: string;
}

/** A day off gets a column only if a task starts or ends on it. */
export function buildTimeAxis(
  plan: PlannedTask[],
  { zoom, hours, firstDay }: AxisOptions,
): TimeAxis {
  const taskDays = new Set(
    plan.flatMap(({ start, end }) => [dayOf(start, hours.timeZone), dayOf(end, hours.timeZone)]),
  );
  const from = [...taskDays].reduce(getEarlier, firstDay);
  const lastDay = addDays([...taskDays].reduce(getLater, from), TRAILING_DAYS[zoom]);
  const days = listDays({ from, to: getEarlier(lastDay, addDays(from, MAX_SCHEDULE_DAYS)) }).filter(
    day => isWorkingDay(day, hours) || taskDays.has(day),
  );
  const startMinute = parseWallTime(hours.workdayStart);
  const dayMinutes = parseWallTime(hours.workdayEnd) - startMinute;
  const dayWidths = {
    hours: Math.max((dayMinutes / 60) * HOUR_WIDTH, 2 * DAY_WIDTH),
    days: DAY_WIDTH,
    weeks: DAY_WIDTH_IN_WEEKS,
  };
  return { zoom, hours, days, dayWidth: dayWidths[zoom], startMinute, dayMinutes };
}

/** The x of `instant`. Time outside working hours collapses onto the boundary between columns. */
export function getAxisX(axis: TimeAxis, instant: string): number {
  const { days, dayWidth, startMinute, dayMinutes, hours } = axis;
  const day = dayOf(instant, hours.timeZone);
  const index = days.findIndex(axisDay => axisDay >= day);
  if (index === -1) {
    return days.length * dayWidth;
  }
  const fraction = (getMinuteOfDay(instant, hours.timeZone) - startMinute) / dayMinutes;
  return (index + (days[index] === day ? clamp(fraction, 0, 1) : 0)) * dayWidth;
}

const getDayAt = ({ days }: TimeAxis, index: number) =>
  days[clamp(index, 0, days.length - 1)] as string;

function shiftByMinutes(axis: TimeAxis, planned: PlannedTask, distance: number): TimeSpan | null {
  const { dayWidth, startMinute, dayMinutes, hours } = axis;
  if (Math.abs((distance / dayWidth) * dayMinutes) < SNAP_MINUTES / 2) {
    return null;
  }
  const position = Math.max(0, getAxisX(axis, planned.start) + distance) / dayWidth;
  const minute =
    startMinute + Math.round(((position % 1) * dayMinutes) / SNAP_MINUTES) * SNAP_MINUTES;
  const start = getInstantAtMinute(getDayAt(axis, Math.floor(position)), minute, hours.timeZone);
  return fitIntoWorkingHours(start, getTaskMinutes(planned.task, hours), hours);
}

function shiftByDays(axis: TimeAxis, planned: PlannedTask, distance: number): TimeSpan | null {
  const { timeZone } = axis.hours;
  const dayCount = Math.round(distance / axis.dayWidth);
  if (dayCount === 0) {
    return null;
  }
  const day = getDayAt(axis, axis.days.indexOf(dayOf(planned.start, timeZone)) + dayCount);
  const start = getInstantAtMinute(day, getMinuteOfDay(planned.start, timeZone), timeZone);
  return getMovedSpan(planned.task, start, axis.hours);
}

/**
 * The span of a bar that is dragged by `distance` points, or null if that is less than one step.
 * A step is half an hour at the `hours` zoom, and otherwise one day at the same time of day.
 */
export function getDraggedSpan(axis: TimeAxis, planned: PlannedTask, distance: number) {
  return (axis.zoom === 'hours' ? shiftByMinutes : shiftByDays)(axis, planned, distance);
}
