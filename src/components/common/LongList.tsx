import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSyncState } from '../../hooks/sync';
import { size, space } from '../../theme';
import type { Action } from './ActionButton';
import { Blank, Waiting, type BlankProps } from './Blank';
import { FloatingAddButton } from './FloatingAddButton';
import { useIsWide } from './Layout';
import { ListCell } from './ListCell';
import { ListControls } from './ListControls';
import { usePullToRefresh } from './Page';
import { PauseWhenCovered } from './PauseWhenCovered';
import type { SearchBoxProps } from './SearchBox';

interface LongListProps<Item> {
  items: Item[];
  keyOf(item: Item): string;
  renderRow(item: Item): ReactElement;
  empty: BlankProps | false;
  search?: SearchBoxProps;
  /** Chips and the like, in the card above the list. */
  filters?: ReactNode;
  /** Precedes the first row, and scrolls with the rows. */
  header?: ReactElement;
  /** Follows the last row. */
  footer?: ReactElement;
  add?: Action | false;
  /** Keeps one column on a wide screen, for a list that is itself a column. */
  singleColumn?: boolean;
}

/** FlashList lays out every item that it is given, so it gets more only as the user scrolls. */
const INITIAL_ITEM_LIMIT = 100;
/** Fills a screen in one layout pass. The default draws two rows in each. */
const FIRST_PASS = { initialDrawBatchSize: 8 };

function NoRows({ empty, searching }: { empty: BlankProps; searching: boolean }) {
  const { t } = useTranslation();
  const { loaded, online } = useSyncState();
  if (!loaded && online) {
    return <Waiting />;
  }
  return searching ? (
    <Blank icon={SearchX} title={t('common.noMatches')} hint={t('common.noMatchesHint')} />
  ) : (
    <Blank {...empty} />
  );
}

/** A list of any length, for a Page with `layout="fill"`. */
export function LongList<Item>({
  items,
  keyOf,
  renderRow,
  empty,
  search,
  filters,
  header,
  footer,
  add,
  singleColumn,
}: LongListProps<Item>) {
  const columns = useIsWide() && !singleColumn ? 2 : 1;
  const refresh = usePullToRefresh();
  const [itemLimit, setItemLimit] = useState(INITIAL_ITEM_LIMIT);
  const loadedItems = useMemo(() => items.slice(0, itemLimit), [items, itemLimit]);
  const hasMoreItems = items.length > itemLimit;
  return (
    <View style={[styles.frame, singleColumn && styles.narrow]}>
      {(search || filters) && <ListControls search={search} filters={filters} />}
      <PauseWhenCovered>
        <FlashList
          key={columns}
          data={loadedItems}
          onEndReached={() => hasMoreItems && setItemLimit(itemLimit * 4)}
          onEndReachedThreshold={3}
          overrideProps={FIRST_PASS}
          numColumns={columns}
          keyExtractor={keyOf}
          CellRendererComponent={ListCell}
          renderItem={({ item }) => <View style={styles.cell}>{renderRow(item)}</View>}
          ListHeaderComponent={header && <View style={styles.cell}>{header}</View>}
          ListEmptyComponent={
            empty ? <NoRows empty={empty} searching={!!search?.value.trim()} /> : null
          }
          ListFooterComponent={
            footer && !hasMoreItems ? <View style={styles.cell}>{footer}</View> : null
          }
          contentContainerStyle={styles.rows}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          {...refresh}
        />
      </PauseWhenCovered>
      {add && <FloatingAddButton {...add} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, width: '100%', maxWidth: size.pageWidth, alignSelf: 'center' },
  narrow: { maxWidth: size.formWidth },
  rows: { paddingHorizontal: space.md, paddingTop: space.sm, paddingBottom: 120 },
  cell: { flexGrow: 1, padding: space.xs },
});
