import type { Knex } from 'knex';

export const up = (db: Knex) =>
  db.raw(`
    alter table files add column from_camera boolean not null default false;
    create index on files (business_id, work_record_id) where work_record_id is not null;
    create index on deletions (business_id, id) where kind = 'files';
  `);
