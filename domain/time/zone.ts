// moment-timezone carries its own zone data. Hermes has refused valid zone names in Intl,
// and the phone must reach the same day as the server.
import moment from 'moment-timezone';

const DAY = 'YYYY-MM-DD';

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
  moment.tz(`${day}T${wallTime}`, zone).toISOString();

export const addDays = (day: string, days: number) => moment.utc(day).add(days, 'days').format(DAY);
