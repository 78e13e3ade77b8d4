import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { radius, shadows, space } from '../../theme';
import { ActionButton, type Action } from './ActionButton';
import { useBottomInset } from './useBottomInset';

export function FloatingAddButton(action: Action) {
  const bottomInset = useBottomInset();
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
