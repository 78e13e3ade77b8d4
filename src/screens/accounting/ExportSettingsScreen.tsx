import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { formatExportDate } from '@jobwren/domain/accounting/exportFiles';
import {
  dateOrders,
  type ExportFormat,
  type ExportSettings,
} from '@jobwren/domain/accounting/settings';
import { fetchExportSettings, saveExportSettings } from '../../api/accounting';
import { Page, QueryFallback, Surface, Txt } from '../../components/common';
import { ChipsField, FormPage, TextField } from '../../components/form';
import { useWorkspace } from '../../hooks/contexts';
import { useEntryForm } from '../../hooks/forms';
import { useGo, type ScreenProps } from '../../hooks/navigation';
import { useToday } from '../../hooks/time';

interface SettingsFormProps {
  title: string;
  format: ExportFormat;
  settings: ExportSettings;
}

function SettingsForm({ title, format, settings }: SettingsFormProps) {
  const { t } = useTranslation();
  const go = useGo();
  const { api } = useWorkspace();
  const exampleDate = `${useToday().slice(0, 4)}-12-31`;
  const form = useEntryForm({
    initial: settings,
    submit: values => saveExportSettings(api, format, values).then(go.goBack),
  });
  return (
    <FormPage form={form} title={title}>
      <Surface>
        {(format === 'xero' || format === 'myob') && (
          <TextField
            {...form.field('accountCode')}
            label={t('accounting.accountCode')}
            hint={t('accounting.accountCodeHint')}
            kind="code"
          />
        )}
        <ChipsField
          {...form.field('dateOrder')}
          label={t('accounting.dateOrder')}
          options={dateOrders.map(value => ({
            value,
            label: formatExportDate(exampleDate, value),
          }))}
        />
      </Surface>
      {format !== 'plain' && (
        <Surface title={t('accounting.taxNames')}>
          <Txt variant="meta">{t('accounting.taxNamesHint')}</Txt>
          {settings.taxNames.map(({ rate }, index) => (
            <TextField
              key={rate}
              {...form.field(`taxNames.${index}.name`)}
              label={t('accounting.taxName', { rate })}
            />
          ))}
        </Surface>
      )}
    </FormPage>
  );
}

export function ExportSettingsScreen({ route }: ScreenProps<'ExportSettings'>) {
  const { t } = useTranslation();
  const { api } = useWorkspace();
  const { format } = route.params;
  const query = useQuery({
    queryKey: ['exportSettings', format],
    queryFn: () => fetchExportSettings(api, format),
    staleTime: Infinity,
    gcTime: 0,
  });
  const title = t('accounting.settingsTitle', { layout: t(`accounting.formats.${format}`) });
  return query.data ? (
    <SettingsForm title={title} format={format} settings={query.data} />
  ) : (
    <Page layout="form" title={title}>
      <QueryFallback query={query} errorTitle={t('accounting.failed')} />
    </Page>
  );
}
