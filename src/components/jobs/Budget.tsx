import { useTranslation } from 'react-i18next';
import type { Row } from '@jobwren/domain/records/collections';
import { useFormats, useIsOffice } from '../../hooks/business';
import { Meter, Stack } from '../common';

interface BudgetMeterProps {
  label?: string;
  used: string;
  /** '0' means that there is no budget. */
  budget: string;
}

export function HoursMeter({ label, used, budget }: BudgetMeterProps) {
  const { t } = useTranslation();
  const { hours } = useFormats();
  const figures = t(Number(budget) > 0 ? 'jobs.hoursOf' : 'jobs.hoursNoBudget', {
    used: hours(used),
    budget: hours(budget),
  });
  return (
    <Meter
      label={label ?? t('jobs.hours')}
      figures={figures}
      used={Number(used)}
      budget={Number(budget)}
    />
  );
}

function CostMeter({ used, budget }: BudgetMeterProps) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const figures = t(Number(budget) > 0 ? 'jobs.costOf' : 'jobs.costNoBudget', {
    used: money(used),
    budget: money(budget),
  });
  return (
    <Meter label={t('jobs.cost')} figures={figures} used={Number(used)} budget={Number(budget)} />
  );
}

/** Hours against budget and, for office and admin users, cost against budget. */
export function Budget({ job }: { job: Row<'jobs'> }) {
  return (
    <Stack gap="sm">
      <HoursMeter used={job.hoursUsed} budget={job.budgetHours} />
      {useIsOffice() && <CostMeter used={job.costUsed} budget={job.budgetCost} />}
    </Stack>
  );
}
