// Quotes in every open status, and a logo. The clients and the prices are made up.
import sharp from 'sharp';
import type { Person } from '../caller';
import { day, type Firm } from './firm';

const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="240" height="240">
  <rect width="240" height="240" rx="56" fill="#14284b"/>
  <path d="M138 34 62 136h48l-10 70 78-104h-50z" fill="#fbbf24"/>
</svg>`;

const createLabourLine = (qty: number) => ({
  kind: 'labour',
  description: 'Licensed electrician',
  qty,
  unit: 'h',
  cost: 48,
  sell: 105,
});

const CERTIFICATE_LINE = { kind: 'sundry', description: 'Compliance certificate', sell: 85 };

async function createQuote(office: Person, client: object, quote: object, lines: object[]) {
  const { id: clientId } = await office.post('/clients', client);
  const { id } = await office.post('/quotes', { ...quote, clientId });
  for (const line of lines) {
    await office.post('/line-items', { parentType: 'quote', parentId: id, ...line });
  }
  return id;
}

async function uploadLogo(admin: Person) {
  const png = await sharp(Buffer.from(LOGO_SVG)).png().toBuffer();
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(png)]), 'logo.png');
  await admin.post('/logos', form);
}

export async function seedQuotes({ admin, office, sparky, apprentice }: Firm): Promise<void> {
  await uploadLogo(admin);

  const draftId = await createQuote(
    office,
    {
      name: 'Linh and David Trần',
      email: 'linh.tran@household.example',
      phone: '02 5550 0168',
      address: '27 Bellbird Avenue\nEarlwood NSW 2206',
    },
    {
      title: 'Switchboard upgrade and EV charger',
      specification:
        'Replace the ceramic fuse board with an 18-pole switchboard, with a safety switch on every circuit.\nRun a dedicated 32 A circuit to the garage, then mount and commission a 7 kW charger.\nThe power will be off for about four hours.',
    },
    [
      { description: 'Switchboard enclosure, 18 pole', cost: 148 },
      { description: 'RCBO safety switch, 20 A', qty: 8, cost: 31.2 },
      { description: 'EV wall charger, 7 kW', cost: 890, marginPct: 15 },
      { description: 'Twin and earth cable, 6 mm²', qty: 22, unit: 'm', cost: 5.6 },
      createLabourLine(9),
      CERTIFICATE_LINE,
    ],
  );
  const switchboardTask = await office.post('/tasks', {
    quoteId: draftId,
    name: 'Replace switchboard',
    estHours: 5,
    assigneeIds: [sparky.id],
  });
  await office.post('/tasks', {
    quoteId: draftId,
    name: 'Install charger',
    estHours: 4,
    assigneeIds: [sparky.id, apprentice.id],
    dependsOn: [switchboardTask.id],
  });

  const sentId = await createQuote(
    office,
    {
      name: 'Paperbark Early Learning',
      email: 'director@paperbark.example',
      address: '5 Chalk Street\nPetersham NSW 2049',
    },
    {
      title: 'LED lighting for three playrooms',
      specification: 'Replace 24 fluorescent fittings with dimmable LED panels, on a Saturday.',
      layout: 'unpriced',
    },
    [
      { description: 'LED panel, 1200 × 300, dimmable', qty: 24, cost: 46.4 },
      createLabourLine(12),
      { kind: 'sundry', description: 'Recycling of old tubes', cost: 60, sell: 75 },
    ],
  );
  await office.post(`/quotes/${sentId}/send`);

  const expiredId = await createQuote(
    office,
    { name: 'Gordon Whitlock', address: '90 Shed Road\nTempe NSW 2044' },
    { title: 'Power to the workshop', expiryDate: day(-4) },
    [{ description: 'Sub-board, 8 pole', cost: 96 }, createLabourLine(6), CERTIFICATE_LINE],
  );
  await office.post(`/quotes/${expiredId}/hand-over`);
}
