import { uniq } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View } from 'react-native';
import type { Coordinates } from '@jobwren/domain/location/coordinates';
import type { MapMarker } from '../../device/mapView';
import { i18n } from '../../i18n';
import { colors, radius, size, space, tones, type Tone } from '../../theme';
import { mapColors } from '../../theme/map';
import { Txt } from '../common';
import type { Cluster } from './clusters';

export interface MapPin extends Coordinates {
  id: string;
  /** Read by screen readers, and shown where pins are listed. */
  title: string;
  /** A second line, shown where pins are listed. */
  detail?: string;
  /** A few words drawn above the pin. */
  caption?: string;
  icon?: LucideIcon;
  tone?: Tone;
}

export const getPinIcon = (pin: MapPin) => pin.icon ?? MapPinIcon;
export const getPinTone = (pin: MapPin) => pin.tone ?? 'info';

const Z_INDEX = { ownPosition: 1, cluster: 2, pin: 3, selected: 4 };

export function buildPinMarker(pin: MapPin, isSelected: boolean): MapMarker {
  const Icon = getPinIcon(pin);
  const backgroundColor = tones[getPinTone(pin)].strong;
  return {
    key: [pin.id, pin.tone, pin.caption, isSelected].join('/'),
    lat: pin.lat,
    lng: pin.lng,
    accessibilityLabel: pin.title,
    anchor: 'bottom',
    zIndex: isSelected ? Z_INDEX.selected : Z_INDEX.pin,
    view: (
      <View style={styles.pin}>
        {!!pin.caption && (
          <View style={styles.caption}>
            <Txt
              variant="caption"
              color={colors.text}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {pin.caption}
            </Txt>
          </View>
        )}
        <View style={[styles.badge, isSelected && styles.selectedBadge, { backgroundColor }]}>
          <Icon size={isSelected ? 24 : 18} color={colors.inverse} />
        </View>
        <View style={[styles.tip, { backgroundColor }]} />
      </View>
    ),
  };
}

/** Shows the number of pins, over one dot for each colour among them. */
export function buildClusterMarker(
  { lat, lng, pins }: Cluster<MapPin>,
  isSelected: boolean,
): MapMarker {
  const pinTones = uniq(pins.map(getPinTone)).sort();
  return {
    key: [pins[0]?.id, pins.length, ...pinTones, isSelected].join('/'),
    lat,
    lng,
    accessibilityLabel: i18n.t('map.pinCount', { count: pins.length }),
    anchor: 'center',
    zIndex: isSelected ? Z_INDEX.selected : Z_INDEX.cluster,
    view: (
      <View style={[styles.cluster, isSelected && styles.selectedCluster]}>
        <Txt variant="section" color={colors.brand} figures maxFontSizeMultiplier={1}>
          {pins.length}
        </Txt>
        <View style={styles.dots}>
          {pinTones.slice(0, 4).map(tone => (
            <View key={tone} style={[styles.dot, { backgroundColor: tones[tone].strong }]} />
          ))}
        </View>
      </View>
    ),
  };
}

export function buildOwnPositionMarker({ lat, lng }: Coordinates): MapMarker {
  return {
    key: 'ownPosition',
    lat,
    lng,
    accessibilityLabel: i18n.t('map.youAreHere'),
    anchor: 'center',
    zIndex: Z_INDEX.ownPosition,
    view: (
      <View style={styles.halo}>
        <View style={styles.ownPosition} />
      </View>
    ),
  };
}

const circle = {
  aspectRatio: 1,
  borderRadius: radius.round,
  alignItems: 'center',
  justifyContent: 'center',
} as const;

// Markers have borders and no shadows, because Google Maps crops each bitmap to its view.
const styles = StyleSheet.create({
  pin: { minWidth: size.touch, alignItems: 'center', paddingTop: 2, paddingBottom: 3 },
  caption: {
    maxWidth: 140,
    marginBottom: 2,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  badge: { ...circle, width: 40, borderWidth: 2, borderColor: colors.surface },
  selectedBadge: { width: 52 },
  tip: { width: 12, height: 12, marginTop: -9, transform: [{ rotate: '45deg' }] },
  cluster: {
    ...circle,
    width: size.touch,
    borderWidth: 2,
    borderColor: colors.brand,
    backgroundColor: colors.surface,
  },
  selectedCluster: { width: 56, borderWidth: 4 },
  dots: { flexDirection: 'row', gap: 1, marginBottom: 2 },
  dot: { ...circle, width: 6 },
  halo: { ...circle, width: 40, backgroundColor: mapColors.ownPositionHalo },
  ownPosition: {
    ...circle,
    width: 20,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: mapColors.ownPosition,
  },
});
