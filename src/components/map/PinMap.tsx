import { useImperativeHandle, useMemo, useState, type ComponentType, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { Coordinates } from '@jobwren/domain/location/coordinates';
import type { MapViewProps } from '../../device/mapView';
import { useDevice } from '../../hooks/contexts';
import { colors, space } from '../../theme';
import { fitCamera, type Size } from '../../utils/mapCamera';
import { Banner, Sheet } from '../common';
import { getOnlyPin, indexPins, isolatePin, MAX_EXPANSION_ZOOM, type Cluster } from './clusters';
import { buildClusterMarkers, buildOwnPositionMarker, type MapPin } from './markers';
import { PinList } from './PinList';
import { useMapCamera } from './useMapCamera';

const SITE_ZOOM = 17;

export interface PinMapHandle {
  fitAll(): void;
  panTo(center: Coordinates): void;
  /** Pans to `center`, and zooms in to `SITE_ZOOM` if the map is further out. */
  zoomTo(center: Coordinates): void;
}

interface PinMapProps<Pin> extends Pick<MapViewProps, 'circle'> {
  ref?: Ref<PinMapHandle>;
  /** Keep the array stable between renders: each new one is indexed again. */
  pins: Pin[];
  selectedId?: string;
  ownPosition?: Coordinates | null;
  /** What the view fits. Defaults to `pins`. */
  fitPoints?: Coordinates[];
  /** After the user has moved the map, it is fitted again only when this changes. */
  fitKey?: string;
  interactive?: boolean;
  onPinPress?(pin: Pin): unknown;
  onMapPress?(coordinates: Coordinates): void;
}

function ClusteredMap<Pin extends MapPin>({
  ref,
  MapView,
  size,
  pins,
  selectedId,
  ownPosition,
  circle,
  fitPoints = pins,
  fitKey,
  interactive = true,
  onPinPress,
  onMapPress,
}: PinMapProps<Pin> & { MapView: ComponentType<MapViewProps>; size: Size }) {
  const { t } = useTranslation();
  const { targetCamera, camera, fitAll, moveCamera, handleCameraChange } = useMapCamera(
    size,
    fitPoints,
    fitKey,
  );
  const [listedPins, setListedPins] = useState<Pin[]>();
  const getClusters = useMemo(() => indexPins(pins), [pins]);
  const clusters = useMemo(() => getClusters(camera, size), [getClusters, camera, size]);
  useImperativeHandle(ref, () => ({
    fitAll,
    panTo: center => moveCamera({ center, zoom: camera.zoom }),
    zoomTo: center => moveCamera({ center, zoom: Math.max(camera.zoom, SITE_ZOOM) }),
  }));

  function handleClusterPress(cluster: Cluster<Pin>) {
    const pin = getOnlyPin(cluster);
    if (pin) {
      onPinPress?.(pin);
    } else if (cluster.expansionZoom === null) {
      setListedPins(cluster.pins);
    } else {
      const { center, zoom } = fitCamera(cluster.pins, size, MAX_EXPANSION_ZOOM);
      moveCamera({ center, zoom: Math.max(zoom, cluster.expansionZoom) });
    }
  }

  const selectedPin = pins.find(pin => pin.id === selectedId);
  const markers = buildClusterMarkers(selectedPin ? isolatePin(clusters, selectedPin) : clusters, {
    camera,
    selectedId,
    onPress: onPinPress && handleClusterPress,
  });

  return (
    <>
      <MapView
        targetCamera={targetCamera}
        markers={ownPosition ? [buildOwnPositionMarker(ownPosition), ...markers] : markers}
        circle={circle}
        interactive={interactive}
        onCameraChange={handleCameraChange}
        onPress={onMapPress}
      />
      {listedPins && (
        <Sheet
          title={t('map.atThisSpot')}
          scrollable={false}
          onClose={() => setListedPins(undefined)}
        >
          <PinList
            pins={listedPins}
            onPinPress={pin => {
              setListedPins(undefined);
              return onPinPress?.(pin);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

/** A map of clustered pins that fills its parent. A build without a Maps key lists the pins. */
export function PinMap<Pin extends MapPin>(props: PinMapProps<Pin>) {
  const { t } = useTranslation();
  const { MapView } = useDevice();
  const [size, setSize] = useState<Size>();

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A hidden screen reports an empty layout.
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  return MapView ? (
    <View style={styles.map} onLayout={handleLayout}>
      {size && <ClusteredMap {...props} MapView={MapView} size={size} />}
    </View>
  ) : (
    <View style={styles.fallback}>
      <Banner tone="neutral" text={t('map.noKeyList')} />
      <PinList pins={props.pins} onPinPress={props.onPinPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, backgroundColor: colors.sunken },
  fallback: { flex: 1, gap: space.xs, paddingHorizontal: space.lg, paddingTop: space.md },
});
