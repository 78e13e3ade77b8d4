import { sortBy } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { isIssued } from '@jobwren/domain/invoices/status';
import { cents, sum } from '@jobwren/domain/money/decimal';
import { useJobBilling } from '../../hooks/invoices';
import { useGo } from '../../hooks/navigation';
import { Section, Surface } from '../common';
import { FigureStrip } from '../documents/FigureStrip';
import { InvoiceRow } from './InvoiceRow';
import { JobUnbilled, JobWriteOffs } from './JobUnbilled';

/** The invoices tab of a job. */
export function JobInvoices({ jobId }: { jobId: string }) {
  const { t } = useTranslation();
  const go = useGo();
  const billing = useJobBilling(jobId);
  if (!billing) {
    return null;
  }
  const issued = billing.invoices.filter(isIssued);
  const sumIssued = (name: 'total' | 'amountPaid') => cents(sum(issued.map(row => row[name])));
  return (
    <>
      {issued.length > 0 && (
        <Surface>
          <FigureStrip
            figures={[
              { label: t('invoices.invoicedWithTax'), amount: sumIssued('total') },
              { label: t('invoices.filters.paid'), amount: sumIssued('amountPaid') },
              { label: t('invoices.owed'), amount: billing.job.owing, strong: true },
            ]}
          />
        </Surface>
      )}
      <Section
        title={t('invoices.title')}
        empty={t('invoices.none')}
        action={{
          label: t('invoices.create'),
          icon: Plus,
          onPress: () => go.navigate('NewInvoice', { jobId }),
        }}
      >
        {sortBy(billing.invoices, ['createdAt']).map(invoice => (
          <InvoiceRow key={invoice.id} invoice={invoice} showJob={false} />
        ))}
      </Section>
      <JobUnbilled billing={billing} />
      <JobWriteOffs jobId={jobId} />
    </>
  );
}
