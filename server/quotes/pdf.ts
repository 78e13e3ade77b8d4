import { partition, sumBy } from 'es-toolkit';
import { refuse } from '@jobwren/domain/core/refusal';
import { printable, type CaptionedImage } from '@jobwren/domain/documents/paper';
import { appendPdf, isPdf, loadPdf } from '@jobwren/domain/documents/pdf';
import { isPhoto, splitFileName } from '@jobwren/domain/files/fileTypes';
import { MAX_FILE_BYTES, MAX_FILE_MEGABYTES } from '@jobwren/domain/files/limits';
import type { QuoteDocument } from '@jobwren/domain/quotes/document';
import { readPhoto, readStoredFile } from '../files/storage';
import type { Services } from '../services';

/**
 * Prints the quote, then its photos, then its PDFs. `separateFiles` are the attachments that could
 * not be merged: other types, and PDFs that are corrupt or need a password.
 */
export async function renderQuotePdf(
  { printer, settings }: Services,
  { paper, files }: QuoteDocument,
) {
  const [photos, documents] = partition(files, isPhoto);
  const [pdfFiles, separateFiles] = partition(documents, isPdf);
  // PDFs are merged in memory, so together they may be only as large as one upload.
  if (sumBy(pdfFiles, file => file.size) > MAX_FILE_BYTES) {
    refuse(413, 'quotes.pdfsTooLarge', { limit: MAX_FILE_MEGABYTES });
  }
  const images: CaptionedImage[] = [];
  for (const photo of photos) {
    const jpeg = await readPhoto(settings, photo);
    const caption = splitFileName(photo).baseName;
    images.push({ caption, mime: 'image/jpeg', base64: jpeg.toString('base64') });
  }
  const { fileName, html } = printable({ ...paper, images });
  const pdf = await printer.print(html);
  if (pdfFiles.length === 0) {
    return { fileName, pdf, separateFiles };
  }
  const merged = await loadPdf(pdf);
  for (const file of pdfFiles) {
    if (!(await appendPdf(merged, await readStoredFile(settings, file)))) {
      separateFiles.push(file);
    }
  }
  return { fileName, pdf: Buffer.from(await merged.save()), separateFiles };
}
