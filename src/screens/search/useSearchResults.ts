import type { Row } from '@jobwren/domain/records/collections';
import { parseSearchTerms, type SearchKind } from '@jobwren/domain/search/terms';
import { useArchivedRecords, type ArchiveResult } from '../../hooks/archivedRecords';
import { useLocal } from '../../hooks/local';
import { useSearchMatches } from '../../hooks/search';
import { sortNewestFirst } from '../../utils/sort';

export type SearchResult<Kinds extends SearchKind = SearchKind> = {
  [K in Kinds]: { kind: K; row: Row<K> };
}[Kinds];

export interface ResultGroup<K extends SearchKind = SearchKind> {
  kind: K;
  results: SearchResult<K>[];
  archive: Omit<ArchiveResult, 'rows'>;
}

function useResultGroup<K extends SearchKind>(kind: K, searchText: string, kinds: SearchKind[]) {
  const isSearching = kinds.includes(kind) && parseSearchTerms(searchText).length > 0;
  const candidates = useLocal(['searchCandidates', kind, isSearching], records =>
    isSearching ? sortNewestFirst(records.list(kind)) : [],
  );
  const localRows = useSearchMatches(kind, candidates, searchText);
  // Every client is in the local copy.
  const archive = useArchivedRecords(kind, {
    searchText,
    enabled: isSearching && kind !== 'clients',
  });
  const results = [...localRows, ...archive.rows].map(row => ({ kind, row }));
  return { kind, results, archive };
}

/** For each of `kinds`: the matches in the local copy, followed by older ones from the server. */
export function useSearchResults(searchText: string, kinds: SearchKind[]): ResultGroup[] {
  return [
    useResultGroup('clients', searchText, kinds),
    useResultGroup('jobs', searchText, kinds),
    useResultGroup('leads', searchText, kinds),
    useResultGroup('quotes', searchText, kinds),
    useResultGroup('invoices', searchText, kinds),
  ].filter(group => kinds.includes(group.kind));
}

const STATUSES_BY_PRIORITY = ['offline', 'failed', 'loading', 'partial'] as const;

/** The state of the server requests of all `groups`, as one. */
export function mergeArchives(groups: ResultGroup[]): ResultGroup['archive'] {
  const archives = groups.map(group => group.archive);
  const status =
    STATUSES_BY_PRIORITY.find(value => archives.some(archive => archive.status === value)) ??
    'complete';
  const affectedArchives = archives.filter(archive => archive.status === status);
  return {
    status,
    loadMore: () => Promise.all(affectedArchives.map(archive => archive.loadMore())),
  };
}
