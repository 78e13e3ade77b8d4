import { isInstantInRange, toLocalDate, toPercent, type ReportQuery } from './sql';

const CREATED_DATE = toLocalDate('leads.created_at');

const selectLeads = (condition: string) => `
  select leads.id, title as lead, contact_name as contact, users.name as owner, stage, value,
    leads.created_at, ${CREATED_DATE} as created_date, 1 as lead_count,
    (stage = 'won')::integer as won_count,
    case when stage = 'won' then value else 0 end as won_value,
    case when ${CREATED_DATE} >= :from then value else 0 end as added_value
  from leads
  join users on users.business_id = :businessId and users.id = leads.owner_id
  where leads.business_id = :businessId and ${condition}`;

export const leadsQuery: ReportQuery = {
  rows: selectLeads(isInstantInRange('leads.created_at')),
  orderBy: 'created_at desc',
  totals: {
    winRate: toPercent('sum(won_count)', `count(*) filter (where stage in ('won', 'lost'))`),
  },
  chart: 'select created_date as day, lead_count, won_count from report_rows',
};

/** Includes open leads from before `:from`, so that the value equals the dashboard's pipeline. */
export const pipelineQuery: ReportQuery = {
  rows: selectLeads(`stage not in ('won', 'lost') and ${CREATED_DATE} <= :to`),
  orderBy: 'value desc',
  totals: { averageValue: 'avg(value)' },
  chart: `
    select stage as label, coalesce(sum(value), 0) as value,
      coalesce(sum(added_value), 0) as added_value
    from unnest(array['new', 'contacted', 'quoted']) with ordinality stages (stage, stage_index)
    left join report_rows using (stage)
    group by stage, stage_index
    order by stage_index`,
};
