import Briefcase from 'lucide-react-native/icons/briefcase';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { sumsOf } from '@jobwren/domain/documents/paper';
import { deleteOrder, markOrderSent, retryOrder } from '@jobwren/domain/purchasing/orderDelivery';
import { buildOrderDocument, getOrderPaperLines } from '@jobwren/domain/purchasing/orderDocument';
import type { Row } from '@jobwren/domain/records/collections';
import {
  ActionButton,
  ActionRow,
  DeleteButton,
  Facts,
  Glyph,
  ItemRow,
  Page,
  RoundButton,
  Section,
  Surface,
  useConfirm,
  WithRecord,
} from '../../components/common';
import { Delivery } from '../../components/documents/Delivery';
import { useOrderPill } from '../../components/purchasing/PurchaseOrderRow';
import { numberOf } from '../../components/records/statuses';
import { useBusiness, useFormats } from '../../hooks/business';
import { useSharePdf } from '../../hooks/documents';
import { usePerform, useRecord } from '../../hooks/local';
import { useGo, type ScreenProps } from '../../hooks/navigation';
import { formatQuantityAtCost } from './formatQuantityAtCost';

interface OrderProps {
  order: Row<'purchaseOrders'>;
}

function FailureRemedies({ order }: OrderProps) {
  const { t } = useTranslation();
  const navigation = useGo();
  const perform = usePerform();
  const supplier = useRecord('suppliers', order.supplierId);
  const confirm = useConfirm();

  async function markAsSent() {
    const isConfirmed = await confirm({
      title: t('common.question', { action: markOrderSent.title }),
      text: t('purchasing.markSentWarning'),
      yes: markOrderSent.title,
    });
    if (isConfirmed) {
      await perform(markOrderSent, { id: order.id });
    }
  }

  return (
    <Section>
      <ActionRow
        icon={Pencil}
        label={t('purchasing.fixEmail')}
        hint={supplier?.email}
        onPress={() => navigation.navigate('SupplierForm', { id: order.supplierId })}
      />
      <ActionRow
        icon={Check}
        label={markOrderSent.title}
        hint={t('purchasing.markSentHint')}
        onPress={markAsSent}
      />
    </Section>
  );
}

function PurchaseOrder({ order }: OrderProps) {
  const { t } = useTranslation();
  const navigation = useGo();
  const perform = usePerform();
  const sharePdf = useSharePdf();
  const openPdf = useSharePdf('open');
  const formats = useFormats();
  const business = useBusiness();
  const job = useRecord('jobs', order.jobId);
  const { id, parties, issueDate, requiredDate } = order;

  const sums = sumsOf(order, getOrderPaperLines(order), parties?.from ?? business);
  const footer = (
    <>
      <Facts facts={sums.slice(-1)} />
      <ActionButton
        look="tinted"
        icon={Share}
        label={t('documents.sharePdf')}
        onPress={() => sharePdf(buildOrderDocument, id)}
      />
    </>
  );
  const deliveryFacts = [
    {
      label: t('purchasing.deliverTo'),
      value: order.deliveryAddress || t('purchasing.builder.pickUp'),
    },
    { label: t('purchasing.requiredDate'), value: requiredDate && formats.date(requiredDate) },
    { label: t('common.notes'), value: order.notes },
  ];
  return (
    <Page
      layout="form"
      title={
        order.number
          ? t('purchasing.orderTitle', { number: order.number })
          : t('purchasing.draftOrder')
      }
      subtitle={issueDate ? formats.date(issueDate) : undefined}
      actions={
        <RoundButton
          onBand
          icon={Eye}
          label={t('purchasing.previewPdf')}
          onPress={() => openPdf(buildOrderDocument, id)}
        />
      }
      footer={footer}
    >
      <Delivery document={order} onRetry={() => perform(retryOrder, { id })} />
      {order.status === 'send_failed' && <FailureRemedies order={order} />}
      <Section>
        <ItemRow
          leading={<Glyph icon={Truck} />}
          title={parties?.to.name ?? ''}
          pill={useOrderPill(order)}
          onPress={() => navigation.navigate('Supplier', { id: order.supplierId })}
        />
        {job && (
          <ActionRow
            icon={Briefcase}
            label={job.title}
            hint={numberOf(job)}
            onPress={() => navigation.navigate('Job', { id: job.id })}
          />
        )}
      </Section>
      <Section title={t('purchasing.materials')}>
        {order.lines.map((line, index) => (
          <ItemRow
            key={index}
            title={line.description}
            meta={[line.code, formatQuantityAtCost(line, formats)]}
            value={formats.money(line.amount)}
          />
        ))}
      </Section>
      <Surface>
        <Facts facts={sums} />
      </Surface>
      <Surface title={t('purchasing.delivery')}>
        <Facts facts={deliveryFacts} />
      </Surface>
      {order.status === 'send_failed' && (
        <DeleteButton
          operation={deleteOrder}
          id={id}
          warning={t('purchasing.deleteOrderWarning')}
        />
      )}
    </Page>
  );
}

export function PurchaseOrderScreen({ route }: ScreenProps<'PurchaseOrder'>) {
  return (
    <WithRecord kind="purchaseOrders" id={route.params.id}>
      {order => <PurchaseOrder order={order} />}
    </WithRecord>
  );
}
