import { useTranslation } from 'react-i18next';
import type { Row } from '@jobwren/domain/records/collections';
import { ItemRow } from '../../components/common';
import { useFormats } from '../../hooks/business';

interface KitTaskRowProps {
  task: Row<'kitTasks'>;
  /** All the tasks of the kit. */
  siblings: Row<'kitTasks'>[];
  onPress?(): void;
}

export function KitTaskRow({ task, siblings, onPress }: KitTaskRowProps) {
  const { t } = useTranslation();
  const { hours } = useFormats();
  const predecessorNames = siblings
    .filter(sibling => task.predecessorIds.includes(sibling.id))
    .map(sibling => sibling.name);
  return (
    <ItemRow
      title={task.name}
      meta={[
        Number(task.estHours) > 0 && t('common.hours', { hours: hours(task.estHours) }),
        task.checklist && t('proof.checklist'),
        predecessorNames.length > 0 && t('kits.after', { names: predecessorNames.join(', ') }),
      ]}
      onPress={onPress}
    />
  );
}
