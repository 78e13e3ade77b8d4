import { beforeAll, describe, expect, test } from 'vitest';
import { deleteExpiredCsvUploads } from '../../server/imports/csvUploads';
import { hire, openJob, refusalOf, signUp } from '../support/firm';
import {
  addMaterial,
  addSupplier,
  importPriceRows,
  postCsv,
  PRICE_HEADER,
} from '../support/purchasing';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();
let admin;
beforeAll(async () => {
  admin = await signUp(server);
});

const CLEAN_ROWS = [
  '00720,Bend 45° 20mm,each,3.40',
  'DB-12,Board 12 way,kit,1480.00',
  'CL-6,Clip,each,0.0315',
];
const CLEAN_FILE = [PRICE_HEADER, ...CLEAN_ROWS].join('\n');
const EXPECTED_ITEMS = [
  ['00720', 'Bend 45° 20mm', 'each', '3.40'],
  ['CL-6', 'Clip', 'each', '0.0315'],
  ['DB-12', 'Board 12 way', 'kit', '1480.00'],
];

const getPath = supplier => `/suppliers/${supplier.id}/price-list`;
const listItems = async supplier =>
  (await admin.list(`/price-items?supplierId=${supplier.id}`)).map(item => [
    item.code,
    item.description,
    item.unit,
    item.cost,
  ]);

async function importFile(content, fields) {
  const supplier = await addSupplier(admin);
  const result = await postCsv(admin, getPath(supplier), content, fields);
  return { ...result, supplier, items: await listItems(supplier) };
}
const importRows = (...rows) => importFile([PRICE_HEADER, ...rows].join('\n'));

const replaceCosts = (file, [small, large, tiny]) =>
  file
    .replace('3.40', () => small)
    .replace('1480.00', () => large)
    .replace('0.0315', () => tiny);
const SEMICOLON_FILE = CLEAN_FILE.replaceAll(',', ';');

describe('a list saved another way gives the same items', () => {
  test.each(
    Object.entries({
      clean: CLEAN_FILE,
      'BOM and CRLF': `\ufeff${CLEAN_FILE.replaceAll('\n', '\r\n')}\r\n`,
      'CR line endings': CLEAN_FILE.replaceAll('\n', '\r'),
      'mixed line endings': CLEAN_FILE.replace('\n', '\r\n'),
      'UTF-16 with tabs': Buffer.from(`\ufeff${CLEAN_FILE.replaceAll(',', '\t')}`, 'utf16le'),
      'Windows-1252': Buffer.from(
        replaceCosts(CLEAN_FILE, ['£3.40', '£1480', '£0.0315']),
        'latin1',
      ),
      pipes: CLEAN_FILE.replaceAll(',', '|'),
      'a sep= line': `sep=;\n${SEMICOLON_FILE}`,
      'title rows': `Trade price\nAccount,4471\n\n,,,\n${CLEAN_FILE}`,
      'empty rows': CLEAN_FILE.replaceAll('\n', '\n\n,,,\n'),
      'padded cells': CLEAN_FILE.replaceAll(',', ' ,\u00a0'),
      'trailing delimiters': [PRICE_HEADER, ...CLEAN_ROWS.map(row => `${row},`)].join('\n'),
      'a divider row': CLEAN_FILE.replace('\n', '\n----,----,----,----\n'),
      'full-width digits': CLEAN_FILE.replace('3.40', '３．４０'),
      'a repeated header': CLEAN_FILE.replace('\nCL-6', `\n${PRICE_HEADER}\nCL-6`),
      'a code wrapped as text': CLEAN_FILE.replace('00720', '="00720"'),
      'currency signs': replaceCosts(CLEAN_FILE, ['NZ$ 3.4', '"$1,480"', '.0315 AUD']),
      'decimal commas': replaceCosts(SEMICOLON_FILE, ['3,40 €', '1.480', '0,0315']),
      'space grouping': replaceCosts(SEMICOLON_FILE, ['3,40', '1\u202f480,00', '0,0315']),
      'floating-point noise': replaceCosts(CLEAN_FILE, ['3.3999999999999999', '1480', '3.15E-02']),
      'wholesaler headers': [
        'RRP,Barcode,Part Number,Item Description,UOM,Trade Price (ex GST),Trade Price inc GST',
        ...CLEAN_ROWS.map(row => `9.99,9300000000011,${row},8.88`),
      ].join('\n'),
    }),
  )('%s', async (_name, content) => {
    expect(await importFile(content)).toMatchObject({
      imported: 3,
      errors: [],
      items: EXPECTED_ITEMS,
    });
  });
});

describe('rows', () => {
  test.each([
    ['B,Pump,each,POA', '“POA”, which is not a number'],
    ['B,Pump,each,', 'has no cost'],
    ['B,Pump,each,-4.00', 'negative'],
    ['B,Pump,each,($4.00)', 'negative'],
    ['B,Pump,each,1000000000', 'too large'],
    ['B,Pump,each,"4,5"', 'unlike the other costs'],
    ['B,Pump,each,1,480.00', 'more cells than the headings'],
    ['Total,,,1483.43', 'a total, not an item'],
    [',Pump,each,4.00', 'no code'],
    ['9.3E+12,Pump,each,4.00', 'shortened the code'],
    [`B,Pump,${'x'.repeat(41)},4.00`, 'Unit: Use at most 40'],
    ['DB-12,Board,kit,1.00', 'in row 3 at another cost'],
  ])('%s is skipped and listed', async (row, expectedReason) => {
    expect(await importRows(...CLEAN_ROWS, row)).toMatchObject({
      items: EXPECTED_ITEMS,
      errors: [{ row: 5, reason: expect.stringContaining(expectedReason) }],
    });
  });

  test('a code repeated at the same cost is one item', async () => {
    expect(await importRows('A,Tap,each,4', 'A,Tap,each,4.00')).toMatchObject({
      imported: 1,
      errors: [],
    });
  });

  test('rows are numbered as a spreadsheet shows them', async () => {
    const { errors } = await importFile(`Prices\n${PRICE_HEADER}\nA,"Two\nlines",m,1\n\nB,Tap,m,?`);
    expect(errors).toMatchObject([{ row: 5 }]);
  });

  test('inch marks and backslashes are kept', async () => {
    const { items } = await importRows('A\\N,Pipe 4" \\t,m,1', 'B,Pipe 6",m,2');
    expect(items).toEqual([
      ['A\\N', 'Pipe 4" \\t', 'm', '1.00'],
      ['B', 'Pipe 6"', 'm', '2.00'],
    ]);
  });
});

describe('files that cannot be read safely', () => {
  const FILLER_ROWS = 'B,Pipe,m,2\n'.repeat(200_000);

  test.each([
    ['an unclosed quote', `${PRICE_HEADER}\nA,"Tap,each,1\nB,Pipe,m,2`, 'in row 2 is not closed'],
    [
      'a quote closed by an inch mark',
      `${PRICE_HEADER}\nA,"Tap,each,1\nB,Pipe 4",m,2`,
      'in row 2 is not closed',
    ],
    ['two cost columns', 'Code,Description,Price 1,Price 2\nA,Tap,4,3', '“Price 1” or “Price 2”'],
    [
      'a cost and a net price',
      'Code,Description,Unit Cost,Net Price\nA,Tap,4,3',
      '“Unit Cost” or “Net Price”',
    ],
    ['only a retail price', 'Code,Description,Retail Price\nA,Tap,4', 'Which column is the cost?'],
    [
      'only a tax-inclusive price',
      'Code,Description,Cost incl. VAT\nA,Tap,4',
      'Which column is the cost?',
    ],
    ['an undecidable number style', 'code;cost\nA;1.480\nB;12', 'Row 2 has the cost “1.480”'],
    [
      'an unclosed quote in a large file',
      `${PRICE_HEADER}\nA,"Tap,each,1\n${FILLER_ROWS}`,
      'Row 2 is too long',
    ],
    [
      'merged rows in a large file',
      `${PRICE_HEADER}\nA,"Tap,each,1\nB,Pipe 4",m,2\n${FILLER_ROWS}`,
      'in row 2 is not closed',
    ],
    ['a spreadsheet', Buffer.from('PK\x03\x04\x14\x00\x06\x00'), 'save it as CSV'],
    ['an empty file', '', 'no rows'],
    ['no valid row', `${PRICE_HEADER}\nA,Tap,each,call us`, 'No row can be imported'],
  ])('%s is refused, and the list stays', async (_name, content, expectedDetail) => {
    const { supplier } = await importFile(CLEAN_FILE);
    const problem = await refusalOf(postCsv(admin, getPath(supplier), content));
    expect(problem.detail).toContain(expectedDetail);
    expect(await listItems(supplier)).toEqual(EXPECTED_ITEMS);
  });

  test('decimalSeparator decides the number style', async () => {
    const { items } = await importFile('code;cost\nA;1.480', { decimalSeparator: 'comma' });
    expect(items).toEqual([['A', 'A', '', '1480.00']]);
  });

  test('a file without a header keeps its first row', async () => {
    const columns = {
      code: 'Column 1',
      description: 'Column 2',
      unit: 'Column 3',
      cost: 'Column 4',
    };
    expect((await importFile(CLEAN_ROWS.join('\n'), { columns })).items).toEqual(EXPECTED_ITEMS);
  });

  test('a column that the previous file lacked is still suggested', async () => {
    const { supplier } = await importFile('code,cost\nA,4');
    await postCsv(admin, getPath(supplier), CLEAN_FILE);
    expect(await listItems(supplier)).toEqual(EXPECTED_ITEMS);
  });

  test('a chosen mapping is remembered for the supplier', async () => {
    const header = 'Code,Description,Price 1,Price 2';
    const { supplier } = await importFile(`${header}\nA,Tap,4,3`, { columns: { cost: 'Price 2' } });
    await postCsv(admin, getPath(supplier), `${header}\nA,Tap,6,5`);
    expect(await listItems(supplier)).toEqual([['A', 'Tap', '', '5.00']]);
  });
});

describe('replacing a list', () => {
  const NEXT_ROWS = [
    CLEAN_ROWS[0],
    'DB-12,Board 12 way,kit,1500',
    'N1,Nut,each,1',
    'N2,Bolt,each,2',
  ];

  test('a preview counts the changes and writes nothing', async () => {
    const { supplier } = await importFile(CLEAN_FILE);
    const content = [PRICE_HEADER, ...NEXT_ROWS].join('\n');
    const preview = await postCsv(admin, `${getPath(supplier)}?preview=true`, content);
    expect(preview).toMatchObject({ added: 2, changed: 1, unchanged: 1, dropped: 1 });
    expect(await listItems(supplier)).toEqual(EXPECTED_ITEMS);
  });

  test('existing lines keep their prices', async () => {
    const { supplier } = await importFile(CLEAN_FILE);
    const { job } = await openJob(admin);
    const line = await addMaterial(admin, job, {
      supplierId: supplier.id,
      code: 'DB-12',
      description: 'Board',
    });
    await importPriceRows(admin, supplier, NEXT_ROWS);
    expect((await admin.get(`/line-items/${line.id}`)).cost).toBe('1480.00');
  });

  test('two concurrent imports leave the rows of one edition', async () => {
    const { supplier } = await importFile(CLEAN_FILE);
    await Promise.all(
      ['A', 'B'].map(code => importPriceRows(admin, supplier, [`${code},Tap,each,1`])),
    );
    const listStoredCodes = async () =>
      server.services.db('price_items').where('supplier_id', supplier.id).pluck('code');
    const [[currentCode]] = await listItems(supplier);
    await expect.poll(listStoredCodes, { timeout: 20_000 }).toEqual([currentCode]);
  });

  test('an upload expires after a day', async () => {
    const path = getPath(await addSupplier(admin));
    const { uploadId } = await postCsv(admin, `${path}/upload`, CLEAN_FILE);
    await server.services
      .db('csv_uploads')
      .where('id', uploadId)
      .update({ created_at: new Date(0) });
    await deleteExpiredCsvUploads(server.services);
    expect((await refusalOf(admin.post(path, { uploadId }))).code).toBe('imports.uploadExpired');
  });

  test('a field user cannot import', async () => {
    const worker = await hire(server, admin);
    const problem = await refusalOf(importPriceRows(worker, await addSupplier(admin), CLEAN_ROWS));
    expect(problem.status).toBe(403);
  });

  test("another business's upload is a 404", async () => {
    const { uploadId } = await postCsv(
      admin,
      `${getPath(await addSupplier(admin))}/upload`,
      CLEAN_FILE,
    );
    const otherAdmin = await signUp(server);
    const request = otherAdmin.post(getPath(await addSupplier(otherAdmin)), { uploadId });
    expect((await refusalOf(request)).status).toBe(404);
  });
});
