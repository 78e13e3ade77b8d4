import { compact } from 'es-toolkit';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, size, space } from '../../theme';
import { Inline, Stack, useIsNarrow } from './Layout';
import { Pill, type PillProps } from './Pill';
import { cardStyle } from './Surface';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

export interface ItemRowProps {
  title: string;
  /** Shows the whole title, instead of truncating it at three lines. */
  fullTitle?: boolean;
  /** Shown as one dotted line. Empty parts are left out. */
  meta?: (string | false | null | undefined)[];
  /** A full-width line below the row, such as a due date. */
  note?: string | false | null;
  pill?: PillProps | false;
  value?: string | false;
  leading?: ReactNode;
  /** A control of its own, beside the row. */
  trailing?: ReactNode;
  /** Stands as a card of its own, as in a long list. */
  card?: boolean;
  onPress?(): unknown;
  children?: ReactNode;
}

export const dotted = (...parts: NonNullable<ItemRowProps['meta']>) =>
  compact(parts)
    .join(' · ')
    .replace(/,?\s*\n\s*/g, ', ');

export function ItemRow({
  title,
  fullTitle,
  meta = [],
  note,
  pill,
  value,
  leading,
  trailing,
  card,
  onPress,
  children,
}: ItemRowProps) {
  const details = dotted(...meta);
  const isNarrow = useIsNarrow();
  const status = !!(pill || value) && (
    <>
      {pill && <Pill {...pill} />}
      {!!value && (
        <Txt variant="strong" figures>
          {value}
        </Txt>
      )}
    </>
  );
  const content = (
    <>
      <Inline gap="md" top={card && !leading && !!status}>
        {leading}
        <Stack gap={card ? 'xs' : 'none'} grow>
          <Txt variant="strong" numberOfLines={fullTitle ? undefined : 3}>
            {title}
          </Txt>
          {!!details && (
            <Txt variant="meta" numberOfLines={3}>
              {details}
            </Txt>
          )}
          {status && isNarrow && (
            <Inline wrap style={styles.below}>
              {status}
            </Inline>
          )}
        </Stack>
        {status && !isNarrow ? (
          <Stack gap="xs" style={styles.end}>
            {status}
          </Stack>
        ) : (
          onPress && !trailing && <ChevronRight size={size.icon} color={colors.quiet} />
        )}
      </Inline>
      {!!note && (
        <Txt variant="label" numberOfLines={4}>
          {note}
        </Txt>
      )}
      {children}
    </>
  );
  return (
    <Inline style={card && [cardStyle, styles.card]}>
      {onPress ? (
        <Tappable onPress={onPress} style={styles.row}>
          {content}
        </Tappable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {trailing}
    </Inline>
  );
}

const styles = StyleSheet.create({
  // Cards side by side in a two-column list take the same height.
  card: { flexGrow: 1 },
  row: {
    flex: 1,
    alignSelf: 'flex-start',
    minHeight: size.touch,
    paddingVertical: space.md,
    justifyContent: 'center',
    gap: space.sm,
  },
  below: { marginTop: space.xs },
  end: { alignItems: 'flex-end', maxWidth: '55%' },
});
