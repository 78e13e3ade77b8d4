import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import type { Row } from '@jobwren/domain/records/collections';
import { say } from '@jobwren/domain/text/say';
import { Facts, ItemRow, Section, Surface, Txt } from '../../components/common';
import { getInvoicePill } from '../../components/invoices/invoicePill';
import { useBusiness, useFormats } from '../../hooks/business';
import { useRecord } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';
import { useOpenRecord } from '../../hooks/openRecord';
import { useToday } from '../../hooks/time';

type InvoiceProps = { invoice: Row<'invoices'> };

/** The invoice's client, state and total, and the records that it belongs to. */
export function InvoiceSummary({ invoice }: InvoiceProps) {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const { money, date } = useFormats();
  const client = useRecord('clients', invoice.clientId);
  const job = useRecord('jobs', invoice.jobId);
  const credited = useRecord('invoices', invoice.creditedInvoiceId);
  const { type, dueDate, issueDate } = invoice;
  return (
    <Section>
      <ItemRow
        title={(invoice.parties?.to ?? client)?.name ?? ''}
        meta={[
          type !== 'standard' && say(`invoices.types.${type}`),
          dueDate ? t('invoices.dueOn', { date: date(dueDate) }) : issueDate && date(issueDate),
        ]}
        pill={getInvoicePill(invoice, useToday())}
        value={money(invoice.total)}
        onPress={() => openRecord('clients', invoice.clientId)}
      />
      {job && (
        <ItemRow
          title={job.title}
          meta={[t('invoices.job'), job.number]}
          onPress={() => openRecord('jobs', job.id)}
        />
      )}
      {credited && (
        <ItemRow
          title={credited.number ?? say('invoices.types.standard')}
          meta={[t('invoices.creditedInvoice')]}
          onPress={() => openRecord('invoices', credited.id)}
        />
      )}
    </Section>
  );
}

export function InvoiceDetails({ invoice }: InvoiceProps) {
  const { t } = useTranslation();
  const go = useGo();
  const { date } = useFormats();
  const { paymentDays } = useBusiness();
  const { id, issueDate, supplyDate, dueDate, notes } = invoice;
  return (
    <Surface
      title={t('invoices.details')}
      action={
        invoice.status !== 'void' && {
          label: t('common.edit'),
          icon: Pencil,
          onPress: () => go.navigate('InvoiceForm', { id }),
        }
      }
    >
      <Facts
        facts={[
          { label: t('invoices.issued'), value: issueDate && date(issueDate) },
          { label: t('invoices.supplied'), value: supplyDate && date(supplyDate) },
          {
            label: t('invoices.due'),
            value: dueDate ? date(dueDate) : t('invoices.dueAfter', { count: paymentDays }),
          },
          { label: t('invoices.reference'), value: invoice.reference },
          { label: t('invoices.layout'), value: t(`invoices.layouts.${invoice.layout}`) },
        ]}
      />
      {!!notes && <Txt variant="meta">{notes}</Txt>}
    </Surface>
  );
}
