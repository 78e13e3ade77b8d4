import { orderBy } from 'es-toolkit';
import { timelineRelations, type TimelineParent } from '@jobwren/domain/messages/timeline';
import { useLocal } from './local';

/** The local history entries of a record and its related records, newest first. */
export const useTimelineEntries = ({ parentType, parentId }: TimelineParent) =>
  useLocal(['timeline', parentType, parentId], records => {
    const relatedIds = timelineRelations[parentType]
      .flatMap(({ kind, foreignKey }) => records.list(kind, { [foreignKey]: parentId }))
      .map(record => record.id);
    const entries = [parentId, ...relatedIds].flatMap(id =>
      records.list('history', { parentId: id }),
    );
    return orderBy(entries, ['createdAt', 'id'], ['desc', 'desc']);
  });
