import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Row } from '@jobwren/domain/records/collections';
import { DEFAULT_REMINDER_TIME, getReminderPresets } from '@jobwren/domain/sales/reminderPresets';
import { getLeadMemberIds } from '@jobwren/domain/sales/sharing';
import { Banner, Chips, Surface, WithRecord } from '../../components/common';
import { DateField, FormPage } from '../../components/form';
import { useBusiness, useNames } from '../../hooks/business';
import type { ScreenProps } from '../../hooks/navigation';
import { useIsDue } from '../../hooks/reminders';
import { useLeadFieldsForm } from './useLeadFieldsForm';

function LeadReminderForm({ lead }: { lead: Row<'leads'> }) {
  const { t } = useTranslation();
  const { timeZone } = useBusiness();
  const getNames = useNames();
  const form = useLeadFieldsForm(lead, ['reminderAt']);
  const [presets] = useState(() => getReminderPresets(new Date().toISOString(), timeZone));
  const reminderAt = form.watch('reminderAt');
  const isDue = useIsDue(reminderAt);
  return (
    <FormPage form={form} title={t('sales.reminder.title')} subtitle={lead.title}>
      <Surface>
        <Chips
          wrap
          options={presets.map(({ name, at }) => ({
            value: at,
            label: t(`sales.reminder.presets.${name}`),
          }))}
          value={reminderAt ?? ''}
          onChange={at => form.set({ reminderAt: at })}
        />
        <DateField
          {...form.field('reminderAt')}
          label={t('sales.reminder.title')}
          hint={t('sales.reminder.recipients', { names: getNames(...getLeadMemberIds(lead)) })}
          withTime={DEFAULT_REMINDER_TIME}
          clearable
        />
        {isDue && reminderAt !== lead.reminderAt && (
          <Banner tone="warning" text={t('sales.reminder.inPast')} />
        )}
      </Surface>
    </FormPage>
  );
}

export function LeadReminderScreen({ route }: ScreenProps<'LeadReminder'>) {
  return (
    <WithRecord kind="leads" id={route.params.id}>
      {lead => <LeadReminderForm lead={lead} />}
    </WithRecord>
  );
}
