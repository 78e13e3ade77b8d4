import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ArchiveFooter, Chips, LongList, Page } from '../../components/common';
import { JobChoiceSheet } from '../../components/jobs/JobChoiceSheet';
import { PurchaseOrderRow } from '../../components/purchasing/PurchaseOrderRow';
import { useArchivedRecords } from '../../hooks/archivedRecords';
import type { ScreenProps } from '../../hooks/navigation';
import { usePurchaseOrders } from '../../hooks/purchaseOrders';
import { useSearchMatches } from '../../hooks/search';

const FILTERS = ['all', 'send_failed', 'sent'] as const;

export function PurchaseOrdersScreen({ navigation }: ScreenProps<'PurchaseOrders'>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const [isChoosingJob, setIsChoosingJob] = useState(false);
  const where = filter === 'all' ? {} : { status: filter };
  const archive = useArchivedRecords('purchaseOrders', { where, searchText });
  const orders = useSearchMatches('purchaseOrders', usePurchaseOrders(where), searchText);
  const filterOptions = FILTERS.map(value => ({
    value,
    label: t(value === 'all' ? 'common.all' : `purchasing.statuses.${value}`),
  }));

  return (
    <Page title={t('purchasing.orders')} layout="fill">
      <LongList
        items={[...orders, ...archive.rows]}
        keyOf={order => order.id}
        renderRow={order => <PurchaseOrderRow card order={order} />}
        search={{ label: t('purchasing.searchOrders'), value: searchText, onChange: setSearchText }}
        filters={<Chips options={filterOptions} value={filter} onChange={setFilter} />}
        empty={{
          icon: ShoppingCart,
          title: t('purchasing.noOrders'),
          hint: t('purchasing.noOrdersHint'),
        }}
        footer={<ArchiveFooter archive={archive} />}
        add={{ label: t('purchasing.orderMaterials'), onPress: () => setIsChoosingJob(true) }}
      />
      {isChoosingJob && (
        <JobChoiceSheet
          preferredStatuses={['scheduled', 'active']}
          onSelect={jobId => navigation.navigate('NewPurchaseOrder', { jobId })}
          onClose={() => setIsChoosingJob(false)}
        />
      )}
    </Page>
  );
}
