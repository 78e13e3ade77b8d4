// The suppliers, their products and their prices are made up.
import { formatCsv } from '@jobwren/domain/core/csv';
import type { Person } from '../caller';
import { at, day, type Firm } from './firm';
import { winJob } from './wonWork';

type Product = [code: string, description: string, unit: string, cost: number];

const products: Product[] = [
  ...[1, 1.5, 2.5, 4, 6, 10].map((area): Product => [
    `TE-${area * 10}`,
    `Twin and earth cable ${area} mm²`,
    'm',
    0.34 + area * 0.6,
  ]),
  ...[6, 10, 16, 20, 25, 32, 40].flatMap((amps): Product[] => [
    [`MCB-${amps}`, `Circuit breaker 1 pole ${amps} A`, 'each', 6.2 + amps * 0.05],
    [`RCBO-${amps}`, `RCBO 1 pole ${amps} A 30 mA`, 'each', 27.5 + amps * 0.15],
  ]),
  ...[20, 25, 32, 40].flatMap((diameter): Product[] => [
    [`CON-${diameter}`, `Rigid conduit ${diameter} mm`, 'length', diameter * 0.27],
    [`ELB-${diameter}`, `Conduit elbow 90° ${diameter} mm`, 'each', diameter * 0.06],
    [`SAD-${diameter}`, `Conduit saddle ${diameter} mm galvanised`, 'each', diameter * 0.011],
  ]),
  ...[12, 18, 24, 36].map((poles): Product => [
    `DB-${poles}`,
    `Switchboard ${poles} pole, surface mount`,
    'each',
    poles * 7.4,
  ]),
  ...['white', 'black'].flatMap((colour, index): Product[] => [
    [`GPO-2${index}`, `Double power point 10 A ${colour}`, 'each', 8.9 + index * 2],
    [`SW-1${index}`, `Light switch 1 gang ${colour}`, 'each', 5.4 + index * 2],
    [`DL-9${index}`, `LED downlight 9 W dimmable ${colour}`, 'each', 14.6 + index * 2],
  ]),
  ['SA-240', 'Smoke alarm 240 V photoelectric', 'each', 38.5],
  ['ISO-35', 'Weatherproof isolator 35 A', 'each', 24.8],
];

async function addSupplier(office: Person, details: object, header: string[], rows: Product[]) {
  const { id } = await office.post('/suppliers', details);
  const csv = formatCsv([header, ...rows.map(row => [...row.slice(0, 3), row[3].toFixed(2)])]);
  const form = new FormData();
  form.append('file', new Blob([csv]), 'prices.csv');
  await office.post(`/suppliers/${id}/price-list`, form);
  return id;
}

/** Two suppliers with price lists, and a job with one order sent and materials still to order. */
export async function seedPurchasing(firm: Firm): Promise<void> {
  const { office, sparky } = firm;
  const copperlineId = await addSupplier(
    office,
    {
      name: 'Copperline Wholesale',
      email: 'orders@copperline.example',
      phone: '02 5550 0171',
      address: '3 Foundry Road, Alexandria NSW 2015',
      accountNumber: 'BRI-2204',
    },
    ['Product Code', 'Item Description', 'UOM', 'Trade Price'],
    products,
  );
  const southbankId = await addSupplier(
    office,
    {
      name: 'Southbank Electrical Supplies',
      email: 'trade@southbank.example',
      phone: '02 5550 0188',
      address: '92 Depot Street, Botany NSW 2019',
      accountNumber: '40417',
    },
    ['SKU', 'Description', 'Unit', 'Net Price'],
    products.map(([, description, unit, cost], index) => [
      `00${4100 + index}`,
      description,
      unit,
      cost * (index % 3 === 0 ? 0.94 : 1.05),
    ]),
  );

  const { jobId } = await winJob(
    firm,
    {
      title: 'Studio power and lighting',
      contactName: 'Wattle Lane Pottery',
      email: 'studio@wattlelane.example',
      address: '7 Wattle Lane, Petersham NSW 2049',
      lat: -33.8946,
      lng: 151.1549,
    },
    [
      { supplierId: copperlineId, code: 'DB-12', description: 'Switchboard 12 pole', unit: 'each' },
      { supplierId: copperlineId, code: 'RCBO-20', description: 'RCBO 20 A', qty: 4, unit: 'each' },
      { supplierId: copperlineId, code: 'TE-25', description: 'Cable 2.5 mm²', qty: 60, unit: 'm' },
      {
        supplierId: southbankId,
        code: '004138',
        description: 'LED downlight',
        qty: 8,
        unit: 'each',
      },
      { description: 'Kiln isolator 63 A', cost: 86, unit: 'each' },
      { kind: 'labour', description: 'Electrician', qty: 9, unit: 'h', cost: 48, sell: 105 },
    ],
    [
      {
        name: 'Install sub-board and lights',
        estHours: 9,
        assigneeIds: [sparky.id],
        start: at(5, '07:30'),
        end: at(5, '16:30'),
      },
    ],
  );
  const lines = await office.list(`/line-items?parentId=${jobId}&limit=2`);
  await office.post(`/jobs/${jobId}/order`, {
    lineIds: lines.map(line => line.id),
    requiredDate: day(4),
    notes: 'Use the side gate.',
  });
}
