import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Row } from '@jobwren/domain/records/collections';
import { Banner, Chips, Page, RoundButton, Stack, WithRecord } from '../../components/common';
import { FileGallery } from '../../components/files/FileGallery';
import { TasksSection } from '../../components/jobs/TasksSection';
import { useLines } from '../../hooks/documents';
import { useRecords } from '../../hooks/local';
import type { ScreenProps } from '../../hooks/navigation';
import { useRecipient } from '../../hooks/quotes';
import { colors, size, space } from '../../theme';
import { QuoteDetails } from './QuoteDetails';
import { QuoteFooter } from './QuoteFooter';
import { QuoteLines } from './QuoteLines';
import { useQuotePdf } from './useQuotePdf';

const TABS = ['lines', 'tasks', 'files', 'details'] as const;

function QuoteEditor({ quote }: { quote: Row<'quotes'> }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('lines');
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
  const textGroup = quote.variationOfJobId ? 'variations' : 'quotes';

  return (
    <Page
      layout="fill"
      title={quote.number ? t(`${textGroup}.numbered`, quote) : t(`${textGroup}.unnumbered`)}
      subtitle={useRecipient(quote).name}
      actions={<RoundButton onBand icon={Eye} label={t('quotes.preview')} onPress={previewPdf} />}
      footer={<QuoteFooter quote={quote} lines={lines} />}
    >
      <View style={styles.tabBar}>
        <View style={styles.column}>
          <Chips
            options={TABS.map(value => ({
              value,
              label: `${t(`quotes.tabs.${value}`)} ${counts[value] || ''}`.trim(),
            }))}
            value={tab}
            onChange={setTab}
          />
        </View>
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
  tabBar: { backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.border },
  column: {
    width: '100%',
    maxWidth: size.formWidth,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
  },
  content: { paddingVertical: space.md },
});
