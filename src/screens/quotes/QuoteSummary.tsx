import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { getDefaultExpiryDate, isExpired } from '@jobwren/domain/quotes/expiry';
import { quoteWrites } from '@jobwren/domain/quotes/quotes';
import type { Row } from '@jobwren/domain/records/collections';
import { Banner, Glyph, ItemRow } from '../../components/common';
import { Delivery } from '../../components/documents/Delivery';
import { OnlineAnswerBanner } from '../../components/quotes/OnlineAnswerBanner';
import { useQuoteStatus } from '../../components/quotes/QuoteRow';
import { useHasUnsentEdits } from '../../components/quotes/useHasUnsentEdits';
import { useBusiness, useFormats } from '../../hooks/business';
import { usePerform } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';
import { useToday } from '../../hooks/time';

/** The quote's title and status, followed by whatever about it needs attention. */
export function QuoteSummary({ quote, editable }: { quote: Row<'quotes'>; editable: boolean }) {
  const { t } = useTranslation();
  const [go, perform, business, today] = [useGo(), usePerform(), useBusiness(), useToday()];
  const { money } = useFormats();
  const { pill, expiryText } = useQuoteStatus(quote);
  const { id, sentTotal } = quote;
  const hasUnsentEdits = useHasUnsentEdits(id);
  const openSendScreen = () => go.navigate('SendQuote', { id });
  const sendAgain = { label: t('quotes.sendAgain'), onPress: openSendScreen };
  const extendExpiry = () =>
    perform(quoteWrites.update, { id, expiryDate: getDefaultExpiryDate(business, today) });

  return (
    <>
      <ItemRow
        card
        title={quote.title || t('quotes.untitled')}
        meta={[expiryText, editable && !quote.specification && t('quotes.addSpecification')]}
        leading={<Glyph icon={editable ? Pencil : Lock} />}
        pill={pill}
        onPress={editable ? () => go.navigate('QuoteForm', { id }) : undefined}
      />
      {isExpired(quote, today) && (
        <Banner
          tone="warning"
          text={t('quotes.expiredHint')}
          action={{
            label: t('quotes.extend', { count: business.quoteValidDays }),
            onPress: extendExpiry,
          }}
        />
      )}
      {quote.sentAt && sentTotal && sentTotal !== quote.total && (
        <Banner
          tone="warning"
          text={t('quotes.changedSinceSent', { total: money(sentTotal) })}
          action={sendAgain}
        />
      )}
      {hasUnsentEdits && sentTotal === quote.total && (
        <Banner tone="warning" text={t('quotes.unsentEdits')} action={sendAgain} />
      )}
      <OnlineAnswerBanner quote={quote} />
      {quote.deferredMail ? (
        <Banner text={t('quotes.waitingForFiles')} action={sendAgain} />
      ) : (
        <Delivery document={quote} onRetry={openSendScreen} />
      )}
    </>
  );
}
