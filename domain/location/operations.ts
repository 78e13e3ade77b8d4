import { everyone } from '../access/roles';
import { refuse } from '../core/refusal';
import { byId, operation } from '../operations/operation';
import { say } from '../text/say';
import { findCoordinates } from './coordinates';
import { coordinateFields } from './positions';

/** Adds coordinates to the actor's own time entry after it was saved. The first coordinates stand. */
export const tagClockIn = operation({
  route: 'POST /time-entries/:id/position',
  title: say('location.tagClockIn'),
  kind: 'timeEntries',
  roles: everyone,
  input: byId.extend(coordinateFields),
  async run(ctx, { id, lat, lng }) {
    const entry = await ctx.find('timeEntries', id);
    if (entry.userId !== ctx.actor.id) {
      refuse(403, 'common.forbidden');
    }
    if (!findCoordinates(entry)) {
      ctx.update('timeEntries', entry, { lat, lng });
    }
    return id;
  },
});

export const locationOperations = [tagClockIn];
