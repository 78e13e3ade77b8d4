import type { Knex } from 'knex';

export const up = (db: Knex) =>
  db.raw(`
    alter table work_records add unclocked_minutes integer not null default 0;
    create index on work_records (business_id, start) where unclocked_minutes > 0;

    create table time_totals (
      business_id uuid not null references sync_heads on delete cascade,
      day date not null,
      user_id uuid not null,
      job_id uuid,
      minutes bigint not null,
      cost_cents bigint not null,
      charge_cents bigint not null
    );
    -- Nulls are distinct in a unique index, so time on no job is keyed by its user.
    create unique index on time_totals (business_id, day, user_id, coalesce(job_id, user_id));
  `);
