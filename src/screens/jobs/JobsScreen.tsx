import Briefcase from 'lucide-react-native/icons/briefcase';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { jobStatuses } from '@jobwren/domain/jobs/records';
import { Chips, LongList, Page } from '../../components/common';
import { JobRow } from '../../components/jobs/JobRow';
import { useIsOffice } from '../../hooks/business';
import { useJobs } from '../../hooks/jobs';
import { useRemembered } from '../../hooks/remembered';
import { matchesWords } from '../../utils/search';

export function JobsScreen() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [status, setStatus] = useRemembered('jobs/status', 'all');
  const matches = matchesWords(query);
  const jobs = useJobs();
  const hint = t(useIsOffice() ? 'jobs.noneHint' : 'jobs.noneHintField');
  const statuses = jobStatuses.map(value => ({ value, label: t(`jobs.statuses.${value}`) }));
  return (
    <Page title={t('common.tabs.Jobs')} layout="fill">
      <LongList
        items={jobs.filter(
          ({ job, client }) =>
            ['all', job.status].includes(status) && matches(job.number, job.title, client?.name),
        )}
        keyOf={({ job }) => job.id}
        search={{ label: t('jobs.search'), value: query, onChange: setQuery }}
        filters={
          <Chips
            options={[{ value: 'all', label: t('common.all') }, ...statuses]}
            value={status}
            onChange={setStatus}
          />
        }
        empty={
          jobs.length > 0
            ? { icon: Briefcase, title: t('common.noMatches') }
            : { icon: Briefcase, title: t('jobs.none'), hint }
        }
        renderRow={row => <JobRow card {...row} />}
      />
    </Page>
  );
}
