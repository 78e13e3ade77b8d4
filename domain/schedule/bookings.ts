import { sumBy } from 'es-toolkit';
import type { Row } from '../records/collections';
import { listDays } from '../time/dateRange';
import { minutesBetween } from '../time/rounding';
import { addDays, addMinutes, dayOf, instantAt, wallTimeOf } from '../time/zone';
import type { WorkingHours } from './workingHours';
import {
  addWorkingDays,
  addWorkingMinutes,
  fitIntoWorkingHours,
  getEarlier,
  getLater,
  getWorkday,
  isWorkingDay,
  MAX_SCHEDULE_DAYS,
  type TimeSpan,
} from './workingTime';

type Task = Row<'tasks'>;

/** The part of a booking that falls on one day. */
export interface Segment extends TimeSpan {
  day: string;
}

const DEFAULT_DURATION_MINUTES = 60;

/** `estHours` is labour, so the assignees share it. A task with no estimate takes an hour. */
function getEstimatedMinutes({ estHours, assigneeIds }: Task): number {
  const minutes = Math.round((Number(estHours) * 60) / Math.max(assigneeIds.length, 1));
  return minutes || DEFAULT_DURATION_MINUTES;
}

const isAfterHours = (instant: string, hours: WorkingHours) =>
  wallTimeOf(instant, hours.timeZone) >= hours.workdayEnd;

function estimateSpan(task: Task, start: string, hours: WorkingHours): TimeSpan {
  const minutes = getEstimatedMinutes(task);
  const end = isAfterHours(start, hours)
    ? addMinutes(start, minutes)
    : addWorkingMinutes(start, minutes, hours);
  return { start, end };
}

/** The task's booked time, or null if it has no `start`. A missing `end` follows from the estimate. */
export function getBookedSpan(task: Task, hours: WorkingHours): TimeSpan | null {
  const { start, end } = task;
  if (!start) {
    return null;
  }
  return end && end > start ? { start, end } : estimateSpan(task, start, hours);
}

/**
 * Splits `span` into one segment per day. A span that covers the working hours of several days
 * pauses overnight and on days off. Any other span, such as a night call-out, runs continuously.
 */
export function splitIntoSegments(span: TimeSpan, hours: WorkingHours): Segment[] {
  const from = dayOf(span.start, hours.timeZone);
  const lastDay = dayOf(span.end, hours.timeZone);
  if (from === lastDay) {
    return [{ ...span, day: from }];
  }
  const days = listDays({ from, to: getEarlier(lastDay, addDays(from, MAX_SCHEDULE_DAYS)) });
  const hasDuration = (segment: Segment) => segment.start < segment.end;

  const workdaySegments = days
    .filter(day => day === from || day === lastDay || isWorkingDay(day, hours))
    .map(day => {
      const workday = getWorkday(day, hours);
      return {
        day,
        start: day === from ? span.start : workday.start,
        end: day === lastDay ? span.end : workday.end,
      };
    })
    .filter(hasDuration);
  if (workdaySegments.length > 1) {
    return workdaySegments;
  }
  return days
    .map(day => ({
      day,
      start: getLater(span.start, instantAt(day, '00:00', hours.timeZone)),
      end: getEarlier(span.end, instantAt(addDays(day, 1), '00:00', hours.timeZone)),
    }))
    .filter(hasDuration);
}

export const getWorkMinutes = (span: TimeSpan, hours: WorkingHours) =>
  sumBy(splitIntoSegments(span, hours), segment => minutesBetween(segment.start, segment.end));

/** The task's duration in minutes of work: as booked, or else as estimated. */
export function getTaskMinutes(task: Task, hours: WorkingHours): number {
  const span = getBookedSpan(task, hours);
  return span ? getWorkMinutes(span, hours) : getEstimatedMinutes(task);
}

/** The span that `task` occupies if it is moved to `start`. It keeps its minutes of work. */
export function getMovedSpan(task: Task, start: string, hours: WorkingHours): TimeSpan {
  const { timeZone } = hours;
  const span = getBookedSpan(task, hours);
  if (!span) {
    return estimateSpan(task, start, hours);
  }
  if (start === span.start) {
    return span;
  }
  const minutes = getWorkMinutes(span, hours);
  const isContinuous = minutes === minutesBetween(span.start, span.end);
  if (isContinuous) {
    return { start, end: addMinutes(start, minutes) };
  }
  if (isAfterHours(start, hours)) {
    return fitIntoWorkingHours(start, minutes, hours);
  }
  // A move by whole days keeps overtime on the last day from spilling into one more day.
  const isWholeDayMove = wallTimeOf(start, timeZone) === wallTimeOf(span.start, timeZone);
  if (isWholeDayMove && isAfterHours(span.end, hours)) {
    const laterDayCount = splitIntoSegments(span, hours).length - 1;
    const lastDay = addWorkingDays(dayOf(start, timeZone), laterDayCount, hours);
    return { start, end: instantAt(lastDay, wallTimeOf(span.end, timeZone), timeZone) };
  }
  return { start, end: addWorkingMinutes(start, minutes, hours) };
}
