import { compact, uniq } from 'es-toolkit';
import { z } from 'zod';
import { present, sightOf } from '@jobwren/domain/access/present';
import { adminOnly, everyone, type Actor } from '@jobwren/domain/access/roles';
import { addByteOrderMark } from '@jobwren/domain/core/csv';
import type { Kind, Row } from '@jobwren/domain/records/collections';
import type { Source } from '@jobwren/domain/records/source';
import { say } from '@jobwren/domain/text/say';
import { dateRangeInput, type DateRange } from '@jobwren/domain/time/dateRange';
import { countDaysBetween } from '@jobwren/domain/time/zone';
import { buildTimesheetDays } from '@jobwren/domain/timesheets/days';
import {
  buildPayrollCsv,
  getPayrollFileName,
  payrollLayouts,
} from '@jobwren/domain/timesheets/payroll';
import { selectRows } from '../db/tables';
import { route } from '../http/route';
import { findVisible } from '../records/routes';
import type { Services } from '../services';

const MAX_RANGE_DAYS = 400;

const timesheetInput = dateRangeInput.refine(
  ({ from, to }) => countDaysBetween(from, to) < MAX_RANGE_DAYS,
  { path: ['to'], error: say('timesheets.rangeTooLong', { days: MAX_RANGE_DAYS }) },
);

const payrollInput = timesheetInput.safeExtend({
  layout: z.enum(payrollLayouts).default('daily'),
  include: z.enum(['all', 'approved']).default('all'),
});

async function presentRows<K extends Kind>(
  records: Source,
  actor: Actor,
  kind: K,
  rows: (Row<K> | undefined)[],
): Promise<Row<K>[]> {
  return compact(await Promise.all(rows.map(row => present(records, actor, kind, row))));
}

export function buildTimesheetRoutes({ db, ledger }: Services) {
  async function selectEntries(actor: Actor, range: DateRange): Promise<Row<'timeEntries'>[]> {
    const where = sightOf(actor, 'timeEntries')?.where?.(actor);
    return selectRows(db, actor.businessId, 'timeEntries', where).whereBetween('day', [
      range.from,
      range.to,
    ]);
  }

  return [
    route({
      route: 'GET /timesheets',
      title: 'Time per person and day, with the titles of its jobs',
      roles: everyone,
      input: timesheetInput,
      async handle({ actor, input }) {
        const records = ledger.recordsOf(actor);
        const entries = await selectEntries(actor, input);
        const jobIds = uniq(entries.map(entry => entry.jobId));
        const jobs = await Promise.all(jobIds.map(id => records.get('jobs', id)));
        const visibleJobs = await presentRows(records, actor, 'jobs', jobs);
        return {
          items: buildTimesheetDays(await presentRows(records, actor, 'timeEntries', entries)),
          jobTitles: Object.fromEntries(visibleJobs.map(job => [job.id, job.title])),
        };
      },
    }),
    route({
      route: 'GET /exports/payroll.csv',
      title: 'Hours for payroll, as CSV',
      roles: adminOnly,
      input: payrollInput,
      async handle({ actor, input: { layout, include, ...range }, response }) {
        const records = ledger.recordsOf(actor);
        const { timeZone } = await findVisible(records, actor, 'business', actor.businessId);
        const days = buildTimesheetDays(await selectEntries(actor, range)).filter(
          day => include === 'all' || day.status === 'approved',
        );
        const csv = buildPayrollCsv(days, { users: await records.list('users'), timeZone, layout });
        response.attachment(getPayrollFileName(range)).send(addByteOrderMark(csv));
      },
    }),
  ];
}
