import { useTranslation } from 'react-i18next';
import { taskStatuses } from '@jobwren/domain/jobs/records';
import { setTaskStatus } from '@jobwren/domain/jobs/tasks';
import type { Row } from '@jobwren/domain/records/collections';
import { Banner, Chips, Facts, Surface, Txt } from '../../components/common';
import { HoursMeter } from '../../components/jobs/Budget';
import { useFormats, useIsOffice, useMe, useNames } from '../../hooks/business';
import { useClock } from '../../hooks/clock';
import { usePerform, useRecord } from '../../hooks/local';

type Task = Row<'tasks'>;

export function TaskSummary({ task }: { task: Task }) {
  const { t } = useTranslation();
  const [perform, getNames, formats] = [usePerform(), useNames(), useFormats()];
  const { runningEntry, finishTask } = useClock();
  const isOffice = useIsOffice();
  const isAssignee = task.assigneeIds.includes(useMe().id);
  const job = useRecord('jobs', task.jobId);
  const canSetStatus = !!task.jobId && (isOffice || isAssignee);
  const changeStatus = (status: Task['status']) =>
    status === 'done' ? finishTask(task.id) : perform(setTaskStatus, { id: task.id, status });

  return (
    <Surface>
      {runningEntry?.taskId === task.id && (
        <Banner
          tone="good"
          text={t('jobs.runningSince', { time: formats.time(runningEntry.clockIn) })}
        />
      )}
      <Facts
        facts={[
          {
            label: t('jobs.assignees'),
            value: getNames(...task.assigneeIds) || t('jobs.unassigned'),
          },
          {
            label: t('jobs.booked'),
            value: task.start ? formats.span(task.start, task.end) : t('jobs.noDate'),
          },
          {
            label: t('jobs.status'),
            value: job && !canSetStatus && t(`jobs.taskStatuses.${task.status}`),
          },
        ]}
      />
      {!!task.notes && <Txt selectable>{task.notes}</Txt>}
      {job && <HoursMeter used={task.hoursUsed} budget={task.estHours} />}
      {canSetStatus && (
        <Chips
          wrap
          options={taskStatuses.map(value => ({ value, label: t(`jobs.taskStatuses.${value}`) }))}
          value={task.status}
          onChange={changeStatus}
        />
      )}
    </Surface>
  );
}
