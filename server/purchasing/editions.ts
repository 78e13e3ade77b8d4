import { randomUUID } from 'node:crypto';
import { pipeline } from 'node:stream/promises';
import { chunk } from 'es-toolkit';
import type { Knex } from 'knex';
import type { Client } from 'pg';
import copyStreams from 'pg-copy-streams';
import type { Actor } from '@jobwren/domain/access/roles';
import type { ColumnMapping } from '@jobwren/domain/imports/imports';
import { buildPriceItemId, buildSearchText } from '@jobwren/domain/purchasing/priceItems';
import type { PriceItem } from '@jobwren/domain/purchasing/records';
import type { Row } from '@jobwren/domain/records/collections';
import type { Services } from '../services';

const COPY_BATCH_SIZE = 2000;

export type EditionItem = Omit<PriceItem, 'id' | 'supplierId'>;

export interface NewEdition {
  supplierId: string;
  mapping: ColumnMapping;
  items: EditionItem[];
  reportProgress(fraction: number): void;
}

/** Selects the items of an edition with an index in [`startIndex`, `startIndex` + `count`). */
export const selectEditionItems = (
  db: Knex,
  { businessId, editionId }: { businessId: string; editionId: string },
  startIndex: number,
  count: number,
) =>
  db('price_items')
    .where('business_id', businessId)
    .where('id', '>=', buildPriceItemId(editionId, startIndex))
    .where('id', '<', buildPriceItemId(editionId, startIndex + count));

/** The mapping that the supplier's current edition was imported with. */
export async function findSavedMapping(
  db: Knex,
  { businessId, editionId }: Row<'suppliers'>,
): Promise<ColumnMapping | undefined> {
  const edition = await db('price_editions')
    .where({ business_id: businessId, id: editionId })
    .first('column_mapping as mapping');
  return edition?.mapping;
}

async function copyItems(trx: Knex, businessId: string, editionId: string, edition: NewEdition) {
  function* formatBatches() {
    let index = 0;
    for (const batch of chunk(edition.items, COPY_BATCH_SIZE)) {
      const lines = batch.map(({ code, description, unit, cost }) => {
        const ids = [
          businessId,
          buildPriceItemId(editionId, index++),
          edition.supplierId,
          editionId,
        ];
        return [...ids, code, description, unit, cost, buildSearchText(code, description)].join(
          '\t',
        );
      });
      // Items contain no tab or newline, so the backslash is the only special character of COPY.
      yield `${lines.join('\n').replaceAll('\\', '\\\\')}\n`;
      edition.reportProgress(index / edition.items.length);
    }
  }
  const connection: Client = await trx.client.acquireConnection();
  const copy = copyStreams.from(`copy price_items
    (business_id, id, supplier_id, edition_id, code, description, unit, cost, search_text) from stdin`);
  await pipeline(formatBatches(), connection.query(copy));
}

/** Loads `edition` and makes it current in one transaction. Only the last step takes the business lock. */
export function replaceEdition({ db, ledger }: Services, actor: Actor, edition: NewEdition) {
  const { businessId } = actor;
  const editionId = randomUUID();
  return db.transaction(async trx => {
    await trx('price_editions').insert({
      business_id: businessId,
      id: editionId,
      column_mapping: edition.mapping,
    });
    await copyItems(trx, businessId, editionId, edition);
    await ledger.write(
      actor,
      async ctx =>
        ctx.update('suppliers', await ctx.find('suppliers', edition.supplierId), {
          editionId,
          itemCount: edition.items.length,
          importedAt: ctx.at,
        }),
      trx,
    );
  });
}
