import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';
import { WrenMark } from '../../components/brand/WrenMark';
import { ActionButton, Banner, Stack, Tappable, Txt, type Action } from '../../components/common';
import type { EntryForm } from '../../hooks/forms';
import { useGo } from '../../hooks/navigation';
import { colors, radius, shadows, size, space } from '../../theme';

interface AuthPageProps {
  title: string;
  hint: string;
  form: Pick<EntryForm, 'submit' | 'failure'>;
  submitLabel: string;
  /** More ways on, under the main button. */
  others?: ReactNode;
  /** The link under the card. By default it leads back to sign-in. */
  link?: Action;
  children: ReactNode;
}

export function AuthPage({
  title,
  hint,
  form,
  submitLabel,
  others,
  link,
  children,
}: AuthPageProps) {
  const { t } = useTranslation();
  const go = useGo();
  const { label, onPress } = link ?? {
    label: t('auth.backToSignIn'),
    onPress: () => go.popToTop(),
  };
  return (
    <SafeAreaView style={styles.page}>
      <KeyboardAwareScrollView
        bottomOffset={space.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Stack gap="xs" style={styles.brand}>
          <WrenMark size={64} />
          <Txt variant="title" color={colors.inverse}>
            {t('auth.appName')}
          </Txt>
          <Txt variant="meta" color={colors.inverseQuiet}>
            {t('auth.tagline')}
          </Txt>
        </Stack>
        <Stack style={styles.card}>
          <Stack gap="xs">
            <Txt variant="heading" role="heading">
              {title}
            </Txt>
            <Txt color={colors.quiet}>{hint}</Txt>
          </Stack>
          {children}
          {!!form.failure && <Banner tone="danger" text={form.failure} />}
          <ActionButton label={submitLabel} onPress={form.submit} />
          {others}
        </Stack>
        <Tappable onPress={onPress} style={styles.link}>
          <Txt variant="label" color={colors.inverseQuiet} center>
            {label}
          </Txt>
        </Tappable>
      </KeyboardAwareScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.brand },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  brand: { alignItems: 'center', marginTop: space.sm, marginBottom: space.xl },
  card: {
    width: '100%',
    maxWidth: 460,
    padding: space.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    ...shadows.raised,
  },
  link: {
    minHeight: size.touch,
    justifyContent: 'center',
    marginTop: space.sm,
    paddingHorizontal: space.lg,
  },
});
