import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { Freeze } from 'react-freeze';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGo } from '../../hooks/navigation';
import { useSyncState } from '../../hooks/sync';
import { radius, shadows, size, space } from '../../theme';
import { ActionButton, type Action } from './ActionButton';
import { Blank, Waiting, type BlankProps } from './Blank';
import { Stack, useIsWide } from './Layout';
import { usePullToRefresh } from './Page';
import { SearchBox, type SearchBoxProps } from './SearchBox';
import { cardStyle } from './Surface';

interface LongListProps<Item> {
  items: Item[];
  keyOf(item: Item): string;
  renderRow(item: Item): ReactElement;
  empty: BlankProps;
  search?: SearchBoxProps;
  /** Chips and the like, in the card above the list. */
  filters?: ReactNode;
  /** Follows the last row. */
  footer?: ReactElement;
  add?: Action | false;
}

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
  footer,
  add,
}: LongListProps<Item>) {
  const columns = useIsWide() ? 2 : 1;
  const refresh = usePullToRefresh();
  const insets = useSafeAreaInsets();
  const bottom = useGo().getState().type === 'stack' ? insets.bottom : 0;
  // A hidden FlashList measures its rows as empty and then draws them all, so it rests while out of view.
  const hidden = !useIsFocused();
  return (
    <View style={styles.frame}>
      {(search || filters) && (
        <Stack
          gap="xs"
          style={[
            cardStyle,
            styles.controls,
            !search && styles.chipsFirst,
            !!filters && styles.chipsLast,
          ]}
        >
          {search && <SearchBox {...search} />}
          {filters}
        </Stack>
      )}
      <Freeze freeze={hidden}>
        <FlashList
          key={columns}
          data={items}
          numColumns={columns}
          keyExtractor={keyOf}
          renderItem={({ item }) => <View style={styles.cell}>{renderRow(item)}</View>}
          ListEmptyComponent={<NoRows empty={empty} searching={!!search?.value.trim()} />}
          ListFooterComponent={footer}
          contentContainerStyle={styles.rows}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          {...refresh}
        />
      </Freeze>
      {add && (
        <ActionButton icon={Plus} {...add} style={[styles.add, { bottom: bottom + space.lg }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, width: '100%', maxWidth: size.pageWidth, alignSelf: 'center' },
  controls: {
    marginHorizontal: space.lg,
    marginTop: space.md,
    paddingHorizontal: space.md,
    paddingTop: space.md,
    paddingBottom: space.md,
  },
  chipsFirst: { paddingTop: space.xs },
  chipsLast: { paddingBottom: space.xs },
  rows: { paddingHorizontal: space.md, paddingTop: space.sm, paddingBottom: 120 },
  cell: { padding: space.xs },
  add: {
    position: 'absolute',
    right: space.lg,
    minHeight: 56,
    paddingHorizontal: 20,
    borderRadius: radius.round,
    ...shadows.raised,
  },
});
