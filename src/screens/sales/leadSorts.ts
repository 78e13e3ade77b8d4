import { orderBy, partition, sortBy } from 'es-toolkit';
import type { Row } from '@jobwren/domain/records/collections';
import { sortByText } from '../../utils/sortByText';

type Leads = Row<'leads'>[];

const sortByCreated = (leads: Leads) => orderBy(leads, ['createdAt', 'id'], ['desc', 'desc']);

function sortByValue(leads: Leads): Leads {
  const keyedLeads = sortByCreated(leads).map(lead => ({ lead, value: Number(lead.value) }));
  return orderBy(keyedLeads, ['value'], ['desc']).map(({ lead }) => lead);
}

function sortByReminder(leads: Leads): Leads {
  const [withReminder, withoutReminder] = partition(leads, lead => lead.reminderAt !== null);
  return [...sortBy(withReminder, ['reminderAt', 'id']), ...sortByCreated(withoutReminder)];
}

export const leadSorts = ['created', 'value', 'reminder', 'name'] as const;
export type LeadSort = (typeof leadSorts)[number];

export const leadSorters: Record<LeadSort, (leads: Leads) => Leads> = {
  created: sortByCreated,
  value: sortByValue,
  reminder: sortByReminder,
  name: leads => sortByText(leads, lead => lead.title),
};
