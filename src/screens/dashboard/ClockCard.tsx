import { maxBy } from 'es-toolkit';
import Play from 'lucide-react-native/icons/play';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import { useTranslation } from 'react-i18next';
import { clockIn, clockOut } from '@jobwren/domain/time/clock';
import { ActionButton, dotted, Inline, Stack, Surface, Txt } from '../../components/common';
import { useFormats, useMe } from '../../hooks/business';
import { useRunningEntry } from '../../hooks/jobs';
import { useLocal, usePerform, useRecord } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';
import { useNow } from '../../hooks/time';

function RunningTime({ since }: { since: string }) {
  const seconds = Math.max(0, Math.floor((Date.parse(useNow(1)) - Date.parse(since)) / 1000));
  const rest = [Math.floor(seconds / 60) % 60, seconds % 60].map(part =>
    String(part).padStart(2, '0'),
  );
  return (
    <Txt variant="display" role="timer" figures>
      {[Math.floor(seconds / 3600), ...rest].join(':')}
    </Txt>
  );
}

function LastEntry() {
  const { t } = useTranslation();
  const { span } = useFormats();
  const userId = useMe().id;
  const last = useLocal(['lastEntry', userId], records =>
    maxBy(records.list('timeEntries', { userId }), entry => Date.parse(entry.clockIn)),
  );
  return (
    last && (
      <Txt variant="meta">
        {dotted(
          t('dashboard.lastEntry'),
          span(last.clockIn, last.clockOut),
          t('dashboard.minutes', { count: last.roundedMinutes }),
        )}
      </Txt>
    )
  );
}

export function ClockCard() {
  const { t } = useTranslation();
  const [perform, go, formats] = [usePerform(), useGo(), useFormats()];
  const entry = useRunningEntry();
  const task = useRecord('tasks', entry?.taskId);
  if (!entry) {
    return (
      <Surface>
        <Stack gap="xs">
          <Txt variant="section">{t('dashboard.notClockedIn')}</Txt>
          <LastEntry />
        </Stack>
        <ActionButton
          icon={Play}
          label={t('dashboard.clockIn')}
          onPress={() => perform(clockIn, { at: new Date().toISOString() })}
        />
      </Surface>
    );
  }
  const { id, jobId } = entry;
  return (
    <Surface>
      <Stack gap="none">
        <Txt variant="meta">
          {dotted(t('dashboard.clockedInSince', { time: formats.time(entry.clockIn) }), task?.name)}
        </Txt>
        <RunningTime since={entry.clockIn} />
      </Stack>
      {jobId && (
        <Inline wrap>
          <ActionButton
            grow
            look="tinted"
            label={t('jobs.recordWork')}
            onPress={() => go.navigate('WorkForm', { jobId, taskId: task?.id })}
          />
          <ActionButton
            grow
            look="tinted"
            label={t('documents.onJob.add')}
            onPress={() => go.navigate('LineForm', { parentType: 'job', parentId: jobId })}
          />
        </Inline>
      )}
      <ActionButton
        icon={CircleStop}
        label={t('dashboard.clockOut')}
        onPress={() => perform(clockOut, { id, at: new Date().toISOString() })}
      />
    </Surface>
  );
}
