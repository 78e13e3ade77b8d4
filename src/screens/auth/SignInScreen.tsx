import { useTranslation } from 'react-i18next';
import { signInInput } from '@jobwren/domain/business/signUp';
import { parse } from '@jobwren/domain/core/parse';
import { ActionButton, Banner, Inline } from '../../components/common';
import { TextField } from '../../components/form';
import { useAppSelector, useBackend } from '../../hooks/contexts';
import { useEntryForm } from '../../hooks/forms';
import type { ScreenProps } from '../../hooks/navigation';
import { AuthPage } from './AuthPage';
import { useEnter } from './useEnter';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const enter = useEnter();
  const { serverUrl } = useBackend();
  const expiredFor = useAppSelector(state => state.session.expiredFor);
  const form = useEntryForm({
    initial: { email: expiredFor ?? '', password: '' },
    submit: values => enter(auth => auth.signIn(parse(signInInput, values))),
  });
  const typed = () => ({ email: form.values().email });
  const chooseServer = () => navigation.navigate('Server');
  const others = (
    <>
      <Inline gap="none" wrap>
        <ActionButton
          grow
          look="plain"
          label={t('auth.forgot')}
          onPress={() => navigation.navigate('Forgot', typed())}
        />
        <ActionButton
          grow
          look="plain"
          label={t('auth.haveCode')}
          onPress={() => navigation.navigate('Code', typed())}
        />
      </Inline>
      <ActionButton
        look="tinted"
        label={t('auth.setUp')}
        onPress={() => navigation.navigate('SetUp')}
      />
    </>
  );
  return (
    <AuthPage
      title={t('auth.welcome')}
      hint={t('auth.welcomeHint')}
      form={form}
      submitLabel={t('auth.signIn')}
      others={others}
      link={{
        label: serverUrl
          ? t('auth.serverIs', { address: serverUrl.replace(/^\w+:\/\//, '') })
          : t('auth.server'),
        onPress: chooseServer,
      }}
    >
      {!serverUrl && (
        <Banner
          tone="warning"
          text={t('auth.serverNeeded')}
          action={{ label: t('common.edit'), onPress: chooseServer }}
        />
      )}
      {!!expiredFor && <Banner tone="warning" text={t('auth.expired')} />}
      <TextField {...form.field('email')} label={t('common.email')} kind="email" />
      <TextField
        {...form.field('password')}
        label={t('auth.password')}
        kind="password"
        onEnter={form.submit}
      />
    </AuthPage>
  );
}
