import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Inline, ItemRow, RoundButton, useIsWide } from '../../../components/common';
import type { ItemRowProps } from '../../../components/common/ItemRow';
import { colors, space } from '../../../theme';

export interface CardProps {
  id: string;
  onClose(): void;
}

interface CardFrameProps extends Pick<ItemRowProps, 'title' | 'meta' | 'leading'> {
  actions?: ReactNode;
  children?: ReactNode;
  onClose(): void;
}

/** A panel below the map, or beside it on a wide screen. */
export function CardFrame({ actions, children, onClose, ...header }: CardFrameProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  return (
    <View
      role="region"
      aria-label={header.title}
      style={[styles.card, isWide ? styles.beside : styles.below]}
    >
      <ItemRow
        {...header}
        trailing={<RoundButton label={t('common.close')} icon={X} onPress={onClose} />}
      />
      <ScrollView style={styles.body}>{children}</ScrollView>
      {!!actions && (
        <Inline wrap style={styles.actions}>
          {actions}
        </Inline>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  below: { maxHeight: '64%', borderTopWidth: 1 },
  beside: { width: 380, borderLeftWidth: 1 },
  body: { flexGrow: 0 },
  actions: { paddingTop: space.md },
});
