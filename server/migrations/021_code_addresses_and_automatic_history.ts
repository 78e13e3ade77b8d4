import type { Knex } from 'knex';

export const up = (db: Knex) =>
  db.raw(`
    alter table sign_in_codes add email text;
    update sign_in_codes set email = users.email from users
    where (users.business_id, users.id) = (sign_in_codes.business_id, user_id);
    alter table sign_in_codes alter email set not null;

    alter table history add is_automatic boolean not null default false;
  `);
