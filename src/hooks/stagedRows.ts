import { useDeferredValue } from 'react';

/**
 * Returns the first `initialCount` rows on mount and whenever `resetKey` changes, and then all of
 * them in a background render, which a keystroke can interrupt.
 */
export function useStagedRows<Item>(rows: Item[], initialCount: number, resetKey: unknown = '') {
  const isSettled = useDeferredValue(resetKey, null) === resetKey;
  return isSettled ? rows : rows.slice(0, initialCount);
}
