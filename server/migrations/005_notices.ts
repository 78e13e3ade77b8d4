import type { Knex } from 'knex';

// Deleting a record deletes the notices that reference it.
export const up = (db: Knex) => db.raw('create index on notices (business_id, parent_id)');
