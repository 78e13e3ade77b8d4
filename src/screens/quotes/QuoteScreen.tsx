import Eye from 'lucide-react-native/icons/eye';
import Images from 'lucide-react-native/icons/images';
import Info from 'lucide-react-native/icons/info';
import List from 'lucide-react-native/icons/list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Row } from '@jobwren/domain/records/collections';
import { Banner, Page, RoundButton, Stack, TabBar, WithRecord } from '../../components/common';
import { FileGallery } from '../../components/files/FileGallery';
import { TasksSection } from '../../components/jobs/TasksSection';
import { useLines } from '../../hooks/documents';
import { useRecords } from '../../hooks/local';
import type { ScreenProps } from '../../hooks/navigation';
import { useRecipient } from '../../hooks/quotes';
import { size, space } from '../../theme';
import { QuoteDetails } from './QuoteDetails';
import { QuoteFooter } from './QuoteFooter';
import { QuoteLines } from './QuoteLines';
import { QuoteMenu } from './QuoteMenu';
import { getTextGroup } from './textGroup';
import { useQuotePdf } from './useQuotePdf';

const TABS = [
  { value: 'lines', icon: List },
  { value: 'tasks', icon: ListChecks },
  { value: 'files', icon: Images },
  { value: 'details', icon: Info },
] as const;

function QuoteEditor({ quote }: { quote: Row<'quotes'> }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('lines');
  const { previewPdf } = useQuotePdf(quote.id);
  const parent = { quoteId: quote.id };
  const lines = useLines(quote.id);
  const counts = {
    lines: lines.length,
    tasks: useRecords('tasks', parent).length,
    files: useRecords('files', parent).length,
    details: 0,
  };
  const editable = quote.status !== 'converted';
  const textGroup = getTextGroup(quote);

  return (
    <Page
      layout="fill"
      title={quote.number ? t(`${textGroup}.numbered`, quote) : t(`${textGroup}.unnumbered`)}
      subtitle={useRecipient(quote).name}
      actions={
        <>
          <RoundButton onBand icon={Eye} label={t('quotes.preview')} onPress={previewPdf} />
          <QuoteMenu quote={quote} />
        </>
      }
      footer={<QuoteFooter quote={quote} lines={lines} />}
    >
      <View style={styles.column}>
        <TabBar
          tabs={TABS.map(({ value, icon }) => ({
            value,
            icon,
            label: t(`quotes.tabs.${value}`),
            count: counts[value],
          }))}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'lines' ? (
        <QuoteLines quote={quote} lines={lines} editable={editable} />
      ) : (
        <ScrollView key={tab} keyboardShouldPersistTaps="handled">
          <Stack style={[styles.column, styles.content]}>
            {tab === 'tasks' && <TasksSection parent={parent} editable={editable} />}
            {tab === 'files' && (
              <>
                <Banner text={t('quotes.filesHint')} />
                <FileGallery parent={parent} readOnly={!editable} />
              </>
            )}
            {tab === 'details' && <QuoteDetails quote={quote} editable={editable} />}
          </Stack>
        </ScrollView>
      )}
    </Page>
  );
}

export function QuoteScreen({ route }: ScreenProps<'Quote'>) {
  return (
    <WithRecord kind="quotes" id={route.params.id}>
      {quote => <QuoteEditor key={quote.id} quote={quote} />}
    </WithRecord>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: size.formWidth,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
  },
  content: { paddingVertical: space.md },
});
