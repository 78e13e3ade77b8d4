import type { Knex } from 'knex';

export const up = (db: Knex) =>
  db.raw(`
    create index on line_items (business_id, updated_at)
      where parent_type = 'job' and (ordered or used);
    create index on jobs (business_id) where owing <> 0;
    create index on leads (business_id) where stage not in ('won', 'lost');
  `);
