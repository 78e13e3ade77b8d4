import { useTranslation } from 'react-i18next';
import { accountWrites } from '@jobwren/domain/sales/accounts';
import { Surface } from '../../components/common';
import { FormPage, TextField } from '../../components/form';
import { ContactFields } from '../../components/sales/ContactFields';
import { useRecordForm } from '../../hooks/forms';
import { useRecord } from '../../hooks/local';
import type { ScreenProps } from '../../hooks/navigation';

export function AccountFormScreen({ route, navigation }: ScreenProps<'AccountForm'>) {
  const { t } = useTranslation();
  const record = useRecord('accounts', route.params.id);
  const form = useRecordForm('accounts', {
    writes: accountWrites,
    record,
    blank: { name: '', phone: '', email: '', address: '' },
    onSaved: id => (record ? navigation.goBack() : navigation.replace('Account', { id })),
  });
  return (
    <FormPage form={form} title={t(record ? 'sales.account.edit' : 'sales.account.add')}>
      <Surface>
        <TextField
          {...form.field('name')}
          label={t('sales.account.name')}
          kind="name"
          autoFocus={!record}
        />
        <ContactFields
          phone={form.field('phone')}
          email={form.field('email')}
          duplicateKinds={record ? [] : ['accounts', 'clients']}
        />
        <TextField {...form.field('address')} label={t('common.address')} kind="wrapping" />
      </Surface>
    </FormPage>
  );
}
