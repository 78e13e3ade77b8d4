import CircleCheck from 'lucide-react-native/icons/circle-check';
import Receipt from 'lucide-react-native/icons/receipt';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { completeJob, reopenJob } from '@jobwren/domain/jobs/status';
import { isJobUnderWay } from '@jobwren/domain/jobs/statusPredicates';
import type { Row } from '@jobwren/domain/records/collections';
import { ActionButton, Page, TwoColumns, WithRecord, type Action } from '../../components/common';
import { FileGallery } from '../../components/files/FileGallery';
import { JobInvoices } from '../../components/invoices/JobInvoices';
import { TasksSection } from '../../components/jobs/TasksSection';
import { SignOffSection } from '../../components/proof/SignOffSection';
import { JobPurchaseOrders } from '../../components/purchasing/JobPurchaseOrders';
import { numberOf } from '../../components/records/statuses';
import { JobVariations } from '../../components/variations/JobVariations';
import { useIsOffice } from '../../hooks/business';
import { usePerform, useRecords } from '../../hooks/local';
import { useGo, type ScreenProps } from '../../hooks/navigation';
import { JobMenu } from './JobMenu';
import { JobSummary } from './JobSummary';
import { JobTabBar, type JobTab } from './JobTabBar';
import { MaterialsSection } from './MaterialsSection';
import { StatusUpdateDelivery } from './StatusUpdateDelivery';
import { WorkSection } from './WorkSection';

/** The office's next step on `job`, if there is an obvious one. */
function useNextAction(job: Row<'jobs'>): Action | undefined {
  const { id } = job;
  const { t } = useTranslation();
  const [go, perform] = [useGo(), usePerform()];
  const tasks = useRecords('tasks', { jobId: id });
  if (job.status === 'on_hold') {
    return { label: reopenJob.title, icon: RotateCcw, onPress: () => perform(reopenJob, { id }) };
  }
  if (job.status === 'complete') {
    return {
      label: t('jobs.invoiceJob'),
      icon: Receipt,
      onPress: () => go.navigate('NewInvoice', { jobId: id }),
    };
  }
  if (isJobUnderWay(job) && tasks.length > 0 && tasks.every(task => task.status === 'done')) {
    return {
      label: completeJob.title,
      icon: CircleCheck,
      onPress: () => perform(completeJob, { id }),
    };
  }
  return undefined;
}

function TabContent({ jobId, tab }: { jobId: string; tab: JobTab }) {
  const isOffice = useIsOffice();
  switch (tab) {
    case 'tasks':
      return <TasksSection parent={{ jobId }} editable={isOffice} />;
    case 'work':
      return (
        <>
          <WorkSection jobId={jobId} />
          <SignOffSection jobId={jobId} />
        </>
      );
    case 'materials':
      return <MaterialsSection jobId={jobId} />;
    case 'files':
      return <FileGallery parent={{ jobId }} />;
    case 'orders':
      return <JobPurchaseOrders jobId={jobId} />;
    case 'invoices':
      return <JobInvoices jobId={jobId} />;
  }
}

interface JobDetailProps {
  job: Row<'jobs'>;
  tab: JobTab;
  onTabChange(tab: JobTab): void;
}

function JobDetail({ job, tab, onTabChange }: JobDetailProps) {
  const isOffice = useIsOffice();
  const nextAction = useNextAction(job);
  return (
    <Page
      title={job.title}
      subtitle={numberOf(job)}
      actions={isOffice && <JobMenu job={job} />}
      footer={isOffice && nextAction && <ActionButton {...nextAction} />}
    >
      <StatusUpdateDelivery jobId={job.id} />
      <TwoColumns
        first={<JobSummary job={job} />}
        second={
          <>
            <JobTabBar value={tab} onChange={onTabChange} />
            <TabContent jobId={job.id} tab={tab} />
            {isOffice && <JobVariations job={job} />}
          </>
        }
      />
    </Page>
  );
}

export function JobScreen({ route, navigation }: ScreenProps<'Job'>) {
  return (
    <WithRecord kind="jobs" id={route.params.id}>
      {job => (
        <JobDetail
          job={job}
          tab={route.params.tab ?? 'tasks'}
          onTabChange={tab => navigation.setParams({ tab })}
        />
      )}
    </WithRecord>
  );
}
