import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import {
  collections,
  withDefaults,
  type Kind,
  type Row,
} from '@jobwren/domain/records/collections';
import type { Where } from '@jobwren/domain/records/source';
import { fetchRecordPage } from '../api/records';
import { useWorkspace } from './contexts';
import { useDebouncedValue } from './debouncedValue';
import { useLocal } from './local';
import { useSyncState } from './sync';

interface ArchiveOptions<K extends Kind> {
  where?: Where<K>;
  searchText?: string;
  enabled?: boolean;
  /** A list route to use in place of the kind's own. */
  path?: string;
}

export interface ArchiveResult<K extends Kind = Kind> {
  rows: Row<K>[];
  status: 'complete' | 'partial' | 'loading' | 'offline' | 'failed';
  loadMore(): Promise<unknown>;
}

/**
 * Pages through the records that are outside the phone's working set, newest first.
 * `rows` excludes records in the local copy, so a screen can append them to its local rows.
 */
export function useArchivedRecords<K extends Kind>(
  kind: K,
  { where, searchText = '', enabled = true, path = collections[kind].path }: ArchiveOptions<K> = {},
): ArchiveResult<K> {
  const { api } = useWorkspace();
  const { online } = useSyncState();
  const q = useDebouncedValue(searchText.trim());
  const query = useInfiniteQuery({
    queryKey: ['archive', path, where, q],
    queryFn: ({ pageParam: cursor, signal }) =>
      fetchRecordPage<K>(api, path, { ...where, q, cursor, archived: true }, signal),
    initialPageParam: '',
    getNextPageParam: page => page.next,
    enabled: enabled && online,
  });

  const isSearchCurrent = q === searchText.trim();
  const pages = enabled && isSearchCurrent ? query.data?.pages : undefined;
  const fetchedRows = useMemo(() => pages?.flatMap(page => page.items) ?? [], [pages]);
  const fetchedIds = fetchedRows.map(row => row.id);
  const localIds = useLocal(['existingIds', kind, fetchedIds], records =>
    fetchedIds.filter(id => records.get(kind, id)),
  );
  // Ids are never removed: a record that was opened and then deleted is still in `pages`.
  const [excludedIds] = useState(() => new Set<string>());
  const rows = useMemo(() => {
    localIds.forEach(id => excludedIds.add(id));
    return fetchedRows.filter(row => !excludedIds.has(row.id)).map(row => withDefaults(kind, row));
  }, [kind, fetchedRows, localIds, excludedIds]);

  function getStatus(): ArchiveResult['status'] {
    if (!enabled || (pages && !query.hasNextPage)) {
      return 'complete';
    }
    if (!online) {
      return 'offline';
    }
    if (query.isError && !query.isFetching) {
      return 'failed';
    }
    return pages ? 'partial' : 'loading';
  }

  return {
    rows,
    status: getStatus(),
    loadMore: () => (pages ? query.fetchNextPage() : query.refetch()),
  };
}
