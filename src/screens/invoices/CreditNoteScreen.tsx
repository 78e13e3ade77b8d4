import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { issueCreditNote } from '@jobwren/domain/invoices/creditNotes';
import { getInvoiceName } from '@jobwren/domain/invoices/status';
import { cents, exact } from '@jobwren/domain/money/decimal';
import type { Row } from '@jobwren/domain/records/collections';
import { Surface, WithRecord } from '../../components/common';
import { FormPage, MoneyField, TextField } from '../../components/form';
import { useFormats } from '../../hooks/business';
import { useEntryForm } from '../../hooks/forms';
import { usePerform } from '../../hooks/local';
import { useGo, type ScreenProps } from '../../hooks/navigation';
import { InvoiceTotals } from './InvoiceTotals';

function CreditNoteForm({ invoice }: { invoice: Row<'invoices'> }) {
  const { t } = useTranslation();
  const go = useGo();
  const perform = usePerform();
  const { money } = useFormats();
  const maxAmount = cents(exact(invoice.total).minus(invoice.amountCredited));
  const form = useEntryForm({
    initial: { amount: '', reason: '' },
    draftKey: `creditNote/${invoice.id}`,
    async submit(values) {
      const id = await perform(issueCreditNote, { ...values, id: uuid(), invoiceId: invoice.id });
      go.replace('Invoice', { id });
    },
  });
  return (
    <FormPage
      form={form}
      title={t('invoices.actions.credit')}
      subtitle={getInvoiceName(invoice)}
      submitLabel={issueCreditNote.title}
    >
      <Surface>
        <MoneyField
          {...form.field('amount')}
          label={t('invoices.amountWithTax')}
          hint={t('invoices.creditAmountHint', { amount: money(maxAmount) })}
        />
        <TextField
          {...form.field('reason')}
          label={t('invoices.creditReason')}
          hint={t('invoices.creditReasonHint')}
          kind="long"
        />
      </Surface>
      <InvoiceTotals invoice={invoice} />
    </FormPage>
  );
}

export function CreditNoteScreen({ route }: ScreenProps<'CreditNote'>) {
  return (
    <WithRecord kind="invoices" id={route.params.invoiceId}>
      {invoice => <CreditNoteForm invoice={invoice} />}
    </WithRecord>
  );
}
