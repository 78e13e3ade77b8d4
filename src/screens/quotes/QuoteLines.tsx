import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ListPlus from 'lucide-react-native/icons/list-plus';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Percent from 'lucide-react-native/icons/percent';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { exact } from '@jobwren/domain/money/decimal';
import { isCostedMaterial } from '@jobwren/domain/quotes/lineOperations';
import type { Row } from '@jobwren/domain/records/collections';
import { ActionButton, Inline, LongList, Stack, type PillProps } from '../../components/common';
import { LineRow } from '../../components/documents/LineRow';
import { useHasKits } from '../../hooks/kits';
import { useGo } from '../../hooks/navigation';
import { i18n } from '../../i18n';
import { MarginSheet } from './MarginSheet';
import { QuoteSummary } from './QuoteSummary';

type Line = Row<'lineItems'>;

function getWarningPill({ sell, marginPct }: Line): PillProps | false {
  if (marginPct !== null && exact(marginPct).lt(0)) {
    return { label: i18n.t('quotes.belowCost'), tone: 'danger' };
  }
  return exact(sell).isZero() && { label: i18n.t('quotes.noCharge'), tone: 'warning' };
}

const QuoteLineRow = memo(({ line, editable }: { line: Line; editable: boolean }) => {
  const go = useGo();
  const { id, parentType, parentId } = line;
  const openLineForm = () => go.navigate('LineForm', { id, parentType, parentId });
  return (
    <LineRow
      card
      line={line}
      pill={getWarningPill(line)}
      onPress={editable ? openLineForm : undefined}
    />
  );
});

interface QuoteLinesProps {
  quote: Row<'quotes'>;
  lines: Line[];
  editable: boolean;
}

export function QuoteLines({ quote, lines, editable }: QuoteLinesProps) {
  const { t } = useTranslation();
  const go = useGo();
  const hasKits = useHasKits();
  const hasSeveralLines = lines.length > 1;
  const [isMarginOpen, setMarginOpen] = useState(false);
  const openLineForm = () => go.navigate('LineForm', { parentType: 'quote', parentId: quote.id });

  const header = (
    <Stack gap="sm">
      <QuoteSummary quote={quote} editable={editable} />
      {editable && (hasKits || hasSeveralLines) && (
        <Inline wrap>
          {hasSeveralLines && lines.some(isCostedMaterial) && (
            <ActionButton
              grow
              look="tinted"
              icon={Percent}
              label={t('quotes.margin.open')}
              onPress={() => setMarginOpen(true)}
            />
          )}
          {hasSeveralLines && (
            <ActionButton
              grow
              look="tinted"
              icon={ArrowUpDown}
              label={t('quotes.reorder.open')}
              onPress={() => go.navigate('ReorderLines', { quoteId: quote.id })}
            />
          )}
          {hasKits && (
            <ActionButton
              grow
              look="tinted"
              icon={PackagePlus}
              label={t('kits.add.title')}
              onPress={() => go.navigate('AddKit', { quoteId: quote.id })}
            />
          )}
        </Inline>
      )}
    </Stack>
  );

  return (
    <>
      <LongList
        singleColumn
        header={header}
        items={lines}
        keyOf={line => line.id}
        renderRow={line => <QuoteLineRow line={line} editable={editable} />}
        empty={{ icon: ListPlus, title: t('quotes.noLines'), hint: t('quotes.noLinesHint') }}
        add={editable && { label: t('documents.addLine'), onPress: openLineForm }}
      />
      {isMarginOpen && (
        <MarginSheet quote={quote} lines={lines} onClose={() => setMarginOpen(false)} />
      )}
    </>
  );
}
