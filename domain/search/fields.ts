import type { Kind } from '../records/collections';

/** The kinds that have a searchable list. */
export const searchableKinds = [
  'accounts',
  'clients',
  'leads',
  'quotes',
  'jobs',
  'purchaseOrders',
  'invoices',
] as const;
export type SearchableKind = (typeof searchableKinds)[number];

export const isSearchableKind = (kind: Kind): kind is SearchableKind =>
  (searchableKinds as readonly Kind[]).includes(kind);

/** Sites and suppliers are searched only through the records that use them. */
export type SearchedKind = SearchableKind | 'sites' | 'suppliers';

interface SearchedFields {
  textFields: string[];
  hasPhone?: boolean;
  /** Foreign keys. A record also matches whatever the referenced record matches. */
  references: Record<string, SearchedKind>;
}

/**
 * What search reads of each kind. The server stores the result in `search_texts`, so a change here
 * needs a migration that empties that table.
 */
export const searchedFields: Record<SearchedKind, SearchedFields> = {
  clients: {
    textFields: ['name', 'contactName', 'email', 'address'],
    hasPhone: true,
    references: {},
  },
  accounts: { textFields: ['name', 'email', 'address'], hasPhone: true, references: {} },
  sites: { textFields: ['name', 'address'], references: {} },
  suppliers: { textFields: ['name'], references: {} },
  leads: {
    textFields: ['title', 'contactName', 'email', 'address'],
    hasPhone: true,
    references: { clientId: 'clients', accountId: 'accounts' },
  },
  jobs: { textFields: ['number', 'title'], references: { clientId: 'clients', siteId: 'sites' } },
  quotes: {
    textFields: ['number', 'title'],
    references: { clientId: 'clients', siteId: 'sites', leadId: 'leads' },
  },
  purchaseOrders: {
    textFields: ['number'],
    references: { supplierId: 'suppliers', jobId: 'jobs' },
  },
  invoices: { textFields: ['number', 'reference', 'total'], references: { jobId: 'jobs' } },
};
