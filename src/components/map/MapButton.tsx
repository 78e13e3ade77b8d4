import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAccent } from '../../hooks/contexts';
import { colors, radius, shadows, size } from '../../theme';
import { Tappable, type Action } from '../common';
import { useAction } from '../common/Tappable';

/** A round icon button that floats over a map. */
export function MapButton({ label, icon: Icon, onPress }: Required<Action>) {
  const { strong } = useAccent();
  const { run, slow } = useAction(onPress);
  return (
    <Tappable aria-label={label} aria-busy={slow} onPress={run} style={styles.button}>
      {slow ? (
        <ActivityIndicator aria-hidden color={strong} />
      ) : (
        <Icon size={size.icon} color={strong} />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
});
