import { getDaysOverdue, isRefundDue } from '@jobwren/domain/invoices/status';
import { exact } from '@jobwren/domain/money/decimal';
import type { Row } from '@jobwren/domain/records/collections';
import { say } from '@jobwren/domain/text/say';
import { i18n } from '../../i18n';
import type { PillProps } from '../common';

const STATUS_TONES = {
  draft: 'neutral',
  issued: 'warning',
  sent: 'info',
  paid: 'good',
  void: 'neutral',
} as const;

/** Returns the invoice's most urgent state on `today` (YYYY-MM-DD). */
export function getInvoicePill(invoice: Row<'invoices'>, today: string): PillProps {
  const { status, mailStatus } = invoice;
  const daysOverdue = getDaysOverdue(invoice, today);
  const hasPayment = exact(invoice.amountPaid).gt(0);
  if (isRefundDue(invoice)) {
    return { label: say('invoices.refundDue'), tone: 'warning' };
  }
  if (status === 'paid' && !hasPayment) {
    return { label: i18n.t('invoices.pills.credited'), tone: 'neutral' };
  }
  if (status === 'issued' && mailStatus === 'failed') {
    return { label: i18n.t('invoices.pills.failed'), tone: 'danger' };
  }
  if (invoice.needsResend) {
    return { label: i18n.t('invoices.pills.resend'), tone: 'warning' };
  }
  if (daysOverdue > 0) {
    return { label: i18n.t('invoices.pills.overdue', { count: daysOverdue }), tone: 'danger' };
  }
  if (status !== 'paid' && hasPayment) {
    return { label: i18n.t('invoices.pills.partPaid'), tone: 'teal' };
  }
  if (status === 'issued' && mailStatus === 'queued') {
    return { label: i18n.t('invoices.pills.sending'), tone: 'info' };
  }
  return { label: say(`invoices.statuses.${status}`), tone: STATUS_TONES[status] };
}
