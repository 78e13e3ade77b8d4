import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { parse } from '@jobwren/domain/core/parse';
import { SERVER_URL_PATTERN } from '@jobwren/domain/core/serverUrl';
import { TextField } from '../../components/form';
import { useAppDispatch, useBackend } from '../../hooks/contexts';
import { useEntryForm } from '../../hooks/forms';
import type { ScreenProps } from '../../hooks/navigation';
import { i18n } from '../../i18n';
import { session } from '../../store/session';
import { AuthPage } from './AuthPage';

/** Plain HTTP is accepted only for loopback, where it never leaves the device. */
const SECURE_ADDRESS = /^(https:|http:\/\/(localhost|127\.0\.0\.1)([:/]|$))/i;

const serverInput = z.object({
  address: z
    .string()
    .trim()
    .overwrite(typed => (typed.includes('://') ? typed : `https://${typed}`).replace(/\/+$/, ''))
    .regex(SERVER_URL_PATTERN, i18n.t('auth.serverInvalid'))
    .regex(SECURE_ADDRESS, i18n.t('auth.serverInsecure')),
});

export function ServerScreen({ navigation }: ScreenProps<'Server'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useEntryForm({
    initial: { address: useBackend().serverUrl },
    async submit(values) {
      dispatch(session.actions.serverChosen(parse(serverInput, values).address));
      navigation.goBack();
    },
  });
  return (
    <AuthPage
      title={t('auth.server')}
      hint={t('auth.serverHint')}
      form={form}
      submitLabel={t('common.save')}
    >
      <TextField
        {...form.field('address')}
        label={t('common.address')}
        kind="url"
        onEnter={form.submit}
      />
    </AuthPage>
  );
}
