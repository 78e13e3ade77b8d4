import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { LocalScopeContext, usePausableScope } from '../hooks/local';

/** Pauses a tab's local queries while another tab is selected, so that a save skips them. */
export function TabScope({ children }: { children: ReactNode }) {
  const { key } = useRoute();
  const isSelected = useNavigationState(state => state.routes[state.index]?.key === key);
  return <LocalScopeContext value={usePausableScope(!isSelected)}>{children}</LocalScopeContext>;
}
