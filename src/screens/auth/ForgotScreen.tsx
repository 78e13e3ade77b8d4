import { useTranslation } from 'react-i18next';
import { forgotInput } from '@jobwren/domain/business/signUp';
import { parse } from '@jobwren/domain/core/parse';
import { TextField } from '../../components/form';
import { useBackend } from '../../hooks/contexts';
import { useEntryForm } from '../../hooks/forms';
import type { ScreenProps } from '../../hooks/navigation';
import { AuthPage } from './AuthPage';

export function ForgotScreen({ route, navigation }: ScreenProps<'Forgot'>) {
  const { t } = useTranslation();
  const { auth } = useBackend();
  const form = useEntryForm({
    initial: { email: route.params.email },
    async submit(values) {
      const { email } = parse(forgotInput, values);
      await auth.mailResetCode(email);
      navigation.replace('Code', { email, justSent: true });
    },
  });
  return (
    <AuthPage
      title={t('auth.forgotTitle')}
      hint={t('auth.forgotHint')}
      form={form}
      submitLabel={t('auth.sendCode')}
    >
      <TextField
        {...form.field('email')}
        label={t('common.email')}
        kind="email"
        onEnter={form.submit}
      />
    </AuthPage>
  );
}
