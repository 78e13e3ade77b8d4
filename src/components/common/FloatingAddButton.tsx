import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGo } from '../../hooks/navigation';
import { radius, shadows, space } from '../../theme';
import { ActionButton, type Action } from './ActionButton';

export function FloatingAddButton(action: Action) {
  const insets = useSafeAreaInsets();
  // On a tab screen, the tab bar already covers the bottom inset.
  const bottomInset = useGo().getState().type === 'stack' ? insets.bottom : 0;
  return (
    <ActionButton
      icon={Plus}
      {...action}
      style={[styles.button, { bottom: bottomInset + space.lg }]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: space.lg,
    minHeight: 56,
    paddingHorizontal: 20,
    borderRadius: radius.round,
    ...shadows.raised,
  },
});
