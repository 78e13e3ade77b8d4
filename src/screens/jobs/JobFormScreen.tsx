import { useTranslation } from 'react-i18next';
import { jobWrites } from '@jobwren/domain/jobs/jobs';
import type { Row } from '@jobwren/domain/records/collections';
import { DeleteButton, Surface, WithRecord } from '../../components/common';
import { FormPage, MoneyField, TextField } from '../../components/form';
import { numberOf } from '../../components/records/statuses';
import { useRecordForm } from '../../hooks/forms';
import { useGo, type ScreenProps } from '../../hooks/navigation';

function JobForm({ job }: { job: Row<'jobs'> }) {
  const { t } = useTranslation();
  const form = useRecordForm('jobs', {
    writes: jobWrites,
    record: job,
    blank: { title: '', description: '', budgetHours: '0', budgetCost: '0' },
    onSaved: useGo().goBack,
  });
  return (
    <FormPage form={form} title={t('jobs.editJob')} subtitle={numberOf(job)}>
      <Surface>
        <TextField {...form.field('title')} label={t('jobs.title')} />
        <TextField {...form.field('description')} label={t('jobs.description')} kind="long" />
      </Surface>
      <Surface title={t('jobs.budget.title')}>
        <TextField
          {...form.field('budgetHours')}
          label={t('jobs.budget.hours')}
          hint={t(job.quoteId ? 'jobs.budget.quotedHint' : 'jobs.budget.hoursHint')}
          kind="decimal"
          unit={t('common.hourUnit')}
        />
        <MoneyField
          {...form.field('budgetCost')}
          label={t('jobs.budget.cost')}
          hint={t('jobs.budget.costHint')}
        />
      </Surface>
      {!job.quoteId && (
        <DeleteButton
          operation={jobWrites.remove}
          id={job.id}
          warning={t('jobs.deleteWarning')}
          back={2}
        />
      )}
    </FormPage>
  );
}

export function JobFormScreen({ route }: ScreenProps<'JobForm'>) {
  return (
    <WithRecord kind="jobs" id={route.params.id}>
      {job => <JobForm job={job} />}
    </WithRecord>
  );
}
