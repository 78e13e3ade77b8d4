import { useTranslation } from 'react-i18next';
import { siteWrites } from '@jobwren/domain/sales/sites';
import { DeleteButton, Surface } from '../../components/common';
import { FormPage, TextField } from '../../components/form';
import { PinField } from '../../components/map/PinField';
import { useRecordForm } from '../../hooks/forms';
import { useRecord } from '../../hooks/local';
import type { ScreenProps } from '../../hooks/navigation';

export function SiteFormScreen({ route, navigation }: ScreenProps<'SiteForm'>) {
  const { t } = useTranslation();
  const { id, clientId } = route.params;
  const client = useRecord('clients', clientId);
  const form = useRecordForm('sites', {
    writes: siteWrites,
    record: useRecord('sites', id),
    fixed: { clientId },
    blank: { address: '', name: '', accessNotes: '', lat: null, lng: null },
    onSaved: navigation.goBack,
  });
  return (
    <FormPage
      form={form}
      title={t(id ? 'clients.sites.edit' : 'clients.sites.add')}
      subtitle={client?.name}
    >
      <Surface>
        <TextField
          {...form.field('address')}
          label={t('common.address')}
          kind="wrapping"
          autoFocus={!id}
        />
        <TextField
          {...form.field('name')}
          label={t('clients.sites.name')}
          hint={t('clients.sites.nameHint')}
        />
        <TextField
          {...form.field('accessNotes')}
          label={t('clients.sites.accessNotes')}
          hint={t('clients.sites.accessNotesHint')}
          kind="long"
        />
        <PinField
          label={t('sales.location.pin')}
          lat={form.field('lat')}
          lng={form.field('lng')}
          near={client}
        />
      </Surface>
      {id && <DeleteButton operation={siteWrites.remove} id={id} />}
    </FormPage>
  );
}
