import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { kitTaskWrites } from '@jobwren/domain/kits/kitTasks';
import { DeleteButton, Surface } from '../../components/common';
import { ChoiceField, FormPage, TextField } from '../../components/form';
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
  const predecessorOptions = useKitTasks(kitId)
    .filter(sibling => sibling.id !== id)
    .map(sibling => ({ value: sibling.id, label: sibling.name }));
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
        <TextField
          {...form.field('estHours')}
          label={t('jobs.estimate')}
          kind="decimal"
          unit={t('common.hourUnit')}
        />
        {predecessorOptions.length > 0 && (
          <ChoiceField
            {...form.field('predecessorIds')}
            multiple
            label={t('jobs.dependsOn')}
            none={t('jobs.noDependencies')}
            options={predecessorOptions}
          />
        )}
        <TextField {...form.field('notes')} label={t('common.notes')} kind="long" />
        <TextField
          {...form.field('checklist')}
          label={t('proof.checklist')}
          hint={t('proof.checklistHint')}
          kind="long"
        />
      </Surface>
      {record && <DeleteButton operation={kitTaskWrites.remove} id={record.id} />}
    </FormPage>
  );
}
