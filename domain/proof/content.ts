import { sortBy } from 'es-toolkit';
import { refuse } from '../core/refusal';
import { getLogo } from '../documents/logo';
import { partiesOf } from '../documents/parties';
import { isPhoto } from '../files/fileTypes';
import { nameOf } from '../operations/context';
import type { Row } from '../records/collections';
import { inOrder } from '../records/order';
import type { Source } from '../records/source';
import { mergeVisits } from './visits';

/** Keeps the PDF within the size that mail servers accept. */
const MAX_PROOF_PHOTOS = 100;

/** Reads everything that the proof of work of `jobId` shows, except the photos' content. */
export async function loadProofContent(records: Source, jobId: string) {
  const job = await records.get('jobs', jobId);
  const business = job && (await records.get('business', job.businessId));
  const client = job && (await records.get('clients', job.clientId));
  if (!job || !business || !client) {
    refuse(404, 'common.notFound', nameOf('jobs'));
  }
  const workRecords = sortBy(await records.list('workRecords', { jobId }), ['start']);
  const photos = sortBy((await records.list('files', { jobId })).filter(isPhoto), ['takenAt']);
  return {
    job,
    parties: partiesOf(business, client),
    logo: await getLogo(records),
    siteAddress: (await records.get('sites', job.siteId))?.address ?? null,
    userNames: new Map((await records.list('users')).map(user => [user.id, user.name])),
    tasks: inOrder(await records.list('tasks', { jobId })),
    visits: mergeVisits(await records.list('timeEntries', { jobId }), workRecords),
    workRecords,
    photos: photos.slice(-MAX_PROOF_PHOTOS),
    photoCount: photos.length,
    signatures: sortBy(await records.list('signatures', { jobId }), ['createdAt']),
  };
}

export type ProofContent = Awaited<ReturnType<typeof loadProofContent>>;

export interface ProofPhoto {
  file: Row<'files'>;
  dataUri: string;
}
