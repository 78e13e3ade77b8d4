import type { Knex } from 'knex';
import { links, syncedTable } from './tables';

export const up = (db: Knex) =>
  db.raw(`
    alter table tasks
      add checklist text not null default '',
      add checklist_ticks jsonb not null default '[]';
    alter table jobs add repeat_job_id uuid;
    alter table mails add attach_proof boolean not null default false;

    ${syncedTable(
      'signatures',
      'job_id uuid not null, user_id uuid not null, name text not null, strokes text not null',
    )}

    ${syncedTable(
      'repeat_jobs',
      `
      source_job_id uuid not null,
      client_id uuid not null,
      site_id uuid,
      created_by uuid not null,
      title text not null,
      description text not null,
      "interval" integer not null check ("interval" > 0),
      unit text not null,
      day_of_month integer not null,
      next_date date not null,
      end_date date,
      lead_days integer not null,
      working_days_only boolean not null,
      status text not null,
      template jsonb not null`,
    )}
    create index on repeat_jobs ((next_date - lead_days)) where status = 'active';

    ${links('signatures', { job_id: 'jobs', user_id: 'users' })}
    ${links('repeat_jobs', { client_id: 'clients', site_id: 'sites', created_by: 'users' })}
    ${links('jobs', { repeat_job_id: 'repeat_jobs' })}
  `);
