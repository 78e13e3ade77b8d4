// Every person, organisation, address and phone number here is made up.
import type { Person } from '../caller';
import { at, type Firm } from './firm';

interface DemoLead {
  daysAgo: number;
  fields: object;
  stage?: 'contacted' | 'lost';
  call?: string;
  /** The sell price of a quote with one line. */
  quoteSell?: number;
}

async function seedLead(owner: Person, { daysAgo, fields, stage, call, quoteSell }: DemoLead) {
  const lead = await owner.post('/leads', { ...fields, updatedAt: at(-daysAgo, '09:20') });
  const updatedAt = at(1 - daysAgo, '14:05');
  if (call) {
    const entry = { parentType: 'lead', parentId: lead.id, kind: 'call', text: call };
    await owner.post('/history', { ...entry, updatedAt: at(1 - daysAgo, '13:55') });
  }
  if (stage) {
    await owner.patch(`/leads/${lead.id}`, { stage, updatedAt });
  }
  if (quoteSell) {
    const quote = await owner.post('/quotes', { leadId: lead.id, updatedAt });
    await owner.post('/line-items', {
      parentType: 'quote',
      parentId: quote.id,
      kind: 'labour',
      description: 'Supply and install as discussed',
      cost: Math.round(quoteSell * 0.65),
      sell: quoteSell,
    });
  }
}

async function seedAccounts({ admin, office }: Firm): Promise<void> {
  const strata = await office.post('/accounts', {
    name: 'Bayline Strata',
    phone: '02 5550 4410',
    email: 'repairs@baylinestrata.example',
    address: 'Level 2, 70 Tram Street, Rozelle NSW 2039',
    updatedAt: at(-30, '10:00'),
  });
  await seedLead(office, {
    daysAgo: 12,
    fields: {
      title: 'Car park LED upgrade',
      accountId: strata.id,
      contactName: 'Carol Whitby',
      phone: '0491 570 006',
      email: 'carol@baylinestrata.example',
      address: '18 Wharf Lane, Balmain NSW 2041',
      lat: -33.8581,
      lng: 151.1803,
      sharedWith: [admin.id],
      reminderAt: at(-1, '15:00'),
    },
    call: 'The committee meets this week. Carol wants the payback figures in writing.',
    quoteSell: 11_280,
  });
  await seedLead(office, {
    daysAgo: 5,
    fields: {
      title: 'Intercom replacement, 12 units',
      accountId: strata.id,
      contactName: 'Carol Whitby',
      address: '4 Figtree Court, Annandale NSW 2038',
      lat: -33.8813,
      lng: 151.1702,
      manualValue: 7400,
    },
    stage: 'contacted',
  });
  await office.post(`/accounts/${strata.id}/convert`, { updatedAt: at(-2, '11:30') });

  const builder = await admin.post('/accounts', {
    name: 'Okoro & Dale Builders',
    phone: '02 5550 4472',
    email: 'office@okorodale.example',
  });
  await seedLead(admin, {
    daysAgo: 8,
    fields: {
      title: 'Duplex new build, full electrical',
      accountId: builder.id,
      contactName: 'Sam Dale',
      phone: '0491 570 313',
      address: '27 Quarry Road, Earlwood NSW 2206',
      lat: -33.9251,
      lng: 151.1268,
      manualValue: 38_000,
      sharedWith: [office.id],
      reminderAt: at(2, '09:00'),
    },
    stage: 'contacted',
    call: 'Plans are with the council. Sam will send the lighting layout.',
  });
}

const householdLeads: DemoLead[] = [
  {
    daysAgo: 1,
    fields: {
      title: 'EV charger in garage',
      contactName: 'Meera Rao',
      phone: '0491 570 156',
      email: 'meera.rao@mail.example',
      address: '9 Myrtle Close, Dulwich Hill NSW 2203',
      lat: -33.9046,
      lng: 151.1391,
      manualValue: 2200,
      reminderAt: at(1, '09:00'),
    },
  },
  {
    daysAgo: 2,
    fields: {
      title: 'Safety switch keeps tripping',
      contactName: 'Joe Ferraro',
      phone: '0491 570 737',
    },
  },
  {
    daysAgo: 9,
    fields: {
      title: 'Rewire 1920s semi',
      contactName: 'Noor Haddad',
      phone: '0491 571 266',
      email: 'noor.haddad@mail.example',
      address: '52 Signal Street, Petersham NSW 2049',
      lat: -33.8944,
      lng: 151.1549,
      reminderAt: at(-2, '10:30'),
    },
    call: 'Old rubber cable throughout. They move in at the end of next month.',
    quoteSell: 14_650,
  },
  {
    daysAgo: 21,
    fields: {
      title: 'Garden lighting',
      contactName: 'Ruth Abara',
      phone: '0491 571 491',
      manualValue: 1850,
    },
    stage: 'lost',
    call: 'Her landscaper is including the lights in his price.',
  },
];

/** Leads at every open stage, two accounts, and a client with two sites. */
export async function seedSales(firm: Firm): Promise<void> {
  await seedAccounts(firm);
  for (const lead of householdLeads) {
    await seedLead(firm.office, lead);
  }
}
