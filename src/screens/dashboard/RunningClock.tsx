import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Camera from 'lucide-react-native/icons/camera';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Coffee from 'lucide-react-native/icons/coffee';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Row } from '@jobwren/domain/records/collections';
import { LONG_SHIFT_MINUTES } from '@jobwren/domain/time/flags';
import { minutesBetween } from '@jobwren/domain/time/rounding';
import {
  ActionButton,
  Banner,
  ChoiceSheet,
  dotted,
  Inline,
  Stack,
  Surface,
  Txt,
} from '../../components/common';
import { QuickActions } from '../../components/jobs/QuickActions';
import { LocationSharingStatus } from '../../components/map/LocationSharingStatus';
import { useFormats } from '../../hooks/business';
import { useClock } from '../../hooks/clock';
import { useStartableTasks } from '../../hooks/jobs';
import { useRecord } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';
import { useNow } from '../../hooks/time';
import { ElapsedTime } from './ElapsedTime';

function SwitchTaskButton({ taskId }: { taskId: string | null }) {
  const { t } = useTranslation();
  const { dayAndTime } = useFormats();
  const { startTask } = useClock();
  const [isOpen, setIsOpen] = useState(false);
  const tasks = useStartableTasks();
  if (tasks.length === 0 && !taskId) {
    return null;
  }
  const currentValue = taskId ?? '';
  return (
    <>
      <ActionButton
        look="tinted"
        icon={ArrowLeftRight}
        label={t('dashboard.switch')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title={t('dashboard.switchTo')}
          options={[
            {
              value: '',
              label: t('dashboard.generalTime'),
              detail: t('dashboard.generalTimeHint'),
            },
            ...tasks.map(({ task, job }) => ({
              value: task.id,
              label: task.name,
              detail: dotted(job?.title, task.start && dayAndTime(task.start)),
            })),
          ]}
          chosen={[currentValue]}
          onChange={([value]) => value !== currentValue && startTask(value || null)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function JobShortcuts({ jobId, taskId }: { jobId: string; taskId?: string }) {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <QuickActions
      actions={[
        {
          label: t('jobs.recordWork'),
          icon: NotebookPen,
          onPress: () => go.navigate('WorkForm', { jobId, taskId }),
        },
        {
          label: t('jobs.materials.add'),
          icon: PackagePlus,
          onPress: () => go.navigate('LineForm', { parentType: 'job', parentId: jobId }),
        },
        {
          label: t('jobs.photos'),
          icon: Camera,
          onPress: () => go.navigate('Job', { id: jobId, tab: 'files' }),
        },
      ]}
    />
  );
}

export function RunningClock({ entry, onBreak }: { entry: Row<'timeEntries'>; onBreak(): void }) {
  const { t } = useTranslation();
  const { time, dayAndTime } = useFormats();
  const { stopClock } = useClock();
  const task = useRecord('tasks', entry.taskId);
  const job = useRecord('jobs', entry.jobId);
  const isLongShift = minutesBetween(entry.clockIn, useNow()) > LONG_SHIFT_MINUTES;

  function startBreak() {
    onBreak();
    return stopClock();
  }

  return (
    <Surface>
      {isLongShift && (
        <Banner
          tone="warning"
          text={t('dashboard.longShift', { time: dayAndTime(entry.clockIn) })}
        />
      )}
      <Stack gap="none">
        <Txt variant="meta">{t('dashboard.clockedInSince', { time: time(entry.clockIn) })}</Txt>
        <ElapsedTime since={entry.clockIn} />
      </Stack>
      <Inline>
        <Stack gap="none" grow>
          <Txt variant="strong">{task?.name ?? job?.title ?? t('dashboard.generalTime')}</Txt>
          {task && job && <Txt variant="meta">{job.title}</Txt>}
          {!entry.jobId && <Txt variant="meta">{t('dashboard.generalTimeHint')}</Txt>}
        </Stack>
        <SwitchTaskButton taskId={entry.taskId} />
      </Inline>
      <LocationSharingStatus />
      <Inline wrap>
        <ActionButton
          grow
          look="tinted"
          icon={Coffee}
          label={t('dashboard.takeBreak')}
          onPress={startBreak}
        />
        <ActionButton grow icon={CircleStop} label={t('dashboard.clockOut')} onPress={stopClock} />
      </Inline>
      {entry.jobId && (task || job) && <JobShortcuts jobId={entry.jobId} taskId={task?.id} />}
    </Surface>
  );
}
