import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { buildTimesheetDays, listPendingDays } from '@jobwren/domain/timesheets/days';
import { Glyph, ItemRow, Section } from '../../components/common';
import { useFormats, useMe, useNames } from '../../hooks/business';
import { useLocal } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';
import { useToday } from '../../hooks/time';
import { useFlaggedTime } from './useTimesheets';

function usePendingSummary() {
  const today = useToday();
  const entries = useLocal(['unapprovedEntries', today], records =>
    records.list('timeEntries', { approved: false }).filter(({ day }) => day < today),
  );
  // Today's clock-ins leave `entries` unchanged, so they skip this.
  return useMemo(() => {
    const days = listPendingDays(buildTimesheetDays(entries));
    return { dayCount: days.length, earliestDay: days[0]?.day };
  }, [entries]);
}

/** A dashboard card for flagged time and, for an admin, past days that await approval. */
export function TimeToReview() {
  const { t } = useTranslation();
  const navigation = useGo();
  const formats = useFormats();
  const getNames = useNames();
  const { role } = useMe();
  const flagged = useFlaggedTime();
  const { dayCount, earliestDay } = usePendingSummary();
  const showsFlagged = role !== 'field' && flagged.count > 0;
  const showsPending = role === 'admin' && !!earliestDay;
  if (!showsFlagged && !showsPending) {
    return null;
  }
  return (
    <Section>
      {showsFlagged && (
        <ItemRow
          leading={<Glyph icon={ClockAlert} tone="danger" />}
          title={t('timesheets.flaggedCount', { count: flagged.count })}
          meta={[getNames(...[...flagged.entries, ...flagged.workRecords].map(row => row.userId))]}
          onPress={() => navigation.navigate('TimeReview')}
        />
      )}
      {showsPending && (
        <ItemRow
          leading={<Glyph icon={ClipboardCheck} tone="warning" />}
          title={t('timesheets.pendingCount', { count: dayCount })}
          meta={[t('timesheets.pendingSince', { day: formats.day(earliestDay) })]}
          onPress={() => navigation.navigate('Timesheets', { day: earliestDay })}
        />
      )}
    </Section>
  );
}
