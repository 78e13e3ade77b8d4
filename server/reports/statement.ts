import { union } from 'es-toolkit';
import { listColumns, type ReportDefinition } from '@jobwren/domain/reports/definitions';
import { fieldTypes, isAdditive, type ReportField } from '@jobwren/domain/reports/fields';
import { sqlName } from '../db/tables';
import type { ReportQuery } from './sql';

const MAX_RANKING_POINTS = 6;

/** Decimals are cast to text, because a JSON number would be parsed as a float. */
function castForJson(field: ReportField, expression: string): string {
  switch (fieldTypes[field]) {
    case 'money':
      return `round(${expression}, 2)::text`;
    case 'percent':
      return `round(${expression}, 1)::text`;
    case 'time':
      return `to_char(${expression} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
    default:
      return expression;
  }
}

const selectFields = (fields: ReportField[], getExpression: (field: ReportField) => string) =>
  fields.map(field => `${castForJson(field, getExpression(field))} as "${field}"`).join(', ');

const sumField = (field: ReportField) => `coalesce(sum(${sqlName(field)}), 0)`;

function buildChartSql({ chartType, chartSeries }: ReportDefinition, { chart }: ReportQuery) {
  const points = `select label, ${selectFields(chartSeries, sqlName)} from (${chart}) points`;
  const columns = chartSeries.map(field => sqlName(field));
  switch (chartType) {
    case 'stages':
      return points;
    case 'ranking':
      return `${points}
        order by ${columns.map(column => `points.${column} desc`).join(', ')}, label
        limit ${MAX_RANKING_POINTS}`;
    case 'timeline':
      return `
        select greatest(period_start::date, :from) as label, ${selectFields(chartSeries, sumField)}
        from generate_series(
          date_trunc(:period, :from::timestamp), :to::timestamp, ('1 ' || :period)::interval
        ) period_start
        left join (
          select day, ${columns.map(column => `sum(${column}) as ${column}`).join(', ')}
          from (${chart}) points
          group by day
        ) days on date_trunc(:period, day::timestamp) = period_start
        group by period_start
        order by period_start`;
  }
}

/** Builds a single statement, so that the totals, the chart and the rows share one snapshot. */
export function buildReportStatement(definition: ReportDefinition, query: ReportQuery): string {
  const columns = listColumns(definition);
  const rowFields = union<ReportField>(columns, definition.rowKind === 'timesheet' ? ['day'] : []);
  const totalFields = union(definition.figures, columns.filter(isAdditive));
  const getTotal = (field: ReportField) => query.totals?.[field] ?? sumField(field);
  const sources = Object.entries({ ...query.sources, report_rows: query.rows });
  return `
    with ${sources.map(([name, sql]) => `${name} as (${sql})`).join(', ')},
      json_totals as (select ${selectFields(totalFields, getTotal)} from report_rows),
      json_chart as (${buildChartSql(definition, query)}),
      json_rows as (
        select id, ${selectFields(rowFields, sqlName)}
        from (select * from report_rows order by ${query.orderBy}, id limit :rowLimit) page
      )
    select now() as "generatedAt",
      (select to_json(json_totals) from json_totals) as totals,
      (select coalesce(json_agg(json_chart), '[]') from json_chart) as chart,
      (select coalesce(json_agg(json_rows), '[]') from json_rows) as rows,
      (select count(*) from report_rows) as "rowCount"`;
}
