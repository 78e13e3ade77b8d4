import { useDeferredValue, useMemo } from 'react';
import type { Row } from '@jobwren/domain/records/collections';
import { normalizePhone } from '@jobwren/domain/sales/contact';
import { memoizeByRow } from '../utils/memoizeByRow';
import { getSearchWords, normalizeText } from '../utils/search';

type ContactRow = Row<'leads' | 'accounts' | 'clients'>;

export const getContactNames = (row: ContactRow) => ({
  title: 'title' in row ? row.title : row.name,
  contactName: 'contactName' in row ? row.contactName : '',
});

const getSearchableText = memoizeByRow((row: ContactRow) => {
  const { title, contactName } = getContactNames(row);
  const texts = [title, contactName, row.address].map(normalizeText);
  return [...texts, row.email, row.phone, normalizePhone(row.phone)].join(' ');
});

/**
 * The rows whose names or contact details contain every word of `searchText`.
 * `getRelatedText` adds normalized text from other records, and must be a stable function.
 */
export function useContactSearch<Item extends ContactRow>(
  rows: Item[],
  searchText: string,
  getRelatedText?: (row: Item) => string,
): Item[] {
  // Deferred, so that a keystroke renders before a long list is filtered.
  const deferredSearchText = useDeferredValue(searchText);
  return useMemo(() => {
    const words = getSearchWords(deferredSearchText);
    const containsWord = (row: Item, word: string) =>
      getSearchableText(row).includes(word) || !!getRelatedText?.(row).includes(word);
    return words.length > 0
      ? rows.filter(row => words.every(word => containsWord(row, word)))
      : rows;
  }, [rows, deferredSearchText, getRelatedText]);
}
