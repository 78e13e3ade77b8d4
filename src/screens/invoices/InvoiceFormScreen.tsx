import { pick } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { updateInvoice } from '@jobwren/domain/invoices/invoices';
import { canChangeMoney, getInvoiceName } from '@jobwren/domain/invoices/status';
import type { Row } from '@jobwren/domain/records/collections';
import { Surface, WithRecord } from '../../components/common';
import { DateField, FormPage, TextField } from '../../components/form';
import { useBusiness } from '../../hooks/business';
import { useEntryForm } from '../../hooks/forms';
import { usePerform } from '../../hooks/local';
import { useGo, type ScreenProps } from '../../hooks/navigation';
import { LayoutField } from './LayoutField';

function InvoiceForm({ invoice }: { invoice: Row<'invoices'> }) {
  const { t } = useTranslation();
  const go = useGo();
  const perform = usePerform();
  const { taxLabel } = useBusiness();
  const [seenVersion] = useState(invoice.version);
  const form = useEntryForm({
    initial: pick(invoice, ['layout', 'reference', 'supplyDate', 'dueDate', 'taxRate', 'notes']),
    draftKey: `invoices/${invoice.id}`,
    submit: (_values, changed) =>
      perform(updateInvoice, { ...changed, id: invoice.id }, seenVersion).then(go.goBack),
  });
  return (
    <FormPage
      form={form}
      title={t('invoices.editDetails')}
      subtitle={invoice.number ? getInvoiceName(invoice) : undefined}
    >
      <Surface>
        <LayoutField {...form.field('layout')} layout={form.watch('layout')} />
        <TextField {...form.field('reference')} label={t('invoices.reference')} kind="code" />
        <TextField {...form.field('notes')} label={t('invoices.notes')} kind="long" />
      </Surface>
      <Surface>
        <DateField
          clearable
          {...form.field('dueDate')}
          label={t('invoices.due')}
          hint={t('invoices.dueHint')}
        />
        <DateField
          clearable
          {...form.field('supplyDate')}
          label={t('invoices.supplied')}
          hint={t('invoices.suppliedHint')}
        />
        {canChangeMoney(invoice) && (
          <TextField
            {...form.field('taxRate')}
            label={t('invoices.taxRate', { label: taxLabel })}
            hint={t('invoices.taxRateHint')}
            kind="decimal"
            unit="%"
          />
        )}
      </Surface>
    </FormPage>
  );
}

export function InvoiceFormScreen({ route }: ScreenProps<'InvoiceForm'>) {
  return (
    <WithRecord kind="invoices" id={route.params.id}>
      {invoice => <InvoiceForm invoice={invoice} />}
    </WithRecord>
  );
}
