import { printable } from '@jobwren/domain/documents/paper';
import type { QuoteDocument } from '@jobwren/domain/quotes/document';
import type { Services } from '../services';

export async function renderQuotePdf({ printer }: Services, { paper }: QuoteDocument) {
  const { fileName, html } = printable(paper);
  return { fileName, pdf: await printer.print(html) };
}
