import { sortBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sendInvoice } from '@jobwren/domain/invoices/issue';
import type { Row } from '@jobwren/domain/records/collections';
import { WithRecord } from '../../components/common';
import { SendForm } from '../../components/documents/SendForm';
import { AttachProofOption } from '../../components/proof/AttachProofOption';
import { useRecord, useRecords } from '../../hooks/local';
import type { ScreenProps } from '../../hooks/navigation';

function SendInvoiceForm({ invoice }: { invoice: Row<'invoices'> }) {
  const { t } = useTranslation();
  const client = useRecord('clients', invoice.clientId);
  const mails = useRecords('mails', { parentId: invoice.id, kind: 'invoice' });
  // A retry or a re-send starts with the previous mail's choice.
  const [attachProof, setAttachProof] = useState(
    !!sortBy(mails, ['createdAt']).at(-1)?.attachProof,
  );
  if (invoice.type === 'credit') {
    const sendCreditNote = { ...sendInvoice, title: t('invoices.actions.emailCredit') };
    return <SendForm operation={sendCreditNote} document={invoice} recipient={client} />;
  }
  return (
    <SendForm
      operation={sendInvoice}
      document={invoice}
      recipient={client}
      extraInput={{ attachProof }}
    >
      <AttachProofOption jobId={invoice.jobId} value={attachProof} onChange={setAttachProof} />
    </SendForm>
  );
}

export function SendInvoiceScreen({ route: { params } }: ScreenProps<'SendInvoice'>) {
  return (
    <WithRecord kind="invoices" id={params.id}>
      {invoice => <SendInvoiceForm invoice={invoice} />}
    </WithRecord>
  );
}
