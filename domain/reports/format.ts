import { formatCsv, type CsvCell } from '../core/csv';
import { exact } from '../money/decimal';
import type { Row } from '../records/collections';
import type { LeadStage } from '../sales/records';
import type { Formats } from '../text/format';
import { say } from '../text/say';
import type { DateRange } from '../time/dateRange';
import { wallTimeOf } from '../time/zone';
import type { TimeStatus } from '../timesheets/days';
import type { ReportName } from './definitions';
import { fieldTypes, type ReportField } from './fields';
import type { ReportValue, ReportValues } from './report';

export const getFieldLabel = (field: ReportField) => say(`reports.fields.${field}`);

/** Translates an enum value. Any other value is returned as text. */
export function translateValue(field: ReportField, value: string | number): string {
  switch (fieldTypes[field]) {
    case 'leadStage':
      return say(`sales.stages.${value as LeadStage}`);
    case 'jobStatus':
      return say(`reports.jobStatuses.${value as Row<'jobs'>['status']}`);
    case 'timeStatus':
      return say(`timesheets.statuses.${value as TimeStatus}`);
    default:
      return String(value);
  }
}

/** Formats `values[field]` for display. */
export function formatField(values: ReportValues, field: ReportField, formats: Formats): string {
  const value = values[field] ?? null;
  if (value === null) {
    return '–';
  }
  switch (fieldTypes[field]) {
    case 'money':
      return formats.money(value);
    case 'count':
      return formats.number(value);
    case 'percent':
      return `${formats.number(value)}%`;
    case 'minutes':
      return formats.hours(Number(value) / 60);
    case 'date':
      return formats.date(String(value));
    case 'time':
      return formats.time(String(value));
    default:
      return translateValue(field, value);
  }
}

function formatCsvCell(field: ReportField, value: ReportValue, timeZone: string): CsvCell {
  if (value === null) {
    return null;
  }
  switch (fieldTypes[field]) {
    case 'minutes':
      return exact(value).div(60).toFixed(2);
    case 'time':
      return wallTimeOf(String(value), timeZone);
    default:
      return translateValue(field, value);
  }
}

export function buildReportCsv(rows: ReportValues[], columns: ReportField[], timeZone: string) {
  return formatCsv([
    columns.map(getFieldLabel),
    ...rows.map(row => columns.map(field => formatCsvCell(field, row[field] ?? null, timeZone))),
  ]);
}

export const getReportFileName = (name: ReportName, { from, to }: DateRange) =>
  `${name}-${from}-to-${to}.csv`;
