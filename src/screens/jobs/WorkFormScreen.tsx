import { useTranslation } from 'react-i18next';
import { inOrder } from '@jobwren/domain/records/order';
import { workRecordWrites } from '@jobwren/domain/time/workRecords';
import { DeleteButton, Surface } from '../../components/common';
import { ChoiceField, DateField, FormPage, TextField } from '../../components/form';
import { useRecordForm } from '../../hooks/forms';
import { useRunningEntry } from '../../hooks/jobs';
import { useRecord, useRecords } from '../../hooks/local';
import type { ScreenProps } from '../../hooks/navigation';
import { useNow } from '../../hooks/time';

export function WorkFormScreen({ route: { params }, navigation }: ScreenProps<'WorkForm'>) {
  const { t } = useTranslation();
  const record = useRecord('workRecords', params.id);
  const tasks = inOrder(useRecords('tasks', { jobId: params.jobId }));
  const [running, now] = [useRunningEntry(), useNow()];
  const form = useRecordForm('workRecords', {
    writes: workRecordWrites,
    record,
    blank: {
      taskId: params.taskId ?? tasks[0]?.id ?? '',
      start: running?.clockIn ?? new Date(Date.parse(now) - 3600_000).toISOString(),
      end: now,
      notes: '',
    },
    fixed: { taskId: params.taskId ?? tasks[0]?.id },
    onSaved: navigation.goBack,
  });
  return (
    <FormPage
      form={form}
      title={t(params.id ? 'jobs.editWork' : 'jobs.recordWork')}
      subtitle={useRecord('jobs', params.jobId)?.title}
    >
      <Surface>
        {!params.id && (
          <ChoiceField
            {...form.field('taskId')}
            label={t('jobs.task')}
            options={tasks.map(task => ({ value: task.id, label: task.name }))}
          />
        )}
        <DateField {...form.field('start')} label={t('jobs.start')} withTime="08:00" />
        <DateField {...form.field('end')} label={t('jobs.end')} withTime="16:00" />
        <TextField {...form.field('notes')} label={t('jobs.whatWasDone')} kind="long" />
      </Surface>
      {record && <DeleteButton operation={workRecordWrites.remove} id={record.id} />}
    </FormPage>
  );
}
