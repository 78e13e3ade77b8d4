import { orderBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { inOrder } from '@jobwren/domain/records/order';
import { entryWrites } from '@jobwren/domain/time/entries';
import { areOverlapping } from '@jobwren/domain/time/flags';
import { minutesBetween, roundMinutes } from '@jobwren/domain/time/rounding';
import { dayOf } from '@jobwren/domain/time/zone';
import {
  Banner,
  DeleteButton,
  dotted,
  Facts,
  Inline,
  Surface,
  WithRecord,
} from '../../components/common';
import { ChoiceField, DateField, FormPage } from '../../components/form';
import { TimeField } from '../../components/schedule/TimeField';
import { useBusiness, useFormats, useNames } from '../../hooks/business';
import { useLocal, useRecords } from '../../hooks/local';
import type { ScreenProps } from '../../hooks/navigation';
import { useNow } from '../../hooks/time';
import { formatDuration } from './labels';
import { useTimeEntryForm, type TimeEntryFormProps } from './useTimeEntryForm';

function useJobOptions(selectedJobId: string | null) {
  const { t } = useTranslation();
  const options = useLocal(['timeEntryJobOptions'], records =>
    orderBy(records.list('jobs'), ['createdAt'], ['desc']).map(job => ({
      value: job.id,
      label: job.title,
      detail: dotted(job.number, records.get('clients', job.clientId)?.name),
    })),
  );
  return selectedJobId && !options.some(option => option.value === selectedJobId)
    ? [{ value: selectedJobId, label: t('timesheets.earlierJob') }, ...options]
    : options;
}

function TimeEntryForm(props: TimeEntryFormProps) {
  const { userId, entry } = props;
  const { t } = useTranslation();
  const formats = useFormats();
  const business = useBusiness();
  const getNames = useNames();
  const now = useNow();
  const { form, times } = useTimeEntryForm(props);
  const { clockIn, clockOut } = times;
  const jobId = form.watch('jobId');
  const jobOptions = useJobOptions(jobId);
  const tasks = inOrder(useRecords('tasks', { jobId }));
  const overlapped = useRecords('timeEntries', { userId }).find(
    other =>
      other.id !== entry?.id && other.flag !== 'overlap' && areOverlapping(times, other, now),
  );
  const rawMinutes = minutesBetween(clockIn, clockOut ?? clockIn);
  const roundedMinutes = roundMinutes(rawMinutes, (entry ?? business).timeInterval);

  return (
    <FormPage
      form={form}
      title={t(entry ? 'timesheets.editTime' : 'timesheets.addShift')}
      subtitle={getNames(userId)}
    >
      <Surface>
        <DateField {...form.field('day')} label={t('timesheets.day')} />
        <Inline gap="md" top>
          <TimeField grow {...form.field('start')} label={t('timesheets.start')} />
          <TimeField
            grow
            {...form.field('finish')}
            label={t('timesheets.finish')}
            suggestedTime={business.workdayEnd}
          />
        </Inline>
        {!!clockOut && (
          <Facts
            facts={[
              {
                label: t('timesheets.finishDay'),
                value:
                  dayOf(clockOut, business.timeZone) !== form.watch('day') && formats.day(clockOut),
              },
              { label: t('timesheets.clockedTotal'), value: formatDuration(rawMinutes) },
              { label: t('timesheets.roundedForJob'), value: formatDuration(roundedMinutes) },
            ]}
          />
        )}
        {overlapped && (
          <Banner
            tone="warning"
            text={t('timesheets.overlapWarning', {
              span: formats.span(overlapped.clockIn, overlapped.clockOut),
            })}
          />
        )}
      </Surface>
      <Surface>
        <ChoiceField
          {...form.field('jobId')}
          label={t('timesheets.job')}
          none={t('timesheets.noJob')}
          options={jobOptions}
          onChosen={chosenId => chosenId !== jobId && form.set({ taskId: null })}
        />
        {!!jobId && tasks.length > 0 && (
          <ChoiceField
            {...form.field('taskId')}
            label={t('timesheets.task')}
            none={t('timesheets.noTask')}
            options={tasks.map(task => ({ value: task.id, label: task.name }))}
          />
        )}
      </Surface>
      {entry && <DeleteButton operation={entryWrites.remove} id={entry.id} />}
    </FormPage>
  );
}

export function TimeEntryFormScreen({ route }: ScreenProps<'TimeEntryForm'>) {
  const { id, ...props } = route.params;
  return id ? (
    <WithRecord kind="timeEntries" id={id}>
      {entry => <TimeEntryForm {...props} entry={entry} />}
    </WithRecord>
  ) : (
    <TimeEntryForm {...props} />
  );
}
