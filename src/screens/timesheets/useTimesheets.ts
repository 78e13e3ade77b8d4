import { useQuery } from '@tanstack/react-query';
import { sortBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { Change } from '@jobwren/domain/records/collections';
import { RECENT_DAYS } from '@jobwren/domain/records/families';
import { listDays, type DateRange } from '@jobwren/domain/time/dateRange';
import { countDaysBetween } from '@jobwren/domain/time/zone';
import { buildTimesheetDays, isPending, type TimesheetDay } from '@jobwren/domain/timesheets/days';
import { approveTime } from '@jobwren/domain/timesheets/operations';
import { fetchTimesheets } from '../../api/timesheets';
import { useWorkspace } from '../../hooks/contexts';
import { flash } from '../../hooks/feedback';
import { useLocal, usePerform } from '../../hooks/local';
import { useToday } from '../../hooks/time';

/** Copies the entries in `range` from the server into the local copy, if it may lack some. */
function useOlderEntries(range: DateRange) {
  const { api, exchange } = useWorkspace();
  const query = useQuery({
    queryKey: ['olderTimesheets', range],
    enabled: countDaysBetween(range.from, useToday()) >= RECENT_DAYS,
    async queryFn() {
      let jobTitles: Record<string, string> = {};
      await exchange.addFetchedRecords(async () => {
        const response = await fetchTimesheets(api, range);
        jobTitles = response.jobTitles;
        const entries = response.items.flatMap(day => day.entries);
        return entries.map((row): Change => ({ kind: 'timeEntries', id: row.id, row }));
      });
      return jobTitles;
    },
  });
  return {
    /** Titles by job id, for entries whose job is not in the local copy. */
    jobTitles: query.data ?? {},
    isLoading: query.isLoading,
    error: query.isFetching ? null : query.error,
    retry: () => query.refetch(),
  };
}

export type OlderEntries = ReturnType<typeof useOlderEntries>;

function useLocalTimesheetDays(range: DateRange, userId?: string) {
  return useLocal(['timesheetDays', range, userId], records =>
    buildTimesheetDays(
      listDays(range).flatMap(day =>
        records.list('timeEntries', userId ? { day, userId } : { day }),
      ),
    ),
  );
}

/** The timesheet days in `range`, of one user or of everyone. */
export function useTimesheetDays(range: DateRange, userId?: string) {
  return { days: useLocalTimesheetDays(range, userId), older: useOlderEntries(range) };
}

const FLAGS = ['long', 'overlap', 'reassigned'] as const;

export function useFlaggedTime() {
  return useLocal(['flaggedTime'], records => {
    const entries = FLAGS.flatMap(flag => records.list('timeEntries', { flag }));
    const workRecords = records.list('workRecords', { flag: 'reassigned' });
    return {
      entries: sortBy(entries, ['clockIn']),
      workRecords: sortBy(workRecords, ['start']),
      count: entries.length + workRecords.length,
    };
  });
}

/** Returns a function that approves `days`, each of which must have the status `pending`. */
export function useApproveDays() {
  const { t } = useTranslation();
  const perform = usePerform();
  return async (days: TimesheetDay[]) => {
    const entryIds = days.flatMap(day => day.entries.filter(isPending)).map(entry => entry.id);
    await perform(approveTime, { entryIds });
    flash(t('timesheets.approved', { count: days.length }));
  };
}
