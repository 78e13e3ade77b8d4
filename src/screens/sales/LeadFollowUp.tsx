import Bell from 'lucide-react-native/icons/bell';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import type { Row } from '@jobwren/domain/records/collections';
import { Glyph, ItemRow, Section } from '../../components/common';
import { useFormats, useNames } from '../../hooks/business';
import { useGo } from '../../hooks/navigation';
import { useIsDue } from '../../hooks/reminders';

/** The lead's reminder, and the users who receive it. */
export function LeadFollowUp({ lead }: { lead: Row<'leads'> }) {
  const { t } = useTranslation();
  const navigation = useGo();
  const getNames = useNames();
  const { dayAndTime } = useFormats();
  const { id, reminderAt, sharedWith } = lead;
  const isDue = useIsDue(reminderAt);
  return (
    <Section>
      <ItemRow
        leading={<Glyph icon={Bell} tone={isDue ? 'danger' : undefined} />}
        title={t(reminderAt ? 'sales.reminder.title' : 'sales.reminder.set')}
        meta={[reminderAt ? dayAndTime(reminderAt) : t('sales.reminder.setHint')]}
        pill={isDue && { label: t('sales.reminder.due'), tone: 'danger' }}
        onPress={() => navigation.navigate('LeadReminder', { id })}
      />
      <ItemRow
        leading={<Glyph icon={Users} />}
        title={t('sales.sharing.ownedBy', { name: getNames(lead.ownerId) })}
        meta={[
          sharedWith.length > 0
            ? t('sales.sharing.sharedWith', { names: getNames(...sharedWith) })
            : t('sales.sharing.notShared'),
        ]}
        onPress={() => navigation.navigate('LeadSharing', { id })}
      />
    </Section>
  );
}
