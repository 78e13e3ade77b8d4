// The time rules of domain/time and domain/timesheets, in SQL. A property test compares the two.
import { isInstantInRange, toLabourCents, toLocalDate } from './sql';

/** Equivalent to `minuteOf`. */
const toMinute = (instant: string) => `floor(date_part('epoch', ${instant}) / 60)::integer`;

const countMinutes = (start: string, end: string) => `(${toMinute(end)} - ${toMinute(start)})`;

const toMinuteRange = (start: string, end: string) =>
  `int4range(${toMinute(start)}, ${toMinute(end)})`;

/** A subquery whose `minutes` column is the total length of `multirange`. */
const sumRanges = (multirange: string) => `(
  select coalesce(sum(upper(span) - lower(span)), 0)::integer as minutes
  from unnest(${multirange}) span
)`;

/** Equivalent to `roundMinutes`. */
const roundMinutes = (minutes: string, interval: string) =>
  `(${minutes} + ${interval} - greatest(${interval} / 2, 1)) / ${interval} * ${interval}`;

const IS_COUNTED = `entry.clock_out is not null and entry.flag is distinct from 'overlap'`;
const ENTRY_RANGE = toMinuteRange('entry.clock_in', 'entry.clock_out');

/** Equivalent to `usageOf`: clocked time per day, and the unclocked part of each work record. */
export const LABOUR = `
  select job_id, user_id, day, minutes, cost_cents, charge_cents
  from time_totals
  where business_id = :businessId and day between :from and :to and minutes > 0
  union all
  select job_id, user_id, ${toLocalDate('start')}, unclocked_minutes::bigint,
    ${toLabourCents('cost_rate', 'unclocked_minutes')},
    ${toLabourCents('charge_rate', 'unclocked_minutes')}
  from work_records
  where business_id = :businessId and unclocked_minutes > 0 and ${isInstantInRange('start')}`;

/** Equivalent to `buildTimesheetDays`: a row per user and day. */
export const TIMESHEET_DAYS = `
  select user_id, day, start_time, finish_time, time_status, clocked.minutes as raw_minutes,
    coalesce(${countMinutes('start_time', 'finish_time')} - clocked.minutes, 0) as break_minutes,
    ${roundMinutes('clocked.minutes', 'time_interval')} as paid_minutes
  from (
    select user_id, day,
      min(clock_in) filter (where ${IS_COUNTED}) as start_time,
      max(clock_out) filter (where ${IS_COUNTED}) as finish_time,
      range_agg(${ENTRY_RANGE}) filter (where ${IS_COUNTED}) as ranges,
      (array_agg(time_interval order by clock_in, id))[1] as time_interval,
      case
        when bool_or(flag is not null) then 'flagged'
        when bool_or(clock_out is null) then 'running'
        when bool_and(approved) then 'approved'
        else 'pending'
      end as time_status
    from time_entries entry
    where business_id = :businessId and day between :from and :to
    group by day, user_id
  ) days
  cross join lateral ${sumRanges('ranges')} clocked`;
