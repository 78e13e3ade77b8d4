import { printable } from '@jobwren/domain/documents/paper';
import { loadQuoteDocument } from '@jobwren/domain/quotes/document';
import { useSharePdf } from '../../hooks/documents';

export function useQuotePdf(quoteId: string) {
  const share = useSharePdf();
  const sharePdf = () =>
    share(async (records, id) => printable((await loadQuoteDocument(records, id)).paper), quoteId);
  return { previewPdf: sharePdf, sharePdf };
}
