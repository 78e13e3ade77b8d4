import { pick } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { regionOfZone } from '@jobwren/domain/business/regions';
import { signUpInput } from '@jobwren/domain/business/signUp';
import { parse } from '@jobwren/domain/core/parse';
import { deviceTimeZone } from '@jobwren/domain/time/zone';
import { RegionFields } from '../../components/business/RegionFields';
import { TextField } from '../../components/form';
import { useEntryForm } from '../../hooks/forms';
import { AuthPage } from './AuthPage';
import { useEnter } from './useEnter';

export function SetUpScreen() {
  const { t } = useTranslation();
  const enter = useEnter();
  const [timeZone] = useState(deviceTimeZone);
  const region = pick(regionOfZone(timeZone), ['currency', 'taxLabel', 'taxRate']);
  const form = useEntryForm({
    initial: {
      name: '',
      email: '',
      password: '',
      business: { name: '', defaultMargin: '25', timeZone, ...region },
    },
    submit: values => enter(auth => auth.signUp(parse(signUpInput, values))),
  });
  return (
    <AuthPage
      title={t('auth.signUpTitle')}
      hint={t('auth.signUpHint')}
      form={form}
      submitLabel={t('auth.create')}
    >
      <TextField {...form.field('name')} label={t('auth.yourName')} kind="name" />
      <TextField {...form.field('email')} label={t('common.email')} kind="email" />
      <TextField
        {...form.field('password')}
        label={t('auth.password')}
        hint={t('auth.passwordHint')}
        kind="newPassword"
      />
      <TextField {...form.field('business.name')} label={t('business.name')} kind="name" />
      <RegionFields field={name => form.field(`business.${name}`)} />
    </AuthPage>
  );
}
