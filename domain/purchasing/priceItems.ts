import { compact, deburr, uniq } from 'es-toolkit';
import type { PriceItem } from './records';

/** `cost` is null for field users. */
export type PriceSearchResult = Omit<PriceItem, 'cost'> & { cost: string | null };

export type PriceTuple = [code: string, description: string, unit: string, cost?: string];

/**
 * Consecutive items of an edition. Both texts have one newline-prefixed line per item, so that a
 * phone searches them with `indexOf` and parses only the matches.
 */
export interface EditionPage {
  startIndex: number;
  /** The `startIndex` of the following page, or null on the last page. */
  nextIndex: number | null;
  /** Each line is the result of `buildSearchText`. */
  searchLines: string;
  /** Each line is a `PriceTuple` as JSON. */
  itemLines: string;
}

const INDEX_DIGITS = 8;

/** An item's id is its edition's id with `index` in the last 8 hex digits, so phones store no ids. */
export const buildPriceItemId = (editionId: string, index: number) =>
  editionId.slice(0, -INDEX_DIGITS) + index.toString(16).padStart(INDEX_DIGITS, '0');

const PRINTABLE_ASCII = /^[ -~]*$/;

const normalizeText = (text: string) =>
  (PRINTABLE_ASCII.test(text) ? text : deburr(text.normalize('NFKD')))
    .toLowerCase()
    // iOS Smart Punctuation types curly quotes for inch and foot marks.
    .replace(/[“”]/g, '"')
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ');

/**
 * The text that search words are matched against; it starts with `code`. "2.5mm" also matches
 * "2.5 mm", and "cu15" matches the code "CU-15".
 */
export function buildSearchText(code: string, description: string): string {
  const normalizedCode = normalizeText(code);
  return uniq([
    normalizedCode,
    normalizeText(description).replace(/(\d) (?=[a-z]{1,3}\d?\b)/g, '$1'),
    normalizedCode.replace(/[-_./ ]/g, ''),
  ]).join(' ');
}

/** The normalized words of `query`, longest (most selective) first. */
export const parseSearchWords = (query: string) =>
  uniq(compact(normalizeText(query).split(' '))).sort((a, b) => b.length - a.length);

/** `query` in the form that a search text starts with when `query` is a prefix of its code. */
export const parseCodePrefix = (query: string) => normalizeText(query).trim();
