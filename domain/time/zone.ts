// moment-timezone carries its own zone data. Hermes has refused valid zone names in Intl,
// and the phone must reach the same day as the server.
import moment from 'moment-timezone';

const DAY = 'YYYY-MM-DD';
const MILLISECONDS_PER_MINUTE = 60_000;
const MILLISECONDS_PER_DAY = 86_400_000;

/** The zone's offsets are used directly, which is several times faster than building a moment. */
function getZone(name: string) {
  const zone = moment.tz.zone(name);
  if (!zone) {
    throw new RangeError(`Unknown time zone ${name}`);
  }
  return zone;
}

/** The wall clock in `zone` at `instant`, in ISO 8601. */
function toWallClock(instant: string, zone: string): string {
  const time = Date.parse(instant);
  return new Date(time - getZone(zone).utcOffset(time) * MILLISECONDS_PER_MINUTE).toISOString();
}

export const isTimeZone = (name: string) => timeZoneNames().includes(name);
export const timeZoneNames = () => moment.tz.names();
export const deviceTimeZone = () => moment.tz.guess();

/** The calendar day, as YYYY-MM-DD, on which an instant falls in a zone. */
export const dayOf = (instant: string, zone: string) =>
  toWallClock(instant, zone).slice(0, DAY.length);

/** The time on the wall, as HH:mm. */
export const wallTimeOf = (instant: string, zone: string) =>
  toWallClock(instant, zone).slice(11, 16);

export const instantAt = (day: string, wallTime: string, zone: string) =>
  getInstantAtMinute(day, parseWallTime(wallTime), zone);

export const addDays = (day: string, days: number) =>
  new Date(Date.parse(day) + days * MILLISECONDS_PER_DAY).toISOString().slice(0, DAY.length);

/** The signed number of calendar days from `from` to `to`. */
export const countDaysBetween = (from: string, to: string) =>
  (Date.parse(to) - Date.parse(from)) / MILLISECONDS_PER_DAY;

/** The ISO weekday of `day`: 1 is Monday and 7 is Sunday. */
export const getWeekday = (day: string) => new Date(day).getUTCDay() || 7;

export const addMinutes = (instant: string, minutes: number) =>
  new Date(Date.parse(instant) + minutes * MILLISECONDS_PER_MINUTE).toISOString();

/** Converts an HH:mm wall time to minutes since midnight. */
export const parseWallTime = (wallTime: string) =>
  Date.parse(`1970-01-01T${wallTime}:00Z`) / MILLISECONDS_PER_MINUTE;

/** The wall-clock minutes since midnight at `instant`, which differ from elapsed ones on a DST day. */
export const getMinuteOfDay = (instant: string, zone: string) =>
  parseWallTime(wallTimeOf(instant, zone));

/** The inverse of `getMinuteOfDay`. A `minuteOfDay` outside 0 to 1439 falls on another day. */
export function getInstantAtMinute(day: string, minuteOfDay: number, zone: string): string {
  const wallClock = Date.parse(day) + minuteOfDay * MILLISECONDS_PER_MINUTE;
  const offsetMinutes = getZone(zone).parse(wallClock);
  return new Date(wallClock + offsetMinutes * MILLISECONDS_PER_MINUTE).toISOString();
}
