import { round } from 'es-toolkit';
import type { Coordinates } from '@jobwren/domain/location/coordinates';
import type { Formats } from '@jobwren/domain/text/format';
import { i18n } from '../../i18n';

/** Five decimals resolve about one metre. */
export const formatCoordinates = ({ lat, lng }: Coordinates) =>
  `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

export function formatDistance(metres: number, formats: Formats): string {
  const roundedMetres = Math.round(metres / 10) * 10;
  return roundedMetres < 1000
    ? i18n.t('map.metres', { distance: formats.number(roundedMetres) })
    : i18n.t('map.kilometres', { distance: formats.number(round(metres / 1000, 1)) });
}

/** How long before `now` the instant `at` was. Hermes has no `Intl.RelativeTimeFormat`. */
export function formatAge(at: string, now: string): string {
  const minutes = Math.floor((Date.parse(now) - Date.parse(at)) / 60_000);
  if (minutes < 1) {
    return i18n.t('map.justNow');
  }
  return minutes < 60
    ? i18n.t('map.minutesAgo', { count: minutes })
    : i18n.t('map.hoursAgo', { count: Math.floor(minutes / 60) });
}
