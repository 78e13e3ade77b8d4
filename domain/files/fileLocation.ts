import { isPointWithinRadius } from 'geolib';
import type { Row } from '../records/collections';
import type { Source } from '../records/source';

export interface FileLocation {
  lat: number;
  lng: number;
}

export const SITE_RADIUS_METRES = 1000;

/** The pin of the job or lead that `file` belongs to, or of its quote's site or lead. */
async function findSiteLocation(records: Source, file: Row<'files'>): Promise<FileLocation | null> {
  const quote = await records.get('quotes', file.quoteId);
  const site =
    (await records.get('jobs', file.jobId)) ??
    (await records.get('sites', quote?.siteId ?? null)) ??
    (await records.get('leads', quote?.leadId ?? file.leadId));
  return site && site.lat !== null && site.lng !== null ? { lat: site.lat, lng: site.lng } : null;
}

/**
 * Returns the tag of a file added at `position`. A camera photo is always tagged. Another file
 * is untagged when added away from its site, so that the map never shows someone's home.
 */
export async function chooseFileLocation(
  records: Source,
  file: Row<'files'>,
  { lat, lng }: FileLocation,
): Promise<FileLocation | null> {
  const site = file.fromCamera ? null : await findSiteLocation(records, file);
  const isAwayFromSite = site && !isPointWithinRadius({ lat, lng }, site, SITE_RADIUS_METRES);
  return isAwayFromSite ? null : { lat, lng };
}
