import type { Actor } from '@jobwren/domain/access/roles';
import { addByteOrderMark } from '@jobwren/domain/core/csv';
import { refuse } from '@jobwren/domain/core/refusal';
import {
  getReportDefinition,
  getReportRoles,
  listColumns,
  reportNames,
  type ReportName,
} from '@jobwren/domain/reports/definitions';
import { buildReportCsv, getReportFileName } from '@jobwren/domain/reports/format';
import { getChartPeriod, reportInput, type Report } from '@jobwren/domain/reports/report';
import { say } from '@jobwren/domain/text/say';
import type { DateRange } from '@jobwren/domain/time/dateRange';
import { route, type Route } from '../http/route';
import { findVisible } from '../records/routes';
import type { Services } from '../services';
import { clientsQuery, profitAndLossQuery, quoteVsActualQuery } from './moneyQueries';
import { leadsQuery, pipelineQuery } from './salesQueries';
import type { ReportQuery } from './sql';
import { staffJobsQuery, staffQuery, timeClockQuery } from './staffQueries';
import { buildReportStatement } from './statement';

const MAX_JSON_ROWS = 300;
const MAX_CSV_ROWS = 100_000;

const queries: Record<ReportName, ReportQuery> = {
  leads: leadsQuery,
  pipeline: pipelineQuery,
  'profit-and-loss': profitAndLossQuery,
  'quote-vs-actual': quoteVsActualQuery,
  clients: clientsQuery,
  staff: staffQuery,
  'time-clock': timeClockQuery,
  'staff-jobs': staffJobsQuery,
};

function createRoutesForReport({ db, ledger }: Services, name: ReportName): Route[] {
  async function runReport(actor: Actor, range: DateRange, rowLimit: number) {
    const { businessId, role } = actor;
    const { timeZone } = await findVisible(ledger.recordsOf(actor), actor, 'business', businessId);
    const definition = getReportDefinition(name, role);
    const result = await db.raw(buildReportStatement(definition, queries[name]), {
      ...range,
      businessId,
      timeZone,
      rowLimit,
      period: getChartPeriod(range),
      noJobLabel: say('reports.noJob'),
    });
    const report: Report = { ...range, ...result.rows[0] };
    return { report, columns: listColumns(definition), timeZone };
  }

  const title = `Report: ${say(`reports.titles.${name}`)}`;
  const roles = getReportRoles(name);
  return [
    route({
      route: `GET /reports/${name}`,
      title,
      roles,
      input: reportInput,
      handle: async ({ actor, input }) => (await runReport(actor, input, MAX_JSON_ROWS)).report,
    }),
    route({
      route: `GET /reports/${name}.csv`,
      title: `${title}, as CSV`,
      roles,
      input: reportInput,
      async handle({ actor, input, response }) {
        const { report, columns, timeZone } = await runReport(actor, input, MAX_CSV_ROWS);
        if (report.rowCount > MAX_CSV_ROWS) {
          refuse(422, 'reports.tooManyRows', { limit: MAX_CSV_ROWS });
        }
        const csv = buildReportCsv(report.rows, columns, timeZone);
        response.attachment(getReportFileName(name, input)).send(addByteOrderMark(csv));
      },
    }),
  ];
}

export const createReportRoutes = (services: Services) =>
  reportNames.flatMap(name => createRoutesForReport(services, name));
