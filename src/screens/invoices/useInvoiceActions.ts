import { compact } from 'es-toolkit';
import Banknote from 'lucide-react-native/icons/banknote';
import Check from 'lucide-react-native/icons/check';
import FileCheck from 'lucide-react-native/icons/file-check';
import Download from 'lucide-react-native/icons/download';
import FileMinus from 'lucide-react-native/icons/file-minus';
import Handshake from 'lucide-react-native/icons/handshake';
import Mail from 'lucide-react-native/icons/mail';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { invoiceDocument } from '@jobwren/domain/invoices/document';
import { handOverInvoice, issueInvoice } from '@jobwren/domain/invoices/issue';
import { markInvoicePaid } from '@jobwren/domain/invoices/payments';
import { isIssued, isRefundDue, isUnpaid } from '@jobwren/domain/invoices/status';
import { exact } from '@jobwren/domain/money/decimal';
import type { Row } from '@jobwren/domain/records/collections';
import type { RowAction } from '../../components/common';
import { useSharePdf } from '../../hooks/documents';
import { usePerform } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';

type Invoice = Row<'invoices'>;

function useAllActions({ id, type, total, mailStatus }: Invoice) {
  const { t } = useTranslation('translation', { keyPrefix: 'invoices.actions' });
  const go = useGo();
  const perform = usePerform();
  const sharePdf = useSharePdf();
  const shown = { id, expectedTotal: total };
  const openPaymentForm = () => go.navigate('PaymentForm', { invoiceId: id });
  const firstEmailLabel = t(type === 'credit' ? 'emailCredit' : 'email');
  return {
    share: { icon: Share, label: t('share'), onPress: () => sharePdf(invoiceDocument, id) },
    email: {
      icon: Mail,
      label: mailStatus ? t('emailAgain') : firstEmailLabel,
      onPress: () => go.navigate('SendInvoice', { id }),
    },
    issue: {
      icon: FileCheck,
      label: t('issue'),
      hint: t('issueHint'),
      onPress: () => perform(issueInvoice, shown),
    },
    handOver: {
      icon: Handshake,
      label: t('handOver'),
      hint: t('handOverHint'),
      onPress: () => perform(handOverInvoice, shown),
    },
    markPaid: {
      icon: Check,
      label: t('markPaid'),
      hint: t('markPaidHint'),
      onPress: () => perform(markInvoicePaid, shown),
    },
    payment: {
      icon: Banknote,
      label: t('payment'),
      hint: t('paymentHint'),
      onPress: openPaymentForm,
    },
    refund: { icon: Banknote, label: t('refund'), onPress: openPaymentForm },
    credit: {
      icon: FileMinus,
      label: t('credit'),
      hint: t('creditHint'),
      onPress: () => go.navigate('CreditNote', { invoiceId: id }),
    },
    exportCsv: {
      icon: Download,
      label: t('export'),
      onPress: () => go.navigate('AccountingExport', { kind: 'invoices', id }),
    },
  } satisfies Record<string, RowAction>;
}

/**
 * Returns the invoice's next steps for the footer (the main one last), and the actions of its menu.
 * `share` is never in the menu: iOS cannot open the share sheet while another sheet is closing.
 */
export function useInvoiceActions(invoice: Invoice) {
  const actions = useAllActions(invoice);
  if (invoice.status === 'void') {
    return { nextSteps: [actions.share], menuActions: [], share: actions.share };
  }
  const isDraft = invoice.status === 'draft';
  const needsSending = invoice.needsResend || (!invoice.sentAt && invoice.mailStatus !== 'queued');

  function getNextSteps(): RowAction[] {
    if (isRefundDue(invoice)) {
      return [actions.share, actions.refund];
    }
    return isUnpaid(invoice) && !needsSending
      ? [actions.payment, actions.markPaid]
      : [actions.share, actions.email];
  }

  const nextSteps = getNextSteps();
  const available = compact<RowAction | false>([
    actions.email,
    isDraft && actions.issue,
    needsSending && actions.handOver,
    (isUnpaid(invoice) || (isDraft && exact(invoice.total).gt(0))) && actions.markPaid,
    isUnpaid(invoice) && actions.payment,
    isIssued(invoice) && exact(invoice.total).gt(invoice.amountCredited) && actions.credit,
    isIssued(invoice) && actions.exportCsv,
  ]);
  const menuActions = available.filter(action => !nextSteps.includes(action));
  return { nextSteps, menuActions, share: actions.share };
}
