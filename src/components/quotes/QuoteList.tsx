import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isExpired } from '@jobwren/domain/quotes/expiry';
import type { Row } from '@jobwren/domain/records/collections';
import { useArchivedRecords } from '../../hooks/archivedRecords';
import { useGo } from '../../hooks/navigation';
import { useQuotes } from '../../hooks/quotes';
import { useSearchMatches } from '../../hooks/search';
import { useToday } from '../../hooks/time';
import { ArchiveFooter, Chips, LongList } from '../common';
import { QuoteRow } from './QuoteRow';

const FILTERS = ['all', 'draft', 'sent', 'expired', 'accepted', 'converted', 'declined'] as const;

export function QuoteList() {
  const { t } = useTranslation();
  const [go, today] = [useGo(), useToday()];
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  // Only converted and declined quotes leave the working set.
  const isClosedStatus = filter === 'converted' || filter === 'declined';
  const archive = useArchivedRecords('quotes', {
    searchText,
    where: isClosedStatus ? { status: filter } : undefined,
    enabled: isClosedStatus || filter === 'all',
  });
  const localQuotes = useSearchMatches('quotes', useQuotes(), searchText);
  const matchesFilter = (quote: Row<'quotes'>) =>
    filter === 'all' || filter === (isExpired(quote, today) ? 'expired' : quote.status);

  return (
    <LongList
      items={[...localQuotes.filter(matchesFilter), ...archive.rows]}
      keyOf={quote => quote.id}
      renderRow={quote => <QuoteRow card quote={quote} />}
      search={{ label: t('quotes.search'), value: searchText, onChange: setSearchText }}
      filters={
        <Chips
          options={FILTERS.map(value => ({
            value,
            label: value === 'all' ? t('common.all') : t(`quotes.statuses.${value}`),
          }))}
          value={filter}
          onChange={setFilter}
        />
      }
      empty={{
        icon: FileText,
        title: t(filter === 'all' ? 'quotes.empty' : 'quotes.emptyFiltered'),
        hint: t(filter === 'all' ? 'quotes.emptyHint' : 'quotes.emptyFilteredHint'),
      }}
      footer={<ArchiveFooter archive={archive} />}
      add={{ label: t('quotes.new'), onPress: () => go.navigate('QuoteForm', {}) }}
    />
  );
}
