import {
  isInstantInRange,
  ISSUED_INVOICES,
  JOB_COLUMNS,
  joinJob,
  toLocalDate,
  toPercent,
  type ReportQuery,
} from './sql';
import { LABOUR } from './timeSources';

/**
 * Equivalent to `getMaterialCost`, dated by the earlier of the line's order and its use. Both set
 * `updated_at`, so the index on that column excludes older lines.
 */
const SPENT_MATERIALS = `
  select line.job_id, spent.day, round(line.qty * line.cost, 2) as material_cost
  from line_items line
  left join purchase_orders orders
    on orders.business_id = :businessId and orders.id = line.purchase_order_id
  cross join least(
    case when line.ordered then orders.issue_date end,
    case when line.used then ${toLocalDate('coalesce(line.used_at, line.created_at)')} end
  ) spent (day)
  where line.business_id = :businessId and line.parent_type = 'job' and (line.ordered or line.used)
    and line.kind <> 'labour' and line.updated_at >= :from::date - 1
    and spent.day between :from and :to`;

export const profitAndLossQuery: ReportQuery = {
  sources: {
    postings: `
      select job_id, day, subtotal as invoiced, 0 as labour_cost, 0 as material_cost
      from (${ISSUED_INVOICES}) issued
      union all
      select job_id, day, 0, cost_cents * 0.01, 0 from (${LABOUR}) labour
      union all
      select job_id, day, 0, 0, material_cost from (${SPENT_MATERIALS}) materials`,
    job_totals: `
      select job_id, sum(invoiced) as invoiced, sum(labour_cost) as labour_cost,
        sum(material_cost) as material_cost, sum(labour_cost) + sum(material_cost) as cost
      from postings
      group by job_id`,
  },
  rows: `
    select ${JOB_COLUMNS}, job_totals.*, invoiced - cost as profit
    from job_totals ${joinJob('job_id')}`,
  orderBy: 'invoiced desc, cost desc',
  totals: { profitMargin: toPercent('sum(profit)', 'sum(invoiced)') },
  chart: 'select day, invoiced, labour_cost + material_cost as cost from postings',
};

/** The range selects the jobs. Their figures are the stored totals of the whole job. */
export const quoteVsActualQuery: ReportQuery = {
  sources: {
    selected_jobs: `
      select id from jobs where business_id = :businessId and ${isInstantInRange('created_at')}
      union
      select job_id from (${ISSUED_INVOICES}) issued`,
  },
  rows: `
    select ${JOB_COLUMNS}, jobs.status as job_status, quoted, variations,
      billed as invoiced, budget_cost, cost_used as cost, billed - cost_used as profit,
      budget_hours * 60 as budget_minutes, minutes_used as job_minutes,
      ((budget_cost > 0 and cost_used > budget_cost)
        or (budget_hours > 0 and hours_used > budget_hours))::integer as over_budget_count
    from selected_jobs ${joinJob('selected_jobs.id')}
    cross join lateral (
      select count(*) as quote_count,
        coalesce(sum(subtotal) filter (where quotes.id = jobs.quote_id), 0) as quoted,
        coalesce(sum(subtotal) filter (where quotes.id is distinct from jobs.quote_id), 0)
          as variations
      from quotes
      where quotes.business_id = :businessId and quotes.job_id = jobs.id
        and quotes.status in ('accepted', 'converted')
    ) quote_totals
    where quote_count > 0`,
  orderBy: 'quoted desc',
  chart: 'select job as label, quoted, invoiced, cost from report_rows',
};

export const clientsQuery: ReportQuery = {
  sources: {
    postings: `
      select job_id, subtotal as invoiced, 0 as minutes, 0 as received
      from (${ISSUED_INVOICES}) issued
      union all
      select job_id, 0, sum(minutes), 0 from (${LABOUR}) labour group by job_id
      union all
      select job_id, 0, 0, amount
      from payments where business_id = :businessId and date between :from and :to
      union all
      select id, 0, 0, 0 from jobs where business_id = :businessId and owing <> 0`,
    job_totals: `
      select job_id, sum(invoiced) as invoiced, sum(minutes) as minutes, sum(received) as received
      from postings
      where job_id is not null
      group by job_id`,
  },
  rows: `
    select clients.id, clients.name as client, count(*) as job_count, sum(minutes) as job_minutes,
      sum(invoiced) as invoiced, sum(received) as received, sum(jobs.owing) as owing
    from job_totals ${joinJob('job_id')}
    group by clients.id, clients.name`,
  orderBy: 'invoiced desc, owing desc, client',
  chart: 'select client as label, invoiced, owing from report_rows',
};
