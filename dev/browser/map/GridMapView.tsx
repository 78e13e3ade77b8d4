import { useEffect, useEffectEvent, useState, type CSSProperties } from 'react';
import type { Coordinates } from '@jobwren/domain/location/coordinates';
import type { MapMarker, MapViewProps } from '../../../src/device/mapView';
import { mapColors } from '../../../src/theme/map';
import {
  getCoordinatesAt,
  getScreenOffset,
  getWorldSize,
  type Camera,
} from '../../../src/utils/mapCamera';
import { Backdrop } from './Backdrop';
import { MapControls } from './MapControls';
import { getPointerOffset, useMapGestures, zoomCamera } from './useMapGestures';

const EQUATOR_METRES = 40_075_017;
const CAMERA_IDLE_MS = 100;

const getMetresPerPixel = ({ center, zoom }: Camera) =>
  (EQUATOR_METRES * Math.cos((center.lat * Math.PI) / 180)) / getWorldSize(zoom);

function getPositionStyle(camera: Camera, coordinates: Coordinates, anchor: MapMarker['anchor']) {
  const { x, y } = getScreenOffset(camera, coordinates);
  const anchorY = anchor === 'bottom' ? '-100%' : '-50%';
  return { ...styles.overlay, transform: `translate(${x}px, ${y}px) translate(-50%, ${anchorY})` };
}

function Marker({ marker, camera }: { marker: MapMarker; camera: Camera }) {
  const { accessibilityLabel, view, anchor, zIndex, onPress } = marker;
  const style = { ...getPositionStyle(camera, marker, anchor), zIndex };
  return onPress ? (
    <button
      aria-label={accessibilityLabel}
      style={{ ...styles.button, ...style }}
      onClick={event => {
        event.stopPropagation();
        onPress();
      }}
    >
      {view}
    </button>
  ) : (
    <div role="img" aria-label={accessibilityLabel} style={style}>
      {view}
    </div>
  );
}

/** The browser's stand-in for Google Maps: the same markers and projection, on a grid. */
export function GridMapView({
  targetCamera,
  markers,
  circle,
  interactive,
  onCameraChange,
  onPress,
}: MapViewProps) {
  const [camera, setCamera] = useState(targetCamera);
  const gestures = useMapGestures(setCamera);
  const metresPerPixel = getMetresPerPixel(camera);
  const reportCamera = useEffectEvent(() => onCameraChange(camera, camera !== targetCamera));

  useEffect(() => setCamera(targetCamera), [targetCamera]);
  useEffect(() => {
    const timeout = setTimeout(() => reportCamera(), CAMERA_IDLE_MS);
    return () => clearTimeout(timeout);
  }, [camera]);

  return (
    <>
      <div
        data-testid="map"
        style={styles.map}
        {...(interactive && gestures)}
        onClick={event => onPress?.(getCoordinatesAt(camera, getPointerOffset(event)))}
      >
        <Backdrop camera={camera} />
        {circle && (
          <div
            style={{
              ...getPositionStyle(camera, circle.center, 'center'),
              ...styles.circle,
              width: (2 * circle.radiusMetres) / metresPerPixel,
            }}
          />
        )}
        {markers.map(marker => (
          <Marker key={marker.key} marker={marker} camera={camera} />
        ))}
      </div>
      {interactive && (
        <MapControls
          metresPerPixel={metresPerPixel}
          onZoom={delta => setCamera(zoomCamera(camera, delta))}
        />
      )}
    </>
  );
}

const styles = {
  map: {
    position: 'absolute',
    inset: 0,
    overflow: 'clip',
    isolation: 'isolate',
    touchAction: 'none',
    userSelect: 'none',
    cursor: 'grab',
  },
  overlay: { position: 'absolute', left: '50%', top: '50%', width: 'max-content' },
  button: { padding: 0, border: 0, background: 'none', cursor: 'pointer' },
  circle: {
    aspectRatio: 1,
    borderRadius: '50%',
    border: `1px solid ${mapColors.circleStroke}`,
    background: mapColors.circleFill,
  },
} satisfies Record<string, CSSProperties>;
