import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import type { PriceSearchResult } from '@jobwren/domain/purchasing/priceItems';
import { SearchBox, Sheet } from '../common';
import { PriceResults } from './PriceResults';

interface PriceSearchSheetProps {
  initialQuery?: string;
  /** Called after `onClose`. */
  onSelect(item: PriceSearchResult): void;
  onClose(): void;
}

export function PriceSearchSheet({ initialQuery = '', onSelect, onClose }: PriceSearchSheetProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState(initialQuery);
  // The sheet stays at its maximum height, so that the input does not move as results change.
  const { height } = useWindowDimensions();

  function selectItem(item: PriceSearchResult) {
    onClose();
    onSelect(item);
  }

  return (
    <Sheet title={t('purchasing.priceLists')} scrollable={false} onClose={onClose}>
      <SearchBox
        autoFocus
        label={t('purchasing.search.label')}
        value={searchText}
        onChange={setSearchText}
      />
      <ScrollView
        style={{ height }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      >
        <PriceResults searchText={searchText} onSelect={selectItem} />
      </ScrollView>
    </Sheet>
  );
}
