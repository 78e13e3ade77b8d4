import CircleStop from 'lucide-react-native/icons/circle-stop';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import type { Row } from '@jobwren/domain/records/collections';
import { getVisitDay, isRepeatOpen, listOccurrences } from '@jobwren/domain/repeats/recurrence';
import { pauseRepeat, resumeRepeat, stopRepeat } from '@jobwren/domain/repeats/repeats';
import { getSubtotal } from '@jobwren/domain/repeats/template';
import { addDays } from '@jobwren/domain/time/zone';
import {
  ActionButton,
  Banner,
  Facts,
  Inline,
  ItemRow,
  Page,
  Pill,
  RoundButton,
  Section,
  Surface,
  TwoColumns,
  Txt,
  useConfirm,
  WithRecord,
} from '../../components/common';
import { usePagedRows } from '../../components/common/usePagedRows';
import { jobPill, numberOf } from '../../components/records/statuses';
import { formatFrequency, getRepeatPill } from '../../components/repeats/labels';
import { useBusiness, useFormats } from '../../hooks/business';
import { usePerform, useRecord } from '../../hooks/local';
import { useGo, type ScreenProps } from '../../hooks/navigation';
import { useToday } from '../../hooks/time';
import { useJobsWithDay } from './repeatJobs';
import { RepeatTemplate } from './RepeatTemplate';

interface RepeatProps {
  repeat: Row<'repeatJobs'>;
}

const UPCOMING_COUNT = 3;
const JOBS_PAGE_SIZE = 5;

function RepeatSummary({ repeat }: RepeatProps) {
  const { t } = useTranslation();
  const { date, money } = useFormats();
  const { quote } = repeat.template;
  const client = useRecord('clients', repeat.clientId);
  const site = useRecord('sites', repeat.siteId);
  const price = quote
    ? t('repeats.fixedPrice', { amount: money(getSubtotal(quote.lines)) })
    : t('invoices.sources.actuals');
  return (
    <Surface>
      <Inline top>
        <Txt variant="section" grow>
          {formatFrequency(repeat)}
        </Txt>
        <Pill {...getRepeatPill(repeat)} />
      </Inline>
      <Facts
        facts={[
          { label: t('repeats.client'), value: client?.name },
          { label: t('repeats.site'), value: site?.address },
          { label: t('repeats.price'), value: price },
          { label: t('repeats.leadDays'), value: t('repeats.days', { count: repeat.leadDays }) },
          { label: t('repeats.endDate'), value: repeat.endDate && date(repeat.endDate) },
        ]}
      />
      {repeat.status === 'paused' && <Banner tone="warning" text={t('repeats.pausedHint')} />}
    </Surface>
  );
}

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
