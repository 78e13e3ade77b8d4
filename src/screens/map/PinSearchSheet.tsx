import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchBox, Sheet, Txt } from '../../components/common';
import { PinList } from '../../components/map/PinList';
import { matchesWords } from '../../utils/search';
import type { LayerPin } from './pins';

interface PinSearchSheetProps {
  pins: LayerPin[];
  onPinPress(pin: LayerPin): void;
  onClose(): void;
}

/** Every pin as a searchable list, which is also how a screen reader reaches them. */
export function PinSearchSheet({ pins, onPinPress, onClose }: PinSearchSheetProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = matchesWords(query);
  const matchingPins = pins.filter(pin => matches(pin.title, pin.detail));
  return (
    <Sheet title={t('map.search')} scrollable={false} onClose={onClose}>
      <SearchBox label={t('common.search')} value={query} onChange={setQuery} />
      {matchingPins.length === 0 && (
        <Txt variant="meta" center>
          {t('common.noMatches')}
        </Txt>
      )}
      <PinList
        pins={matchingPins}
        onPinPress={pin => {
          onClose();
          onPinPress(pin);
        }}
      />
    </Sheet>
  );
}
