// The time rules of domain/time and domain/timesheets, in SQL. A property test compares the two.
import { isInstantInRange, toLocalDate } from './sql';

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

const CLOCKED_PART_OF_WORK = `(
  select range_agg(${ENTRY_RANGE} * ${toMinuteRange('work.start', 'work.end')})
  from time_entries entry
  where entry.business_id = :businessId and entry.job_id = work.job_id
    and entry.user_id = work.user_id and entry.clock_in < work.end and entry.clock_out > work.start
    and ${IS_COUNTED}
)`;

const UNCLOCKED_MINUTES = `${countMinutes('work.start', 'work.end')} - clocked.minutes`;

/** Equivalent to `usageOf`: a row per time entry, and one for the unclocked part of a work record. */
export const LABOUR = `
  select job_id, user_id, day, minutes,
    round(cost_rate * minutes / 60, 2) as labour_cost,
    round(charge_rate * minutes / 60, 2) as charge_value
  from (
    select job_id, user_id, day, rounded_minutes as minutes, cost_rate, charge_rate
    from time_entries entry
    where business_id = :businessId and day between :from and :to and ${IS_COUNTED}
    union all
    select job_id, user_id, ${toLocalDate('work.start')},
      ${roundMinutes(UNCLOCKED_MINUTES, 'time_interval')}, cost_rate, charge_rate
    from work_records work
    cross join lateral ${sumRanges(CLOCKED_PART_OF_WORK)} clocked
    where business_id = :businessId and ${isInstantInRange('work.start')}
  ) parts
  where minutes > 0`;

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
