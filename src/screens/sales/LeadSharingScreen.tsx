import { useTranslation } from 'react-i18next';
import type { Row } from '@jobwren/domain/records/collections';
import { canAccessLeads, getLeadMemberIds } from '@jobwren/domain/sales/sharing';
import { Surface, WithRecord } from '../../components/common';
import { ChoiceField, FormPage } from '../../components/form';
import { useStaff } from '../../hooks/business';
import type { ScreenProps } from '../../hooks/navigation';
import { useLeadFieldsForm } from './useLeadFieldsForm';

function LeadSharingForm({ lead }: { lead: Row<'leads'> }) {
  const { t } = useTranslation();
  const form = useLeadFieldsForm(lead, ['ownerId', 'sharedWith']);
  const ownerId = form.watch('ownerId');
  // A member who has lost access stays in the options, so that they can be removed.
  const options = useStaff()
    .filter(user => canAccessLeads(user) || getLeadMemberIds(lead).includes(user.id))
    .map(({ id, name, role }) => ({ value: id, label: name, detail: t(`common.roles.${role}`) }));
  return (
    <FormPage form={form} title={t('sales.sharing.title')} subtitle={lead.title}>
      <Surface>
        <ChoiceField
          {...form.field('ownerId')}
          label={t('sales.sharing.owner')}
          options={options}
        />
        <ChoiceField
          {...form.field('sharedWith')}
          multiple
          label={t('sales.sharing.label')}
          hint={t('sales.sharing.hint')}
          none={t('sales.sharing.notShared')}
          options={options.filter(option => option.value !== ownerId)}
        />
      </Surface>
    </FormPage>
  );
}

export function LeadSharingScreen({ route }: ScreenProps<'LeadSharing'>) {
  return (
    <WithRecord kind="leads" id={route.params.id}>
      {lead => <LeadSharingForm lead={lead} />}
    </WithRecord>
  );
}
