// A made-up client who accepted online, and follow-ups with one reminder already sent.
import { answerQuoteOnline } from '@jobwren/domain/acceptance/answer';
import { queueDueFollowUps } from '@jobwren/domain/followUps/followUps';
import { loadOffer } from '../../server/acceptance/links';
import { day, type DemoServer, type Firm } from './firm';

async function acceptQuoteOnline({ office }: Firm, { url, services }: DemoServer) {
  const client = await office.post('/clients', {
    name: 'Marguerite O’Dwyer',
    email: 'marguerite@odwyer.example',
    phone: '0491 570 737',
    address: '14 Currawong Close\nCanterbury NSW 2193',
  });
  const { id } = await office.post('/quotes', {
    clientId: client.id,
    title: 'Garden lighting',
    specification: 'Eight low-voltage path lights along the side garden, on a dusk sensor.',
  });
  for (const line of [
    { description: 'Copper path light, 12 V', qty: 8, cost: 64 },
    { description: 'Transformer with dusk sensor', cost: 118 },
    { kind: 'labour', description: 'Licensed electrician', qty: 5, unit: 'h', cost: 48, sell: 105 },
  ]) {
    await office.post('/line-items', { parentType: 'quote', parentId: id, ...line });
  }
  await office.post(`/quotes/${id}/send`, { serverUrl: url });
  await services.ledger.write(office.user, async ctx => {
    const { fingerprint } = await loadOffer(ctx.records, id);
    const answer = { status: 'accepted', name: 'Marguerite O’Dwyer' } as const;
    await answerQuoteOnline(ctx, { quoteId: id, fingerprint }, answer);
  });
}

export async function seedOnlineAnswers(firm: Firm, server: DemoServer): Promise<void> {
  await acceptQuoteOnline(firm, server);
  // The demo has an invoice that is 4 days overdue, so its reminder is due today.
  await firm.admin.patch('/business', { invoiceFollowUpDays: [4, 14, 30], quoteFollowUpDays: [5] });
  await server.services.ledger.write(firm.admin.user, ctx => queueDueFollowUps(ctx, day(0)));
}
