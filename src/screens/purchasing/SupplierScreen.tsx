import Pencil from 'lucide-react-native/icons/pencil';
import Tags from 'lucide-react-native/icons/tags';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Row } from '@jobwren/domain/records/collections';
import {
  ActionButton,
  Blank,
  Facts,
  Page,
  RoundButton,
  SearchBox,
  Surface,
  WithRecord,
} from '../../components/common';
import { PriceResults } from '../../components/purchasing/PriceResults';
import { ContactActions } from '../../components/sales/ContactActions';
import { useGo, type ScreenProps } from '../../hooks/navigation';
import { usePriceListSummary } from './usePriceListSummary';

function SupplierDetails({ supplier }: { supplier: Row<'suppliers'> }) {
  const { t } = useTranslation();
  const facts = [
    { label: t('common.address'), value: supplier.address },
    { label: t('purchasing.accountNumber'), value: supplier.accountNumber },
  ];
  const hasFacts = facts.some(fact => fact.value);
  return (
    !!(hasFacts || supplier.phone || supplier.email) && (
      <Surface>
        {hasFacts && <Facts facts={facts} />}
        <ContactActions phone={supplier.phone} email={supplier.email} />
      </Surface>
    )
  );
}

function Supplier({ supplier }: { supplier: Row<'suppliers'> }) {
  const { t } = useTranslation();
  const navigation = useGo();
  const summarizePriceList = usePriceListSummary();
  const [searchText, setSearchText] = useState('');
  const { id } = supplier;

  const editButton = (
    <RoundButton
      onBand
      icon={Pencil}
      label={t('purchasing.editSupplier')}
      onPress={() => navigation.navigate('SupplierForm', { id, canDelete: true })}
    />
  );
  const footer = !searchText && (
    <ActionButton
      icon={Upload}
      label={t('imports.prices.title')}
      onPress={() => navigation.navigate('PriceImport', { supplierId: id })}
    />
  );
  return (
    <Page
      layout="form"
      title={supplier.name}
      subtitle={supplier.editionId ? summarizePriceList(supplier) : t('purchasing.supplier')}
      actions={editButton}
      footer={footer}
    >
      {!searchText && <SupplierDetails supplier={supplier} />}
      {supplier.editionId ? (
        <>
          <SearchBox
            label={t('purchasing.search.label')}
            value={searchText}
            onChange={setSearchText}
          />
          <PriceResults searchText={searchText} supplierId={id} />
        </>
      ) : (
        <Blank
          icon={Tags}
          title={t('purchasing.noPriceList')}
          hint={t('purchasing.noPriceListHint')}
        />
      )}
    </Page>
  );
}

export function SupplierScreen({ route }: ScreenProps<'Supplier'>) {
  return (
    <WithRecord kind="suppliers" id={route.params.id}>
      {supplier => <Supplier supplier={supplier} />}
    </WithRecord>
  );
}
