import { orderBy, sortBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { renderInvoiceCopy } from '@jobwren/domain/invoices/document';
import { exact } from '@jobwren/domain/money/decimal';
import type { Row } from '@jobwren/domain/records/collections';
import { ItemRow, Section } from '../../components/common';
import { InvoiceRow } from '../../components/invoices/InvoiceRow';
import { useFormats } from '../../hooks/business';
import { useSharePdf } from '../../hooks/documents';
import { useRecords } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';

export function PaymentsSection({ invoiceId }: { invoiceId: string }) {
  const { t } = useTranslation();
  const go = useGo();
  const { money, date } = useFormats();
  const payments = useRecords('payments', { invoiceId });
  const creditNotes = useRecords('invoices', { creditedInvoiceId: invoiceId });
  if (payments.length + creditNotes.length === 0) {
    return null;
  }
  return (
    <Section title={t('invoices.payments')}>
      {sortBy(payments, ['date', 'createdAt']).map(payment => (
        <ItemRow
          key={payment.id}
          title={t(exact(payment.amount).lt(0) ? 'invoices.refund' : 'invoices.payment')}
          meta={[date(payment.date), payment.note]}
          value={money(payment.amount)}
          onPress={() => go.navigate('PaymentForm', { invoiceId, id: payment.id })}
        />
      ))}
      {sortBy(creditNotes, ['createdAt']).map(creditNote => (
        <InvoiceRow key={creditNote.id} invoice={creditNote} showJob={false} />
      ))}
    </Section>
  );
}

/** Each PDF that the client was given, newest first. */
export function CopiesSection({ invoice }: { invoice: Row<'invoices'> }) {
  const { t } = useTranslation();
  const sharePdf = useSharePdf();
  const { money, dayAndTime } = useFormats();
  const copies = useRecords('invoiceCopies', { invoiceId: invoice.id }).filter(copy => copy.sentAt);
  if (copies.length === 0) {
    return null;
  }
  return (
    <Section title={t('invoices.copies')}>
      {orderBy(copies, ['sentAt'], ['desc']).map(({ id, sentTo, sentAt, content }) => (
        <ItemRow
          key={id}
          title={sentTo || t('invoices.handedOver')}
          meta={[
            sentAt && dayAndTime(sentAt),
            invoice.revision > 1 && t('invoices.revision', { revision: content.revision }),
          ]}
          pill={{ label: t('invoices.pdf') }}
          value={money(content.total)}
          onPress={() => sharePdf(renderInvoiceCopy, id)}
        />
      ))}
    </Section>
  );
}
