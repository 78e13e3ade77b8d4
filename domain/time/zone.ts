// moment-timezone carries its own zone data. Hermes has refused valid zone names in Intl,
// and the phone must reach the same day as the server.
import moment from 'moment-timezone';

const DAY = 'YYYY-MM-DD';
const MILLISECONDS_PER_DAY = 86_400_000;

/** `Date.parse` is several times faster than moment's ISO 8601 parser. */
const parseUtc = (isoText: string) => moment.utc(Date.parse(isoText));

export const isTimeZone = (name: string) => timeZoneNames().includes(name);
export const timeZoneNames = () => moment.tz.names();
export const deviceTimeZone = () => moment.tz.guess();

/** The calendar day, as YYYY-MM-DD, on which an instant falls in a zone. */
export const dayOf = (instant: string, zone: string) =>
  moment.tz(Date.parse(instant), zone).format(DAY);

/** The time on the wall, as HH:mm. */
export const wallTimeOf = (instant: string, zone: string) =>
  moment.tz(Date.parse(instant), zone).format('HH:mm');

export const instantAt = (day: string, wallTime: string, zone: string) =>
  moment.tz(parseUtc(`${day}T${wallTime}Z`).toArray(), zone).toISOString();

export const addDays = (day: string, days: number) =>
  new Date(Date.parse(day) + days * MILLISECONDS_PER_DAY).toISOString().slice(0, DAY.length);

/** The signed number of calendar days from `from` to `to`. */
export const countDaysBetween = (from: string, to: string) =>
  (Date.parse(to) - Date.parse(from)) / MILLISECONDS_PER_DAY;

/** The ISO weekday of `day`: 1 is Monday and 7 is Sunday. */
export const getWeekday = (day: string) => parseUtc(day).isoWeekday();

export const addMinutes = (instant: string, minutes: number) =>
  new Date(Date.parse(instant) + minutes * 60_000).toISOString();

/** Converts an HH:mm wall time to minutes since midnight. */
export const parseWallTime = (wallTime: string) => moment.duration(wallTime).asMinutes();

/** The wall-clock minutes since midnight at `instant`, which differ from elapsed ones on a DST day. */
export const getMinuteOfDay = (instant: string, zone: string) =>
  parseWallTime(wallTimeOf(instant, zone));

/** The inverse of `getMinuteOfDay`. A `minuteOfDay` outside 0 to 1439 falls on another day. */
export const getInstantAtMinute = (day: string, minuteOfDay: number, zone: string) =>
  moment.tz(parseUtc(day).add(minuteOfDay, 'minutes').toArray(), zone).toISOString();
