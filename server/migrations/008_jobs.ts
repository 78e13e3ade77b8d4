import type { Knex } from 'knex';

export const up = (db: Knex) =>
  db.raw(`
    alter table line_items add planned_qty numeric, add used_qty numeric;
    alter table mails add file_ids uuid[] not null default '{}';
  `);
