import { pick } from 'es-toolkit';
import { officeStaff } from '../access/roles';
import { derivedId, type Context } from '../operations/context';
import { recordOperations } from '../operations/recordOperations';
import type { Row } from '../records/collections';

export const clientWrites = recordOperations('clients', { roles: officeStaff });

/** The lead's client, made from the lead the first time that it needs one. */
export async function clientOfLead(ctx: Context, lead: Row<'leads'>): Promise<Row<'clients'>> {
  const existing = await ctx.records.get('clients', lead.clientId);
  if (existing) {
    return existing;
  }
  const client = ctx.insert('clients', {
    ...pick(lead, ['email', 'phone', 'address', 'lat', 'lng']),
    id: derivedId(lead.id, 'client'),
    name: lead.contactName || lead.title,
    fromLeadId: lead.id,
  });
  ctx.update('leads', lead, { clientId: client.id });
  return client;
}
