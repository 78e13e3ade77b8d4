import { mapValues } from 'es-toolkit';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import type { ReactNode } from 'react';
import { size, space } from '../../theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof space;
  grow?: boolean;
}

export const useIsWide = () => useWindowDimensions().width >= size.wideScreen;

/** Whether the system text size leaves too little width for two texts side by side. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < size.narrowScreen;
}

export function Stack({ gap = 'md', grow, style, ...props }: LayoutProps) {
  return <View style={[gapStyles[gap], grow && styles.grow, style]} {...props} />;
}

export function Inline({
  gap = 'sm',
  wrap,
  top,
  style,
  ...props
}: LayoutProps & { wrap?: boolean; top?: boolean }) {
  return (
    <Stack
      gap={gap}
      style={[styles.inline, wrap && styles.wrap, top && styles.top, style]}
      {...props}
    />
  );
}

/** Side by side on a wide screen, and one after the other on a phone. */
export function TwoColumns({ first, second }: { first: ReactNode; second: ReactNode }) {
  return useIsWide() ? (
    <Inline gap="lg" top>
      <Stack grow>{first}</Stack>
      <Stack grow>{second}</Stack>
    </Inline>
  ) : (
    <>
      {first}
      {second}
    </>
  );
}

const gapStyles = StyleSheet.create(mapValues(space, gap => ({ gap })));

const styles = StyleSheet.create({
  grow: { flex: 1 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
});
