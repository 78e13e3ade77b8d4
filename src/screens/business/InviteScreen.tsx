import { useTranslation } from 'react-i18next';
import type { Role } from '@jobwren/domain/access/roles';
import { inviteStaff } from '@jobwren/domain/business/operations';
import { parse } from '@jobwren/domain/core/parse';
import { postInvitation } from '../../api/staff';
import { Surface } from '../../components/common';
import { FormPage, TextField } from '../../components/form';
import { useWorkspace } from '../../hooks/contexts';
import { flash } from '../../hooks/feedback';
import { useEntryForm } from '../../hooks/forms';
import type { ScreenProps } from '../../hooks/navigation';
import { RoleAndRates } from './RoleAndRates';

export function InviteScreen({ navigation }: ScreenProps<'Invite'>) {
  const { t } = useTranslation();
  const { api } = useWorkspace();
  const form = useEntryForm({
    initial: { name: '', email: '', role: 'field' as Role, costRate: '0.00', chargeRate: '0.00' },
    draftKey: 'invite',
    // Not queued: only the server knows whether the address is free.
    async submit(values) {
      await postInvitation(api, parse(inviteStaff.input, values));
      flash(t('business.invitationQueued'));
      navigation.goBack();
    },
  });
  return (
    <FormPage
      form={form}
      title={t('business.inviteTitle')}
      submitLabel={t('business.sendInvitation')}
    >
      <Surface>
        <TextField {...form.field('name')} label={t('common.name')} kind="name" />
        <TextField
          {...form.field('email')}
          label={t('common.email')}
          hint={t('business.inviteHint')}
          kind="email"
        />
      </Surface>
      <RoleAndRates field={form.field} role={form.watch('role')} />
    </FormPage>
  );
}
