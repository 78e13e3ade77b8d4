import { useTranslation } from 'react-i18next';
import { redeemInput } from '@jobwren/domain/business/signUp';
import { parse } from '@jobwren/domain/core/parse';
import { TextField } from '../../components/form';
import { useEntryForm } from '../../hooks/forms';
import type { ScreenProps } from '../../hooks/navigation';
import { AuthPage } from './AuthPage';
import { useEnter } from './useEnter';

export function CodeScreen({ route: { params } }: ScreenProps<'Code'>) {
  const { t } = useTranslation();
  const enter = useEnter();
  const form = useEntryForm({
    initial: { email: params.email, code: '', password: '' },
    submit: values => enter(auth => auth.redeemCode(parse(redeemInput, values))),
  });
  return (
    <AuthPage
      title={t('auth.codeTitle')}
      hint={t(params.justSent ? 'auth.codeSentHint' : 'auth.codeHint')}
      form={form}
      submitLabel={t('auth.setPassword')}
    >
      <TextField {...form.field('email')} label={t('common.email')} kind="email" />
      <TextField {...form.field('code')} label={t('auth.code')} kind="code" />
      <TextField
        {...form.field('password')}
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint')}
        kind="newPassword"
        onEnter={form.submit}
      />
    </AuthPage>
  );
}
