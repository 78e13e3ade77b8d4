import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { quoteWrites } from '@jobwren/domain/quotes/quotes';
import type { Row } from '@jobwren/domain/records/collections';
import { convertLead, getLeadClientName } from '@jobwren/domain/sales/conversion';
import { deleteLead } from '@jobwren/domain/sales/deletion';
import { leadWrites } from '@jobwren/domain/sales/leads';
import {
  ActionButton,
  DeleteButton,
  Inline,
  LabelledFigure,
  Page,
  RoundButton,
  Section,
  Surface,
  TwoColumns,
  Txt,
  WithRecord,
} from '../../components/common';
import { FileGallery } from '../../components/files/FileGallery';
import { HistoryTimeline } from '../../components/history/HistoryTimeline';
import { QuoteRow } from '../../components/quotes/QuoteRow';
import { ContactCard } from '../../components/sales/ContactCard';
import { RelatedRecords } from '../../components/sales/RelatedRecords';
import { useFormats } from '../../hooks/business';
import { usePerform, useRecord } from '../../hooks/local';
import { useGo, type ScreenProps } from '../../hooks/navigation';
import { ConvertButton } from './ConvertButton';
import { LeadFollowUp } from './LeadFollowUp';
import { LeadLocationCard } from './LeadLocationCard';
import { ParentRecordRow } from './ParentRecordRow';
import { StageStepper } from './StageStepper';

interface LeadProps {
  lead: Row<'leads'>;
}

function LeadActions({ lead }: LeadProps) {
  const { t } = useTranslation();
  const navigation = useGo();
  const perform = usePerform();
  const account = useRecord('accounts', lead.accountId);

  async function addQuote() {
    navigation.push('Quote', { id: await perform(quoteWrites.create, { leadId: lead.id }) });
  }

  return (
    <Inline wrap>
      {!lead.clientId && (
        <ConvertButton
          operation={convertLead}
          record={lead}
          clientName={account?.name ?? getLeadClientName(lead)}
        />
      )}
      <ActionButton grow icon={Plus} label={t('sales.addQuote')} onPress={addQuote} />
    </Inline>
  );
}

function LeadDetail({ lead }: LeadProps) {
  const { t } = useTranslation();
  const navigation = useGo();
  const perform = usePerform();
  const { money, date } = useFormats();
  const { id, accountId, clientId } = lead;
  const account = useRecord('accounts', accountId);
  const parent = useRecord('clients', clientId) ?? account;
  const editLead = () => navigation.push('LeadForm', { id });
  return (
    <Page
      title={t('sales.recordKinds.leads')}
      subtitle={t('sales.added', { date: date(lead.createdAt) })}
      actions={<RoundButton onBand icon={Pencil} label={t('sales.editLead')} onPress={editLead} />}
      footer={<LeadActions lead={lead} />}
    >
      <TwoColumns
        first={
          <>
            <Surface>
              <Txt variant="heading" role="heading" selectable>
                {lead.title}
              </Txt>
              <LabelledFigure label={t('sales.value')} value={money(lead.value)} />
              <StageStepper
                value={lead.stage}
                onChange={stage => perform(leadWrites.update, { id, stage })}
              />
            </Surface>
            <ContactCard
              contactName={lead.contactName}
              phone={lead.phone || parent?.phone}
              email={lead.email || parent?.email}
              onEdit={editLead}
            />
            {(accountId || clientId) && (
              <Section>
                {accountId && <ParentRecordRow kind="accounts" id={accountId} />}
                {clientId && <ParentRecordRow kind="clients" id={clientId} />}
              </Section>
            )}
            <LeadFollowUp lead={lead} />
            <RelatedRecords
              kind="quotes"
              where={{ leadId: id }}
              title={t('sales.quotes')}
              empty={t('sales.noQuotes')}
              renderRow={quote => <QuoteRow quote={quote} />}
            />
          </>
        }
        second={
          <>
            <HistoryTimeline parentType="lead" parentId={id} />
            <LeadLocationCard lead={lead} />
            <FileGallery parent={{ leadId: id }} />
            <DeleteButton
              operation={deleteLead}
              id={id}
              warning={t(clientId ? 'sales.deleteConvertedLeadWarning' : 'sales.deleteLeadWarning')}
            />
          </>
        }
      />
    </Page>
  );
}

export function LeadScreen({ route }: ScreenProps<'Lead'>) {
  return (
    <WithRecord kind="leads" id={route.params.id}>
      {lead => <LeadDetail lead={lead} />}
    </WithRecord>
  );
}
