import Briefcase from 'lucide-react-native/icons/briefcase';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Row } from '@jobwren/domain/records/collections';
import { inOrder } from '@jobwren/domain/records/order';
import {
  ActionButtons,
  Banner,
  dotted,
  ItemRow,
  Page,
  RoundButton,
  Section,
  Surface,
  TwoColumns,
  WithRecord,
} from '../../components/common';
import { AssigneeSheet } from '../../components/jobs/AssigneeSheet';
import { QuickActions } from '../../components/jobs/QuickActions';
import { SignOffSection } from '../../components/proof/SignOffSection';
import { TaskChecklist } from '../../components/proof/TaskChecklist';
import { numberOf, taskPill } from '../../components/records/statuses';
import { useIsOffice } from '../../hooks/business';
import { useRecord, useRecords } from '../../hooks/local';
import { useGo, type ScreenProps } from '../../hooks/navigation';
import { JobSite, useSiteActions } from './JobSite';
import { LocationCard } from './LocationCard';
import { TaskSummary } from './TaskSummary';
import { useTaskActions } from './useTaskActions';
import { WorkSection } from './WorkSection';

type Task = Row<'tasks'>;

function TaskSite({ task, job }: { task: Task; job: Row<'jobs'> }) {
  const { t } = useTranslation();
  const go = useGo();
  const openJob = {
    label: t('jobs.openJob'),
    icon: Briefcase,
    onPress: () => go.navigate('Job', { id: job.id }),
  };
  return (
    <Surface>
      <JobSite job={job} />
      <QuickActions actions={[...useSiteActions(job, task), openJob]} />
    </Surface>
  );
}

function TaskDependencies({ task }: { task: Task }) {
  const { t } = useTranslation();
  const go = useGo();
  const dependencies = useRecords('tasks', { jobId: task.jobId }).filter(({ id }) =>
    task.dependsOn.includes(id),
  );
  return (
    <Section title={t('jobs.dependsOn')}>
      {inOrder(dependencies).map(dependency => (
        <ItemRow
          key={dependency.id}
          title={dependency.name}
          pill={taskPill(dependency)}
          onPress={() => go.push('Task', { id: dependency.id })}
        />
      ))}
    </Section>
  );
}

function TaskDetail({ task }: { task: Task }) {
  const { t } = useTranslation();
  const go = useGo();
  const isOffice = useIsOffice();
  const job = useRecord('jobs', task.jobId);
  const [isAssigning, setIsAssigning] = useState(false);
  const actions = useTaskActions(task, () => setIsAssigning(true));
  const isEvent = !task.jobId && !task.quoteId;
  return (
    <Page
      title={task.name}
      subtitle={job ? dotted(numberOf(job), job.title) : t(isEvent ? 'jobs.event' : 'jobs.task')}
      actions={
        isOffice && (
          <RoundButton
            onBand
            icon={Pencil}
            label={t(isEvent ? 'jobs.editEvent' : 'jobs.editTask')}
            onPress={() => go.navigate('TaskForm', { id: task.id })}
          />
        )
      }
      footer={actions.length > 0 && <ActionButtons actions={actions} />}
    >
      <TwoColumns
        first={
          <>
            <TaskSummary task={task} />
            {job && task.status === 'done' && <SignOffSection jobId={job.id} />}
            {job && <TaskSite task={task} job={job} />}
            {!job && !!task.jobId && <Banner text={t('jobs.jobDetailsPending')} />}
          </>
        }
        second={
          <>
            {!!task.jobId && <TaskChecklist task={task} />}
            {job && task.dependsOn.length > 0 && <TaskDependencies task={task} />}
            {!!task.jobId && (job || task.assigneeIds.length > 0) && (
              <WorkSection jobId={task.jobId} taskId={task.id} />
            )}
            <LocationCard title={t('jobs.workPosition')} record={task} />
          </>
        }
      />
      {isAssigning && <AssigneeSheet task={task} onClose={() => setIsAssigning(false)} />}
    </Page>
  );
}

export function TaskScreen({ route }: ScreenProps<'Task'>) {
  return (
    <WithRecord kind="tasks" id={route.params.id}>
      {task => <TaskDetail task={task} />}
    </WithRecord>
  );
}
