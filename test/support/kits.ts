import { inOrder } from '@jobwren/domain/records/order';
import { addLine, createCableSupplier, createQuote, listLines } from './quotes';

/** A quote with two listed materials, a labour line, and two tasks of which the second follows the first. */
export async function createKitSource(office) {
  const supplier = await createCableSupplier(office);
  const supplierId = supplier.id;
  const quote = await createQuote(office, {
    lines: [
      {
        description: 'Cable',
        supplierId,
        code: 'TE25',
        qty: '10',
        unit: 'm',
        cost: '1.84',
        marginPct: '50',
      },
      { description: 'Clips', supplierId, code: 'CL10', cost: '8' },
      { description: 'Electrician', kind: 'labour', unit: 'h', cost: '33', sell: '100' },
    ],
  });
  const first = await office.post('/tasks', {
    quoteId: quote.id,
    name: 'Run cable',
    estHours: '1.5',
  });
  const second = await office.post('/tasks', {
    quoteId: quote.id,
    name: 'Connect and test',
    estHours: '0.5',
    checklist: 'Test polarity',
    dependsOn: [first.id],
  });
  return {
    supplier,
    quote,
    lines: inOrder(await listLines(office, quote)),
    tasks: [first, second],
  };
}

/** Saves everything on the quote of `createKitSource` as a kit. */
export async function createKitFixture(office) {
  const source = await createKitSource(office);
  const kit = await office.post('/kits', {
    name: 'Power point',
    lineIds: source.lines.map(line => line.id),
    taskIds: source.tasks.map(task => task.id),
  });
  return { ...source, kit };
}

/** A draft variation with one material at a cost of 80.00 and a sell price of 100.00, and a 2-hour task. */
export async function createVariationFixture(office, jobId, lineDetails = {}) {
  const variation = await office.post('/variations', { jobId, title: 'Extra light' });
  await addLine(office, variation, { description: 'Pendant', cost: '80', ...lineDetails });
  await office.post('/tasks', { quoteId: variation.id, name: 'Hang pendant', estHours: '2' });
  return variation;
}
