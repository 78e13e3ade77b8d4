import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import type { Row } from '@jobwren/domain/records/collections';
import { inOrder } from '@jobwren/domain/records/order';
import { minutesBetween, roundMinutes } from '@jobwren/domain/time/rounding';
import { workRecordWrites } from '@jobwren/domain/time/workRecords';
import { Banner, DeleteButton, Inline, Surface, Txt, WithRecord } from '../../components/common';
import { FileGallery } from '../../components/files/FileGallery';
import { ChoiceField, DateField, FormPage, TextField } from '../../components/form';
import { useBusiness, useFormats, useIsOffice, useMe } from '../../hooks/business';
import { useRecordForm, type Binding } from '../../hooks/forms';
import { useAssigneeOptions } from '../../hooks/jobs';
import { useRecord, useRecords } from '../../hooks/local';
import { useCurrentPosition } from '../../hooks/location';
import { useGo, type ScreenProps } from '../../hooks/navigation';
import { colors, size } from '../../theme';
import { useNewWorkForm } from './useNewWorkForm';

function CountedTime({ start, end, interval }: { start: string; end: string; interval: number }) {
  const { t } = useTranslation();
  const { hours } = useFormats();
  const minutes = roundMinutes(minutesBetween(start, end), interval);
  return minutes > 0 ? (
    <Txt variant="meta">{t('jobs.countsAs', { hours: hours(minutes / 60) })}</Txt>
  ) : (
    <Banner tone="warning" text={t('jobs.countsAsNoTime')} />
  );
}

interface WorkFieldsProps {
  field(name: 'start' | 'end' | 'notes'): Binding;
  watch(name: 'start' | 'end'): string;
  /** The rounding interval, in minutes. */
  interval: number;
}

function WorkFields({ field, watch, interval }: WorkFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <DateField {...field('start')} label={t('jobs.start')} withTime="08:00" />
      <DateField {...field('end')} label={t('jobs.end')} withTime="16:00" />
      <CountedTime start={watch('start')} end={watch('end')} interval={interval} />
      <TextField {...field('notes')} label={t('jobs.whatWasDone')} kind="long" />
    </>
  );
}

function GpsStatus({ position, isLocating }: ReturnType<typeof useCurrentPosition>) {
  const { t } = useTranslation();
  const Icon = position || isLocating ? MapPin : MapPinOff;
  const resultText = t(position ? 'jobs.gps.found' : 'jobs.gps.unavailable');
  return (
    <Inline>
      <Icon size={size.icon} color={colors.quiet} />
      <Txt variant="meta" grow>
        {isLocating ? t('jobs.gps.locating') : resultText}
      </Txt>
    </Inline>
  );
}

function NewWorkForm({ jobId, taskId }: { jobId: string; taskId?: string }) {
  const { t } = useTranslation();
  const userId = useMe().id;
  const isOffice = useIsOffice();
  const { timeInterval } = useBusiness();
  const job = useRecord('jobs', jobId);
  const tasks = inOrder(useRecords('tasks', { jobId }));
  const workerOptions = useAssigneeOptions();
  const gps = useCurrentPosition();
  const { form, recordId } = useNewWorkForm(jobId, taskId, gps.position);
  return (
    <FormPage form={form} title={t('jobs.recordWork')} subtitle={job?.title}>
      <Surface>
        <ChoiceField
          {...form.field('taskId')}
          label={t('jobs.task')}
          options={tasks.map(task => ({ value: task.id, label: task.name }))}
        />
        {isOffice && (
          <ChoiceField {...form.field('userId')} label={t('jobs.worker')} options={workerOptions} />
        )}
        <WorkFields field={form.field} watch={form.watch} interval={timeInterval} />
        {form.watch('userId') === userId && <GpsStatus {...gps} />}
      </Surface>
      <FileGallery parent={{ jobId, workRecordId: recordId }} photosOnly />
    </FormPage>
  );
}

function EditWorkForm({ record }: { record: Row<'workRecords'> }) {
  const { t } = useTranslation();
  const go = useGo();
  const task = useRecord('tasks', record.taskId);
  const form = useRecordForm('workRecords', {
    writes: workRecordWrites,
    record,
    blank: { start: '', end: '', notes: '' },
    onSaved: go.goBack,
  });
  const isOverRecordScreen = go.getState().routes.at(-2)?.name === 'WorkRecord';
  return (
    <FormPage form={form} title={t('jobs.editWork')} subtitle={task?.name}>
      <Surface>
        <WorkFields field={form.field} watch={form.watch} interval={record.timeInterval} />
      </Surface>
      <DeleteButton
        operation={workRecordWrites.remove}
        id={record.id}
        warning={t('jobs.deleteWorkWarning')}
        back={isOverRecordScreen ? 2 : 1}
      />
    </FormPage>
  );
}

export function WorkFormScreen({ route }: ScreenProps<'WorkForm'>) {
  const { id, jobId, taskId } = route.params;
  return id ? (
    <WithRecord kind="workRecords" id={id}>
      {record => <EditWorkForm record={record} />}
    </WithRecord>
  ) : (
    <NewWorkForm jobId={jobId} taskId={taskId} />
  );
}
