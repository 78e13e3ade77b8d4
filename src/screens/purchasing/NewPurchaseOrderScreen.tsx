import Briefcase from 'lucide-react-native/icons/briefcase';
import PackageCheck from 'lucide-react-native/icons/package-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { selectCopies } from '@jobwren/domain/purchasing/orders';
import { isOrderable } from '@jobwren/domain/purchasing/orderSplit';
import { convertQuote } from '@jobwren/domain/quotes/convert';
import type { Row } from '@jobwren/domain/records/collections';
import { ActionButton, Blank, Page, Section, WithRecord } from '../../components/common';
import { PurchaseOrderRow } from '../../components/purchasing/PurchaseOrderRow';
import { useLines } from '../../hooks/documents';
import { usePerform } from '../../hooks/local';
import { useGo, type ScreenProps } from '../../hooks/navigation';
import { usePurchaseOrders } from '../../hooks/purchaseOrders';
import { OrderBuilder } from './OrderBuilder';

/** The builder, and then the job's orders with the live state of their emails. */
function JobOrdering({ job, quoteLines }: { job: Row<'jobs'>; quoteLines?: Row<'lineItems'>[] }) {
  const { t } = useTranslation();
  const navigation = useGo();
  const orders = usePurchaseOrders({ jobId: job.id });
  const [hasOrdered, setHasOrdered] = useState(false);
  const jobLines = useLines(job.id).filter(isOrderable);
  const lines = quoteLines ? selectCopies(jobLines, quoteLines) : jobLines;

  if (lines.length > 0 && !hasOrdered) {
    return <OrderBuilder job={job} lines={lines} onOrdered={() => setHasOrdered(true)} />;
  }
  const state = orders.length === 0 ? 'noMaterials' : lines.length > 0 ? 'ordered' : 'allOrdered';
  return (
    <Page
      layout="form"
      title={t('purchasing.orderMaterials')}
      subtitle={job.title}
      footer={<ActionButton label={t('common.done')} onPress={navigation.goBack} />}
    >
      <Blank
        icon={PackageCheck}
        title={t(`purchasing.builder.${state}`)}
        hint={t(`purchasing.builder.${orders.length === 0 ? 'noMaterialsHint' : 'orderedHint'}`)}
      />
      {orders.length > 0 && (
        <Section>
          {orders.map(order => (
            <PurchaseOrderRow key={order.id} order={order} />
          ))}
        </Section>
      )}
    </Page>
  );
}

function QuoteOrdering({ quote }: { quote: Row<'quotes'> }) {
  const { t } = useTranslation();
  const perform = usePerform();
  const quoteLines = useLines(quote.id);
  if (quote.jobId) {
    return (
      <WithRecord kind="jobs" id={quote.jobId}>
        {job => <JobOrdering job={job} quoteLines={quoteLines} />}
      </WithRecord>
    );
  }
  const convert = {
    label: convertQuote.title,
    onPress: () => perform(convertQuote, { id: quote.id }),
  };
  const isAccepted = quote.status === 'accepted';
  return (
    <Page layout="form" title={t('purchasing.orderMaterials')} subtitle={quote.title}>
      <Blank
        icon={Briefcase}
        title={t('purchasing.builder.needsJob')}
        hint={t(isAccepted ? 'purchasing.builder.convertHint' : 'purchasing.builder.acceptHint')}
        action={isAccepted ? convert : undefined}
      />
    </Page>
  );
}

export function NewPurchaseOrderScreen({ route: { params } }: ScreenProps<'NewPurchaseOrder'>) {
  return 'jobId' in params ? (
    <WithRecord kind="jobs" id={params.jobId}>
      {job => <JobOrdering job={job} />}
    </WithRecord>
  ) : (
    <WithRecord kind="quotes" id={params.quoteId}>
      {quote => <QuoteOrdering quote={quote} />}
    </WithRecord>
  );
}
