import { createContext, useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useProvided } from '../../hooks/contexts';
import { colors, radius, space } from '../../theme';
import { ActionButton } from './ActionButton';
import { Inline, Stack } from './Layout';
import { Txt } from './Txt';
import { useAnnouncement } from './useAnnouncement';

interface Question {
  title: string;
  text: string;
  /** The label of the confirming button. */
  yes: string;
  destructive?: boolean;
}

interface DialogProps extends Question {
  onAnswer(isConfirmed: boolean): void;
}

const ConfirmContext = createContext<((question: Question) => Promise<boolean>) | null>(null);

/** Returns a function that resolves to the user's answer. Close any `Sheet` before calling it. */
export const useConfirm = () => useProvided(ConfirmContext);

/** `useConfirm` for a deletion. `action` is the button's label, such as "Delete note". */
export function useConfirmDeletion() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return (action: string, warning?: string) =>
    confirm({
      title: t('common.question', { action }),
      text: warning ?? t('common.cannotUndo'),
      yes: t('common.delete'),
      destructive: true,
    });
}

/** An overlay instead of a `Modal`: iOS refuses to present one while a `Sheet` is being dismissed. */
function Dialog({ title, text, yes, destructive, onAnswer }: DialogProps) {
  const { t } = useTranslation();
  const cancel = () => onAnswer(false);
  useAnnouncement(title);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onAnswer(false);
      return true;
    });
    return () => subscription.remove();
  }, [onAnswer]);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={cancel}
      style={StyleSheet.absoluteFill}
    >
      <SafeAreaView style={styles.scrim}>
        <Stack gap="lg" style={styles.dialog}>
          <ScrollView alwaysBounceVertical={false}>
            <Stack>
              <Txt variant="heading" role="heading">
                {title}
              </Txt>
              <Txt>{text}</Txt>
            </Stack>
          </ScrollView>
          <Inline wrap>
            <ActionButton grow look="tinted" label={t('common.cancel')} onPress={cancel} />
            <ActionButton
              grow
              look={destructive ? 'danger' : 'solid'}
              label={yes}
              onPress={() => onAnswer(true)}
            />
          </Inline>
        </Stack>
      </SafeAreaView>
    </View>
  );
}

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [dialog, setDialog] = useState<DialogProps>();
  const confirm = useCallback((question: Question) => {
    Keyboard.dismiss();
    return new Promise<boolean>(resolve =>
      setDialog({
        ...question,
        onAnswer(isConfirmed) {
          setDialog(undefined);
          resolve(isConfirmed);
        },
      }),
    );
  }, []);
  return (
    <ConfirmContext value={confirm}>
      <View
        collapsable={false}
        importantForAccessibility={dialog ? 'no-hide-descendants' : 'auto'}
        style={styles.content}
      >
        {children}
      </View>
      {dialog && <Dialog {...dialog} />}
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    padding: space.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
});
