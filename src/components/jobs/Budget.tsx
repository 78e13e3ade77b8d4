import { useTranslation } from 'react-i18next';
import type { Row } from '@jobwren/domain/records/collections';
import { useFormats, useIsOffice } from '../../hooks/business';
import { Meter, Stack } from '../common';

export function HoursMeter({ used, budget }: { used: string; budget: string }) {
  const { t } = useTranslation();
  const { hours } = useFormats();
  const figures = t(Number(budget) > 0 ? 'jobs.hoursOf' : 'jobs.hoursNoBudget', {
    used: hours(used),
    budget: hours(budget),
  });
  return (
    <Meter label={t('jobs.hours')} figures={figures} used={Number(used)} budget={Number(budget)} />
  );
}

/** Hours against budget and, for those who see money, cost as well. */
export function Budget({ job }: { job: Row<'jobs'> }) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const figures = t(Number(job.budgetCost) > 0 ? 'jobs.costOf' : 'jobs.costNoBudget', {
    used: money(job.costUsed),
    budget: money(job.budgetCost),
  });
  return (
    <Stack gap="sm">
      <HoursMeter used={job.hoursUsed} budget={job.budgetHours} />
      {useIsOffice() && (
        <Meter
          label={t('jobs.cost')}
          figures={figures}
          used={Number(job.costUsed)}
          budget={Number(job.budgetCost)}
        />
      )}
    </Stack>
  );
}
