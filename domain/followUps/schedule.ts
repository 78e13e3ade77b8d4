import type { WorkingHours } from '../schedule/workingHours';
import { addWorkingDays, isWorkingDay } from '../schedule/workingTime';
import { countDaysBetween, dayOf, wallTimeOf } from '../time/zone';

// Not the business's own hours: a trade's day can start at 06:00.
const SENDING_HOURS = { start: '09:00', end: '17:00' };

export function isSendingTime(instant: string, business: WorkingHours): boolean {
  const wallTime = wallTimeOf(instant, business.timeZone);
  return (
    isWorkingDay(dayOf(instant, business.timeZone), business) &&
    wallTime >= SENDING_HOURS.start &&
    wallTime < SENDING_HOURS.end
  );
}

/**
 * The latest day count of `schedule` that `startDate` has reached since the previous working day.
 * Earlier ones are never caught up, so turning follow-ups on sends no backlog.
 */
export function findDueDayCount(
  schedule: number[],
  startDate: string,
  today: string,
  business: WorkingHours,
): number | undefined {
  const elapsedDays = countDaysBetween(startDate, today);
  const previousElapsedDays = countDaysBetween(startDate, addWorkingDays(today, -1, business));
  return schedule.filter(days => days > previousElapsedDays && days <= elapsedDays).pop();
}
