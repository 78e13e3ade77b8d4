import { useTranslation } from 'react-i18next';
import type { Row } from '@jobwren/domain/records/collections';
import { minutesBetween } from '@jobwren/domain/time/rounding';
import { dayOf } from '@jobwren/domain/time/zone';
import { ItemRow } from '../../components/common';
import { useBusiness, useFormats, useMe } from '../../hooks/business';
import { useRecord } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';
import { formatDuration, getFlagPill, getStatusPill } from './labels';

interface EntryRowProps {
  entry: Row<'timeEntries'>;
  /** Titles by job id, for jobs that are not in the local copy. */
  jobTitles?: Record<string, string>;
}

/** One entry's clock times. It opens the edit form if the user may change the entry. */
export function EntryRow({ entry, jobTitles }: EntryRowProps) {
  const { t } = useTranslation();
  const navigation = useGo();
  const formats = useFormats();
  const me = useMe();
  const { timeZone } = useBusiness();
  const { id, userId, day, jobId, clockIn, clockOut, flag } = entry;
  const job = useRecord('jobs', jobId);
  const task = useRecord('tasks', entry.taskId);
  const canEdit = me.role === 'admin' || (userId === me.id && !entry.approved);
  const formatFinish = (instant: string) =>
    dayOf(instant, timeZone) === day ? formats.time(instant) : formats.dayAndTime(instant);

  return (
    <ItemRow
      title={`${formats.time(clockIn)} – ${clockOut ? formatFinish(clockOut) : t('timesheets.now')}`}
      meta={[jobId ? (job?.title ?? jobTitles?.[jobId]) : t('timesheets.noJob'), task?.name]}
      pill={flag ? getFlagPill(flag) : !clockOut && getStatusPill('running')}
      value={!!clockOut && formatDuration(minutesBetween(clockIn, clockOut))}
      onPress={canEdit ? () => navigation.push('TimeEntryForm', { id, userId, day }) : undefined}
    />
  );
}
