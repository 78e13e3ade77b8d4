import { getQuoteFingerprint } from '@jobwren/domain/acceptance/fingerprint';
import { useLocal } from '../../hooks/local';

/** Whether a sent, unanswered quote now differs from the client's copy. */
export const useHasUnsentEdits = (quoteId: string) =>
  useLocal(['hasUnsentEdits', quoteId], records => {
    const quote = records.get('quotes', quoteId);
    if (quote?.status !== 'sent' || !quote.sentFingerprint || quote.deferredMail) {
      return false;
    }
    const fingerprint = getQuoteFingerprint({
      quote,
      lines: records.list('lineItems', { parentId: quoteId }),
      files: records.list('files', { quoteId }),
      site: records.get('sites', quote.siteId),
    });
    return fingerprint !== quote.sentFingerprint;
  });
