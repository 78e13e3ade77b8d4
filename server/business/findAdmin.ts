import type { Knex } from 'knex';
import type { Actor } from '@jobwren/domain/access/roles';

/** The longest-serving active admin: the actor of a write that no signed-in user starts. */
export const findAdmin = (db: Knex, businessId: string): Promise<Actor> =>
  db('users')
    .where({ business_id: businessId, role: 'admin', active: true })
    .whereNotNull('joined_at')
    .orderBy('created_at')
    .first('id', 'business_id as businessId', 'role');
