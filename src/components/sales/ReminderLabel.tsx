import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../hooks/business';
import { useIsDue } from '../../hooks/reminders';
import { colors } from '../../theme';
import { dotted, Inline, Txt } from '../common';

export function ReminderLabel({ at }: { at: string }) {
  const { t } = useTranslation();
  const { dayAndTime } = useFormats();
  const isDue = useIsDue(at);
  const Icon = isDue ? BellRing : Bell;
  const color = isDue ? colors.danger : colors.body;
  return (
    <Inline gap="xs">
      <Icon size={14} color={color} />
      <Txt variant="label" color={color}>
        {dotted(isDue && t('sales.reminder.due'), dayAndTime(at))}
      </Txt>
    </Inline>
  );
}
