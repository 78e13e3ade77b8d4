import { JOB_COLUMNS, joinJob, toPercent, type ReportQuery } from './sql';
import { LABOUR, TIMESHEET_DAYS } from './timeSources';

const JOIN_USER = 'join users on users.business_id = :businessId and users.id = user_id';

const LABOUR_BY_USER_AND_JOB = `
  select user_id, job_id, max(day) as last_day, sum(minutes) as minutes,
    sum(cost_cents) * 0.01 as labour_cost, sum(charge_cents) * 0.01 as charge_value
  from (${LABOUR}) labour
  group by user_id, job_id`;

export const staffQuery: ReportQuery = {
  sources: {
    // `array_agg(distinct)` would make PostgreSQL sort every row, where it can now hash them.
    user_totals: `
      select user_id, max(day) as day,
        array(select distinct unnest(array_agg(job_id) filter (where job_id is not null))) as job_ids,
        coalesce(sum(minutes) filter (where job_id is not null), 0) as job_minutes,
        coalesce(sum(minutes) filter (where job_id is null), 0) as other_minutes,
        coalesce(sum(charge_cents) filter (where job_id is not null), 0) * 0.01 as charge_value,
        sum(cost_cents) * 0.01 as labour_cost
      from (${LABOUR}) labour
      group by user_id`,
  },
  rows: `
    select users.id, users.name as person, user_totals.*, cardinality(job_ids) as job_count,
      ${toPercent('job_minutes', 'job_minutes + other_minutes')} as utilisation
    from user_totals ${JOIN_USER}`,
  orderBy: 'job_minutes desc, person',
  totals: {
    jobCount:
      '(select count(*) from (select distinct unnest(job_ids) from user_totals) worked_jobs)',
    utilisation: toPercent('sum(job_minutes)', 'sum(job_minutes + other_minutes)'),
  },
  chart: 'select person as label, job_minutes, other_minutes from report_rows',
};

export const timeClockQuery: ReportQuery = {
  sources: { days: TIMESHEET_DAYS },
  rows: `
    select users.id, users.name as person, days.*, (raw_minutes > 0)::integer as day_count,
      case when time_status = 'approved' then 0 else paid_minutes end as unapproved_minutes
    from days ${JOIN_USER}`,
  orderBy: 'day desc, person',
  totals: { averageMinutes: 'round(avg(paid_minutes) filter (where raw_minutes > 0), 2)' },
  chart: 'select day, paid_minutes, unapproved_minutes from report_rows',
};

export const staffJobsQuery: ReportQuery = {
  sources: { labour: LABOUR_BY_USER_AND_JOB },
  rows: `
    select ${JOB_COLUMNS}, user_id, users.name as person, last_day, minutes as job_minutes,
      labour_cost, charge_value
    from labour ${JOIN_USER} ${joinJob('job_id')}
    where job_id is not null`,
  orderBy: 'last_day desc, person, job_minutes desc',
  totals: { jobCount: 'count(distinct id)', personCount: 'count(distinct user_id)' },
  chart: 'select job as label, sum(job_minutes) as job_minutes from report_rows group by id, job',
};
