import { groupBy } from 'es-toolkit';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Upload from 'lucide-react-native/icons/upload';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { exact } from '@jobwren/domain/money/decimal';
import { getBalanceOwing } from '@jobwren/domain/sales/clients';
import { Chips, Initials, ItemRow, LongList } from '../../components/common';
import { useFormats } from '../../hooks/business';
import { useClients } from '../../hooks/clients';
import { useLocal } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';
import { useSearchMatches } from '../../hooks/search';

/** The balance of each client that owes money, by client id. */
const useBalancesOwing = () =>
  useLocal(['balancesOwing'], records => {
    const unsettledJobs = records.list('jobs').filter(job => Number(job.owing) !== 0);
    const jobsByClientId = groupBy(unsettledJobs, job => job.clientId);
    const balances = Object.entries(jobsByClientId).map(
      ([clientId, jobs]) => [clientId, getBalanceOwing(jobs)] as const,
    );
    return new Map(balances.filter(([, balance]) => exact(balance).gt(0)));
  });

export function useClientImportAction() {
  const { t } = useTranslation();
  const navigation = useGo();
  return {
    label: t('imports.clients.title'),
    icon: Upload,
    onPress: () => navigation.navigate('ClientImport'),
  };
}

export function ClientList() {
  const { t } = useTranslation();
  const navigation = useGo();
  const { money } = useFormats();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<'all' | 'owing'>('all');
  const clients = useSearchMatches('clients', useClients(), searchText);
  const balances = useBalancesOwing();
  const importAction = useClientImportAction();
  return (
    <LongList
      items={filter === 'owing' ? clients.filter(client => balances.has(client.id)) : clients}
      keyOf={client => client.id}
      search={{ label: t('clients.search'), value: searchText, onChange: setSearchText }}
      filters={
        <Chips
          options={[
            { value: 'all', label: t('common.all') },
            { value: 'owing', label: t('clients.owing') },
          ]}
          value={filter}
          onChange={setFilter}
        />
      }
      empty={
        filter === 'owing'
          ? { icon: CircleCheck, title: t('clients.noneOwing') }
          : {
              icon: Users,
              title: t('clients.empty'),
              hint: t('clients.emptyHint'),
              action: importAction,
            }
      }
      add={{ label: t('clients.add'), onPress: () => navigation.navigate('ClientForm', {}) }}
      renderRow={({ id, name, contactName, phone, address }) => {
        const balance = balances.get(id);
        return (
          <ItemRow
            card
            leading={<Initials name={name} />}
            title={name}
            meta={[contactName, phone || address]}
            pill={!!balance && { label: t('clients.owing'), tone: 'warning' }}
            value={balance && money(balance)}
            onPress={() => navigation.navigate('Client', { id })}
          />
        );
      }}
    />
  );
}
