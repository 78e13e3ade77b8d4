import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { cents, sum } from '@jobwren/domain/money/decimal';
import {
  ActionButton,
  Inline,
  ItemRow,
  LongList,
  Page,
  Section,
  Stack,
} from '../../components/common';
import { DraftSuggestionButton, UnbilledRow } from '../../components/invoices/unbilled';
import { jobPill } from '../../components/records/statuses';
import { useFormats } from '../../hooks/business';
import { useUnbilledJobs, type UnbilledSummary } from '../../hooks/invoices';
import { useGo } from '../../hooks/navigation';
import { space } from '../../theme';
import { matchesWords } from '../../utils/search';

function UnbilledCard({ summary, clientName }: { summary: UnbilledSummary; clientName?: string }) {
  const { t } = useTranslation();
  const go = useGo();
  const { date } = useFormats();
  const { job, oldestAt } = summary;
  return (
    <Section>
      <ItemRow
        title={job.title}
        meta={[clientName, oldestAt && t('invoices.unbilled.since', { date: date(oldestAt) })]}
        pill={jobPill(job)}
        onPress={() => go.push('Job', { id: job.id, tab: 'invoices' })}
      />
      <Stack gap="sm" style={styles.body}>
        <UnbilledRow summary={summary} />
        <Inline wrap>
          <ActionButton
            grow
            look="plain"
            label={t('invoices.unbilled.choose')}
            onPress={() => go.navigate('NewInvoice', { jobId: job.id })}
          />
          <DraftSuggestionButton summary={summary} />
        </Inline>
      </Stack>
    </Section>
  );
}

export function UnbilledScreen() {
  const { t } = useTranslation();
  const { money } = useFormats();
  const [searchText, setSearchText] = useState('');
  const matches = matchesWords(searchText);
  const rows = useUnbilledJobs().filter(row =>
    matches(row.job.number, row.job.title, row.clientName),
  );
  const amount = money(cents(sum(rows.map(row => row.suggestion.subtotal))));
  return (
    <Page
      layout="fill"
      title={t('invoices.unbilled.title')}
      subtitle={t('invoices.unbilled.subtitle', { amount })}
    >
      <LongList
        items={rows}
        keyOf={row => row.job.id}
        renderRow={row => <UnbilledCard summary={row} clientName={row.clientName} />}
        search={{
          label: t('invoices.unbilled.search'),
          value: searchText,
          onChange: setSearchText,
        }}
        empty={{
          icon: CircleCheck,
          title: t('invoices.unbilled.none'),
          hint: t('invoices.unbilled.noneHint'),
        }}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ body: { paddingBottom: space.lg } });
