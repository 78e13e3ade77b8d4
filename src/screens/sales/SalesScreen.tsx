import { orderBy } from 'es-toolkit';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemRow, LongList, Page } from '../../components/common';
import { leadPill } from '../../components/records/statuses';
import { useFormats } from '../../hooks/business';
import { useLocal } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';
import { matchesWords } from '../../utils/search';

export function SalesScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const { money, date } = useFormats();
  const [query, setQuery] = useState('');
  const matches = matchesWords(query);
  const leads = useLocal(['leads'], records =>
    orderBy(records.list('leads'), ['createdAt'], ['desc']),
  );
  return (
    <Page title={t('common.tabs.Sales')} layout="fill">
      <LongList
        items={leads.filter(lead => matches(lead.title, lead.contactName, lead.phone))}
        keyOf={lead => lead.id}
        search={{ label: t('sales.searchLeads'), value: query, onChange: setQuery }}
        empty={{ icon: TrendingUp, title: t('sales.noLeads'), hint: t('sales.noLeadsHint') }}
        add={{ label: t('sales.addLead'), onPress: () => go.navigate('LeadForm', {}) }}
        renderRow={lead => (
          <ItemRow
            card
            title={lead.title}
            meta={[lead.contactName, date(lead.createdAt)]}
            pill={leadPill(lead)}
            value={money(lead.value)}
            onPress={() => go.navigate('Lead', { id: lead.id })}
          />
        )}
      />
    </Page>
  );
}
