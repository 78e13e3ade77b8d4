import type { Kind } from '../records/collections';
import type { Context } from './context';

const references = new Map<string, Kind>([
  ['accountId', 'accounts'],
  ['assigneeIds', 'users'],
  ['clientId', 'clients'],
  ['dependsOn', 'tasks'],
  ['invoiceId', 'invoices'],
  ['jobId', 'jobs'],
  ['kitId', 'kits'],
  ['leadId', 'leads'],
  ['ownerId', 'users'],
  ['predecessorIds', 'kitTasks'],
  ['quoteId', 'quotes'],
  ['sharedWith', 'users'],
  ['siteId', 'sites'],
  ['supplierId', 'suppliers'],
  ['taskId', 'tasks'],
  ['userId', 'users'],
  ['workRecordId', 'workRecords'],
]);

export const referencedKind = (field: string) => references.get(field);

/** Refuses values that point to a record which this business does not have. */
export async function checkReferences(ctx: Context, values: object): Promise<void> {
  for (const [field, value] of Object.entries(values)) {
    const kind = referencedKind(field);
    if (kind && value) {
      await Promise.all([value].flat().map(id => ctx.related(kind, id, field)));
    }
  }
}
