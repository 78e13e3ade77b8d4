import type { Row } from '../records/collections';
import { addDays, dayOf, instantAt, wallTimeOf } from '../time/zone';

type ClockTimes = Pick<Row<'timeEntries'>, 'clockIn' | 'clockOut'>;

/** A shift as a person enters it: a day and two wall times. `finish` is null while it is open. */
export interface ShiftTimes {
  day: string;
  start: string;
  finish: string | null;
}

export function convertToShiftTimes({ clockIn, clockOut }: ClockTimes, zone: string): ShiftTimes {
  return {
    day: dayOf(clockIn, zone),
    start: wallTimeOf(clockIn, zone),
    finish: clockOut && wallTimeOf(clockOut, zone),
  };
}

/**
 * A `finish` before `start` falls on the next day. An instant of `original` whose wall time was not
 * edited is kept, because a wall time is ambiguous in the hour that a clock change repeats.
 */
export function convertToClockTimes(
  { day, start, finish }: ShiftTimes,
  zone: string,
  original: ClockTimes,
): ClockTimes {
  const before = convertToShiftTimes(original, zone);
  const isStartEdited = day !== before.day || start !== before.start;
  if (!isStartEdited && finish === before.finish) {
    return { clockIn: original.clockIn, clockOut: original.clockOut };
  }
  function resolveInstant(wallDay: string, wallTime: string, instant: string | null): string {
    const isUnchanged =
      instant && dayOf(instant, zone) === wallDay && wallTimeOf(instant, zone) === wallTime;
    return isUnchanged ? instant : instantAt(wallDay, wallTime, zone);
  }
  return {
    clockIn: resolveInstant(day, start, original.clockIn),
    clockOut:
      finish && resolveInstant(addDays(day, finish < start ? 1 : 0), finish, original.clockOut),
  };
}
