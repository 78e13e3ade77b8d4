import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGo } from '../../hooks/navigation';

/** The bottom safe area inset, or 0 on a tab screen, where the tab bar already covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useGo().getState().type === 'stack' ? bottom : 0;
}
