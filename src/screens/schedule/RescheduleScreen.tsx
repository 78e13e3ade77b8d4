import { uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { Row } from '@jobwren/domain/records/collections';
import { getMovedSpan } from '@jobwren/domain/schedule/bookings';
import { findConflicts } from '@jobwren/domain/schedule/calendar';
import { Banner, Surface, WithRecord } from '../../components/common';
import { ChoiceField, DateField, FormPage } from '../../components/form';
import { useBusiness } from '../../hooks/business';
import { useEntryForm } from '../../hooks/forms';
import { useAssigneeOptions } from '../../hooks/jobs';
import { useRecords } from '../../hooks/local';
import { useGo, type ScreenProps } from '../../hooks/navigation';
import { useMoveBooking } from './useBookingMove';

function RescheduleForm({ task, start, end }: { task: Row<'tasks'>; start: string; end: string }) {
  const { t } = useTranslation();
  const navigation = useGo();
  const business = useBusiness();
  const moveBooking = useMoveBooking();
  const assigneeOptions = useAssigneeOptions(task.assigneeIds);
  const tasks = useRecords('tasks', { quoteId: null });
  const form = useEntryForm({
    initial: { start, end, assigneeIds: task.assigneeIds },
    async submit(values, changed) {
      await moveBooking({ ...values, id: task.id, assigneeIds: changed.assigneeIds });
      navigation.goBack();
    },
  });
  const editedTask = {
    ...task,
    start: form.watch('start'),
    end: form.watch('end'),
    assigneeIds: form.watch('assigneeIds'),
  };
  const conflictNames = uniq(findConflicts(editedTask, tasks, business).map(({ name }) => name));

  return (
    <FormPage
      form={form}
      title={t(task.start ? 'schedule.move' : 'schedule.book')}
      subtitle={task.name}
    >
      <Surface>
        <DateField
          {...form.field('start')}
          label={t('schedule.start')}
          withTime={business.workdayStart}
          onPicked={picked => form.set({ end: getMovedSpan(editedTask, picked, business).end })}
        />
        <DateField
          {...form.field('end')}
          label={t('schedule.end')}
          withTime={business.workdayEnd}
          hint={
            tasks.some(other => other.dependsOn.includes(task.id))
              ? t('schedule.pushHint')
              : undefined
          }
        />
        <ChoiceField
          {...form.field('assigneeIds')}
          multiple
          label={t('jobs.assignees')}
          none={t('schedule.unassigned')}
          options={assigneeOptions}
        />
      </Surface>
      {conflictNames.length > 0 && (
        <Banner
          tone="warning"
          text={t('schedule.doubleBookedWith', { names: conflictNames.join(', ') })}
        />
      )}
    </FormPage>
  );
}

export function RescheduleScreen({ route }: ScreenProps<'Reschedule'>) {
  const { id, ...span } = route.params;
  return (
    <WithRecord kind="tasks" id={id}>
      {task => <RescheduleForm task={task} {...span} />}
    </WithRecord>
  );
}
