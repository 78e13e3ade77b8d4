import {
  timelineKinds,
  timelineRelations,
  type TimelineParent,
} from '@jobwren/domain/messages/timeline';
import { collections } from '@jobwren/domain/records/collections';
import { rootKinds } from '@jobwren/domain/records/families';
import { useArchivedRecords } from './archivedRecords';
import { useLocal, useRecord } from './local';
import { useNewestRows } from './newestRows';

const INITIAL_ENTRY_COUNT = 10;

/** The history of a record and of its related records, newest first. */
export function useTimeline({ parentType, parentId }: TimelineParent) {
  const localEntries = useLocal(['timeline', parentType, parentId], records => {
    const relatedIds = timelineRelations[parentType]
      .flatMap(({ kind, foreignKey }) => records.list(kind, { [foreignKey]: parentId }))
      .map(record => record.id);
    return [parentId, ...relatedIds].flatMap(id => records.list('history', { parentId: id }));
  });
  const parentKind = timelineKinds[parentType];
  const isSynced = !!useRecord(parentKind, parentId)?.version;
  const archive = useArchivedRecords('history', {
    path: `${collections[parentKind].path}/${parentId}/timeline`,
    // A lead, quote or job is stored with all its history, so it has no archived entries.
    enabled: isSynced && !rootKinds.includes(parentKind),
  });
  return { ...useNewestRows(localEntries, archive, INITIAL_ENTRY_COUNT), archive };
}
