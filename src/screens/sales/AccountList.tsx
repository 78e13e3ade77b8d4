import Building from 'lucide-react-native/icons/building';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Row } from '@jobwren/domain/records/collections';
import { buildPipeline } from '@jobwren/domain/sales/pipeline';
import { Glyph, ItemRow, LongList } from '../../components/common';
import { useFormats } from '../../hooks/business';
import { useAccounts } from '../../hooks/clients';
import { useRecords } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';
import { useSearchMatches } from '../../hooks/search';

function AccountRow({ account }: { account: Row<'accounts'> }) {
  const { t } = useTranslation();
  const navigation = useGo();
  const { money } = useFormats();
  const { openCount, openValue } = buildPipeline(useRecords('leads', { accountId: account.id }));
  return (
    <ItemRow
      card
      leading={<Glyph icon={Building} />}
      title={account.name}
      meta={[t('sales.account.openLeads', { count: openCount })]}
      pill={!!account.clientId && { label: t('clients.label'), tone: 'good' }}
      value={openCount > 0 && money(openValue)}
      onPress={() => navigation.navigate('Account', { id: account.id })}
    />
  );
}

export function AccountList() {
  const { t } = useTranslation();
  const navigation = useGo();
  const [searchText, setSearchText] = useState('');
  const accounts = useSearchMatches('accounts', useAccounts(), searchText);
  return (
    <LongList
      items={accounts}
      keyOf={account => account.id}
      renderRow={account => <AccountRow account={account} />}
      search={{ label: t('sales.account.search'), value: searchText, onChange: setSearchText }}
      empty={{
        icon: Building,
        title: t('sales.account.empty'),
        hint: t('sales.account.emptyHint'),
      }}
      add={{
        label: t('sales.account.add'),
        onPress: () => navigation.navigate('AccountForm', {}),
      }}
    />
  );
}
