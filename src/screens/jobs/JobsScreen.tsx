import Briefcase from 'lucide-react-native/icons/briefcase';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { jobStatuses } from '@jobwren/domain/jobs/records';
import type { Row } from '@jobwren/domain/records/collections';
import { ArchiveFooter, Chips, LongList, Page, RoundButton } from '../../components/common';
import { JobRow } from '../../components/jobs/JobRow';
import { useArchivedRecords } from '../../hooks/archivedRecords';
import { useIsOffice } from '../../hooks/business';
import { useJobs } from '../../hooks/jobs';
import { useGo } from '../../hooks/navigation';
import { useRemembered } from '../../hooks/remembered';
import { useSearchMatches } from '../../hooks/search';

type StatusFilter = Row<'jobs'>['status'] | 'all';

/** The matching jobs on the phone, followed by the matching archived jobs from the server. */
function useJobSearch(searchText: string, status: StatusFilter) {
  const localJobs = useSearchMatches('jobs', useJobs(), searchText);
  // Only invoiced jobs leave the working set.
  const archive = useArchivedRecords('jobs', {
    searchText,
    enabled: status === 'all' || status === 'invoiced',
  });
  const matchingJobs = localJobs.filter(job => status === 'all' || status === job.status);
  return { rows: [...matchingJobs, ...archive.rows], archive };
}

export function JobsScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const isOffice = useIsOffice();
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useRemembered<StatusFilter>('jobs/status', 'all');
  const { rows, archive } = useJobSearch(searchText, status);
  const statusOptions = jobStatuses.map(value => ({
    value,
    label: t(value === 'invoiced' && !isOffice ? 'jobs.closed' : `jobs.statuses.${value}`),
  }));
  const emptyText =
    status === 'all'
      ? { title: t('jobs.none'), hint: t(isOffice ? 'jobs.noneHint' : 'jobs.noneHintField') }
      : {
          title: t('jobs.noneWithStatus'),
          action: { label: t('jobs.showAll'), onPress: () => setStatus('all') },
        };
  return (
    <Page
      title={t('common.tabs.Jobs')}
      layout="fill"
      actions={
        <RoundButton
          onBand
          icon={CalendarDays}
          label={t('jobs.calendar')}
          onPress={() => go.navigate('Calendar')}
        />
      }
    >
      <LongList
        items={rows}
        keyOf={job => job.id}
        search={{ label: t('jobs.search'), value: searchText, onChange: setSearchText }}
        filters={
          <Chips
            options={[{ value: 'all', label: t('common.all') }, ...statusOptions]}
            value={status}
            onChange={setStatus}
          />
        }
        empty={{ icon: Briefcase, ...emptyText }}
        renderRow={job => <JobRow card showClient job={job} />}
        footer={<ArchiveFooter archive={archive} />}
        add={isOffice && { label: t('jobs.newJob'), onPress: () => go.navigate('NewJob', {}) }}
      />
    </Page>
  );
}
