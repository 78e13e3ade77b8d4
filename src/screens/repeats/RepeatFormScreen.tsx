import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { withDefaults, type Row } from '@jobwren/domain/records/collections';
import { repeatJobs, repeatUnits } from '@jobwren/domain/repeats/records';
import { suggestNextDate } from '@jobwren/domain/repeats/recurrence';
import { repeatWrites } from '@jobwren/domain/repeats/repeats';
import { getFirstBookedDay } from '@jobwren/domain/repeats/template';
import { Inline, Surface, WithRecord } from '../../components/common';
import { ChipsField, DateField, FormPage, TextField, TickField } from '../../components/form';
import { useBusiness } from '../../hooks/business';
import { useRecordForm } from '../../hooks/forms';
import { useRecords } from '../../hooks/local';
import { useGo, type ScreenProps } from '../../hooks/navigation';
import { useToday } from '../../hooks/time';

type Frequency = Pick<Row<'repeatJobs'>, 'interval' | 'unit'>;

interface RepeatFormProps {
  record?: Row<'repeatJobs'>;
  /** For a new repeat: its source job, and the date to propose for a frequency. */
  source?: { job: Row<'jobs'>; suggestDate(frequency: Frequency): string };
}

function RepeatForm({ record, source }: RepeatFormProps) {
  const { t } = useTranslation();
  const go = useGo();
  const isDatePicked = useRef(false);
  const { interval, unit, endDate, leadDays, workingDaysOnly } = withDefaults('repeatJobs', {});
  const form = useRecordForm('repeatJobs', {
    writes: repeatWrites,
    record,
    blank: {
      title: source?.job.title ?? '',
      description: source?.job.description ?? '',
      nextDate: source?.suggestDate({ interval, unit }) ?? '',
      interval,
      unit,
      endDate,
      leadDays,
      workingDaysOnly,
    },
    fixed: { sourceJobId: source?.job.id },
    onSaved: id => (record ? go.goBack() : go.replace('Repeat', { id })),
  });

  /** A new repeat's date follows its frequency until the user picks one. */
  function updateSuggestedDate() {
    const values = form.values();
    const typedInterval = repeatJobs.editable.interval.safeParse(values.interval).data;
    if (source && typedInterval && !isDatePicked.current) {
      form.set({ nextDate: source.suggestDate({ interval: typedInterval, unit: values.unit }) });
    }
  }

  return (
    <FormPage
      form={form}
      title={t(record ? 'repeats.edit' : 'repeats.repeatJob')}
      subtitle={(record ?? source?.job)?.title}
    >
      <Surface>
        <Inline gap="md" top>
          <TextField
            {...form.field('interval')}
            grow
            label={t('repeats.interval')}
            kind="whole"
            onTyped={updateSuggestedDate}
          />
          <ChipsField
            {...form.field('unit')}
            label={t('repeats.unit')}
            options={repeatUnits.map(value => ({ value, label: t(`repeats.units.${value}`) }))}
            onChosen={updateSuggestedDate}
          />
        </Inline>
        <DateField
          {...form.field('nextDate')}
          label={t('repeats.nextDate')}
          hint={t('repeats.nextDateHint')}
          onPicked={() => (isDatePicked.current = true)}
        />
        <DateField
          {...form.field('endDate')}
          label={t('repeats.endDate')}
          hint={t('repeats.endDateHint')}
          clearable
        />
        <TextField
          {...form.field('leadDays')}
          label={t('repeats.leadDays')}
          hint={t('repeats.leadDaysHint')}
          kind="whole"
          unit={t('repeats.dayUnit')}
        />
        <TickField
          {...form.field('workingDaysOnly')}
          label={t('repeats.workingDaysOnly')}
          hint={t('repeats.workingDaysOnlyHint')}
        />
      </Surface>
      <Surface>
        <TextField {...form.field('title')} label={t('repeats.jobTitle')} />
        <TextField {...form.field('description')} label={t('repeats.description')} kind="long" />
      </Surface>
    </FormPage>
  );
}

function NewRepeatForm({ job }: { job: Row<'jobs'> }) {
  const today = useToday();
  const { timeZone } = useBusiness();
  const jobDay = getFirstBookedDay(useRecords('tasks', { jobId: job.id }), timeZone) ?? today;
  const suggestDate = (frequency: Frequency) => suggestNextDate(frequency, jobDay, today);
  return <RepeatForm source={{ job, suggestDate }} />;
}

export function RepeatFormScreen({ route: { params } }: ScreenProps<'RepeatForm'>) {
  return 'id' in params ? (
    <WithRecord kind="repeatJobs" id={params.id}>
      {repeat => <RepeatForm record={repeat} />}
    </WithRecord>
  ) : (
    <WithRecord kind="jobs" id={params.jobId}>
      {job => <NewRepeatForm job={job} />}
    </WithRecord>
  );
}
