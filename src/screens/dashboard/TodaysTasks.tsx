import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { clockIn } from '@jobwren/domain/time/clock';
import { Blank, ItemRow, RoundButton, Section, Waiting } from '../../components/common';
import { taskPill } from '../../components/records/statuses';
import { useFormats } from '../../hooks/business';
import { useRunningEntry, useTodaysTasks } from '../../hooks/jobs';
import { usePerform } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';
import { useSyncState } from '../../hooks/sync';

function NoTasks() {
  const { t } = useTranslation();
  const { loaded, online } = useSyncState();
  return !loaded && online ? (
    <Waiting />
  ) : (
    <Blank icon={CalendarCheck} title={t('dashboard.noTasks')} hint={t('dashboard.noTasksHint')} />
  );
}

export function TodaysTasks() {
  const { t } = useTranslation();
  const [perform, go, formats] = [usePerform(), useGo(), useFormats()];
  const running = useRunningEntry();
  const tasks = useTodaysTasks();
  return (
    <Section title={t('dashboard.today')}>
      {tasks.length === 0 && <NoTasks />}
      {tasks.map(({ task, job }) => (
        <ItemRow
          key={task.id}
          title={task.name}
          meta={[task.start && formats.dayAndTime(task.start), job?.title]}
          pill={task.status !== 'todo' && taskPill(task)}
          onPress={() => go.navigate('Task', { id: task.id })}
          trailing={
            !running &&
            job &&
            task.status !== 'done' && (
              <RoundButton
                icon={Play}
                label={t('dashboard.start', { name: task.name })}
                onPress={() => perform(clockIn, { taskId: task.id, at: new Date().toISOString() })}
              />
            )
          }
        />
      ))}
    </Section>
  );
}
