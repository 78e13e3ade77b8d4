import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { LocalScopeContext, usePausableScope } from '../hooks/local';
import { CurrentAccountProvider } from './CurrentAccountProvider';

/** Pauses a screen's local queries while it is out of view, so that a save or a sync skips them. */
export function ScreenScope({ children }: { children: ReactNode }) {
  const scope = usePausableScope(!useIsFocused());
  return (
    <LocalScopeContext value={scope}>
      <CurrentAccountProvider>{children}</CurrentAccountProvider>
    </LocalScopeContext>
  );
}
