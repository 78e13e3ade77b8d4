import type { PDFDocument } from '@cantoo/pdf-lib';
import { PAGE } from './styles';

// pdf-lib is large, so it is evaluated on first use and not at app start.
const importPdfLib = () => import('@cantoo/pdf-lib');

export const PDF_MIME = 'application/pdf';

/** Some document providers report no MIME type, so the extension counts too. */
export const isPdf = (file: { mime: string; name: string }) =>
  file.mime === PDF_MIME || /\.pdf$/i.test(file.name);

/** A PDF as bytes or as base64. */
type PdfData = Uint8Array | string;

/** The empty password opens files that only restrict editing, as many data sheets do. */
export async function loadPdf(data: PdfData): Promise<PDFDocument> {
  const pdfLib = await importPdfLib();
  const parseSpeed = pdfLib.ParseSpeeds.Fast;
  return pdfLib.PDFDocument.load(data, { password: '', updateMetadata: false, parseSpeed });
}

/** Appends all pages of `data`. Returns false if `data` is corrupt or needs a password. */
export async function appendPdf(document: PDFDocument, data: PdfData): Promise<boolean> {
  try {
    const appendix = await loadPdf(data);
    const pages = await document.copyPages(appendix, appendix.getPageIndices());
    pages.forEach(page => document.addPage(page));
    return pages.length > 0;
  } catch {
    return false;
  }
}

const PAGE_NUMBER_FONT_SIZE = 8;

/** Draws "1 / 5" on every page, for renderers that lack CSS page margin boxes. */
export async function drawPageNumbers(document: PDFDocument): Promise<void> {
  const { grayscale, StandardFonts } = await importPdfLib();
  const font = await document.embedFont(StandardFonts.Helvetica);
  const pages = document.getPages();
  pages.forEach((page, index) => {
    const label = `${index + 1} / ${pages.length}`;
    const labelWidth = font.widthOfTextAtSize(label, PAGE_NUMBER_FONT_SIZE);
    page.drawText(label, {
      x: page.getWidth() - PAGE.margins.right - labelWidth,
      y: (PAGE.margins.bottom - PAGE_NUMBER_FONT_SIZE) / 2,
      size: PAGE_NUMBER_FONT_SIZE,
      color: grayscale(0.45),
      font,
    });
  });
}
