import { useTranslation } from 'react-i18next';
import { balanceOf, hasPaymentOrCredit, isUnpaid } from '@jobwren/domain/invoices/status';
import type { Row } from '@jobwren/domain/records/collections';
import { say } from '@jobwren/domain/text/say';
import { useFormats } from '../../hooks/business';
import { useRecord } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';
import { useToday } from '../../hooks/time';
import { dotted, ItemRow } from '../common';
import { getInvoicePill } from './invoicePill';

interface InvoiceRowProps {
  invoice: Row<'invoices'>;
  /** Titles the row with the client's name, in a list that spans several clients. */
  showClient?: boolean;
  showJob?: boolean;
  card?: boolean;
}

/** An invoice or credit note in a list. A tap opens it. */
export function InvoiceRow({ invoice, showClient, showJob = true, card }: InvoiceRowProps) {
  const { t } = useTranslation();
  const go = useGo();
  const { money, date } = useFormats();
  const today = useToday();
  const job = useRecord('jobs', invoice.jobId);
  const client = useRecord('clients', showClient ? invoice.clientId : null);
  const { id, number, type, dueDate } = invoice;
  const typeName = say(`invoices.types.${type}`);
  const isOwing = isUnpaid(invoice);
  const title = client?.name || number || typeName;
  const details = dotted(
    title !== typeName && type !== 'standard' && typeName,
    isOwing && dueDate
      ? t('invoices.dueOn', { date: date(dueDate) })
      : date(invoice.issueDate ?? invoice.createdAt),
    isOwing &&
      hasPaymentOrCredit(invoice) &&
      t('invoices.balanceLeft', { amount: money(balanceOf(invoice)) }),
  );
  const subject = dotted(title !== number && number, showJob && job?.title);
  return (
    <ItemRow
      card={card}
      title={title}
      meta={[subject || details]}
      note={!!subject && details}
      pill={getInvoicePill(invoice, today)}
      value={money(invoice.total)}
      onPress={() => go.push('Invoice', { id })}
    />
  );
}
