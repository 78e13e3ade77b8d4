import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { kitTaskWrites } from '@jobwren/domain/kits/kitTasks';
import { DeleteButton, Surface } from '../../components/common';
import { FormPage, TextField } from '../../components/form';
import { ChecklistField, DependenciesField, EstimateField } from '../../components/jobs/TaskFields';
import { useRecordForm } from '../../hooks/forms';
import { useKitTasks } from '../../hooks/kits';
import { useRecord } from '../../hooks/local';
import type { ScreenProps } from '../../hooks/navigation';

export function KitTaskFormScreen({ route, navigation }: ScreenProps<'KitTaskForm'>) {
  const { t } = useTranslation();
  const { kitId, id } = route.params;
  const kit = useRecord('kits', kitId);
  // A snapshot, so that the form does not become an add form if the task is deleted meanwhile.
  const [record] = useState(useRecord('kitTasks', id));
  const kitTasks = useKitTasks(kitId);
  const form = useRecordForm('kitTasks', {
    writes: kitTaskWrites,
    record,
    blank: { name: '', estHours: '0', predecessorIds: [], notes: '', checklist: '' },
    fixed: { kitId },
    onSaved: navigation.goBack,
  });

  return (
    <FormPage form={form} title={t(id ? 'jobs.editTask' : 'jobs.addTask')} subtitle={kit?.name}>
      <Surface>
        <TextField {...form.field('name')} label={t('jobs.taskName')} autoFocus={!id} />
        <EstimateField {...form.field('estHours')} />
        <DependenciesField {...form.field('predecessorIds')} tasks={kitTasks} taskId={id} />
        <TextField {...form.field('notes')} label={t('common.notes')} kind="long" />
        <ChecklistField {...form.field('checklist')} />
      </Surface>
      {record && <DeleteButton operation={kitTaskWrites.remove} id={record.id} />}
    </FormPage>
  );
}
