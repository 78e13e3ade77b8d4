import { compact, deburr } from 'es-toolkit';

/** The kinds that the app's search screen covers. */
export const searchKinds = ['clients', 'jobs', 'leads', 'quotes', 'invoices'] as const;
export type SearchKind = (typeof searchKinds)[number];

export const MAX_SEARCH_LENGTH = 200;
const MAX_TERM_COUNT = 12;

/** Punctuation and currency signs, without which "O’Brien" matches "obrien". */
const IGNORED_CHARACTERS = /[\u2010-\u2015'’.,#()$£€+-]/g;
const ASCII = /^[ -~]*$/;

const PHONE_WORD = /^[\d\u2010-\u2015.()+-]+$/;
const COUNTRY_CODE = /^\+\d{1,3}(?=\D)/;
const MIN_PHONE_DIGITS = 3;
// Comparing only the last digits ignores the country and area codes that a stored number may lack.
const MAX_PHONE_DIGITS = 8;

/** A record matches a term if its text contains `word` or its phone number contains `phoneDigits`. */
export interface SearchTerm {
  word: string;
  phoneDigits: string | null;
}

/** Converts `text` to lower case without accents. */
export const normalizeText = (text: string) =>
  (ASCII.test(text) ? text : deburr(text)).toLowerCase();

export const normalizeSearchText = (text: string) =>
  normalizeText(text).replace(IGNORED_CHARACTERS, '');

export const getDigits = (text: string) => text.replace(/\D/g, '');

function getSignificantDigits(phone: string): string | null {
  const digits = getDigits(phone.replace(COUNTRY_CODE, '')).replace(/^0+/, '');
  return digits.length >= MIN_PHONE_DIGITS ? digits.slice(-MAX_PHONE_DIGITS) : null;
}

/** Returns one term for each word. The numeric words together are also read as one phone number. */
export function parseSearchTerms(searchText: string): SearchTerm[] {
  const words = compact(searchText.split(/\s+/)).slice(0, MAX_TERM_COUNT);
  const phoneDigits = getSignificantDigits(words.filter(word => PHONE_WORD.test(word)).join(' '));
  return words
    .map(word => ({
      word: normalizeSearchText(word),
      phoneDigits: PHONE_WORD.test(word) ? phoneDigits : null,
    }))
    .filter(term => term.word !== '');
}
