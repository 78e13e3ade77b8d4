import { useQuery } from '@tanstack/react-query';
import { sumBy, uniq } from 'es-toolkit';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addByteOrderMark } from '@jobwren/domain/core/csv';
import { getWeekRange } from '@jobwren/domain/time/dateRange';
import {
  getPayrollFileName,
  payrollLayouts,
  type PayrollLayout,
} from '@jobwren/domain/timesheets/payroll';
import { fetchPayrollCsv, fetchTimesheets } from '../../api/timesheets';
import {
  ActionButton,
  Banner,
  Facts,
  Page,
  Section,
  Surface,
  TickRow,
  Waiting,
} from '../../components/common';
import { DateRangeFilter } from '../../components/form';
import { useDevice, useWorkspace } from '../../hooks/contexts';
import { explain } from '../../hooks/feedback';
import type { ScreenProps } from '../../hooks/navigation';
import { useRemembered } from '../../hooks/remembered';
import { useSyncState } from '../../hooks/sync';
import { formatDuration } from './labels';

export function PayrollExportScreen({ route }: ScreenProps<'PayrollExport'>) {
  const { t } = useTranslation();
  const { api } = useWorkspace();
  const { sharing } = useDevice();
  const { online, unsent } = useSyncState();
  const [range, setRange] = useState(getWeekRange(route.params.day));
  const [layout, setLayout] = useRemembered<PayrollLayout>('timesheets/payrollLayout', 'daily');
  const [isApprovedOnly, setIsApprovedOnly] = useState(false);
  const isSynced = unsent === 0;
  // The file is built on the server, so its summary is read there too, and again after each sync.
  const summary = useQuery({
    queryKey: ['payrollSummary', range, online, isSynced],
    queryFn: () => fetchTimesheets(api, range),
    gcTime: 0,
  });
  const allDays = summary.data?.items ?? [];
  const days = allDays.filter(day => !isApprovedOnly || day.status === 'approved');
  const unapprovedCount = allDays.filter(day => day.status !== 'approved').length;

  async function sharePayroll() {
    const include = isApprovedOnly ? 'approved' : 'all';
    const csv = await fetchPayrollCsv(api, { ...range, layout, include });
    await sharing.share({
      fileName: getPayrollFileName(range),
      mime: 'text/csv',
      text: addByteOrderMark(csv),
    });
  }

  return (
    <Page
      layout="form"
      title={t('timesheets.exportPayroll')}
      footer={
        <ActionButton
          icon={Download}
          label={t('timesheets.exportCsv')}
          disabled={days.length === 0 || !isSynced}
          onPress={sharePayroll}
        />
      }
    >
      <Surface>
        <DateRangeFilter
          value={range}
          onChange={setRange}
          presets={['thisWeek', 'lastWeek', 'lastMonth']}
        />
        {summary.isFetching && <Waiting />}
        {summary.data && (
          <Facts
            facts={[
              {
                label: t('timesheets.people'),
                value: String(uniq(days.map(day => day.userId)).length),
              },
              { label: t('timesheets.daysWorked'), value: String(days.length) },
              {
                label: t('timesheets.roundedTotal'),
                value: formatDuration(sumBy(days, day => day.roundedMinutes)),
                strong: true,
              },
            ]}
          />
        )}
        {summary.error && !summary.isFetching && (
          <Banner
            tone="warning"
            text={explain(summary.error)}
            action={{ label: t('common.retry'), onPress: () => summary.refetch() }}
          />
        )}
        {summary.data && !isSynced && <Banner text={t('timesheets.waitingForSync')} />}
        {unapprovedCount > 0 && (
          <Banner
            tone="warning"
            text={t(
              isApprovedOnly ? 'timesheets.unapprovedExcluded' : 'timesheets.unapprovedIncluded',
              {
                count: unapprovedCount,
              },
            )}
          />
        )}
      </Surface>
      <Section>
        <TickRow
          title={t('timesheets.approvedOnly')}
          ticked={isApprovedOnly}
          onChange={setIsApprovedOnly}
        />
      </Section>
      <Section>
        {payrollLayouts.map(option => (
          <TickRow
            single
            key={option}
            title={t(`timesheets.layouts.${option}`)}
            meta={[t(`timesheets.layoutHints.${option}`)]}
            ticked={option === layout}
            onChange={() => setLayout(option)}
          />
        ))}
      </Section>
    </Page>
  );
}
