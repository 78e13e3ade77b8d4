import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import NativeMap, {
  Circle,
  Marker,
  PROVIDER_GOOGLE,
  type LatLng,
  type MapPressEvent,
} from 'react-native-maps';
import type { Coordinates } from '@jobwren/domain/location/coordinates';
import { mapColors } from '../../theme/map';
import type { Camera } from '../../utils/mapCamera';
import type { MapMarker, MapViewProps } from '../mapView';

const ANCHORS = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };
const CAMERA_ANIMATION_MS = 300;
const MARKER_RENDER_MS = 500;

const toLatLng = ({ lat, lng }: Coordinates): LatLng => ({ latitude: lat, longitude: lng });
const toCoordinates = ({ latitude, longitude }: LatLng) => ({ lat: latitude, lng: longitude });
const toNativeCamera = ({ center, zoom }: Camera) => ({
  center: toLatLng(center),
  zoom,
  heading: 0,
  pitch: 0,
});

function BitmapMarker({ marker }: { marker: MapMarker }) {
  // While `tracksViewChanges` is on, the bitmap is redrawn continuously, which drains the battery.
  const [isRendering, setIsRendering] = useState(true);
  useEffect(() => {
    const timeout = setTimeout(() => setIsRendering(false), MARKER_RENDER_MS);
    return () => clearTimeout(timeout);
  }, []);
  return (
    <Marker
      coordinate={toLatLng(marker)}
      anchor={ANCHORS[marker.anchor]}
      zIndex={marker.zIndex}
      accessibilityLabel={marker.accessibilityLabel}
      tracksViewChanges={isRendering}
      onPress={marker.onPress}
    >
      <View collapsable={false}>{marker.view}</View>
    </Marker>
  );
}

function GoogleMapView({
  targetCamera,
  markers,
  circle,
  interactive,
  onCameraChange,
  onPress,
}: MapViewProps) {
  const map = useRef<NativeMap>(null);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady) {
      map.current?.animateCamera(toNativeCamera(targetCamera), { duration: CAMERA_ANIMATION_MS });
    }
  }, [isReady, targetCamera]);

  async function reportCamera(isGesture = false) {
    // `getCamera` rejects if the map unmounts while the call is in progress.
    const camera = await map.current?.getCamera().catch(() => undefined);
    if (camera?.zoom !== undefined) {
      onCameraChange({ center: toCoordinates(camera.center), zoom: camera.zoom }, isGesture);
    }
  }

  function handlePress({ nativeEvent }: MapPressEvent) {
    if (nativeEvent.action !== 'marker-press') {
      onPress?.(toCoordinates(nativeEvent.coordinate));
    }
  }

  return (
    <NativeMap
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={toNativeCamera(targetCamera)}
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      userInterfaceStyle="light"
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(_region, details) => reportCamera(details.isGesture)}
      onPress={handlePress}
      // A tap on one of Google's own labels does not reach `onPress`.
      onPoiClick={({ nativeEvent }) => onPress?.(toCoordinates(nativeEvent.coordinate))}
    >
      {circle && (
        <Circle
          center={toLatLng(circle.center)}
          radius={circle.radiusMetres}
          strokeColor={mapColors.circleStroke}
          fillColor={mapColors.circleFill}
        />
      )}
      {markers.map(marker => (
        <BitmapMarker key={marker.key} marker={marker} />
      ))}
    </NativeMap>
  );
}

const apiKey =
  Platform.OS === 'ios'
    ? process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY
    : process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY;

/** Null in a build without a Google Maps key, where the SDK cannot draw a map. */
export const MapView = apiKey ? GoogleMapView : null;
