import { useTranslation } from 'react-i18next';
import { exact } from '@jobwren/domain/money/decimal';
import type { Row } from '@jobwren/domain/records/collections';
import { Banner } from '../../components/common';
import { Delivery } from '../../components/documents/Delivery';
import { useBusiness, useMe } from '../../hooks/business';
import { useGo } from '../../hooks/navigation';
import { useSyncState } from '../../hooks/sync';

type InvoiceProps = { invoice: Row<'invoices'> };

/** Warns while the invoice is a draft, because issuing it freezes the business's details. */
function SellerDetailsBanner({ invoice }: InvoiceProps) {
  const { t } = useTranslation();
  const go = useGo();
  const { address, taxNumber } = useBusiness();
  const isAdmin = useMe().role === 'admin';
  if (exact(invoice.tax).isZero() || (address && taxNumber)) {
    return null;
  }
  return isAdmin ? (
    <Banner
      tone="warning"
      text={t('invoices.missingSellerDetails')}
      action={{ label: t('invoices.addSellerDetails'), onPress: () => go.navigate('Business') }}
    />
  ) : (
    <Banner
      tone="warning"
      text={`${t('invoices.missingSellerDetails')} ${t('invoices.askAdmin')}`}
    />
  );
}

export function InvoiceBanner({ invoice }: InvoiceProps) {
  const { t } = useTranslation();
  const go = useGo();
  const { online } = useSyncState();
  const { id, status, mailStatus } = invoice;
  if (status === 'draft') {
    return <SellerDetailsBanner invoice={invoice} />;
  }
  if (status === 'void') {
    return <Banner tone="neutral" text={t('invoices.voided')} />;
  }
  if (invoice.needsResend && mailStatus !== 'failed') {
    return <Banner tone="warning" text={t('invoices.needsResend')} />;
  }
  if (mailStatus) {
    return <Delivery document={invoice} onRetry={() => go.navigate('SendInvoice', { id })} />;
  }
  return invoice.number || online ? null : <Banner text={t('invoices.numberPending')} />;
}
