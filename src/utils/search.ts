import { compact } from 'es-toolkit';
import { normalizeText } from '@jobwren/domain/search/terms';

/** Matches texts that hold every word of a query, in any order, whatever their case or accents. */
export function matchesWords(query: string) {
  const words = compact(normalizeText(query).split(/\s+/));
  return (...texts: (string | null | undefined)[]) => {
    const all = words.length > 0 ? normalizeText(texts.join(' ')) : '';
    return words.every(word => all.includes(word));
  };
}
