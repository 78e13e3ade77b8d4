import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A FlashList cell that calls only its current `onLayout`. A layout event can arrive after the
 * data has shrunk, and FlashList throws on the index that a stale handler holds.
 */
export function ListCell({ onLayout, ...props }: ViewProps) {
  const layoutHandler = useRef(onLayout);
  useLayoutEffect(() => {
    layoutHandler.current = onLayout;
    return () => {
      layoutHandler.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={event => layoutHandler.current?.(event)} />;
}
