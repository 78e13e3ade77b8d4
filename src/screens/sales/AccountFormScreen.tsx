import { useTranslation } from 'react-i18next';
import { accountWrites } from '@jobwren/domain/sales/accounts';
import { Surface } from '../../components/common';
import { FormPage, TextField } from '../../components/form';
import { DuplicateWarning } from '../../components/sales/DuplicateWarning';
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
        <TextField {...form.field('phone')} label={t('common.phone')} kind="phone" />
        <TextField {...form.field('email')} label={t('common.email')} kind="email" />
        {!record && (
          <DuplicateWarning
            kinds={['accounts', 'clients']}
            phone={form.watch('phone')}
            email={form.watch('email')}
          />
        )}
        <TextField {...form.field('address')} label={t('common.address')} kind="wrapping" />
      </Surface>
    </FormPage>
  );
}
