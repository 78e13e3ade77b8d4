import { useTranslation } from 'react-i18next';
import type { Row } from '@jobwren/domain/records/collections';
import { useFormats } from '../../hooks/business';
import { useRecord } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';
import { useSyncState } from '../../hooks/sync';
import { ItemRow, type PillProps } from '../common';
import { numberOf } from '../records/statuses';

const STATUS_TONES = {
  draft: 'info',
  waiting: 'warning',
  sent: 'good',
  send_failed: 'danger',
} as const;

export function useOrderPill(order: Row<'purchaseOrders'>): PillProps {
  const { t } = useTranslation();
  const { online } = useSyncState();
  const status = order.status === 'draft' && !online ? 'waiting' : order.status;
  return { label: t(`purchasing.statuses.${status}`), tone: STATUS_TONES[status] };
}

interface PurchaseOrderRowProps {
  order: Row<'purchaseOrders'>;
  card?: boolean;
}

export function PurchaseOrderRow({ order, card }: PurchaseOrderRowProps) {
  const navigation = useGo();
  const { money, date } = useFormats();
  const job = useRecord('jobs', order.jobId);
  const dateText = date(order.issueDate ?? order.createdAt);
  return (
    <ItemRow
      card={card}
      title={order.parties?.to.name ?? ''}
      meta={[numberOf(order), card ? job?.title : dateText]}
      note={card && dateText}
      pill={useOrderPill(order)}
      value={money(order.total)}
      onPress={() => navigation.navigate('PurchaseOrder', { id: order.id })}
    />
  );
}
