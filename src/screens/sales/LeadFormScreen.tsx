import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { accountWrites } from '@jobwren/domain/sales/accounts';
import { leadWrites } from '@jobwren/domain/sales/leads';
import { ActionButton, Banner, Surface } from '../../components/common';
import { ChoiceField, FormPage, MoneyField, TextField } from '../../components/form';
import { ContactFields } from '../../components/sales/ContactFields';
import { useAccounts } from '../../hooks/clients';
import type { Duplicate } from '../../hooks/duplicates';
import { useRecordForm, type Binding } from '../../hooks/forms';
import { usePerform, useRecord } from '../../hooks/local';
import type { ScreenProps } from '../../hooks/navigation';

function AccountField(binding: Binding) {
  const { t } = useTranslation();
  const perform = usePerform();
  const accounts = useAccounts();
  return (
    <ChoiceField
      {...binding}
      label={t('sales.account.label')}
      hint={t('sales.account.hint')}
      none={t('sales.account.none')}
      options={accounts.map(({ id, name }) => ({ value: id, label: name }))}
      onAdd={name => perform(accountWrites.create, { name })}
    />
  );
}

export function LeadFormScreen({ route, navigation }: ScreenProps<'LeadForm'>) {
  const { t } = useTranslation();
  const { id: leadId, ...parentIds } = route.params;
  const record = useRecord('leads', leadId);
  const account = useRecord('accounts', parentIds.accountId);
  const client = useRecord('clients', parentIds.clientId);
  const parent = account ?? client;
  const form = useRecordForm('leads', {
    writes: leadWrites,
    record,
    fixed: parentIds,
    blank: {
      title: '',
      contactName: client ? client.contactName || client.name : '',
      phone: parent?.phone ?? '',
      email: parent?.email ?? '',
      address: '',
      manualValue: null,
      accountId: account?.id ?? null,
      clientId: client?.id ?? null,
    },
    onSaved: id => (record ? navigation.goBack() : navigation.replace('Lead', { id })),
  });
  const linkedClient = useRecord('clients', form.watch('clientId'));
  const accountId = form.watch('accountId');
  const [isExpanded, setIsExpanded] = useState(!!record || !!accountId || form.restored);

  function linkDuplicate({ kind, id }: Duplicate) {
    form.set(kind === 'clients' ? { clientId: id } : { accountId: id });
    setIsExpanded(isExpanded || kind === 'accounts');
  }

  return (
    <FormPage form={form} title={t(record ? 'sales.editLead' : 'sales.addLead')}>
      <Surface>
        <TextField
          {...form.field('title')}
          label={t('sales.title')}
          placeholder={t('sales.titlePlaceholder')}
          autoFocus={!record}
        />
        <TextField {...form.field('contactName')} label={t('sales.contact')} kind="name" />
        <ContactFields
          phone={form.field('phone')}
          email={form.field('email')}
          duplicateKinds={
            record || linkedClient || accountId ? [] : ['clients', 'accounts', 'leads']
          }
          onLink={linkDuplicate}
        />
        {!record && linkedClient && (
          <Banner
            text={t('sales.forClient', { name: linkedClient.name })}
            action={{
              label: t('sales.duplicates.unlink'),
              onPress: () => form.set({ clientId: null }),
            }}
          />
        )}
      </Surface>
      {isExpanded ? (
        <Surface>
          <TextField {...form.field('address')} label={t('common.address')} kind="wrapping" />
          <AccountField {...form.field('accountId')} />
          <MoneyField
            {...form.field('manualValue')}
            label={t('sales.manualValue')}
            hint={t('sales.manualValueHint')}
          />
        </Surface>
      ) : (
        <ActionButton
          look="plain"
          icon={Plus}
          label={t('sales.moreDetails')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </FormPage>
  );
}
