import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { buildPipeline } from '@jobwren/domain/sales/pipeline';
import { Page, RoundButton } from '../../components/common';
import { InboxButton } from '../../components/inbox/InboxButton';
import { QuoteList } from '../../components/quotes/QuoteList';
import { useFormats } from '../../hooks/business';
import { useRecords } from '../../hooks/local';
import { ClientList, useClientImportAction } from '../clients/ClientList';
import { AccountList } from './AccountList';
import { LeadViews } from './LeadViews';
import { SectionSwitch, type SalesSection } from './SectionSwitch';

/** The count and value of all open leads, whatever the list's filters. */
function usePipelineSummary(): string {
  const { t } = useTranslation();
  const formats = useFormats();
  const leads = useRecords('leads');
  const { openCount, openValue } = useMemo(() => buildPipeline(leads), [leads]);
  return t('sales.pipelineSummary', {
    count: openCount,
    formattedCount: formats.number(openCount),
    value: formats.money(openValue),
  });
}

export type SalesTabRoute = { Sales: { section: SalesSection } | undefined };

export function SalesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<SalesTabRoute, 'Sales'>>();
  const section = useRoute<RouteProp<SalesTabRoute, 'Sales'>>().params?.section ?? 'leads';
  const pipelineSummary = usePipelineSummary();
  const importAction = useClientImportAction();
  return (
    <Page
      layout="fill"
      title={t('common.tabs.Sales')}
      subtitle={pipelineSummary}
      actions={
        <>
          {section === 'clients' && <RoundButton onBand {...importAction} />}
          <InboxButton />
        </>
      }
      band={
        <SectionSwitch
          value={section}
          onChange={value => navigation.setParams({ section: value })}
        />
      }
    >
      {section === 'leads' && <LeadViews />}
      {section === 'quotes' && <QuoteList />}
      {section === 'accounts' && <AccountList />}
      {section === 'clients' && <ClientList />}
    </Page>
  );
}
