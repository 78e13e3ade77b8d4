import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { moveQuoteLine } from '@jobwren/domain/quotes/lineOperations';
import type { Row } from '@jobwren/domain/records/collections';
import {
  ActionButton,
  Inline,
  ItemRow,
  LongList,
  Page,
  RoundButton,
  Txt,
} from '../../components/common';
import { useFormats } from '../../hooks/business';
import { useLines } from '../../hooks/documents';
import { usePerform } from '../../hooks/local';
import type { ScreenProps } from '../../hooks/navigation';
import { size } from '../../theme';

/** Arrows move a line by one. Selecting a line and then its destination moves it any distance. */
export function ReorderLinesScreen({ route, navigation }: ScreenProps<'ReorderLines'>) {
  const { t } = useTranslation();
  const [perform, { money }] = [usePerform(), useFormats()];
  const { quoteId } = route.params;
  const lines = useLines(quoteId);
  const [selectedId, setSelectedId] = useState<string>();
  const moveLine = (lineId: string, index: number) =>
    perform(moveQuoteLine, { id: quoteId, lineId, index });

  async function selectOrMove(lineId: string, index: number) {
    setSelectedId(selectedId ? undefined : lineId);
    if (selectedId && selectedId !== lineId) {
      await moveLine(selectedId, index);
    }
  }

  function renderRow(line: Row<'lineItems'>) {
    const index = lines.indexOf(line);
    const name = line.description;
    const arrows = (
      <Inline gap="none">
        <View style={styles.arrow}>
          {index > 0 && (
            <RoundButton
              icon={ArrowUp}
              label={t('quotes.reorder.up', { name })}
              onPress={() => moveLine(line.id, index - 1)}
            />
          )}
        </View>
        <View style={styles.arrow}>
          {index < lines.length - 1 && (
            <RoundButton
              icon={ArrowDown}
              label={t('quotes.reorder.down', { name })}
              onPress={() => moveLine(line.id, index + 1)}
            />
          )}
        </View>
      </Inline>
    );
    return (
      <ItemRow
        card
        title={name}
        meta={[t(`documents.kinds.${line.kind}`), money(line.amount)]}
        leading={
          <Txt variant="caption" figures style={styles.number}>
            {index + 1}
          </Txt>
        }
        pill={line.id === selectedId && { label: t('quotes.reorder.moving'), tone: 'info' }}
        trailing={line.id !== selectedId && arrows}
        onPress={() => selectOrMove(line.id, index)}
      />
    );
  }

  return (
    <Page
      layout="fill"
      title={t('quotes.reorder.title')}
      footer={
        <>
          <Txt variant="label" role="status" center>
            {t(selectedId ? 'quotes.reorder.chooseDestination' : 'quotes.reorder.hint')}
          </Txt>
          <ActionButton label={t('common.done')} onPress={navigation.goBack} />
        </>
      }
    >
      <LongList
        singleColumn
        items={lines}
        keyOf={line => line.id}
        renderRow={renderRow}
        empty={{ icon: ListPlus, title: t('quotes.noLines') }}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ arrow: { width: size.touch }, number: { flexShrink: 0 } });
