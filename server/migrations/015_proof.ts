import type { Knex } from 'knex';

export const up = (db: Knex) =>
  db.raw(`
    alter table tasks
      add checklist text not null default '',
      add checklist_ticks jsonb not null default '[]';
  `);
