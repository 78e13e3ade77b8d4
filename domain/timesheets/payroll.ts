import { groupBy, maxBy, sortBy, sumBy } from 'es-toolkit';
import { formatCsv, type CsvCell } from '../core/csv';
import { exact } from '../money/decimal';
import type { Row } from '../records/collections';
import { say } from '../text/say';
import type { DateRange } from '../time/dateRange';
import { minutesBetween } from '../time/rounding';
import { wallTimeOf } from '../time/zone';
import { isCounted, type TimesheetDay } from './days';

export const payrollLayouts = ['daily', 'totals'] as const;
export type PayrollLayout = (typeof payrollLayouts)[number];

const columnsByLayout = {
  daily: [
    'date',
    'start',
    'finish',
    'breakMinutes',
    'rawMinutes',
    'roundedMinutes',
    'hours',
    'status',
  ],
  totals: ['dayCount', 'rawMinutes', 'roundedMinutes', 'hours', 'unapprovedHours'],
} as const;

export const getPayrollFileName = ({ from, to }: DateRange) => `payroll-${from}-to-${to}.csv`;

const formatHours = (minutes: number) => exact(minutes).div(60).toFixed(2);

function buildDailyRow(timesheetDay: TimesheetDay, timeZone: string): CsvCell[] {
  const { day, entries, rawMinutes, roundedMinutes, status } = timesheetDay;
  const counted = entries.filter(isCounted);
  const start = counted[0]?.clockIn;
  const finish = maxBy(counted, entry => Date.parse(entry.clockOut))?.clockOut;
  return [
    day,
    start && wallTimeOf(start, timeZone),
    finish && wallTimeOf(finish, timeZone),
    start && finish ? minutesBetween(start, finish) - rawMinutes : 0,
    rawMinutes,
    roundedMinutes,
    formatHours(roundedMinutes),
    say(`timesheets.statuses.${status}`),
  ];
}

function buildTotalsRow(days: TimesheetDay[]): CsvCell[] {
  const roundedMinutes = sumBy(days, day => day.roundedMinutes);
  return [
    days.filter(day => day.rawMinutes > 0).length,
    sumBy(days, day => day.rawMinutes),
    roundedMinutes,
    formatHours(roundedMinutes),
    formatHours(sumBy(days, day => (day.status === 'approved' ? 0 : day.roundedMinutes))),
  ];
}

interface PayrollOptions {
  users: Row<'users'>[];
  timeZone: string;
  layout: PayrollLayout;
}

/** Builds the payroll file: one row per user and day (`daily`) or one per user (`totals`). */
export function buildPayrollCsv(days: TimesheetDay[], { users, timeZone, layout }: PayrollOptions) {
  const daysByUserId = groupBy(days, day => day.userId);
  const columns = ['name', 'email', ...columnsByLayout[layout]] as const;
  const rows = sortBy(users, [user => user.name.toLowerCase()]).flatMap(user => {
    const userDays = daysByUserId[user.id];
    if (!userDays) {
      return [];
    }
    const userRows =
      layout === 'daily'
        ? userDays.map(day => buildDailyRow(day, timeZone))
        : [buildTotalsRow(userDays)];
    return userRows.map(cells => [user.name, user.email, ...cells]);
  });
  return formatCsv([columns.map(column => say(`timesheets.columns.${column}`)), ...rows]);
}
