import { useTranslation } from 'react-i18next';
import { deleteBusinessInput } from '@jobwren/domain/business/signUp';
import { parse } from '@jobwren/domain/core/parse';
import { deleteBusiness } from '../../api/business';
import { ActionButton, Banner, Page, Surface, Txt } from '../../components/common';
import { TextField } from '../../components/form';
import { useBusiness } from '../../hooks/business';
import { useAppDispatch, useBackend, useDevice, useWorkspace } from '../../hooks/contexts';
import { flash } from '../../hooks/feedback';
import { useEntryForm } from '../../hooks/forms';
import { eraseAllData } from '../../services/eraseData';
import { session } from '../../store/session';

export function DeleteBusinessScreen() {
  const { t } = useTranslation();
  const { name } = useBusiness();
  const { auth } = useBackend();
  const { sharing } = useDevice();
  const workspace = useWorkspace();
  const dispatch = useAppDispatch();
  const form = useEntryForm({
    initial: { password: '' },
    async submit(values) {
      await deleteBusiness(workspace.api, parse(deleteBusinessInput, values));
      await Promise.all([auth.signOut(), eraseAllData(workspace, sharing)]);
      dispatch(session.actions.signedOut());
      flash(t('business.data.deleted', { name }));
    },
  });
  return (
    <Page
      title={t('business.data.deleteTitle')}
      layout="form"
      footer={
        <ActionButton look="danger" label={t('business.data.delete')} onPress={form.submit} />
      }
    >
      <Banner tone="warning" text={t('business.data.deleteWarning')} />
      <Surface>
        <Txt>{t('business.data.deleteText', { name })}</Txt>
        <TextField
          {...form.field('password')}
          label={t('business.data.password')}
          kind="password"
        />
      </Surface>
      {!!form.failure && <Banner tone="danger" text={form.failure} />}
    </Page>
  );
}
