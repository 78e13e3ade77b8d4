import { adminOnly } from '../access/roles';
import type { Context } from '../operations/context';
import { recordOperations } from '../operations/recordOperations';
import type { Source } from '../records/source';

/** The business's logo as a data URI, or null if it has none. */
export async function getLogo(records: Source): Promise<string | null> {
  const [logo] = await records.list('logos');
  return logo?.dataUri ?? null;
}

export async function replaceLogo(ctx: Context, dataUri: string) {
  await ctx.records.removeAll('logos', {});
  return ctx.insert('logos', { dataUri });
}

export const { remove: removeLogo } = recordOperations('logos', { roles: adminOnly });
