import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Row } from '@jobwren/domain/records/collections';
import { inOrder } from '@jobwren/domain/records/order';
import { useFormats, useNames } from '../../hooks/business';
import { useRecords } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';
import { ItemRow, RoundButton, Section } from '../common';
import { formatChecklistProgress, formatChecklistSize } from '../proof/checklistLabel';
import { taskPill } from '../records/statuses';
import { AssigneeSheet } from './AssigneeSheet';
import { HoursMeter } from './Budget';
import { usePagedRows } from '../common/usePagedRows';

interface TaskRowProps {
  task: Row<'tasks'>;
  editable: boolean;
}

function QuoteTaskRow({ task, editable }: TaskRowProps) {
  const { t } = useTranslation();
  const [go, getNames, formats] = [useGo(), useNames(), useFormats()];
  return (
    <ItemRow
      title={task.name}
      meta={[
        getNames(...task.assigneeIds) || t('jobs.unassigned'),
        task.start && formats.dayAndTime(task.start),
        Number(task.estHours) > 0 && t('common.hours', { hours: formats.hours(task.estHours) }),
        formatChecklistSize(task.checklist),
      ]}
      onPress={editable ? () => go.navigate('TaskForm', { id: task.id }) : undefined}
    />
  );
}

function JobTaskRow({ task, editable }: TaskRowProps) {
  const { t } = useTranslation();
  const [go, getNames, formats] = [useGo(), useNames(), useFormats()];
  const [isAssigning, setIsAssigning] = useState(false);
  return (
    <>
      <ItemRow
        title={task.name}
        meta={[
          getNames(...task.assigneeIds) || t('jobs.unassigned'),
          formatChecklistProgress(task),
        ]}
        pill={taskPill(task)}
        onPress={() => go.navigate('Task', { id: task.id })}
        trailing={
          editable && (
            <RoundButton
              icon={UserPlus}
              label={t('jobs.assignTask', { name: task.name })}
              onPress={() => setIsAssigning(true)}
            />
          )
        }
      >
        <HoursMeter
          label={task.start ? formats.dayAndTime(task.start) : t('jobs.noDate')}
          used={task.hoursUsed}
          budget={task.estHours}
        />
      </ItemRow>
      {isAssigning && <AssigneeSheet task={task} onClose={() => setIsAssigning(false)} />}
    </>
  );
}

interface TasksSectionProps {
  parent: { jobId: string } | { quoteId: string };
  editable: boolean;
}

/** The tasks of a quote or a job. */
export function TasksSection({ parent, editable }: TasksSectionProps) {
  const { t } = useTranslation();
  const go = useGo();
  const { visibleRows, showMoreButton } = usePagedRows(inOrder(useRecords('tasks', parent)), 50);
  const TaskRow = 'jobId' in parent ? JobTaskRow : QuoteTaskRow;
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
      {visibleRows.map(task => (
        <TaskRow key={task.id} task={task} editable={editable} />
      ))}
      {showMoreButton}
    </Section>
  );
}
