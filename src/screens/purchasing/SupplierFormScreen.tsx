import { useTranslation } from 'react-i18next';
import { supplierWrites } from '@jobwren/domain/purchasing/suppliers';
import { DeleteButton, Surface } from '../../components/common';
import { FormPage, TextField } from '../../components/form';
import { useRecordForm } from '../../hooks/forms';
import { useRecord } from '../../hooks/local';
import type { ScreenProps } from '../../hooks/navigation';

export function SupplierFormScreen({ route, navigation }: ScreenProps<'SupplierForm'>) {
  const { t } = useTranslation();
  const record = useRecord('suppliers', route.params.id);
  const form = useRecordForm('suppliers', {
    writes: supplierWrites,
    record,
    blank: { name: '', email: '', phone: '', address: '', accountNumber: '' },
    onSaved: id => (record ? navigation.goBack() : navigation.replace('Supplier', { id })),
  });
  return (
    <FormPage form={form} title={t(record ? 'purchasing.editSupplier' : 'purchasing.addSupplier')}>
      <Surface>
        <TextField
          {...form.field('name')}
          label={t('common.name')}
          kind="name"
          autoFocus={!record}
        />
        <TextField
          {...form.field('email')}
          label={t('common.email')}
          hint={t('purchasing.emailHint')}
          kind="email"
        />
        <TextField {...form.field('phone')} label={t('common.phone')} kind="phone" />
        <TextField {...form.field('address')} label={t('common.address')} kind="wrapping" />
        <TextField
          {...form.field('accountNumber')}
          label={t('purchasing.accountNumber')}
          hint={t('purchasing.accountNumberHint')}
          kind="code"
        />
      </Surface>
      {record && route.params.canDelete && (
        <DeleteButton
          operation={supplierWrites.remove}
          id={record.id}
          warning={t('purchasing.deleteSupplierWarning')}
          back={2}
        />
      )}
    </FormPage>
  );
}
