import { intersection, pick } from 'es-toolkit';
import { z } from 'zod';
import { officeStaff } from '../access/roles';
import * as field from '../core/fields';
import { refuseField } from '../core/refusal';
import { derivedId, type Context } from '../operations/context';
import { operation } from '../operations/operation';
import { recordOperations } from '../operations/recordOperations';
import { KIT_LINE_FIELDS, KIT_TASK_FIELDS, kits, MAX_KIT_ITEMS } from './records';

const kitWrites = recordOperations('kits', {
  roles: officeStaff,
  async removing(ctx, kit) {
    await ctx.records.removeAll('lineItems', { parentId: kit.id });
    await ctx.records.removeAll('kitTasks', { kitId: kit.id });
  },
});

export const { update: renameKit, remove: deleteKit } = kitWrites;

async function copyLinesToKit(ctx: Context, kitId: string, lineIds: string[]): Promise<void> {
  for (const [index, lineId] of lineIds.entries()) {
    const line = await ctx.find('lineItems', lineId, 'lineIds');
    if (line.parentType === 'invoice') {
      refuseField('lineIds', 'kits.invoiceLine');
    }
    ctx.insert('lineItems', {
      ...pick(line, [...KIT_LINE_FIELDS, 'qty', 'cost', 'marginPct', 'sell', 'amount']),
      id: derivedId(kitId, lineId),
      parentType: 'kit',
      parentId: kitId,
      position: index + 1,
    });
  }
}

/** A dependency on a task outside `taskIds` is dropped. */
async function copyTasksToKit(ctx: Context, kitId: string, taskIds: string[]): Promise<void> {
  for (const [index, taskId] of taskIds.entries()) {
    const task = await ctx.find('tasks', taskId, 'taskIds');
    ctx.insert('kitTasks', {
      ...pick(task, [...KIT_TASK_FIELDS, 'estHours']),
      id: derivedId(kitId, taskId),
      kitId,
      position: index + 1,
      predecessorIds: intersection(task.dependsOn, taskIds).map(id => derivedId(kitId, id)),
    });
  }
}

/** Creates a kit with copies of `lineIds` and `taskIds`, in the order given. */
export const createKit = operation({
  ...kitWrites.create,
  input: z.strictObject({
    ...kits.editable,
    id: field.id.optional(),
    lineIds: field.ids(MAX_KIT_ITEMS),
    taskIds: field.ids(MAX_KIT_ITEMS),
  }),
  async run(ctx, { lineIds, taskIds, ...kit }) {
    const kitId = await kitWrites.create.run(ctx, kit);
    await copyLinesToKit(ctx, kitId, lineIds);
    await copyTasksToKit(ctx, kitId, taskIds);
    return kitId;
  },
});
