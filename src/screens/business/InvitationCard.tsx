import { useTranslation } from 'react-i18next';
import { inviteAgain } from '@jobwren/domain/business/operations';
import type { Row } from '@jobwren/domain/records/collections';
import { resendInvitation } from '../../api/staff';
import { ActionButton, Banner, Surface } from '../../components/common';
import { TextField } from '../../components/form';
import { useWorkspace } from '../../hooks/contexts';
import { flash } from '../../hooks/feedback';
import { useEntryForm } from '../../hooks/forms';

/** Sends an open invitation again, to the same or a corrected address. */
export function InvitationCard({ user }: { user: Row<'users'> }) {
  const { t } = useTranslation();
  const { api } = useWorkspace();
  const form = useEntryForm({
    initial: { email: user.email },
    // Not queued: only the server knows whether the address is free.
    async submit({ email }) {
      await resendInvitation(api, user.id, email);
      flash(t('business.invitationQueued'));
    },
  });
  return (
    <Surface title={t('business.notJoined')}>
      <TextField
        {...form.field('email')}
        label={t('common.email')}
        hint={t('business.correctEmailHint')}
        kind="email"
      />
      {!!form.failure && <Banner tone="danger" text={form.failure} />}
      <ActionButton look="tinted" label={inviteAgain.title} onPress={form.submit} />
    </Surface>
  );
}
