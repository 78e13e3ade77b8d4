import Ban from 'lucide-react-native/icons/ban';
import Eye from 'lucide-react-native/icons/eye';
import { useTranslation } from 'react-i18next';
import { getBalanceRows, invoiceDocument } from '@jobwren/domain/invoices/document';
import { removeInvoice, voidInvoice } from '@jobwren/domain/invoices/invoices';
import {
  canChangeMoney,
  getInvoiceName,
  hasPaymentOrCredit,
  isIssued,
} from '@jobwren/domain/invoices/status';
import type { Row } from '@jobwren/domain/records/collections';
import {
  ActionButton,
  ActionButtons,
  ActionMenu,
  DeleteButton,
  Facts,
  Page,
  RoundButton,
  useConfirm,
  WithRecord,
} from '../../components/common';
import { LinesSection } from '../../components/documents/LinesSection';
import { getInvoicePill } from '../../components/invoices/invoicePill';
import { useFormats } from '../../hooks/business';
import { useSharePdf } from '../../hooks/documents';
import { usePerform } from '../../hooks/local';
import type { ScreenProps } from '../../hooks/navigation';
import { useToday } from '../../hooks/time';
import { CopiesSection, PaymentsSection } from './InvoiceActivity';
import { InvoiceBanner } from './InvoiceBanner';
import { InvoiceDetails, InvoiceSummary } from './InvoiceSummary';
import { InvoiceTotals } from './InvoiceTotals';
import { useInvoiceActions } from './useInvoiceActions';

type InvoiceProps = { invoice: Row<'invoices'> };

function VoidButton({ invoice: { id, type } }: InvoiceProps) {
  const { t } = useTranslation();
  const perform = usePerform();
  const confirm = useConfirm();
  const label = t(type === 'credit' ? 'invoices.actions.voidCredit' : 'invoices.actions.void');

  async function confirmVoid() {
    const isConfirmed = await confirm({
      title: t('common.question', { action: label }),
      text: t(type === 'credit' ? 'invoices.voidCreditText' : 'invoices.voidText'),
      yes: label,
      destructive: true,
    });
    if (isConfirmed) {
      await perform(voidInvoice, { id });
    }
  }

  return <ActionButton look="danger" icon={Ban} label={label} onPress={confirmVoid} />;
}

function Invoice({ invoice }: InvoiceProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const openPdf = useSharePdf('open');
  const { nextSteps, menuActions, share } = useInvoiceActions(invoice);
  const { id, status } = invoice;
  const footer = (
    <>
      <Facts facts={getBalanceRows(invoice, formats).slice(-1)} />
      <ActionButtons actions={nextSteps} />
    </>
  );
  return (
    <Page
      layout="form"
      title={status === 'draft' ? t('invoices.draftTitle') : getInvoiceName(invoice)}
      subtitle={status === 'draft' ? undefined : getInvoicePill(invoice, today).label}
      actions={
        <>
          <RoundButton
            onBand
            icon={Eye}
            label={t('invoices.preview')}
            onPress={() => openPdf(invoiceDocument, id)}
          />
          {menuActions.length > 0 && (
            <ActionMenu title={t('invoices.menu')} actions={menuActions} />
          )}
        </>
      }
      footer={footer}
    >
      <InvoiceBanner invoice={invoice} />
      <InvoiceSummary invoice={invoice} />
      <LinesSection
        parent={{ parentType: 'invoice', parentId: id }}
        editable={canChangeMoney(invoice)}
      />
      <InvoiceTotals invoice={invoice} />
      <PaymentsSection invoiceId={id} />
      {invoice.type !== 'credit' && <InvoiceDetails invoice={invoice} />}
      {!nextSteps.includes(share) && <ActionButton look="tinted" {...share} />}
      <CopiesSection invoice={invoice} />
      {status === 'draft' && (
        <DeleteButton operation={removeInvoice} id={id} warning={t('invoices.deleteText')} />
      )}
      {isIssued(invoice) && !hasPaymentOrCredit(invoice) && <VoidButton invoice={invoice} />}
    </Page>
  );
}

export function InvoiceScreen({ route }: ScreenProps<'Invoice'>) {
  return (
    <WithRecord kind="invoices" id={route.params.id}>
      {invoice => <Invoice invoice={invoice} />}
    </WithRecord>
  );
}
