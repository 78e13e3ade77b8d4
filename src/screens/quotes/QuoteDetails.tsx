import { compact } from 'es-toolkit';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Target from 'lucide-react-native/icons/target';
import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { declineQuote, quoteWrites } from '@jobwren/domain/quotes/quotes';
import type { Row } from '@jobwren/domain/records/collections';
import {
  DeleteButton,
  Facts,
  Glyph,
  ItemRow,
  Section,
  Stack,
  Surface,
  Txt,
} from '../../components/common';
import { HistoryTimeline } from '../../components/history/HistoryTimeline';
import { useQuoteStatus } from '../../components/quotes/QuoteRow';
import { useFormats } from '../../hooks/business';
import { usePerform, useRecord } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';
import { useOpenRecord } from '../../hooks/openRecord';
import { colors } from '../../theme';

type Quote = Row<'quotes'>;

function LabelledText({ label, text }: { label: string; text: string }) {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      <Txt variant="strong">{label}</Txt>
      <Txt color={text ? undefined : colors.quiet}>{text || t('quotes.notWritten')}</Txt>
    </Stack>
  );
}

function QuoteActions({ quote }: { quote: Quote }) {
  const { t } = useTranslation();
  const [go, perform, openRecord] = [useGo(), usePerform(), useOpenRecord()];
  const [client, lead] = [useRecord('clients', quote.clientId), useRecord('leads', quote.leadId)];
  const { id, status } = quote;
  const actions = [
    client && {
      icon: User,
      title: client.name,
      hint: t('quotes.client'),
      onPress: () => openRecord('clients', client.id),
    },
    lead && {
      icon: Target,
      title: lead.title,
      hint: t('quotes.lead'),
      onPress: () => openRecord('leads', lead.id),
    },
    {
      icon: Send,
      title: t('quotes.sendOrShare'),
      onPress: () => go.navigate('SendQuote', { id }),
    },
    {
      icon: Copy,
      title: t('quotes.duplicate'),
      onPress: () => go.navigate('QuoteForm', { copyOfId: id }),
    },
    (status === 'draft' || status === 'accepted') && {
      icon: ThumbsDown,
      title: t('quotes.decline'),
      onPress: () => perform(declineQuote, { id }),
    },
  ];
  return (
    <Section>
      {compact(actions).map(({ icon, title, hint, onPress }) => (
        <ItemRow
          key={hint ?? title}
          leading={<Glyph icon={icon} />}
          title={title}
          meta={[hint]}
          onPress={onPress}
        />
      ))}
    </Section>
  );
}

export function QuoteDetails({ quote, editable }: { quote: Quote; editable: boolean }) {
  const { t } = useTranslation();
  const [go, { date }] = [useGo(), useFormats()];
  const site = useRecord('sites', quote.siteId);
  const { id, sentAt, expiryDate } = quote;
  return (
    <>
      <Surface
        title={quote.title || t('quotes.untitled')}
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
      <QuoteActions quote={quote} />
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
