import { FlatList } from 'react-native';
import { Glyph, ItemRow } from '../common';
import { getPinIcon, getPinTone, type MapPin } from './markers';

interface PinListProps<Pin> {
  pins: Pin[];
  onPinPress?(pin: Pin): unknown;
}

export function PinList<Pin extends MapPin>({ pins, onPinPress }: PinListProps<Pin>) {
  // FlatList takes its height from its rows, which a sheet needs and FlashList cannot do.
  return (
    <FlatList
      data={pins}
      keyExtractor={pin => pin.id}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item: pin }) => (
        <ItemRow
          leading={<Glyph icon={getPinIcon(pin)} tone={getPinTone(pin)} />}
          title={pin.title}
          meta={[pin.detail]}
          onPress={onPinPress && (() => onPinPress(pin))}
        />
      )}
    />
  );
}
