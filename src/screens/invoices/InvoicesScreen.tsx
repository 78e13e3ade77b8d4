import { sortBy } from 'es-toolkit';
import Download from 'lucide-react-native/icons/download';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Receipt from 'lucide-react-native/icons/receipt';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ArchiveFooter, Chips, LongList, Page, RoundButton } from '../../components/common';
import { InvoiceRow } from '../../components/invoices/InvoiceRow';
import { JobChoiceSheet } from '../../components/jobs/JobChoiceSheet';
import { useArchivedRecords } from '../../hooks/archivedRecords';
import { useLocal } from '../../hooks/local';
import { useGo } from '../../hooks/navigation';
import { useSearchMatches } from '../../hooks/search';
import { useToday } from '../../hooks/time';
import { sortNewestFirst } from '../../utils/sort';
import { filterNames, invoiceFilters, type FilterName } from './invoiceFilters';
import { OwedBand } from './OwedBand';

/** The phone's invoices that match a filter: unpaid ones by due date, others newest first. */
function useInvoices(filterName: FilterName) {
  const today = useToday();
  return useLocal(['invoiceRows', filterName, today], records => {
    const invoices = records
      .list('invoices')
      .filter(invoice => invoiceFilters[filterName].matches(invoice, today));
    return filterName === 'overdue' || filterName === 'unpaid'
      ? sortBy(invoices, ['dueDate'])
      : sortNewestFirst(invoices);
  });
}

export function InvoicesScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const [searchText, setSearchText] = useState('');
  const [filterName, setFilterName] = useState<FilterName>('all');
  const [isChoosingJob, setIsChoosingJob] = useState(false);
  const { where } = invoiceFilters[filterName];
  const archive = useArchivedRecords('invoices', { where, searchText, enabled: !!where });
  const localInvoices = useSearchMatches('invoices', useInvoices(filterName), searchText);

  return (
    <Page
      layout="fill"
      title={t('invoices.title')}
      band={<OwedBand onSelect={setFilterName} />}
      actions={
        <>
          <RoundButton
            onBand
            icon={Hourglass}
            label={t('invoices.unbilled.title')}
            onPress={() => go.navigate('Unbilled')}
          />
          <RoundButton
            onBand
            icon={Download}
            label={t('accounting.title')}
            onPress={() => go.navigate('AccountingExport')}
          />
        </>
      }
    >
      <LongList
        items={[...localInvoices, ...archive.rows]}
        keyOf={invoice => invoice.id}
        renderRow={invoice => <InvoiceRow card showClient invoice={invoice} />}
        search={{ label: t('invoices.search'), value: searchText, onChange: setSearchText }}
        filters={
          <Chips
            options={filterNames.map(value => ({ value, label: t(`invoices.filters.${value}`) }))}
            value={filterName}
            onChange={setFilterName}
          />
        }
        empty={
          filterName === 'all'
            ? { icon: Receipt, title: t('invoices.noneTitle'), hint: t('invoices.noneHint') }
            : { icon: Receipt, title: t('common.noMatches'), hint: t('common.noMatchesHint') }
        }
        footer={<ArchiveFooter archive={archive} />}
        add={{ label: t('invoices.create'), onPress: () => setIsChoosingJob(true) }}
      />
      {isChoosingJob && (
        <JobChoiceSheet
          preferredStatuses={['complete']}
          onSelect={jobId => go.navigate('NewInvoice', { jobId })}
          onClose={() => setIsChoosingJob(false)}
        />
      )}
    </Page>
  );
}
