import Supercluster from 'supercluster';
import type { Coordinates } from '@jobwren/domain/location/coordinates';
import { getBounds, MAX_ZOOM, TILE_SIZE, type Camera, type Size } from '../../utils/mapCamera';

/** One pin, or several that would overlap at the current zoom. */
export interface Cluster<Pin> extends Coordinates {
  /** In the order in which they were indexed. */
  pins: Pin[];
  /** The zoom at which the pins separate. Null for one pin, and for pins at the same spot. */
  expansionZoom: number | null;
}

const CLUSTER_RADIUS = 48;
/** Pins that still overlap at this zoom are within about 25 metres, and are listed instead. */
export const MAX_EXPANSION_ZOOM = 18;
/** Markers this far beyond the edges are included, so that they are already drawn during a pan. */
const OVERSCAN_FACTOR = 1.5;

/** Indexes `pins` once. Returns a function that lists the clusters in and around a view. */
export function indexPins<Pin extends Coordinates>(pins: Pin[]) {
  const tree = new Supercluster<{ pin: Pin; index: number }>({
    radius: CLUSTER_RADIUS,
    extent: TILE_SIZE,
    maxZoom: MAX_ZOOM,
  }).load(
    pins.map((pin, index) => ({
      type: 'Feature',
      properties: { pin, index },
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  );

  const listMembers = (clusterId: number) =>
    tree
      .getLeaves(clusterId, Infinity)
      .sort((first, second) => first.properties.index - second.properties.index)
      .map(leaf => leaf.properties.pin);

  return function getClusters(camera: Camera, { width, height }: Size): Cluster<Pin>[] {
    const area = { width: width * OVERSCAN_FACTOR, height: height * OVERSCAN_FACTOR };
    const features = tree.getClusters(getBounds(camera, area), Math.min(camera.zoom, MAX_ZOOM));
    return features.map(({ geometry, properties }) => {
      const [lng = 0, lat = 0] = geometry.coordinates;
      if (!('cluster_id' in properties)) {
        return { lat, lng, pins: [properties.pin], expansionZoom: null };
      }
      const zoom = tree.getClusterExpansionZoom(properties.cluster_id);
      const expansionZoom = zoom <= MAX_EXPANSION_ZOOM ? zoom : null;
      return { lat, lng, pins: listMembers(properties.cluster_id), expansionZoom };
    });
  };
}

export const getOnlyPin = <Pin>({ pins }: Cluster<Pin>) =>
  pins.length === 1 ? pins[0] : undefined;

/** Replaces the cluster that holds `pin` with that pin alone. */
export const isolatePin = <Pin extends Coordinates>(clusters: Cluster<Pin>[], pin: Pin) =>
  clusters.map(cluster =>
    cluster.pins.includes(pin)
      ? { lat: pin.lat, lng: pin.lng, pins: [pin], expansionZoom: null }
      : cluster,
  );
