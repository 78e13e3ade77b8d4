import type { Knex } from 'knex';
import type { ServerKnowledge } from '@jobwren/domain/operations/context';

export const PRICE_ITEM_COLUMNS = [
  'id',
  'supplier_id as supplierId',
  'code',
  'description',
  'unit',
  'cost',
];

/** Looks an item up by `supplierId` and `code`, which survive a re-import, or else by `priceItemId`. */
export const priceFinder =
  (db: Knex, businessId: string): ServerKnowledge['findPrice'] =>
  async ({ priceItemId, supplierId, code }) => {
    const editionIds = db('suppliers').where('business_id', businessId).select('edition_id');
    const query = db('price_items').where('business_id', businessId).first(PRICE_ITEM_COLUMNS);
    if (supplierId && code) {
      return query.where({ code }).where('edition_id', editionIds.where('id', supplierId));
    }
    return priceItemId
      ? query.where('id', priceItemId).whereIn('edition_id', editionIds)
      : undefined;
  };
