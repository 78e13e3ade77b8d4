import type { Knex } from 'knex';

export const up = (db: Knex) =>
  db.raw(`
    -- The latest position of each clocked-in user. It is outside the version counter and never syncs.
    create table positions (
      business_id uuid not null,
      user_id uuid not null,
      lat double precision not null,
      lng double precision not null,
      at timestamptz not null,
      primary key (business_id, user_id),
      foreign key (business_id, user_id) references users on delete cascade
    );

    create function delete_position_at_clock_out() returns trigger language plpgsql as $$
    begin
      delete from positions
      where business_id = old.business_id and user_id = old.user_id and not exists (
        select from time_entries
        where business_id = old.business_id and user_id = old.user_id and clock_out is null
      );
      return null;
    end $$;

    -- A trigger covers every way to close an entry: clocking out, an admin's edit and deletion.
    create trigger delete_position_at_clock_out after update or delete on time_entries
      for each row when (old.clock_out is null) execute function delete_position_at_clock_out();

    -- The primary key enforces one alert per task per day, across server processes.
    create table client_alerts (
      business_id uuid not null,
      task_id uuid not null,
      day date not null,
      primary key (business_id, task_id, day),
      foreign key (business_id, task_id) references tasks on delete cascade
    );
  `);
