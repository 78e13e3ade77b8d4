import { orderBy, sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { getTaskLabourCost, getUsageByUser, type JobActivity } from '@jobwren/domain/jobs/budget';
import { getMaterialCost } from '@jobwren/domain/jobs/usage';
import { cents, exact, sum } from '@jobwren/domain/money/decimal';
import type { Row } from '@jobwren/domain/records/collections';
import { inOrder } from '@jobwren/domain/records/order';
import { hoursOf } from '@jobwren/domain/time/rounding';
import {
  Facts,
  ItemRow,
  Page,
  Section,
  Surface,
  TwoColumns,
  Txt,
  WithRecord,
} from '../../components/common';
import { Budget, HoursMeter } from '../../components/jobs/Budget';
import { usePagedRows } from '../../components/common/usePagedRows';
import { useFormats, useIsOffice, useMe, useNames } from '../../hooks/business';
import { useLines } from '../../hooks/documents';
import { useLocal } from '../../hooks/local';
import { useGo, type ScreenProps } from '../../hooks/navigation';

type Job = Row<'jobs'>;

function CostFacts({ job }: { job: Job }) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const materialCost = sum(useLines(job.id).map(getMaterialCost));
  const remaining = exact(job.budgetCost).minus(job.costUsed);
  return (
    <Facts
      facts={[
        {
          label: t('jobs.budget.labour'),
          value: money(cents(exact(job.costUsed).minus(materialCost))),
        },
        { label: t('jobs.budget.materials'), value: money(cents(materialCost)) },
        {
          label: t(remaining.isNegative() ? 'jobs.budget.over' : 'jobs.budget.remaining'),
          value: exact(job.budgetCost).gt(0) && money(cents(remaining.abs())),
          strong: true,
        },
      ]}
    />
  );
}

function UsageByTask({ activity }: { activity: JobActivity }) {
  const { t } = useTranslation();
  const go = useGo();
  const { money } = useFormats();
  const isAdmin = useMe().role === 'admin';
  const { visibleRows, showMoreButton } = usePagedRows(activity.tasks, 20);
  return (
    <Section title={t('jobs.budget.byTask')} empty={t('jobs.noTasks')}>
      {visibleRows.map(task => (
        <ItemRow
          key={task.id}
          title={task.name}
          value={isAdmin && money(getTaskLabourCost(activity, task.id))}
          onPress={() => go.navigate('Task', { id: task.id })}
        >
          <HoursMeter
            label={t(`jobs.taskStatuses.${task.status}`)}
            used={task.hoursUsed}
            budget={task.estHours}
          />
        </ItemRow>
      ))}
      {showMoreButton}
    </Section>
  );
}

function UsageByPerson({ job, activity }: { job: Job; activity: JobActivity }) {
  const { t } = useTranslation();
  const me = useMe();
  const getNames = useNames();
  const { money, hours } = useFormats();
  // A field worker's phone has only their own time entries, so the others share one row.
  const rows = getUsageByUser(activity).filter(row => me.role !== 'field' || row.userId === me.id);
  const otherMinutes = job.minutesUsed - sumBy(rows, row => row.minutes);
  return (
    <Section title={t('jobs.budget.byPerson')} empty={t('jobs.budget.nobodyYet')}>
      {orderBy(rows, ['minutes'], ['desc']).map(({ userId, minutes, cost, budgetHours }) => (
        <ItemRow key={userId} title={getNames(userId)} value={me.role === 'admin' && money(cost)}>
          <HoursMeter used={hoursOf(minutes)} budget={budgetHours} />
        </ItemRow>
      ))}
      {otherMinutes > 0 && (
        <ItemRow
          title={t('jobs.budget.others')}
          value={t('common.hours', { hours: hours(otherMinutes / 60) })}
        />
      )}
    </Section>
  );
}

function JobBudget({ job }: { job: Job }) {
  const { t } = useTranslation();
  const isOffice = useIsOffice();
  const jobId = job.id;
  const activity = useLocal(['jobActivity', jobId], records => ({
    tasks: inOrder(records.list('tasks', { jobId })),
    timeEntries: records.list('timeEntries', { jobId }),
    workRecords: records.list('workRecords', { jobId }),
  }));
  return (
    <Page title={t('jobs.budget.screenTitle')} subtitle={job.title}>
      <Surface>
        <Budget job={job} />
        {isOffice && <CostFacts job={job} />}
        {activity.timeEntries.some(entry => !entry.clockOut) && (
          <Txt variant="meta">{t('jobs.budget.runningHint')}</Txt>
        )}
      </Surface>
      <TwoColumns
        first={<UsageByTask activity={activity} />}
        second={<UsageByPerson job={job} activity={activity} />}
      />
    </Page>
  );
}

export function JobBudgetScreen({ route }: ScreenProps<'JobBudget'>) {
  return (
    <WithRecord kind="jobs" id={route.params.id}>
      {job => <JobBudget job={job} />}
    </WithRecord>
  );
}
