import type { Row } from '@jobwren/domain/records/collections';
import { sortByKey, sortByText, sortNewestFirst } from '../../utils/sort';

type Leads = Row<'leads'>[];

export const leadSorts = ['created', 'value', 'reminder', 'name'] as const;
export type LeadSort = (typeof leadSorts)[number];

/** Each sorter takes leads that are newest first, and keeps that order for ties. */
const leadSorters: Record<LeadSort, (leads: Leads) => Leads> = {
  created: leads => leads,
  value: leads => sortByKey(leads, lead => -Number(lead.value)),
  reminder: leads =>
    sortByKey(leads, ({ reminderAt }) => (reminderAt ? Date.parse(reminderAt) : Infinity)),
  name: leads => sortByText(leads, lead => lead.title),
};

export function sortLeads(leads: Leads, sort: LeadSort): Leads {
  return leadSorters[sort](sortNewestFirst(leads));
}
