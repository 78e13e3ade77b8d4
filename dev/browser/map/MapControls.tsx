import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { Stack, Txt } from '../../../src/components/common';
import { MapButton } from '../../../src/components/map/MapButton';
import { colors, space } from '../../../src/theme';

const MAX_SCALE_WIDTH = 72;

function ScaleBar({ metresPerPixel }: { metresPerPixel: number }) {
  const maxMetres = metresPerPixel * MAX_SCALE_WIDTH;
  const magnitude = 10 ** Math.floor(Math.log10(maxMetres));
  const metres = magnitude * ([5, 2].find(step => step * magnitude <= maxMetres) ?? 1);
  return (
    <View aria-hidden style={styles.scale}>
      <Txt variant="caption" color={colors.body}>
        {metres < 1000 ? `${metres} m` : `${metres / 1000} km`}
      </Txt>
      <View style={[styles.bar, { width: metres / metresPerPixel }]} />
    </View>
  );
}

/** Zoom buttons for a mouse or keyboard, and a scale, since the grid shows no landmarks. */
export function MapControls({
  metresPerPixel,
  onZoom,
}: {
  metresPerPixel: number;
  onZoom(delta: number): void;
}) {
  return (
    <Stack gap="sm" style={styles.controls}>
      <MapButton label="Zoom in" icon={Plus} onPress={() => onZoom(1)} />
      <MapButton label="Zoom out" icon={Minus} onPress={() => onZoom(-1)} />
      <ScaleBar metresPerPixel={metresPerPixel} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', top: space.md, left: space.md, pointerEvents: 'box-none' },
  scale: { pointerEvents: 'none' },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.body },
});
