import type { ReactNode } from 'react';
import type { Coordinates } from '@jobwren/domain/location/coordinates';
import type { Camera } from '../utils/mapCamera';

export interface MapMarker extends Coordinates {
  /** Must change whenever `view` changes appearance: Google Maps caches each marker as a bitmap. */
  key: string;
  accessibilityLabel: string;
  view: ReactNode;
  /** The point of `view` that lies on the coordinates. */
  anchor: 'center' | 'bottom';
  zIndex: number;
  onPress?(): void;
}

interface MapCircle {
  center: Coordinates;
  radiusMetres: number;
}

/** A map only draws. Clustering, fitting and selection are shared, in `src/components/map`. */
export interface MapViewProps {
  /** The map opens at this camera, and moves whenever it receives a different object. */
  targetCamera: Camera;
  markers: MapMarker[];
  circle?: MapCircle;
  /** Whether the user can pan and zoom. */
  interactive: boolean;
  /** Called when the camera comes to rest. `isGesture` is true if the user moved it. */
  onCameraChange(camera: Camera, isGesture: boolean): void;
  /** Called for a tap that hits no marker. */
  onPress?(coordinates: Coordinates): void;
}
