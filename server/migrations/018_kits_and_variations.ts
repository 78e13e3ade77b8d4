import type { Knex } from 'knex';
import { links, syncedTable } from './tables';

export const up = (db: Knex) =>
  db.raw(`
    ${syncedTable('kits', 'name text not null')}

    ${syncedTable(
      'kit_tasks',
      `
      kit_id uuid not null,
      name text not null,
      notes text not null,
      checklist text not null,
      est_hours numeric not null,
      position double precision not null,
      predecessor_ids uuid[] not null`,
    )}
    ${links('kit_tasks', { kit_id: 'kits' })}

    alter table quotes
      add column variation_of_job_id uuid,
      add column variation_task_ids uuid[] not null default '{}';
    ${links('quotes', { variation_of_job_id: 'jobs' })}
  `);
