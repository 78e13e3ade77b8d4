import { useTranslation } from 'react-i18next';
import type { Row } from '@jobwren/domain/records/collections';
import { Surface, WithRecord } from '../../components/common';
import { FormPage, TextField } from '../../components/form';
import { PinField } from '../../components/map/PinField';
import type { ScreenProps } from '../../hooks/navigation';
import { useLeadFieldsForm } from './useLeadFieldsForm';

function LeadLocationForm({ lead }: { lead: Row<'leads'> }) {
  const { t } = useTranslation();
  const form = useLeadFieldsForm(lead, ['address', 'lat', 'lng']);
  return (
    <FormPage form={form} title={t('sales.location.title')} subtitle={lead.title}>
      <Surface>
        <TextField {...form.field('address')} label={t('common.address')} kind="wrapping" />
        <PinField label={t('sales.location.pin')} lat={form.field('lat')} lng={form.field('lng')} />
      </Surface>
    </FormPage>
  );
}

export function LeadLocationScreen({ route }: ScreenProps<'LeadLocation'>) {
  return (
    <WithRecord kind="leads" id={route.params.id}>
      {lead => <LeadLocationForm lead={lead} />}
    </WithRecord>
  );
}
