import { refuseField } from '../core/refusal';
import type { Context } from '../operations/context';
import type { Saving } from '../operations/recordOperations';
import type { Row } from '../records/collections';
import type { Draft } from '../records/draft';

/** A new job, or one moved to another site, takes that site's coordinates unless `lat` is given. */
export async function applySite(
  ctx: Context,
  { row, before, given }: Saving<'jobs'>,
): Promise<Row<'jobs'>> {
  if (before && before.siteId === row.siteId) {
    return row;
  }
  const site = await ctx.records.get('sites', row.siteId);
  if (site && site.clientId !== row.clientId) {
    refuseField('siteId', 'jobs.siteOfOtherClient');
  }
  if (typeof given.lat === 'number') {
    return row;
  }
  const { lat, lng } = site ?? (await ctx.related('clients', row.clientId, 'clientId'));
  return { ...row, lat, lng };
}

/** When a site's or client's coordinates change, moves the jobs that still had the old ones. */
export async function settleJobCoordinates(records: Draft): Promise<void> {
  for (const kind of ['sites', 'clients'] as const) {
    for (const { before, after } of await records.changesOf(kind)) {
      if (!before || !after || (before.lat === after.lat && before.lng === after.lng)) {
        continue;
      }
      const where = kind === 'sites' ? { siteId: after.id } : { clientId: after.id, siteId: null };
      for (const job of await records.list('jobs', where)) {
        if (job.lat === before.lat && job.lng === before.lng) {
          records.derive('jobs', job, { lat: after.lat, lng: after.lng });
        }
      }
    }
  }
}
