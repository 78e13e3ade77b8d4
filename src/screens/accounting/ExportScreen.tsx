import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  exportFormats,
  exportKinds,
  type ExportFormat,
  type ExportKind,
} from '@jobwren/domain/accounting/settings';
import { dateRangePresets } from '@jobwren/domain/time/dateRange';
import {
  Banner,
  Chips,
  Page,
  QueryFallback,
  Section,
  Surface,
  TickRow,
} from '../../components/common';
import { DateRangeFilter, useDateRange } from '../../components/form';
import { useFormats } from '../../hooks/business';
import { useGo, type ScreenProps } from '../../hooks/navigation';
import { useRemembered } from '../../hooks/remembered';
import { ExportFiles, ExportFooter, ManualEntries } from './ExportResults';
import { useExport } from './useExport';

const PRESETS = dateRangePresets.filter(preset => !preset.endsWith('Week'));

interface FormatCardProps {
  kind: ExportKind;
  format: ExportFormat;
  onChange(format: ExportFormat): void;
}

function FormatCard({ kind, format, onChange }: FormatCardProps) {
  const { t } = useTranslation();
  const go = useGo();
  const formats = kind === 'invoices' ? exportFormats : [format];
  return (
    <Surface
      title={t('accounting.layout')}
      action={{
        label: t('accounting.settings'),
        icon: Settings,
        onPress: () => go.navigate('ExportSettings', { format }),
      }}
    >
      <Chips
        wrap
        options={formats.map(value => ({ value, label: t(`accounting.formats.${value}`) }))}
        value={format}
        onChange={onChange}
      />
    </Surface>
  );
}

export function ExportScreen({ route: { params: document } }: ScreenProps<'AccountingExport'>) {
  const { t } = useTranslation();
  const { date } = useFormats();
  const [kind, setKind] = useState(document?.kind ?? 'invoices');
  const [range, setRange] = useDateRange('thisMonth');
  const [includeExported, setIncludeExported] = useState(false);
  const [invoiceFormat, setInvoiceFormat] = useRemembered<ExportFormat>(
    'accounting/format',
    'plain',
  );
  const format = kind === 'invoices' ? invoiceFormat : 'plain';
  const run = useExport(
    kind,
    document ? { format, id: document.id } : { format, ...range, includeExported },
  );
  const { data: plan, isPlaceholderData } = run.planQuery;
  const isPlanCurrent = !!plan && !isPlaceholderData;

  return (
    <Page
      layout="form"
      title={t('accounting.title')}
      footer={(run.nextFile || run.canUndoMarks) && <ExportFooter run={run} />}
    >
      {!document && (
        <Surface>
          <Chips
            options={exportKinds.map(value => ({ value, label: t(`accounting.kinds.${value}`) }))}
            value={kind}
            onChange={setKind}
          />
          <DateRangeFilter value={range} onChange={setRange} presets={PRESETS} />
        </Surface>
      )}
      <FormatCard kind={kind} format={format} onChange={setInvoiceFormat} />
      {document && !!plan?.lastExportedAt && (
        <Banner
          tone="warning"
          text={t('accounting.alreadyExported', { date: date(plan.lastExportedAt) })}
        />
      )}
      {!document && !!plan?.exportedCount && (
        <Section>
          <TickRow
            title={t('accounting.includeExported', { count: plan.exportedCount })}
            meta={[t('accounting.includeExportedHint')]}
            ticked={includeExported}
            onChange={setIncludeExported}
          />
        </Section>
      )}
      {isPlanCurrent ? (
        <>
          <ExportFiles kind={kind} run={run} />
          <ManualEntries kind={kind} run={run} />
        </>
      ) : (
        <QueryFallback query={run.planQuery} errorTitle={t('accounting.failed')} />
      )}
    </Page>
  );
}
