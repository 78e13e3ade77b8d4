import { useTranslation } from 'react-i18next';
import { isExpired, isUndecided } from '@jobwren/domain/quotes/expiry';
import type { Row } from '@jobwren/domain/records/collections';
import { useFormats } from '../../hooks/business';
import { useGo } from '../../hooks/navigation';
import { useRecipient } from '../../hooks/quotes';
import { useToday } from '../../hooks/time';
import { ItemRow, type PillProps } from '../common';
import { quotePill } from '../records/statuses';

/** The status pill, and the expiry date in words for a quote that can still expire. */
export function useQuoteStatus(quote: Row<'quotes'>) {
  const { t } = useTranslation();
  const { date } = useFormats();
  const expired = isExpired(quote, useToday());
  const pill: PillProps = expired
    ? { label: t('quotes.statuses.expired'), tone: 'warning' }
    : quotePill(quote);
  const expiryText =
    isUndecided(quote) &&
    quote.expiryDate &&
    t(expired ? 'quotes.expiredOn' : 'quotes.validUntilDate', { date: date(quote.expiryDate) });
  return { pill, expiryText };
}

interface QuoteRowProps {
  quote: Row<'quotes'>;
  /** A card in a list of several clients' quotes, which also names the recipient. */
  card?: boolean;
}

export function QuoteRow({ quote, card }: QuoteRowProps) {
  const { t } = useTranslation();
  const [go, { money, date }] = [useGo(), useFormats()];
  const { pill, expiryText } = useQuoteStatus(quote);
  const recipient = useRecipient(quote);
  const dateText = expiryText || date(quote.createdAt);
  return (
    <ItemRow
      card={card}
      title={quote.title || t('quotes.untitled')}
      meta={[
        quote.variationOfJobId && t('variations.variation'),
        quote.number,
        card ? recipient.name : dateText,
      ]}
      note={card && dateText}
      pill={pill}
      value={money(quote.total)}
      onPress={() => go.navigate('Quote', { id: quote.id })}
    />
  );
}
