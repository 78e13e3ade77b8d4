import { useMemo } from 'react';
import type { Row } from '@jobwren/domain/records/collections';
import type { SearchableKind } from '@jobwren/domain/search/fields';
import { parseSearchTerms } from '@jobwren/domain/search/terms';
import { buildSearchIndex, filterMatches } from '../services/searchIndex';
import { useLocal } from './local';

/** The local `rows` that match `searchText`, or all of them if it has no terms. */
export function useSearchMatches<K extends SearchableKind>(
  kind: K,
  rows: Row<K>[],
  searchText: string,
): Row<K>[] {
  const terms = useMemo(() => parseSearchTerms(searchText), [searchText]);
  const isSearching = terms.length > 0;
  const index = useLocal(['searchIndex', kind, isSearching], records =>
    isSearching ? buildSearchIndex(records, kind) : null,
  );
  return useMemo(() => (index ? filterMatches(rows, index, terms) : rows), [rows, index, terms]);
}
