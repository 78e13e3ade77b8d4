import { useState, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useWorkspace } from '../../hooks/contexts';
import { colors, size, space } from '../../theme';
import { Stack } from './Layout';
import { TitleBar, type TitleBarProps } from './TitleBar';
import { MAX_BAR_FONT_SCALE, MaxFontScaleContext } from './Txt';
import { useBottomInset } from './useBottomInset';

interface BodyProps {
  /** Stays in view at the foot, above the keyboard: totals and the main action. */
  footer?: ReactNode;
  /** Refetches the screen's server data after a pull to refresh has synced. */
  onRefresh?(): unknown;
  children: ReactNode;
}

export interface PageProps extends TitleBarProps, BodyProps {
  /** `form` has a readable width, and is the layout for text fields. `fill` does not scroll. */
  layout?: 'wide' | 'form' | 'fill';
}

/** Room below the caret for the field's hint or error. */
const CARET_MARGIN = 56;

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

function Footer({ children }: { children: ReactNode }) {
  const paddingBottom = useBottomInset() + space.md;
  return (
    !!children && (
      <View style={[styles.footer, { paddingBottom }]}>
        <Stack gap="sm" style={[styles.column, styles.narrow]}>
          <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>{children}</MaxFontScaleContext>
        </Stack>
      </View>
    )
  );
}

function useContentPadding(hasFooter: boolean) {
  const bottomInset = useBottomInset();
  return { paddingTop: space.lg, paddingBottom: space.lg + (hasFooter ? 0 : bottomInset) };
}

function WideBody({ footer, onRefresh, children }: BodyProps) {
  const refresh = usePullToRefresh(onRefresh);
  const padding = useContentPadding(!!footer);
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={<RefreshControl {...refresh} />}
      >
        <Stack style={[styles.column, padding]}>{children}</Stack>
      </ScrollView>
      <Footer>{footer}</Footer>
    </>
  );
}

/** Scrolls the focused field clear of both the keyboard and the footer above it. */
function FormBody({ footer, children }: BodyProps) {
  const bottomInset = useBottomInset();
  const padding = useContentPadding(!!footer);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={Math.max(footerHeight - bottomInset, 0) + CARET_MARGIN}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
      >
        <Stack style={[styles.column, styles.narrow, padding]}>{children}</Stack>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottomInset }}
        onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <Footer>{footer}</Footer>
      </KeyboardStickyView>
    </>
  );
}

function FillBody({ footer, children }: BodyProps) {
  return (
    <>
      <Stack gap="none" grow>
        {children}
      </Stack>
      <Footer>{footer}</Footer>
    </>
  );
}

const bodyByLayout = { wide: WideBody, form: FormBody, fill: FillBody };

/** The frame of every screen behind sign-in. */
export function Page({ footer, layout = 'wide', onRefresh, children, ...titleBar }: PageProps) {
  const Body = bodyByLayout[layout];
  return (
    <KeyboardAvoidingView enabled={layout === 'fill'} behavior="padding" style={styles.page}>
      <TitleBar {...titleBar} />
      <SafeAreaView edges={['left', 'right']} style={styles.page}>
        <Body footer={footer} onRefresh={onRefresh}>
          {children}
        </Body>
      </SafeAreaView>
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
  footer: {
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
});
