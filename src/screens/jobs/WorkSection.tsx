import { orderBy } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import type { Row } from '@jobwren/domain/records/collections';
import { Inline, ItemRow, Section, Txt } from '../../components/common';
import { FileThumbnail } from '../../components/files/FileThumbnail';
import { usePagedRows } from '../../components/common/usePagedRows';
import { useFormats, useNames } from '../../hooks/business';
import { useFiles } from '../../hooks/files';
import { useRecord, useRecords } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';

const MAX_THUMBNAIL_COUNT = 4;
const THUMBNAIL_SIZE = 56;

function WorkRow({ record }: { record: Row<'workRecords'> }) {
  const { t } = useTranslation();
  const [go, getNames, formats] = [useGo(), useNames(), useFormats()];
  const task = useRecord('tasks', record.taskId);
  const photos = useFiles({ jobId: record.jobId, workRecordId: record.id });
  return (
    <ItemRow
      title={task?.name ?? t('jobs.workRecord')}
      meta={[formats.dayAndTime(record.start), getNames(record.userId)]}
      pill={!!record.invoiceId && { label: t('jobs.billed'), tone: 'violet' }}
      value={t('common.hours', { hours: formats.hours(record.roundedMinutes / 60) })}
      onPress={() => go.navigate('WorkRecord', { id: record.id })}
    >
      {!!record.notes && <Txt numberOfLines={4}>{record.notes}</Txt>}
      {photos.length > 0 && (
        <Inline>
          {photos.slice(0, MAX_THUMBNAIL_COUNT).map(photo => (
            <FileThumbnail key={photo.id} file={photo} size={THUMBNAIL_SIZE} />
          ))}
        </Inline>
      )}
    </ItemRow>
  );
}

/** The work records of a job, or of its task `taskId`, newest first. */
export function WorkSection({ jobId, taskId }: { jobId: string; taskId?: string }) {
  const { t } = useTranslation();
  const go = useGo();
  const hasTasks = useRecords('tasks', { jobId }).length > 0;
  const records = useRecords('workRecords', taskId ? { taskId } : { jobId });
  const { visibleRows, showMoreButton } = usePagedRows(orderBy(records, ['start'], ['desc']), 20);
  return (
    <Section
      title={t('jobs.work')}
      empty={t(hasTasks ? 'jobs.noWork' : 'jobs.workNeedsTask')}
      action={
        hasTasks && {
          label: t('jobs.recordWork'),
          icon: Plus,
          onPress: () => go.navigate('WorkForm', { jobId, taskId }),
        }
      }
    >
      {visibleRows.map(record => (
        <WorkRow key={record.id} record={record} />
      ))}
      {showMoreButton}
    </Section>
  );
}
