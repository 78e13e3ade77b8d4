import type { Knex } from 'knex';

export const up = (db: Knex) =>
  db.raw(`
    create table refused_writes (
      business_id uuid not null references sync_heads on delete cascade,
      user_id uuid not null,
      id uuid not null,
      attempt integer not null,
      -- Not jsonb, which rejects the escaped NUL that a refusal can quote from its input.
      problem json not null,
      primary key (business_id, user_id, id, attempt)
    );
  `);
