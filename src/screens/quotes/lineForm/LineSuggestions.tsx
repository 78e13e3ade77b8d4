import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemRow, Section } from '../../../components/common';
import { useFormats } from '../../../hooks/business';
import { usePriceSearch, useSuppliers } from '../../../hooks/prices';
import { useRecentTypedLines } from '../../../hooks/quotes';
import { matchesWords } from '../../../utils/search';
import { useLineValue, type LineForm } from './useLineForm';

const MAX_SUGGESTIONS = 3;
const MIN_SEARCH_LENGTH = 2;

interface LineSuggestionsProps {
  form: LineForm;
  includePriceItems: boolean;
  onApplied(): void;
}

/** Completes the description from recent quotes and from the price lists. */
export function LineSuggestions({ form, includePriceItems, onApplied }: LineSuggestionsProps) {
  const { t } = useTranslation();
  const { unitPrice } = useFormats();
  const suppliers = useSuppliers();
  const kind = useLineValue(form, 'kind');
  const description = useDeferredValue(useLineValue(form, 'description').trim());
  const hasSearchText = description.length >= MIN_SEARCH_LENGTH;
  const searchesPrices = includePriceItems && hasSearchText;
  const { data: priceItems = [] } = usePriceSearch(searchesPrices ? description : null);

  // Labour and sundries repeat from quote to quote, so they are offered before any typing.
  const offersRecent = hasSearchText || kind !== 'material';
  const matches = matchesWords(description);
  const recentRows = useRecentTypedLines(offersRecent)
    .filter(line => line.kind === kind && matches(line.description))
    .slice(0, MAX_SUGGESTIONS)
    .map(line => (
      <ItemRow
        key={line.id}
        title={line.description}
        meta={[t('documents.lastQuoted', { price: unitPrice(line.sell) })]}
        onPress={() => {
          form.applyEarlierLine(line);
          onApplied();
        }}
      />
    ));
  const priceRows = priceItems.slice(0, searchesPrices ? MAX_SUGGESTIONS : 0).map(item => (
    <ItemRow
      key={item.id}
      title={item.description}
      meta={[item.code, suppliers.find(({ id }) => id === item.supplierId)?.name]}
      value={item.cost !== null && unitPrice(item.cost)}
      onPress={() => {
        form.applyPriceItem(item);
        onApplied();
      }}
    />
  ));
  // Price list items outrank all recent lines but the first.
  const rows = [...recentRows.slice(0, 1), ...priceRows, ...recentRows.slice(1)];
  return rows.length > 0 && <Section>{rows.slice(0, MAX_SUGGESTIONS)}</Section>;
}
