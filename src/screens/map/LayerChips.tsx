import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Inline, Tappable, Txt } from '../../components/common';
import { colors, radius, size, space, tones } from '../../theme';
import { LAYERS } from './layers';
import { useLayers } from './useMapPins';

/** Switches layers on and off, and serves as the map's legend. */
export function LayerChips() {
  const { t } = useTranslation();
  const { availableLayers, visibleLayers, toggleLayer } = useLayers();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.row}
    >
      {availableLayers.map(layer => {
        const { icon: Icon, tone } = LAYERS[layer];
        const isVisible = visibleLayers.includes(layer);
        const color = isVisible ? tones[tone].strong : colors.quiet;
        const visibleStyle = { backgroundColor: tones[tone].tint, borderColor: color };
        return (
          <Tappable
            key={layer}
            role="checkbox"
            aria-checked={isVisible}
            onPress={() => toggleLayer(layer)}
            style={styles.target}
          >
            <Inline gap="xs" style={[styles.chip, isVisible && visibleStyle]}>
              <Icon size={16} color={color} />
              <Txt variant="label" color={color}>
                {t(`map.layers.${layer}`)}
              </Txt>
            </Inline>
          </Tappable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xs },
  target: { minHeight: size.touch, justifyContent: 'center' },
  chip: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
  },
});
