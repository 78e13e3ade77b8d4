import { fieldOf, type Row } from '@jobwren/domain/records/collections';
import { searchedFields, type SearchedKind } from '@jobwren/domain/search/fields';
import {
  getDigits,
  IGNORED_CHARACTERS,
  parseSearchTerms,
  type SearchKind,
} from '@jobwren/domain/search/terms';
import type { Records } from '../../services/recordStore';
import { normalizeText } from '../../utils/search';
import { sortByKey } from '../../utils/sort';

/** The zero padding of a document number. Removing it lets "INV42" find "INV-0042". */
const ZERO_PADDING = /(^|\D)0+/g;

interface SearchableValues {
  text: string;
  phoneDigits: string;
}

export interface IndexEntry<K extends SearchKind> {
  row: Row<K>;
  /** The values of `row`, followed by those of the records that it references. */
  values: SearchableValues[];
}

// Rows are immutable, so an edited row is a new cache key.
const valuesByRow = new WeakMap<Row, SearchableValues>();

const getText = (row: Row, field: string) => (fieldOf(row, field) as string | null) ?? '';

function computeValues(kind: SearchedKind, row: Row): SearchableValues {
  const texts = searchedFields[kind].textFields.map(field => getText(row, field));
  const unpaddedNumber = getText(row, 'number').replace(ZERO_PADDING, '$1');
  return {
    text: normalizeText([...texts, unpaddedNumber].join(' ')).replace(IGNORED_CHARACTERS, ''),
    phoneDigits: getDigits(getText(row, 'phone')),
  };
}

function collectValues(records: Records, kind: SearchedKind, row: Row): SearchableValues[] {
  const ownValues = valuesByRow.get(row) ?? computeValues(kind, row);
  valuesByRow.set(row, ownValues);
  const referencedValues = Object.entries(searchedFields[kind].references).flatMap(
    ([foreignKey, referencedKind]) => {
      const referencedRow = records.get(referencedKind, getText(row, foreignKey));
      return referencedRow ? collectValues(records, referencedKind, referencedRow) : [];
    },
  );
  return [ownValues, ...referencedValues];
}

const collectSiteValues = (records: Records, clientId: string) =>
  records.list('sites', { clientId }).flatMap(site => collectValues(records, 'sites', site));

/** Indexes the local records of `kind`, newest first. A client also matches by its sites. */
export function buildSearchIndex<K extends SearchKind>(records: Records, kind: K): IndexEntry<K>[] {
  return sortByKey(records.list(kind), row => row.createdAt)
    .reverse()
    .map(row => {
      const siteValues = kind === 'clients' ? collectSiteValues(records, row.id) : [];
      return { row, values: [...collectValues(records, kind, row), ...siteValues] };
    });
}

/** The rows that match every term of `searchText`. Text with no terms matches nothing. */
export function findMatches<K extends SearchKind>(index: IndexEntry<K>[], searchText: string) {
  const terms = parseSearchTerms(normalizeText(searchText));
  const isMatch = ({ values }: IndexEntry<K>) =>
    terms.every(({ word, phoneDigits }) =>
      values.some(
        value =>
          value.text.includes(word) || (!!phoneDigits && value.phoneDigits.includes(phoneDigits)),
      ),
    );
  return terms.length > 0 ? index.filter(isMatch).map(entry => entry.row) : [];
}
