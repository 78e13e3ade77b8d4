import { useState, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWorkspace } from '../../hooks/contexts';
import { colors, size, space } from '../../theme';
import { Stack } from './Layout';
import { TitleBar, type TitleBarProps } from './TitleBar';

export interface PageProps extends TitleBarProps {
  /** Stays in view at the foot, above the keyboard: totals and the main action. */
  footer?: ReactNode;
  /** `form` keeps a readable width. `fill` does not scroll, for a long list or a map. */
  layout?: 'wide' | 'form' | 'fill';
  /** Refetches the screen's server data after a pull to refresh has synced. */
  onRefresh?(): unknown;
  children: ReactNode;
}

export function usePullToRefresh(refetch?: () => unknown) {
  const { syncer } = useWorkspace();
  const [refreshing, setRefreshing] = useState(false);
  async function onRefresh() {
    setRefreshing(true);
    await syncer.syncNow();
    await refetch?.();
    setRefreshing(false);
  }
  return { refreshing, onRefresh };
}

/** The frame of every screen behind sign-in. */
export function Page({ footer, layout = 'wide', onRefresh, children, ...titleBar }: PageProps) {
  const { bottom } = useSafeAreaInsets();
  const refresh = usePullToRefresh(onRefresh);
  const column = [styles.column, layout === 'form' && styles.narrow];
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <TitleBar {...titleBar} />
      <SafeAreaView edges={['left', 'right']} style={styles.page}>
        {layout === 'fill' ? (
          children
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            refreshControl={layout === 'wide' ? <RefreshControl {...refresh} /> : undefined}
          >
            <Stack
              style={[column, styles.content, !footer && { paddingBottom: bottom + space.lg }]}
            >
              {children}
            </Stack>
          </ScrollView>
        )}
      </SafeAreaView>
      {!!footer && (
        <View style={[styles.footer, { paddingBottom: bottom + space.md }]}>
          <Stack gap="sm" style={[styles.column, styles.narrow]}>
            {footer}
          </Stack>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  column: {
    width: '100%',
    maxWidth: size.pageWidth,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
  },
  narrow: { maxWidth: size.formWidth },
  content: { paddingVertical: space.lg },
  footer: {
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
});
