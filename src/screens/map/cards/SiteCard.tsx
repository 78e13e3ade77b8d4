import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { inOrder } from '@jobwren/domain/records/order';
import { ActionButton, Glyph, Inline, ItemRow, Pill, Txt } from '../../../components/common';
import { jobPill, numberOf } from '../../../components/records/statuses';
import { useFormats, useNames } from '../../../hooks/business';
import { useRecord, useRecords } from '../../../hooks/local';
import { useGo } from '../../../hooks/navigation';
import { colors, space } from '../../../theme';
import { LAYERS } from '../layers';
import { CardFrame, type CardProps } from './CardFrame';
import { TaskAssignButton } from './TaskAssignButton';

export function SiteCard({ id, onClose }: CardProps) {
  const { t } = useTranslation();
  const go = useGo();
  const formats = useFormats();
  const getNames = useNames();
  const job = useRecord('jobs', id);
  const client = useRecord('clients', job?.clientId);
  const site = useRecord('sites', job?.siteId);
  const openTasks = inOrder(useRecords('tasks', { jobId: id })).filter(
    task => task.status !== 'done',
  );
  if (!job) {
    return null;
  }
  return (
    <CardFrame
      leading={<Glyph {...LAYERS.sites} />}
      title={job.title}
      meta={[numberOf(job), client?.name]}
      actions={
        <ActionButton grow label={t('map.openJob')} onPress={() => go.navigate('Job', { id })} />
      }
      onClose={onClose}
    >
      <Inline style={styles.summary}>
        <Txt grow>{site?.address ?? client?.address}</Txt>
        <Pill {...jobPill(job)} />
      </Inline>
      {openTasks.map(task => (
        <View key={task.id} style={styles.task}>
          <ItemRow
            title={task.name}
            meta={[
              getNames(...task.assigneeIds) || t('map.unassigned'),
              task.start && formats.dayAndTime(task.start),
            ]}
            trailing={<TaskAssignButton task={task} />}
            onPress={() => go.navigate('Task', { id: task.id })}
          />
        </View>
      ))}
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  summary: { paddingBottom: space.md },
  task: { borderTopWidth: 1, borderTopColor: colors.sunken },
});
