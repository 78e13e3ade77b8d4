import Mail from 'lucide-react-native/icons/mail';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { invoiceDocument } from '@jobwren/domain/invoices/document';
import { removeInvoice, voidInvoice } from '@jobwren/domain/invoices/invoices';
import type { Row } from '@jobwren/domain/records/collections';
import {
  ActionButton,
  Banner,
  DeleteButton,
  Inline,
  ItemRow,
  Page,
  Section,
  useConfirm,
  WithRecord,
} from '../../components/common';
import { Delivery } from '../../components/documents/Delivery';
import { LinesSection } from '../../components/documents/LinesSection';
import { Sums } from '../../components/documents/Sums';
import { invoicePill } from '../../components/records/statuses';
import { useFormats } from '../../hooks/business';
import { useSharePdf } from '../../hooks/documents';
import { usePerform, useRecord } from '../../hooks/local';
import { useGo, type ScreenProps } from '../../hooks/navigation';

function Invoice({ invoice }: { invoice: Row<'invoices'> }) {
  const { t } = useTranslation();
  const [perform, confirm, go, sharePdf, { date }] = [
    usePerform(),
    useConfirm(),
    useGo(),
    useSharePdf(),
    useFormats(),
  ];
  const [client, job] = [useRecord('clients', invoice.clientId), useRecord('jobs', invoice.jobId)];
  const { id, number, status, dueDate } = invoice;
  const email = () => go.navigate('SendInvoice', { id });

  async function makeVoid() {
    const { title } = voidInvoice;
    if (
      await confirm({
        title: t('common.question', { action: title }),
        text: t('invoices.voidText'),
        yes: title,
        destructive: true,
      })
    ) {
      await perform(voidInvoice, { id });
    }
  }

  const footer = (
    <>
      <Sums document={invoice} />
      {status !== 'void' && (
        <Inline wrap>
          <ActionButton
            grow
            look="tinted"
            icon={Share}
            label={t('documents.sharePdf')}
            onPress={() => sharePdf(invoiceDocument, id)}
          />
          <ActionButton
            grow
            icon={Mail}
            label={t(invoice.sentAt ? 'invoices.emailAgain' : 'invoices.email')}
            onPress={email}
          />
        </Inline>
      )}
    </>
  );
  return (
    <Page
      layout="form"
      title={number ? t('invoices.numbered', { number }) : t('invoices.draft')}
      subtitle={job?.title}
      footer={footer}
    >
      {invoice.needsResend ? (
        <Banner tone="warning" text={t('invoices.needsResend')} />
      ) : (
        <Delivery document={invoice} onRetry={email} />
      )}
      <Section>
        <ItemRow
          title={client?.name ?? ''}
          meta={[dueDate && `${t('invoices.due')} ${date(dueDate)}`]}
          pill={invoicePill(invoice)}
        />
      </Section>
      <LinesSection parent={{ parentType: 'invoice', parentId: id }} editable={status !== 'void'} />
      {status === 'draft' && <DeleteButton operation={removeInvoice} id={id} />}
      {(status === 'issued' || status === 'sent') && (
        <ActionButton look="danger" label={voidInvoice.title} onPress={makeVoid} />
      )}
    </Page>
  );
}

export function InvoiceScreen({ route }: ScreenProps<'Invoice'>) {
  return (
    <WithRecord kind="invoices" id={route.params.id}>
      {invoice => <Invoice invoice={invoice} />}
    </WithRecord>
  );
}
