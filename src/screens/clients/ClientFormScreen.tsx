import { useTranslation } from 'react-i18next';
import { clientWrites } from '@jobwren/domain/sales/clients';
import { Surface } from '../../components/common';
import { FormPage, TextField } from '../../components/form';
import { PinField } from '../../components/map/PinField';
import { DuplicateWarning } from '../../components/sales/DuplicateWarning';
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
        <TextField {...form.field('phone')} label={t('common.phone')} kind="phone" />
        <TextField
          {...form.field('email')}
          label={t('common.email')}
          hint={t('clients.emailHint')}
          kind="email"
        />
        {!record && (
          <DuplicateWarning
            kinds={['clients']}
            phone={form.watch('phone')}
            email={form.watch('email')}
          />
        )}
      </Surface>
      <Surface>
        <TextField {...form.field('address')} label={t('common.address')} kind="wrapping" />
        <PinField label={t('sales.location.pin')} lat={form.field('lat')} lng={form.field('lng')} />
      </Surface>
    </FormPage>
  );
}
