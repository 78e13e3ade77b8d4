import { useTranslation } from 'react-i18next';
import { ActionButton, Facts, Glyph } from '../../../components/common';
import { useFormats, useNames } from '../../../hooks/business';
import { useRecord } from '../../../hooks/local';
import { useGo } from '../../../hooks/navigation';
import { LAYERS } from '../layers';
import { CardFrame, type CardProps } from './CardFrame';
import { TaskAssignButton } from './TaskAssignButton';

export function TaskCard({ id, onClose }: CardProps) {
  const { t } = useTranslation();
  const go = useGo();
  const formats = useFormats();
  const getNames = useNames();
  const task = useRecord('tasks', id);
  const job = useRecord('jobs', task?.jobId);
  if (!task) {
    return null;
  }
  return (
    <CardFrame
      leading={<Glyph {...LAYERS.tasks} />}
      title={task.name}
      meta={[job?.number, job?.title]}
      actions={
        <>
          <ActionButton
            grow
            look="tinted"
            label={t('map.openTask')}
            onPress={() => go.navigate('Task', { id })}
          />
          <TaskAssignButton primary task={task} />
        </>
      }
      onClose={onClose}
    >
      <Facts
        facts={[
          { label: t('map.who'), value: getNames(...task.assigneeIds) || t('map.unassigned') },
          { label: t('map.when'), value: task.start && formats.span(task.start, task.end) },
        ]}
      />
    </CardFrame>
  );
}
