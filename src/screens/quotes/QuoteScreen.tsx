import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { convertQuote } from '@jobwren/domain/quotes/convert';
import { acceptQuote, declineQuote, quoteWrites } from '@jobwren/domain/quotes/quotes';
import type { Row } from '@jobwren/domain/records/collections';
import {
  ActionButton,
  DeleteButton,
  Inline,
  ItemRow,
  Page,
  RoundButton,
  Section,
  Txt,
  WithRecord,
} from '../../components/common';
import { LinesSection } from '../../components/documents/LinesSection';
import { Sums } from '../../components/documents/Sums';
import { TasksSection } from '../../components/jobs/TasksSection';
import { numberOf, quotePill } from '../../components/records/statuses';
import { usePerform, useRecord } from '../../hooks/local';
import { useGo, type ScreenProps } from '../../hooks/navigation';

function NextStep({ quote: { id, status, jobId } }: { quote: Row<'quotes'> }) {
  const { t } = useTranslation();
  const [perform, go] = [usePerform(), useGo()];
  return (
    <Inline wrap>
      {!jobId && status !== 'declined' && (
        <ActionButton
          grow
          look="tinted"
          label={t('quotes.decline')}
          onPress={() => perform(declineQuote, { id })}
        />
      )}
      {jobId || status === 'accepted' ? (
        <ActionButton
          grow
          disabled={!!jobId}
          look={jobId ? 'tinted' : 'solid'}
          label={t('quotes.convert')}
          onPress={() => perform(convertQuote, { id })}
        />
      ) : (
        <ActionButton
          grow
          label={t('quotes.accept')}
          onPress={() => perform(acceptQuote, { id })}
        />
      )}
      {jobId && (
        <ActionButton
          grow
          label={t('quotes.openJob')}
          onPress={() => go.navigate('Job', { id: jobId })}
        />
      )}
    </Inline>
  );
}

function Quote({ quote }: { quote: Row<'quotes'> }) {
  const { t } = useTranslation();
  const go = useGo();
  const { id } = quote;
  const [client, lead] = [useRecord('clients', quote.clientId), useRecord('leads', quote.leadId)];
  const editable = quote.status !== 'converted';
  return (
    <Page
      layout="form"
      title={t('quotes.numbered', { number: numberOf(quote) })}
      actions={
        editable && (
          <RoundButton
            onBand
            icon={Pencil}
            label={t('quotes.edit')}
            onPress={() => go.navigate('QuoteForm', { id })}
          />
        )
      }
      footer={
        <>
          <Sums document={quote} />
          <NextStep quote={quote} />
        </>
      }
    >
      <Section>
        <ItemRow
          title={quote.title}
          meta={[client?.name ?? lead?.contactName]}
          pill={quotePill(quote)}
        >
          {!!quote.specification && <Txt>{quote.specification}</Txt>}
        </ItemRow>
      </Section>
      <LinesSection parent={{ parentType: 'quote', parentId: id }} editable={editable} />
      <TasksSection parent={{ quoteId: id }} editable={editable} />
      {editable && <DeleteButton operation={quoteWrites.remove} id={id} />}
    </Page>
  );
}

export function QuoteScreen({ route }: ScreenProps<'Quote'>) {
  return (
    <WithRecord kind="quotes" id={route.params.id}>
      {quote => <Quote quote={quote} />}
    </WithRecord>
  );
}
