import { compact, deburr } from 'es-toolkit';

const ASCII = /^[ -~]*$/;
const plain = (text: string) => (ASCII.test(text) ? text : deburr(text)).toLowerCase();

/** Matches texts that hold every word of a query, in any order, whatever their case or accents. */
export function matchesWords(query: string) {
  const words = compact(plain(query).split(/\s+/));
  return (...texts: (string | null | undefined)[]) => {
    const all = words.length > 0 ? plain(texts.join(' ')) : '';
    return words.every(word => all.includes(word));
  };
}
