import { minutesBetween } from '../time/rounding';
import { addDays, addMinutes, dayOf, getWeekday, instantAt } from '../time/zone';
import type { WorkingHours } from './workingHours';

/** ISO instants in UTC, which compare correctly as strings. `end` is exclusive. */
export interface TimeSpan {
  start: string;
  end: string;
}

/** Bounds every loop over days, so that a mistyped estimate or year cannot hang the app. */
export const MAX_SCHEDULE_DAYS = 730;

export const getLater = (first: string, second: string) => (first > second ? first : second);
export const getEarlier = (first: string, second: string) => (first < second ? first : second);

export const isWorkingDay = (day: string, hours: WorkingHours) =>
  hours.workingDays.includes(getWeekday(day));

/** The working hours as instants on `day`, whether or not it is a working day. */
export function getWorkday(day: string, hours: WorkingHours): TimeSpan {
  return {
    start: instantAt(day, hours.workdayStart, hours.timeZone),
    end: instantAt(day, hours.workdayEnd, hours.timeZone),
  };
}

/** The working day `count` working days after `day`, or before it for a negative `count`. */
export function addWorkingDays(day: string, count: number, hours: WorkingHours): string {
  let result = day;
  for (let remaining = Math.abs(count); remaining > 0;) {
    result = addDays(result, Math.sign(count));
    remaining -= isWorkingDay(result, hours) ? 1 : 0;
  }
  return result;
}

/** The first instant within working hours that is not before `instant`. */
function getNextWorkingInstant(instant: string, hours: WorkingHours): string {
  const day = dayOf(instant, hours.timeZone);
  const workday = getWorkday(day, hours);
  return isWorkingDay(day, hours) && instant < workday.end
    ? getLater(instant, workday.start)
    : getWorkday(addWorkingDays(day, 1, hours), hours).start;
}

/**
 * The instant at which `minutes` of work end. Work runs from `start` to the end of that day's
 * working hours, even if `start` is early or on a day off, and continues on later working days.
 */
export function addWorkingMinutes(start: string, minutes: number, hours: WorkingHours): string {
  let day = dayOf(start, hours.timeZone);
  let available: TimeSpan = { start, end: getLater(start, getWorkday(day, hours).end) };
  let remaining = minutes;
  for (let dayCount = 1; dayCount < MAX_SCHEDULE_DAYS; dayCount++) {
    const availableMinutes = Math.max(0, minutesBetween(available.start, available.end));
    if (remaining <= availableMinutes) {
      return addMinutes(available.start, remaining);
    }
    remaining -= availableMinutes;
    day = addWorkingDays(day, 1, hours);
    available = getWorkday(day, hours);
  }
  return available.end;
}

/** The earliest span of `minutes` within working hours that starts at or after `earliestStart`. */
export function fitIntoWorkingHours(
  earliestStart: string,
  minutes: number,
  hours: WorkingHours,
): TimeSpan {
  const start = getNextWorkingInstant(earliestStart, hours);
  return { start, end: addWorkingMinutes(start, minutes, hours) };
}
