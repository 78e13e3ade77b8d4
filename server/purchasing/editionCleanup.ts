import type { Draft } from '@jobwren/domain/records/draft';
import type { BackgroundTask } from '../background/task';

/** One job for each edition that `draft` replaces, or whose supplier it deletes. */
export async function findReplacedEditions(draft: Draft) {
  const changes = await draft.changesOf('suppliers');
  return changes.flatMap(({ before, after }) =>
    before?.editionId && before.editionId !== after?.editionId
      ? { businessId: before.businessId, id: before.editionId, runAt: new Date().toISOString() }
      : [],
  );
}

export const deleteEdition: BackgroundTask = async ({ db }, { businessId, id }) => {
  await db('price_items').where({ business_id: businessId, edition_id: id }).delete();
  await db('price_editions').where({ business_id: businessId, id }).delete();
};
