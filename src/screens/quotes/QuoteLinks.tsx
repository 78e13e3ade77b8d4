import { compact } from 'es-toolkit';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Target from 'lucide-react-native/icons/target';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import type { Row } from '@jobwren/domain/records/collections';
import { ActionRow, Section } from '../../components/common';
import { useRecord } from '../../hooks/local';
import { useOpenRecord } from '../../hooks/openRecord';

/** Links to the records that the quote is for. */
export function QuoteLinks({ quote }: { quote: Row<'quotes'> }) {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const variedJob = useRecord('jobs', quote.variationOfJobId);
  const client = useRecord('clients', quote.clientId);
  const lead = useRecord('leads', quote.leadId);
  const links = compact([
    variedJob && {
      icon: Briefcase,
      label: variedJob.title,
      hint: t('variations.job'),
      onPress: () => openRecord('jobs', variedJob.id),
    },
    client && {
      icon: User,
      label: client.name,
      hint: t('quotes.client'),
      onPress: () => openRecord('clients', client.id),
    },
    lead && {
      icon: Target,
      label: lead.title,
      hint: t('quotes.lead'),
      onPress: () => openRecord('leads', lead.id),
    },
  ]);
  return (
    links.length > 0 && (
      <Section>
        {links.map(link => (
          <ActionRow key={link.hint} {...link} />
        ))}
      </Section>
    )
  );
}
