import { FlatList, type StyleProp, type ViewStyle } from 'react-native';
import { Glyph, ItemRow } from '../common';
import { getPinIcon, getPinTone, type MapPin } from './markers';

interface PinListProps<Pin> {
  pins: Pin[];
  onPinPress?(pin: Pin): unknown;
  contentStyle?: StyleProp<ViewStyle>;
}

export function PinList<Pin extends MapPin>({ pins, onPinPress, contentStyle }: PinListProps<Pin>) {
  // FlatList takes its height from its rows, which a sheet needs and FlashList cannot do.
  return (
    <FlatList
      data={pins}
      keyExtractor={pin => pin.id}
      contentContainerStyle={contentStyle}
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
