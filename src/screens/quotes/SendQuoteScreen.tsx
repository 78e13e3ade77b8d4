import Eye from 'lucide-react-native/icons/eye';
import Handshake from 'lucide-react-native/icons/handshake';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { quoteWrites } from '@jobwren/domain/quotes/quotes';
import { handOverQuote, sendQuote } from '@jobwren/domain/quotes/send';
import type { Row } from '@jobwren/domain/records/collections';
import { ActionButton, Chips, Inline, Surface, Txt, WithRecord } from '../../components/common';
import { SendForm } from '../../components/documents/SendForm';
import { useBackend } from '../../hooks/contexts';
import { usePerform, useRecords } from '../../hooks/local';
import { useGo, type ScreenProps } from '../../hooks/navigation';
import { useRecipient } from '../../hooks/quotes';
import { getLayoutOptions } from './layoutOptions';
import { useQuotePdf } from './useQuotePdf';

function SendQuote({ quote }: { quote: Row<'quotes'> }) {
  const { t } = useTranslation();
  const [go, perform] = [useGo(), usePerform()];
  const { serverUrl } = useBackend();
  const { id } = quote;
  const { previewPdf, sharePdf } = useQuotePdf(id);
  const files = useRecords('files', { quoteId: id });
  const pendingFileIds = files.filter(file => file.uploadState !== 'done').map(file => file.id);
  const editable = quote.status !== 'converted';

  async function handOver() {
    await perform(handOverQuote, { id, expectedTotal: quote.total });
    go.goBack();
  }

  return (
    <SendForm
      operation={sendQuote}
      extraInput={{ pendingFileIds, serverUrl }}
      document={quote}
      recipient={useRecipient(quote)}
    >
      <Surface title={t('quotes.layout')}>
        {editable && (
          <Chips
            wrap
            options={getLayoutOptions()}
            value={quote.layout}
            onChange={layout => perform(quoteWrites.update, { id, layout })}
          />
        )}
        <Txt variant="meta">
          {t(`quotes.layoutHints.${quote.layout}`)}{' '}
          {files.length > 0 && t('quotes.filesIncluded', { count: files.length })}
        </Txt>
        <Inline wrap>
          <ActionButton
            grow
            look="tinted"
            icon={Eye}
            label={t('quotes.previewShort')}
            onPress={previewPdf}
          />
          <ActionButton
            grow
            look="tinted"
            icon={Share}
            label={t('documents.sharePdf')}
            onPress={sharePdf}
          />
        </Inline>
        {editable && (
          <ActionButton
            look="tinted"
            icon={Handshake}
            label={t('quotes.handOver')}
            onPress={handOver}
          />
        )}
      </Surface>
    </SendForm>
  );
}

export function SendQuoteScreen({ route }: ScreenProps<'SendQuote'>) {
  return (
    <WithRecord kind="quotes" id={route.params.id}>
      {quote => <SendQuote quote={quote} />}
    </WithRecord>
  );
}
