import { deburr, sortBy } from 'es-toolkit';

/** Sorts alphabetically, ignoring case and accents. Each sort key is computed once. */
export function sortByText<Item>(items: Item[], getText: (item: Item) => string): Item[] {
  const keyedItems = items.map(item => ({ item, key: deburr(getText(item)).toLowerCase() }));
  return sortBy(keyedItems, ['key']).map(({ item }) => item);
}
