import type { Ref, Row } from '../records/collections';

/** The record that a file belongs to. A work record's photos also belong to its job. */
export type FileParent =
  { jobId: string; workRecordId?: string } | { leadId: string } | { quoteId: string };

export function getParentRef(file: Row<'files'>): Ref<'jobs' | 'leads' | 'quotes'> {
  if (file.jobId) {
    return { kind: 'jobs', id: file.jobId };
  }
  if (file.leadId) {
    return { kind: 'leads', id: file.leadId };
  }
  if (file.quoteId) {
    return { kind: 'quotes', id: file.quoteId };
  }
  throw new Error(`File id=${file.id} has no jobId, leadId or quoteId`);
}

export function getFileParent(file: Row<'files'>): FileParent {
  const { kind, id } = getParentRef(file);
  return { jobs: { jobId: id }, leads: { leadId: id }, quotes: { quoteId: id } }[kind];
}
