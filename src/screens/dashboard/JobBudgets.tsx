import { orderBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { getBudgetRatio } from '@jobwren/domain/jobs/budget';
import { isJobUnderWay } from '@jobwren/domain/jobs/statusPredicates';
import { Section } from '../../components/common';
import { JobRow } from '../../components/jobs/JobRow';
import { useMe } from '../../hooks/business';
import { useLocal } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';

const MAX_JOB_COUNT = 5;

/** The user's own jobs first, then those that have used most of their budget. */
function useBudgetRows() {
  const userId = useMe().id;
  return useLocal(['budgetRows', userId], records => {
    const jobs = orderBy(
      records.list('jobs').filter(isJobUnderWay),
      [job => job.crewIds.includes(userId), getBudgetRatio, 'createdAt'],
      ['desc'],
    );
    return jobs.slice(0, MAX_JOB_COUNT);
  });
}

export function JobBudgets() {
  const { t } = useTranslation();
  const go = useGo();
  const rows = useBudgetRows();
  return (
    <Section
      title={t('dashboard.budgets')}
      empty={t('dashboard.noBudgets')}
      action={
        rows.length > 0 && {
          label: t('dashboard.allJobs'),
          onPress: () => go.navigate('Tabs', { screen: 'Jobs' }),
        }
      }
    >
      {rows.map(job => (
        <JobRow key={job.id} showClient job={job} />
      ))}
    </Section>
  );
}
