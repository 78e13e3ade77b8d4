import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { addByteOrderMark } from '@jobwren/domain/core/csv';
import { getReportFileName } from '@jobwren/domain/reports/format';
import { say } from '@jobwren/domain/text/say';
import type { DateRangePreset } from '@jobwren/domain/time/dateRange';
import { fetchReportCsv } from '../../api/reports';
import { Banner, Page, QueryFallback, RoundButton, Surface, Txt } from '../../components/common';
import { DateRangeFilter } from '../../components/form';
import { useFormats } from '../../hooks/business';
import { useDevice, useWorkspace } from '../../hooks/contexts';
import type { ScreenProps } from '../../hooks/navigation';
import { useReport, useReportRange } from '../../hooks/reports';
import { useSyncState } from '../../hooks/sync';
import { ReportContent } from './ReportContent';

const PRESETS: DateRangePreset[] = [
  'thisMonth',
  'lastMonth',
  'thisYear',
  'lastYear',
  'thisQuarter',
  'lastQuarter',
  'thisWeek',
  'lastWeek',
];

export function ReportScreen({ route }: ScreenProps<'Report'>) {
  const { name } = route.params;
  const { t } = useTranslation();
  const { api } = useWorkspace();
  const { sharing } = useDevice();
  const formats = useFormats();
  const { unsent } = useSyncState();
  const [selectedRange, setSelectedRange] = useReportRange();
  const { report, isOffline, query } = useReport(name, selectedRange);
  // Offline, the cached report's range can differ from the selected one.
  const { from, to } = report ?? selectedRange;

  async function shareCsv() {
    const csv = await fetchReportCsv(api, name, { from, to });
    await sharing.share({
      fileName: getReportFileName(name, { from, to }),
      mime: 'text/csv',
      text: addByteOrderMark(csv),
    });
  }

  return (
    <Page
      title={say(`reports.titles.${name}`)}
      onRefresh={query.refetch}
      actions={
        !!report?.rowCount &&
        !isOffline && (
          <RoundButton onBand icon={Download} label={t('reports.exportCsv')} onPress={shareCsv} />
        )
      }
    >
      <Surface>
        <DateRangeFilter value={{ from, to }} onChange={setSelectedRange} presets={PRESETS} />
      </Surface>
      {report && isOffline && (
        <Banner
          tone="warning"
          text={t('reports.offline', {
            from: formats.date(from),
            to: formats.date(to),
            time: formats.dayAndTime(report.generatedAt),
          })}
        />
      )}
      {report && unsent > 0 && <Banner text={t('reports.unsent')} />}
      {report ? (
        <ReportContent key={from + to} name={name} report={report} />
      ) : (
        <QueryFallback
          query={query}
          errorTitle={t('reports.failed')}
          errorHint={isOffline && t('reports.notCached')}
        />
      )}
      <Surface title={t('reports.methodTitle')}>
        <Txt>{t(`reports.${name}.method`)}</Txt>
      </Surface>
    </Page>
  );
}
