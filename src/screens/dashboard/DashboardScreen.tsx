import { useTranslation } from 'react-i18next';
import { dotted, Initials, Inline, Page, Pill, Section, TwoColumns } from '../../components/common';
import { JobRow } from '../../components/jobs/JobRow';
import { useBusiness, useFormats, useMe } from '../../hooks/business';
import { isUnderWay, useJobs } from '../../hooks/jobs';
import { useToday } from '../../hooks/time';
import { ClockCard } from './ClockCard';
import { FailedMail } from './FailedMail';
import { TodaysTasks } from './TodaysTasks';

const MOST_BUDGETS = 5;

function JobBudgets() {
  const { t } = useTranslation();
  const underWay = useJobs().filter(({ job }) => isUnderWay(job));
  return (
    <Section title={t('dashboard.budgets')} empty={t('dashboard.noBudgets')}>
      {underWay.slice(0, MOST_BUDGETS).map(row => (
        <JobRow key={row.job.id} {...row} />
      ))}
    </Section>
  );
}

export function DashboardScreen() {
  const { t } = useTranslation();
  const me = useMe();
  return (
    <Page
      title={t('dashboard.hello', { name: me.name.split(' ')[0] })}
      subtitle={useFormats().day(useToday())}
      leading={<Initials name={me.name} />}
      band={
        <Inline>
          <Pill label={dotted(t(`common.roles.${me.role}`), useBusiness().name)} />
        </Inline>
      }
    >
      <TwoColumns
        first={
          <>
            <ClockCard />
            <TodaysTasks />
          </>
        }
        second={
          <>
            <FailedMail />
            <JobBudgets />
          </>
        }
      />
    </Page>
  );
}
