import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Inline, Stack } from './Layout';
import { SearchBox, type SearchBoxProps } from './SearchBox';
import { cardStyle } from './Surface';

interface ListControlsProps {
  search?: SearchBoxProps;
  /** Rendered beside the search box. */
  searchAccessory?: ReactNode;
  filters?: ReactNode;
}

/** The card with the search box and filters above a list. */
export function ListControls({ search, searchAccessory, filters }: ListControlsProps) {
  return (
    <Stack
      gap="xs"
      style={[cardStyle, styles.card, !search && styles.chipsFirst, !!filters && styles.chipsLast]}
    >
      {search && (
        <Inline>
          <Stack grow>
            <SearchBox {...search} />
          </Stack>
          {searchAccessory}
        </Inline>
      )}
      {filters}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: space.lg,
    marginTop: space.md,
    paddingHorizontal: space.md,
    paddingTop: space.md,
    paddingBottom: space.md,
  },
  chipsFirst: { paddingTop: space.xs },
  chipsLast: { paddingBottom: space.xs },
});
