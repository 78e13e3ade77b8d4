import { pick } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { inviteAgain, updateStaff } from '@jobwren/domain/business/operations';
import type { Row } from '@jobwren/domain/records/collections';
import { resendInvitation } from '../../api/staff';
import { ActionButton, Surface, useConfirm, WithRecord } from '../../components/common';
import { FormPage, TextField } from '../../components/form';
import { useWorkspace } from '../../hooks/contexts';
import { flash } from '../../hooks/feedback';
import { useEntryForm } from '../../hooks/forms';
import { usePerform } from '../../hooks/local';
import { useGo, type ScreenProps } from '../../hooks/navigation';
import { RoleAndRates } from './RoleAndRates';

function StaffMember({ user }: { user: Row<'users'> }) {
  const { t } = useTranslation();
  const [perform, confirm, go] = [usePerform(), useConfirm(), useGo()];
  const { id, name, active } = user;
  const { api } = useWorkspace();
  const isInvited = active && !user.joinedAt;

  // Not queued: only the server knows whether the address is free.
  async function sendInvitation(email: string) {
    await resendInvitation(api, id, email);
    flash(t('business.invitationQueued'));
  }

  const form = useEntryForm({
    initial: pick(user, ['name', 'email', 'role', 'costRate', 'chargeRate']),
    draftKey: `users/${id}`,
    async submit(_values, { email, ...edits }) {
      if (isInvited && email !== undefined) {
        await sendInvitation(email);
      }
      await perform(updateStaff, { ...edits, id });
      go.goBack();
    },
  });

  async function toggleActive() {
    const question = {
      title: t('business.deactivateTitle', { name }),
      text: t('business.deactivateText'),
      yes: t('business.deactivate'),
      destructive: true,
    };
    if (!active || (await confirm(question))) {
      await perform(updateStaff, { id, active: !active });
      go.goBack();
    }
  }

  return (
    <FormPage form={form} title={name} subtitle={user.email}>
      {isInvited && (
        <Surface title={t('business.notJoined')}>
          <TextField
            {...form.field('email')}
            label={t('common.email')}
            hint={t('business.correctEmailHint')}
            kind="email"
          />
          <ActionButton
            look="tinted"
            label={inviteAgain.title}
            onPress={() =>
              form.values().email === user.email ? sendInvitation(user.email) : form.submit()
            }
          />
        </Surface>
      )}
      <Surface>
        <TextField {...form.field('name')} label={t('common.name')} kind="name" />
      </Surface>
      <RoleAndRates field={form.field} role={form.watch('role')} />
      <ActionButton
        look={active ? 'danger' : 'tinted'}
        label={t(active ? 'business.deactivate' : 'business.reactivate')}
        onPress={toggleActive}
      />
    </FormPage>
  );
}

export function StaffMemberScreen({ route }: ScreenProps<'StaffMember'>) {
  return (
    <WithRecord kind="users" id={route.params.id}>
      {user => <StaffMember user={user} />}
    </WithRecord>
  );
}
