import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import type { Row } from '@jobwren/domain/records/collections';
import { convertAccount } from '@jobwren/domain/sales/conversion';
import { deleteAccount } from '@jobwren/domain/sales/deletion';
import { buildPipeline } from '@jobwren/domain/sales/pipeline';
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
  WithRecord,
} from '../../components/common';
import { HistoryTimeline } from '../../components/history/HistoryTimeline';
import { ContactCard } from '../../components/sales/ContactCard';
import { LeadRow } from '../../components/sales/LeadRow';
import { RelatedRecords } from '../../components/sales/RelatedRecords';
import { useFormats } from '../../hooks/business';
import { useRecords } from '../../hooks/local';
import { useGo, type ScreenProps } from '../../hooks/navigation';
import { ConvertButton } from './ConvertButton';
import { ParentRecordRow } from './ParentRecordRow';

function AccountDetail({ account }: { account: Row<'accounts'> }) {
  const { t } = useTranslation();
  const navigation = useGo();
  const { money } = useFormats();
  const { id, name, address, phone, email, clientId } = account;
  const { openValue } = buildPipeline(useRecords('leads', { accountId: id }));
  const editAccount = () => navigation.push('AccountForm', { id });
  return (
    <Page
      title={name}
      subtitle={t('sales.account.label')}
      actions={
        <RoundButton onBand icon={Pencil} label={t('sales.account.edit')} onPress={editAccount} />
      }
      footer={
        <Inline wrap>
          {!clientId && (
            <ConvertButton operation={convertAccount} record={account} clientName={name} />
          )}
          <ActionButton
            grow
            icon={Plus}
            label={t('sales.addLead')}
            onPress={() => navigation.push('LeadForm', { accountId: id })}
          />
        </Inline>
      }
    >
      <TwoColumns
        first={
          <>
            <Surface>
              <LabelledFigure label={t('sales.account.openValue')} value={money(openValue)} />
            </Surface>
            <ContactCard address={address} phone={phone} email={email} onEdit={editAccount} />
            {clientId && (
              <Section>
                <ParentRecordRow kind="clients" id={clientId} />
              </Section>
            )}
            <RelatedRecords
              kind="leads"
              where={{ accountId: id }}
              title={t('sales.leads')}
              empty={t('sales.noRelatedLeads')}
              renderRow={lead => <LeadRow lead={lead} />}
            />
          </>
        }
        second={
          <>
            <HistoryTimeline parentType="account" parentId={id} />
            <DeleteButton
              operation={deleteAccount}
              id={id}
              warning={t('sales.account.deleteWarning')}
            />
          </>
        }
      />
    </Page>
  );
}

export function AccountScreen({ route }: ScreenProps<'Account'>) {
  return (
    <WithRecord kind="accounts" id={route.params.id}>
      {account => <AccountDetail account={account} />}
    </WithRecord>
  );
}
