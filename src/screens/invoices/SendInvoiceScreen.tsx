import { sendInvoice } from '@jobwren/domain/invoices/issue';
import { WithRecord } from '../../components/common';
import { SendForm } from '../../components/documents/SendForm';
import { useRecord } from '../../hooks/local';
import type { ScreenProps } from '../../hooks/navigation';

export function SendInvoiceScreen({ route: { params } }: ScreenProps<'SendInvoice'>) {
  const client = useRecord('clients', useRecord('invoices', params.id)?.clientId);
  return (
    <WithRecord kind="invoices" id={params.id}>
      {invoice => <SendForm operation={sendInvoice} document={invoice} recipient={client} />}
    </WithRecord>
  );
}
