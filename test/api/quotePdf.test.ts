import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { drawPageNumbers, loadPdf } from '@jobwren/domain/documents/pdf';
import { createPhoto } from '../support/files';
import { hire, refusalOf, signUp } from '../support/firm';
import { pdfText } from '../support/pdf';
import { openPhone } from '../support/phone';
import {
  attachFile,
  createPdfFile,
  createQuote,
  fetchQuotePdf,
  getPageImages,
  getPageTexts,
  uploadLogo,
} from '../support/quotes';
import { setUpServerFixture } from '../support/serverFixture';

const server = setUpServerFixture();

async function printQuote(fields, files = []) {
  const admin = await signUp(server);
  const quote = await createQuote(admin, fields);
  for (const file of files) {
    await attachFile(admin, quote, file);
  }
  return fetchQuotePdf(admin, quote);
}

const PHOTO_SIZE = { width: 300, height: 200 };

describe('content', () => {
  const lines = [
    { description: 'Cable', qty: '4', unit: 'm', cost: '17.32', marginPct: '37' },
    { description: 'Fitting', sell: '5.09' },
  ];

  test('the specification, lines, totals and terms print in that order', async () => {
    const pdf = await printQuote({ lines, specification: 'Rewire.', terms: 'Net 7.' });
    expect(await pdfText(pdf)).toMatch(
      /Casey Client.*Rewire\..*Cable 4 m \$23.7284 \$94.91.*Total \$110.00.*Net 7\./,
    );
  });

  test('no cost or margin is printed', async () => {
    expect(await pdfText(await printQuote({ lines }))).not.toMatch(/17\.32|69\.28|37 ?%|margin/i);
  });

  test('the unpriced layout lists quantities without prices', async () => {
    const pdf = await printQuote({ lines, layout: 'unpriced' });
    expect(await pdfText(pdf)).toContain('Cable 4 m Fitting 1 Subtotal $100.00');
  });

  test('the totals layout has no lines', async () => {
    const pdf = await printQuote({ lines, layout: 'totals', specification: 'Rewire.' });
    expect(await pdfText(pdf)).toContain('Rewire. Subtotal $100.00');
  });

  test.each(['Ngā Kōwhai', 'Tủ điện', '李明', '김민준', '<b>x</b>', '=1+1', 'Two\nLines'])(
    'the client name %j is printed as text',
    async name => {
      const text = await pdfText(await printQuote({ client: { name } }));
      expect(text).toContain(name.replace('\n', ' '));
    },
  );

  test('names in other scripts use the bundled fonts, not the system’s', async () => {
    const pdf = await printQuote({ client: { name: 'Ngā Kōwhai Tủ điện 李明 محمد สมชาย राम' } });
    const fontNames = pdf.toString('latin1').match(/(?<=\/FontName \/[A-Z]{6}\+)[\w-]+/g);
    const bundledFont = /^(Inter|NotoSans(SC|Arabic|Thai|Devanagari))/;
    expect(fontNames.filter(name => !bundledFont.test(name))).toEqual([]);
    expect(fontNames.join()).toContain('NotoSansSC');
  });
});

describe('pagination', () => {
  test('a 45-line description is intact across a page break', async () => {
    const steps = range(1, 46).map(number => `Step ${number}.`);
    const pdf = await printQuote({ lines: [{ description: steps.join('\n'), sell: '10' }] });
    expect((await pdfText(pdf)).match(/Step \d+\./g)).toEqual(steps);
  });

  test('every page of a long table has the headings and its page number', async () => {
    const lines = range(60).map(index => ({ description: `Item ${index}`, sell: '10' }));
    expect(await getPageTexts(await printQuote({ lines }))).toEqual(
      [1, 2, 3].map(page =>
        expect.stringMatching(`^${page} / 3.*Description Qty Unit price Amount`),
      ),
    );
  });

  test('drawPageNumbers numbers the pages of a PDF that was printed on a phone', async () => {
    const document = await loadPdf((await createPdfFile('Body')).buffer.toString('base64'));
    document.addPage();
    await drawPageNumbers(document);
    expect(await getPageTexts(await document.save())).toEqual(['Body 1 / 2', '2 / 2']);
  });
});

describe('attachments', () => {
  test.each([
    ['plain', undefined],
    ['restricted against editing', { ownerPassword: 'owner' }],
  ])('an attached PDF that is %s follows the quote’s pages', async (_case, security) => {
    const pdf = await printQuote({}, [await createPdfFile('Rated 63 A', security)]);
    expect(await getPageTexts(pdf)).toEqual([expect.stringContaining('Total'), 'Rated 63 A']);
  });

  test('a JPEG with EXIF orientation 6 is printed upright', async () => {
    const pdf = await printQuote({}, [await createPhoto({ ...PHOTO_SIZE, orientation: 6 })]);
    expect(await getPageImages(pdf, 2)).toMatchObject([{ width: 200, height: 300 }]);
  });
});

describe('logo', () => {
  test('the latest logo is printed on the first page', async () => {
    const admin = await signUp(server);
    await uploadLogo(admin, await createPhoto({ ...PHOTO_SIZE, orientation: 6 }));
    await uploadLogo(admin, await createPhoto(PHOTO_SIZE));
    const pdf = await fetchQuotePdf(admin, await createQuote(admin));
    expect(await getPageImages(pdf, 1)).toMatchObject([PHOTO_SIZE]);
  });

  test('the logo is in an office phone’s local copy', async () => {
    const admin = await signUp(server);
    const { dataUri } = await uploadLogo(admin, await createPhoto(PHOTO_SIZE));
    const phone = await openPhone(server, await hire(server, admin, 'office'));
    expect(phone.view.list('logos')).toMatchObject([{ dataUri }]);
  });

  test('a file that is not an image is refused', async () => {
    const upload = uploadLogo(await signUp(server), await createPdfFile('Logo'));
    expect(await refusalOf(upload)).toMatchObject({ code: 'quotes.logoUnreadable' });
  });

  test('an office user cannot set the logo', async () => {
    const office = await hire(server, await signUp(server), 'office');
    const upload = uploadLogo(office, await createPhoto(PHOTO_SIZE));
    expect(await refusalOf(upload)).toMatchObject({ status: 403 });
  });
});
