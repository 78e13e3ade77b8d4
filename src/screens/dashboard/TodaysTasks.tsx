import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { isTaskOverdue } from '@jobwren/domain/jobs/dueTasks';
import type { Row } from '@jobwren/domain/records/collections';
import { dayOf } from '@jobwren/domain/time/zone';
import {
  Blank,
  ItemRow,
  RoundButton,
  Section,
  Waiting,
  type PillProps,
} from '../../components/common';
import { usePagedRows } from '../../components/common/usePagedRows';
import { taskPill } from '../../components/records/statuses';
import { useBusiness, useFormats } from '../../hooks/business';
import { useClock } from '../../hooks/clock';
import { useTodaysTasks } from '../../hooks/jobs';
import { useRecord } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';
import { useSyncState } from '../../hooks/sync';
import { useToday } from '../../hooks/time';

const PAGE_SIZE = 8;

function NoTasks() {
  const { t } = useTranslation();
  const { loaded, online } = useSyncState();
  return !loaded && online ? (
    <Waiting />
  ) : (
    <Blank icon={CalendarCheck} title={t('dashboard.noTasks')} hint={t('dashboard.noTasksHint')} />
  );
}

function TodaysTaskRow({ task, job }: { task: Row<'tasks'>; job?: Row<'jobs'> }) {
  const { t } = useTranslation();
  const go = useGo();
  const { time, dayAndTime } = useFormats();
  const { timeZone } = useBusiness();
  const today = useToday();
  const { runningEntry, startTask } = useClock();
  const client = useRecord('clients', job?.clientId);
  const isRunning = runningEntry?.taskId === task.id;
  const canStart = !!task.jobId && task.status !== 'done' && !isRunning;
  const formatStart = task.start && dayOf(task.start, timeZone) === today ? time : dayAndTime;

  function getPill(): PillProps | false {
    if (isRunning) {
      return { label: t('jobs.running'), tone: 'good' };
    }
    if (isTaskOverdue(task, today, timeZone)) {
      return { label: t('jobs.overdue'), tone: 'warning' };
    }
    return task.status === 'done' && taskPill(task);
  }

  return (
    <ItemRow
      title={task.name}
      meta={[
        task.start && formatStart(task.start),
        job?.title !== task.name && job?.title,
        client?.name,
      ]}
      pill={getPill()}
      onPress={() => go.navigate('Task', { id: task.id })}
      trailing={
        canStart && (
          <RoundButton
            icon={runningEntry ? ArrowLeftRight : Play}
            label={t(runningEntry ? 'dashboard.switchToTask' : 'dashboard.startTask', {
              name: task.name,
            })}
            onPress={() => startTask(task.id)}
          />
        )
      }
    />
  );
}

export function TodaysTasks() {
  const { t } = useTranslation();
  const go = useGo();
  const { visibleRows, showMoreButton } = usePagedRows(useTodaysTasks(), PAGE_SIZE);
  return (
    <Section
      title={t('dashboard.today')}
      action={{ label: t('jobs.calendar'), onPress: () => go.navigate('Calendar') }}
    >
      {visibleRows.length === 0 && <NoTasks />}
      {visibleRows.map(row => (
        <TodaysTaskRow key={row.task.id} {...row} />
      ))}
      {showMoreButton}
    </Section>
  );
}
