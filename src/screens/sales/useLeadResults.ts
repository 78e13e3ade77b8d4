import { useDeferredValue, useMemo } from 'react';
import { matcher, type Where } from '@jobwren/domain/records/source';
import { normalizePhone } from '@jobwren/domain/sales/contact';
import { buildPipeline } from '@jobwren/domain/sales/pipeline';
import { useArchivedRecords } from '../../hooks/archivedRecords';
import { useMe } from '../../hooks/business';
import { useLocal, useRecords } from '../../hooks/local';
import { matchesWords } from '../../utils/search';
import { leadSorters, type LeadSort } from './leadSorts';

export const leadScopes = ['all', 'mine', 'shared'] as const;
export type LeadScope = (typeof leadScopes)[number];

const getScopeFilter = (scope: LeadScope, userId: string): Where<'leads'> =>
  ({ all: {}, mine: { ownerId: userId }, shared: { sharedWith: userId } })[scope];

const useAccountAndClientNames = () =>
  useLocal(['accountAndClientNames'], records => {
    const rows = [...records.list('accounts'), ...records.list('clients')];
    return new Map<string | null, string>(rows.map(({ id, name }) => [id, name]));
  });

/** The local and archived leads that match, in order, with their pipeline totals. */
export function useLeadResults(searchText: string, scope: LeadScope, sort: LeadSort) {
  const userId = useMe().id;
  const namesById = useAccountAndClientNames();
  const where = useMemo(() => getScopeFilter(scope, userId), [scope, userId]);
  const archive = useArchivedRecords('leads', { where, searchText });
  // Deferred, so that a keystroke or a save renders before a long list is filtered and sorted again.
  const localLeads = useDeferredValue(useRecords('leads'));
  const deferredSearchText = useDeferredValue(searchText.trim());

  const sortedLeads = useMemo(
    () => leadSorters[sort]([...localLeads.filter(matcher(where)), ...archive.rows]),
    [localLeads, archive.rows, where, sort],
  );
  const leads = useMemo(() => {
    if (!deferredSearchText) {
      return sortedLeads;
    }
    const matches = matchesWords(deferredSearchText);
    return sortedLeads.filter(lead =>
      matches(
        lead.title,
        lead.contactName,
        lead.email,
        lead.address,
        lead.phone,
        normalizePhone(lead.phone),
        namesById.get(lead.accountId),
        namesById.get(lead.clientId),
      ),
    );
  }, [sortedLeads, deferredSearchText, namesById]);
  const pipeline = useMemo(() => buildPipeline(leads), [leads]);

  return { leads, pipeline, archive };
}

export type LeadResults = ReturnType<typeof useLeadResults>;
