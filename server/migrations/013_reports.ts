import type { Knex } from 'knex';

export const up = (db: Knex) =>
  db.raw(`
    create index on line_items (business_id, updated_at)
      where parent_type = 'job' and (ordered or used);
    create index on work_records (business_id, start);
    create index on time_entries (business_id, job_id, user_id, clock_in) include (clock_out, flag)
      where job_id is not null;
    create index on jobs (business_id) where owing <> 0;
    create index on leads (business_id) where stage not in ('won', 'lost');
  `);
