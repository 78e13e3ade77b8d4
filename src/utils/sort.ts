import { normalizeText } from '@jobwren/domain/search/terms';

/** A stable ascending sort that calls `getKey` once for each item, not once for each comparison. */
export function sortByKey<Item>(items: Item[], getKey: (item: Item) => string | number): Item[] {
  return items
    .map(item => ({ item, key: getKey(item) }))
    .sort((first, second) => (first.key < second.key ? -1 : first.key > second.key ? 1 : 0))
    .map(({ item }) => item);
}

export const sortNewestFirst = <Item extends { createdAt: string }>(items: Item[]) =>
  sortByKey(items, item => item.createdAt).reverse();

/** Sorts alphabetically, ignoring case and accents. */
export const sortByText = <Item>(items: Item[], getText: (item: Item) => string) =>
  sortByKey(items, item => normalizeText(getText(item)));
