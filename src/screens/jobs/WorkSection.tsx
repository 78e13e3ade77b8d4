import { orderBy } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { ItemRow, Section, Txt } from '../../components/common';
import { useFormats, useMe, useNames } from '../../hooks/business';
import { useRecords } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';

/** The work records of a job, or of one of its tasks. */
export function WorkSection({ jobId, taskId }: { jobId: string; taskId?: string }) {
  const { t } = useTranslation();
  const [me, go, namesOf, formats] = [useMe(), useGo(), useNames(), useFormats()];
  const tasks = useRecords('tasks', { jobId });
  const records = orderBy(
    useRecords('workRecords', taskId ? { taskId } : { jobId }),
    ['start'],
    ['desc'],
  );
  return (
    <Section
      title={t('jobs.work')}
      empty={t('jobs.noWork')}
      action={{
        label: t('jobs.recordWork'),
        icon: Plus,
        onPress: () => go.navigate('WorkForm', { jobId, taskId }),
      }}
    >
      {records.map(record => (
        <ItemRow
          key={record.id}
          title={tasks.find(task => task.id === record.taskId)?.name ?? ''}
          meta={[namesOf(record.userId), formats.span(record.start, record.end)]}
          pill={!!record.invoiceId && { label: t('jobs.billed'), tone: 'violet' }}
          value={t('common.hours', { hours: formats.hours(record.roundedMinutes / 60) })}
          onPress={
            me.role !== 'field' || record.userId === me.id
              ? () => go.navigate('WorkForm', { jobId, id: record.id })
              : undefined
          }
        >
          {!!record.notes && <Txt numberOfLines={4}>{record.notes}</Txt>}
        </ItemRow>
      ))}
    </Section>
  );
}
