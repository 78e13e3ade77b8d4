import { useTranslation } from 'react-i18next';
import { sendInvoice } from '@jobwren/domain/invoices/issue';
import { WithRecord } from '../../components/common';
import { SendForm } from '../../components/documents/SendForm';
import { useRecord } from '../../hooks/local';
import type { ScreenProps } from '../../hooks/navigation';

export function SendInvoiceScreen({ route: { params } }: ScreenProps<'SendInvoice'>) {
  const { t } = useTranslation();
  const client = useRecord('clients', useRecord('invoices', params.id)?.clientId);
  const sendCreditNote = { ...sendInvoice, title: t('invoices.actions.emailCredit') };
  return (
    <WithRecord kind="invoices" id={params.id}>
      {invoice => (
        <SendForm
          operation={invoice.type === 'credit' ? sendCreditNote : sendInvoice}
          document={invoice}
          recipient={client}
        />
      )}
    </WithRecord>
  );
}
