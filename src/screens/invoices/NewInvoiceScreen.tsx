import { useTranslation } from 'react-i18next';
import type { JobBilling } from '@jobwren/domain/invoices/jobBilling';
import { Section, Surface, WithRecord } from '../../components/common';
import { FigureStrip } from '../../components/documents/FigureStrip';
import { ChipsField, FormPage, MoneyField, TextField, TickField } from '../../components/form';
import { UnrecordedTimeBanner } from '../../components/invoices/UnrecordedTimeBanner';
import { useBusiness } from '../../hooks/business';
import { useJobBilling, useUnrecordedMinutes } from '../../hooks/invoices';
import type { ScreenProps } from '../../hooks/navigation';
import { LayoutField } from './LayoutField';
import {
  MaterialsSection,
  QuotesSection,
  WorkRecordsSection,
  type SourceSectionProps,
} from './SourceSections';
import {
  getDefaultSelection,
  isInstalment,
  useNewInvoiceForm,
  type InvoiceSource,
  type NewInvoiceForm,
} from './useNewInvoiceForm';

const BASES = ['percent', 'amount'] as const;

function SourceField({ form, billing }: SourceSectionProps) {
  const { t } = useTranslation();
  const sources: InvoiceSource[] =
    billing.openQuotes.length > 0
      ? ['quote', 'deposit', 'progress', 'actuals', 'manual']
      : ['actuals', 'manual'];
  return (
    <ChipsField
      {...form.field('source')}
      label={t('invoices.sources.label')}
      hint={t(`invoices.sourceHints.${form.watch('source')}`)}
      options={sources.map(value => ({ value, label: t(`invoices.sources.${value}`) }))}
      onChosen={source => form.set(getDefaultSelection(billing, source as InvoiceSource))}
    />
  );
}

function InstalmentFields({ form }: { form: NewInvoiceForm }) {
  const { t } = useTranslation();
  const basis = form.watch('basis');
  return (
    <>
      <ChipsField
        {...form.field('basis')}
        label={t('invoices.basis.label')}
        options={BASES.map(value => ({ value, label: t(`invoices.basis.${value}`) }))}
      />
      {basis === 'percent' ? (
        <TextField
          {...form.field('percent')}
          label={t('invoices.percentOfQuote')}
          kind="decimal"
          unit="%"
        />
      ) : (
        <MoneyField {...form.field('amount')} label={t('invoices.amountWithTax')} />
      )}
    </>
  );
}

function QuoteWithExtras({ form, billing }: SourceSectionProps) {
  const { t } = useTranslation();
  const extras = billing.claimable.lines.filter(line => !line.sourceLineId);
  return (
    <>
      <QuotesSection form={form} billing={billing} />
      {extras.length > 0 && (
        <MaterialsSection form={form} title={t('invoices.extras')} lines={extras} />
      )}
      {billing.claimable.workRecords.length > 0 && (
        <WorkRecordsSection form={form} billing={billing} />
      )}
    </>
  );
}

function Actuals({ form, billing }: SourceSectionProps) {
  const { t } = useTranslation();
  const unrecordedMinutes = useUnrecordedMinutes(billing.job.id);
  const materials = billing.claimable.lines.filter(line => line.kind !== 'labour');
  return (
    <>
      <UnrecordedTimeBanner
        jobId={billing.job.id}
        minutes={unrecordedMinutes}
        onRecorded={ids => form.set({ workRecordIds: [...form.values().workRecordIds, ...ids] })}
      />
      <WorkRecordsSection form={form} billing={billing} />
      <MaterialsSection form={form} title={t('invoices.materials')} lines={materials} />
      {billing.instalments.length > 0 && (
        <Section>
          <TickField {...form.field('deductInstalments')} label={t('invoices.deductInstalments')} />
        </Section>
      )}
    </>
  );
}

function NewInvoice({ billing }: { billing: JobBilling }) {
  const { t } = useTranslation();
  const { taxLabel } = useBusiness();
  const { form, totals } = useNewInvoiceForm(billing);
  const source = form.watch('source');
  const sectionProps = { form, billing };
  return (
    <FormPage
      form={form}
      title={t('invoices.create')}
      subtitle={billing.job.title}
      submitLabel={t('invoices.createDraft')}
      footer={
        totals && (
          <FigureStrip
            figures={[
              { label: t('invoices.subtotal'), amount: totals.subtotal },
              { label: taxLabel, amount: totals.tax },
              { label: t('invoices.draftTotal'), amount: totals.total, strong: true },
            ]}
          />
        )
      }
    >
      <Surface>
        <SourceField {...sectionProps} />
        {isInstalment(source) && <InstalmentFields form={form} />}
      </Surface>
      {isInstalment(source) && <QuotesSection {...sectionProps} />}
      {source === 'quote' && <QuoteWithExtras {...sectionProps} />}
      {source === 'actuals' && <Actuals {...sectionProps} />}
      {!isInstalment(source) && (
        <Surface>
          <LayoutField {...form.field('layout')} layout={form.watch('layout')} />
        </Surface>
      )}
    </FormPage>
  );
}

export function NewInvoiceScreen({ route }: ScreenProps<'NewInvoice'>) {
  const billing = useJobBilling(route.params.jobId);
  return (
    <WithRecord kind="jobs" id={route.params.jobId}>
      {() => billing && <NewInvoice billing={billing} />}
    </WithRecord>
  );
}
