import { addDays, dayOf, instantAt } from '../time/zone';

export const DEFAULT_REMINDER_TIME = '09:00';
const HOUR_MS = 60 * 60 * 1000;

/** Reminder instants to offer at `now`. Day presets are wall-clock times in `timeZone`. */
export function getReminderPresets(now: string, timeZone: string) {
  const getMorningAfter = (days: number) =>
    instantAt(addDays(dayOf(now, timeZone), days), DEFAULT_REMINDER_TIME, timeZone);
  return [
    { name: 'inOneHour', at: new Date(Date.parse(now) + HOUR_MS).toISOString() },
    { name: 'tomorrow', at: getMorningAfter(1) },
    { name: 'inThreeDays', at: getMorningAfter(3) },
    { name: 'inOneWeek', at: getMorningAfter(7) },
    { name: 'inTwoWeeks', at: getMorningAfter(14) },
    { name: 'inFourWeeks', at: getMorningAfter(28) },
  ] as const;
}
