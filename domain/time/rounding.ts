import { exact } from '../money/decimal';

/** Seconds are dropped, so that a duration agrees with the two clock times shown beside it. */
export const minuteOf = (instant: string) => Math.floor(Date.parse(instant) / 60_000);

export const minutesBetween = (start: string, end: string) => minuteOf(end) - minuteOf(start);

/** Rounds up from half an interval counted in whole minutes: 7 of 15, 5 of 10. */
export function roundMinutes(minutes: number, interval: number): number {
  const over = minutes % interval;
  return over > 0 && over >= Math.floor(interval / 2) ? minutes - over + interval : minutes - over;
}

export const hoursOf = (minutes: number) => exact(minutes).div(60).toDecimalPlaces(4).toFixed();
