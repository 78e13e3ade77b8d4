import type { DateRange } from '@jobwren/domain/time/dateRange';
import type { TimesheetDay } from '@jobwren/domain/timesheets/days';
import type { PayrollLayout } from '@jobwren/domain/timesheets/payroll';
import type { Api } from './api';

export const fetchTimesheets = (api: Api, range: DateRange) =>
  api.request<{ items: TimesheetDay[]; jobTitles: Record<string, string> }>({
    path: '/timesheets',
    query: range,
  });

interface PayrollQuery extends DateRange {
  layout: PayrollLayout;
  include: 'all' | 'approved';
}

export const fetchPayrollCsv = (api: Api, query: PayrollQuery) =>
  api.request<string>({ path: '/exports/payroll.csv', query, asText: true });
