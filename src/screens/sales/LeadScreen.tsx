import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { quoteWrites } from '@jobwren/domain/quotes/quotes';
import type { Row } from '@jobwren/domain/records/collections';
import { leadWrites } from '@jobwren/domain/sales/leads';
import { leadStages } from '@jobwren/domain/sales/records';
import {
  Chips,
  Facts,
  ItemRow,
  Page,
  RoundButton,
  Section,
  Surface,
  WithRecord,
} from '../../components/common';
import { leadPill, numberOf, quotePill } from '../../components/records/statuses';
import { useFormats } from '../../hooks/business';
import { usePerform, useRecords } from '../../hooks/local';
import { useGo, type ScreenProps } from '../../hooks/navigation';

function Lead({ lead }: { lead: Row<'leads'> }) {
  const { t } = useTranslation();
  const [perform, go, { money, date }] = [usePerform(), useGo(), useFormats()];
  const { id } = lead;
  const addQuote = async () =>
    go.navigate('Quote', { id: await perform(quoteWrites.create, { leadId: id }) });
  return (
    <Page
      title={lead.title}
      subtitle={lead.contactName}
      actions={
        <RoundButton
          onBand
          icon={Pencil}
          label={t('sales.editLead')}
          onPress={() => go.navigate('LeadForm', { id })}
        />
      }
    >
      <Surface>
        <Facts
          facts={[
            { label: t('sales.value'), value: money(lead.value), strong: true },
            { label: t('common.phone'), value: lead.phone },
            { label: t('common.email'), value: lead.email },
            { label: t('common.address'), value: lead.address },
          ]}
        />
        <Chips
          options={leadStages.map(stage => ({ value: stage, label: leadPill({ stage }).label }))}
          value={lead.stage}
          onChange={stage => perform(leadWrites.update, { id, stage })}
        />
      </Surface>
      <Section
        title={t('sales.quotes')}
        empty={t('sales.noQuotes')}
        action={{ label: t('sales.addQuote'), icon: Plus, onPress: addQuote }}
      >
        {useRecords('quotes', { leadId: id }).map(quote => (
          <ItemRow
            key={quote.id}
            title={numberOf(quote)}
            meta={[date(quote.createdAt)]}
            pill={quotePill(quote)}
            value={money(quote.total)}
            onPress={() => go.navigate('Quote', { id: quote.id })}
          />
        ))}
      </Section>
    </Page>
  );
}

export function LeadScreen({ route }: ScreenProps<'Lead'>) {
  return (
    <WithRecord kind="leads" id={route.params.id}>
      {lead => <Lead lead={lead} />}
    </WithRecord>
  );
}
