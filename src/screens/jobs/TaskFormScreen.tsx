import { useTranslation } from 'react-i18next';
import { taskWrites } from '@jobwren/domain/jobs/tasks';
import { withDefaults, type Row } from '@jobwren/domain/records/collections';
import { inOrder } from '@jobwren/domain/records/order';
import { getMovedSpan } from '@jobwren/domain/schedule/bookings';
import { DeleteButton, Surface, WithRecord } from '../../components/common';
import { ChoiceField, DateField, FormPage, TextField } from '../../components/form';
import { ChecklistField, DependenciesField, EstimateField } from '../../components/jobs/TaskFields';
import { PinField } from '../../components/map/PinField';
import { useBusiness } from '../../hooks/business';
import { useRecordForm } from '../../hooks/forms';
import { useAssigneeOptions } from '../../hooks/jobs';
import { useLocal, useRecord } from '../../hooks/local';
import type { ScreenProps } from '../../hooks/navigation';

interface TaskParent {
  jobId: string | null;
  quoteId: string | null;
}

/** The tasks of the same job or quote. An event has none. */
const useSiblingTasks = ({ jobId, quoteId }: TaskParent) =>
  useLocal(['siblingTasks', jobId, quoteId], records =>
    jobId || quoteId ? inOrder(records.list('tasks', jobId ? { jobId } : { quoteId })) : [],
  );

function TaskForm({
  route,
  navigation,
  record,
}: ScreenProps<'TaskForm'> & { record?: Row<'tasks'> }) {
  const { t } = useTranslation();
  const { id, start = null, end = null, assigneeIds = [] } = route.params;
  const business = useBusiness();
  const { jobId = null, quoteId = null } = record ?? route.params;
  const job = useRecord('jobs', jobId);
  const isEvent = !jobId && !quoteId;
  const assigneeOptions = useAssigneeOptions(record?.assigneeIds);
  const siblingTasks = useSiblingTasks({ jobId, quoteId });
  const form = useRecordForm('tasks', {
    writes: taskWrites,
    record,
    blank: {
      name: '',
      estHours: '0',
      assigneeIds,
      start,
      end,
      dependsOn: [],
      notes: '',
      checklist: '',
      lat: null,
      lng: null,
    },
    fixed: { jobId, quoteId },
    onSaved: navigation.goBack,
  });
  const isOverTaskScreen = navigation.getState().routes.at(-2)?.name === 'Task';
  const booking = { start: form.watch('start'), end: form.watch('end') };

  function keepDuration(newStart: string) {
    if (booking.start && booking.end) {
      form.set({ end: getMovedSpan(withDefaults('tasks', booking), newStart, business).end });
    }
  }

  return (
    <FormPage
      form={form}
      title={t(`jobs.${id ? 'edit' : 'add'}${isEvent ? 'Event' : 'Task'}`)}
      subtitle={job?.title}
    >
      <Surface>
        <TextField
          {...form.field('name')}
          label={t(isEvent ? 'jobs.eventName' : 'jobs.taskName')}
          hint={isEvent ? t('jobs.eventNameHint') : undefined}
          autoFocus={!id}
        />
        {!isEvent && <EstimateField {...form.field('estHours')} />}
        <ChoiceField
          {...form.field('assigneeIds')}
          multiple
          label={t('jobs.assignees')}
          none={t('jobs.unassigned')}
          options={assigneeOptions}
        />
        <DateField
          {...form.field('start')}
          label={t('jobs.start')}
          withTime={business.workdayStart}
          clearable
          onPicked={keepDuration}
        />
        <DateField
          {...form.field('end')}
          label={t('jobs.end')}
          withTime={business.workdayEnd}
          clearable
        />
        <DependenciesField {...form.field('dependsOn')} tasks={siblingTasks} taskId={id} />
        <TextField {...form.field('notes')} label={t('common.notes')} kind="long" />
        {!isEvent && <ChecklistField {...form.field('checklist')} />}
      </Surface>
      {job && (
        <Surface>
          <PinField
            label={t('jobs.workPosition')}
            hint={t('jobs.workPositionHint')}
            lat={form.field('lat')}
            lng={form.field('lng')}
            near={job}
          />
        </Surface>
      )}
      {record && (
        <DeleteButton
          operation={taskWrites.remove}
          id={record.id}
          back={isOverTaskScreen ? 2 : 1}
        />
      )}
    </FormPage>
  );
}

export function TaskFormScreen(props: ScreenProps<'TaskForm'>) {
  const { id } = props.route.params;
  return id ? (
    <WithRecord kind="tasks" id={id}>
      {task => <TaskForm {...props} record={task} />}
    </WithRecord>
  ) : (
    <TaskForm {...props} />
  );
}
