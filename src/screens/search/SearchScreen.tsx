import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { searchKinds, type SearchKind } from '@jobwren/domain/search/terms';
import {
  ActionButton,
  ArchiveFooter,
  Chips,
  Inline,
  ListControls,
  LongList,
  Page,
  Txt,
} from '../../components/common';
import { useIsOffice } from '../../hooks/business';
import { size, space } from '../../theme';
import { SearchResultRow } from './SearchResultRow';
import { mergeArchives, useSearchResults, type ResultGroup } from './useSearchResults';

/** The rows shown of each kind while all kinds are listed. */
const PREVIEW_ROW_COUNT = 3;

function GroupHeading({ group, onShowAll }: { group: ResultGroup; onShowAll(): void }) {
  const { t } = useTranslation();
  return (
    <Inline style={styles.heading}>
      <Txt variant="section" role="heading" grow>
        {t(`search.kinds.${group.kind}`)}
      </Txt>
      {group.results.length > PREVIEW_ROW_COUNT && (
        <ActionButton look="plain" label={t(`search.showAll.${group.kind}`)} onPress={onShowAll} />
      )}
    </Inline>
  );
}

const listPreviews = (groups: ResultGroup[]) =>
  groups
    .filter(group => group.results.length > 0)
    .flatMap(group => [group, ...group.results.slice(0, PREVIEW_ROW_COUNT)]);

export function SearchScreen() {
  const { t } = useTranslation();
  const isOffice = useIsOffice();
  const [searchText, setSearchText] = useState('');
  const [selectedFilter, setFilter] = useState<SearchKind | 'all'>('all');
  // A field worker has no client or sales screens, and finds a client through their job.
  const filter = isOffice ? selectedFilter : 'jobs';
  const query = searchText.trim();
  const groups = useSearchResults(query, filter === 'all' ? [...searchKinds] : [filter]);
  const archive = mergeArchives(groups);
  const filterOptions = [
    { value: 'all' as const, label: t('common.all') },
    ...searchKinds.map(value => ({ value, label: t(`search.kinds.${value}`) })),
  ];

  function getEmptyState() {
    if (!query) {
      const title = t(isOffice ? 'search.intro' : 'search.introField');
      return { icon: Search, title, hint: t('search.introHint') };
    }
    return archive.status === 'loading'
      ? { icon: Search, title: t('search.loadingOlder') }
      : { icon: SearchX, title: t('common.noMatches'), hint: t('search.noMatchesHint') };
  }

  return (
    <Page title={t('common.search')} layout="fill">
      <View style={styles.controls}>
        <ListControls
          search={{
            label: t('search.label'),
            value: searchText,
            onChange: setSearchText,
            autoFocus: true,
          }}
          filters={
            isOffice && <Chips options={filterOptions} value={filter} onChange={setFilter} />
          }
        />
      </View>
      <LongList
        key={filter}
        singleColumn
        items={filter === 'all' ? listPreviews(groups) : groups.flatMap(group => group.results)}
        keyOf={item => ('row' in item ? item.row.id : item.kind)}
        renderRow={item =>
          'row' in item ? (
            <SearchResultRow result={item} />
          ) : (
            <GroupHeading group={item} onShowAll={() => setFilter(item.kind)} />
          )
        }
        empty={getEmptyState()}
        footer={
          filter === 'all' && archive.status === 'partial' ? undefined : (
            <ArchiveFooter archive={archive} />
          )
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  controls: { width: '100%', maxWidth: size.formWidth, alignSelf: 'center' },
  heading: { minHeight: space.xl, paddingLeft: space.xs, paddingTop: space.xs },
});
