import CircleStop from 'lucide-react-native/icons/circle-stop';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import type { Row } from '@jobwren/domain/records/collections';
import { getVisitDay, isRepeatOpen, listOccurrences } from '@jobwren/domain/repeats/recurrence';
import { pauseRepeat, resumeRepeat, stopRepeat } from '@jobwren/domain/repeats/repeats';
import { addDays } from '@jobwren/domain/time/zone';
import {
  ActionButton,
  Inline,
  ItemRow,
  Page,
  RoundButton,
  Section,
  TwoColumns,
  useConfirm,
  WithRecord,
} from '../../components/common';
import { usePagedRows } from '../../components/common/usePagedRows';
import { jobPill, numberOf } from '../../components/records/statuses';
import { useBusiness, useFormats } from '../../hooks/business';
import { usePerform } from '../../hooks/local';
import { useGo, type ScreenProps } from '../../hooks/navigation';
import { useToday } from '../../hooks/time';
import { useJobsWithDay } from './repeatJobs';
import { RepeatSummary } from './RepeatSummary';
import { RepeatTemplate } from './RepeatTemplate';

interface RepeatProps {
  repeat: Row<'repeatJobs'>;
}

const UPCOMING_COUNT = 3;
const JOBS_PAGE_SIZE = 5;

function UpcomingVisits({ repeat }: RepeatProps) {
  const { t } = useTranslation();
  const business = useBusiness();
  const today = useToday();
  const { date, weekday } = useFormats();
  return (
    <Section title={t('repeats.upcoming')}>
      {listOccurrences(repeat, UPCOMING_COUNT).map(occurrence => {
        const visitDay = getVisitDay(repeat, occurrence, business);
        const creationDay = addDays(occurrence, -repeat.leadDays);
        const creationText =
          creationDay > today
            ? t('repeats.bookedOn', { date: date(creationDay) })
            : t('repeats.bookedOnSync');
        return (
          <ItemRow
            key={occurrence}
            title={`${weekday(visitDay)} ${date(visitDay)}`}
            meta={[creationText]}
          />
        );
      })}
    </Section>
  );
}

function CreatedJobs({ repeat }: RepeatProps) {
  const { t } = useTranslation();
  const go = useGo();
  const { date, weekday } = useFormats();
  const { visibleRows, showMoreButton } = usePagedRows(
    useJobsWithDay({ repeatJobId: repeat.id }),
    JOBS_PAGE_SIZE,
  );
  return (
    <Section title={t('repeats.jobs')} empty={t('repeats.noJobs')}>
      {visibleRows.map(({ job, day }) => (
        <ItemRow
          key={job.id}
          title={day ? `${weekday(day)} ${date(day)}` : t('jobs.noDate')}
          meta={[numberOf(job)]}
          pill={jobPill(job)}
          onPress={() => go.push('Job', { id: job.id })}
        />
      ))}
      {showMoreButton}
    </Section>
  );
}

function RepeatActions({ repeat: { id, status } }: RepeatProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const perform = usePerform();
  const isPaused = status === 'paused';
  const toggle = isPaused ? resumeRepeat : pauseRepeat;

  async function confirmStop() {
    const isConfirmed = await confirm({
      title: t('common.question', { action: stopRepeat.title }),
      text: t('repeats.stopWarning'),
      yes: stopRepeat.title,
      destructive: true,
    });
    if (isConfirmed) {
      await perform(stopRepeat, { id });
    }
  }

  return (
    <Inline wrap>
      <ActionButton
        grow
        look="danger"
        icon={CircleStop}
        label={stopRepeat.title}
        onPress={confirmStop}
      />
      <ActionButton
        grow
        look={isPaused ? 'solid' : 'tinted'}
        icon={isPaused ? Play : Pause}
        label={toggle.title}
        onPress={() => perform(toggle, { id })}
      />
    </Inline>
  );
}

function RepeatDetail({ repeat }: RepeatProps) {
  const { t } = useTranslation();
  const go = useGo();
  const isOpen = isRepeatOpen(repeat);
  return (
    <Page
      title={repeat.title}
      subtitle={t('repeats.subtitle')}
      actions={
        repeat.status !== 'stopped' && (
          <RoundButton
            onBand
            icon={Pencil}
            label={t('repeats.edit')}
            onPress={() => go.navigate('RepeatForm', { id: repeat.id })}
          />
        )
      }
      footer={isOpen && <RepeatActions repeat={repeat} />}
    >
      <TwoColumns
        first={
          <>
            <RepeatSummary repeat={repeat} />
            <CreatedJobs repeat={repeat} />
          </>
        }
        second={
          <>
            {isOpen && repeat.status === 'active' && <UpcomingVisits repeat={repeat} />}
            <RepeatTemplate repeat={repeat} />
          </>
        }
      />
    </Page>
  );
}

export function RepeatScreen({ route }: ScreenProps<'Repeat'>) {
  return (
    <WithRecord kind="repeatJobs" id={route.params.id}>
      {repeat => <RepeatDetail repeat={repeat} />}
    </WithRecord>
  );
}
