import type { ReportName } from '@jobwren/domain/reports/definitions';
import type { Report } from '@jobwren/domain/reports/report';
import type { DateRange } from '@jobwren/domain/time/dateRange';
import type { Api } from './api';

const CSV_TIMEOUT_SECONDS = 60;

export const fetchReport = (api: Api, name: ReportName, range: DateRange, signal: AbortSignal) =>
  api.request<Report>({ path: `/reports/${name}`, query: range, signal });

export const fetchReportCsv = (api: Api, name: ReportName, range: DateRange) =>
  api.request<string>({
    path: `/reports/${name}.csv`,
    query: range,
    asText: true,
    timeoutSeconds: CSV_TIMEOUT_SECONDS,
  });
