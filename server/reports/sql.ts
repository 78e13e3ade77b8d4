// SQL fragments that the report queries share. Arguments are SQL expressions, never user input.
import type { ReportField } from '@jobwren/domain/reports/fields';

/** One report's SQL. It can use the bindings `:businessId`, `:from`, `:to` and `:timeZone`. */
export interface ReportQuery {
  /** Common table expressions, by name, that `rows` and `chart` select from. */
  sources?: Record<string, string>;
  /** Selects `id` and each column in snake case. The result is named `report_rows`. */
  rows: string;
  orderBy: string;
  /** Aggregates over `report_rows`, for each total that is not the sum of its column. */
  totals?: Partial<Record<ReportField, string>>;
  /** Selects each series, with `day` for a `timeline` chart and `label` for the other types. */
  chart: string;
}

export const toLocalDate = (instant: string) => `(${instant} at time zone :timeZone)::date`;

/**
 * The instant comparisons let an index narrow the rows. They have a day of slack, because local
 * midnight is ambiguous in zones whose clocks change at that time.
 */
export const isInstantInRange = (instant: string) => `
  ${instant} >= :from::date - 1 and ${instant} < :to::date + 2
  and ${toLocalDate(instant)} between :from and :to`;

/** Equivalent to `labourAmount`, in cents. */
export const toLabourCents = (hourlyRate: string, minutes: string) =>
  `round(${hourlyRate} * 100 * ${minutes} / 60)::bigint`;

/** Null unless `whole` is positive. */
export const toPercent = (part: string, whole: string) =>
  `case when ${whole} > 0 then 100.0 * (${part}) / (${whole}) end`;

/** Credit notes have a negative `subtotal`, so its sum is the revenue. */
export const ISSUED_INVOICES = `
  select job_id, issue_date as day, subtotal
  from invoices
  where business_id = :businessId and issue_date between :from and :to
    and status not in ('draft', 'void')`;

/** Left-joins `jobs` and `clients`, for `JOB_COLUMNS`. */
export const joinJob = (jobId: string) => `
  left join jobs on jobs.business_id = :businessId and jobs.id = ${jobId}
  left join clients on clients.business_id = :businessId and clients.id = jobs.client_id`;

export const JOB_COLUMNS = `
  jobs.id, coalesce(jobs.title, :noJobLabel) as job, jobs.number as job_number,
  clients.name as client`;
