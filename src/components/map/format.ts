import type { Coordinates } from '@jobwren/domain/location/coordinates';

/** Five decimals resolve about one metre. */
export const formatCoordinates = ({ lat, lng }: Coordinates) =>
  `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
