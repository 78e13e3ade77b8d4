import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { z } from 'zod';
import * as field from '@jobwren/domain/core/fields';
import { parse } from '@jobwren/domain/core/parse';
import { paymentWrites } from '@jobwren/domain/invoices/payments';
import { balanceOf, getInvoiceName } from '@jobwren/domain/invoices/status';
import { cents, exact } from '@jobwren/domain/money/decimal';
import type { Row } from '@jobwren/domain/records/collections';
import { DeleteButton, Surface, WithRecord } from '../../components/common';
import { DateField, FormPage, MoneyField, TextField } from '../../components/form';
import { useEntryForm } from '../../hooks/forms';
import { usePerform, useRecord } from '../../hooks/local';
import { useGo, type ScreenProps } from '../../hooks/navigation';
import { useToday } from '../../hooks/time';
import { InvoiceTotals } from './InvoiceTotals';

const typedAmount = z.object({ amount: field.money });

/** Records or edits a payment. A refund is typed as a positive amount and stored as a negative one. */
function PaymentForm({
  invoice,
  payment,
}: {
  invoice: Row<'invoices'>;
  payment?: Row<'payments'>;
}) {
  const { t } = useTranslation();
  const go = useGo();
  const perform = usePerform();
  const today = useToday();
  const initialAmount = exact(payment?.amount ?? balanceOf(invoice));
  const isRefund = initialAmount.lt(0);
  const form = useEntryForm({
    initial: {
      amount: cents(initialAmount.abs()),
      date: payment?.date ?? today,
      note: payment?.note ?? '',
    },
    draftKey: `payments/${payment?.id ?? invoice.id}`,
    async submit(values) {
      const amount = cents(exact(parse(typedAmount, values).amount).times(isRefund ? -1 : 1));
      await (payment
        ? perform(paymentWrites.update, { ...values, amount, id: payment.id })
        : perform(paymentWrites.create, { ...values, amount, id: uuid(), invoiceId: invoice.id }));
      go.goBack();
    },
  });
  return (
    <FormPage
      form={form}
      title={t(isRefund ? 'invoices.refund' : 'invoices.payment')}
      subtitle={getInvoiceName(invoice)}
    >
      <Surface>
        <MoneyField {...form.field('amount')} label={t('invoices.amount')} />
        <DateField {...form.field('date')} label={t('common.date')} />
        <TextField
          {...form.field('note')}
          label={t('invoices.paymentNote')}
          placeholder={t('invoices.paymentNoteExample')}
        />
      </Surface>
      <InvoiceTotals invoice={invoice} />
      {payment && <DeleteButton operation={paymentWrites.remove} id={payment.id} />}
    </FormPage>
  );
}

export function PaymentFormScreen({ route }: ScreenProps<'PaymentForm'>) {
  const payment = useRecord('payments', route.params.id);
  return (
    <WithRecord kind="invoices" id={route.params.invoiceId}>
      {invoice => <PaymentForm invoice={invoice} payment={payment} />}
    </WithRecord>
  );
}
