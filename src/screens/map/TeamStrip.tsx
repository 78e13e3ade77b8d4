import { ScrollView, StyleSheet } from 'react-native';
import { Initials, Stack, Tappable, Txt } from '../../components/common';
import { colors, size, space } from '../../theme';
import type { LayerPin } from './pins';

/** Lists clocked-in staff, whose pins can be hidden inside a site's cluster. */
export function TeamStrip({
  pins,
  onPinPress,
}: {
  pins: LayerPin[];
  onPinPress(pin: LayerPin): void;
}) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.row}
    >
      {pins.map(pin => (
        <Tappable key={pin.id} onPress={() => onPinPress(pin)} style={styles.member}>
          <Initials name={pin.title} />
          <Stack gap="none">
            <Txt variant="strong">{pin.title}</Txt>
            <Txt variant="meta">{pin.detail}</Txt>
          </Stack>
        </Tappable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexGrow: 0,
    flexShrink: 0,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { gap: space.xl, paddingHorizontal: space.lg, paddingVertical: space.sm },
  member: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
