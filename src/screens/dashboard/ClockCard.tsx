import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import type { Row } from '@jobwren/domain/records/collections';
import { minutesBetween } from '@jobwren/domain/time/rounding';
import { ActionButton, dotted, Inline, Stack, Surface, Txt } from '../../components/common';
import { useFormats } from '../../hooks/business';
import { useClock, useLatestEntry } from '../../hooks/clock';
import { useStartableTasks } from '../../hooks/jobs';
import { useRemembered } from '../../hooks/remembered';
import { useNow } from '../../hooks/time';
import { tones } from '../../theme';
import { ElapsedTime } from './ElapsedTime';
import { RunningClock } from './RunningClock';

type Entry = Row<'timeEntries'>;

/** After this long, a break is shown as an ordinary clock-out. */
const MAX_BREAK_MINUTES = 4 * 60;

function BreakClock({ pausedEntry, onEndDay }: { pausedEntry: Entry; onEndDay(): void }) {
  const { t } = useTranslation();
  const { time } = useFormats();
  const { startTask } = useClock();
  // The task may have been finished or reassigned during the break.
  const task = useStartableTasks().find(row => row.task.id === pausedEntry.taskId)?.task;
  const now = useNow();
  const startedAt = pausedEntry.clockOut ?? now;
  if (minutesBetween(startedAt, now) >= MAX_BREAK_MINUTES) {
    return <StoppedClock latestEntry={pausedEntry} />;
  }
  return (
    <Surface>
      <Stack gap="none">
        <Txt variant="meta">{t('dashboard.onBreakSince', { time: time(startedAt) })}</Txt>
        <ElapsedTime since={startedAt} color={tones.warning.strong} />
        <Txt>
          {task ? t('dashboard.resumesTask', { name: task.name }) : t('dashboard.breakNotCounted')}
        </Txt>
      </Stack>
      <Inline wrap>
        <ActionButton grow look="tinted" label={t('dashboard.endDay')} onPress={onEndDay} />
        <ActionButton
          grow
          icon={Play}
          label={t('dashboard.resume')}
          onPress={() => startTask(task?.id ?? null)}
        />
      </Inline>
    </Surface>
  );
}

function StoppedClock({ latestEntry }: { latestEntry?: Entry }) {
  const { t } = useTranslation();
  const { span, hours } = useFormats();
  const { startTask } = useClock();
  const formatMinutes = (minutes: number) =>
    minutes <= 90
      ? t('dashboard.minutes', { count: minutes })
      : t('common.hours', { hours: hours(minutes / 60) });
  return (
    <Surface>
      <Stack gap="xs">
        <Txt variant="section">{t('dashboard.notClockedIn')}</Txt>
        {latestEntry && (
          <Txt variant="meta">
            {dotted(
              t('dashboard.lastEntry', { span: span(latestEntry.clockIn, latestEntry.clockOut) }),
              formatMinutes(latestEntry.roundedMinutes),
            )}
          </Txt>
        )}
      </Stack>
      <ActionButton icon={Play} label={t('dashboard.clockIn')} onPress={() => startTask(null)} />
    </Surface>
  );
}

export function ClockCard() {
  const { runningEntry } = useClock();
  const latestEntry = useLatestEntry();
  // A break is stored as a gap between two entries. Only this phone knows that the gap is a break.
  const [pausedEntryId, setPausedEntryId] = useRemembered('clock/pausedEntryId', '');

  if (runningEntry) {
    return <RunningClock entry={runningEntry} onBreak={() => setPausedEntryId(runningEntry.id)} />;
  }
  if (latestEntry?.id === pausedEntryId) {
    return <BreakClock pausedEntry={latestEntry} onEndDay={() => setPausedEntryId('')} />;
  }
  return <StoppedClock latestEntry={latestEntry} />;
}
