import { useIsFocused } from '@react-navigation/native';
import { Activity, useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

/**
 * Pauses a FlashList on a covered screen in a browser, where its rows measure 0 and it would
 * render them all. A phone needs no pause, and on iOS one would discard the scroll offset.
 */
export function PauseWhenCovered({ children }: { children: ReactNode }) {
  const isPaused = !useIsFocused() && Platform.OS === 'web';
  // FlashList throws if its data shrinks before its effects have been mounted again.
  const [wasPaused, setWasPaused] = useState(isPaused);
  useEffect(() => setWasPaused(isPaused), [isPaused]);
  const activeChildren = useRef(children);
  if (!isPaused && !wasPaused) {
    activeChildren.current = children;
  }
  return <Activity mode={isPaused ? 'hidden' : 'visible'}>{activeChildren.current}</Activity>;
}
