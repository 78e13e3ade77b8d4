import { officeStaff } from '../access/roles';
import { refuse } from '../core/refusal';
import type { Context } from '../operations/context';
import { recordOperations } from '../operations/recordOperations';
import { quoteWrites } from '../quotes/quotes';
import type { Row } from '../records/collections';
import { siteWrites } from './sites';

/** Moves the history of a converted lead or account to its client, and deletes it otherwise. */
async function releaseHistory(ctx: Context, { id, clientId }: Row<'leads' | 'accounts'>) {
  for (const entry of await ctx.records.list('history', { parentId: id })) {
    if (clientId) {
      ctx.update('history', entry, { parentType: 'client', parentId: clientId });
    } else {
      ctx.records.remove('history', entry.id);
    }
  }
}

export const { remove: deleteLead } = recordOperations('leads', {
  roles: officeStaff,
  async removing(ctx, lead) {
    const { records } = ctx;
    const leadId = lead.id;
    for (const quote of await records.list('quotes', { leadId })) {
      const clientId = quote.clientId ?? lead.clientId;
      if (clientId) {
        ctx.update('quotes', quote, { leadId: null, clientId });
      } else {
        await quoteWrites.remove.run(ctx, { id: quote.id });
      }
    }
    for (const client of await records.list('clients', { fromLeadId: leadId })) {
      ctx.update('clients', client, { fromLeadId: null });
    }
    await releaseHistory(ctx, lead);
    await records.removeAll('reminders', { leadId });
    await records.removeAll('notices', { parentId: leadId });
    await records.removeAll('mails', { parentId: leadId });
  },
});

export const { remove: deleteAccount } = recordOperations('accounts', {
  roles: officeStaff,
  async removing(ctx, account) {
    for (const lead of await ctx.records.list('leads', { accountId: account.id })) {
      ctx.update('leads', lead, { accountId: null });
    }
    for (const client of await ctx.records.list('clients', { fromAccountId: account.id })) {
      ctx.update('clients', client, { fromAccountId: null });
    }
    await releaseHistory(ctx, account);
  },
});

export const { remove: deleteClient } = recordOperations('clients', {
  roles: officeStaff,
  async removing(ctx, { id: clientId }) {
    const { records } = ctx;
    if ((await records.list('jobs', { clientId })).length > 0) {
      refuse(409, 'sales.clientHasJobs');
    }
    for (const site of await records.list('sites', { clientId })) {
      await siteWrites.remove.run(ctx, { id: site.id });
    }
    for (const quote of await records.list('quotes', { clientId })) {
      if (quote.leadId) {
        ctx.update('quotes', quote, { clientId: null });
      } else {
        await quoteWrites.remove.run(ctx, { id: quote.id });
      }
    }
    for (const lead of await records.list('leads', { clientId })) {
      ctx.update('leads', lead, { clientId: null });
    }
    for (const account of await records.list('accounts', { clientId })) {
      ctx.update('accounts', account, { clientId: null });
    }
    await records.removeAll('history', { parentId: clientId });
  },
});
