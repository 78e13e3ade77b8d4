import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { inOrder } from '@jobwren/domain/records/order';
import { useFormats, useNames } from '../../hooks/business';
import { useRecords } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';
import { ItemRow, Section } from '../common';
import { taskPill } from '../records/statuses';

interface TasksSectionProps {
  parent: { jobId: string } | { quoteId: string };
  editable: boolean;
}

/** The tasks of a quote or a job. */
export function TasksSection({ parent, editable }: TasksSectionProps) {
  const { t } = useTranslation();
  const [go, namesOf, formats] = [useGo(), useNames(), useFormats()];
  const onJob = 'jobId' in parent;
  const open = (id: string) =>
    onJob ? go.navigate('Task', { id }) : go.navigate('TaskForm', { id });
  return (
    <Section
      title={t('jobs.tasks')}
      empty={t('jobs.noTasks')}
      action={
        editable && {
          label: t('jobs.addTask'),
          icon: Plus,
          onPress: () => go.navigate('TaskForm', parent),
        }
      }
    >
      {inOrder(useRecords('tasks', parent)).map(task => (
        <ItemRow
          key={task.id}
          title={task.name}
          meta={[
            namesOf(...task.assigneeIds) || t('jobs.unassigned'),
            task.start && formats.dayAndTime(task.start),
            Number(task.estHours) > 0 && t('common.hours', { hours: formats.hours(task.estHours) }),
          ]}
          pill={onJob && taskPill(task)}
          onPress={onJob || editable ? () => open(task.id) : undefined}
        />
      ))}
    </Section>
  );
}
