import type { ReactNode } from 'react';
import { exact } from '@jobwren/domain/money/decimal';
import type { Row } from '@jobwren/domain/records/collections';
import { useFormats } from '../../hooks/business';
import { useRecord } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';
import { ItemRow } from '../common';
import { leadPill } from '../records/statuses';
import { ReminderLabel } from './ReminderLabel';

interface LeadRowProps {
  lead: Row<'leads'>;
  card?: boolean;
  hideStage?: boolean;
  trailing?: ReactNode;
}

export function LeadRow({ lead, card, hideStage, trailing }: LeadRowProps) {
  const navigation = useGo();
  const { money, date } = useFormats();
  const account = useRecord('accounts', lead.accountId);
  return (
    <ItemRow
      card={card}
      title={lead.title}
      meta={[account?.name ?? lead.contactName, date(lead.createdAt)]}
      pill={!hideStage && leadPill(lead)}
      value={!exact(lead.value).isZero() && money(lead.value)}
      trailing={trailing}
      onPress={() => navigation.push('Lead', { id: lead.id })}
    >
      {lead.reminderAt && <ReminderLabel at={lead.reminderAt} />}
    </ItemRow>
  );
}
