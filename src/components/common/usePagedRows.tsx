import { useState } from 'react';
import { ShowMoreButton } from './ShowMoreButton';

/** Limits the rows that a `Section` renders. `showMoreButton` is false once all are visible. */
export function usePagedRows<Item>(rows: Item[], pageSize: number) {
  const [visibleCount, setVisibleCount] = useState(pageSize);
  const hiddenCount = rows.length - visibleCount;
  return {
    visibleRows: rows.slice(0, visibleCount),
    showMoreButton: hiddenCount > 0 && (
      <ShowMoreButton hiddenCount={hiddenCount} onPress={() => setVisibleCount(visibleCount * 2)} />
    ),
  };
}
