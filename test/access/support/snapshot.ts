import { existsSync } from 'node:fs';
import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';

function buildSnapshotSql(tables) {
  const copies = tables.map(table => `create table snapshot.${table} as table ${table};`);
  const inserts = tables.map(
    table =>
      `${table}_rows as (insert into ${table} select * from snapshot.${table} where business_id = $1)`,
  );
  const rowVersions = tables.map(table => `select business_id, xmin::text::bigint from ${table}`);
  // PL/pgSQL caches the plans. The inserts are one statement, so their order does not matter.
  return `
    create schema snapshot;
    ${copies.join('')}

    create function snapshot.restore(uuid) returns void language plpgsql as $$ begin
      delete from sync_heads where business_id = $1;
      delete from price_items where business_id = $1;
      with ${inserts.join()} delete from rate_limits;
    end $$;

    create function snapshot.get_checksums() returns json language plpgsql as $$ begin
      return (select json_object_agg(business_id, checksum) from (
        select business_id, sum(xmin) as checksum from (${rowVersions.join(' union all ')}) as versions
        group by business_id) as checksums);
    end $$`;
}

/** Copies every business's rows and files, so that each request can start from the same state. */
export async function takeSnapshot({ services: { db, settings } }) {
  const tables = await db('information_schema.columns')
    .where({ table_schema: 'public', column_name: 'business_id' })
    // A partition's rows are copied through its parent.
    .whereNotIn('table_name', db('pg_class').where('relispartition', true).select('relname'))
    .pluck('table_name');
  await db.raw(buildSnapshotSql(tables));
  const filesCopy = `${settings.FILES_DIR}-snapshot`;
  await cp(settings.FILES_DIR, filesCopy, { recursive: true });

  /** By business id. `xmin` is the transaction that wrote a row, so any write changes the sum. */
  const getChecksums = async () =>
    (await db.raw('select snapshot.get_checksums() as checksums')).rows[0].checksums;
  let cleanChecksums = await getChecksums();

  return {
    async restore() {
      const checksums = await getChecksums();
      const changedIds = Object.keys(cleanChecksums).filter(
        id => checksums[id] !== cleanChecksums[id],
      );
      for (const businessId of changedIds) {
        await db.raw('select snapshot.restore(?)', [businessId]);
        // With background jobs stopped, only the deletion of a business removes stored files.
        if (!existsSync(join(settings.FILES_DIR, businessId))) {
          await cp(filesCopy, settings.FILES_DIR, { recursive: true });
        }
        cleanChecksums = await getChecksums();
      }
    },
    getChecksum: async fixture => (await getChecksums())[fixture.admin.business.id],
    remove: () => rm(filesCopy, { recursive: true }),
  };
}
