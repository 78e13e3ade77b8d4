import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { quoteWrites } from '@jobwren/domain/quotes/quotes';
import type { Row } from '@jobwren/domain/records/collections';
import { DeleteButton, Facts, Stack, Surface, Txt } from '../../components/common';
import { HistoryTimeline } from '../../components/history/HistoryTimeline';
import { useQuoteStatus } from '../../components/quotes/QuoteRow';
import { useFormats } from '../../hooks/business';
import { useRecord } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';
import { colors } from '../../theme';
import { QuoteLinks } from './QuoteLinks';

function LabelledText({ label, text }: { label: string; text: string }) {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      <Txt variant="strong">{label}</Txt>
      <Txt color={text ? undefined : colors.quiet}>{text || t('quotes.notWritten')}</Txt>
    </Stack>
  );
}

export function QuoteDetails({ quote, editable }: { quote: Row<'quotes'>; editable: boolean }) {
  const { t } = useTranslation();
  const [go, { date }] = [useGo(), useFormats()];
  const site = useRecord('sites', quote.siteId);
  const { id, sentAt, expiryDate } = quote;
  return (
    <>
      <Surface
        title={t('quotes.summary')}
        action={
          editable && {
            label: t('common.edit'),
            icon: Pencil,
            onPress: () => go.navigate('QuoteForm', { id }),
          }
        }
      >
        <Facts
          facts={[
            { label: t('quotes.status'), value: useQuoteStatus(quote).pill.label },
            { label: t('quotes.site'), value: site?.address },
            { label: t('quotes.sentOn'), value: sentAt && date(sentAt) },
            { label: t('quotes.validUntil'), value: expiryDate && date(expiryDate) },
            { label: t('quotes.layout'), value: t(`quotes.layouts.${quote.layout}`) },
          ]}
        />
      </Surface>
      <QuoteLinks quote={quote} />
      <Surface>
        <LabelledText label={t('quotes.specification')} text={quote.specification} />
        <LabelledText label={t('quotes.terms')} text={quote.terms} />
      </Surface>
      <HistoryTimeline parentType="quote" parentId={id} />
      {editable && (
        <DeleteButton operation={quoteWrites.remove} id={id} warning={t('quotes.deleteWarning')} />
      )}
    </>
  );
}
