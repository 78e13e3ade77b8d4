import type { Knex } from 'knex';

export const up = (db: Knex) =>
  db.raw(`
    alter table business
      add column working_days integer[] not null default '{1,2,3,4,5}',
      add column workday_start text not null default '08:00',
      add column workday_end text not null default '16:00';

    create index on time_entries (business_id, day, user_id);
  `);
