import type { Coordinates } from '../location/coordinates';

/** A URL that opens the phone's maps app at `coordinates` or, if they are null, searches for `address`. */
export function buildMapsUrl(platform: string, coordinates: Coordinates | null, address: string) {
  const latLng = coordinates && `${coordinates.lat},${coordinates.lng}`;
  const query = encodeURIComponent(address);
  if (platform === 'android') {
    return `geo:0,0?q=${latLng ?? query}`;
  }
  // Apple Maps shows a pin at `ll` only if `q` gives it a label.
  return latLng
    ? `https://maps.apple.com/?ll=${latLng}&q=${query || latLng}`
    : `https://maps.apple.com/?q=${query}`;
}
