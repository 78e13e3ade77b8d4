import { findCoordinates, getDistanceMetres, type Coordinates } from '../location/coordinates';
import type { Row } from '../records/collections';
import type { Source } from '../records/source';

const SITE_RADIUS_METRES = 1000;

/** The pin of the job or lead that `file` belongs to, or of its quote's site or lead. */
async function findSiteLocation(records: Source, file: Row<'files'>): Promise<Coordinates | null> {
  const quote = await records.get('quotes', file.quoteId);
  return findCoordinates(
    await records.get('jobs', file.jobId),
    await records.get('sites', quote?.siteId ?? null),
    await records.get('leads', quote?.leadId ?? file.leadId),
  );
}

/**
 * Returns the tag of a file added at `position`. A camera photo is always tagged. Another file
 * is untagged when added away from its site, such as in the office or at home.
 */
export async function chooseFileLocation(
  records: Source,
  file: Row<'files'>,
  position: Coordinates,
): Promise<Coordinates | null> {
  const site = file.fromCamera ? null : await findSiteLocation(records, file);
  const isAwayFromSite = site && getDistanceMetres(position, site) > SITE_RADIUS_METRES;
  return isAwayFromSite ? null : position;
}
