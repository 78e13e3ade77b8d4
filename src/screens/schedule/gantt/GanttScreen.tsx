import ChartGantt from 'lucide-react-native/icons/chart-gantt';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { Row } from '@jobwren/domain/records/collections';
import { planTasks, type PlannedTask } from '@jobwren/domain/schedule/plan';
import { getEarlier, getLater } from '@jobwren/domain/schedule/workingTime';
import { minutesBetween } from '@jobwren/domain/time/rounding';
import {
  Blank,
  Chips,
  Inline,
  Page,
  RoundButton,
  Stack,
  Txt,
  WithRecord,
} from '../../../components/common';
import { useBusiness, useFormats, useIsOffice } from '../../../hooks/business';
import { useRecords } from '../../../hooks/local';
import { useGo, type ScreenProps } from '../../../hooks/navigation';
import { useNow } from '../../../hooks/time';
import { colors, space } from '../../../theme';
import { BookingSheet } from '../BookingSheet';
import { isOutOfOrder } from './bars';
import { GanttChart } from './GanttChart';
import { GanttLegend } from './GanttLegend';
import { zoomLevels, type Zoom } from './timeAxis';

const HALF_HOUR_MS = 30 * 60_000;
const MINUTES_PER_DAY = 24 * 60;
const MAX_DAYS_AT_DAY_ZOOM = 21;

const roundUpToHalfHour = (instant: string) =>
  new Date(Math.ceil(Date.parse(instant) / HALF_HOUR_MS) * HALF_HOUR_MS).toISOString();

const getPlanEnd = (plan: PlannedTask[]) => plan.map(({ end }) => end).reduce(getLater);

function chooseZoom(plan: PlannedTask[]): Zoom {
  const planStart = plan.map(({ start }) => start).reduce(getEarlier);
  const dayCount = minutesBetween(planStart, getPlanEnd(plan)) / MINUTES_PER_DAY;
  if (dayCount < 1) {
    return 'hours';
  }
  return dayCount <= MAX_DAYS_AT_DAY_ZOOM ? 'days' : 'weeks';
}

/** `tasks` must not be empty. */
function JobPlan({ tasks }: { tasks: Row<'tasks'>[] }) {
  const { t } = useTranslation();
  const business = useBusiness();
  const formats = useFormats();
  const planStart = roundUpToHalfHour(useNow());
  const plan = useMemo(() => planTasks(tasks, business, planStart), [tasks, business, planStart]);
  const [zoom, setZoom] = useState(() => chooseZoom(plan));
  const [selectedId, setSelectedId] = useState<string>();
  const selected = plan.find(({ task }) => task.id === selectedId);
  const latePredecessor = selected && plan.find(other => isOutOfOrder(other, selected));
  const doneCount = tasks.filter(task => task.status === 'done').length;

  return (
    <SafeAreaView edges={['bottom']} style={styles.content}>
      <Inline wrap gap="none" style={styles.controls}>
        <Stack gap="none">
          <Txt variant="strong">
            {t('schedule.ends', { day: formats.dayAndMonth(getPlanEnd(plan)) })}
          </Txt>
          <Txt variant="meta">{t('schedule.tasksDone', { doneCount, count: tasks.length })}</Txt>
        </Stack>
        <Chips
          options={zoomLevels.map(value => ({ value, label: t(`schedule.zoomLevels.${value}`) }))}
          value={zoom}
          onChange={setZoom}
        />
      </Inline>
      <GanttChart
        key={zoom}
        plan={plan}
        planStart={planStart}
        zoom={zoom}
        onSelect={setSelectedId}
      />
      <GanttLegend />
      {selected && (
        <BookingSheet
          task={selected.task}
          span={selected}
          warning={latePredecessor && t('schedule.outOfOrder', { name: latePredecessor.task.name })}
          onClose={() => setSelectedId(undefined)}
        />
      )}
    </SafeAreaView>
  );
}

function JobGantt({ job }: { job: Row<'jobs'> }) {
  const { t } = useTranslation();
  const navigation = useGo();
  const tasks = useRecords('tasks', { jobId: job.id });
  const addTask = useIsOffice()
    ? {
        label: t('schedule.addTask'),
        icon: Plus,
        onPress: () => navigation.push('TaskForm', { jobId: job.id }),
      }
    : undefined;
  return (
    <Page
      layout="fill"
      title={t('schedule.gantt')}
      subtitle={job.title}
      actions={addTask && <RoundButton onBand {...addTask} />}
    >
      {tasks.length > 0 ? (
        <JobPlan tasks={tasks} />
      ) : (
        <Blank
          icon={ChartGantt}
          title={t('schedule.noTasks')}
          hint={t('schedule.noTasksHint')}
          action={addTask}
        />
      )}
    </Page>
  );
}

export function GanttScreen({ route }: ScreenProps<'Gantt'>) {
  return (
    <WithRecord kind="jobs" id={route.params.jobId}>
      {job => <JobGantt job={job} />}
    </WithRecord>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, backgroundColor: colors.surface },
  controls: {
    justifyContent: 'space-between',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
});
