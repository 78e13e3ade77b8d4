import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, size, space } from '../../theme';
import { Inline, Stack } from './Layout';
import { RoundButton } from './RoundButton';
import { Txt } from './Txt';

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A bottom sheet, open for as long as it is drawn. Close it before opening another: iOS shows one at a time. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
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
        <Stack gap="sm" style={[styles.sheet, { paddingBottom: bottom + space.lg }]}>
          <Inline>
            <Txt variant="heading" role="heading" grow>
              {title}
            </Txt>
            <RoundButton label={t('common.close')} icon={X} onPress={onClose} />
          </Inline>
          {children}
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
    maxHeight: '85%',
    paddingTop: space.md,
    paddingHorizontal: space.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
});
