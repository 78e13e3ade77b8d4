import { getBoundsOfDistance, getDistance } from 'geolib';

export interface Coordinates {
  lat: number;
  lng: number;
}

/** A record with an optional pin. */
export interface OptionalCoordinates {
  lat?: number | null;
  lng?: number | null;
}

/** Returns the coordinates of the first candidate that has both `lat` and `lng`, or null. */
export function findCoordinates(
  ...candidates: (OptionalCoordinates | null | undefined)[]
): Coordinates | null {
  for (const candidate of candidates) {
    if (typeof candidate?.lat === 'number' && typeof candidate.lng === 'number') {
      return { lat: candidate.lat, lng: candidate.lng };
    }
  }
  return null;
}

export const getDistanceMetres = (from: Coordinates, to: Coordinates): number =>
  getDistance(from, to);

/** Returns the south-west and north-east corners of the box around a circle. */
export const getCircleBounds = (center: Coordinates, radiusMetres: number): Coordinates[] =>
  getBoundsOfDistance(center, radiusMetres).map(corner => ({
    lat: corner.latitude,
    lng: corner.longitude,
  }));
