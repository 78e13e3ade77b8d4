import type { Coordinates } from '../location/coordinates';

/** A URL that opens the phone's maps app at `coordinates` or, if they are null, searches for `address`. */
export function buildMapsUrl(platform: string, coordinates: Coordinates | null, address: string) {
  const query = coordinates ? `${coordinates.lat},${coordinates.lng}` : encodeURIComponent(address);
  return platform === 'android' ? `geo:0,0?q=${query}` : `https://maps.apple.com/?q=${query}`;
}
