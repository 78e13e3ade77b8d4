import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useTranslation } from 'react-i18next';
import { isOrderable } from '@jobwren/domain/purchasing/orderSplit';
import { useLines } from '../../hooks/documents';
import { useGo } from '../../hooks/navigation';
import { usePurchaseOrders } from '../../hooks/purchaseOrders';
import { Glyph, ItemRow, Section } from '../common';
import { PurchaseOrderRow } from './PurchaseOrderRow';

export function JobPurchaseOrders({ jobId }: { jobId: string }) {
  const { t } = useTranslation();
  const navigation = useGo();
  const orders = usePurchaseOrders({ jobId });
  const unorderedCount = useLines(jobId).filter(isOrderable).length;
  return (
    <Section title={t('purchasing.orders')} empty={t('purchasing.builder.noMaterialsHint')}>
      {unorderedCount > 0 && (
        <ItemRow
          leading={<Glyph icon={ShoppingCart} />}
          title={t('purchasing.orderMaterials')}
          meta={[t('purchasing.unorderedCount', { count: unorderedCount })]}
          onPress={() => navigation.navigate('NewPurchaseOrder', { jobId })}
        />
      )}
      {orders.map(order => (
        <PurchaseOrderRow key={order.id} order={order} />
      ))}
    </Section>
  );
}
