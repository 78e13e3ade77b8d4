import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Row } from '@jobwren/domain/records/collections';
import {
  Chips,
  dotted,
  ItemRow,
  Page,
  Section,
  WithRecord,
  type PillProps,
} from '../../components/common';
import { LinesSection } from '../../components/documents/LinesSection';
import { JobInvoices } from '../../components/invoices/JobInvoices';
import { Budget } from '../../components/jobs/Budget';
import { TasksSection } from '../../components/jobs/TasksSection';
import { jobPill, numberOf } from '../../components/records/statuses';
import { useIsOffice } from '../../hooks/business';
import { useRecord } from '../../hooks/local';
import type { ScreenProps } from '../../hooks/navigation';
import { WorkSection } from './WorkSection';

const tabs = ['tasks', 'work', 'materials', 'invoices'] as const;

function Job({ job }: { job: Row<'jobs'> }) {
  const { t } = useTranslation();
  const isOffice = useIsOffice();
  const client = useRecord('clients', job.clientId);
  const [tab, setTab] = useState<(typeof tabs)[number]>('tasks');
  const jobId = job.id;
  const pillOfLine = (line: Row<'lineItems'>): PillProps =>
    line.used ? { label: t('jobs.used'), tone: 'teal' } : { label: t('jobs.planned') };
  return (
    <Page title={job.title} subtitle={dotted(numberOf(job), client?.name)}>
      <Section>
        <ItemRow
          title={client?.name ?? job.title}
          meta={[client?.address, client?.phone]}
          pill={jobPill(job)}
        >
          <Budget job={job} />
        </ItemRow>
      </Section>
      <Chips
        options={tabs
          .filter(name => isOffice || name !== 'invoices')
          .map(value => ({ value, label: t(`jobs.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'tasks' && <TasksSection parent={{ jobId }} editable={isOffice} />}
      {tab === 'work' && <WorkSection jobId={jobId} />}
      {tab === 'materials' && (
        <LinesSection
          parent={{ parentType: 'job', parentId: jobId }}
          editable
          pillOf={pillOfLine}
        />
      )}
      {tab === 'invoices' && <JobInvoices jobId={jobId} />}
    </Page>
  );
}

export function JobScreen({ route }: ScreenProps<'Job'>) {
  return (
    <WithRecord kind="jobs" id={route.params.id}>
      {job => <Job job={job} />}
    </WithRecord>
  );
}
