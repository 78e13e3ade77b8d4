import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline, Stack, Txt, useIsWide } from '../../components/common';
import { colors, size, space } from '../../theme';

interface RowLayoutProps {
  heading?: ReactNode;
  hasChevron?: boolean;
  children: ReactNode;
}

/** The heading is above the cells on a phone, and beside them on a wide screen. */
export function RowLayout({ heading, hasChevron, children }: RowLayoutProps) {
  const chevron = hasChevron && <ChevronRight size={size.icon} color={colors.quiet} />;
  const headingColumn = (
    <Stack gap="none" grow>
      {heading}
    </Stack>
  );
  return useIsWide() ? (
    <Inline style={styles.row}>
      {headingColumn}
      <Inline grow>{children}</Inline>
      <View style={styles.chevronColumn}>{chevron}</View>
    </Inline>
  ) : (
    <Stack gap="xs" style={styles.row}>
      {!!heading && (
        <Inline top>
          {headingColumn}
          {chevron}
        </Inline>
      )}
      <Inline gap="xs">{children}</Inline>
    </Stack>
  );
}

/** On a phone, the first cell aligns with the heading above it. */
export function Cell({
  columnIndex,
  ...props
}: ComponentProps<typeof Txt> & { columnIndex: number }) {
  const isEndAligned = useIsWide() || columnIndex > 0;
  return <Txt grow figures style={isEndAligned && styles.endAligned} {...props} />;
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.md },
  chevronColumn: { width: size.icon },
  endAligned: { textAlign: 'right' },
});
