import { pick, sortBy } from 'es-toolkit';
import { officeStaff } from '../access/roles';
import * as field from '../core/fields';
import { refuse } from '../core/refusal';
import { addHistory } from '../messages/history';
import { derivedId, type Context } from '../operations/context';
import { byId, operation } from '../operations/operation';
import type { Row } from '../records/collections';
import { say } from '../text/say';
import { isSameAddress } from './contact';

type Lead = Row<'leads'>;
type Client = Row<'clients'>;

/** Returns the id of the client's site at the lead's location, or null for the client's own address. */
async function ensureLeadSite(ctx: Context, lead: Lead, clientId: string): Promise<string | null> {
  const client = await ctx.related('clients', clientId);
  const isClientCopyOfLead = client.fromLeadId === lead.id && !client.fromAccountId;
  if (isClientCopyOfLead || (!lead.address && lead.lat === null)) {
    return null;
  }
  const pin = pick(lead, ['lat', 'lng']);
  const address = lead.address || lead.title;
  if (isSameAddress(address, client.address)) {
    if (client.lat === null) {
      ctx.update('clients', client, pin);
    }
    return null;
  }
  const id = derivedId(lead.id, 'site');
  const sites = await ctx.records.list('sites', { clientId });
  const site =
    sites.find(existing => existing.id === id || isSameAddress(address, existing.address)) ??
    ctx.insert('sites', { id, clientId, address });
  if (site.lat === null) {
    ctx.update('sites', site, pin);
  }
  return site.id;
}

/** Links a lead and its unconverted quotes to a client. The client's timeline then includes the lead's. */
async function linkLead(ctx: Context, lead: Lead, clientId: string): Promise<void> {
  ctx.update('leads', lead, { clientId });
  const siteId = await ensureLeadSite(ctx, lead, clientId);
  for (const quote of await ctx.records.list('quotes', { leadId: lead.id })) {
    const hasOtherClient = quote.clientId !== null && quote.clientId !== clientId;
    if (quote.status !== 'converted' && !hasOtherClient) {
      ctx.update('quotes', quote, { clientId, siteId: quote.siteId ?? siteId });
    }
  }
}

async function linkAccount(ctx: Context, account: Row<'accounts'>, client: Client): Promise<void> {
  ctx.update('accounts', account, { clientId: client.id });
  const leads = await ctx.records.list('leads', { accountId: account.id, clientId: null });
  // Leads at one address share a site. A fixed order gives it the same id on the phone and the server.
  for (const lead of sortBy(leads, ['createdAt', 'id'])) {
    await linkLead(ctx, lead, client.id);
  }
}

function insertAccountClient(ctx: Context, account: Row<'accounts'>, lead?: Lead): Client {
  return ctx.insert('clients', {
    ...pick(account, ['name', 'address']),
    id: derivedId(account.id, 'client'),
    contactName: lead?.contactName ?? '',
    phone: account.phone || (lead?.phone ?? ''),
    email: account.email || (lead?.email ?? ''),
    fromAccountId: account.id,
    fromLeadId: lead?.id ?? null,
  });
}

export const getLeadClientName = (lead: Lead) => lead.contactName || lead.title;

function insertLeadClient(ctx: Context, lead: Lead): Client {
  return ctx.insert('clients', {
    ...pick(lead, ['email', 'phone', 'address', 'lat', 'lng']),
    id: derivedId(lead.id, 'client'),
    name: getLeadClientName(lead),
    fromLeadId: lead.id,
  });
}

/**
 * Returns the lead's client, and converts the lead first if it has none. The client of a lead
 * with an account is that account. `existingClient` is used in place of a new client.
 */
export async function ensureLeadClient(
  ctx: Context,
  lead: Lead,
  existingClient?: Client,
): Promise<Client> {
  const account = await ctx.records.get('accounts', lead.accountId);
  const linkedClientId = lead.clientId ?? account?.clientId;
  if (linkedClientId) {
    await linkLead(ctx, lead, linkedClientId);
    return ctx.related('clients', linkedClientId);
  }
  const client =
    existingClient ??
    (account ? insertAccountClient(ctx, account, lead) : insertLeadClient(ctx, lead));
  await (account ? linkAccount(ctx, account, client) : linkLead(ctx, lead, client.id));
  const text = say('sales.converted', { name: client.name });
  addHistory(ctx, { parentType: 'lead', parentId: lead.id, kind: 'status', text });
  return ctx.related('clients', client.id);
}

const conversion = {
  title: say('sales.convert'),
  kind: 'clients',
  roles: officeStaff,
  seals: true,
  /** `clientId` names an existing client to link to, in place of creating one. */
  input: byId.extend({ clientId: field.id.optional() }),
} as const;

export const convertLead = operation({
  ...conversion,
  route: 'POST /leads/:id/convert',
  async run(ctx, { id, clientId }) {
    const lead = await ctx.find('leads', id);
    if (lead.clientId) {
      refuse(409, 'sales.leadAlreadyConverted');
    }
    const existingClient = clientId ? await ctx.find('clients', clientId, 'clientId') : undefined;
    return (await ensureLeadClient(ctx, lead, existingClient)).id;
  },
});

export const convertAccount = operation({
  ...conversion,
  route: 'POST /accounts/:id/convert',
  async run(ctx, { id, clientId }) {
    const account = await ctx.find('accounts', id);
    if (account.clientId) {
      refuse(409, 'sales.accountAlreadyConverted');
    }
    const client = clientId
      ? await ctx.find('clients', clientId, 'clientId')
      : insertAccountClient(ctx, account);
    await linkAccount(ctx, account, client);
    const text = say('sales.converted', { name: client.name });
    addHistory(ctx, { parentType: 'account', parentId: id, kind: 'status', text });
    return client.id;
  },
});
