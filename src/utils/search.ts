import { compact, deburr } from 'es-toolkit';

const ASCII = /^[ -~]*$/;

/** Converts `text` to lower case without accents. */
export const normalizeText = (text: string) =>
  (ASCII.test(text) ? text : deburr(text)).toLowerCase();

export const getSearchWords = (query: string) => compact(normalizeText(query).split(/\s+/));

/** Matches texts that hold every word of a query, in any order, whatever their case or accents. */
export function matchesWords(query: string) {
  const words = getSearchWords(query);
  return (...texts: (string | null | undefined)[]) => {
    const all = words.length > 0 ? normalizeText(texts.join(' ')) : '';
    return words.every(word => all.includes(word));
  };
}
