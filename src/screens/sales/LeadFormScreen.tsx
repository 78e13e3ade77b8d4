import { useTranslation } from 'react-i18next';
import { leadWrites } from '@jobwren/domain/sales/leads';
import { Surface } from '../../components/common';
import { FormPage, TextField } from '../../components/form';
import { useRecordForm } from '../../hooks/forms';
import { useRecord } from '../../hooks/local';
import type { ScreenProps } from '../../hooks/navigation';

export function LeadFormScreen({ route, navigation }: ScreenProps<'LeadForm'>) {
  const { t } = useTranslation();
  const record = useRecord('leads', route.params.id);
  const form = useRecordForm('leads', {
    writes: leadWrites,
    record,
    blank: { title: '', contactName: '', phone: '', email: '', address: '', manualValue: null },
    onSaved: id => (record ? navigation.goBack() : navigation.replace('Lead', { id })),
  });
  return (
    <FormPage form={form} title={t(record ? 'sales.editLead' : 'sales.addLead')}>
      <Surface>
        <TextField {...form.field('title')} label={t('sales.title')} autoFocus={!record} />
        <TextField {...form.field('contactName')} label={t('sales.contact')} kind="name" />
        <TextField {...form.field('phone')} label={t('common.phone')} kind="phone" />
        <TextField {...form.field('email')} label={t('common.email')} kind="email" />
        <TextField {...form.field('address')} label={t('common.address')} kind="name" />
        <TextField
          {...form.field('manualValue')}
          label={t('sales.manualValue')}
          hint={t('sales.manualValueHint')}
          kind="decimal"
        />
      </Surface>
    </FormPage>
  );
}
