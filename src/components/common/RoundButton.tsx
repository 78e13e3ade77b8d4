import { StyleSheet, View } from 'react-native';
import { useAccent } from '../../hooks/contexts';
import { colors, radius, size } from '../../theme';
import type { Action } from './ActionButton';
import { Tappable } from './Tappable';

/** An icon alone. Its label is for screen readers. */
export function RoundButton({
  label,
  icon: Icon,
  onPress,
  onBand,
}: Required<Action> & { onBand?: boolean }) {
  const accent = useAccent();
  return (
    <Tappable aria-label={label} onPress={onPress} style={styles.target}>
      <View style={[styles.disc, { backgroundColor: onBand ? colors.translucent : accent.tint }]}>
        <Icon size={size.icon} color={onBand ? colors.inverse : accent.strong} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: 40,
    height: 40,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
