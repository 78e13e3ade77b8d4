import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Initials, ItemRow, LongList, Page } from '../../components/common';
import { PriceResults } from '../../components/purchasing/PriceResults';
import type { ScreenProps } from '../../hooks/navigation';
import { usePricePreload, useSuppliers } from '../../hooks/prices';
import { usePriceListSummary } from './usePriceListSummary';

export function PriceListsScreen({ navigation }: ScreenProps<'PriceLists'>) {
  const { t } = useTranslation();
  const suppliers = useSuppliers();
  const summarizePriceList = usePriceListSummary();
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';
  usePricePreload();

  const search = {
    label: t('purchasing.search.label'),
    value: searchText,
    onChange: setSearchText,
  };
  return (
    <Page
      layout="fill"
      title={t('purchasing.priceLists')}
      subtitle={t('purchasing.supplierCount', { count: suppliers.length })}
    >
      <LongList
        singleColumn
        search={suppliers.some(supplier => supplier.editionId) ? search : undefined}
        header={isSearching ? <PriceResults searchText={searchText} /> : undefined}
        items={isSearching ? [] : suppliers}
        keyOf={supplier => supplier.id}
        renderRow={supplier => (
          <ItemRow
            card
            leading={<Initials name={supplier.name} />}
            title={supplier.name}
            meta={[summarizePriceList(supplier)]}
            onPress={() => navigation.navigate('Supplier', { id: supplier.id })}
          />
        )}
        empty={
          !isSearching && {
            icon: Truck,
            title: t('purchasing.noSuppliers'),
            hint: t('purchasing.noSuppliersHint'),
          }
        }
        add={
          !isSearching && {
            label: t('purchasing.addSupplier'),
            onPress: () => navigation.navigate('SupplierForm', {}),
          }
        }
      />
    </Page>
  );
}
