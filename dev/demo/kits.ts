// The kits, the client and the variations are made up.
import type { Row } from '@jobwren/domain/records/collections';
import type { Person } from '../caller';
import { at, type Firm } from './firm';
import { winJob } from './wonWork';

const LABOUR = { kind: 'labour', description: 'Electrician', unit: 'h', cost: 48, sell: 105 };

/** Each of `tasks` depends on the one before it. */
async function createKit(office: Person, name: string, lines: object[], tasks: object[]) {
  const { id: kitId } = await office.post('/kits', { name });
  for (const line of lines) {
    await office.post('/line-items', { parentType: 'kit', parentId: kitId, unit: 'each', ...line });
  }
  let predecessorIds: string[] = [];
  for (const task of tasks) {
    const { id } = await office.post('/kit-tasks', { kitId, predecessorIds, ...task });
    predecessorIds = [id];
  }
  return kitId;
}

/** A job with one accepted variation and one that awaits an answer, each made from a kit. */
async function seedVariations(firm: Firm, powerPointKitId: string, alarmKitId: string) {
  const { office, sparky } = firm;
  const { jobId } = await winJob(
    firm,
    {
      title: 'Home office wiring',
      contactName: 'Imogen Hartley',
      email: 'imogen@hartley.example',
      address: '18 Quince Street, Stanmore NSW 2048',
      lat: -33.8939,
      lng: 151.1642,
    },
    [
      { description: 'Data outlet, Cat 6', qty: 4, unit: 'each', cost: 18.5 },
      { ...LABOUR, qty: 6 },
    ],
    [
      {
        name: 'Run data cables',
        estHours: 6,
        assigneeIds: [sparky.id],
        start: at(11, '08:00'),
        end: at(11, '14:00'),
      },
    ],
  );
  const accepted = await office.post('/variations', { jobId, title: 'Three more power points' });
  await office.post(`/quotes/${accepted.id}/add-kit`, { kitId: powerPointKitId, qty: 3 });
  await office.post(`/quotes/${accepted.id}/accept`);
  const undecided = await office.post('/variations', { jobId, title: 'Smoke alarm in the hall' });
  await office.post(`/quotes/${undecided.id}/add-kit`, { kitId: alarmKitId });
  await office.post(`/quotes/${undecided.id}/send`);
}

/** Requires the price lists of `seedPurchasing`. */
export async function seedKits(firm: Firm): Promise<void> {
  const { office } = firm;
  const suppliers = await office.list<Row<'suppliers'>>('/suppliers');
  const supplierId = suppliers.find(supplier => supplier.name === 'Copperline Wholesale')?.id;
  const powerPointKitId = await createKit(
    office,
    'Double power point',
    [
      { supplierId, code: 'GPO-20', description: 'Double power point 10 A white' },
      { supplierId, code: 'TE-25', description: 'Twin and earth cable 2.5 mm²', qty: 8, unit: 'm' },
      // This code is not in the price list, so the item shows as no longer listed.
      { supplierId, code: 'BRK-1', description: 'Stud bracket', cost: 1.2 },
      { ...LABOUR, qty: 1 },
    ],
    [
      { name: 'Run cable', estHours: 0.75 },
      {
        name: 'Fit off and test',
        estHours: 0.25,
        checklist: 'Polarity\nEarth continuity\nRCD trip time',
      },
    ],
  );
  const alarmKitId = await createKit(
    office,
    'Smoke alarm',
    [
      { supplierId, code: 'SA-240', description: 'Smoke alarm 240 V photoelectric' },
      { ...LABOUR, qty: 0.75 },
    ],
    [{ name: 'Fit smoke alarm', estHours: 0.75, checklist: 'Test button sounds\nDate on label' }],
  );
  await seedVariations(firm, powerPointKitId, alarmKitId);
}
