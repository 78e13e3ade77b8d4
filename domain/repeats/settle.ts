import type { Draft } from '../records/draft';

async function listDeletedIds(records: Draft, kind: 'sites' | 'clients'): Promise<string[]> {
  const changes = await records.changesOf(kind);
  return changes.flatMap(({ before, after }) => (before && !after ? before.id : []));
}

/** Clears a deleted site from its repeats, and deletes the repeats of a deleted client. */
export async function settleRepeats(records: Draft): Promise<void> {
  for (const siteId of await listDeletedIds(records, 'sites')) {
    for (const repeat of await records.list('repeatJobs', { siteId })) {
      records.derive('repeatJobs', repeat, { siteId: null });
    }
  }
  for (const clientId of await listDeletedIds(records, 'clients')) {
    await records.removeAll('repeatJobs', { clientId });
  }
}
