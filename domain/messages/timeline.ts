import type { Kind } from '../records/collections';

export const timelineTypes = ['lead', 'account', 'client', 'job', 'quote'] as const;
export type TimelineType = (typeof timelineTypes)[number];

export interface TimelineParent {
  parentType: TimelineType;
  parentId: string;
}

export const timelineKinds = {
  lead: 'leads',
  account: 'accounts',
  client: 'clients',
  job: 'jobs',
  quote: 'quotes',
} as const satisfies Record<TimelineType, Kind>;

interface TimelineRelation {
  kind: Kind;
  foreignKey: 'accountId' | 'clientId';
}

/** A timeline also includes the history of each record whose `foreignKey` references its parent. */
export const timelineRelations: Record<TimelineType, TimelineRelation[]> = {
  lead: [],
  job: [],
  quote: [],
  account: [{ kind: 'leads', foreignKey: 'accountId' }],
  client: [
    { kind: 'accounts', foreignKey: 'clientId' },
    { kind: 'leads', foreignKey: 'clientId' },
    { kind: 'quotes', foreignKey: 'clientId' },
    { kind: 'jobs', foreignKey: 'clientId' },
  ],
};
