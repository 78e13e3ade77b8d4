import { orderBy } from 'es-toolkit';
import { useState } from 'react';
import type { Kind, Row } from '@jobwren/domain/records/collections';
import type { ArchiveResult } from './archivedRecords';

const ROW_COUNT_STEP = 20;

/** Merges local and archived rows, newest first. `showMore` is undefined when all rows are shown. */
export function useNewestRows<K extends Kind>(
  localRows: Row<K>[],
  archive: ArchiveResult<K>,
  initialRowCount: number,
) {
  const [rowCount, setRowCount] = useState(initialRowCount);
  const allRows = orderBy([...localRows, ...archive.rows], ['createdAt', 'id'], ['desc', 'desc']);
  const hasMorePages = archive.status === 'partial';

  async function showMore() {
    const nextRowCount = rowCount + ROW_COUNT_STEP;
    // An unfetched row can be newer than a local row, so the archive alone must cover nextRowCount.
    if (hasMorePages && archive.rows.length < nextRowCount) {
      await archive.loadMore();
    }
    setRowCount(nextRowCount);
  }

  return {
    rows: allRows.slice(0, rowCount),
    showMore: allRows.length > rowCount || hasMorePages ? showMore : undefined,
  };
}
