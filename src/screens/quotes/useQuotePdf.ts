import { difference } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { printable } from '@jobwren/domain/documents/paper';
import { appendPdf, isPdf, loadPdf, PDF_MIME } from '@jobwren/domain/documents/pdf';
import { isPhoto, splitFileName } from '@jobwren/domain/files/fileTypes';
import { loadQuoteDocument } from '@jobwren/domain/quotes/document';
import type { Row } from '@jobwren/domain/records/collections';
import { useDevice, useWorkspace } from '../../hooks/contexts';
import { flash } from '../../hooks/feedback';
import { useFileReader } from '../../hooks/fileContent';

/** Attachments are merged in memory, so their total size on a phone is capped. */
const MAX_MERGED_BYTES = 25 * 1024 * 1024;

interface Attachment {
  file: Row<'files'>;
  base64: string;
}

/** Prints a quote on the phone, from its own records, so that it works offline. */
export function useQuotePdf(quoteId: string) {
  const { t } = useTranslation();
  const { printer, sharing, fileSystem } = useDevice();
  const { replica } = useWorkspace();
  const readFile = useFileReader();

  async function readAttachments(files: Row<'files'>[]): Promise<Attachment[]> {
    const attachments: Attachment[] = [];
    let remainingBytes = MAX_MERGED_BYTES;
    for (const file of files.filter(each => isPhoto(each) || isPdf(each))) {
      const base64 = file.size <= remainingBytes && (await readFile(file));
      if (base64) {
        attachments.push({ file, base64 });
        remainingBytes -= file.size;
      }
    }
    return attachments;
  }

  async function printQuote() {
    const { paper, files } = await loadQuoteDocument(replica.view, quoteId);
    const attachments = await readAttachments(files);
    const photos = attachments.filter(({ file }) => isPhoto(file));
    const pdfs = difference(attachments, photos);
    const images = photos.map(({ file, base64 }) => ({
      caption: splitFileName(file).baseName,
      mime: file.mime,
      base64,
    }));
    const { fileName, html } = printable({ ...paper, images });
    const includedFiles = photos.map(({ file }) => file);

    let uri = await printer.toPdf(html);
    if (pdfs.length > 0) {
      const merged = await loadPdf(await fileSystem.readBase64(uri));
      for (const { file, base64 } of pdfs) {
        if (await appendPdf(merged, base64)) {
          includedFiles.push(file);
        }
      }
      uri = await printer.savePdf(await merged.saveAsBase64());
    }

    const omittedNames = difference(files, includedFiles).map(file => file.name);
    if (omittedNames.length > 0) {
      flash(t('quotes.filesOmitted', { names: omittedNames.join(', ') }), 'warning');
    }
    return { fileName, uri, mime: PDF_MIME };
  }

  return {
    previewPdf: async () => sharing.open(await printQuote()),
    sharePdf: async () => sharing.share(await printQuote()),
  };
}
