import { z } from 'zod';
import { everyone } from '@jobwren/domain/access/roles';
import { refuse } from '@jobwren/domain/core/refusal';
import { getMeasuredAt, positionInput, teamPosition } from '@jobwren/domain/location/positions';
import { route, type Route } from '../http/route';
import type { Services } from '../services';
import { queueClientAlerts } from './clientAlerts';
import { deletePosition, listPositions, savePosition } from './positions';

export const createLocationRoutes = (services: Services): Route[] => [
  route({
    route: 'POST /positions',
    title: 'Report your position while clocked in',
    roles: everyone,
    input: positionInput,
    output: teamPosition,
    async handle({ actor, input }) {
      const { lat, lng, accuracy } = input;
      const position = { userId: actor.id, lat, lng, at: getMeasuredAt(input, Date.now()) };
      if (!(await savePosition(services.db, actor, position))) {
        refuse(409, 'location.notClockedIn');
      }
      await queueClientAlerts(services, actor, { ...position, accuracy });
      return position;
    },
  }),
  route({
    route: 'GET /positions',
    title: 'The latest position of each clocked-in staff member',
    roles: everyone,
    output: z.object({ items: z.array(teamPosition) }),
    handle: async ({ actor }) => ({ items: await listPositions(services.db, actor.businessId) }),
  }),
  route({
    route: 'DELETE /positions',
    title: 'Remove your position from the team map',
    roles: everyone,
    status: 204,
    async handle({ actor, response }) {
      await deletePosition(services.db, actor);
      response.end();
    },
  }),
];
