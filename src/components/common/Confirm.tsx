import { createContext, useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useProvided } from '../../hooks/contexts';
import { colors, radius, space } from '../../theme';
import { ActionButton } from './ActionButton';
import { Inline, Stack } from './Layout';
import { Txt } from './Txt';

interface Question {
  title: string;
  text: string;
  /** The label of the button that says yes. */
  yes: string;
  destructive?: boolean;
}

const ConfirmContext = createContext<((question: Question) => Promise<boolean>) | null>(null);

/** Gives a function that asks the user, and answers whether they agreed. */
export const useConfirm = () => useProvided(ConfirmContext);

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [asked, setAsked] = useState<Question & { resolve(agreed: boolean): void }>();
  const ask = useCallback(
    (question: Question) => new Promise<boolean>(resolve => setAsked({ ...question, resolve })),
    [],
  );
  const answer = (agreed: boolean) => () => {
    setAsked(undefined);
    asked?.resolve(agreed);
  };
  return (
    <ConfirmContext value={ask}>
      {children}
      {asked && (
        <Modal
          transparent
          statusBarTranslucent
          animationType="fade"
          aria-label={asked.title}
          onRequestClose={answer(false)}
        >
          <View style={styles.scrim}>
            <Stack gap="lg" style={styles.dialog}>
              <Txt variant="heading" role="heading">
                {asked.title}
              </Txt>
              <Txt>{asked.text}</Txt>
              <Inline wrap>
                <ActionButton
                  grow
                  look="tinted"
                  label={t('common.cancel')}
                  onPress={answer(false)}
                />
                <ActionButton
                  grow
                  look={asked.destructive ? 'danger' : 'solid'}
                  label={asked.yes}
                  onPress={answer(true)}
                />
              </Inline>
            </Stack>
          </View>
        </Modal>
      )}
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    padding: space.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
});
