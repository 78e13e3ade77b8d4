import { adminOnly, officeStaff, type Role } from '../access/roles';
import type { ReportField } from './fields';

export interface ReportDefinition {
  roles: readonly Role[];
  /** The headline figures. */
  figures: ReportField[];
  /** `timeline` has a point per period. `stages` and `ranking` have one per stage or record. */
  chartType: 'timeline' | 'stages' | 'ranking';
  chartSeries: ReportField[];
  /** The columns that identify a row. The first is its title. */
  labelColumns: ReportField[];
  /** The columns that the screen lists under a row's title. */
  detailColumns: ReportField[];
  /** The columns that the screen aligns as a table. Three fit a phone. */
  tableColumns: ReportField[];
  /** What a row's `id` refers to. A `timesheet` row has a user's id and a `day`. */
  rowKind: 'leads' | 'jobs' | 'clients' | 'timesheet';
}

const leadTable = {
  labelColumns: ['lead', 'contact'],
  detailColumns: ['owner'],
  tableColumns: ['createdDate', 'stage', 'value'],
  rowKind: 'leads',
} satisfies Partial<ReportDefinition>;

const definitions = {
  leads: {
    roles: officeStaff,
    figures: ['leadCount', 'wonCount', 'winRate', 'wonValue'],
    chartType: 'timeline',
    chartSeries: ['leadCount', 'wonCount'],
    ...leadTable,
  },
  pipeline: {
    roles: officeStaff,
    figures: ['value', 'leadCount', 'addedValue', 'averageValue'],
    chartType: 'stages',
    chartSeries: ['value', 'addedValue'],
    ...leadTable,
  },
  'profit-and-loss': {
    roles: adminOnly,
    figures: ['invoiced', 'cost', 'profit', 'profitMargin', 'labourCost', 'materialCost'],
    chartType: 'timeline',
    chartSeries: ['invoiced', 'cost'],
    labelColumns: ['job', 'jobNumber', 'client'],
    detailColumns: ['labourCost', 'materialCost'],
    tableColumns: ['invoiced', 'cost', 'profit'],
    rowKind: 'jobs',
  },
  'quote-vs-actual': {
    roles: officeStaff,
    figures: ['quoted', 'variations', 'invoiced', 'cost', 'profit', 'overBudgetCount'],
    chartType: 'ranking',
    chartSeries: ['quoted', 'invoiced', 'cost'],
    labelColumns: ['job', 'jobNumber', 'client', 'jobStatus'],
    detailColumns: ['variations', 'budgetCost', 'budgetMinutes', 'jobMinutes', 'profit'],
    tableColumns: ['quoted', 'invoiced', 'cost'],
    rowKind: 'jobs',
  },
  clients: {
    roles: officeStaff,
    figures: ['invoiced', 'received', 'owing', 'jobMinutes'],
    chartType: 'ranking',
    chartSeries: ['invoiced', 'owing'],
    labelColumns: ['client'],
    detailColumns: ['jobCount', 'jobMinutes'],
    tableColumns: ['invoiced', 'received', 'owing'],
    rowKind: 'clients',
  },
  staff: {
    roles: officeStaff,
    figures: ['jobMinutes', 'utilisation', 'chargeValue', 'labourCost'],
    chartType: 'ranking',
    chartSeries: ['jobMinutes', 'otherMinutes'],
    labelColumns: ['person'],
    detailColumns: ['jobCount', 'utilisation', 'labourCost'],
    tableColumns: ['jobMinutes', 'otherMinutes', 'chargeValue'],
    rowKind: 'timesheet',
  },
  'time-clock': {
    roles: officeStaff,
    figures: ['paidMinutes', 'unapprovedMinutes', 'dayCount', 'averageMinutes'],
    chartType: 'timeline',
    chartSeries: ['paidMinutes', 'unapprovedMinutes'],
    labelColumns: ['person', 'day', 'timeStatus'],
    detailColumns: ['breakMinutes'],
    tableColumns: ['startTime', 'finishTime', 'paidMinutes'],
    rowKind: 'timesheet',
  },
  'staff-jobs': {
    roles: officeStaff,
    figures: ['jobMinutes', 'chargeValue', 'jobCount', 'personCount'],
    chartType: 'ranking',
    chartSeries: ['jobMinutes'],
    labelColumns: ['person', 'jobNumber', 'job', 'client'],
    detailColumns: ['labourCost'],
    tableColumns: ['lastDay', 'jobMinutes', 'chargeValue'],
    rowKind: 'jobs',
  },
} satisfies Record<string, ReportDefinition>;

export type ReportName = keyof typeof definitions;
export const reportNames = Object.keys(definitions) as ReportName[];

export const getReportRoles = (name: ReportName) => definitions[name].roles;

/** Returns the report as `role` sees it. `labourCost` reveals cost rates, so it is admin-only. */
export function getReportDefinition(name: ReportName, role: Role): ReportDefinition {
  const definition: ReportDefinition = definitions[name];
  const isVisible = (field: ReportField) => field !== 'labourCost' || role === 'admin';
  return {
    ...definition,
    figures: definition.figures.filter(isVisible),
    chartSeries: definition.chartSeries.filter(isVisible),
    detailColumns: definition.detailColumns.filter(isVisible),
    tableColumns: definition.tableColumns.filter(isVisible),
  };
}

export const listColumns = ({ labelColumns, tableColumns, detailColumns }: ReportDefinition) => [
  ...labelColumns,
  ...tableColumns,
  ...detailColumns,
];
