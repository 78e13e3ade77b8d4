import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { convertQuote } from '@jobwren/domain/quotes/convert';
import { acceptQuote, declineQuote } from '@jobwren/domain/quotes/quotes';
import type { Row } from '@jobwren/domain/records/collections';
import { ActionButton, Inline, useConfirm } from '../../components/common';
import { usePerform } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';
import { QuoteTotals } from './QuoteTotals';
import { getTextGroup } from './textGroup';

interface QuoteFooterProps {
  quote: Row<'quotes'>;
  lines: Row<'lineItems'>[];
}

/** The totals, and the two likeliest next steps for the quote's status. */
export function QuoteFooter({ quote, lines }: QuoteFooterProps) {
  const { t } = useTranslation();
  const [perform, go, confirm] = [usePerform(), useGo(), useConfirm()];
  const { id, jobId, variationOfJobId } = quote;

  async function markAccepted() {
    const question = {
      title: t('variations.confirmTitle'),
      text: t('variations.confirmText'),
      yes: t('variations.confirm'),
    };
    if (!variationOfJobId || (await confirm(question))) {
      await perform(acceptQuote, { id });
    }
  }

  const send = {
    label: t(`${getTextGroup(quote)}.send`),
    icon: Send,
    disabled: lines.length === 0,
    onPress: () => go.navigate('SendQuote', { id }),
  };
  const accept = { label: t('quotes.accept'), onPress: markAccepted };
  const decline = { label: t('quotes.decline'), onPress: () => perform(declineQuote, { id }) };
  const convert = {
    label: t('quotes.convert'),
    disabled: jobId !== null,
    onPress: () => perform(convertQuote, { id }),
  };
  const duplicate = {
    label: t('quotes.duplicate'),
    onPress: () => go.navigate('QuoteForm', { copyOfId: id }),
  };
  const openJob = {
    label: t('quotes.openJob'),
    onPress: () => jobId && go.navigate('Job', { id: jobId }),
  };
  // Converting cannot be undone, so it never takes the position of the accept button: a double
  // tap on "Mark accepted" must not convert.
  const buttons = {
    draft: [{ ...accept, look: 'tinted' }, send],
    sent: [accept, { ...decline, look: 'tinted' }],
    accepted: [{ ...send, look: 'tinted' }, convert],
    declined: [{ ...accept, look: 'tinted' }, duplicate],
    converted: variationOfJobId ? [openJob] : [{ ...convert, look: 'tinted' as const }, openJob],
  } as const;

  return (
    <>
      <QuoteTotals lines={lines} taxRate={quote.taxRate} />
      <Inline wrap>
        {buttons[quote.status].map(button => (
          <ActionButton key={button.label} grow {...button} />
        ))}
      </Inline>
    </>
  );
}
