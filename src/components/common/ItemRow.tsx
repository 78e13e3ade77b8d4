import { compact } from 'es-toolkit';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, size, space } from '../../theme';
import { Inline, Stack } from './Layout';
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

export const dotted = (...parts: NonNullable<ItemRowProps['meta']>) => compact(parts).join(' · ');

export function ItemRow({
  title,
  fullTitle,
  meta = [],
  pill,
  value,
  leading,
  trailing,
  card,
  onPress,
  children,
}: ItemRowProps) {
  const details = dotted(...meta);
  const content = (
    <>
      <Inline gap="md" top={card && !leading && !!(pill || value)}>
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
        </Stack>
        {pill || value ? (
          <Stack gap="xs" style={styles.end}>
            {pill && <Pill {...pill} />}
            {!!value && (
              <Txt variant="strong" figures>
                {value}
              </Txt>
            )}
          </Stack>
        ) : (
          onPress && !trailing && <ChevronRight size={size.icon} color={colors.quiet} />
        )}
      </Inline>
      {children}
    </>
  );
  return (
    <Inline style={card && cardStyle}>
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
  row: {
    flex: 1,
    minHeight: size.touch,
    paddingVertical: space.md,
    justifyContent: 'center',
    gap: space.sm,
  },
  end: { alignItems: 'flex-end', maxWidth: '55%' },
});
