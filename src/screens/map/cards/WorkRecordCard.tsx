import { useTranslation } from 'react-i18next';
import { ActionButton, Facts, Glyph, Stack, Txt } from '../../../components/common';
import { useFormats, useNames } from '../../../hooks/business';
import { useRecord } from '../../../hooks/local';
import { useGo } from '../../../hooks/navigation';
import { LAYERS } from '../layers';
import { CardFrame, type CardProps } from './CardFrame';

export function WorkRecordCard({ id, onClose }: CardProps) {
  const { t } = useTranslation();
  const go = useGo();
  const formats = useFormats();
  const getNames = useNames();
  const work = useRecord('workRecords', id);
  const task = useRecord('tasks', work?.taskId);
  const job = useRecord('jobs', work?.jobId);
  if (!work) {
    return null;
  }
  return (
    <CardFrame
      leading={<Glyph {...LAYERS.work} />}
      title={t('map.workRecord')}
      meta={[task?.name, job?.title]}
      actions={
        task && (
          <ActionButton
            grow
            label={t('map.openTask')}
            onPress={() => go.navigate('Task', { id: task.id })}
          />
        )
      }
      onClose={onClose}
    >
      <Stack gap="sm">
        {!!work.notes && <Txt numberOfLines={4}>{work.notes}</Txt>}
        <Facts
          facts={[
            { label: t('map.who'), value: getNames(work.userId) },
            { label: t('map.when'), value: formats.span(work.start, work.end) },
          ]}
        />
      </Stack>
    </CardFrame>
  );
}
