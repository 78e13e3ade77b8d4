import type { SearchKind } from './terms';

/** Sites and accounts are not results, but they are searched through the records that use them. */
export type SearchedKind = SearchKind | 'sites' | 'accounts';

interface SearchedFields {
  textFields: string[];
  hasPhone?: boolean;
  /** Foreign keys. A record also matches whatever the referenced record matches. */
  references: Record<string, SearchedKind>;
}

/** What search reads of each kind, in the phone's local copy and in the server's SQL. */
export const searchedFields: Record<SearchedKind, SearchedFields> = {
  clients: {
    textFields: ['name', 'contactName', 'email', 'address'],
    hasPhone: true,
    references: {},
  },
  accounts: { textFields: ['name', 'email', 'address'], hasPhone: true, references: {} },
  sites: { textFields: ['name', 'address'], references: {} },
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
  invoices: { textFields: ['number', 'reference'], references: { jobId: 'jobs' } },
};
