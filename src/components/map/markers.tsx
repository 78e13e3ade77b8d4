import { compact, uniq } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import type { Coordinates } from '@jobwren/domain/location/coordinates';
import type { MapMarker } from '../../device/mapView';
import { i18n } from '../../i18n';
import type { Tone } from '../../theme';
import { getScreenOffset, type Camera } from '../../utils/mapCamera';
import { dotted } from '../common';
import { findFittingCaptions } from './captions';
import { getOnlyPin, type Cluster } from './clusters';
import { ClusterView, OwnPositionView, PinView } from './MarkerViews';

export interface MapPin extends Coordinates {
  id: string;
  /** Read by screen readers, and shown where pins are listed. */
  title: string;
  /** A second line, shown where pins are listed. */
  detail?: string;
  /** A few words drawn above the pin, where there is room. A cluster shows its first caption. */
  caption?: string;
  icon?: LucideIcon;
  tone?: Tone;
}

export const getPinIcon = (pin: MapPin) => pin.icon ?? MapPinIcon;
export const getPinTone = (pin: MapPin) => pin.tone ?? 'info';

const Z_INDEX = { ownPosition: 1, unselected: 2, selected: 3 };
/** With more captioned pins than this, no single caption describes a cluster. */
const MAX_CLUSTER_CAPTIONS = 3;

function buildPinMarker(pin: MapPin, caption?: string, selectedId?: string): MapMarker {
  const tone = getPinTone(pin);
  const isSelected = pin.id === selectedId;
  return {
    key: [pin.id, tone, caption, isSelected].join('/'),
    lat: pin.lat,
    lng: pin.lng,
    accessibilityLabel: dotted(pin.title, caption !== pin.title && caption),
    anchor: 'bottom',
    zIndex: isSelected ? Z_INDEX.selected : Z_INDEX.unselected,
    view: <PinView icon={getPinIcon(pin)} tone={tone} caption={caption} isSelected={isSelected} />,
  };
}

function buildCountMarker({ lat, lng, pins }: Cluster<MapPin>, caption?: string): MapMarker {
  const pinTones = uniq(pins.map(getPinTone));
  return {
    key: [pins[0]?.id, pins.length, caption, ...pinTones].join('/'),
    lat,
    lng,
    accessibilityLabel: dotted(caption, i18n.t('map.pinCount', { count: pins.length })),
    anchor: 'bottom',
    zIndex: Z_INDEX.unselected,
    view: <ClusterView pinCount={pins.length} pinTones={pinTones} caption={caption} />,
  };
}

function getClusterCaption({ pins }: Cluster<MapPin>): string | undefined {
  const captions = compact(pins.map(pin => pin.caption));
  return captions.length <= MAX_CLUSTER_CAPTIONS ? captions[0] : undefined;
}

interface MarkerOptions<Pin> {
  camera: Camera;
  selectedId?: string;
  onPress?(cluster: Cluster<Pin>): void;
}

export function buildClusterMarkers<Pin extends MapPin>(
  clusters: Cluster<Pin>[],
  { camera, selectedId, onPress }: MarkerOptions<Pin>,
): MapMarker[] {
  const captions = clusters.map(getClusterCaption);
  const captionFits = findFittingCaptions(
    clusters.map((cluster, index) => ({
      tip: getScreenOffset(camera, cluster),
      hasCaption: !!captions[index],
    })),
  );
  return clusters.map((cluster, index) => {
    const caption = captionFits[index] ? captions[index] : undefined;
    const pin = getOnlyPin(cluster);
    const marker = pin
      ? buildPinMarker(pin, caption, selectedId)
      : buildCountMarker(cluster, caption);
    return { ...marker, onPress: onPress && (() => onPress(cluster)) };
  });
}

export const buildOwnPositionMarker = ({ lat, lng }: Coordinates): MapMarker => ({
  key: 'ownPosition',
  lat,
  lng,
  accessibilityLabel: i18n.t('map.youAreHere'),
  anchor: 'center',
  zIndex: Z_INDEX.ownPosition,
  view: <OwnPositionView />,
});
