// The fields that a job's task and a kit's task share.
import { useTranslation } from 'react-i18next';
import type { Binding } from '../../hooks/forms';
import { ChoiceField, TextField } from '../form';

export function EstimateField(binding: Binding) {
  const { t } = useTranslation();
  return (
    <TextField
      {...binding}
      label={t('jobs.estimate')}
      hint={t('jobs.estimateHint')}
      kind="decimal"
      unit={t('common.hourUnit')}
    />
  );
}

interface DependenciesFieldProps extends Binding {
  /** All tasks of the same parent. */
  tasks: { id: string; name: string }[];
  taskId?: string;
}

/** Renders nothing if the task has no siblings. */
export function DependenciesField({ tasks, taskId, ...binding }: DependenciesFieldProps) {
  const { t } = useTranslation();
  const siblings = tasks.filter(task => task.id !== taskId);
  return (
    siblings.length > 0 && (
      <ChoiceField
        {...binding}
        multiple
        label={t('jobs.dependsOn')}
        none={t('jobs.noDependencies')}
        options={siblings.map(({ id, name }) => ({ value: id, label: name }))}
      />
    )
  );
}

export function ChecklistField(binding: Binding) {
  const { t } = useTranslation();
  return (
    <TextField
      {...binding}
      label={t('proof.checklist')}
      hint={t('proof.checklistHint')}
      kind="long"
    />
  );
}
