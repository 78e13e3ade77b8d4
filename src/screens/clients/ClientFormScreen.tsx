import { useTranslation } from 'react-i18next';
import { clientWrites } from '@jobwren/domain/sales/clients';
import { Surface } from '../../components/common';
import { FormPage, TextField } from '../../components/form';
import { PinField } from '../../components/map/PinField';
import { ContactFields } from '../../components/sales/ContactFields';
import { useRecordForm } from '../../hooks/forms';
import { useRecord } from '../../hooks/local';
import type { ScreenProps } from '../../hooks/navigation';

export function ClientFormScreen({ route, navigation }: ScreenProps<'ClientForm'>) {
  const { t } = useTranslation();
  const record = useRecord('clients', route.params.id);
  const form = useRecordForm('clients', {
    writes: clientWrites,
    record,
    blank: { name: '', contactName: '', phone: '', email: '', address: '', lat: null, lng: null },
    onSaved: id => (record ? navigation.goBack() : navigation.replace('Client', { id })),
  });
  return (
    <FormPage form={form} title={t(record ? 'clients.edit' : 'clients.add')}>
      <Surface>
        <TextField
          {...form.field('name')}
          label={t('clients.name')}
          kind="name"
          autoFocus={!record}
        />
        <TextField
          {...form.field('contactName')}
          label={t('sales.contact')}
          hint={t('clients.contactHint')}
          kind="name"
        />
        <ContactFields
          phone={form.field('phone')}
          email={form.field('email')}
          duplicateKinds={record ? [] : ['clients']}
          emailHint={t('clients.emailHint')}
        />
      </Surface>
      <Surface>
        <TextField {...form.field('address')} label={t('common.address')} kind="wrapping" />
        <PinField label={t('sales.location.pin')} lat={form.field('lat')} lng={form.field('lng')} />
      </Surface>
    </FormPage>
  );
}
