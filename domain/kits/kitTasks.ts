import { without } from 'es-toolkit';
import { officeStaff } from '../access/roles';
import { refuse } from '../core/refusal';
import { checkDependencies } from '../jobs/tasks';
import { recordOperations } from '../operations/recordOperations';
import type { Row } from '../records/collections';
import { nextPosition } from '../records/order';
import { MAX_KIT_ITEMS } from './records';

const toDependencyNode = ({ id, name, predecessorIds }: Row<'kitTasks'>) => ({
  id,
  name,
  dependsOn: predecessorIds,
});

export const kitTaskWrites = recordOperations('kitTasks', {
  roles: officeStaff,
  defaults: {
    position: async (ctx, { kitId }) => nextPosition(await ctx.records.list('kitTasks', { kitId })),
  },
  async prepare(ctx, { row, before }) {
    const siblings = await ctx.records.list('kitTasks', { kitId: row.kitId });
    if (!before && siblings.length >= MAX_KIT_ITEMS) {
      refuse(422, 'kits.tooManyItems', { limit: MAX_KIT_ITEMS });
    }
    checkDependencies(toDependencyNode(row), siblings.map(toDependencyNode), 'predecessorIds');
    return row;
  },
  async removing(ctx, { id, kitId }) {
    for (const sibling of await ctx.records.list('kitTasks', { kitId })) {
      ctx.records.derive('kitTasks', sibling, {
        predecessorIds: without(sibling.predecessorIds, id),
      });
    }
  },
});
