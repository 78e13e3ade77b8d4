import type { Row } from '@jobwren/domain/records/collections';
import type { SearchableKind, SearchedKind } from '@jobwren/domain/search/fields';
import {
  buildOwnSearchText,
  listSearchedReferences,
  matchesTerm,
  type SearchText,
} from '@jobwren/domain/search/searchText';
import type { SearchTerm } from '@jobwren/domain/search/terms';
import type { Records } from './recordStore';

/** For each row id: its own search text, and those of the records that it references. */
export type SearchIndex = Map<string, SearchText[]>;

// Rows are immutable, so an edited row is a new cache key.
const ownTextByRow = new WeakMap<Row, SearchText>();

function collectTexts(records: Records, kind: SearchedKind, row: Row | undefined): SearchText[] {
  if (!row) {
    return [];
  }
  const ownText = ownTextByRow.get(row) ?? buildOwnSearchText(kind, row);
  ownTextByRow.set(row, ownText);
  const referencedTexts = listSearchedReferences(kind, row).flatMap(reference =>
    collectTexts(records, reference.kind, records.get(reference.kind, reference.id)),
  );
  return [ownText, ...referencedTexts];
}

/** Indexes the local records of `kind`. A client also matches by its sites. */
export function buildSearchIndex(records: Records, kind: SearchableKind): SearchIndex {
  const index: SearchIndex = new Map();
  for (const row of records.list(kind)) {
    index.set(row.id, collectTexts(records, kind, row));
  }
  for (const site of kind === 'clients' ? records.list('sites') : []) {
    index.get(site.clientId)?.push(...collectTexts(records, 'sites', site));
  }
  return index;
}

/** The `rows` that match every one of `terms`, in their given order. */
export const filterMatches = <Item extends Row>(
  rows: Item[],
  index: SearchIndex,
  terms: SearchTerm[],
) =>
  rows.filter(row => terms.every(term => index.get(row.id)?.some(text => matchesTerm(text, term))));
