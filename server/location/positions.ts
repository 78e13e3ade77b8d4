import type { Knex } from 'knex';
import type { Actor } from '@jobwren/domain/access/roles';
import type { TeamPosition } from '@jobwren/domain/location/positions';

async function upsertIfClockedIn(
  db: Knex,
  actor: Actor,
  { lat, lng, at }: Omit<TeamPosition, 'userId'>,
): Promise<boolean> {
  // `for share` makes a concurrent clock-out wait, so that it deletes this position too.
  const { rowCount } = await db.raw(
    `with open_entry as (
       select business_id, user_id from time_entries
       where business_id = :businessId and user_id = :userId and clock_out is null
       limit 1 for share
     ), saved as (
       insert into positions select business_id, user_id, :lat, :lng, :at from open_entry
       on conflict (business_id, user_id)
       do update set lat = excluded.lat, lng = excluded.lng, at = excluded.at
       where positions.at <= excluded.at
     )
     select from open_entry`,
    { businessId: actor.businessId, userId: actor.id, lat, lng, at },
  );
  return rowCount > 0;
}

/** Stores `position` unless a later one is stored. Returns false if the actor is not clocked in. */
export async function savePosition(
  db: Knex,
  actor: Actor,
  position: Omit<TeamPosition, 'userId'>,
): Promise<boolean> {
  // A concurrent task switch opens an entry that only the second statement's snapshot contains.
  return (await upsertIfClockedIn(db, actor, position)) || upsertIfClockedIn(db, actor, position);
}

export async function deletePosition(db: Knex, actor: Actor): Promise<void> {
  await db('positions').where({ business_id: actor.businessId, user_id: actor.id }).delete();
}

export function listPositions(db: Knex, businessId: string): Promise<TeamPosition[]> {
  return db('positions')
    .join('users', { 'users.business_id': 'positions.business_id', 'users.id': 'user_id' })
    .where({ 'positions.business_id': businessId, active: true })
    .orderBy('name')
    .select('user_id as userId', 'lat', 'lng', 'at');
}
