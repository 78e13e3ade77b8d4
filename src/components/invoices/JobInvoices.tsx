import { sortBy } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../hooks/business';
import { useRecords } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';
import { ItemRow, Section } from '../common';
import { invoicePill, numberOf } from '../records/statuses';

export function JobInvoices({ jobId }: { jobId: string }) {
  const { t } = useTranslation();
  const [go, { money, date }] = [useGo(), useFormats()];
  return (
    <Section
      title={t('invoices.title')}
      empty={t('invoices.none')}
      action={{
        label: t('invoices.create'),
        icon: Plus,
        onPress: () => go.navigate('NewInvoice', { jobId }),
      }}
    >
      {sortBy(useRecords('invoices', { jobId }), ['createdAt']).map(invoice => (
        <ItemRow
          key={invoice.id}
          title={numberOf(invoice)}
          meta={[date(invoice.issueDate ?? invoice.createdAt)]}
          pill={invoicePill(invoice)}
          value={money(invoice.total)}
          onPress={() => go.navigate('Invoice', { id: invoice.id })}
        />
      ))}
    </Section>
  );
}
