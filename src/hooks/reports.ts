import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { isEqual, pick } from 'es-toolkit';
import type { ReportName } from '@jobwren/domain/reports/definitions';
import { getPresetRange, type DateRange } from '@jobwren/domain/time/dateRange';
import { Unreachable } from '../api/api';
import { fetchReport } from '../api/reports';
import { readCachedReport, writeCachedReport } from '../services/reportCache';
import { useMe } from './business';
import { useWorkspace } from './contexts';
import { flashNotStored } from './feedback';
import { useRemembered } from './remembered';
import { useSyncState } from './sync';
import { useToday } from './time';

/** The date range that all reports share. It resets to the current month each day. */
export function useReportRange(): [DateRange, (range: DateRange) => void] {
  const today = useToday();
  const defaultRange = getPresetRange('thisMonth', today);
  const [selection, setSelection] = useRemembered('reports/range', {
    range: defaultRange,
    selectedOn: today,
  });
  return [
    selection.selectedOn === today ? selection.range : defaultRange,
    range => setSelection({ range, selectedOn: today }),
  ];
}

/**
 * Fetches a report. While it loads, `report` is the cached result if that has the same range.
 * Offline, `report` is the cached result whatever its range.
 */
export function useReport(name: ReportName, range: DateRange) {
  const { api, storage } = useWorkspace();
  const { role } = useMe();
  const { online, unsent } = useSyncState();
  const queryClient = useQueryClient();
  const cacheQueryKey = ['cachedReport', role, name];

  const { data: cachedReport } = useQuery({
    queryKey: cacheQueryKey,
    queryFn: async () => (await readCachedReport(storage, role, name)) ?? null,
    staleTime: Infinity,
  });
  const query = useQuery({
    // Refetches on reconnection, when the write queue drains and when the screen regains focus.
    queryKey: ['report', name, range, online, unsent === 0],
    enabled: useIsFocused(),
    gcTime: 0,
    async queryFn({ signal }) {
      const report = await fetchReport(api, name, range, signal);
      queryClient.setQueryData(cacheQueryKey, report);
      await writeCachedReport(storage, role, name, report).catch(flashNotStored);
      return report;
    },
  });

  const isOffline = query.error instanceof Unreachable || (!online && query.isPending);
  const hasSameRange = !!cachedReport && isEqual(pick(cachedReport, ['from', 'to']), range);
  const canUseCache = isOffline || (query.isPending && hasSameRange);
  return { query, isOffline, report: query.data ?? (canUseCache ? cachedReport : null) };
}
