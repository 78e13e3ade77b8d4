import { useMemo } from 'react';
import { matcher, type Where } from '@jobwren/domain/records/source';
import { useArchivedRecords } from '../../hooks/archivedRecords';
import { useMe } from '../../hooks/business';
import { useRecords } from '../../hooks/local';
import { useSearchMatches } from '../../hooks/search';
import { sortLeads, type LeadSort } from './leadSorts';

export const leadScopes = ['all', 'mine', 'shared'] as const;
export type LeadScope = (typeof leadScopes)[number];

const getScopeFilter = (scope: LeadScope, userId: string): Where<'leads'> =>
  ({ all: {}, mine: { ownerId: userId }, shared: { sharedWith: userId } })[scope];

/** The local and archived leads that match, in order. */
export function useLeadResults(searchText: string, scope: LeadScope, sort: LeadSort) {
  const userId = useMe().id;
  const where = useMemo(() => getScopeFilter(scope, userId), [scope, userId]);
  const archive = useArchivedRecords('leads', { where, searchText });
  const localLeads = useRecords('leads');

  const sortedLeads = useMemo(
    () => sortLeads(localLeads.filter(matcher(where)), sort),
    [localLeads, where, sort],
  );
  const localMatches = useSearchMatches('leads', sortedLeads, searchText);
  const leads = useMemo(
    () =>
      archive.rows.length > 0 ? sortLeads([...localMatches, ...archive.rows], sort) : localMatches,
    [localMatches, archive.rows, sort],
  );
  return { leads, archive };
}

export type LeadResults = ReturnType<typeof useLeadResults>;
