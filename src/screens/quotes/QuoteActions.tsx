import { compact } from 'es-toolkit';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Package from 'lucide-react-native/icons/package';
import Send from 'lucide-react-native/icons/send';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Target from 'lucide-react-native/icons/target';
import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { declineQuote } from '@jobwren/domain/quotes/quotes';
import type { Row } from '@jobwren/domain/records/collections';
import { ActionRow, Section } from '../../components/common';
import { useLines } from '../../hooks/documents';
import { usePerform, useRecord } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';
import { useOpenRecord } from '../../hooks/openRecord';

/** Links to the quote's client and lead, and the actions that the footer has no room for. */
export function QuoteActions({ quote }: { quote: Row<'quotes'> }) {
  const { t } = useTranslation();
  const [go, perform, openRecord] = [useGo(), usePerform(), useOpenRecord()];
  const [client, lead] = [useRecord('clients', quote.clientId), useRecord('leads', quote.leadId)];
  const variedJob = useRecord('jobs', quote.variationOfJobId);
  const { id, status } = quote;
  const hasMaterials = useLines(id).some(line => line.kind === 'material');
  const canOrder = hasMaterials && (status === 'accepted' || status === 'converted');
  const actions = [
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
    {
      icon: Send,
      label: t('quotes.sendOrShare'),
      onPress: () => go.navigate('SendQuote', { id }),
    },
    canOrder && {
      icon: ShoppingCart,
      label: t('purchasing.orderMaterials'),
      onPress: () => go.navigate('NewPurchaseOrder', { quoteId: id }),
    },
    {
      icon: Copy,
      label: t('quotes.duplicate'),
      onPress: () => go.navigate('QuoteForm', { copyOfId: id }),
    },
    {
      icon: Package,
      label: t('kits.save.title'),
      onPress: () => go.navigate('SaveKit', { quoteId: id }),
    },
    {
      icon: Download,
      label: t('invoices.actions.export'),
      onPress: () => go.navigate('AccountingExport', { kind: 'quotes', id }),
    },
    (status === 'draft' || status === 'accepted') && {
      icon: ThumbsDown,
      label: t('quotes.decline'),
      onPress: () => perform(declineQuote, { id }),
    },
  ];
  return (
    <Section>
      {compact(actions).map(action => (
        <ActionRow key={action.hint ?? action.label} {...action} />
      ))}
    </Section>
  );
}
