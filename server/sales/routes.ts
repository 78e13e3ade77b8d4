import type { Knex } from 'knex';
import { z } from 'zod';
import { officeStaff } from '@jobwren/domain/access/roles';
import * as field from '@jobwren/domain/core/fields';
import {
  timelineKinds,
  timelineRelations,
  type TimelineParent,
} from '@jobwren/domain/messages/timeline';
import { collections, type Kind } from '@jobwren/domain/records/collections';
import { sqlName } from '../db/tables';
import { route, type Route } from '../http/route';
import { listInput, listRecords, type PageSource } from '../records/listing';
import { selectPage } from '../records/pageQuery';
import { findVisible } from '../records/routes';
import type { Services } from '../services';

/** Selects the ids of all records whose history is part of the timeline of `parentId`. */
function selectTimelineIds(db: Knex, businessId: string, { parentType, parentId }: TimelineParent) {
  const selectIds = (kind: Kind, column: string) =>
    db(sqlName(kind)).select('id').where('business_id', businessId).where(column, parentId);
  return selectIds(timelineKinds[parentType], 'id').unionAll(
    timelineRelations[parentType].map(({ kind, foreignKey }) =>
      selectIds(kind, sqlName(foreignKey)),
    ),
  );
}

function createTimelineRoute({ db, ledger }: Services, parentType: 'account' | 'client'): Route {
  const parentKind = timelineKinds[parentType];
  return route({
    route: `GET ${collections[parentKind].path}/:id/timeline`,
    title: `The history of one ${parentType} and of its related records, newest first`,
    roles: officeStaff,
    input: listInput.extend({ id: field.id }),
    output: z.object({ items: z.array(collections.history.schema), next: z.string().nullable() }),
    async handle({ actor, input: { id: parentId, ...listOptions } }) {
      const records = ledger.recordsOf(actor);
      await findVisible(records, actor, parentKind, parentId);
      const timelineIds = selectTimelineIds(db, actor.businessId, { parentType, parentId });
      const source: PageSource = {
        recordsOf: () => records,
        page: async ({ businessId }, kind, query) =>
          selectPage(db, businessId, kind, query).whereIn('parent_id', timelineIds),
      };
      return listRecords(source, actor, 'history', listOptions);
    },
  });
}

export const createSalesRoutes = (services: Services): Route[] => [
  createTimelineRoute(services, 'account'),
  createTimelineRoute(services, 'client'),
];
