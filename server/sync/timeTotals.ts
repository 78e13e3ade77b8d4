// `time_totals` holds the counted time per day, user and job, for the reports. Each commit adds
// its own difference in the statement that stores the entries, so the two never disagree.
import { compact } from 'es-toolkit';
import type { Row } from '@jobwren/domain/records/collections';
import type { Draft } from '@jobwren/domain/records/draft';
import { toLabourCents } from '../reports/sql';

/** Adds the rows of `entries`: a from-item whose rows have the type of `time_entries`. */
export const buildTimeTotalsSql = (entries: string) => `
  insert into time_totals as totals
  select business_id, day, user_id, job_id, sum(rounded_minutes),
    sum(${toLabourCents('cost_rate', 'rounded_minutes')}),
    sum(${toLabourCents('charge_rate', 'rounded_minutes')})
  from ${entries}
  where flag is distinct from 'overlap' and rounded_minutes <> 0
  group by business_id, day, user_id, job_id
  on conflict (business_id, day, user_id, coalesce(job_id, user_id)) do update set
    minutes = totals.minutes + excluded.minutes,
    cost_cents = totals.cost_cents + excluded.cost_cents,
    charge_cents = totals.charge_cents + excluded.charge_cents`;

const buildDifference = (entry: Row<'timeEntries'>, sign: 1 | -1) => ({
  business_id: entry.businessId,
  day: entry.day,
  user_id: entry.userId,
  job_id: entry.jobId,
  flag: entry.flag,
  cost_rate: entry.costRate,
  charge_rate: entry.chargeRate,
  rounded_minutes: sign * entry.roundedMinutes,
});

/** Each changed entry as it now is, and as it was with negated minutes. */
export async function listTimeDifferences(draft: Draft) {
  return (await draft.changesOf('timeEntries')).flatMap(({ before, after }) =>
    compact([before && buildDifference(before, -1), after && buildDifference(after, 1)]),
  );
}
