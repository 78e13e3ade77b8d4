import { newEmail, openJob } from './firm';

export const PRICE_HEADER = 'code,description,unit,cost';

export const addSupplier = (office, name = 'Volt Wholesale', details = {}) =>
  office.post('/suppliers', { name, email: newEmail('orders'), ...details });

/** Posts `content` as a multipart file. Object values in `fields` are sent as JSON. */
export function postCsv(office, path, content, fields = {}) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    form.append(name, typeof value === 'string' ? value : JSON.stringify(value));
  }
  form.append('file', new Blob([content]), 'list.csv');
  return office.post(path, form);
}

export const importPriceRows = (office, supplier, rows) =>
  postCsv(office, `/suppliers/${supplier.id}/price-list`, [PRICE_HEADER, ...rows].join('\n'));

export const addMaterial = (office, job, details) =>
  office.post('/line-items', { parentType: 'job', parentId: job.id, ...details });

/** A job with one material from each of two suppliers. */
export async function openJobWithMaterials(office) {
  const { job } = await openJob(office);
  const volt = await addSupplier(office, 'Volt Wholesale', { accountNumber: 'AC-77' });
  const lumen = await addSupplier(office, 'Lumen Lighting');
  const cable = await addMaterial(office, job, {
    supplierId: volt.id,
    code: 'TE-25',
    description: 'Twin and earth cable',
    qty: '100',
    unit: 'm',
    cost: '1.84',
    sell: '2.37',
  });
  const downlight = await addMaterial(office, job, {
    supplierId: lumen.id,
    description: 'LED downlight',
    qty: '6',
    cost: '18.20',
  });
  return { job, volt, lumen, cable, downlight };
}
