import type { BackgroundTask } from '../background/task';

export const deleteEdition: BackgroundTask = async ({ db }, { businessId, id }) => {
  await db('price_items').where({ business_id: businessId, edition_id: id }).delete();
  await db('price_editions').where({ business_id: businessId, id }).delete();
};
