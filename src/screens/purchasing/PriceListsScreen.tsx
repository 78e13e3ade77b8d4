import Plus from 'lucide-react-native/icons/plus';
import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, Blank, Initials, ItemRow, Page, SearchBox } from '../../components/common';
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

  const footer = !isSearching && (
    <ActionButton
      icon={Plus}
      label={t('purchasing.addSupplier')}
      onPress={() => navigation.navigate('SupplierForm', {})}
    />
  );
  return (
    <Page
      layout="form"
      title={t('purchasing.priceLists')}
      subtitle={t('purchasing.supplierCount', { count: suppliers.length })}
      footer={footer}
    >
      {suppliers.some(supplier => supplier.editionId) && (
        <SearchBox
          label={t('purchasing.search.label')}
          value={searchText}
          onChange={setSearchText}
        />
      )}
      {suppliers.length === 0 && (
        <Blank
          icon={Truck}
          title={t('purchasing.noSuppliers')}
          hint={t('purchasing.noSuppliersHint')}
        />
      )}
      {isSearching ? (
        <PriceResults searchText={searchText} />
      ) : (
        suppliers.map(supplier => (
          <ItemRow
            key={supplier.id}
            card
            leading={<Initials name={supplier.name} />}
            title={supplier.name}
            meta={[summarizePriceList(supplier)]}
            onPress={() => navigation.navigate('Supplier', { id: supplier.id })}
          />
        ))
      )}
    </Page>
  );
}
