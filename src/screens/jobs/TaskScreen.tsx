import Briefcase from 'lucide-react-native/icons/briefcase';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { taskStatuses } from '@jobwren/domain/jobs/records';
import { setTaskStatus } from '@jobwren/domain/jobs/tasks';
import type { Row } from '@jobwren/domain/records/collections';
import {
  Chips,
  Facts,
  Glyph,
  ItemRow,
  Page,
  RoundButton,
  Section,
  Surface,
  Txt,
  WithRecord,
} from '../../components/common';
import { HoursMeter } from '../../components/jobs/Budget';
import { numberOf } from '../../components/records/statuses';
import { useFormats, useIsOffice, useNames } from '../../hooks/business';
import { usePerform, useRecord } from '../../hooks/local';
import { useGo, type ScreenProps } from '../../hooks/navigation';
import { WorkSection } from './WorkSection';

function Task({ task }: { task: Row<'tasks'> }) {
  const { t } = useTranslation();
  const [perform, go, namesOf, formats] = [usePerform(), useGo(), useNames(), useFormats()];
  const job = useRecord('jobs', task.jobId);
  const client = useRecord('clients', job?.clientId);
  const { id } = task;
  return (
    <Page
      title={task.name}
      subtitle={job?.title}
      actions={
        useIsOffice() && (
          <RoundButton
            onBand
            icon={Pencil}
            label={t('jobs.editTask')}
            onPress={() => go.navigate('TaskForm', { id })}
          />
        )
      }
    >
      <Surface>
        <Facts
          facts={[
            {
              label: t('jobs.assignees'),
              value: namesOf(...task.assigneeIds) || t('jobs.unassigned'),
            },
            { label: t('jobs.booked'), value: task.start && formats.span(task.start, task.end) },
          ]}
        />
        {!!task.notes && <Txt>{task.notes}</Txt>}
        <HoursMeter used={task.hoursUsed} budget={task.estHours} />
        <Chips
          options={taskStatuses.map(value => ({ value, label: t(`jobs.taskStatuses.${value}`) }))}
          value={task.status}
          onChange={status => perform(setTaskStatus, { id, status })}
        />
      </Surface>
      {job && (
        <>
          <Section>
            <ItemRow
              leading={<Glyph icon={Briefcase} />}
              title={job.title}
              meta={[numberOf(job), client?.name]}
              onPress={() => go.navigate('Job', { id: job.id })}
            />
          </Section>
          <WorkSection jobId={job.id} taskId={id} />
        </>
      )}
    </Page>
  );
}

export function TaskScreen({ route }: ScreenProps<'Task'>) {
  return (
    <WithRecord kind="tasks" id={route.params.id}>
      {task => <Task task={task} />}
    </WithRecord>
  );
}
