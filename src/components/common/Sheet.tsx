import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, size, space } from '../../theme';
import { Inline, Stack } from './Layout';
import { RoundButton } from './RoundButton';
import { Txt } from './Txt';

interface SheetProps {
  title: string;
  /** Set to false when the content has a list or a map that fills the height itself. */
  scrollable?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** Leaves the title bar uncovered, as a target that closes the sheet. */
const TOP_MARGIN = 72;

/** A bottom sheet, open for as long as it is drawn. Close it before opening another: iOS shows one at a time. */
export function Sheet({ title, scrollable = true, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <Stack
          gap="sm"
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { marginTop: top + TOP_MARGIN, paddingBottom: bottom + space.lg }]}
        >
          <Inline>
            <Txt variant="heading" role="heading" grow numberOfLines={2}>
              {title}
            </Txt>
            <RoundButton label={t('common.close')} icon={X} onPress={onClose} />
          </Inline>
          {scrollable ? (
            <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
              <Stack>{children}</Stack>
            </ScrollView>
          ) : (
            children
          )}
        </Stack>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: colors.scrim,
  },
  sheet: {
    width: '100%',
    maxWidth: size.formWidth,
    flexShrink: 1,
    paddingTop: space.md,
    paddingHorizontal: space.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
});
