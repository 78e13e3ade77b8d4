import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useAccent } from '../../hooks/contexts';
import { colors, radius, size, space, tones } from '../../theme';
import { Tappable, useAction } from './Tappable';
import { Txt } from './Txt';

export interface Action {
  label: string;
  icon?: LucideIcon;
  onPress(): unknown;
}

interface ActionButtonProps extends Action {
  look?: 'solid' | 'tinted' | 'plain' | 'danger';
  disabled?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  icon: Icon,
  onPress,
  look = 'solid',
  disabled,
  grow,
  style,
}: ActionButtonProps) {
  const accent = useAccent();
  const { run, slow } = useAction(onPress);
  const { color, backgroundColor } = {
    solid: { color: colors.inverse, backgroundColor: accent.strong },
    tinted: { color: accent.strong, backgroundColor: accent.tint },
    plain: { color: accent.strong, backgroundColor: undefined },
    danger: { color: tones.danger.strong, backgroundColor: tones.danger.tint },
  }[look];
  return (
    <Tappable
      aria-label={label}
      aria-busy={slow}
      onPress={run}
      disabled={disabled}
      style={[styles.button, { backgroundColor }, grow && styles.grow, style]}
    >
      {slow ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        Icon && <Icon size={size.icon} color={color} />
      )}
      <Txt variant="strong" color={color} center>
        {label}
      </Txt>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.touch,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  grow: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
});
