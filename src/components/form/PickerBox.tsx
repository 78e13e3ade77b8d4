import type { LucideIcon } from 'lucide-react-native';
import { Keyboard, StyleSheet, View } from 'react-native';
import { colors, size, space } from '../../theme';
import { Tappable, Txt } from '../common';
import { boxStyle } from '../common/TextBox';

interface PickerBoxProps {
  label: string;
  text?: string | null;
  placeholder: string;
  icon?: LucideIcon;
  invalid?: boolean;
  onPress(): void;
}

/** Looks like an input, and opens a picker. */
export function PickerBox({
  label,
  text,
  placeholder,
  icon: Icon,
  invalid,
  onPress,
}: PickerBoxProps) {
  function openPicker() {
    // Otherwise iOS refocuses the previous field, and scrolls to it, when the picker closes.
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Tappable
      aria-label={`${label}: ${text || placeholder}`}
      onPress={openPicker}
      style={[boxStyle, styles.box, invalid && styles.invalid]}
    >
      <Txt color={text ? colors.text : colors.quiet} numberOfLines={2}>
        {text || placeholder}
      </Txt>
      {Icon && (
        <View>
          <Icon size={size.icon} color={colors.quiet} />
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  box: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
    paddingVertical: space.xs,
  },
  invalid: { borderColor: colors.danger },
});
