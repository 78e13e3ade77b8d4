import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import type { Row } from '@jobwren/domain/records/collections';
import { leadWrites } from '@jobwren/domain/sales/leads';
import { flash, flashFailure } from '../../hooks/feedback';
import { usePerform } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';
import { useLeadsDueToday } from '../../hooks/reminders';
import { Inline, ItemRow, RoundButton, Section } from '../common';
import { usePagedRows } from '../common/usePagedRows';
import { ReminderLabel } from './ReminderLabel';

const PAGE_SIZE = 5;

function DueReminderRow({ lead }: { lead: Row<'leads'> }) {
  const { t } = useTranslation();
  const navigation = useGo();
  const perform = usePerform();
  const { id, title, reminderAt } = lead;

  async function clearReminder() {
    await perform(leadWrites.update, { id, reminderAt: null });
    const restoreReminder = () =>
      perform(leadWrites.update, { id, reminderAt }).catch(flashFailure);
    flash(t('sales.reminder.cleared'), 'neutral', restoreReminder);
  }

  return (
    <ItemRow
      title={title}
      meta={[lead.contactName, lead.phone]}
      onPress={() => navigation.navigate('Lead', { id })}
      trailing={
        <Inline gap="none">
          <RoundButton
            icon={AlarmClock}
            label={t('sales.reminder.reschedule', { title })}
            onPress={() => navigation.navigate('LeadReminder', { id })}
          />
          <RoundButton
            icon={Check}
            label={t('sales.reminder.complete', { title })}
            onPress={clearReminder}
          />
        </Inline>
      }
    >
      {reminderAt && <ReminderLabel at={reminderAt} />}
    </ItemRow>
  );
}

/** The user's lead reminders for today or earlier. It renders nothing when there are none. */
export function DueReminders() {
  const { t } = useTranslation();
  const leads = useLeadsDueToday();
  const { visibleRows, showMoreButton } = usePagedRows(leads, PAGE_SIZE);
  if (leads.length === 0) {
    return null;
  }
  return (
    <Section title={t('sales.reminder.dashboardTitle')}>
      {visibleRows.map(lead => (
        <DueReminderRow key={lead.id} lead={lead} />
      ))}
      {showMoreButton}
    </Section>
  );
}
