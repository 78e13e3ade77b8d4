import { sortBy } from 'es-toolkit';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Row } from '@jobwren/domain/records/collections';
import { areOverlapping } from '@jobwren/domain/time/flags';
import { minutesBetween } from '@jobwren/domain/time/rounding';
import { acceptFlaggedEntry, acceptFlaggedWork } from '@jobwren/domain/timesheets/operations';
import {
  ActionButton,
  Banner,
  Blank,
  dotted,
  Inline,
  ItemRow,
  Page,
  Stack,
  Surface,
  Txt,
  type Action,
} from '../../components/common';
import { useFormats, useMe, useNames } from '../../hooks/business';
import { usePerform, useRecord, useRecords } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';
import { useNow } from '../../hooks/time';
import { EntryRow } from './EntryRow';
import { formatDuration, getFlagPill } from './labels';
import { useFlaggedTime } from './useTimesheets';

interface ReviewCardProps {
  userId: string;
  start: string;
  reason: string;
  editAction: Action;
  /** Omit if the record cannot be accepted as it is. */
  onAccept?(): Promise<unknown>;
  children: ReactNode;
}

function ReviewCard({ userId, start, reason, editAction, onAccept, children }: ReviewCardProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const getNames = useNames();
  const isAdmin = useMe().role === 'admin';
  return (
    <Surface title={dotted(getNames(userId), formats.day(start))}>
      <Stack gap="none">
        <Txt>{reason}</Txt>
        {children}
      </Stack>
      {isAdmin && (
        <Inline wrap>
          <ActionButton grow look={onAccept ? 'tinted' : 'solid'} {...editAction} />
          {onAccept && <ActionButton grow label={t('timesheets.accept')} onPress={onAccept} />}
        </Inline>
      )}
    </Surface>
  );
}

function FlaggedEntry({ entry }: { entry: Row<'timeEntries'> }) {
  const { t } = useTranslation();
  const navigation = useGo();
  const perform = usePerform();
  const now = useNow();
  const { id, userId, day, flag, clockIn, clockOut } = entry;
  const overlapped = useRecords('timeEntries', { userId }).filter(
    other => flag === 'overlap' && other.id !== id && areOverlapping(entry, other, now),
  );
  const reason = flag === 'long' && !clockOut ? 'stillRunning' : flag;
  return (
    reason && (
      <ReviewCard
        userId={userId}
        start={clockIn}
        reason={t(`timesheets.reasons.${reason}`)}
        editAction={{
          label: t(clockOut ? 'timesheets.editOrDelete' : 'timesheets.setFinish'),
          onPress: () => navigation.push('TimeEntryForm', { id, userId, day }),
        }}
        onAccept={clockOut ? () => perform(acceptFlaggedEntry, { id }) : undefined}
      >
        <EntryRow entry={entry} />
        {overlapped.length > 0 && <Txt variant="caption">{t('timesheets.otherTime')}</Txt>}
        {sortBy(overlapped, ['clockIn']).map(other => (
          <EntryRow key={other.id} entry={other} />
        ))}
      </ReviewCard>
    )
  );
}

function FlaggedWorkRecord({ record }: { record: Row<'workRecords'> }) {
  const { t } = useTranslation();
  const navigation = useGo();
  const perform = usePerform();
  const formats = useFormats();
  const { id, userId, jobId, start, end } = record;
  const job = useRecord('jobs', jobId);
  const task = useRecord('tasks', record.taskId);
  return (
    <ReviewCard
      userId={userId}
      start={start}
      reason={t('timesheets.reasons.reassignedWork')}
      editAction={{
        label: t('timesheets.editOrDelete'),
        onPress: () => navigation.push('WorkForm', { id, jobId }),
      }}
      onAccept={() => perform(acceptFlaggedWork, { id })}
    >
      <ItemRow
        title={`${formats.time(start)} – ${formats.time(end)}`}
        meta={[job?.title, task?.name, record.notes]}
        pill={getFlagPill('reassigned')}
        value={formatDuration(minutesBetween(start, end))}
      />
    </ReviewCard>
  );
}

export function TimeReviewScreen() {
  const { t } = useTranslation();
  const isAdmin = useMe().role === 'admin';
  const { entries, workRecords, count } = useFlaggedTime();
  return (
    <Page layout="form" title={t('timesheets.reviewTitle')}>
      {count === 0 && (
        <Blank
          icon={CircleCheck}
          title={t('timesheets.nothingFlagged')}
          hint={t('timesheets.nothingFlaggedHint')}
        />
      )}
      {count > 0 && !isAdmin && <Banner text={t('timesheets.adminReviews')} />}
      {entries.map(entry => (
        <FlaggedEntry key={entry.id} entry={entry} />
      ))}
      {workRecords.map(record => (
        <FlaggedWorkRecord key={record.id} record={record} />
      ))}
    </Page>
  );
}
