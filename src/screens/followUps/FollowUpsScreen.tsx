import { useTranslation } from 'react-i18next';
import { updateBusiness } from '@jobwren/domain/business/operations';
import { Surface, Txt } from '../../components/common';
import { ChoiceField, FormPage } from '../../components/form';
import { useBusiness } from '../../hooks/business';
import { useClients } from '../../hooks/clients';
import { flash } from '../../hooks/feedback';
import { useEntryForm } from '../../hooks/forms';
import { usePerform } from '../../hooks/local';
import type { ScreenProps } from '../../hooks/navigation';
import { ScheduleField } from './ScheduleField';

export function FollowUpsScreen({ navigation }: ScreenProps<'FollowUps'>) {
  const { t } = useTranslation();
  const perform = usePerform();
  const clients = useClients();
  const { invoiceFollowUpDays, quoteFollowUpDays, followUpExcludedClientIds } = useBusiness();
  const form = useEntryForm({
    initial: { invoiceFollowUpDays, quoteFollowUpDays, followUpExcludedClientIds },
    draftKey: 'followUps',
    async submit(_values, changed) {
      await perform(updateBusiness, changed);
      flash(t('followUps.saved'));
      navigation.goBack();
    },
  });
  return (
    <FormPage form={form} title={t('followUps.title')}>
      <ScheduleField kind="invoices" {...form.field('invoiceFollowUpDays')} />
      <ScheduleField kind="quotes" {...form.field('quoteFollowUpDays')} />
      <Surface>
        <ChoiceField
          multiple
          {...form.field('followUpExcludedClientIds')}
          label={t('followUps.excludedClients')}
          none={t('followUps.noExcludedClients')}
          options={clients.map(client => ({ value: client.id, label: client.name }))}
        />
      </Surface>
      <Txt variant="meta">{t('followUps.timing')}</Txt>
    </FormPage>
  );
}
