import { compact } from 'es-toolkit';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Package from 'lucide-react-native/icons/package';
import Send from 'lucide-react-native/icons/send';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import { useTranslation } from 'react-i18next';
import { declineQuote } from '@jobwren/domain/quotes/quotes';
import type { Row } from '@jobwren/domain/records/collections';
import { ActionMenu } from '../../components/common';
import { useLines } from '../../hooks/documents';
import { usePerform } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';
import { getTextGroup } from './textGroup';

export function QuoteMenu({ quote }: { quote: Row<'quotes'> }) {
  const { t } = useTranslation();
  const [go, perform] = [useGo(), usePerform()];
  const { id, status } = quote;
  const hasMaterials = useLines(id).some(line => line.kind === 'material');
  const canOrder = hasMaterials && (status === 'accepted' || status === 'converted');
  const actions = [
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
  return <ActionMenu title={t(`${getTextGroup(quote)}.menu`)} actions={compact(actions)} />;
}
