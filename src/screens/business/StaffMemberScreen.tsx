import { pick } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { updateStaff } from '@jobwren/domain/business/operations';
import type { Row } from '@jobwren/domain/records/collections';
import { ActionButton, Surface, useConfirm, WithRecord } from '../../components/common';
import { FormPage, TextField } from '../../components/form';
import { useEntryForm } from '../../hooks/forms';
import { usePerform } from '../../hooks/local';
import { useGo, type ScreenProps } from '../../hooks/navigation';
import { InvitationCard } from './InvitationCard';
import { RoleAndRates } from './RoleAndRates';

function StaffMember({ user }: { user: Row<'users'> }) {
  const { t } = useTranslation();
  const [perform, confirm, go] = [usePerform(), useConfirm(), useGo()];
  const { id, name, active } = user;
  const form = useEntryForm({
    initial: pick(user, ['name', 'role', 'costRate', 'chargeRate']),
    draftKey: `users/${id}`,
    submit: (_values, changed) => perform(updateStaff, { ...changed, id }).then(go.goBack),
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
      {active && !user.joinedAt && <InvitationCard user={user} />}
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
