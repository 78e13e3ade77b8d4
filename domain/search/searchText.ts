import { compact, uniq } from 'es-toolkit';
import { fieldOf, type Row } from '../records/collections';
import { searchedFields, type SearchedKind } from './fields';
import { getDigits, normalizeSearchText, type SearchTerm } from './terms';

/** The zero padding of a document number. Removing it lets "INV42" find "INV-0042". */
const ZERO_PADDING = /(^|\D)0+/g;

/** What search terms are matched against, on the phone and on the server. */
export interface SearchText {
  words: string;
  phoneDigits: string;
}

const getText = (row: Row, field: string) => (fieldOf(row, field) as string | null) ?? '';

/** The search text of the fields of `row`, without the records that it references. */
export function buildOwnSearchText(kind: SearchedKind, row: Row): SearchText {
  const { textFields, hasPhone } = searchedFields[kind];
  const texts = textFields.map(field => getText(row, field));
  const unpaddedNumber = getText(row, 'number').replace(ZERO_PADDING, '$1');
  return {
    words: normalizeSearchText([...texts, unpaddedNumber].join(' ')),
    phoneDigits: hasPhone ? getDigits(getText(row, 'phone')) : '',
  };
}

export const listSearchedReferences = (kind: SearchedKind, row: Row) =>
  Object.entries(searchedFields[kind].references)
    .map(([foreignKey, referencedKind]) => ({ kind: referencedKind, id: getText(row, foreignKey) }))
    .filter(reference => reference.id);

export const mergeSearchTexts = (texts: SearchText[]): SearchText => ({
  words: uniq(texts.map(text => text.words)).join(' '),
  phoneDigits: uniq(compact(texts.map(text => text.phoneDigits))).join(' '),
});

export const matchesTerm = (text: SearchText, { word, phoneDigits }: SearchTerm) =>
  text.words.includes(word) || (!!phoneDigits && text.phoneDigits.includes(phoneDigits));
