import Supercluster from 'supercluster';
import type { Coordinates } from '@jobwren/domain/location/coordinates';
import { getBounds, MAX_ZOOM, TILE_SIZE, type Camera, type Size } from '../../utils/mapCamera';

/** One pin, or several that would overlap at the current zoom. */
export interface Cluster<Pin> extends Coordinates {
  pins: Pin[];
  /** The zoom at which the pins separate. Null for one pin, and for pins at the same spot. */
  expansionZoom: number | null;
}

const CLUSTER_RADIUS = 52;
/** Pins that still overlap at this zoom are within about 25 metres, and are listed instead. */
export const MAX_EXPANSION_ZOOM = 18;

/** Indexes `pins` once. Returns a function that lists the clusters in and around a view. */
export function indexPins<Pin extends Coordinates>(pins: Pin[]) {
  const index = new Supercluster<{ pin: Pin }>({
    radius: CLUSTER_RADIUS,
    extent: TILE_SIZE,
    maxZoom: MAX_ZOOM,
  }).load(
    pins.map(pin => ({
      type: 'Feature',
      properties: { pin },
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  );

  return function getClusters(camera: Camera, size: Size): Cluster<Pin>[] {
    // Markers beyond the edges are included, so that they are already drawn during a pan.
    const bounds = getBounds(camera, { width: size.width * 2, height: size.height * 2 });
    const features = index.getClusters(bounds, Math.min(camera.zoom, MAX_ZOOM));
    return features.map(({ geometry, properties }) => {
      const [lng = 0, lat = 0] = geometry.coordinates;
      if (!('cluster_id' in properties)) {
        return { lat, lng, pins: [properties.pin], expansionZoom: null };
      }
      const zoom = index.getClusterExpansionZoom(properties.cluster_id);
      return {
        lat,
        lng,
        pins: index.getLeaves(properties.cluster_id, Infinity).map(leaf => leaf.properties.pin),
        expansionZoom: zoom <= MAX_EXPANSION_ZOOM ? zoom : null,
      };
    });
  };
}
