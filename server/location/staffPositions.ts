import { keyBy } from 'es-toolkit';
import type { Knex } from 'knex';
import type { Row } from '@jobwren/domain/records/collections';
import type { PrivateRoute, Route } from '../http/route';
import { listPositions } from './positions';

type User = Row<'users'>;

const STAFF_READ_ROUTES = ['GET /staff', 'GET /staff/:id'];

/**
 * Adds `lastLat`, `lastLng` and `lastSeenAt` to the responses of the staff read routes. They are
 * not columns of `users`, where every position would create a version for all phones to sync.
 */
export function addStaffPositions(db: Knex, routes: Route[]): Route[] {
  const extendRoute = (entry: PrivateRoute): PrivateRoute => ({
    ...entry,
    async handle(call) {
      const body = (await entry.handle(call)) as User | { items: User[] };
      const positions = keyBy(await listPositions(db, call.actor.businessId), item => item.userId);
      const addPosition = (user: User) => ({
        ...user,
        lastLat: positions[user.id]?.lat ?? null,
        lastLng: positions[user.id]?.lng ?? null,
        lastSeenAt: positions[user.id]?.at ?? null,
      });
      return 'items' in body ? { ...body, items: body.items.map(addPosition) } : addPosition(body);
    },
  });
  return routes.map(entry =>
    entry.roles && STAFF_READ_ROUTES.includes(entry.route) ? extendRoute(entry) : entry,
  );
}
