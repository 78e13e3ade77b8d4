import type { Draft } from '../records/draft';

/** Deletes the files of deleted jobs, leads and quotes. A deleted work record's stay on the job. */
export async function settleFiles(records: Draft): Promise<void> {
  for (const { kind, id } of records.changes().filter(change => !change.row)) {
    if (kind === 'jobs') {
      await records.removeAll('files', { jobId: id });
    } else if (kind === 'leads') {
      await records.removeAll('files', { leadId: id });
    } else if (kind === 'quotes') {
      await records.removeAll('files', { quoteId: id });
    } else if (kind === 'workRecords') {
      for (const file of await records.list('files', { workRecordId: id })) {
        records.derive('files', file, { workRecordId: null });
      }
    }
  }
}
