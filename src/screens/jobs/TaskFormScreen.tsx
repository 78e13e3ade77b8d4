import { useTranslation } from 'react-i18next';
import { taskWrites } from '@jobwren/domain/jobs/tasks';
import { DeleteButton, Surface } from '../../components/common';
import { ChoiceField, DateField, FormPage, TextField } from '../../components/form';
import { useStaff } from '../../hooks/business';
import { useRecordForm } from '../../hooks/forms';
import { useRecord } from '../../hooks/local';
import type { ScreenProps } from '../../hooks/navigation';

export function TaskFormScreen({ route, navigation }: ScreenProps<'TaskForm'>) {
  const { t } = useTranslation();
  const { id, ...parent } = route.params;
  const record = useRecord('tasks', id);
  const staff = useStaff().filter(user => user.active || record?.assigneeIds.includes(user.id));
  const form = useRecordForm('tasks', {
    writes: taskWrites,
    record,
    blank: { name: '', estHours: '0', assigneeIds: [], start: null, end: null, notes: '' },
    fixed: parent,
    onSaved: navigation.goBack,
  });
  return (
    <FormPage form={form} title={t(id ? 'jobs.editTask' : 'jobs.addTask')}>
      <Surface>
        <TextField {...form.field('name')} label={t('jobs.taskName')} autoFocus={!id} />
        <TextField
          {...form.field('estHours')}
          label={t('jobs.estimate')}
          kind="decimal"
          unit={t('common.hourUnit')}
        />
        <ChoiceField
          {...form.field('assigneeIds')}
          multiple
          label={t('jobs.assignees')}
          none={t('jobs.unassigned')}
          options={staff.map(user => ({
            value: user.id,
            label: user.name,
            detail: t(`common.roles.${user.role}`),
          }))}
        />
        <DateField {...form.field('start')} label={t('jobs.start')} withTime="08:00" clearable />
        <DateField {...form.field('end')} label={t('jobs.end')} withTime="16:00" clearable />
        <TextField {...form.field('notes')} label={t('common.notes')} kind="long" />
      </Surface>
      {record && (
        <DeleteButton operation={taskWrites.remove} id={record.id} back={record.quoteId ? 1 : 2} />
      )}
    </FormPage>
  );
}
