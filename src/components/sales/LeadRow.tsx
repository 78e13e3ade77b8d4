import { exact } from '@jobwren/domain/money/decimal';
import type { Row } from '@jobwren/domain/records/collections';
import { useFormats } from '../../hooks/business';
import { useRecord } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';
import { ItemRow } from '../common';
import { leadPill } from '../records/statuses';
import { ReminderLabel } from './ReminderLabel';

/** The `ItemRow` props that a lead's list row and its pipeline card share. */
export function useLeadRowProps(lead: Row<'leads'>) {
  const navigation = useGo();
  const { money } = useFormats();
  const account = useRecord('accounts', lead.accountId);
  const client = useRecord('clients', lead.clientId);
  return {
    title: lead.title,
    meta: [account?.name ?? client?.name ?? lead.contactName],
    value: !exact(lead.value).isZero() && money(lead.value),
    onPress: () => navigation.push('Lead', { id: lead.id }),
  };
}

export function LeadRow({ lead, card }: { lead: Row<'leads'>; card?: boolean }) {
  const { date } = useFormats();
  const { meta, ...rowProps } = useLeadRowProps(lead);
  return (
    <ItemRow {...rowProps} meta={[...meta, date(lead.createdAt)]} card={card} pill={leadPill(lead)}>
      {lead.reminderAt && <ReminderLabel at={lead.reminderAt} />}
    </ItemRow>
  );
}
