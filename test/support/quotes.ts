import { PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { extractText } from 'unpdf';
import { inOrder } from '@jobwren/domain/records/order';
import { downloadContent, uploadContent } from './files';
import { newEmail } from './firm';
import { addSupplier, importPriceRows } from './purchasing';

/** Creates a client and a quote for it. Returns the quote with its totals. */
export async function createQuote(
  office,
  { lines = [{ description: 'Main switch', cost: '100' }], client, ...fields } = {},
) {
  const { id: clientId, email } = await office.post('/clients', {
    name: 'Casey Client',
    email: newEmail('casey'),
    address: '12 Harbour Road',
    ...client,
  });
  const { id } = await office.post('/quotes', { clientId, title: 'New switchboard', ...fields });
  for (const line of lines) {
    await addLine(office, { id }, line);
  }
  return { ...(await office.get(`/quotes/${id}`)), clientEmail: email };
}

export const addLine = (office, quote, line) =>
  office.post('/line-items', { parentType: 'quote', parentId: quote.id, ...line });

/** The lines in display order. The REST listing breaks position ties by id, not by createdAt. */
export const listLines = async (office, parent) =>
  inOrder(await office.list(`/line-items?parentId=${parent.id}`));

export const attachFile = (office, quote, file, fields) =>
  uploadContent(office, file, { quoteId: quote.id, ...fields });

export function uploadLogo(admin, { buffer, name }) {
  const form = new FormData();
  form.append('file', new Blob([buffer]), name);
  return admin.post('/logos', form);
}

export const fetchQuotePdf = (office, quote) => downloadContent(office, `/quotes/${quote.id}/pdf`);

/** The pixel size of each image on the one-based page `pageNumber`. */
export async function getPageImages(pdf, pageNumber) {
  const page = (await PDFDocument.load(pdf)).getPage(pageNumber - 1);
  const { XObject } = page.node.normalizedEntries();
  return XObject.keys().map(name => {
    const getNumber = key => XObject.lookup(name).dict.get(PDFName.of(key)).asNumber();
    return { width: getNumber('Width'), height: getNumber('Height') };
  });
}

export async function getPageTexts(pdf) {
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map(pageText => pageText.replace(/\s+/g, ' '));
}

/** A one-page PDF file. `security` takes pdf-lib's `ownerPassword` and `userPassword`. */
export async function createPdfFile(text, security) {
  const document = await PDFDocument.create();
  document.addPage().drawText(text, { x: 50, y: 700 });
  if (security) {
    document.encrypt(security);
  }
  const buffer = Buffer.from(await document.save());
  return { name: 'Data sheet.pdf', mimeType: 'application/pdf', buffer };
}

/** Creates a supplier whose price list has the codes TE25 and CL10. */
export async function createCableSupplier(office) {
  const supplier = await addSupplier(office);
  await importPriceRows(office, supplier, ['TE25,Twin and earth cable,m,1.84', 'CL10,Clips,box,8']);
  return supplier;
}
