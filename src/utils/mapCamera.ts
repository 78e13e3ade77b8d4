import { clamp } from 'es-toolkit';
import type { Coordinates } from '@jobwren/domain/location/coordinates';

// Web Mercator, as in Google Maps: the world is 256 × 2^zoom points wide.

export interface Camera {
  center: Coordinates;
  zoom: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export const TILE_SIZE = 256;
export const MIN_ZOOM = 1;
export const MAX_ZOOM = 20;
export const STREET_ZOOM = 16;
export const WORLD_CAMERA: Camera = { center: { lat: 0, lng: 0 }, zoom: 2 };

const MAX_LATITUDE = 85;
/** Keeps a whole marker in view around the outermost coordinates. */
const FIT_PADDING = 88;

export const getWorldSize = (zoom: number) => TILE_SIZE * 2 ** zoom;

const wrapLongitude = (lng: number) => lng - 360 * Math.round(lng / 360);

/** Distance south of the equator, as a fraction of the world's size. */
function projectLatitude(lat: number): number {
  const radians = (clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * Math.PI) / 180;
  return -Math.asinh(Math.tan(radians)) / (2 * Math.PI);
}

/** Offset of `coordinates` from the centre of the view, in points, by the shorter way round. */
export function getScreenOffset({ center, zoom }: Camera, coordinates: Coordinates): Point {
  const worldSize = getWorldSize(zoom);
  return {
    x: (wrapLongitude(coordinates.lng - center.lng) / 360) * worldSize,
    y: (projectLatitude(coordinates.lat) - projectLatitude(center.lat)) * worldSize,
  };
}

/** The inverse of `getScreenOffset`. */
export function getCoordinatesAt({ center, zoom }: Camera, offset: Point): Coordinates {
  const worldSize = getWorldSize(zoom);
  const y = projectLatitude(center.lat) + offset.y / worldSize;
  const lat = (Math.atan(Math.sinh(-y * 2 * Math.PI)) * 180) / Math.PI;
  return {
    lat: clamp(lat, -MAX_LATITUDE, MAX_LATITUDE),
    lng: wrapLongitude(center.lng + (offset.x / worldSize) * 360),
  };
}

function getRange(values: number[]) {
  const min = values.reduce((first, second) => Math.min(first, second));
  const max = values.reduce((first, second) => Math.max(first, second));
  return { middle: (min + max) / 2, length: max - min };
}

/** Returns the closest camera, up to `maxZoom`, that shows all `points`. */
export function fitCamera(points: Coordinates[], size: Size, maxZoom = STREET_ZOOM): Camera {
  const [first] = points;
  if (!first) {
    return WORLD_CAMERA;
  }
  const reference = { center: first, zoom: 0 };
  const offsets = points.map(point => getScreenOffset(reference, point));
  const xRange = getRange(offsets.map(offset => offset.x));
  const yRange = getRange(offsets.map(offset => offset.y));
  const width = Math.max(size.width - 2 * FIT_PADDING, size.width / 2);
  const height = Math.max(size.height - 2 * FIT_PADDING, size.height / 2);
  const scale = Math.min(width / xRange.length, height / yRange.length);
  const zoom = clamp(Math.log2(scale), MIN_ZOOM, maxZoom);
  return { center: getCoordinatesAt(reference, { x: xRange.middle, y: yRange.middle }), zoom };
}

/** The area in view, as [west, south, east, north]. Longitudes are not wrapped at ±180. */
export function getBounds(camera: Camera, size: Size): [number, number, number, number] {
  const halfWidthDegrees = (size.width / getWorldSize(camera.zoom)) * 180;
  return [
    camera.center.lng - halfWidthDegrees,
    getCoordinatesAt(camera, { x: 0, y: size.height / 2 }).lat,
    camera.center.lng + halfWidthDegrees,
    getCoordinatesAt(camera, { x: 0, y: -size.height / 2 }).lat,
  ];
}
