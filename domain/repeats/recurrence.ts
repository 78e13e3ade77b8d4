import moment from 'moment-timezone';
import type { Row } from '../records/collections';
import type { WorkingHours } from '../schedule/workingHours';
import { addWorkingDays, isWorkingDay } from '../schedule/workingTime';
import { addDays } from '../time/zone';

// Occurrences are plain dates, so no clock change can move one.

type Repeat = Row<'repeatJobs'>;
type Recurrence = Pick<Repeat, 'interval' | 'unit' | 'dayOfMonth'>;

export const getDayOfMonth = (date: string) => moment.utc(date).date();

/** The `dayOfMonth` that `date` implies. A month's last day stands for any later `previousDay`. */
export function inferDayOfMonth(date: string, previousDay: number): number {
  const day = getDayOfMonth(date);
  return day === moment.utc(date).daysInMonth() ? Math.max(day, previousDay) : day;
}

/** The occurrence after `date`. A month without `dayOfMonth` has its occurrence on its last day. */
export function getNextOccurrence({ interval, unit, dayOfMonth }: Recurrence, date: string) {
  if (unit === 'weeks') {
    return addDays(date, 7 * interval);
  }
  const month = moment.utc(date).add(interval, 'months');
  return month.date(Math.min(dayOfMonth, month.daysInMonth())).format('YYYY-MM-DD');
}

/** The first occurrence, counted from `date`, that is not before `earliestDate`. */
export function skipOccurrences(recurrence: Recurrence, date: string, earliestDate: string) {
  let occurrence = date;
  while (occurrence < earliestDate) {
    occurrence = getNextOccurrence(recurrence, occurrence);
  }
  return occurrence;
}

export const hasRepeatEnded = ({ nextDate, endDate }: Pick<Repeat, 'nextDate' | 'endDate'>) =>
  endDate !== null && nextDate > endDate;

/** Whether `repeat` can still create jobs, now or once it is resumed. */
export const isRepeatOpen = (repeat: Repeat) =>
  repeat.status !== 'stopped' && !hasRepeatEnded(repeat);

/** Up to `count` occurrences that have no job yet. */
export function listOccurrences(
  repeat: Recurrence & Pick<Repeat, 'nextDate' | 'endDate'>,
  count: number,
): string[] {
  const dates: string[] = [];
  let { nextDate } = repeat;
  while (dates.length < count && !hasRepeatEnded({ nextDate, endDate: repeat.endDate })) {
    dates.push(nextDate);
    nextDate = getNextOccurrence(repeat, nextDate);
  }
  return dates;
}

/** The day on which work that falls on `date` is booked. */
export const getVisitDay = (
  { workingDaysOnly }: Pick<Repeat, 'workingDaysOnly'>,
  date: string,
  hours: WorkingHours,
) => (workingDaysOnly && !isWorkingDay(date, hours) ? addWorkingDays(date, 1, hours) : date);

/** The first date from `today` on that is a whole number of intervals after `jobDay`. */
export function suggestNextDate(
  frequency: Pick<Repeat, 'interval' | 'unit'>,
  jobDay: string,
  today: string,
): string {
  const recurrence = { ...frequency, dayOfMonth: getDayOfMonth(jobDay) };
  return skipOccurrences(recurrence, getNextOccurrence(recurrence, jobDay), today);
}
