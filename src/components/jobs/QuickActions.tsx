import { compact } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { useAccent } from '../../hooks/contexts';
import { colors, size, space } from '../../theme';
import { Inline, Tappable, Txt, type Action } from '../common';

/** A row of labelled icon buttons that ends a `Surface`. False entries are skipped. */
export function QuickActions({ actions }: { actions: (Required<Action> | false)[] }) {
  const { strong } = useAccent();
  return (
    <Inline gap="none" top style={styles.row}>
      {compact(actions).map(({ label, icon: Icon, onPress }) => (
        <Tappable key={label} aria-label={label} onPress={onPress} style={styles.action}>
          <Icon size={size.icon} color={strong} />
          <Txt variant="caption" color={strong} center>
            {label}
          </Txt>
        </Tappable>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: -space.lg,
    marginBottom: -space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.sunken,
  },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: size.touch,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
  },
});
