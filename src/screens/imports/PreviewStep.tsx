import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  Banner,
  ItemRow,
  Page,
  Section,
  Surface,
  Txt,
} from '../../components/common';
import { useFormats } from '../../hooks/business';
import { explain } from '../../hooks/feedback';
import { ChangeCounts } from './ChangeCounts';
import { ServerProgress } from './ImportProgress';
import { SkippedRows } from './SkippedRows';
import { StepHeader, type StepProps } from './StepHeader';
import type { CsvImport } from './useCsvImport';

interface PreviewStepProps extends StepProps {
  preview: Extract<CsvImport['preview'], { isSuccess: true }>;
}

export function PreviewStep({ kind, heading, csvImport, preview }: PreviewStepProps) {
  const { t } = useTranslation();
  const { number, unitPrice } = useFormats();
  const { confirmation, resetPreview } = csvImport;
  const { data: result, variables: options } = preview;
  const count = result.imported;

  const footer = confirmation.isPending ? (
    <ServerProgress label={t('imports.importing')} uploadId={options.uploadId} />
  ) : (
    <>
      {confirmation.isError && <Banner tone="danger" text={explain(confirmation.error)} />}
      <ActionButton
        label={t(`imports.${kind}.confirm`, { count, total: number(count) })}
        disabled={count === 0}
        onPress={() => confirmation.mutate(options)}
      />
    </>
  );
  return (
    <Page {...heading} layout="form" footer={footer}>
      <StepHeader step="preview" csvImport={csvImport} />
      {result.dropped > result.changed + result.unchanged && (
        <Banner tone="warning" text={t('imports.mostlyDropped')} />
      )}
      <Surface>
        <ChangeCounts kind={kind} result={result} />
        <Txt variant="meta">{t(`imports.${kind}.effect`)}</Txt>
      </Surface>
      <SkippedRows result={result} />
      <Section
        title={t('imports.firstRows')}
        action={
          !confirmation.isPending && {
            label: t('imports.changeColumns'),
            onPress: () => resetPreview(options),
          }
        }
      >
        {result.samples.map((sample, index) => (
          <ItemRow
            key={index}
            title={sample.description ?? sample.name ?? ''}
            meta={
              kind === 'prices'
                ? [sample.code, sample.unit]
                : [sample.contactName, sample.email, sample.phone, sample.address]
            }
            value={!!sample.cost && unitPrice(sample.cost)}
          />
        ))}
      </Section>
    </Page>
  );
}
