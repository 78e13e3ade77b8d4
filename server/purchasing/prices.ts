import type { Knex } from 'knex';
import type { ServerKnowledge } from '@jobwren/domain/operations/context';

export const priceFinder =
  (db: Knex, businessId: string): ServerKnowledge['findPrice'] =>
  async ({ supplierId, code }) =>
    supplierId && code
      ? db('price_items')
          .where({ business_id: businessId, code })
          .where(
            'edition_id',
            db('suppliers').where({ business_id: businessId, id: supplierId }).select('edition_id'),
          )
          .first('id', 'supplier_id as supplierId', 'code', 'description', 'unit', 'cost')
      : undefined;
