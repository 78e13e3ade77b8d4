import SearchX from 'lucide-react-native/icons/search-x';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ArchiveFooter,
  Chips,
  FloatingAddButton,
  Inline,
  ListControls,
  LongList,
  Stack,
} from '../../components/common';
import { LeadRow } from '../../components/sales/LeadRow';
import { useGo } from '../../hooks/navigation';
import { useRemembered } from '../../hooks/remembered';
import { size } from '../../theme';
import { LeadMap } from './LeadMap';
import { LeadPipeline } from './LeadPipeline';
import type { LeadSort } from './leadSorts';
import { SortButton } from './SortButton';
import { leadScopes, useLeadResults, type LeadResults, type LeadScope } from './useLeadResults';
import { ViewSwitch, type LeadView } from './ViewSwitch';

function LeadList({ results, isFiltered }: { results: LeadResults; isFiltered: boolean }) {
  const { t } = useTranslation();
  return (
    <LongList
      items={results.leads}
      keyOf={lead => lead.id}
      renderRow={lead => <LeadRow card lead={lead} />}
      empty={
        isFiltered
          ? { icon: SearchX, title: t('common.noMatches'), hint: t('common.noMatchesHint') }
          : { icon: TrendingUp, title: t('sales.noLeads'), hint: t('sales.noLeadsHint') }
      }
      footer={<ArchiveFooter archive={results.archive} />}
    />
  );
}

export function LeadViews() {
  const { t } = useTranslation();
  const navigation = useGo();
  const [searchText, setSearchText] = useState('');
  const [view, setView] = useRemembered<LeadView>('leads/view', 'list');
  const [sort, setSort] = useRemembered<LeadSort>('leads/sort', 'created');
  const [scope, setScope] = useRemembered<LeadScope>('leads/scope', 'all');
  const results = useLeadResults(searchText, scope, sort);
  const addAction = {
    label: t('sales.addLead'),
    onPress: () => navigation.navigate('LeadForm', {}),
  };
  return (
    <View style={styles.content}>
      <ListControls
        search={{ label: t('sales.searchLeads'), value: searchText, onChange: setSearchText }}
        searchAccessory={<ViewSwitch value={view} onChange={setView} />}
        filters={
          <Inline>
            <Stack grow>
              <Chips
                options={leadScopes.map(value => ({ value, label: t(`sales.scopes.${value}`) }))}
                value={scope}
                onChange={setScope}
              />
            </Stack>
            {view !== 'map' && <SortButton value={sort} onChange={setSort} />}
          </Inline>
        }
      />
      {/* The key resets the scroll position when the order or the scope changes. */}
      <Fragment key={`${sort}/${scope}`}>
        {view === 'list' && (
          <LeadList results={results} isFiltered={scope !== 'all' || !!searchText.trim()} />
        )}
        {view === 'pipeline' && <LeadPipeline results={results} />}
        {view === 'map' && <LeadMap leads={results.leads} addAction={addAction} />}
      </Fragment>
      {view !== 'map' && <FloatingAddButton {...addAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, width: '100%', maxWidth: size.pageWidth, alignSelf: 'center' },
});
