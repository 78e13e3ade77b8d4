import { useTranslation } from 'react-i18next';
import type { TimesheetDay } from '@jobwren/domain/timesheets/days';
import { reopenTime } from '@jobwren/domain/timesheets/operations';
import { ItemRow, Section } from '../../components/common';
import { useFormats, useMe } from '../../hooks/business';
import { usePerform } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';
import { EntryRow } from './EntryRow';
import { formatDuration, getStatusPill } from './labels';
import { useApproveDays } from './useTimesheets';

interface DaySectionProps {
  timesheetDay: TimesheetDay;
  jobTitles: Record<string, string>;
}

export function DaySection({ timesheetDay, jobTitles }: DaySectionProps) {
  const { t } = useTranslation();
  const navigation = useGo();
  const formats = useFormats();
  const perform = usePerform();
  const approveDays = useApproveDays();
  const isAdmin = useMe().role === 'admin';
  const { day, entries, rawMinutes, roundedMinutes, status } = timesheetDay;
  const actionByStatus = {
    flagged: { label: t('timesheets.review'), onPress: () => navigation.push('TimeReview') },
    running: undefined,
    pending: { label: t('timesheets.approveDay'), onPress: () => approveDays([timesheetDay]) },
    approved: {
      label: t('timesheets.reopen'),
      onPress: () => perform(reopenTime, { entryIds: entries.map(entry => entry.id) }),
    },
  };

  return (
    <Section title={formats.day(day)} action={isAdmin && actionByStatus[status]}>
      {entries.map(entry => (
        <EntryRow key={entry.id} entry={entry} jobTitles={jobTitles} />
      ))}
      <ItemRow
        title={t('timesheets.dayTotal')}
        meta={[t('timesheets.clocked', { duration: formatDuration(rawMinutes) })]}
        pill={(status === 'approved' || status === 'pending') && getStatusPill(status)}
        value={formatDuration(roundedMinutes)}
      />
    </Section>
  );
}
